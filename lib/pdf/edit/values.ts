// Reads and writes the small values of PDF syntax.
import { toHex } from '@exodus/bytes/hex.js';
import { PDFHexString, PDFName, PDFNumber, PDFRawStream, PDFString, type PDFDict } from 'pdf-lib';

import { clamp } from '@/lib/utils/clamp';
import { channelsOf } from '@/lib/utils/color';

import { decodedContents, itemsAt, key } from '../file/objects';
import { bytesOf, textOf } from '../file/syntax';

export const numbersAt = (dict: PDFDict | undefined, name: string): number[] =>
  itemsAt(dict, name).map((item) => {
    const value = dict!.context.lookup(item);
    return value instanceof PDFNumber ? value.asNumber() : 0;
  });

/** Without its slash. Empty if there is no name. */
export function nameAt(dict: PDFDict | undefined, name: string): string {
  const value = dict?.lookup(key(name));
  return value instanceof PDFName ? value.decodeText() : '';
}

export function streamAt(dict: PDFDict | undefined, name: string): PDFRawStream | undefined {
  const value = dict?.lookup(key(name));
  return value instanceof PDFRawStream ? value : undefined;
}

export const streamText = (stream: PDFRawStream) => textOf(decodedContents(stream));

const UTF8_MARK = '\xef\xbb\xbf';

/** A text string: PDF's own Latin encoding, or UTF-16 or UTF-8 after a byte-order mark. */
export function textStringOf(string: PDFString | PDFHexString): string {
  const bytes = string.asBytes();
  return textOf(bytes.subarray(0, 3)) === UTF8_MARK ? new TextDecoder().decode(bytes) : string.decodeText();
}

export function textAt(dict: PDFDict | undefined, name: string): string | undefined {
  const value = dict?.lookup(key(name));
  return value instanceof PDFString || value instanceof PDFHexString ? textStringOf(value) : undefined;
}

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
