import { toHex } from '@exodus/bytes/hex.js';
import { Unzlib } from 'fflate';
import { PDFHexString, type PDFContext, type PDFObject } from 'pdf-lib';

import { concatBytes, dataViewOf } from '@/lib/utils/bytes';
import type { Pacer } from '@/lib/utils/pacer';

import { hasZeroRun } from '../damage/zero-runs';
import { verifyZlib } from '../damage/zlib-check';
import { textOf } from '../file/syntax';
import { deviceColors, imageEntries, type EmbeddableImage } from './image';
import { RunDeflater } from './run-deflater';

const SIGNATURE_BYTES = 8;
const [INDEXED, HAS_COLOR, HAS_ALPHA] = [3, 2, 4];
/** Flat colour inflates a thousandfold, so the pieces are small. */
const PIECE_BYTES = 2048;
/** Taking out the alpha channel means deflating again, which is slower and larger than a JPEG beyond this size. */
const MAX_SEPARATED_PIXELS = 1_000_000;
/** Tells a PDF reader that each row starts with its PNG filter. */
const PNG_PREDICTOR = 15;

function chunksOf(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const chunks = new Map<string, Uint8Array[]>();
  for (let at = SIGNATURE_BYTES; at + 8 <= bytes.length && !chunks.has('IEND');) {
    const end = at + 8 + dataViewOf(bytes).getUint32(at);
    const name = textOf(bytes, at + 4, at + 8);
    const body = bytes.subarray(at + 8, end);
    if (!chunks.get(name)?.push(body)) chunks.set(name, [body]);
    at = end + 4;
  }
  return chunks;
}

/** Whether a PNG holds its whole picture. Only one that lacks its end or holds a run of zeros is inflated. */
export async function isPngIntact(bytes: Uint8Array, pacer: Pacer): Promise<boolean> {
  const chunks = chunksOf(bytes);
  const deflated = concatBytes(chunks.get('IDAT') ?? []);
  if (deflated.length === 0) return false;
  return (chunks.has('IEND') && !hasZeroRun(deflated)) || (await verifyZlib(deflated, pacer)).isIntact;
}

interface Pixels {
  deflated: Uint8Array;
  width: number;
  height: number;
  /** Channels other than alpha. */
  colors: number;
}

/** Inflates rows that have alpha, for as long as `visit` returns true. */
async function everyRow(pixels: Pixels, pacer: Pacer, visit: (row: Uint8Array, y: number) => boolean) {
  const { deflated, width, height, colors } = pixels;
  const rowBytes = 1 + width * (colors + 1);
  let inflated: Uint8Array = new Uint8Array();
  const inflater = new Unzlib((piece) => (inflated = concatBytes([inflated, piece])));
  for (let y = 0, read = 0; y < height;) {
    if (inflated.length >= rowBytes) {
      if (!visit(inflated.subarray(0, rowBytes), y++)) return false;
      inflated = inflated.subarray(rowBytes);
    } else if (read < deflated.length) {
      inflater.push(deflated.subarray(read, (read += PIECE_BYTES)), read >= deflated.length);
    } else {
      throw new Error('Rows are missing');
    }
    if (pacer.due) await pacer.yieldIfDue();
  }
  return true;
}

/** Compares each alpha byte with what the row's filter makes of 255 among neighbours of 255. */
function isOpaqueRow(row: Uint8Array, y: number, step: number): boolean {
  const above = y === 0 ? 0 : 255;
  const filtered = (left: number) => 255 - [0, left, above, (left + above) >> 1, left | above][row[0]!]!;
  const expected = filtered(255);
  for (let at = 2 * step, end = row.length; at < end; at += step) if (row[at] !== expected) return false;
  return row[step] === filtered(0);
}

/** A PNG filter works within one channel, so the channels come apart with their filters still on. */
async function separateAlpha(pixels: Pixels, pacer: Pacer) {
  const { width, colors } = pixels;
  const [color, alpha] = [new RunDeflater(colors), new RunDeflater(1)];
  const samples = colors === 3 ? new Int32Array(width) : new Uint16Array(width);
  const sampleBytes = new Uint8Array(samples.buffer);
  const colorBits = 8 * colors;
  await everyRow(pixels, pacer, (row) => {
    color.startRow(row[0]!, width);
    alpha.startRow(row[0]!, width);
    sampleBytes.set(row.subarray(1));
    for (let start = 0, end = 1; start < width; start = end++) {
      const pixel = samples[start]!;
      while (samples[end] === pixel) end += 1;
      color.add(pixel & ((1 << colorBits) - 1), end - start);
      alpha.add(pixel >>> colorBits, end - start);
    }
    return true;
  });
  return { color: color.finish(), alpha: alpha.finish() };
}

/** Null for a PNG that must be drawn again, such as an interlaced one or one without its end. */
export function readPng(bytes: Uint8Array): EmbeddableImage | null {
  const chunks = chunksOf(bytes);
  const [header] = chunks.get('IHDR') ?? [];
  const [palette] = chunks.get('PLTE') ?? [];
  const parts = chunks.get('IDAT');
  if (header?.length !== 13 || !parts || !chunks.has('IEND') || chunks.has('tRNS')) return null;

  const [width, height] = [dataViewOf(header).getUint32(0), dataViewOf(header).getUint32(4)];
  const [bits = 0, kind = 0, , , isInterlaced] = header.subarray(8);
  if (
    isInterlaced ||
    width * height === 0 ||
    (kind & HAS_ALPHA && bits > 8) ||
    (kind === INDEXED && !palette)
  )
    return null;
  const colors = kind & HAS_COLOR && kind !== INDEXED ? 3 : 1;
  const pixels = { deflated: concatBytes(parts), width, height, colors };

  function put(context: PDFContext, rows: Uint8Array, Colors: number, SMask?: PDFObject) {
    const ColorSpace =
      kind === INDEXED && palette
        ? ['Indexed', 'DeviceRGB', Math.floor(palette.length / 3) - 1, PDFHexString.of(toHex(palette))]
        : deviceColors(Colors);
    const DecodeParms = { Predictor: PNG_PREDICTOR, Colors, BitsPerComponent: bits, Columns: width };
    const entries = { Filter: 'FlateDecode', DecodeParms, ColorSpace, SMask };
    return context.register(context.stream(rows, { ...imageEntries(width, height, bits), ...entries }));
  }

  return {
    width,
    height,
    orientation: 1,
    isBetterAsJpeg: async (pacer) =>
      (kind & HAS_ALPHA) !== 0 &&
      width * height > MAX_SEPARATED_PIXELS &&
      everyRow(pixels, pacer, (row, y) => isOpaqueRow(row, y, colors + 1)),
    async embed(context, pacer) {
      if (!(kind & HAS_ALPHA)) return put(context, pixels.deflated, colors);
      const { color, alpha } = await separateAlpha(pixels, pacer);
      return put(context, color, colors, put(context, alpha, 1));
    },
  };
}
