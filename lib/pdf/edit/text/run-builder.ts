import type { Matrix } from '@/lib/formats/vector/model';

import type { Show } from '../content/model';
import { isSameFace } from '../font/variant';
import { contains, transformBox } from '../geometry';
import { cellsOf, trackingOf } from './cells';
import type { DrawnGlyph } from './drawn-glyphs';
import { boxOfLine, isSlanted, THICKENED, type PlacedGlyph, type Run } from './run';

// Fractions of the font size.
const MAX_GAP = 1;
const MAX_GAP_WITH_SPACES = 1.6;
/** The widest gap, beyond its spaces, between two text objects of one run. A wider one parts table cells. */
const MAX_GAP_BETWEEN_BLOCKS = 0.33;
const MAX_STEP_BACK = 0.8;
const MAX_BASELINE_SHIFT = 0.06;
const MAX_ANCHOR_SHIFT = 0.002;
const MIN_SPACE = 0.02;
const MIN_BOLD_SHIFT = 0.003;

const isClose = (a: number, b: number, tolerance: number) => Math.abs(a - b) <= tolerance;
const layerOf = ({ spans }: Show) => spans.findLast(({ tag }) => tag === 'OC')?.propertiesName;

function haveOneStyle(first: DrawnGlyph, { glyph: { show }, font, placement }: DrawnGlyph): boolean {
  const own = first.glyph.show;
  if (show === own) return true;
  const [mine, theirs] = [own.state, show.state];
  const { size, glyphUnit, directionX, directionY, slant } = first.placement;
  return (
    show.content === own.content &&
    (font === first.font || (isSameFace(font.variant, first.font.variant) && font.em === first.font.em)) &&
    theirs.fill.color === mine.fill.color &&
    theirs.renderMode === mine.renderMode &&
    theirs.opacity === mine.opacity &&
    isClose(placement.size, size, Math.abs(size) / 100) &&
    isClose(placement.glyphUnit, glyphUnit, glyphUnit / 50) &&
    isClose(placement.directionX, directionX, 0.002) &&
    isClose(placement.directionY, directionY, 0.002) &&
    isClose(placement.slant, slant, 0.02) &&
    layerOf(show) === layerOf(own)
  );
}

/** How much wider its copies make a glyph's strokes, in points. */
function overprintOf({ echoes, x, y, placement }: DrawnGlyph): number {
  const shift = echoes.reduce((most, echo) => Math.max(most, Math.abs(echo.x - x), Math.abs(echo.y - y)), 0);
  return shift > MIN_BOLD_SHIFT * placement.size ? shift : 0;
}

/** Builds a run from glyphs in drawing order. */
export class RunBuilder {
  private readonly frame: Matrix;
  private readonly size: number;
  private readonly glyphs: PlacedGlyph[];
  private anchor: PlacedGlyph;
  /** Spaces join the run only once a letter follows them. */
  private spaces: PlacedGlyph[] = [];
  /** The width of the spaces since the last letter, with those in another style. */
  private spaceWidth = 0;

  /** On a page that `drawsSpaces`, a bare gap is seldom the gap between two words. */
  constructor(
    private readonly first: DrawnGlyph,
    private readonly drawsSpaces: boolean,
  ) {
    const { directionX: cos, directionY: sin, size } = first.placement;
    this.frame = [cos, sin, -sin, cos, first.x, first.y];
    this.size = Math.abs(size);
    this.anchor = this.place(first);
    this.glyphs = [this.anchor];
  }

  private place({ glyph, font, placement, x, y, echoes }: DrawnGlyph): PlacedGlyph {
    const { frame } = this;
    const start = (x - frame[4]) * frame[0] + (y - frame[5]) * frame[1];
    return {
      glyph,
      font,
      start,
      width: glyph.code.width * placement.glyphUnit,
      echoes: echoes.map((echo) => echo.glyph),
    };
  }

