import { FolderScreen } from '@/components/library/folder-screen';
import { useRouteParam } from '@/hooks/use-route-param';
import { CATEGORIES } from '@/lib/formats/format';

export default function FolderRoute() {
  const category = useRouteParam('category');
  return (
    <FolderScreen
      category={CATEGORIES.find((each) => each === category)}
      folder={useRouteParam('path')}
      firstView={useRouteParam('view') === 'pictures' ? 'pictures' : 'documents'}
    />
  );
}
