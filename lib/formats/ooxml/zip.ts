import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile, protectedFile } from '@/lib/utils/errors';

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  /** Unpacks the entry a piece at a time, and never more of it than `sizeBytes`. */
  pieces(): Generator<Uint8Array, void>;
}

const END_RECORD = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const DIRECTORY_RECORD = 0x02014b50;
const LOCAL_RECORD = 0x04034b50;
const SEE_ZIP64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
/** XML packs about twenty to one, so this unpacks within a frame or two. */
const PACKED_PIECE_BYTES = 4096;
const PLAIN_PIECE_BYTES = 65536;

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

function directoryStart(view: DataView): number {
  const earliest = Math.max(0, view.byteLength - 22 - 0xffff);
  for (let at = view.byteLength - 22; at >= earliest; at--) {
    if (view.getUint32(at, true) !== END_RECORD) continue;
    const isZip64 = at >= 20 && view.getUint32(at - 20, true) === ZIP64_LOCATOR;
    return isZip64 ? uint64(view, uint64(view, at - 12) + 48) : view.getUint32(at + 16, true);
  }
  throw damagedFile();
}

/** The unpacked size, packed size and offset. Those too large for the record follow in an extra field. */
function measures(view: DataView, record: number, extra: number, extraEnd: number) {
  while (extra + 4 <= extraEnd && view.getUint16(extra, true) !== 1)
    extra += 4 + view.getUint16(extra + 2, true);
  let wide = extra - 4;
  const read = (field: number) => {
    const value = view.getUint32(record + field, true);
    return value === SEE_ZIP64 ? uint64(view, (wide += 8)) : value;
  };
  return { sizeBytes: read(24), packedBytes: read(20), offset: read(42) };
}

function* unpack(
  packed: Uint8Array,
  method: number,
  sizeBytes: number,
  checksum: number,
): Generator<Uint8Array, void> {
  if (method !== STORED && method !== DEFLATED) throw damagedFile();
  const ready: Uint8Array[] = [];
  const inflate = method === DEFLATED ? new Inflate((piece) => void ready.push(piece)) : null;
  const step = sizeBytes > packed.length * 2 ? PACKED_PIECE_BYTES : PLAIN_PIECE_BYTES;
  let unpacked = 0;
  let sum = 0;
  for (let at = 0; at < packed.length; at += step) {
    const slice = packed.subarray(at, at + step);
    if (inflate) inflate.push(slice, at + step >= packed.length);
    else ready.push(slice);
    for (const piece of ready.splice(0)) {
      unpacked += piece.length;
      if (unpacked > sizeBytes) throw damagedFile();
      sum = crc32(piece, sum);
      yield piece;
    }
  }
  // Damaged data often still unpacks, into other words and numbers. A few writers leave the checksum out.
  if (unpacked < sizeBytes || (checksum !== 0 && sum !== checksum)) throw damagedFile();
}

/** Reads the directory only: fflate's own readers either unpack an entry in one go or scan the whole file. */
export function zipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = dataViewOf(bytes);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  let next = directoryStart(view);
  while (view.getUint32(next, true) === DIRECTORY_RECORD) {
    const record = next;
    const extra = record + 46 + view.getUint16(record + 28, true);
    const extraEnd = extra + view.getUint16(record + 30, true);
    next = extraEnd + view.getUint16(record + 32, true);
    if (view.getUint16(record + 8, true) & 1) throw protectedFile();
    const { sizeBytes, packedBytes, offset } = measures(view, record, extra, extraEnd);
    entries.push({
      name: decoder.decode(bytes.subarray(record + 46, extra)),
      sizeBytes,
      pieces() {
        if (view.getUint32(offset, true) !== LOCAL_RECORD) throw damagedFile();
        const start = offset + 30 + view.getUint16(offset + 26, true) + view.getUint16(offset + 28, true);
        return unpack(
          bytes.subarray(start, start + packedBytes),
          view.getUint16(record + 10, true),
          sizeBytes,
          view.getInt32(record + 16, true),
        );
      },
    });
  }
  return entries;
}
