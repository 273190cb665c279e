import type { Picture } from '@/lib/formats/pictures/picture';
import type { Script } from '@/lib/formats/typography/superscript';

// A web page with its styles resolved. Lengths are in points, colours `#rrggbb`. What a page leaves unsaid is absent.

/** Runs with the same markup around them share one object. */
export interface HtmlTextStyle {
  font?: string;
  sizePt?: number;
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  strike?: boolean;
  caps?: boolean;
  script?: Script;
  color?: string;
  highlight?: string;
  /** Any address, as written. Whatever follows it must check its scheme. */
  link?: string;
}

export interface HtmlText {
  kind: 'text';
  /** White space is collapsed as a browser does. A line feed is a line break. */
  text: string;
  style: HtmlTextStyle;
}

export interface HtmlImage {
  kind: 'image';
  /** Null unless the picture is inside the file. */
  load: () => Picture | null;
  alt: string;
  widthPt: number | undefined;
  heightPt: number | undefined;
}

export type HtmlAlign = 'left' | 'center' | 'right' | 'justify';

export interface HtmlLayout {
  align?: HtmlAlign;
  isRightToLeft?: boolean;
  /** From 1. */
  heading?: number;
  indentPt?: number;
  firstLinePt?: number;
  beforePt?: number;
  afterPt?: number;
  background?: string;
  hasRuleBelow?: boolean;
}

export interface HtmlParagraph {
  kind: 'paragraph';
  layout: HtmlLayout;
  /** A list item's bullet or number. */
  marker: string | undefined;
  inlines: (HtmlText | HtmlImage)[];
}

/** Cells with the same markup share one object. */
export interface HtmlCellStyle {
  text: HtmlTextStyle;
  align?: HtmlAlign;
  verticalAlign?: 'top' | 'center' | 'bottom';
  background?: string;
  hasBorders?: boolean;
  widthPt?: number;
  /** Office's `mso-number-format`, unescaped, such as `@` or `#,##0.00`. */
  numberFormat?: string;
}

export interface HtmlCell {
  /** From 0, counting the columns that cells of earlier rows reach down into. */
  column: number;
  columnSpan: number;
  /** It may reach past the table's last row. */
  rowSpan: number;
  isHeader: boolean;
  style: HtmlCellStyle;
  blocks: HtmlBlock[];
}

export interface HtmlRow {
  cells: HtmlCell[];
  /** In the table's `thead`. */
  isHeader: boolean;
}

export interface HtmlTable {
  kind: 'table';
  rows: HtmlRow[];
  columnCount: number;
  /** From `col` elements. */
  columnWidthsPt: (number | undefined)[];
  hasBorders: boolean;
  isRightToLeft: boolean;
}

export type HtmlBlock = HtmlParagraph | HtmlTable | { kind: 'page-break' };

export interface HtmlPage {
  blocks: HtmlBlock[];
  title: string;
  hasPasswordField: boolean;
  /** It sends the reader on to another address. */
  isRedirect: boolean;
  /** From the XML that Excel puts in a comment. */
  sheets: { name: string; source: string | undefined }[];
}
