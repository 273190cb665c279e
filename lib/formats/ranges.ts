import type { ByteSource } from '@/lib/files/file-system';
import type { Work } from '@/lib/utils/pacer';

/** A read of this size holds the thread for less than a frame. */
const PIECE_BYTES = 1024 * 1024;

/**
 * A parser that yields each range that it needs and is handed its bytes, fewer at the end of the file.
 * So one parser serves both a file in memory, synchronously, and a file on disk.
 */
export type RangeReader<Result> = Generator<[offset: number, length: number], Result, Uint8Array>;

export function readFromBytes<Result>(reader: RangeReader<Result>, bytes: Uint8Array): Result {
  let step = reader.next();
  while (!step.done) step = reader.next(bytes.subarray(step.value[0], step.value[0] + step.value[1]));
  return step.value;
}

export async function readFromSource<Result>(
  reader: RangeReader<Result>,
  source: ByteSource,
): Promise<Result> {
  let step = reader.next();
  while (!step.done) {
    const [offset, length] = step.value;
    step = reader.next(offset < source.sizeBytes ? await source.read(offset, length) : new Uint8Array());
  }
  return step.value;
}

/** Reads a range of any size in pieces, yielding between them. */
export async function readRange(
  source: ByteSource,
  start: number,
  end: number,
  { pacer }: Work,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.max(0, Math.min(end, source.sizeBytes) - start));
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const length = Math.min(PIECE_BYTES, bytes.length - at);
    const piece = await source.read(start + at, length);
    bytes.set(piece, at);
    if (piece.length < length) return bytes.subarray(0, at + piece.length);
    await pacer.yieldIfDue();
  }
  return bytes;
}
