// JPEG has no checksum, and with optimised Huffman tables a blank margin is a long run of zeros. Damage
// shows in the count: zeroed data no longer decodes to the number of blocks that the frame has (ITU T.81).
import type { Pacer } from '@/lib/utils/pacer';

import { hasZeroRun, isZeroedAt } from './zero-runs';

const [BASELINE, PROGRESSIVE, HUFFMAN_TABLES, FIRST_RESTART, LAST_RESTART] = [0xc0, 0xc2, 0xc4, 0xd0, 0xd7];
const [END_OF_IMAGE, START_OF_SCAN, RESTART_INTERVAL, FIRST_METADATA] = [0xd9, 0xda, 0xdd, 0xe0];

/** The number of codes of each length from 1 to 16, then the symbols. */
type HuffmanTable = Uint8Array;

interface Headers {
  /** Absent for arithmetic and lossless coding, which are not checked. */
  frame?: Uint8Array;
  isProgressive: boolean;
  tables: Map<number, HuffmanTable>;
  restartInterval: number;
}

interface BlockTables {
  dc: HuffmanTable | undefined;
  /** Null in a scan of DC coefficients alone. */
  ac: HuffmanTable | undefined | null;
}

const uint16 = (bytes: Uint8Array, at: number) => (bytes[at]! << 8) | bytes[at + 1]!;

class BitReader {
  at = 0;
  private byte = 0;
  private left = 0;

  constructor(private readonly bytes: Uint8Array) {}

  bit(): number {
    if (this.left === 0) {
      this.byte = this.bytes[this.at] ?? 0xff;
      this.at += this.byte === 0xff ? 2 : 1;
      this.left = 8;
    }
    return (this.byte >> --this.left) & 1;
  }

  /** Reads a code and skips the value after it. Gives the symbol, or -1 if no code matches. */
  symbol(table: HuffmanTable | undefined): number {
    for (let length = 0, code = 0, index = 16; table && length < 16; length += 1) {
      code = 2 * code + this.bit();
      if (code < table[length]!) {
        const symbol = table[index + code]!;
        for (let bits = symbol & 15; bits > 0; bits -= 1) this.bit();
        return symbol;
      }
      code -= table[length]!;
      index += table[length]!;
    }
    return -1;
  }
}

/** The first symbol of a table has the code of all zeros. Symbol 0 is "no change", or "end of block". */
const codesBlankAsZeros = ({ dc, ac }: BlockTables) => dc?.[16] === 0 && (ac === null || ac?.[16] === 0);

/** Whether `data` is exactly `count` minimum coded units. */
async function holdsUnits(data: Uint8Array, count: number, blocks: BlockTables[], pacer: Pacer) {
  const reader = new BitReader(data);
  for (let unit = 0; unit < count; unit += 1) {
    for (const { dc, ac } of blocks) {
      if (reader.symbol(dc) < 0) return false;
      for (let coefficient = 1; ac !== null && coefficient < 64;) {
        const symbol = reader.symbol(ac);
        if (symbol < 0) return false;
        coefficient += symbol === 0 ? 64 : (symbol >> 4) + 1;
      }
    }
    if (reader.at > data.length) return false;
    if (unit % 64 === 0 && pacer.due) await pacer.yieldIfDue();
  }
  // Some scanners pad the data with zeros.
  const isPadded = !hasZeroRun(data, 0, reader.at) && data.subarray(reader.at).every((byte) => byte === 0);
  return isPadded || (reader.at === data.length && blocks.every(codesBlankAsZeros));
}

/** The blocks of one minimum coded unit of a scan, and how many units the scan has. */
function scanLayout(scan: Uint8Array, frame: Uint8Array, { tables, isProgressive }: Headers) {
  const components = Array.from({ length: frame[5] ?? 0 }, (_, index) => {
    const sampling = frame[7 + 3 * index]!;
    return { id: frame[6 + 3 * index], across: sampling >> 4, down: sampling & 15 };
  });
  const blocks: BlockTables[] = [];
  let unitWidth = 8 * Math.max(...components.map(({ across }) => across));
  let unitHeight = 8 * Math.max(...components.map(({ down }) => down));
  const isInterleaved = scan[0] !== 1;
  for (let index = 0; index < scan[0]!; index += 1) {
    const { across = 1, down = 1 } = components.find(({ id }) => id === scan[1 + 2 * index]) ?? {};
    const ids = scan[2 + 2 * index]!;
    const block = { dc: tables.get(ids >> 4), ac: isProgressive ? null : tables.get(16 + (ids & 15)) };
    blocks.push(...Array<BlockTables>(isInterleaved ? across * down : 1).fill(block));
    if (!isInterleaved) [unitWidth, unitHeight] = [unitWidth / across, unitHeight / down];
  }
  return {
    blocks,
    units: Math.ceil(uint16(frame, 3) / unitWidth) * Math.ceil(uint16(frame, 1) / unitHeight),
  };
}

