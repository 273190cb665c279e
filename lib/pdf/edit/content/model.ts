import type { PDFDict, PDFObject, PDFRawStream } from 'pdf-lib';

import type { Matrix } from '@/lib/formats/vector/model';

import type { Box } from '../edit-op';
import type { Code, PageFont } from '../font/page-font';

/** A page's instructions, or one placing of a form (a drawing that pages can share). */
export interface Content {
  text: string;
  resources: PDFDict | undefined;
  form?: { stream: PDFRawStream; object: PDFObject; placedBy: Place };
}

/** One operation with its operands. */
export interface Place {
  content: Content;
  start: number;
  end: number;
}

export interface Paint {
  /** "#rrggbb", or the nearest to it. */
  color: string;
  /** The operations that set it, and the resources that their names are in, if they have names. */
  space: string;
  setting: string;
  resources?: PDFDict;
}

export interface GraphicsState {
  matrix: Matrix;
  /** The bounding box of the clipping path. */
  clip: Box;
  fill: Paint;
  stroke: Paint;
  opacity: number;
  /** Whether a blend mode or a mask lets what is beneath show through. */
  blends: boolean;
  lineWidth: number;
  dash: string;
  font: PageFont | null;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  /** 1 is 100%. */
  stretch: number;
  leading: number;
  rise: number;
  renderMode: number;
}

/** Marked content. It may carry a second copy of its text, for copying and for screen readers. */
export interface Span extends Place {
  tag: string;
  /** Links it to the document's structure. */
  id: number | undefined;
  /** Its entry in the resources, if it has one. */
  propertiesName: string | undefined;
  repeatsText: boolean;
  actualText: string | undefined;
  firstGlyph: number;
}

/** One operation that draws text. Offsets are in text space, from the start of the line. */
export interface Show extends Place {
  state: GraphicsState;
  /** Which text object, from BT to ET, it is in. */
  block: number;
  lineMatrix: Matrix;
  /** Maps a glyph of size 1 at the start of the line onto the page. */
  glyphMatrix: Matrix;
  /** What the operators ' and " do before they draw. */
  prelude: string;
  startOffset: number;
  endOffset: number;
  glyphs: Glyph[];
  spans: readonly Span[];
  /** Whether the next operation draws from where this one ends. */
  isContinued: boolean;
  /** False after text whose width is unknown. */
  isPlacedExactly: boolean;
}

export interface Glyph {
  show: Show;
  code: Code;
  offset: number;
  /** Where the next glyph would be drawn. */
  nextOffset: number;
  /** Null if unknown. Empty if it is a later part of the previous glyph's text. */
  text: string | null;
  hasActualText: boolean;
  /** Scanners can hide the text that they recognise beneath the picture of the page. */
  isUnderScan?: boolean;
}

/** One operation that fills a path. */
export interface Fill extends Place {
  operator: string;
  /** The operations that make the path. */
  path: string;
  box: Box;
  state: GraphicsState;
}

export interface PageContent {
  root: Content;
  /** In the order drawn. */
  glyphs: Glyph[];
  /** Each Q that has no q. */
  strayRestores: Place[];
  /** The operators that close what the page leaves open. */
  closing: string;
}
