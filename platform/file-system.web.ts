import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';

import type { FileInfo, FileSystem } from '@/lib/files/file-system';
import { folderOf, nameOf } from '@/lib/files/paths';
import { refused } from '@/lib/utils/errors';
import { raceCancellation } from '@/lib/utils/progress';

import { browserFile, fileHandle, folderHandle, type FileHandle } from './browser-storage';
import { onStorage } from './storage-errors';

/** The path names a folder where a file was asked for, or the reverse. */
const isOtherKind = (error: unknown) => (error as DOMException).name === 'TypeMismatchError';

const folderInfo = (name: string): FileInfo => ({ name, isFolder: true, sizeBytes: 0, modifiedAt: 1 });

/** A browser can't set a file's time, so it is noted under a key that survives a move and ends with a write. */
const timeKey = ({ size, lastModified }: File) => `modified-time/${size}/${lastModified}`;

const fileInfo = (file: File): FileInfo => ({
  name: file.name,
  isFolder: false,
  sizeBytes: file.size,
  modifiedAt: Number(localStorage.getItem(timeKey(file)) ?? file.lastModified),
});

const stat = (path: string) =>
  browserFile(path).then(fileInfo, () =>
    folderHandle(path).then(
      ({ name }) => folderInfo(name),
      () => null,
    ),
  );

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

const readRange = (path: string, offset: number, length: number) =>
  onStorage(async () => bytesOf((await browserFile(path)).slice(offset, offset + length)));

async function remove(path: string, recursive: boolean): Promise<void> {
  const found = await stat(path);
  if (found?.isFolder && !recursive) throw refused(`"${found.name}" is a folder.`);
  if (found) await (await folderHandle(folderOf(path))).removeEntry(nameOf(path), { recursive });
}

async function write(path: string, content: Uint8Array | Blob): Promise<void> {
  const handle = await fileHandle(path, true);
  try {
    const stream = await handle.createWritable();
    await stream.write(content as FileSystemWriteChunkType);
    await stream.close();
  } catch (error) {
    await remove(path, false).catch(() => undefined);
    throw error;
  }
}

async function append(path: string, bytes: Uint8Array): Promise<void> {
  const handle = await fileHandle(path);
  const stream = await handle.createWritable({ keepExistingData: true });
  await stream.seek((await handle.getFile()).size);
  await stream.write(bytes as FileSystemWriteChunkType);
  await stream.close();
}

const replace = async (from: string, to: string) =>
  (await fileHandle(from)).move(await folderHandle(folderOf(to)), nameOf(to));

export const fileSystem: FileSystem = {
  listNames: (folder) =>
    onStorage(() =>
      folderHandle(folder).then(
        (handle) => Array.fromAsync(handle.keys()),
        (error: unknown) => (isOtherKind(error) ? null : Promise.reject(error)),
      ),
    ),
  listEntries: (folder) =>
    onStorage(async () => {
      const handles = await Array.fromAsync((await folderHandle(folder)).values());
      // As on Android, an entry that can't be asked about shows as empty, with no time.
      const unreadable = (name: string): FileInfo => ({ name, isFolder: false, sizeBytes: 0, modifiedAt: 0 });
      return Promise.all(
        handles.map((handle) =>
          handle.kind === 'directory'
            ? folderInfo(handle.name)
            : (handle as FileHandle).getFile().then(fileInfo, () => unreadable(handle.name)),
        ),
      );
    }),
  stat,
  countLinks: async () => 0,
  setModifiedTime: (path, time) =>
    onStorage(async () => localStorage.setItem(timeKey(await browserFile(path)), String(time))),
  readRange,
  readRangeBase64: async (path, offset, length) => toBase64(await readRange(path, offset, length)),
  readAll(path, work) {
    const reading = onStorage(async () => bytesOf(await browserFile(path)));
    return work ? raceCancellation(reading, work) : reading;
  },
  digest: (path) =>
    onStorage(async () =>
      toHex(
        new Uint8Array(await crypto.subtle.digest('SHA-256', await (await browserFile(path)).arrayBuffer())),
      ),
    ),
  write: (path, bytes) => onStorage(() => write(path, bytes)),
  append: (path, bytes) => onStorage(() => append(path, bytes)),
  copy: (from, to) =>
    onStorage(async () =>
      write(to, from.startsWith('blob:') ? await (await fetch(from)).blob() : await browserFile(from)),
    ),
  move: (from, to) =>
    onStorage(async () => {
      if (await stat(to)) throw refused(`A file named "${nameOf(to)}" is already there.`);
      await replace(from, to);
    }),
  replace: (from, to) => onStorage(() => replace(from, to)),
  removeFile: (path) => onStorage(() => remove(path, false)),
  removeFolder: (path) => onStorage(() => remove(path, true)),
  makeFolder: (path) => onStorage(async () => void (await folderHandle(path, true))),
};
