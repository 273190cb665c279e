import {
  MAX_RULE_RANGES,
  MAX_SHEET_CELLS,
  MAX_SHEET_COLUMNS,
  MAX_SHEET_ROWS,
} from '@/constants/excel-limits';
import { CannotOpenError, damagedFile } from '@/lib/utils/errors';

import { WHOLE_SHEET } from './cell-address';
import {
  type CellRange,
  type CellStyle,
  type CellValue,
  type Drawing,
  type DrawingContent,
  MAX_ROW_POINTS,
  type Note,
  type Row,
  type Sheet,
  type SheetView,
} from './model';
import type { StyleRule } from './rules/model';
import { firstAtLeast } from './sorted';

/** What all the sheets of a workbook refer to. */
export interface SharedTables {
  strings: string[];
  styles: CellStyle[];
  date1904: boolean;
  /** The picture that a cell's text stands for, in a workbook from WPS. */
  pictureNamedIn?: (text: string) => DrawingContent | undefined;
}

/** What Excel adds to a width in digits for the cell's margins. */
const COLUMN_PADDING = 1.14;
const MAX_COLUMN_DIGITS = 256;

function areAlike<Item>(one: Item[], other: Item[]): boolean {
  if (one.length !== other.length) return false;
  for (let at = one.length - 1; at >= 0; at--) if (one[at] !== other[at]) return false;
  return true;
}

/** Collects what either reader finds on a sheet, in any order. */
export class SheetBuilder {
  rowCount = 0;
  readonly view: SheetView = { frozenRows: 0, frozenColumns: 0, rightToLeft: false, gridLines: true };

  private readonly rows: (Row | undefined)[] = [];
  private readonly columnWidths = new Map<number, number>();
  private readonly merges: CellRange[] = [];
  private readonly drawings: Drawing[] = [];
  private readonly notes: Note[] = [];
  private readonly cellPictures: Drawing[] = [];
  private readonly styleRules: StyleRule[] = [];
  private ruleRangeCount = 0;
  private readonly date1904: boolean;
  private defaultRowHeight = 15;
  private defaultColumnWidth = 8 + COLUMN_PADDING;
  private columnCount = 0;
  private cellCount = 0;
  private latestIndex = -1;
  private latestRow: Row | undefined;
  private earlierRow: Row | undefined;

  constructor(date1904: boolean) {
    this.date1904 = date1904;
  }

  setCell(rowIndex: number, column: number, value: CellValue, style: CellStyle): void {
    if (value === '') value = null;
    if (value === null && !style.fill && !style.borders) return;
    if (!(column >= 0 && column < MAX_SHEET_COLUMNS)) throw damagedFile();
    if (++this.cellCount > MAX_SHEET_CELLS) {
      throw new CannotOpenError(`A sheet has more than ${MAX_SHEET_CELLS / 1e6} million cells.`);
    }
    if (value !== null) {
      if (rowIndex >= this.rowCount) this.rowCount = rowIndex + 1;
      if (column >= this.columnCount) this.columnCount = column + 1;
    }

    const { columns, values, styles } =
      rowIndex === this.latestIndex ? this.latestRow! : this.turnTo(rowIndex);
    const end = columns.length;
    if (end === 0 || columns[end - 1]! < column) {
      columns.push(column);
      values.push(value);
      styles.push(style);
      return;
    }
    const at = firstAtLeast(columns, column);
    const replaced = columns[at] === column ? 1 : 0;
    columns.splice(at, replaced, column);
    values.splice(at, replaced, value);
    styles.splice(at, replaced, style);
  }

  /** Defaults too small to read are ignored: they hide the unused part of a sheet, which is not drawn anyway. */
  setDefaultRowHeight(height: number): void {
    if (height >= 6) this.defaultRowHeight = Math.min(height, MAX_ROW_POINTS);
  }

  setDefaultColumnWidth(width: number): void {
    if (width >= 1) this.defaultColumnWidth = Math.min(width, MAX_COLUMN_DIGITS);
  }

  /** The default width, given without margins. */
  setBaseColumnWidth(digits: number): void {
    if (digits > 0) this.setDefaultColumnWidth(digits + COLUMN_PADDING);
  }

  setRowHeight(rowIndex: number, height: number, fixed: boolean): void {
    if (!(height >= 0)) return;
    const row = this.row(rowIndex);
    row.height = Math.min(height, MAX_ROW_POINTS);
    row.fixedHeight = fixed;
  }

