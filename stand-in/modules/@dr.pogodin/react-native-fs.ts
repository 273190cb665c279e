// After ReactNativeFsModule.kt and index.ts of @dr.pogodin/react-native-fs 2.36.2.
import fs from 'node:fs';
import path from 'node:path';

import { fromFileUri } from '@/lib/files/paths';
import { rawMessage } from '@/lib/utils/errors';

import { nativeCall, rejection } from '../../bridge';
import { device, onEachBoot, PACKAGE_NAME } from '../../device';
import * as disk from '../../disk';

export let DocumentDirectoryPath = '';
export let CachesDirectoryPath = '';
export let ExternalStorageDirectoryPath = '';

onEachBoot(() => {
  DocumentDirectoryPath = device().filesDir;
  CachesDirectoryPath = device().cacheDir;
  ExternalStorageDirectoryPath = device().volumes[0] ?? '';
});

type Encoding = 'utf8' | 'base64';

/** The scheme is cut off and nothing is decoded. */
const plain = (target: string) => target.replace(/^file:\/\//, '');

const method = <T>(body: () => T) =>
  nativeCall(() => {
    try {
      return body();
    } catch (error) {
      if (error instanceof disk.OpenFailure) throw rejection('ENOENT', `ENOENT: ${error.message}`);
      throw rejection((error as { code?: string }).code ?? 'RNFS', rawMessage(error));
    }
  });

/** Streams are opened through Uri.parse, to which anything before a ':' is a scheme. */
function streamTarget(target: string): string {
  if (!target.includes(':')) {
    if (disk.isDirectory(target)) throw rejection('EISDIR', `EISDIR: illegal operation on a directory`);
    return target;
  }
  if (target.startsWith('file:')) return fromFileUri(target);
  const provided = device().providers.get(target);
  if (!provided) throw rejection('ENOENT', `ENOENT: No content provider: ${target}, open '${target}'`);
  return provided.file;
}

/** A provider reads on its own authority, whatever this app was granted. */
const readStream = (target: string, position?: number, count?: number) =>
  target.startsWith('content:')
    ? fs.readFileSync(streamTarget(target)).subarray(position, count && (position ?? 0) + count)
    : disk.read(streamTarget(target), position, count);

function copyStream(from: string, to: string): void {
  const bytes = readStream(from);
  if (to.startsWith('content:')) fs.writeFileSync(streamTarget(to), bytes);
  else disk.write(streamTarget(to), bytes);
}

export const exists = (target: string) => method(() => disk.exists(plain(target)));

export const readDir = (target: string) =>
  method(() => {
    const folder = plain(target);
    if (!disk.exists(folder)) throw new Error('Folder does not exist');
    const names = disk.list(folder);
    if (!names) throw new Error('Attempt to get length of null array');
    return names.map((name) => {
      const child = `${folder}/${name}`;
      const seconds = disk.lastModified(child) / 1000;
      const size = disk.length(child);
      const isFolder = disk.isDirectory(child);
      const mtime = seconds ? new Date(seconds * 1000) : null;
      return {
        name,
        path: child,
        size,
        mtime,
        ctime: null,
        isFile: () => !isFolder,
        isDirectory: () => isFolder,
      };
    });
  });

export const read = (target: string, count = 0, position = 0, encoding: Encoding = 'utf8') =>
  method(() => {
    const bytes = readStream(plain(target), position | 0, count);
    if (bytes.length === 0 && count > 0) throw new Error('length=-1');
    return bytes.toString(encoding);
  });

export const writeFile = (target: string, content: string, encoding: Encoding = 'utf8') =>
  method(() => disk.write(streamTarget(plain(target)), Buffer.from(content, encoding)));

export const copyFile = (from: string, to: string) => method(() => copyStream(plain(from), plain(to)));

export const moveFile = (from: string, to: string) =>
  method(() => {
    if (disk.renameTo(plain(from), plain(to))) return;
    copyStream(plain(from), plain(to));
    disk.remove(plain(from));
  });

function removeTree(target: string): void {
  if (disk.isDirectory(target)) disk.list(target)?.forEach((name) => removeTree(`${target}/${name}`));
  disk.remove(target);
}

export const unlink = (target: string) =>
  method(() => {
    if (!disk.exists(plain(target))) throw new Error('File does not exist');
    removeTree(plain(target));
  });

export const mkdir = (target: string) =>
  method(() => {
    disk.mkdirs(plain(target));
    if (!disk.exists(plain(target))) throw new Error('Directory could not be created');
  });

export const getAllExternalFilesDirs = () =>
  method(() => {
    if (device().hasUnmountedCard) throw new Error('Attempt to invoke a method on a null object reference');
    const mounted = device().volumes.filter((volume) => fs.existsSync(volume));
    return mounted.map((volume) => path.join(volume, 'Android/data', PACKAGE_NAME, 'files'));
  });

export const scanFile = (target: string) =>
  method(() => {
    device().announced.push(target);
    return fs.existsSync(target) ? `content://media/external/file/${device().announced.length}` : 'null';
  });

/** Resolves with false when the system refuses. */
export const touch = (target: string, mtime: Date) =>
  method(() => {
    const isAllowed = disk.canWrite(plain(target));
    // Half a millisecond keeps the time from being rounded down on its way through seconds.
    if (isAllowed) fs.utimesSync(plain(target), new Date(), (mtime.getTime() + 0.5) / 1000);
    return isAllowed;
  });
