import { decodeDib } from '@/lib/formats/pictures/bitmap';
import type { Dib } from '@/lib/formats/pictures/dib';
import { COLOR_TYPE } from '@/lib/formats/pictures/write-png';
import type { Color } from '@/lib/formats/vector/model';
import { channelsOf, colorFrom } from '@/lib/utils/color';

import type { Fields } from './fields';

// The pens, brushes and fonts that EMF and WMF share. Lengths are in logical units.

export interface Pen {
  kind: 'pen';
  color: Color | null;
  width: number;
  dashes: number[];
}

export interface Brush {
  kind: 'brush';
  color: Color | null;
  /** Of a pattern without colours of its own: the part that takes the background's, and not the text's. */
  backgroundShare?: number;
}

export interface Font {
  kind: 'font';
  name: string;
  /** Negative for the size of the letters, positive for that of their line. */
  height: number;
  /** In degrees, anticlockwise. */
  angle: number;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  characterSet: number;
}

/** `other` is a palette or region, which only takes up a place in the table. */
export type GdiObject = Pen | Brush | Font | { kind: 'other' };

const NULL_PEN = 5;
const DASHES = [[], [6, 2], [1, 2], [5, 2, 1, 2], [5, 2, 1, 2, 1, 2], [], [], [4, 2], [1, 1]];
const [NULL_BRUSH, HATCHED_BRUSH] = [1, 2];
const SEMIBOLD = 600;
const LARGEST_PATTERN_PIXELS = 256 * 256;
const SAMPLES = 64;

export const penOf = (style: number, width: number, color: Color): Pen => ({
  kind: 'pen',
  color: (style & 15) === NULL_PEN ? null : color,
  width: Math.abs(width),
  dashes: DASHES[style & 15] ?? [],
});

/** Hatching is drawn as a tint of its colour. */
export const brushOf = (style: number, color: Color): Brush => ({
  kind: 'brush',
  color: style === NULL_BRUSH ? null : style === HATCHED_BRUSH ? `${color}40` : color,
});

/** A pattern is drawn in its average colour. */
export function patternBrush(dib: Dib | null): Brush {
  const raster =
    dib && dib.width * dib.height <= LARGEST_PATTERN_PIXELS ? decodeDib(dib, { mostPixels: SAMPLES }) : null;
  if (!raster) return { kind: 'brush', color: '#80808080' };
  const { width, height, rows, depth, palette } = raster;
  const pixelBits = palette ? depth : raster.colorType === COLOR_TYPE.rgba ? 32 : 24;
  const [across, down] = [Math.min(width, 8), Math.min(height, 8)];
  const sum = [0, 0, 0];
  for (let sample = 0; sample < across * down; sample++) {
    const bit = (sample % across) * pixelBits;
    const at = Math.floor(sample / across) * (rows.length / height) + 1 + (bit >> 3);
    const index = (rows[at]! >> (8 - depth - (bit & 7))) & (2 ** depth - 1);
    for (let channel = 0; channel < 3; channel++) {
      sum[channel]! += (palette ? palette[index * 3 + channel] : rows[at + channel]) ?? 0;
    }
  }
  return { kind: 'brush', color: colorFrom(sum.map((total) => total / (across * down))) };
}

export function monochromeBrush(dib: Dib | null): Brush {
  if (dib?.depth !== 1) return patternBrush(dib);
  const { color } = patternBrush({ ...dib, palette: Uint8Array.of(0, 0, 0, 255, 255, 255) });
  return { kind: 'brush', color, backgroundShare: channelsOf(color!)[0] / 255 };
}

/** A LOGFONT. Its numbers take two bytes in WMF and four in EMF, and its letters one and two. */
export function readFont(fields: Fields, isWide: boolean): Font {
  const [height = 0, , escapement = 0, , weight = 0] = fields.list(5, 2, () =>
    isWide ? fields.int32() : fields.int16(),
  );
  const [italic, underline, strike, characterSet = 0] = fields.bytes(8);
  const codes = fields.list(32, 1, () => (isWide ? fields.uint16() : fields.uint8()));
  return {
    kind: 'font',
    name: String.fromCharCode(...codes).split('\0')[0]!,
    height,
    angle: escapement / 10,
    bold: weight >= SEMIBOLD,
    italic: !!italic,
    underline: !!underline,
    strike: !!strike,
    characterSet,
  };
}

export const SYSTEM_FONT: Font = {
  kind: 'font',
  name: '',
  height: 0,
  angle: 0,
  bold: false,
  italic: false,
  underline: false,
  strike: false,
  characterSet: 0,
};

/** By their number in EMF. */
const STOCK_OBJECTS: (GdiObject | undefined)[] = [
  ...['#ffffff', '#c0c0c0', '#808080', '#404040', '#000000'].map((color) => brushOf(0, color)),
  brushOf(NULL_BRUSH, ''),
  penOf(0, 0, '#ffffff'),
  penOf(0, 0, '#000000'),
  penOf(NULL_PEN, 0, ''),
  undefined,
  ...Array<Font>(5).fill(SYSTEM_FONT),
  undefined,
  SYSTEM_FONT,
  SYSTEM_FONT,
];
const FIRST_STOCK_OBJECT = 0x80000000;

export const objectAt = (objects: Map<number, GdiObject>, index: number) =>
  index >= FIRST_STOCK_OBJECT ? STOCK_OBJECTS[index - FIRST_STOCK_OBJECT] : objects.get(index);
