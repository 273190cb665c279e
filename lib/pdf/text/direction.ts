import bidiFactory from 'bidi-js';

import { hasRightToLeft } from './first-letter';

const bidi = bidiFactory();

const RIGHT_TO_LEFT_CONTROL = /[\u202b\u202e\u2067]/;
/** Hebrew and Arabic letters with plain punctuation, and no digits. */
const ALL_RIGHT_TO_LEFT = /^[\u0591-\u05f4\u060c\u061b-\u065f\u066e-\u06d5 .,:;!?()«»"'-]*$/;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const STAND_INS: Record<string, string | undefined> = { L: 'aa', R: 'אא', AL: 'אא', NSM: '\u0300\u0300' };
const MAYBE_MIRRORED = /[^\u0590-\u08ff]/g;

/** bidi-js reads UTF-16 units, and would take each half of an emoji for a Latin letter. */
const withoutPairs = (text: string) =>
  text.replace(SURROGATE_PAIR, (pair) => STAND_INS[bidi.getBidiCharTypeName(pair)] ?? '!!');

/** The embedding level of each UTF-16 unit, or undefined where all have the paragraph's own. */
export function embeddingLevels(text: string, isRightToLeft: boolean): Uint8Array | undefined {
  const isUniform = isRightToLeft
    ? ALL_RIGHT_TO_LEFT.test(text)
    : !hasRightToLeft(text) && !RIGHT_TO_LEFT_CONTROL.test(text);
  if (isUniform) return undefined;
  return bidi.getEmbeddingLevels(withoutPairs(text), isRightToLeft ? 'rtl' : 'ltr').levels;
}

/** Brackets and the like face the other way from right to left. */
export const mirrored = (text: string) =>
  text.replace(MAYBE_MIRRORED, (character) => bidi.getMirroredCharacter(character) ?? character);
