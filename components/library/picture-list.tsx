import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { palette } from '@/constants/theme';
import { openPicture, share } from '@/hooks/open-file';
import type { FoundFile } from '@/lib/catalog/document';
import { nameMatches } from '@/lib/catalog/search';
import { nameOf } from '@/lib/files/paths';

import { NoMatches } from './empty-list';
import { Row } from './row';
import { Rows } from './rows';
import { usePullToRefresh } from './use-pull-to-refresh';

export function PictureList({ pictures, typed }: { pictures: FoundFile[]; typed: string }) {
  const refreshControl = usePullToRefresh();
  const matches = pictures.filter(({ path }) => nameMatches(nameOf(path), typed));
  if (pictures.length === 0)
    return (
      <EmptyState icon="photo-library" title="No images" message="PDF to images saves its files here." />
    );
  if (matches.length === 0) return <NoMatches typed={typed} />;
  return (
    <Rows
      data={matches}
      typed={typed}
      refreshControl={refreshControl}
      renderItem={({ item }) => (
        <Row file={item} type="picture" typed={typed} onPress={() => openPicture(item.path)}>
          <IconButton
            icon="share"
            label={`Share ${nameOf(item.path)}`}
            color={palette.blueDeep}
            onPress={() => share(item.path)}
          />
        </Row>
      )}
    />
  );
}
