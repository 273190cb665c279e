import type { Picture } from '@/lib/formats/pictures/picture';
import type { FontFamily } from '@/lib/formats/typography/font-family';

// A chart or a metafile, ready to paint. Lengths are in points, with y downwards. Angles are in degrees, clockwise.

/** `#rrggbb` or `#rrggbbaa`. */
export type Color = string;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** As in SVG and PDF: x becomes ax + cy + e, and y becomes bx + dy + f. */
export type Matrix = readonly [number, number, number, number, number, number];

export interface Stroke {
  color: Color;
  width: number;
  /** Dashes and gaps, in stroke widths. */
  dashes: number[];
}

export interface VectorPath {
  kind: 'path';
  /** SVG path data with the absolute commands M, L, C and Z only. */
  data: string;
  fill: Color | null;
  fillRule: 'nonzero' | 'evenodd';
  stroke: Stroke | null;
}

/** One line of text. It is rotated about (x, y), which is on its baseline. */
export interface VectorText {
  kind: 'text';
  text: string;
  x: number;
  y: number;
  /** The part of the line that is at x: its left end, middle or right end. */
  anchor: 'start' | 'middle' | 'end';
  rotation: number;
  /** The length that the line must have, whichever font draws it. */
  width?: number;
  size: number;
  family: FontFamily;
  bold: boolean;
  italic: boolean;
  color: Color;
}

/** A PNG or JPEG, stretched over its box. */
export interface VectorImage extends Box {
  kind: 'image';
  picture: Picture;
  /** Applied to the box, for a picture that is turned or mirrored. */
  matrix?: Matrix;
}

/** Items that show only inside a path, by the even-odd rule. Groups nest two deep at most. */
export interface ClipGroup {
  kind: 'clip';
  data: string;
  items: VectorItem[];
}

export type VectorItem = VectorPath | VectorText | VectorImage | ClipGroup;

/** Items are listed back to front. Whatever lies outside the size is cut off. */
export interface VectorDrawing {
  width: number;
  height: number;
  items: VectorItem[];
}