  setColumnWidths(first: number, last: number, width: number): void {
    if (!(width >= 0)) return;
    const end = Math.min(last + 1, MAX_SHEET_COLUMNS);
    for (let column = Math.max(first, 0); column < end; column++) {
      this.columnWidths.set(column, Math.min(width, MAX_COLUMN_DIGITS));
    }
  }

  addMerge(range: CellRange): void {
    const bottom = Math.min(range.bottom, MAX_SHEET_ROWS - 1);
    const right = Math.min(range.right, MAX_SHEET_COLUMNS - 1);
    if (range.top > bottom || range.left > right) return;
    this.merges.push({ ...range, bottom, right });
    // A merge of whole rows or columns does not make the sheet that large.
    if (bottom < MAX_SHEET_ROWS - 1 && right < MAX_SHEET_COLUMNS - 1) this.reach(bottom, right);
  }

  addDrawing(drawing: Drawing): void {
    const { top, left, bottom, right } = drawing;
    if (!(top >= 0 && left >= 0 && top < bottom && left < right)) return;
    if (this.reach(Math.floor(bottom), Math.floor(right))) this.drawings.push(drawing);
  }

  /** A picture that is a cell's value. */
  setCellPicture(row: number, column: number, content: DrawingContent): void {
    if (this.reach(row, column))
      this.cellPictures.push({ top: row, left: column, bottom: row + 1, right: column + 1, content });
  }

  addStyleRule(rule: StyleRule): void {
    if (rule.ranges.length === 0 || this.ruleRangeCount > MAX_RULE_RANGES) return;
    this.ruleRangeCount += rule.ranges.length;
    this.styleRules.push(
      this.ruleRangeCount > MAX_RULE_RANGES ? { kind: 'undrawn', ranges: [WHOLE_SHEET] } : rule,
    );
  }

  addNote(note: Note): void {
    if (note.text && this.reach(note.row, note.column)) this.notes.push(note);
  }

  /** The sheet so far. It shares its rows with the builder, so rows that come later lie beyond its `rowCount`. */
  build(): Sheet {
    const { rows, rowCount, columnCount, defaultRowHeight, defaultColumnWidth, columnWidths, view } = this;
    return {
      rows,
      rowCount,
      columnCount,
      defaultRowHeight,
      defaultColumnWidth,
      columnWidths,
      view,
      merges: [...this.merges],
      drawings: [...this.placedCellPictures(), ...this.drawings],
      styleRules: [...this.styleRules],
      notes: [...this.notes],
      date1904: this.date1904,
    };
  }

  /** A picture fills its cell's whole merge. */
  private placedCellPictures(): Drawing[] {
    if (this.cellPictures.length === 0) return [];
    const merges = new Map(this.merges.map((merge) => [`${merge.top},${merge.left}`, merge]));
    return this.cellPictures.map((picture) => {
      const merge = merges.get(`${picture.top},${picture.left}`);
      return merge ? { ...picture, bottom: merge.bottom + 1, right: merge.right + 1 } : picture;
    });
  }

  /** Extends the sheet to a cell, unless that is outside Excel's grid. */
  private reach(row: number, column: number): boolean {
    if (!(row < MAX_SHEET_ROWS && column < MAX_SHEET_COLUMNS)) return false;
    this.rowCount = Math.max(this.rowCount, row + 1);
    this.columnCount = Math.max(this.columnCount, column + 1);
    return true;
  }

  private row(index: number): Row {
    if (!(index >= 0 && index < MAX_SHEET_ROWS)) throw damagedFile();
    return (this.rows[index] ??= {
      columns: [],
      values: [],
      styles: [],
      height: undefined,
      fixedHeight: false,
    });
  }

  /** Makes a row the current one. The previous row shares equal arrays with the row before it. */
  private turnTo(index: number): Row {
    const { earlierRow, latestRow } = this;
    const row = this.row(index);
    if (row.columns.length > 0) {
      // It was left once, so these may be another row's too.
      row.columns = row.columns.slice();
      row.styles = row.styles.slice();
    } else if (earlierRow && latestRow) {
      if (areAlike(earlierRow.columns, latestRow.columns)) latestRow.columns = earlierRow.columns;
      if (areAlike(earlierRow.styles, latestRow.styles)) latestRow.styles = earlierRow.styles;
    }
    this.earlierRow = latestRow;
    this.latestRow = row;
    this.latestIndex = index;
    return row;
  }
}
