// The CBLC and CBDT tables, which hold emoji as PNG pictures up to Android 12. fontkit does not read them.
import { dataViewOf } from '@/lib/utils/bytes';

import type { GlyphPainter } from './glyph-art';

const STRIKE_BYTES = 48;
const STRIKE_PIXELS_PER_EM = 44;
/** By image format. Both kinds of metrics start with height, width, left bearing and top bearing. */
const METRICS_BYTES: Record<number, number | undefined> = { 17: 5, 18: 8 };
/** By index format. */
const OFFSET_BYTES: Record<number, number | undefined> = { 1: 4, 3: 2 };

let imageCount = 0;

function largestStrike(index: DataView): number {
  const strikes = Array.from({ length: index.getUint32(4) }, (_, number) => 8 + STRIKE_BYTES * number);
  const sizeOf = (strike: number) => index.getUint8(strike + STRIKE_PIXELS_PER_EM);
  return strikes.reduce((best, strike) => (sizeOf(strike) > sizeOf(best) ? strike : best));
}

function locate(index: DataView, strike: number, glyph: number) {
  const ranges = index.getUint32(strike);
  for (let number = 0; number < index.getUint32(strike + 8); number++) {
    const range = ranges + 8 * number;
    const first = index.getUint16(range);
    if (glyph < first || glyph > index.getUint16(range + 2)) continue;
    const subtable = ranges + index.getUint32(range + 4);
    const offsetBytes = OFFSET_BYTES[index.getUint16(subtable)];
    const metricsBytes = METRICS_BYTES[index.getUint16(subtable + 2)];
    if (!offsetBytes || !metricsBytes) return null;
    const offsetOf = (id: number) =>
      index[offsetBytes === 4 ? 'getUint32' : 'getUint16'](subtable + 8 + offsetBytes * (id - first));
    if (offsetOf(glyph + 1) === offsetOf(glyph)) return null;
    return { start: index.getUint32(subtable + 4) + offsetOf(glyph), metricsBytes };
  }
  return null;
}

export function bitmapPainter(cblc: Uint8Array, cbdt: Uint8Array, unitsPerEm: number): GlyphPainter {
  const [index, data] = [dataViewOf(cblc), dataViewOf(cbdt)];
  const strike = largestStrike(index);
  const units = (pixels: number) =>
    Math.round((pixels * unitsPerEm) / index.getUint8(strike + STRIKE_PIXELS_PER_EM));
  return (glyph) => {
    const place = locate(index, strike, glyph);
    if (!place) return null;
    const { start, metricsBytes } = place;
    const [height, width] = [units(data.getUint8(start)), units(data.getUint8(start + 1))];
    const [left, top] = [units(data.getInt8(start + 2)), units(data.getInt8(start + 3))];
    const png = start + metricsBytes + 4;
    const name = `Glyph${++imageCount}`;
    return {
      operators: `${width} 0 0 ${height} ${left} ${top - height} cm /${name} Do`,
      bounds: [left, top - height, left + width, top],
      image: { name, bytes: cbdt.subarray(png, png + data.getUint32(png - 4)) },
    };
  };
}
