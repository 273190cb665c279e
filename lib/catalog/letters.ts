// Bit masks of a folded name's letters, which let a search reject most names without a string comparison.

const LOWER_A = 97;
const LOWER_Z = 122;
const ZERO = 48;
const NINE = 57;

const isLatinLetter = (code: number) => code >= LOWER_A && code <= LOWER_Z;

/** 0 for a separator, 1 for a digit, 2 for a letter of any script. */
function kindOf(code: number): number {
  if (code >= ZERO && code <= NINE) return 1;
  const isSymbol =
    (code >= 0x2000 && code < 0x2c00) ||
    (code >= 0x3000 && code < 0x3020) ||
    (code >= 0xd800 && code < 0xe000);
  return isLatinLetter(code) || (code > 0xbf && !isSymbol) ? 2 : 0;
}

export const SEPARATORS = ' _.-';
const ANY_SEPARATOR = new RegExp(`[${SEPARATORS}]`, 'g');

export const withoutSeparators = (folded: string) => folded.replace(ANY_SEPARATOR, '');

/** A word starts after a separator, and where letters and digits meet. */
export const startsWord = (folded: string, at: number) =>
  at === 0 || kindOf(folded.charCodeAt(at - 1)) !== kindOf(folded.charCodeAt(at));

/** One bit for each of a to z that the text has. Other characters share the five bits above. */
export function letterBits(folded: string): number {
  let bits = 0;
  for (let at = 0, end = folded.length; at < end; at += 1) {
    const code = folded.charCodeAt(at);
    if (code >= LOWER_A && code <= LOWER_Z) bits |= 1 << (code - LOWER_A);
    else if (code > NINE) bits |= 1 << (26 + (code % 5));
  }
  return bits;
}

/** One bit for each of a to z that starts a word. */
export function initialBits(folded: string): number {
  let bits = 0;
  let wasLatin = false;
  for (let at = 0, end = folded.length; at < end; at += 1) {
    const code = folded.charCodeAt(at);
    const isLatin = code >= LOWER_A && code <= LOWER_Z;
    if (isLatin && !wasLatin && startsWord(folded, at)) bits |= 1 << (code - LOWER_A);
    wasLatin = isLatin;
  }
  return bits;
}

/** One bit that stands for the text's first character. */
export const firstBit = (folded: string) => 1 << (folded.charCodeAt(0) % 31);
