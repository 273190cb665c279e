import type { FontFamily } from '@/lib/formats/typography/font-family';

// Fractions of the text size, a little above those of Roboto, Android's usual font.
const NARROW = 0.33;
const USUAL = 0.57;
const CAPITAL = 0.69;
const MONO = 0.61;
const BOLD = 1.05;
export const WIDEST_LETTER = 1;

const NARROW_LETTERS = " \xa0.,:;'!|()-/Ifijlrt";
const WIDE_LETTERS = 'mwMW%‰@&№—…\tшщжюмШЩЖЮМ';
/** Chinese, Japanese and Korean characters, which are square, start here. */
const FIRST_SQUARE = '\u2e80';

function widthOfLetter(letter: string): number {
  if (letter >= FIRST_SQUARE) return WIDEST_LETTER;
  if (WIDE_LETTERS.includes(letter)) return 0.9;
  if (NARROW_LETTERS.includes(letter)) return NARROW;
  return letter === letter.toLowerCase() ? USUAL : CAPITAL;
}

const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => widthOfLetter(String.fromCharCode(code)));

/** A slight overestimate, in the unit of `size`, for a layout that is settled before the text is drawn. */
export function textWidth(text: string, size: number, font: { family?: FontFamily; bold?: boolean } = {}) {
  let ems = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code >= 0xdc00 && code <= 0xdfff) continue;
    if (font.family === 'mono' && text[at]! < FIRST_SQUARE) ems += MONO;
    else ems += ASCII_WIDTHS[code] ?? widthOfLetter(text[at]!);
  }
  return ems * size * (font.bold ? BOLD : 1);
}
