import type { Glyph, Show } from '../content/model';
import type { PageFont } from '../font/page-font';
import { contains } from '../geometry';
import { placementOf, type TextPlacement } from './run';

/** A glyph on the page. */
export interface DrawnGlyph {
  glyph: Glyph;
  font: PageFont;
  placement: TextPlacement;
  x: number;
  y: number;
  /** Null, or why it can't be edited. */
  problem: string | null;
  /** Earlier copies beneath it in the same colour, which is how printer drivers make bold. */
  echoes: DrawnGlyph[];
}

const INVISIBLE = 3;
/** Scripts that run from right to left, or whose letters change shape and order with their neighbours. */
const SHAPED_SCRIPTS = /[\u0590-\u109f\u1780-\u18af\ufb1d-\ufdff\ufe70-\ufefe]/;
/** How far an echo may lie from its glyph: as a fraction of the size, and in points. */
const MAX_ECHO_SHIFT = 0.08;
const ECHO_REACH = 2;
const MAX_SQUARE_GLYPHS = 16;

/** Emoji count too, since a font may draw several characters as one. */
export const needsShaping = (text: string) => SHAPED_SCRIPTS.test(text) || /[\ufe0f\ud83c-\ud83e]/.test(text);

function problemOf(
  { show, text, isUnderScan }: Glyph,
  font: PageFont,
  { size }: TextPlacement,
): string | null {
  const { renderMode, opacity } = show.state;
  if (renderMode === INVISIBLE || opacity === 0 || isUnderScan)
    return "This text is hidden, like the words behind a scan, so it can't be edited.";
  if (renderMode > INVISIBLE || size < 0) return "This text is part of a drawing, so it can't be edited.";
  if (font.isVertical) return "Vertical text can't be edited.";
  if (text === null || !font.hasWidths || !show.isPlacedExactly) {
    return "This text can't be edited, because its font doesn't say which letters it shows.";
  }
  return SHAPED_SCRIPTS.test(text)
    ? "Text in this script can't be edited, because its letters are joined or reordered."
    : null;
}

const isEcho = (earlier: DrawnGlyph, { glyph, placement, x, y }: DrawnGlyph) =>
  earlier.glyph.code === glyph.code &&
  Math.hypot(earlier.x - x, earlier.y - y) < MAX_ECHO_SHIFT * placement.size &&
  Math.abs(earlier.placement.size - placement.size) < placement.size / 100 &&
  earlier.glyph.show.content === glyph.show.content &&
  // A page drawn in bands has half of a letter in each, and both halves must stay.
  contains(glyph.show.state.clip, earlier.glyph.show.state.clip) &&
  contains(earlier.glyph.show.state.clip, glyph.show.state.clip) &&
  earlier.glyph.show.state.fill.color === glyph.show.state.fill.color;

function withEchoesFolded(drawn: DrawnGlyph[]): DrawnGlyph[] {
  // A spatial grid. Its squares are large enough that a glyph's copies lie in the four nearest.
  const squares = new Map<number, DrawnGlyph[]>();
  const squareAt = (x: number, y: number) =>
    Math.floor(x / (2 * ECHO_REACH)) * 16384 + Math.floor(y / (2 * ECHO_REACH));
  const folded = new Set<DrawnGlyph>();
  for (const one of drawn) {
    if (one.problem || one.glyph.text === ' ' || one.glyph.code.width === 0) continue;
    for (let corner = 0; corner < 4; corner += 1) {
      const square = squares.get(
        squareAt(
          one.x + (corner & 1 ? ECHO_REACH : -ECHO_REACH),
          one.y + (corner & 2 ? ECHO_REACH : -ECHO_REACH),
        ),
      );
      const earlier = square?.findLast((other) => isEcho(other, one) && !folded.has(other));
      if (!earlier) continue;
      one.echoes = earlier.echoes;
      one.echoes.push(earlier);
      folded.add(earlier);
    }
    const own = squareAt(one.x, one.y);
    const neighbours = squares.get(own);
    if (!neighbours) squares.set(own, [one]);
    else if (neighbours.push(one) > MAX_SQUARE_GLYPHS) neighbours.shift();
  }
  return folded.size > 0 ? drawn.filter((one) => !folded.has(one)) : drawn;
}

/** In the order drawn, without those that have no size. */
export function drawnGlyphs(glyphs: readonly Glyph[]): DrawnGlyph[] {
  const drawn: DrawnGlyph[] = [];
  let show: Show | undefined;
  let placement: TextPlacement | undefined;
  for (const glyph of glyphs) {
    if (glyph.show !== show || !placement) placement = placementOf(glyph.show);
    show = glyph.show;
    if (!Number.isFinite(placement.size) || placement.size === 0) continue;
    const font = show.state.font!;
    const along = glyph.offset * placement.textUnit;
    const x = show.glyphMatrix[4] + along * placement.directionX;
    const y = show.glyphMatrix[5] + along * placement.directionY;
    drawn.push({ glyph, font, placement, x, y, problem: problemOf(glyph, font, placement), echoes: [] });
  }
  return withEchoesFolded(drawn);
}
