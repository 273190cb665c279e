import type { Chart } from '@/lib/formats/charts/model';
import type { Picture } from '@/lib/formats/pictures/picture';
import type { Work } from '@/lib/utils/pacer';

import type { CellRange, Edges, Font } from './base-model';
import type { StyleRule } from './rules/model';

export type { CellRange, Edges, Font };

export interface Workbook {
  /** In tab order, without the sheets that the author hid. */
  sheets: SheetTab[];
  /** The sheet that was in front when the file was saved. */
  activeSheet: number;
}

/** A reader may wait for the promise that this returns. */
export type OnPreview = (top: Sheet) => unknown;

export interface SheetTab {
  name: string;
  /** A sheet is parsed only when it is asked for. A long one is first handed to `onPreview` with its top rows. */
  read(work: Work, onPreview?: OnPreview): Promise<Sheet>;
}

/** Rows and columns count from 0. Heights are in points, widths in digits of the default font. */
export interface Sheet {
  /** By row number, with holes. A Map of a million rows holds the thread each time that it grows. */
  rows: readonly (Row | undefined)[];
  /** The extent of the values, merges and drawings. */
  rowCount: number;
  columnCount: number;
  defaultRowHeight: number;
  defaultColumnWidth: number;
  /** A hidden column has the width 0. */
  columnWidths: ReadonlyMap<number, number>;
  merges: readonly CellRange[];
  drawings: readonly Drawing[];
  notes: readonly Note[];
  /** Tables, and conditional formats with the one that wins first. */
  styleRules: readonly StyleRule[];
  view: SheetView;
  /** Whether day 0 is in 1904, as in workbooks from older Macs. */
  date1904: boolean;
}

/** With `words`, colours, fonts, borders and pictures are left out, which is quicker. */
export type Detail = 'everything' | 'words';

export interface SheetView {
  frozenRows: number;
  frozenColumns: number;
  rightToLeft: boolean;
  gridLines: boolean;
}

/**
 * A row's cells as parallel arrays in column order, because an object for each cell doubles the memory.
 * Rows that are alike share their `columns` and `styles`.
 */
export interface Row {
  columns: number[];
  values: CellValue[];
  styles: CellStyle[];
  /** 0 when the row is hidden. */
  height: number | undefined;
  /** Whether the author set the height. Otherwise the row grows to fit its text. */
  fixedHeight: boolean;
}

/** Text that stands in place of a value and takes no number format: "#DIV/0!", or a formula never calculated. */
export interface Verbatim {
  verbatim: string;
}

/** Dates are numbers, as in Excel. `null` is an empty cell that has a fill or a border. */
export type CellValue = number | string | boolean | Verbatim | null;

export type Alignment = 'left' | 'center' | 'right';

/** Colours are "#RRGGBB". */
export interface CellStyle {
  numberFormat: string;
  font: Font;
  fill?: string;
  borders?: Borders;
  /** Absent for "General", where the value's type decides. */
  align?: Alignment;
  verticalAlign: 'top' | 'center' | 'bottom';
  wrap: boolean;
  indent: number;
  /** Degrees anticlockwise, from -90 to 90, or upright letters one under another. */
  rotation?: number | 'stacked';
}

export interface Border {
  color: string;
  thick: boolean;
}

export type Borders = Partial<Record<'left' | 'right' | 'top' | 'bottom', Border>>;

export interface Note {
  row: number;
  column: number;
  text: string;
}

export type DrawingContent =
  | { kind: 'picture'; picture: Picture }
  | { kind: 'chart'; chart: Chart }
  | { kind: 'text'; text: string }
  | { kind: 'placeholder'; label: string };

/** Something that floats over the cells. Its edges are in rows and columns, with fractions. */
export interface Drawing extends Edges {
  content: DrawingContent;
}

export const POINTS_PER_DIGIT = 5.25;
export const MAX_ROW_POINTS = 409.5;
export const DAYS_FROM_1900_TO_1904 = 1462;

export const PLAIN_FONT: Font = { size: 11 };

export const PLAIN_STYLE: CellStyle = {
  numberFormat: 'General',
  font: PLAIN_FONT,
  verticalAlign: 'bottom',
  wrap: false,
  indent: 0,
};

/** Both formats store 1 to 90 for degrees up, 91 to 180 for degrees down, and 255 for stacked letters. */
export function rotationOf(stored = 0): CellStyle['rotation'] {
  if (stored === 255) return 'stacked';
  return stored > 0 && stored <= 180 ? (stored > 90 ? 90 - stored : stored) : undefined;
}
