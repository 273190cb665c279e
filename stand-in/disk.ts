// java.io.File on Android's storage, over real folders: each function is one system call.
import fs from 'node:fs';
import path from 'node:path';

import { isAtOrInside, isInside } from '@/lib/files/paths';

import { device, type DiskCall } from './device';
import { systemFontFile, systemFontNames } from './system-fonts';

const ERRNO_TEXT: Record<string, string> = {
  ENOENT: 'No such file or directory',
  EACCES: 'Permission denied',
  EPERM: 'Operation not permitted',
  EROFS: 'Read-only file system',
  EISDIR: 'Is a directory',
  ENOSPC: 'No space left on device',
  ENAMETOOLONG: 'File name too long',
};

/** Java's FileNotFoundException, which stands for every failure to open. */
export class OpenFailure extends Error {
  constructor(target: string, errno: string) {
    super(`${target}: open failed: ${errno} (${ERRNO_TEXT[errno] ?? errno})`);
  }
}

export function countCall(call: DiskCall, target: string): void {
  device().calls[call] += 1;
  device().beforeCall?.(call, target);
}

const volumeOf = (target: string) => device().volumes.find((volume) => isAtOrInside(target, volume));
const needsGrant = (target: string) =>
  !device().storageGranted && volumeOf(target) !== undefined && !isInside(target, device().appData);

function realStat(target: string): fs.Stats | undefined {
  try {
    return fs.statSync(target, { throwIfNoEntry: false });
  } catch {
    return undefined;
  }
}

/** Each deletion is followed by a check that the file is gone, which need not search a large folder for it. */
let justRemoved: string | null = null;

/** Shared storage ignores letter case. */
function withStoredCase(target: string): string {
  const volume = volumeOf(target);
  if (!volume) return systemFontFile(target) ?? target;
  const hasNoOtherSpelling = target === volume || target === justRemoved;
  justRemoved = null;
  if (hasNoOtherSpelling || fs.existsSync(target)) return target;
  const folder = withStoredCase(path.dirname(target));
  const name = path.basename(target);
  const names = realStat(folder)?.isDirectory() ? fs.readdirSync(folder) : [];
  return `${folder}/${names.find((stored) => stored.toLowerCase() === name.toLowerCase()) ?? name}`;
}

/** Without the grant, Android 11 and later show folders and hide other apps' documents. */
function isVisible(target: string, stats: fs.Stats): boolean {
  if (!needsGrant(target)) return true;
  return device().apiLevel >= 30 && (stats.isDirectory() || device().ownFiles.has(target));
}

function visibleStat(target: string): fs.Stats | undefined {
  const stats = realStat(target) ?? realStat(withStoredCase(target));
  return stats && isVisible(target, stats) ? stats : undefined;
}

function writeRefusal(target: string): string | null {
  // The system partition is read-only, and its fonts are this machine's own files.
  if (systemFontFile(target)) return 'EROFS';
  if ([...device().readOnly].some((folder) => isInside(target, folder))) return 'EROFS';
  if (!needsGrant(target)) return null;
  if (device().apiLevel < 30) return 'EACCES';
  const isOpenToAll = ['Documents', 'Download'].some((name) =>
    isInside(target, `${volumeOf(target)}/${name}`),
  );
  return isOpenToAll && (device().ownFiles.has(target) || !realStat(target)) ? null : 'EPERM';
}

function metadata(target: string): fs.Stats | undefined {
  countCall('metadata', target);
  device().costs.chargeStat(target);
  return visibleStat(target);
}

export const exists = (target: string) => metadata(target) !== undefined;
export const isDirectory = (target: string) => metadata(target)?.isDirectory() ?? false;
export const length = (target: string) => metadata(target)?.size ?? 0;
export const lastModified = (target: string) => Math.floor(metadata(target)?.mtimeMs ?? 0);
export const canRead = (target: string) => exists(target) && !device().unreadable.has(target);
export const canWrite = (target: string) => exists(target) && !writeRefusal(target);

export function list(folder: string): string[] | null {
  countCall('list', folder);
  const volume = volumeOf(folder);
  const isClosed =
    device().apiLevel >= 30
      ? ['data', 'obb'].some((name) => isAtOrInside(folder, `${volume}/Android/${name}`))
      : needsGrant(folder);
  if (isClosed || device().unreadable.has(folder)) return null;
  try {
    const names = systemFontNames(folder) ?? fs.readdirSync(withStoredCase(folder));
    device().costs.chargeListing(folder, names);
    return needsGrant(folder) ? names.filter((name) => visibleStat(`${folder}/${name}`)) : names;
  } catch {
    return null;
  }
}

function open(target: string, flags: string): number {
  try {
    return fs.openSync(withStoredCase(target), flags);
  } catch (error) {
    throw new OpenFailure(target, (error as NodeJS.ErrnoException).code ?? 'EIO');
  }
}

export function read(target: string, position = 0, count?: number): Buffer {
  countCall('read', target);
  if (device().unreadable.has(target) || (needsGrant(target) && !device().ownFiles.has(target))) {
    throw new OpenFailure(target, 'EACCES');
  }
  const descriptor = open(target, 'r');
  try {
    const stats = fs.fstatSync(descriptor);
    if (stats.isDirectory()) throw new OpenFailure(target, 'EISDIR');
    const buffer = Buffer.alloc(count ?? stats.size);
    const bytesRead = fs.readSync(descriptor, buffer, 0, buffer.length, position);
    device().bytesRead += bytesRead;
    return buffer.subarray(0, bytesRead);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Opens, then writes as much as fits, and returns how much that was. */
export function writeWhatFits(target: string, bytes: Uint8Array, append: boolean): number {
  countCall('create', target);
  const refusal = writeRefusal(target);
  if (refusal) throw new OpenFailure(target, refusal);
  const descriptor = open(target, append ? 'a' : 'w');
  device().ownFiles.add(target);
  try {
    countCall('write', target);
    const fitting = Math.min(bytes.length, device().freeBytes);
    if (fitting === 0 && bytes.length > 0) throw diskFull();
    fs.writeFileSync(descriptor, bytes.subarray(0, fitting));
    device().freeBytes -= fitting;
    return fitting;
  } finally {
    fs.closeSync(descriptor);
  }
}

const diskFull = () => new Error(`write failed: ENOSPC (${ERRNO_TEXT.ENOSPC})`);

export function write(target: string, bytes: Uint8Array, append = false): void {
  if (writeWhatFits(target, bytes, append) < bytes.length) throw diskFull();
}

function attempt(call: DiskCall, target: string, change: () => void): boolean {
  try {
    countCall(call, target);
    if (writeRefusal(target)) return false;
    change();
    return true;
  } catch {
    return false;
  }
}

/** Replaces an existing file. A change of letter case alone reports success and does nothing. */
export const renameTo = (from: string, to: string) =>
  volumeOf(from) === volumeOf(to) &&
  !writeRefusal(to) &&
  attempt('rename', from, () => {
    fs.renameSync(withStoredCase(from), withStoredCase(to));
    if (device().ownFiles.delete(from)) device().ownFiles.add(to);
  });

export const remove = (target: string) =>
  attempt('delete', target, () => {
    const stored = withStoredCase(target);
    if (fs.lstatSync(stored).isDirectory()) fs.rmdirSync(stored);
    else fs.unlinkSync(stored);
    justRemoved = target;
  });

/** Documents and Download themselves can be made without the grant, like what is inside them. */
export const mkdirs = (target: string) =>
  attempt('create', `${target}/`, () => fs.mkdirSync(withStoredCase(target), { recursive: true }));