/** The entropy-coded data from `start` on, cut at its restart markers. */
function restartSegments(bytes: Uint8Array, start: number) {
  const segments: Uint8Array[] = [];
  for (let from = start, at = start; ; at += 2) {
    at = bytes.indexOf(0xff, at);
    if (at < 0) at = bytes.length;
    const marker = bytes[at + 1] ?? END_OF_IMAGE;
    if (marker === 0) continue;
    segments.push(bytes.subarray(from, at));
    if (marker < FIRST_RESTART || marker > LAST_RESTART) return { segments, end: at };
    from = at + 2;
  }
}

async function isScanIntact(scan: Uint8Array, segments: Uint8Array[], headers: Headers, pacer: Pacer) {
  const { frame, isProgressive, restartInterval } = headers;
  if (!frame || !segments.some((data) => hasZeroRun(data))) return true;
  // An AC scan codes a blank area as one count, never as zeros. A DC refinement is one free bit a block.
  if (isProgressive && scan.at(-3) !== 0) return false;
  if (isProgressive && scan.at(-1)! >> 4 !== 0) return true;

  const { blocks, units } = scanLayout(scan, frame, headers);
  const perSegment = restartInterval || units;
  for (const [index, data] of segments.entries()) {
    const count = Math.min(perSegment, units - index * perSegment);
    if (units > 0 && hasZeroRun(data) && !(await holdsUnits(data, count, blocks, pacer))) return false;
  }
  return true;
}

/** For a scan that the file's end interrupts. Some cameras leave out only the end mark. */
async function isScanComplete(scan: Uint8Array, segments: Uint8Array[], headers: Headers, pacer: Pacer) {
  const { frame, isProgressive, restartInterval } = headers;
  if (!frame || isProgressive) return false;
  const { blocks, units } = scanLayout(scan, frame, headers);
  const left = units - (segments.length - 1) * restartInterval;
  return left <= (restartInterval || units) && holdsUnits(segments.at(-1)!, left, blocks, pacer);
}

function readHuffmanTables(segment: Uint8Array, { tables }: Headers): void {
  for (let at = 0; at < segment.length;) {
    const end = at + 17 + segment.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, 0);
    tables.set(segment[at]!, segment.subarray(at + 1, end));
    at = end;
  }
}

/** Whether a JPEG holds its whole picture, and every run of zeros in it belongs there. */
export async function isJpegIntact(bytes: Uint8Array, pacer: Pacer): Promise<boolean> {
  const headers: Headers = { isProgressive: false, tables: new Map(), restartInterval: 0 };
  for (let at = 0; at < bytes.length;) {
    const marker = bytes[at] === 0xff ? (bytes[at + 1] ?? 0) : 0;
    if (marker === END_OF_IMAGE) return true;
    if (marker === 0 && isZeroedAt(bytes, at)) return false;
    if (marker < BASELINE || marker === 0xff || (marker >= FIRST_RESTART && marker < END_OF_IMAGE)) {
      at += marker >= FIRST_RESTART && marker !== 0xff ? 2 : 1;
      continue;
    }
    const segment = bytes.subarray(at + 4, (at += 2 + uint16(bytes, at + 2)));
    if (marker >= FIRST_METADATA) continue;
    if (hasZeroRun(segment)) return false;
    if (marker <= PROGRESSIVE)
      Object.assign(headers, { frame: segment, isProgressive: marker === PROGRESSIVE });
    if (marker === HUFFMAN_TABLES) readHuffmanTables(segment, headers);
    if (marker === RESTART_INTERVAL) headers.restartInterval = uint16(segment, 0);
    if (marker !== START_OF_SCAN) continue;
    const { segments, end } = restartSegments(bytes, at);
    if (!(await isScanIntact(segment, segments, headers, pacer))) return false;
    if (end >= bytes.length - 1) return isScanComplete(segment, segments, headers, pacer);
    at = end;
  }
  return false;
}
