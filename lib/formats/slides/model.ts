import type { Chart } from '@/lib/formats/charts/model';
import type { Crop } from '@/lib/formats/pictures/crop';
import type { Picture } from '@/lib/formats/pictures/picture';
import type { Script } from '@/lib/formats/typography/superscript';
import type { Pacer } from '@/lib/utils/pacer';

// What a presentation looks like once it is read. Lengths are in points and angles in degrees, clockwise.

/** `#rrggbb` or `#rrggbbaa`. */
export type Color = string;

export interface Edges<Value = number> {
  left: Value;
  top: Value;
  right: Value;
  bottom: Value;
}

/** A box on the slide. It is flipped, then rotated about its centre. */
export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
  rotation: number;
  flipH: boolean;
  flipV: boolean;
}

export interface Bitmap {
  uri: string;
  /** In pixels. */
  size: [width: number, height: number] | undefined;
}

/** Unpacks a picture when it is needed: a bitmap, a metafile, or null for what can't be drawn. */
export type PictureLoader = () => Bitmap | Picture | null;

export interface GradientFill {
  kind: 'gradient';
  stops: { offset: number; color: Color }[];
  angle: number;
  /** Of a radial gradient, in fractions of the box. */
  centre: { x: number; y: number } | null;
}

export interface PictureFill {
  kind: 'picture';
  load: PictureLoader;
  crop: Crop;
  opacity: number;
  /** Points to a pixel, for a picture that repeats. */
  tileScale?: number;
  /** Lies under the picture. */
  ground?: Color;
}

export type Fill = { kind: 'solid'; color: Color } | GradientFill | PictureFill;

export interface Stroke {
  color: Color;
  width: number;
  /** Dashes and gaps, in stroke widths. */
  dashes: number[];
}

/** SVG path data, measured from the corner of the shape's frame. */
export interface Outline {
  data: string;
  fill: Fill | null;
  stroke: Stroke | null;
}

export interface Run {
  /** "\n" breaks the line. */
  text: string;
  size: number;
  color: Color;
  highlight: Color | null;
  font: string;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  capitals: boolean;
  shift: Script | null;
}

export interface TabStop {
  position: number;
  /** How much of the text after the tab lies before the stop: 0, a half for centred text, or 1. */
  lead: number;
}

export interface Paragraph {
  /** Never empty: a blank line has one run without text, which gives its height. */
  runs: Run[];
  marker: Run | null;
  align: 'left' | 'center' | 'right' | 'justify';
  isRightToLeft: boolean;
  /** Of the text, and of the marker or first line. */
  indent: number;
  firstIndent: number;
  lineHeight: number;
  spaceBefore: number;
  spaceAfter: number;
  /** From the start of the box's text area. Past the last of them, there is one every `tabInterval`. */
  tabStops: TabStop[];
  tabInterval: number;
}

export interface TextBody {
  paragraphs: Paragraph[];
  insets: Edges;
  anchor: 'top' | 'middle' | 'bottom';
  wraps: boolean;
  shrinksToFit: boolean;
  columnCount: number;
}

export interface TableCell {
  /** Null where a cell above spans this one. */
  text: TextBody | null;
  width: number;
  /** Set for a cell that spans rows. */
  spannedHeight: number | null;
  fill: Color | null;
  borders: Edges<Stroke | null>;
}

export interface ShapeItem {
  kind: 'shape';
  frame: Frame;
  outlines: Outline[];
}

/** An uncut rectangle of a picture. In any other shape, a picture is a fill. */
export interface PictureItem {
  kind: 'picture';
  frame: Frame;
  picture: PictureFill;
  description: string;
}

export interface TextItem {
  kind: 'text';
  frame: Frame;
  body: TextBody;
  /** A title is read first. Footers, and what a master writes on every slide, are read last. */
  role: 'title' | 'body' | 'footer';
}

export interface TableItem {
  kind: 'table';
  frame: Frame;
  rows: { minHeight: number; cells: TableCell[] }[];
}

export interface ChartItem {
  kind: 'chart';
  frame: Frame;
  chart: Chart;
}

/** The titles and data of a chart that a picture shows. They are searched, and not drawn. */
export interface ChartTextItem {
  kind: 'chart-text';
  frame: Frame;
  lines: string[];
}

/** Stands for what can't be drawn. */
export interface PlaceholderItem {
  kind: 'placeholder';
  frame: Frame;
  label: string;
}

export type Item =
  ShapeItem | PictureItem | TextItem | TableItem | ChartItem | ChartTextItem | PlaceholderItem;

export interface Slide {
  /** A gradient or picture behind the slide is its first item. */
  ground: Color;
  /** Back to front. */
  items: Item[];
  /** The paragraphs of the speaker's notes. They are searched, and not drawn. */
  notes: string[];
}

/** With `words`, what holds no text is left out, which is much quicker. */
export type Detail = 'everything' | 'words';

export interface Deck {
  width: number;
  height: number;
  slideCount: number;
  /** Reads one slide, counted from 0. Rejects with CannotOpenError if that slide is damaged. */
  slide(index: number, detail?: Detail, pacer?: Pacer): Promise<Slide>;
}
