import { lazy, Suspense } from 'react';

import { useRouteParam } from '@/hooks/use-route-param';

const PictureScreen = lazy(() => import('@/components/viewers/picture-screen'));

export default function PictureRoute() {
  const path = useRouteParam('path') ?? '';
  return (
    <Suspense>
      <PictureScreen key={path} path={path} />
    </Suspense>
  );
}
