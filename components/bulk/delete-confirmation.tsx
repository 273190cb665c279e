import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { folderOf, nameOf } from '@/lib/files/paths';
import { selectedPaths, type Selection } from '@/lib/lists/selection';
import { formatCount, formatSize } from '@/lib/utils/format';
import { folderLabel } from '@/services/locations';
import { isRecentCopy, useLibrary } from '@/stores/library';

import { fileCount } from './wording';

interface DeleteConfirmationProps {
  selection: Selection;
  onConfirm: () => void;
  onCancel: () => void;
}

function aboutFavorites(favorites: number, count: number): string {
  if (favorites === 0) return '';
  if (count === 1) return 'It is a favorite. ';
  return favorites === 1 ? '1 of them is a favorite. ' : `${formatCount(favorites)} of them are favorites. `;
}

export function DeleteConfirmation({ selection, ...answers }: DeleteConfirmationProps) {
  const userData = useLibrary((library) => library.userData);
  const paths = selectedPaths(selection);
  const favorites = aboutFavorites(
    paths.filter((path) => userData.get(path)?.isFavorite).length,
    paths.length,
  );
  const folders = [...new Set(paths.map(folderOf))];
  const place = folders.length === 1 ? folderLabel(folders[0]!) : `${formatCount(folders.length)} folders`;
  const size = formatSize(selection.sizeBytes);
  const wording = paths.every(isRecentCopy)
    ? {
        title: `Remove ${fileCount(paths.length)} from Recent?`,
        message: `${favorites}Only this app's copies go (${size}). The originals are not touched.`,
        confirmLabel: 'Remove',
      }
    : {
        title: `Delete ${fileCount(paths.length)}?`,
        message: `${favorites}${size} will be deleted from ${place}. This can't be undone.`,
        confirmLabel: 'Delete',
      };
  return (
    <ConfirmDialog
      danger
      name={paths.length === 1 ? nameOf(paths[0]!) : undefined}
      {...wording}
      {...answers}
    />
  );
}
