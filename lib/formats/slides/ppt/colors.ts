import type { OfficeRecord } from '@/lib/formats/ole/records';
import { clamp } from '@/lib/utils/clamp';
import { channelsOf, colorFrom } from '@/lib/utils/color';

import type { Color } from '../model';
import type { Shape } from './shape';

export const SCHEME = { background: 0, text: 1, link: 6 } as const;
export const COLOR = { fill: 0x181, fillBack: 0x183, line: 0x1c0, lineBack: 0x1c2, shadow: 0x201 } as const;

const PLAIN_SCHEME = ['#ffffff', '#000000', '#808080', '#000000', '#bbe0e3', '#333399', '#009999', '#99cc00'];
const WHITE = 0xffffff;
const IS_FROM_SCHEME = 0x8000000;
const IS_DERIVED = 0x10000000;
const IS_INVERTED = 0x2000;
const OWN_TEXT_COLOR = 0xfe;

/** The colours of its own shape that a colour can be derived from. */
const SOURCES = new Map<number, number>([
  [0xf0, COLOR.fill],
  [0xf1, COLOR.line],
  [0xf2, COLOR.line],
  [0xf3, COLOR.shadow],
  [0xf5, COLOR.fillBack],
  [0xf6, COLOR.lineBack],
  [0xf7, COLOR.fill],
]);

const CHANGES: ((channel: number, amount: number) => number)[] = [
  (channel) => channel,
  (channel, amount) => (channel * amount) / 255,
  (channel, amount) => 255 - ((255 - channel) * amount) / 255,
  (channel, amount) => channel + amount,
  (channel, amount) => channel - amount,
  (channel, amount) => amount - channel,
  (channel, amount) => (channel < amount ? 0 : 255),
];

const rgbOf = (value: number) => colorFrom([value & 0xff, (value >> 8) & 0xff, (value >> 16) & 0xff]);

/** A ColorSchemeAtom. */
export const readScheme = (record: OfficeRecord | undefined): Color[] =>
  record && record.body.length >= 32
    ? PLAIN_SCHEME.map((_, index) => colorFrom([...record.body.subarray(4 * index, 4 * index + 3)]))
    : PLAIN_SCHEME;

export function textColor(value: number | undefined, scheme: Color[]): Color | undefined {
  if (value === undefined) return undefined;
  return value >>> 24 === OWN_TEXT_COLOR ? rgbOf(value) : scheme[value >>> 24];
}

const storedColor = (shape: Shape, id: number) => shape.value(id) ?? (id === COLOR.line ? 0 : WHITE);

const plainColor = (value: number, scheme: Color[]) =>
  value & IS_FROM_SCHEME ? (scheme[value & 0xff] ?? '#000000') : rgbOf(value);

/** An OfficeArtCOLORREF. A one-colour gradient ends in a darker or lighter form of its fill colour. */
export function colorOf(value: number, shape: Shape, scheme: Color[]): Color {
  if (!(value & IS_DERIVED)) return plainColor(value, scheme);
  const source = plainColor(storedColor(shape, SOURCES.get(value & 0xff) ?? COLOR.fill), scheme);
  const change = CHANGES[(value >> 8) & 0xf] ?? CHANGES[0]!;
  return colorFrom(
    channelsOf(source)
      .map((channel) => clamp(change(channel, (value >> 16) & 0xff), 0, 255))
      .map((channel) => (value & IS_INVERTED ? 255 - channel : channel)),
  );
}

export const withOpacity = (color: Color, opacity: number): Color =>
  opacity < 1 ? colorFrom([...channelsOf(color), Math.max(0, opacity) * 255]) : color;

/** One of a shape's colours. Its opacity is the next property. */
export const shapeColor = (shape: Shape, id: number, scheme: Color[]) =>
  withOpacity(colorOf(storedColor(shape, id), shape, scheme), shape.fraction(id + 1, 1));
