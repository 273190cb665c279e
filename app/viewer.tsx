import { ViewerScreen } from '@/components/viewers/viewer-screen';
import { useRouteParam } from '@/hooks/use-route-param';

export default function ViewerRoute() {
  const path = useRouteParam('path') ?? '';
  return <ViewerScreen key={path} path={path} />;
}
