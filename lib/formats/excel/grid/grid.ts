import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@/constants/excel-limits';

import { CellDisplay } from '../display';
import {
  type CellRange,
  type CellStyle,
  type CellValue,
  type Note,
  PLAIN_FONT,
  PLAIN_STYLE,
  type Row,
  type Sheet,
} from '../model';
import { firstAtLeast } from '../sorted';
import { Axis, type Span } from './axis';
import { DP_PER_DIGIT, DP_PER_POINT, heightNeeded } from './metrics';

/** Empty cells past the used ones, so that a small sheet fills the screen and long text has room to spill. */
const LEAST_ROWS = 80;
const SPARE_ROWS = 4;
const SPARE_COLUMNS = 14;
const TALLEST_ROW = 409.5 * DP_PER_POINT;
const ROWS_PER_BAND = 64;

export interface Cell {
  value: CellValue;
  style: CellStyle;
}

function listIn<Item>(lists: Map<number, Item[]>, key: number): Item[] {
  if (!lists.has(key)) lists.set(key, []);
  return lists.get(key)!;
}

/** A sheet laid out in dp, at 100% zoom. */
export class Grid {
  readonly sheet: Sheet;
  readonly display: CellDisplay;
  readonly rows: Axis;
  readonly columns: Axis;
  private readonly mergesByBand = new Map<number, CellRange[]>();
  private readonly notesByRow = new Map<number, Note[]>();

  constructor(sheet: Sheet, shortDate?: string) {
    this.sheet = sheet;
    this.display = new CellDisplay(sheet, shortDate);
    const rowCount = Math.min(Math.max(sheet.rowCount + SPARE_ROWS, LEAST_ROWS), MAX_SHEET_ROWS);
    for (const merge of sheet.merges) {
      const lastBand = Math.min(merge.bottom, rowCount) / ROWS_PER_BAND;
      for (let band = Math.floor(merge.top / ROWS_PER_BAND); band <= lastBand; band++) {
        listIn(this.mergesByBand, band).push(merge);
      }
    }
    for (const note of sheet.notes) listIn(this.notesByRow, note.row).push(note);

    this.columns = new Axis(Math.min(sheet.columnCount + SPARE_COLUMNS, MAX_SHEET_COLUMNS), (column) =>
      Math.round((sheet.columnWidths.get(column) ?? sheet.defaultColumnWidth) * DP_PER_DIGIT),
    );
    this.rows = new Axis(rowCount, (index) => Math.round(this.rowHeight(index, sheet.rows.get(index))));
  }

  cell(rowIndex: number, column: number): Cell {
    const row = this.sheet.rows.get(rowIndex);
    const at = row ? firstAtLeast(row.columns, column) : 0;
    if (row?.columns[at] !== column) return { value: null, style: PLAIN_STYLE };
    return { value: row.values[at]!, style: row.styles[at]! };
  }

  notesIn(row: number): readonly Note[] {
    return this.notesByRow.get(row) ?? [];
  }

  note(row: number, column: number): string | undefined {
    return this.notesIn(row).find((note) => note.column === column)?.text;
  }

  mergesIn(row: number): CellRange[] {
    const band = this.mergesByBand.get(Math.floor(row / ROWS_PER_BAND)) ?? [];
    return band.filter((merge) => merge.top <= row && row <= merge.bottom);
  }

  mergeAt(row: number, column: number): CellRange | undefined {
    return this.mergesIn(row).find(({ left, right }) => left <= column && column <= right);
  }

  /** The cell itself, or the merge that it is part of. */
  rangeAt(row: number, column: number): CellRange {
    return this.mergeAt(row, column) ?? { top: row, bottom: row, left: column, right: column };
  }

  mergesAcross(rows: readonly number[], [left, right]: Span): CellRange[] {
    const merges = new Set(rows.flatMap((row) => this.mergesIn(row)));
    return [...merges].filter((merge) => merge.left <= right && merge.right >= left);
  }

  /** Libraries store no heights, and those that Excel fitted suit its own font, so rows are fitted here. */
  private rowHeight(index: number, row: Row | undefined): number {
    let height = (row?.height ?? this.sheet.defaultRowHeight) * DP_PER_POINT;
    if (!row || row.fixedHeight || height === 0) return height;
    const { columns, values, styles } = row;
    for (let at = 0; at < styles.length; at++) {
      const style = styles[at]!;
      if ((!style.wrap && style.font.size <= PLAIN_FONT.size) || values[at] === null) continue;
      const [value, column] = [values[at], columns[at]!];
      const width = this.columns.size(column);
      const needed = width > 0 ? heightNeeded(typeof value === 'string' ? value : '', style, width) : 0;
      if (needed > height && !this.mergeAt(index, column)) height = Math.min(needed, TALLEST_ROW);
    }
    return height;
  }
}
