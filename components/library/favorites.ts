import { fileCount } from '@/components/bulk/wording';
import { setFavorite, setFavorites, useLibrary } from '@/stores/library';
import { showError, showUndo } from '@/stores/notices';

export const useIsFavorite = (path: string) =>
  useLibrary(({ userData }) => userData.get(path)?.isFavorite ?? false);

/** For where the files leave the list with their stars, or are too many to star again by hand. */
export async function unstarWithUndo(paths: readonly string[]): Promise<void> {
  await setFavorites(paths, false);
  const message =
    paths.length === 1 ? 'Removed from Favorites.' : `${fileCount(paths.length)} removed from Favorites.`;
  showUndo(message, () => setFavorites(paths, true));
}

export function toggleFavorite(path: string, { offersUndo = false } = {}): void {
  const isFavorite = useLibrary.getState().userData.get(path)?.isFavorite ?? false;
  (isFavorite && offersUndo ? unstarWithUndo([path]) : setFavorite(path, !isFavorite)).catch(showError);
}
