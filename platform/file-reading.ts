// Decoding base64 on Hermes takes about 65 ms a megabyte, so all but small reads take bytes directly.
import * as RNFS from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { File, type FileHandle } from 'expo-file-system';

import { toFileUri } from '@/lib/files/paths';
import { clamp } from '@/lib/utils/clamp';
import { missingFile, refused } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';
import { raceCancellation } from '@/lib/utils/progress';

import { stat, streamPath } from './file-info';

/** A file handle reads on the JavaScript thread. Up to this size, decoding base64 blocks it for less. */
const MAX_BASE64_RANGE_BYTES = 16 * 1024;
const HANDLE_CHUNK_BYTES = 512 * 1024;
const BASE64_CHUNK_BYTES = 256 * 1024;
/** A read of this size ends too soon to need progress. */
const MAX_SMALL_FILE_BYTES = 8 * 1024 * 1024;
/** A read in one call holds the file twice in Java's heap, which is often 192 MB. */
const MAX_SINGLE_CALL_BYTES = 64 * 1024 * 1024;

/** An async call carries only the File's id, and fails if the File is garbage-collected before it runs. */
const filesInUse = new Set<File>();

async function readInOneCall(path: string): Promise<Uint8Array> {
  const file = new File(toFileUri(path));
  filesInUse.add(file);
  try {
    return await file.bytes();
  } finally {
    filesInUse.delete(file);
  }
}

/** A handle always opens for writing too: it would create a missing file, and fails on read-only storage. */
function openHandle(path: string): FileHandle | null {
  const file = new File(toFileUri(path));
  try {
    return file.exists ? file.open() : null;
  } catch {
    return null;
  }
}

/** expo-file-system would report a missing file as a missing permission. */
async function sizeOf(path: string): Promise<number> {
  const found = await stat(path);
  if (!found) throw missingFile();
  return found.sizeBytes;
}

export async function readRangeBase64(path: string, offset: number, length: number): Promise<string> {
  try {
    return await RNFS.read(streamPath(path), length, offset, 'base64');
  } catch (error) {
    // At the end of a file, read can reject instead of giving nothing.
    const found = await stat(path);
    if (found && !found.isFolder && offset >= found.sizeBytes) return '';
    throw error;
  }
}

/** Reads exactly `length` bytes, through base64 if there is no handle. Closes the handle. */
async function readInChunks(
  path: string,
  handle: FileHandle | null,
  { offset, length }: { offset: number; length: number },
  { pacer, onProgress }: Work,
): Promise<Uint8Array> {
  try {
    const bytes = new Uint8Array(length);
    if (handle) handle.offset = offset;
    pacer.resetTimer();
    for (let done = 0; done < length;) {
      const wanted = Math.min(handle ? HANDLE_CHUNK_BYTES : BASE64_CHUNK_BYTES, length - done);
      const chunk =
        handle?.readBytes(wanted) ?? fromBase64(await readRangeBase64(path, offset + done, wanted));
      if (chunk.length < wanted) throw refused('This file was changed while it was being read. Try again.');
      bytes.set(chunk, done);
      done += wanted;
      onProgress?.(done / length);
      await pacer.yieldIfDue();
    }
    return bytes;
  } finally {
    handle?.close();
  }
}

export async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  if (length <= MAX_BASE64_RANGE_BYTES) return fromBase64(await readRangeBase64(path, offset, length));
  const available = clamp((await sizeOf(path)) - offset, 0, length);
  return readInChunks(path, openHandle(path), { offset, length: available }, { pacer: new Pacer() });
}

export async function readAll(path: string, work: Work = { pacer: new Pacer() }): Promise<Uint8Array> {
  const length = await sizeOf(path);
  if (length <= MAX_SMALL_FILE_BYTES) return readInOneCall(path);
  const handle = openHandle(path);
  if (!handle && length <= MAX_SINGLE_CALL_BYTES) return raceCancellation(readInOneCall(path), work);
  return readInChunks(path, handle, { offset: 0, length }, work);
}
