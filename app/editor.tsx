import { lazyComponent } from '@/components/ui/on-first-use';
import { Ground } from '@/components/ui/screen';
import { Opening } from '@/components/viewers/opening';
import { useRouteParam } from '@/hooks/use-route-param';

const EditorScreen = lazyComponent(
  () => import('@/components/editor/editor-screen'),
  () => (
    <Ground>
      <Opening />
    </Ground>
  ),
);

export default function EditorRoute() {
  const path = useRouteParam('path') ?? '';
  const mode = useRouteParam('mode');
  const page = Number(useRouteParam('page')) || 1;
  return <EditorScreen key={path} path={path} mode={mode} page={page} />;
}
