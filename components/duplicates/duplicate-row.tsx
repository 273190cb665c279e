import { memo } from 'react';

import { Row } from '@/components/library/row';
import { IconButton } from '@/components/ui/icon-button';
import { palette } from '@/constants/theme';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { DuplicateGroup } from '@/lib/duplicates/group';
import { folderOf } from '@/lib/files/paths';
import { folderLabel, locationLabel } from '@/services/locations';
import { openFile } from '@/services/open-file';

const KEEP = { label: 'Keep', color: palette.green };

interface DuplicateRowProps {
  group: DuplicateGroup;
  file: IndexedDocument;
  isTicked: boolean;
  isFavorite: boolean;
  onToggle: (group: DuplicateGroup, path: string) => void;
}

/** The whole folder is given where two rows would otherwise look the same. */
function locationOf({ path, name }: IndexedDocument, { files }: DuplicateGroup): string {
  const short = locationLabel(path);
  const isAmbiguous = files.some(
    (other) => other.path !== path && other.name === name && locationLabel(other.path) === short,
  );
  return isAmbiguous ? folderLabel(folderOf(path)) : short;
}

export const DuplicateRow = memo(function DuplicateRow(props: DuplicateRowProps) {
  const { group, file, isTicked, isFavorite, onToggle } = props;
  const location = locationOf(file, group);
  return (
    <Row
      file={file}
      type={file.category}
      facts={isFavorite ? ['Favorite', location] : [location]}
      badge={isTicked ? undefined : KEEP}
      isChosen={isTicked}
      onPress={() => onToggle(group, file.path)}
    >
      <IconButton
        icon="open-in-new"
        color={palette.textSoft}
        label={`Open ${file.name} in ${location}`}
        onPress={() => openFile(file.path)}
      />
    </Row>
  );
});
