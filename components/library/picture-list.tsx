import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { palette } from '@/constants/theme';
import type { FoundFile } from '@/lib/catalog/document';
import { nameMatches } from '@/lib/catalog/search';
import { nameOf } from '@/lib/files/paths';
import { openPicture, share } from '@/services/open-file';

import { NoMatches } from './no-matches';
import { Row } from './row';
import { pathOf, Rows } from './rows';
import { usePullToRefresh } from './use-pull-to-refresh';

export function PictureList({ pictures, query }: { pictures: FoundFile[]; query: string }) {
  const refreshControl = usePullToRefresh();
  const matches = pictures.filter(({ path }) => nameMatches(nameOf(path), query));
  if (pictures.length === 0)
    return (
      <EmptyState icon="photo-library" title="No images" message="PDF to images saves its files here." />
    );
  if (matches.length === 0) return <NoMatches query={query} />;
  return (
    <Rows
      data={matches}
      listKey={query}
      keyExtractor={pathOf}
      refreshControl={refreshControl}
      renderItem={({ item }) => (
        <Row file={item} type="picture" query={query} onPress={() => openPicture(item.path)}>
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
