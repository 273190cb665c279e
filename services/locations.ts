// Folders, in the words that a person would use.
import { folderOf, isAtOrInside, nameOf } from '@/lib/files/paths';
import { folders } from '@/platform/folders';
import { isRecentCopy, useLibrary } from '@/stores/library';

const INTERNAL = 'Internal storage';
const CARD = 'SD card';

const volumeHolding = (folder: string) =>
  useLibrary.getState().volumes.find((volume) => isAtOrInside(folder, volume));
const volumeName = (volume: string) => (volume === folders.primaryVolume() ? INTERNAL : CARD);

/** Short, for a row: "Download", or "SD card: Books". */
export function locationLabel(path: string): string {
  if (isRecentCopy(path)) return 'Recent';
  const folder = folderOf(path);
  const volume = volumeHolding(folder);
  if (folder === volume) return volumeName(volume);
  return volume && volumeName(volume) === CARD ? `${CARD}: ${nameOf(folder)}` : nameOf(folder);
}

/** In full: "Internal storage/Documents/Work". */
export function folderLabel(folder: string): string {
  const volume = volumeHolding(folder);
  return volume ? volumeName(volume) + folder.slice(volume.length) : folder;
}

export const isVolumeRoot = (folder: string) => volumeHolding(folder) === folder;
