import type { Matrix } from '@/lib/formats/vector/model';

import type { Glyph, Show } from '../content/model';
import type { Box, TextRun } from '../edit-op';
import type { PageFont } from '../font/page-font';
import { transformBox } from '../geometry';

/** A glyph of a run. Lengths are in points along the baseline, from the run's start. */
export interface PlacedGlyph {
  glyph: Glyph;
  font: PageFont;
  start: number;
  width: number;
  /** Copies beneath it, which go when it goes. */
  echoes: Glyph[];
}

/** The least that an edit keeps or replaces: a letter, a ligature, or a space, which may be a bare gap. */
export interface Cell {
  text: string;
  glyphs: PlacedGlyph[];
  start: number;
  /** To the next cell. */
  advance: number;
}

export interface Run {
  shown: TextRun;
  cells: Cell[];
  font: PageFont;
  /** Its last glyph under the widest clip. New text is drawn there, above whatever was painted in between. */
  anchor: PlacedGlyph;
  /** Maps points along and above the baseline onto the page. */
  frame: Matrix;
  width: number;
  /** The usual extra space between letters. */
  tracking: number;
  /** Whether it is made bold by outlining or overprinting. */
  isThickened: boolean;
  /** How much wider overprinting makes its strokes, in points. */
  overprint: number;
  /** The same text drawn again in the same place, as its shadow or in another band of the page. */
  twins: Run[];
}

/** How the text of one operation lies on the page. */
export interface TextPlacement {
  directionX: number;
  directionY: number;
  /** Points along the baseline for a glyph of width 1, and for one unit of text space. */
  glyphUnit: number;
  textUnit: number;
  /** Negative for mirrored text. */
  size: number;
  slant: number;
}

export function placementOf({ glyphMatrix: [a, b, c, d], state }: Show): TextPlacement {
  const glyphUnit = Math.hypot(a, b);
  const [directionX, directionY] = [a / glyphUnit, b / glyphUnit];
  const height = d * directionX - c * directionY;
  return {
    directionX,
    directionY,
    glyphUnit,
    textUnit: glyphUnit / (state.fontSize * state.stretch),
    size: height * (state.font?.em ?? 1),
    slant: (c * directionX + d * directionY) / height,
  };
}

export const clipOf = ({ anchor }: Run) => anchor.glyph.show.state.clip;

/** Text that leans by more than this is an italic made from an upright font. */
export const isSlanted = ({ slant }: TextPlacement) => slant > 0.1;

/** Filled and outlined, which is how writers embolden a font that has no bold face. */
export const THICKENED = 2;

const ASCENT = 0.9;
const DESCENT = 0.22;

export const boxOfLine = (frame: Matrix, width: number, size: number): Box =>
  transformBox({ x: 0, y: -DESCENT * size, w: width, h: (ASCENT + DESCENT) * size }, frame);

/** The inverse of a run's frame. */
export const intoFrame = ([cos, sin, , , x, y]: Matrix): Matrix => [
  cos,
  -sin,
  sin,
  cos,
  -x * cos - y * sin,
  x * sin - y * cos,
];

export const median = (values: number[]) => [...values].sort((a, b) => a - b)[values.length >> 1];
