// The names that screens show for folders.
import { folderOf, isAtOrInside } from '@/lib/files/paths';
import { describeFolder, INTERNAL_STORAGE, SD_CARD } from '@/lib/sources/sources';
import { folders } from '@/platform/folders';
import { isRecentCopy, useLibrary } from '@/stores/library';

const volumeOf = (folder: string) =>
  useLibrary.getState().volumes.find((volume) => isAtOrInside(folder, volume));

/** Short: "Downloads", "WhatsApp, sent" or "SD card: Books". */
export const shortFolderLabel = (folder: string) =>
  describeFolder(folder, { primary: folders.primaryVolume(), mounted: useLibrary.getState().volumes })
    .location;

/** Where a file is, for its row. */
export const locationLabel = (path: string) =>
  isRecentCopy(path) ? 'Recent' : shortFolderLabel(folderOf(path));

/** In full: "Internal storage/Documents/Work". */
export function folderLabel(folder: string): string {
  const volume = volumeOf(folder);
  if (!volume) return folder;
  return (volume === folders.primaryVolume() ? INTERNAL_STORAGE : SD_CARD) + folder.slice(volume.length);
}

export const isVolumeRoot = (folder: string) => volumeOf(folder) === folder;
