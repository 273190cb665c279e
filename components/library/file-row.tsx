import { memo } from 'react';

import { useTitle } from '@/components/text-index/use-text-facts';
import type { TextMatch } from '@/components/text-index/use-text-matches';
import { IconButton } from '@/components/ui/icon-button';
import { palette } from '@/constants/theme';
import { problemOf, type IndexedDocument } from '@/lib/catalog/document';
import { isSelected } from '@/lib/lists/selection';
import { placeLabel } from '@/lib/text-index/place-label';
import { formatDay, formatSize, formatTime } from '@/lib/utils/format';
import { tick } from '@/platform/haptics';
import { locationLabel } from '@/services/locations';
import { openFile } from '@/services/open-file';
import { useLibrary } from '@/stores/library';
import { toggleChosen, useSelection } from '@/stores/selection';
import { useVisit } from '@/stores/visit';

import { toggleFavorite, useIsFavorite } from './favorites';
import { partsOf } from './highlighted';
import { CANNOT_OPEN, Row } from './row';

const NEW = { label: 'New', color: palette.cyan };

/** It arrived since the last visit, and has not been opened since. */
function useIsNew({ path, addedAt }: IndexedDocument): boolean {
  const hasArrived = useVisit(({ startedAt }) => addedAt >= startedAt);
  return useLibrary(({ userData }) => hasArrived && (userData.get(path)?.accessedAt ?? 0) < addedAt);
}

interface FileRowProps {
  document: IndexedDocument;
  query: string;
  /** Given for a document that was found by its text. */
  match?: TextMatch;
  /** A heading gives the day of modification, so a file of today shows its time. */
  isUnderDate: boolean;
  isInFavorites: boolean;
  isChoosing: boolean;
  onMenu: (document: IndexedDocument) => void;
  onChoose: (document: IndexedDocument) => void;
}

export const FileRow = memo(function FileRow(props: FileRowProps) {
  const { document, query, match, isUnderDate, isInFavorites, isChoosing, onMenu, onChoose } = props;
  const { path, name, category, sizeBytes, modifiedAt } = document;
  const isFavorite = useIsFavorite(path);
  const isNew = useIsNew(document);
  const title = useTitle(document);
  const isChosen = useSelection(({ selection }) =>
    isChoosing && selection ? isSelected(selection, path) : undefined,
  );
  const day = formatDay(modifiedAt);
  const when = isUnderDate && day === 'Today' ? formatTime(modifiedAt) : day;
  const appearance = {
    file: document,
    type: category,
    query,
    title,
    snippet: match && partsOf(match.snippet),
    facts: [match ? placeLabel(match.place) : formatSize(sizeBytes), when, locationLabel(path)],
    badge: problemOf(document) ? CANNOT_OPEN : isNew ? NEW : undefined,
  };

  if (isChosen !== undefined)
    return <Row {...appearance} isChosen={isChosen} onPress={() => toggleChosen(document)} />;
  return (
    <Row
      {...appearance}
      onPress={() => openFile(path, match && { place: match.place ?? undefined, query })}
      onLongPress={() => {
        tick();
        onMenu(document);
      }}
      onPressTile={() => onChoose(document)}
    >
      <IconButton
        icon={isFavorite ? 'star' : 'star-border'}
        color={isFavorite ? palette.purple : palette.textSoft}
        label={isFavorite ? `Remove ${name} from favorites` : `Add ${name} to favorites`}
        takesSecondTap="never"
        onPress={() => toggleFavorite(path, { offersUndo: isInFavorites })}
      />
      <IconButton
        icon="more-vert"
        color={palette.textSoft}
        label={`More actions for ${name}`}
        onPress={() => onMenu(document)}
      />
    </Row>
  );
});
