// Runs in pdf.js's worker; scripts/generate/pdf-engine/worker-patches.ts puts it there.

/** A glyph's text, or the width in font sizes of a gap in which no space was drawn. */
type Piece = string | number;

/** A gap between words is at least this much wider than one between letters, in font sizes. */
export const WORD_GAP = 0.15;

const LEAST_SPACED_PAIRS = 3;
/** Digits further apart than this are separate numbers, as in a table. */
const WIDEST_DIGIT_SPACING = 0.3;
const CASED_LETTER_OR_DIGIT = /[\p{LC}\d]/u;
const RIGHT_TO_LEFT = /^[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+$/;

const isAlphanumeric = (piece: Piece | undefined) =>
  typeof piece === 'string' && CASED_LETTER_OR_DIGIT.test(piece);

/** The usual gap between the letters of a letter-spaced run, and null for any other run. */
function letterSpacingOf(pieces: Piece[]): number | null {
  const gaps = pieces.filter(
    (piece, at): piece is number =>
      typeof piece === 'number' && isAlphanumeric(pieces[at - 1]) && isAlphanumeric(pieces[at + 1]),
  );
  if (gaps.length < LEAST_SPACED_PAIRS) return null;
  const usual = gaps.sort((a, b) => a - b)[gaps.length >> 1]!;
  if (usual > WIDEST_DIGIT_SPACING && /\d/.test(pieces.filter(isAlphanumeric).join(''))) return null;
  const touching = pieces.filter(
    (piece, at) => isAlphanumeric(piece) && isAlphanumeric(pieces[at + 1]),
  ).length;
  // Kerning closes many of the gaps where the spacing is slight.
  const leastShare = usual < WORD_GAP ? 0.3 : 0.75;
  return gaps.length / (gaps.length + touching) >= leastShare ? usual : null;
}

/** The text of a run, from left to right. */
export function joinGlyphs(pieces: Piece[]): string {
  const spacing = letterSpacingOf(pieces);
  let text = '';
  for (const piece of pieces) {
    if (typeof piece === 'number') text += spacing !== null && piece < spacing + WORD_GAP ? '' : ' ';
    // A ligature's letters are in reading order already, and pdf.js is about to reverse the run.
    else if (piece.length > 1 && RIGHT_TO_LEFT.test(piece)) text += [...piece].reverse().join('');
    else text += piece;
  }
  return text;
}
