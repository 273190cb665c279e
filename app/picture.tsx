import { lazyComponent } from '@/components/ui/on-first-use';
import { useRouteParam } from '@/hooks/use-route-param';

const PictureScreen = lazyComponent(
  () => import('@/components/viewers/picture-screen'),
  () => null,
);

export default function PictureRoute() {
  const path = useRouteParam('path') ?? '';
  return <PictureScreen key={path} path={path} />;
}
