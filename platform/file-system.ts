import * as RNFS from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import { FileSystem as FileAccess } from 'react-native-file-access';

import { isUnchanged, type FileSystem } from '@/lib/files/file-system';
import { nameOf, toFileUri } from '@/lib/files/paths';
import { missingFile, noSpace, refused } from '@/lib/utils/errors';

import { stat, streamPath } from './file-info';
import { readAll, readRange, readRangeBase64 } from './file-reading';
import { onStorage, storageError } from './storage-errors';

/** Writing bytes blocks the JavaScript thread, so a large file goes in chunks. */
const WRITE_CHUNK_BYTES = 2 * 1024 * 1024;

/** Linux gives up on a path after following this many links. */
const MAX_LINKS_FOLLOWED = 40;

async function listNames(folder: string): Promise<string[] | null> {
  try {
    return await BlobUtil.fs.ls(folder);
  } catch (error) {
    if ((error as { code?: string }).code === 'ENOTDIR') return null;
    throw storageError(error);
  }
}

/** Leads back to the root through exactly one link. */
const ONE_LINK_DETOUR = '/proc/self/../..';
const MAX_LINKS_COUNTED = 4;

/** No library reports links. This uses up the limit before the path begins, and sees how many more it needs. */
async function countLinks(path: string): Promise<number> {
  for (let links = 0; links <= MAX_LINKS_COUNTED; links += 1) {
    if (await RNFS.exists(ONE_LINK_DETOUR.repeat(MAX_LINKS_FOLLOWED - links) + path)) return links;
  }
  return 0;
}

/** unlink is recursive, and resolves even when the system refused. */
async function unlink(path: string): Promise<void> {
  await RNFS.unlink(path);
  if (await RNFS.exists(path)) throw refused(`"${nameOf(path)}" can't be deleted. Its storage is read-only.`);
}

async function removeFile(path: string): Promise<void> {
  const found = await stat(path);
  if (found?.isFolder) throw refused(`"${found.name}" is a folder.`);
  if (found) await unlink(path);
}

async function removeOnFailure(path: string, create: () => Promise<void>): Promise<void> {
  try {
    await create();
  } catch (error) {
    await removeFile(path).catch(() => undefined);
    throw storageError(error);
  }
}

async function append(path: string, bytes: Uint8Array): Promise<void> {
  const before = await stat(path);
  if (!before) throw missingFile();
  const file = new File(toFileUri(path));
  for (let start = 0; start < bytes.length; start += WRITE_CHUNK_BYTES) {
    const end = Math.min(start + WRITE_CHUNK_BYTES, bytes.length);
    file.write(bytes.subarray(start, end), { append: true });
    // The native write is not looped: on a full disk it can stop short without an error.
    if ((await stat(path))?.sizeBytes !== before.sizeBytes + end) throw noSpace();
  }
}

async function write(path: string, bytes: Uint8Array): Promise<void> {
  // expo-file-system writes bytes without base64, but outside the app's folders only to a file that exists.
  await onStorage(() => RNFS.writeFile(streamPath(path), '', 'base64'));
  if (bytes.length > 0) await removeOnFailure(path, () => append(path, bytes));
}

/** Where a rename fails, moveFile copies, and then hides a failure to delete the source. */
async function move(from: string, to: string): Promise<void> {
  if (await RNFS.exists(to)) throw refused(`A file named "${nameOf(to)}" is already there.`);
  const source = await stat(from);
  if (!source) throw missingFile();
  const failure = await RNFS.moveFile(from, to).then(() => null, storageError);
  // `to` is removed only while the source is known to be whole, since it may be the only copy.
  if (isUnchanged(source, await stat(from))) {
    await removeFile(to).catch(() => undefined);
    throw failure ?? refused(`"${nameOf(from)}" can't be changed. Its storage is read-only.`);
  }
  if (failure) throw failure;
}

export const fileSystem: FileSystem = {
  listNames,
  listEntries: (folder) =>
    onStorage(async () =>
      (await RNFS.readDir(folder)).map((entry) => ({
        name: entry.name,
        isFolder: entry.isDirectory(),
        sizeBytes: entry.size,
        modifiedAt: entry.mtime?.getTime() ?? 0,
      })),
    ),
  stat,
  countLinks: (path) => onStorage(() => countLinks(path)),
  readRange: (path, offset, length) => onStorage(() => readRange(path, offset, length)),
  readRangeBase64: (path, offset, length) => onStorage(() => readRangeBase64(path, offset, length)),
  readAll: (path, work) => onStorage(() => readAll(path, work)),
  // RNFS would hash on the one thread that all native modules share, and hold up their calls.
  digest: (path) => onStorage(() => FileAccess.hash(path, 'SHA-256')),
  write,
  append: (path, bytes) => onStorage(() => append(path, bytes)),
  copy: (from, to) => removeOnFailure(to, () => RNFS.copyFile(streamPath(from), streamPath(to))),
  move: (from, to) => onStorage(() => move(from, to)),
  replace: (from, to) => onStorage(() => RNFS.moveFile(from, to)),
  setModifiedTime: (path, time) => onStorage(() => RNFS.touch(path, new Date(time))),
  removeFile: (path) => onStorage(() => removeFile(path)),
  removeFolder: (path) =>
    onStorage(async () => {
      if (await RNFS.exists(path)) await unlink(path);
    }),
  makeFolder: (path) => onStorage(() => RNFS.mkdir(path)),
};
