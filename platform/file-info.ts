import BlobUtil from 'react-native-blob-util';

import type { FileInfo } from '@/lib/files/file-system';
import { nameOf, toFileUri } from '@/lib/files/paths';

/** RNFS takes a ':' in a path for a URI scheme when it opens a stream, and strips "file://" undecoded. */
export const streamPath = (path: string) =>
  path.startsWith('/') && path.includes(':') ? toFileUri(path).replace('file://', 'file:') : path;

/** RNFS's own stat drops the milliseconds, so the same file would look changed beside its readDir entry. */
export async function stat(path: string): Promise<FileInfo | null> {
  const found = await BlobUtil.fs.stat(path).catch(() => null);
  if (!found) return null;
  return {
    name: nameOf(path),
    isFolder: found.type === 'directory',
    sizeBytes: found.size,
    // readDir passes the time through fractional seconds, which can lose a millisecond.
    modifiedAt: Math.trunc((found.lastModified / 1000) * 1000),
  };
}
