import { MAX_BITMAP_PIXELS } from '@/constants/graphics-limits';
import { dataViewOf } from '@/lib/utils/bytes';

export const COMPRESSION = { none: 0, rle8: 1, rle4: 2, bitFields: 3, jpeg: 4, png: 5 } as const;

/** A Windows device-independent bitmap, not yet decoded. */
export interface Dib {
  width: number;
  height: number;
  isTopDown: boolean;
  /** Bits in each pixel. */
  depth: number;
  compression: number;
  /** Red, green and blue of each index, for a depth up to 8. */
  palette: Uint8Array;
  /** Of red, green, blue and alpha, for a depth of 16 or 32. */
  masks: number[];
  bits: Uint8Array;
}

const CORE_HEADER_BYTES = 12;
const INFO_HEADER_BYTES = 40;
const DEPTHS = [1, 2, 4, 8, 16, 24, 32];

export const strideOf = ({ width, depth }: Pick<Dib, 'width' | 'depth'>) =>
  Math.ceil((width * depth) / 32) * 4;

/** Without `ownBits`, the pixels follow the palette. Null for a bitmap that is damaged or too large. */
export function readDib(info: Uint8Array, ownBits?: Uint8Array): Dib | null {
  const view = dataViewOf(info);
  const headerBytes = info.length >= CORE_HEADER_BYTES ? view.getUint32(0, true) : 0;
  const isCore = headerBytes === CORE_HEADER_BYTES;
  if ((!isCore && headerBytes < INFO_HEADER_BYTES) || headerBytes > info.length) return null;
  const width = isCore ? view.getUint16(4, true) : view.getInt32(4, true);
  const signedHeight = isCore ? view.getUint16(6, true) : view.getInt32(8, true);
  const height = Math.abs(signedHeight);
  const depth = view.getUint16(isCore ? 10 : 14, true);
  const compression = isCore ? COMPRESSION.none : view.getUint32(16, true);
  const isWrapped = compression === COMPRESSION.jpeg || compression === COMPRESSION.png;
  if (width <= 0 || height === 0 || width * height > MAX_BITMAP_PIXELS) return null;
  if (!isWrapped && (!DEPTHS.includes(depth) || compression > COMPRESSION.bitFields)) return null;

  const hasMasks = compression === COMPRESSION.bitFields;
  const paletteStart = Math.max(headerBytes, hasMasks ? INFO_HEADER_BYTES + 12 : 0);
  if (paletteStart > info.length) return null;
  const maskAt = (at: number) => (at < paletteStart - 3 ? view.getUint32(at, true) : 0);
  const usualMasks = depth === 16 ? [0x7c00, 0x3e0, 0x1f, 0] : [0xff0000, 0xff00, 0xff, 0];
  const masks = hasMasks ? [40, 44, 48, 52].map(maskAt) : usualMasks;

  const indexCount = depth <= 8 && !isWrapped ? 2 ** depth : 0;
  const colorCount = (isCore ? 0 : view.getUint32(32, true)) || indexCount;
  const entryBytes = isCore ? 3 : 4;
  const palette = new Uint8Array(indexCount * 3);
  for (let index = 0; index < Math.min(colorCount, indexCount); index++) {
    const at = paletteStart + index * entryBytes;
    palette.set([info[at + 2] ?? 0, info[at + 1] ?? 0, info[at] ?? 0], index * 3);
  }
  const bits = ownBits ?? info.subarray(paletteStart + colorCount * entryBytes);
  const isPlain = compression === COMPRESSION.none || hasMasks;
  // Some writers leave the last row unpadded.
  if (isPlain && bits.length + 3 < strideOf({ width, depth }) * height) return null;
  return { width, height, isTopDown: signedHeight < 0, depth, compression, palette, masks, bits };
}