  /** From the run's baseline, as a fraction of the size. */
  private shiftOf({ x, y }: DrawnGlyph): number {
    const { frame } = this;
    return Math.abs((y - frame[5]) * frame[0] - (x - frame[4]) * frame[1]) / this.size;
  }

  private follows(drawn: DrawnGlyph, start: number): boolean {
    const { frame, size, spaceWidth } = this;
    const last = this.glyphs[this.glyphs.length - 1]!;
    const { show } = drawn.glyph;
    const gap = (start - last.start - last.width) / size;
    if (this.shiftOf(drawn) > MAX_BASELINE_SHIFT || gap < -MAX_STEP_BACK) return false;
    if (gap > (spaceWidth > 0 ? MAX_GAP_WITH_SPACES : MAX_GAP)) return false;
    if (show === last.glyph.show) return true;

    const [clip, widest] = [show.state.clip, this.anchor.glyph.show.state.clip];
    const isApart = gap - spaceWidth / size > MAX_GAP_BETWEEN_BLOCKS * (spaceWidth > 0 ? 2 : 1);
    if (isApart && this.drawsSpaces && show.block !== last.glyph.show.block) return false;
    if (!haveOneStyle(this.first, drawn)) return false;
    const [isWider, isNarrower] = [contains(clip, widest), contains(widest, clip)];
    if (isWider === isNarrower) return isWider;
    // Printer drivers clip single letters to their line, in the middle of a word. A cell that cuts its text off ends the run.
    const isWithin = (along: number, { state }: Show) =>
      contains(state.clip, transformBox({ x: along, y: 0, w: 0, h: 0 }, frame));
    return !isApart && isWithin(last.start + last.width / 2, last.glyph.show) && isWithin(start, show);
  }

  /** False if the glyph belongs to another run. Always true for a space, even one that is ignored. */
  take(drawn: DrawnGlyph): boolean {
    const placed = this.place(drawn);
    const follows = this.follows(drawn, placed.start);
    const { glyph, placement } = drawn;
    if (glyph.text === ' ') {
      if (follows) this.spaces.push(placed);
      this.spaceWidth += Math.max(placed.width, (glyph.nextOffset - glyph.offset) * placement.textUnit);
      return true;
    }
    if (!follows || drawn.problem !== this.first.problem || !overprintOf(drawn) !== !overprintOf(this.first))
      return false;

    if (this.spaces.length > 0) {
      // Ignore a space that has no width or lies beyond this letter: it does not separate words.
      for (const space of this.spaces)
        if (space.start < placed.start - MIN_SPACE * this.size) this.glyphs.push(space);
      this.spaces = [];
    }
    this.glyphs.push(placed);
    this.spaceWidth = 0;
    const [clip, widest] = [glyph.show.state.clip, this.anchor.glyph.show.state.clip];
    if (this.shiftOf(drawn) < MAX_ANCHOR_SHIFT ? contains(clip, widest) : !contains(widest, clip))
      this.anchor = placed;
    return true;
  }

  finish(id: string): Run {
    const { glyphs, frame, size, anchor, first } = this;
    const { font, placement, problem } = first;
    const { state } = first.glyph.show;
    const tracking = trackingOf(glyphs, size, state.characterSpacing * state.stretch * placement.textUnit);
    const cells = cellsOf(glyphs, size, tracking);
    const width = cells.at(-1)!.start + cells.at(-1)!.advance - tracking;
    const overprint = overprintOf(first);
    const isThickened = state.renderMode === THICKENED || overprint > 0;
    const shown = {
      id,
      ...boxOfLine(frame, width, size),
      text: cells.map((cell) => cell.text).join(''),
      size: Math.round(size * 100) / 100,
      bold: font.variant.bold || isThickened,
      italic: font.variant.italic || isSlanted(placement),
      color: (state.renderMode === 1 ? state.stroke : state.fill).color,
      problem,
    };
    return { shown, cells, font, anchor, frame, width, tracking, isThickened, overprint, twins: [] };
  }
}
