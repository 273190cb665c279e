/** Letters that Unicode does not split into a base letter and an accent. */
// prettier-ignore
const BASE_LETTERS: Record<string, string> = {
  ł: 'l', ø: 'o', ß: 'ss', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ŧ: 't', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ',
  '‘': "'", '’': "'", '‐': '-', '–': '-', '—': '-',
  // Persian keyboards and Arabic ones type different forms of yeh and kaf.
  '\u06cc': '\u064a', '\u0649': '\u064a', '\u06a9': '\u0643',
};

/**
 * Accents, Hebrew and Arabic vowel points, and characters that don't show. Other combining marks stay:
 * in Indic scripts and in kana they are part of the spelling.
 */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u064b-\u065f\u0670]|[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]|[\ufe00-\ufe0f]/g;

/** Arabic, Persian, Devanagari, Bengali and Thai zero. */
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

const NOT_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[^\0-\x7f]/g;

// On Android, normalizing and non-ASCII case changes call into Java, so each character pays once.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const code = character.charCodeAt(0);
    const zero = OTHER_ZEROS.find((start) => code >= start && code < start + 10);
    const bare = character.normalize('NFKD').toLowerCase().replace(IGNORED, '');
    folded = zero ? String(code - zero) : (BASE_LETTERS[bare] ?? bare);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

const lowerCase = (letters: string) => letters.toLowerCase();

/** Text without case, accents or Unicode form. Folding the characters one by one gives the same result. */
export function fold(text: string): string {
  if (text.search(NOT_ASCII) < 0) return text.toLowerCase();
  return text.replace(NOT_ASCII, foldCharacter).replace(/[A-Z]+/g, lowerCase);
}
