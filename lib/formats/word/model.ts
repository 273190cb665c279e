import type { Chart } from '@/lib/formats/charts/model';
import type { Crop } from '@/lib/formats/pictures/crop';
import type { PictureTransform } from '@/lib/formats/pictures/orientation';
import type { Picture } from '@/lib/formats/pictures/picture';
import type { FontFamily } from '@/lib/formats/typography/font-family';
import type { Script } from '@/lib/formats/typography/superscript';

// A Word document with its styles, numbering and fields resolved. Lengths are in points, colours `#rrggbb`.

export interface TextStyle {
  family: FontFamily;
  sizePt: number;
  bold: boolean;
  italic: boolean;
  underline: boolean;
  strike: boolean;
  script: Script | undefined;
  /** Undefined is "automatic": see `inkOn`. */
  color: string | undefined;
  highlight: string | undefined;
}

export interface Run {
  kind: 'run';
  /** May hold tabs and line feeds. */
  text: string;
  style: TextStyle;
  /** The text is the number that Word last showed, which a paged layout should replace. */
  field?: 'page' | 'pages';
  /** The field's own number format, which overrides its section's. A name for `formatNumber`. */
  fieldFormat?: string;
  /** An address as its author typed it. One that starts with "#" is a place in the document. */
  link?: string;
}

export interface Figure {
  kind: 'figure';
  /** Unpacks the picture, which may be a metafile. Null for a chart, and for what is shown as its label. */
  load: () => Picture | null;
  chart?: Chart;
  /** The titles and data of a chart that is shown as its picture. */
  chartLines?: string[];
  label: string;
  /** Of the box around the picture after it is rotated. */
  widthPt: number;
  heightPt: number;
  crop?: Crop;
  transform?: PictureTransform;
  align?: Align;
}

export type Align = 'left' | 'center' | 'right' | 'justify';

export interface TabStop {
  atPt: number;
  align: Align;
  leader?: '.' | '_' | '-';
}

export interface ParagraphLayout {
  /** In a right-to-left paragraph, `left` and the indents mean the side where lines start. */
  align: Align;
  isRightToLeft: boolean;
  indentPt: number;
  /** Added to the first line's indent. Negative for a hanging one. */
  firstLinePt: number;
  beforePt: number;
  afterPt: number;
  /** A multiple of single spacing. */
  lineSpacing: number;
  /** From 1. */
  heading: number | undefined;
  shading: string | undefined;
  hasRuleBelow: boolean;
  tabs: TabStop[];
}

export interface Paragraph {
  kind: 'paragraph';
  layout: ParagraphLayout;
  /** Figures here are small enough to stand in a line of text. */
  inlines: (Run | Figure)[];
  /** The bullet or number. */
  marker?: Run;
  /** Gives an empty paragraph its height. */
  sizePt: number;
}

export interface Cell {
  column: number;
  span: number;
  /** Merged with the cell above, which holds the content. */
  continuesAbove: boolean;
  shading: string | undefined;
  verticalAlign?: 'center' | 'bottom';
  blocks: Block[];
}

export interface Row {
  cells: Cell[];
  /** Repeated at the top of each page. */
  isHeader: boolean;
  minHeightPt?: number;
}

export interface Table {
  kind: 'table';
  columnsPt: number[];
  hasBorders: boolean;
  /** Its first column is on the right. */
  isRightToLeft?: boolean;
  rows: Row[];
}

/** A text box, placed after the paragraph that anchors it. */
export interface Box {
  kind: 'box';
  blocks: Block[];
}

export interface PageBreak {
  kind: 'page-break';
}

export type Block = Paragraph | Figure | Table | Box | PageBreak;

export interface PageSetup {
  widthPt: number;
  heightPt: number;
  marginsPt: Record<'left' | 'top' | 'right' | 'bottom', number>;
}

/** A header or footer. `first` and `even` are present only where the document uses them. */
export type HeaderFooter = Partial<Record<'first' | 'default' | 'even', Block[]>>;

export interface Section {
  page: PageSetup;
  startsPage: boolean;
  /** Without `start` the count goes on from the section before. `format` is a name for `formatNumber`. */
  pageNumbers?: { start?: number; format?: string };
  header: HeaderFooter;
  footer: HeaderFooter;
  blocks: Block[];
}

export interface WordDocument {
  sections: Section[];
  /** Footnotes, then endnotes, each starting with its number. */
  notes: Block[];
  /** Of RTF and web pages. DOC and DOCX keep theirs outside the text. */
  title?: string;
  /** What the file has and this model lacks, as plural nouns. */
  omitted?: string[];
}

export const A4_PAGE: PageSetup = {
  widthPt: 595.28,
  heightPt: 841.89,
  marginsPt: { left: 72, top: 72, right: 72, bottom: 72 },
};
