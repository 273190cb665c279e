import type { TextStyle } from './model';

// Fractions of the text size. A phone's font is its owner's choice, so each is on the generous side.
const NARROW = 0.36;
const USUAL = 0.6;
const DIGIT = 0.64;
const CAPITAL = 0.72;
export const WIDEST_LETTER = 1;

const NARROW_LETTERS = " \xa0.,:;'!|()-/Ifijlrt";
const WIDE_LETTERS = 'mwMW%‰@&№—…\tшщжюмШЩЖЮМ';
/** Chinese, Japanese and Korean characters, which are square, start here. */
const FIRST_SQUARE = '\u2e80';

function widthOfLetter(letter: string): number {
  if (letter >= FIRST_SQUARE || WIDE_LETTERS.includes(letter)) return WIDEST_LETTER;
  if (NARROW_LETTERS.includes(letter)) return NARROW;
  if (letter >= '0' && letter <= '9') return DIGIT;
  return letter === letter.toLowerCase() ? USUAL : CAPITAL;
}

/** An estimate in points, for a layout that is settled before the text is drawn. */
export function textWidth(text: string, { sizePt, family }: Pick<TextStyle, 'sizePt' | 'family'>): number {
  let width = 0;
  for (const letter of text)
    width += family === 'mono' && letter < FIRST_SQUARE ? DIGIT : widthOfLetter(letter);
  return width * sizePt;
}
