import { isInside, nameOf } from '@/lib/files/paths';
import { refused } from '@/lib/utils/errors';

/** A file that the system picker or another app offers. */
export interface OfferedFile {
  uri: string;
  name: string | null;
  /** The URI can be read again after a restart. */
  isLasting: boolean;
  /** For a picker that gives the time itself, because its URI can't be asked. */
  modifiedAt?: number;
}

/** Changes when the original does. */
export interface OriginalStamp {
  sizeBytes: number;
  modifiedAt: number;
}

export interface SharedStorage {
  primaryVolume: string;
  volumes: readonly string[];
  isOwnProvider: (authority: string) => boolean;
}

const PRIMARY_ALIASES = /^\/(sdcard|mnt\/sdcard|storage\/self\/primary)(?=\/)/;
const STORAGE_PROVIDER =
  /^content:\/\/com\.android\.externalstorage\.documents\/(?:tree\/[^/]+\/)?document\/([^/]+)$/;

/** Senders do not always escape a "%". */
export const decodeUriLeniently = (text: string) =>
  text.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });

const notShared = () => refused("This file can't be opened. It is not in shared storage.");

function checkedSharedPath(path: string, { volumes }: SharedStorage): string | null {
  const isPlain = !/\/\.{0,2}(\/|$)|\0/.test(path);
  const isShared = volumes.some(
    (volume) => isInside(path, volume) && !/^\/android\/(data|obb)\//i.test(path.slice(volume.length)),
  );
  return isPlain && isShared ? path : null;
}

/**
 * The path in shared storage that a URI names, or null if only its provider can read it.
 * Throws for a URI that could reach this app's private files, since another app must not get them shown or shared.
 */
export function sharedPathOf(uri: string, storage: SharedStorage): string | null {
  if (/^file:/i.test(uri)) {
    const path = decodeUriLeniently(uri.replace(/^file:(\/\/(localhost)?)?/i, '')).replace(
      PRIMARY_ALIASES,
      storage.primaryVolume,
    );
    const checked = checkedSharedPath(path, storage);
    if (!checked) throw notShared();
    return checked;
  }
  if (uri.startsWith('blob:')) return null;

  const authority = /^content:\/\/([^/?#]+)/.exec(uri)?.[1];
  // A user's number may stand before the authority.
  if (!authority || storage.isOwnProvider(decodeUriLeniently(authority).replace(/^.*@/, '')))
    throw notShared();

  const [, volumeId, relative] =
    /^([^:]+):(.+)$/.exec(decodeUriLeniently(STORAGE_PROVIDER.exec(uri)?.[1] ?? '')) ?? [];
  const volume =
    volumeId === 'primary'
      ? storage.primaryVolume
      : storage.volumes.find((each) => nameOf(each) === volumeId);
  return volume ? checkedSharedPath(`${volume}/${relative}`, storage) : null;
}
