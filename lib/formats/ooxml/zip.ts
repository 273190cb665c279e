import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { buf as crc32 } from 'crc-32';
import { Inflate, inflateSync } from 'fflate';

import { MAX_ZIP_DIRECTORY_BYTES } from '@/constants/office-limits';
import type { ByteSource } from '@/lib/files/file-system';
import { type RangeReader, readFromBytes, readFromSource, readRange } from '@/lib/formats/ranges';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile, protectedFile } from '@/lib/utils/errors';
import { pacedMap } from '@/lib/utils/paced-map';
import type { Work } from '@/lib/utils/pacer';

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  /** Unpacks the entry a piece at a time, and never more of it than `sizeBytes`. Null if it was not loaded. */
  pieces: (() => Generator<Uint8Array, void>) | null;
}

/** An entry as the central directory lists it. */
interface DirectoryRecord {
  name: string;
  method: number;
  checksum: number;
  sizeBytes: number;
  packedBytes: number;
  offset: number;
}

const END_RECORD = 0x06054b50;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const DIRECTORY_RECORD = 0x02014b50;
const DIRECTORY_RECORD_BYTES = 46;
const LOCAL_RECORD = 0x04034b50;
const LOCAL_RECORD_BYTES = 30;
const SEE_ZIP64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
/** The end record is last, unless a comment of up to 64 KB follows it. */
const TAIL_BYTES = [256, ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + 0xffff];
/** Reading through a gap this small costs less than another read. */
const LARGEST_GAP_BYTES = 4096;
/** Unpacking this much takes a frame or two. */
const PLAIN_PIECE_BYTES = 49_152;
const LEAST_PACKED_PIECE_BYTES = 256;

