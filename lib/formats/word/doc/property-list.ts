import { colorFrom } from '@/lib/utils/color';

import { mixShading, NAMED_COLORS } from '../colors';
import { slice } from './word-file';

/** By the top three bits of a property's code. 0 is "given by the first byte". */
const OPERAND_BYTES = [1, 1, 2, 4, 2, 2, 0, 3];
export const TABLE_DEFINITION = 0xd608;
const LIST_IS_ELSEWHERE = 0x6646;
const PALETTE = [undefined, ...Object.values(NAMED_COLORS)];
/** By shading pattern: clear, solid, then the percentages. */
const COVERAGES = [0, 1, 0.05, 0.1, 0.2, 0.25, 0.3, 0.4, 0.5, 0.6, 0.7, 0.75, 0.8, 0.9];

export interface Property {
  code: number;
  /** An operand of fixed size, unsigned. */
  value: number;
  /** An operand of varying size. */
  operand: DataView;
}

/** `data` is the stream to which a paragraph's list is moved when it is too long for its page. */
export function propertiesOf(lists: DataView[], data?: DataView): Property[] {
  const properties: Property[] = [];
  for (const list of lists) {
    for (let at = 0; at + 3 <= list.byteLength;) {
      const code = list.getUint16(at, true);
      const fixed = OPERAND_BYTES[code >> 13]!;
      const isLong = code === TABLE_DEFINITION && at + 4 <= list.byteLength;
      const start = at + (fixed ? 2 : isLong ? 4 : 3);
      const length = fixed || (isLong ? list.getUint16(at + 2, true) - 1 : list.getUint8(at + 2));
      at = start + length;
      if (at > list.byteLength) break;
      let value = 0;
      for (let index = fixed - 1; index >= 0; index--) value = value * 256 + list.getUint8(start + index);
      if (code === LIST_IS_ELSEWHERE && data && value + 2 <= data.byteLength) {
        properties.push(...propertiesOf([slice(data, value + 2, data.getUint16(value, true))]));
      } else properties.push({ code, value, operand: fixed ? list : slice(list, start, length) });
    }
  }
  return properties;
}

export const signed = (value: number) => (value << 16) >> 16;

export const paletteColor = (index: number) => PALETTE[index];

export const trueColor = (value: number) =>
  value >>> 24 === 0xff ? undefined : colorFrom([value & 0xff, (value >> 8) & 0xff, (value >> 16) & 0xff]);

const coverageOf = (pattern: number) => COVERAGES[pattern] ?? (pattern >= 35 && pattern <= 39 ? 0.125 : 0);

export const paletteShading = (value: number) =>
  mixShading(paletteColor((value >> 5) & 31), paletteColor(value & 31), coverageOf(value >> 10));

export function trueShading(view: DataView, at = 0): string | undefined {
  if (at + 10 > view.byteLength) return undefined;
  const [pattern, fill] = [at, at + 4].map((color) => trueColor(view.getUint32(color, true)));
  return mixShading(fill, pattern, coverageOf(view.getUint16(at + 8, true)));
}

/** Of a border in its four-byte form. */
export const isDrawnBorder = (value: number) => ![0, 0xff].includes((value >> 8) & 0xff);
