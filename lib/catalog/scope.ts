import { isAtOrInside, isInside } from '@/lib/files/paths';

/** The part of storage that is scanned and listed. */
export interface Scope {
  volumes: readonly string[];
  showHidden: boolean;
  /** Left out, with all that is inside them. */
  skipped: readonly string[];
}

export const volumeOf = (volumes: readonly string[], path: string) =>
  volumes.find((volume) => isInside(path, volume));

export function covers({ volumes, showHidden, skipped }: Scope, path: string): boolean {
  const volume = volumeOf(volumes, path);
  if (volume === undefined || (!showHidden && path.includes('/.', volume.length))) return false;
  return skipped.length === 0 || !skipped.some((folder) => isAtOrInside(path, folder));
}

export const containsScope = (outer: Scope, inner: Scope) =>
  inner.volumes.every((volume) => outer.volumes.includes(volume)) &&
  (outer.showHidden || !inner.showHidden) &&
  !outer.skipped.some((folder) => covers(inner, folder));

/** `unreachable`: its card is ejected, or the app has no access. */
export type Listing = 'listed' | 'hidden' | 'excluded' | 'unreachable';

export function listingOf(scope: Scope, path: string): Listing {
  if (scope.skipped.some((folder) => isAtOrInside(path, folder))) return 'excluded';
  if (volumeOf(scope.volumes, path) === undefined) return 'unreachable';
  return covers(scope, path) ? 'listed' : 'hidden';
}

/** Whether `path` or a folder above it is in the set. For sets too large to test one by one. */
export function isAtOrUnderAny(path: string, folders: ReadonlySet<string>): boolean {
  if (folders.size === 0) return false;
  for (let end = path.length; end > 0; end = path.lastIndexOf('/', end - 1)) {
    if (folders.has(path.slice(0, end))) return true;
  }
  return false;
}

/** Other apps' own folders, which Android closes even to an app with all-files access. */
export const appFoldersOf = (volume: string) => [`${volume}/Android/data`, `${volume}/Android/obb`];