function uint64(view: DataView, at: number): number {
  if (at + 8 > view.byteLength) throw damagedFile();
  return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

function* directoryStart(fileBytes: number): RangeReader<number> {
  for (const length of TAIL_BYTES) {
    const tail = dataViewOf(yield [Math.max(0, fileBytes - length), length]);
    for (let at = tail.byteLength - END_RECORD_BYTES; at >= ZIP64_LOCATOR_BYTES; at--) {
      if (tail.getUint32(at, true) !== END_RECORD) continue;
      if (tail.getUint32(at - ZIP64_LOCATOR_BYTES, true) !== ZIP64_LOCATOR)
        return tail.getUint32(at + 16, true);
      return uint64(dataViewOf(yield [uint64(tail, at - 12) + 48, 8]), 0);
    }
  }
  throw damagedFile();
}

/** The unpacked size, packed size and offset. Those too large for the record follow in an extra field. */
function sizesAndOffset(view: DataView, record: number, extra: number, extraEnd: number) {
  while (extra + 4 <= extraEnd && view.getUint16(extra, true) !== 1)
    extra += 4 + view.getUint16(extra + 2, true);
  let wide = extra - 4;
  const read = (field: number) => {
    const value = view.getUint32(record + field, true);
    return value === SEE_ZIP64 ? uint64(view, (wide += 8)) : value;
  };
  return { sizeBytes: read(24), packedBytes: read(20), offset: read(42) };
}

/** fflate's own readers either unpack an entry in one go or scan the whole file. */
function* readDirectory(fileBytes: number): RangeReader<{ start: number; bytes: Uint8Array }> {
  const start = yield* directoryStart(fileBytes);
  if (start >= fileBytes || fileBytes - start > MAX_ZIP_DIRECTORY_BYTES) throw damagedFile();
  return { start, bytes: yield [start, fileBytes - start] };
}

function* directoryRecords(bytes: Uint8Array): Generator<DirectoryRecord, void> {
  const view = dataViewOf(bytes);
  let at = 0;
  while (at + DIRECTORY_RECORD_BYTES <= bytes.length && view.getUint32(at, true) === DIRECTORY_RECORD) {
    const extra = at + DIRECTORY_RECORD_BYTES + view.getUint16(at + 28, true);
    const extraEnd = extra + view.getUint16(at + 30, true);
    if (extraEnd > bytes.length) throw damagedFile();
    if (view.getUint16(at + 8, true) & 1) throw protectedFile();
    yield {
      name: utf8toStringLoose(bytes.subarray(at + DIRECTORY_RECORD_BYTES, extra)),
      method: view.getUint16(at + 10, true),
      checksum: view.getInt32(at + 16, true),
      ...sizesAndOffset(view, at, extra, extraEnd),
    };
    at = extraEnd + view.getUint16(at + 32, true);
  }
}

/** Unpacks a piece at a time. A stream needs 160 KB of buffers, which costs more than a small entry does. */
function* inflate(packed: Uint8Array, sizeBytes: number): Generator<Uint8Array, void> {
  // The spare byte shows an entry that is longer than it claims.
  if (Math.max(sizeBytes, packed.length) <= PLAIN_PIECE_BYTES)
    return yield inflateSync(packed, { out: new Uint8Array(sizeBytes + 1) });
  const ready: Uint8Array[] = [];
  const stream = new Inflate((piece) => void ready.push(piece));
  const step = Math.max(
    LEAST_PACKED_PIECE_BYTES,
    Math.ceil(PLAIN_PIECE_BYTES * Math.min(1, packed.length / sizeBytes)),
  );
  for (let at = 0; at < packed.length; at += step) {
    stream.push(packed.subarray(at, at + step), at + step >= packed.length);
    yield* ready.splice(0);
  }
}

function* slices(bytes: Uint8Array): Generator<Uint8Array, void> {
  for (let at = 0; at < bytes.length; at += PLAIN_PIECE_BYTES)
    yield bytes.subarray(at, at + PLAIN_PIECE_BYTES);
}

/** Bytes that hold an entry, and where its local header is. On Hermes a view of all that follows would cost its length. */
type LoadedEntry = [bytes: Uint8Array, offset: number];

function* unpack(
  [bytes, offset]: LoadedEntry,
  { method, sizeBytes, packedBytes, checksum }: DirectoryRecord,
): Generator<Uint8Array, void> {
  const header = dataViewOf(bytes.subarray(offset, offset + LOCAL_RECORD_BYTES));
  if (header.byteLength < LOCAL_RECORD_BYTES || header.getUint32(0, true) !== LOCAL_RECORD)
    throw damagedFile();
  const start = offset + LOCAL_RECORD_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const packed = bytes.subarray(start, start + packedBytes);
  if (method !== STORED && method !== DEFLATED) throw damagedFile();
  let unpacked = 0;
  let sum = 0;
  try {
    for (const piece of method === DEFLATED ? inflate(packed, sizeBytes) : slices(packed)) {
      unpacked += piece.length;
      if (unpacked > sizeBytes) throw damagedFile();
      sum = crc32(piece, sum);
      yield piece;
    }
  } catch (error) {
    throw damagedFile(error);
  }
  // Damaged data often still unpacks, into other words and numbers. A few writers leave the checksum out.
  if (unpacked < sizeBytes || (checksum !== 0 && sum !== checksum)) throw damagedFile();
}

const entryOf = (record: DirectoryRecord, loaded: LoadedEntry | undefined): ZipEntry => ({
  name: record.name,
  sizeBytes: record.sizeBytes,
  pieces: loaded ? () => unpack(loaded, record) : null,
});

export const zipEntries = (bytes: Uint8Array): ZipEntry[] =>
  Array.from(directoryRecords(readFromBytes(readDirectory(bytes.length), bytes).bytes), (record) =>
    entryOf(record, [bytes, record.offset]),
  );

/** Lists every entry, and loads the wanted ones, still packed. Neighbours are loaded in one read. */
export async function loadZipEntries(
  source: ByteSource,
  isWanted: (name: string) => boolean,
  work: Work,
): Promise<ZipEntry[]> {
  const directory = await readFromSource(readDirectory(source.sizeBytes), source);
  const listed = await pacedMap(directoryRecords(directory.bytes), work.pacer, (record) => record);
  const isInFileOrder = listed.every(
    ({ offset }, index) => index === 0 || listed[index - 1]!.offset <= offset,
  );
  const inFileOrder = isInFileOrder ? listed : [...listed].sort((a, b) => a.offset - b.offset);
  const ranges: { start: number; end: number; records: DirectoryRecord[] }[] = [];
  await work.pacer.each(inFileOrder.entries(), ([index, record]) => {
    if (!isWanted(record.name)) return;
    let range = ranges.at(-1);
    if (!range || record.offset - range.end > LARGEST_GAP_BYTES)
      ranges.push((range = { start: record.offset, end: 0, records: [] }));
    range.end = inFileOrder[index + 1]?.offset ?? directory.start;
    range.records.push(record);
  });

  const loaded = new Map<DirectoryRecord, LoadedEntry>();
  for (const { start, end, records } of ranges) {
    const bytes = await readRange(source, start, end, work);
    await work.pacer.each(records, (record) => loaded.set(record, [bytes, record.offset - start]));
  }
  return listed.map((record) => entryOf(record, loaded.get(record)));
}
