// Writes the small values of PDF syntax.
import { toHex } from '@exodus/bytes/hex.js';

import { clamp } from '@/lib/utils/clamp';
import { channelsOf } from '@/lib/utils/color';

import { bytesOf } from '../file/syntax';

/** `bytes` has one character for each byte. */
export const hexOf = (bytes: string) => toHex(bytesOf(bytes));

/** PDF has no exponents. */
export const numeral = (value: number) =>
  value
    .toFixed(6)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');
export const numerals = (values: readonly number[]) => values.map(numeral).join(' ');

/** Grey, RGB or CMYK components, from 0 to 1, as "#rrggbb". */
export function colorOf(components: readonly number[]): string {
  const [first = 0, , , black = 0] = components;
  const rgb =
    components.length === 4
      ? components.slice(0, 3).map((ink) => (1 - ink) * (1 - black))
      : components.length === 3
        ? components
        : [first, first, first];
  const bytes = rgb.map((share) => Math.round(255 * clamp(share, 0, 1)));
  return `#${hexOf(String.fromCharCode(...bytes))}`;
}

export const rgbOf = (color: string) =>
  channelsOf(color).map((channel) => Math.round((channel / 255) * 1e4) / 1e4);
