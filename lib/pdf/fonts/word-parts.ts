// Shaping is slow, and a text has far fewer distinct syllables than distinct words. In these two scripts the
// parts of a word are shaped alone as they are together, kerning aside. Other Indic scripts have word-initial
// forms, or rely on kerning.

const DEVANAGARI = /^[\u0900-\u097f]+$/;
const DEVANAGARI_SYLLABLE = /.(?:\u094d.?|[^\u0904-\u0939\u0958-\u0961])*/g;
const ARABIC = /^[\u0600-\u06ff]+$/;
/** Up to a letter that never joins the next, with its vowel marks. */
const ARABIC_JOINED_GROUP = /.*?[آأؤإادذرزوة][\u064b-\u065f\u0670]*(?=[\u0621-\u064a\u0671-\u06d3])|.+/g;
/** Fonts draw the name of God as one ligature. */
const ARABIC_LIGATURE = /ل[\u064b-\u0652]*ل[\u064b-\u0652\u0670]*ه/;

/** Runs of Arabic letters, with their vowel marks. */
export const arabicWordsIn = (text: string): string[] =>
  text.match(/[\u0621-\u064a\u0671-\u06d3][\u0621-\u065f\u0670-\u06d3]*/g) ?? [];

export function separatelyShapedParts(word: string): string[] {
  if (DEVANAGARI.test(word)) return word.match(DEVANAGARI_SYLLABLE)!;
  if (ARABIC.test(word) && !ARABIC_LIGATURE.test(word)) return word.match(ARABIC_JOINED_GROUP)!;
  return [word];
}
