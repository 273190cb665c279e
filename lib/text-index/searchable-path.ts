import { volumeOf } from '@/lib/catalog/scope';
import { nameOf } from '@/lib/files/paths';

/** The part of a path that a user knows: from the volume down. The first volume holds the Recent copies. */
export function searchablePath(volumes: readonly string[], path: string): string {
  const volume = volumeOf(volumes, path);
  return volume === undefined || volume === volumes[0] ? nameOf(path) : path.slice(volume.length + 1);
}
