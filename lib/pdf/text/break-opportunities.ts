import { loadDefaultThaiParser, type Parser } from 'budoux';
import { LineBreaker } from 'linebreak';

/** Letters alone, between which no line ends. */
const ARABIC_WORD = /^[\u0621-\u064a]+$/;
const HANGUL = /[\uac00-\ud7a3]/;
// Unicode's rules leave the scripts that are written without spaces to a dictionary.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u104f]/;
const THAI = /[\u0e01-\u0e4e]{2,}/g;
/** A vowel that is written before its consonant, and what can't start a word. */
const INSIDE_THAI_SYLLABLE = /^[\u0e40-\u0e44]|^.[\u0e2f-\u0e3a\u0e45-\u0e4e]/;
/** These match the character after which a syllable is sure to end. */
const LAO_SYLLABLE = /[\u0e81-\u0ebd\u0ec6-\u0ece](?=[\u0ec0-\u0ec4])|[\u0eb0\u0eb3](?=[\u0e81-\u0eae])/g;
const MYANMAR_SYLLABLE = /[\u1000-\u1038\u103a-\u104f](?=[\u1000-\u102a](?!\u1037?[\u1039\u103a]))/g;

let thaiParser: Parser | undefined;

/** The offsets in text without spaces at which a line may end, its length included. */
export function breakOpportunities(text: string): number[] {
  if (ARABIC_WORD.test(text)) return [text.length];
  const offsets: number[] = [];
  const breaker = new LineBreaker(text);
  for (let found = breaker.nextBreak(); found; found = breaker.nextBreak()) {
    const { position } = found;
    // Korean is written with spaces, and its words are kept whole.
    if (!HANGUL.test(text[position] ?? '') || !HANGUL.test(text[position - 1]!)) offsets.push(position);
  }
  if (!UNSPACED.test(text)) return offsets;
  for (const { 0: thai, index } of text.matchAll(THAI)) {
    for (const at of (thaiParser ??= loadDefaultThaiParser()).parseBoundaries(thai))
      if (!INSIDE_THAI_SYLLABLE.test(thai.slice(at - 1, at + 1))) offsets.push(index + at);
  }
  for (const pattern of [LAO_SYLLABLE, MYANMAR_SYLLABLE])
    for (const { index } of text.matchAll(pattern)) offsets.push(index + 1);
  return [...new Set(offsets)].sort((a, b) => a - b);
}
