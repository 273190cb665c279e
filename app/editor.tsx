import { lazy, Suspense } from 'react';

import { Ground } from '@/components/ui/screen';
import { Opening } from '@/components/viewers/opening';
import { useRouteParam } from '@/hooks/use-route-param';

const EditorScreen = lazy(() => import('@/components/editor/editor-screen'));

export default function EditorRoute() {
  const path = useRouteParam('path') ?? '';
  const mode = useRouteParam('mode');
  const page = Number(useRouteParam('page')) || 1;
  return (
    <Suspense
      fallback={
        <Ground>
          <Opening />
        </Ground>
      }
    >
      <EditorScreen key={path} path={path} mode={mode} page={page} />
    </Suspense>
  );
}
