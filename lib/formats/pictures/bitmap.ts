import { dataViewOf } from '@/lib/utils/bytes';

import { COMPRESSION, type Dib, readDib, strideOf } from './dib';
import { type Picture, pictureFrom } from './picture';
import { COLOR_TYPE, type Raster, writePng } from './write-png';

const FILE_HEADER_BYTES = 14;

export interface DecodeOptions {
  /** The red, green and blue that are transparent. */
  colorKey?: readonly number[];
  /** The fourth byte of each pixel is its alpha, by which its colour is already multiplied. */
  isPremultiplied?: boolean;
  /** A full-colour bitmap larger than this is thinned. */
  mostPixels?: number;
}

const storedRow = ({ height, isTopDown }: Dib, y: number) => (isTopDown ? y : height - 1 - y);

/** Rows of palette indexes are packed as in PNG, so they are only copied. */
function indexedRows(dib: Dib): Uint8Array {
  const [stride, length] = [strideOf(dib), Math.ceil((dib.width * dib.depth) / 8)];
  const rows = new Uint8Array((length + 1) * dib.height);
  for (let y = 0; y < dib.height; y++) {
    const start = storedRow(dib, y) * stride;
    rows.set(dib.bits.subarray(start, start + length), y * (length + 1) + 1);
  }
  return rows;
}

/** A byte for each pixel. */
function runLengthRows(dib: Dib): Uint8Array {
  const { width, height, bits } = dib;
  const isHalved = dib.compression === COMPRESSION.rle4;
  const rows = new Uint8Array((width + 1) * height);
  let [x, y] = [0, 0];
  const put = (count: number, byteAt: (index: number) => number) => {
    const start = storedRow(dib, y) * (width + 1) + 1 + x;
    for (let index = 0; index < count && x + index < width; index++) {
      const byte = byteAt(isHalved ? index >> 1 : index);
      rows[start + index] = isHalved ? (index & 1 ? byte & 15 : byte >> 4) : byte;
    }
    x += count;
  };
  for (let at = 0; at + 1 < bits.length && y < height;) {
    const [count, code] = [bits[at++]!, bits[at++]!];
    if (count > 0) put(count, () => code);
    else if (code === 0) [x, y] = [0, y + 1];
    else if (code === 1) break;
    else if (code === 2) [x, y] = [x + (bits[at++] ?? 0), y + (bits[at++] ?? 0)];
    else {
      put(code, (index) => bits[at + index] ?? 0);
      at += Math.ceil(code / (isHalved ? 4 : 2)) * 2;
    }
  }
  return rows;
}

function indexedRaster(dib: Dib, { colorKey }: DecodeOptions): Raster {
  const { width, height, palette } = dib;
  const isPacked = dib.compression === COMPRESSION.rle4 || dib.compression === COMPRESSION.rle8;
  const transparency =
    colorKey &&
    Uint8Array.from({ length: palette.length / 3 }, (_, index) =>
      colorKey.every((value, channel) => palette[index * 3 + channel] === value) ? 0 : 255,
    );
  const rows = isPacked ? runLengthRows(dib) : indexedRows(dib);
  return {
    width,
    height,
    depth: isPacked ? 8 : dib.depth,
    colorType: COLOR_TYPE.indexed,
    rows,
    palette,
    transparency,
  };
}

/** What a masked value is multiplied by to lie between 0 and 255. */
const factorOf = (mask: number) => (mask ? 255 / mask : 0);

function fullColorRaster(
  dib: Dib,
  { colorKey, isPremultiplied, mostPixels = Infinity }: DecodeOptions,
): Raster {
  const { bits, depth } = dib;
  const step = Math.max(1, Math.ceil(Math.sqrt((dib.width * dib.height) / mostPixels)));
  const [width, height] = [Math.ceil(dib.width / step), Math.ceil(dib.height / step)];
  const [red = 0, green = 0, blue = 0, ownAlpha = 0] = dib.masks;
  const alpha = depth === 24 ? 0 : isPremultiplied && depth === 32 ? 0xff000000 : ownAlpha;
  const [byRed, byGreen, byBlue, byAlpha] = [factorOf(red), factorOf(green), factorOf(blue), factorOf(alpha)];
  const isBytes = depth === 24 || (depth === 32 && red === 0xff0000 && blue === 0xff && !alpha);
  const rows = new Uint8ClampedArray((width * (alpha ? 4 : 3) + 1) * height);
  const [stride, advance] = [strideOf(dib), (step * depth) / 8];
  for (let y = 0, to = 0; y < height; y++) {
    let from = storedRow(dib, y * step) * stride;
    to++;
    for (let x = 0; x < width; x++, from += advance) {
      if (isBytes) {
        rows[to++] = bits[from + 2]!;
        rows[to++] = bits[from + 1]!;
        rows[to++] = bits[from]!;
        continue;
      }
      const pixel =
        bits[from]! |
        (bits[from + 1]! << 8) |
        (depth === 32 ? (bits[from + 2]! << 16) | (bits[from + 3]! << 24) : 0);
      const opacity = ((pixel & alpha) >>> 0) * byAlpha;
      const gain = isPremultiplied && opacity ? 255 / opacity : 1;
      rows[to++] = ((pixel & red) >>> 0) * byRed * gain;
      rows[to++] = ((pixel & green) >>> 0) * byGreen * gain;
      rows[to++] = ((pixel & blue) >>> 0) * byBlue * gain;
      if (alpha) rows[to++] = opacity;
    }
  }
  const transparency =
    colorKey && !alpha ? Uint8Array.from(colorKey.flatMap((value) => [0, value])) : undefined;
  const colorType = alpha ? COLOR_TYPE.rgba : COLOR_TYPE.rgb;
  return { width, height, depth: 8, colorType, rows: new Uint8Array(rows.buffer), transparency };
}

const isWrapped = ({ compression }: Dib) => compression >= COMPRESSION.jpeg;

export function decodeDib(dib: Dib, options: DecodeOptions = {}): Raster | null {
  if (isWrapped(dib)) return null;
  if (dib.depth <= 8) return indexedRaster(dib, options);
  const isPlain = dib.compression === COMPRESSION.none || dib.compression === COMPRESSION.bitFields;
  return isPlain ? fullColorRaster(dib, options) : null;
}

/** A PNG, or the JPEG that the bitmap wraps. Pixels over `mostDeflatedBytes` are stored as they are, which is faster. */
export function dibPicture(
  dib: Dib,
  options: DecodeOptions & { mostDeflatedBytes?: number } = {},
): Picture | null {
  if (isWrapped(dib)) {
    const picture = pictureFrom(dib.bits);
    return picture?.mimeType === 'image/jpeg' || picture?.mimeType === 'image/png' ? picture : null;
  }
  const raster = decodeDib(dib, options);
  return raster && writePng(raster, raster.rows.length > (options.mostDeflatedBytes ?? Infinity) ? 0 : 1);
}

/** Null for a BMP file that is damaged or too large. */
export function bmpToPng(file: Uint8Array): Picture | null {
  if (file.length < FILE_HEADER_BYTES) return null;
  const start = dataViewOf(file).getUint32(10, true);
  const info = file.subarray(FILE_HEADER_BYTES);
  const dib = readDib(info, start > FILE_HEADER_BYTES ? file.subarray(start) : undefined) ?? readDib(info);
  return dib && dibPicture(dib);
}
