const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;
const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200e\u200f]/u;

export const hasRightToLeft = (text: string) => RIGHT_TO_LEFT.test(text);

/** The direction of text that states none is that of its first letter. */
export const startsRightToLeft = (text: string) =>
  hasRightToLeft(text) && hasRightToLeft(LETTER_OR_DIRECTION_MARK.exec(text)?.[0] ?? '');
