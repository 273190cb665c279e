import { memo } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { palette } from '@/constants/theme';
import { problemOf, type IndexedDocument } from '@/lib/catalog/document';
import { tick } from '@/platform/haptics';
import { openFile } from '@/services/open-file';
import { setFavorite } from '@/stores/library';
import { showError } from '@/stores/notices';

import { useIsFavorite } from './favorites';
import { CANNOT_OPEN, Row } from './row';

interface FileRowProps {
  document: IndexedDocument;
  query: string;
  onMenu: (document: IndexedDocument) => void;
}

export const FileRow = memo(function FileRow({ document, query, onMenu }: FileRowProps) {
  const { path, name, category } = document;
  const isFavorite = useIsFavorite(path);
  return (
    <Row
      file={document}
      type={category}
      query={query}
      badge={problemOf(document) ? CANNOT_OPEN : undefined}
      onPress={() => openFile(path)}
      onLongPress={() => {
        tick();
        onMenu(document);
      }}
    >
      <IconButton
        icon={isFavorite ? 'star' : 'star-border'}
        color={isFavorite ? palette.purple : palette.textSoft}
        label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
        onPress={() => setFavorite(path, !isFavorite).catch(showError)}
      />
    </Row>
  );
});
