export type FontFamily = 'sans' | 'serif' | 'mono';

const MONO_FONTS = /courier|consolas|mono(?!type)|menlo|monaco|console|typewriter|\bcode\b/i;
const SERIF_FONTS =
  /times|roman|georgia|cambria|garamond|antiqua|bookman|palatino|baskerville|schoolbook|constantia|minion|didot|bodoni|rockwell|sylfaen|simsun|mincho|batang|(^|[^s] )serif/i;

/** Which of a phone's three fonts stands in for one that a document names. */
export const familyOf = (font: string): FontFamily =>
  MONO_FONTS.test(font) ? 'mono' : SERIF_FONTS.test(font) ? 'serif' : 'sans';
