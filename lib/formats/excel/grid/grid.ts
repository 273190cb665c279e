import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@/constants/excel-limits';
import { clamp } from '@/lib/utils/clamp';
import type { Pacer } from '@/lib/utils/pacer';

import { CellDisplay } from '../display';
import {
  type CellRange,
  type CellStyle,
  type CellValue,
  MAX_ROW_POINTS,
  PLAIN_FONT,
  PLAIN_STYLE,
  type Sheet,
} from '../model';
import type { Region } from '../region';
import { firstAtLeast } from '../sorted';
import { Axis } from './axis';
import { Merges } from './merges';
import { DP_PER_DIGIT, DP_PER_POINT, heightNeeded } from './metrics';

/** Empty cells past the used ones, so that a small sheet fills the screen and long text has room to spill. */
const LEAST_ROWS = 80;
const SPARE_ROWS = 4;
const SPARE_COLUMNS = 14;

/** A sheet laid out in dp, at 100% zoom. */
export interface Grid {
  sheet: Sheet;
  display: CellDisplay;
  rows: Axis;
  columns: Axis;
  merges: Merges;
  /** Their texts by row, then by column. */
  notes: ReadonlyMap<number, ReadonlyMap<number, string>>;
}

export interface Cell {
  value: CellValue;
  style: CellStyle;
}

export function cellAt({ sheet }: Grid, rowIndex: number, column: number): Cell {
  const row = sheet.rows[rowIndex];
  const at = row ? firstAtLeast(row.columns, column) : 0;
  if (row?.columns[at] !== column) return { value: null, style: PLAIN_STYLE };
  return { value: row.values[at]!, style: row.styles[at]! };
}

export const noteAt = ({ notes }: Grid, row: number, column: number) => notes.get(row)?.get(column);

export const rangeOf = (row: number, column: number): CellRange => ({
  top: row,
  bottom: row,
  left: column,
  right: column,
});

/** Libraries store no heights, and those that Excel fitted suit its own font, so rows are fitted here. */
function rowHeight(sheet: Sheet, index: number, columns: Axis, merges: Merges): number {
  const row = sheet.rows[index];
  let height = (row?.height ?? sheet.defaultRowHeight) * DP_PER_POINT;
  if (!row || row.fixedHeight || height === 0) return height;
  const { values, styles } = row;
  for (let at = 0; at < styles.length; at++) {
    const style = styles[at]!;
    if ((!style.wrap && style.font.size <= PLAIN_FONT.size) || values[at] === null) continue;
    const [value, column] = [values[at], row.columns[at]!];
    const width = columns.size(column);
    const needed = width > 0 ? heightNeeded(typeof value === 'string' ? value : '', style, width) : 0;
    if (needed > height && !merges.at(index, column))
      height = Math.min(needed, MAX_ROW_POINTS * DP_PER_POINT);
  }
  return height;
}

export async function layOut(sheet: Sheet, pacer: Pacer, region?: Region): Promise<Grid> {
  const rowCount = clamp(sheet.rowCount + SPARE_ROWS, LEAST_ROWS, MAX_SHEET_ROWS);
  const columnCount = Math.min(sheet.columnCount + SPARE_COLUMNS, MAX_SHEET_COLUMNS);
  const merges = new Merges();
  await pacer.each(sheet.merges, (merge) => merges.add(merge, rowCount));
  const notes = new Map<number, Map<number, string>>();
  await pacer.each(sheet.notes, ({ row, column, text }) =>
    notes.set(row, (notes.get(row) ?? new Map()).set(column, text)),
  );

  const widthOf = (column: number) =>
    (sheet.columnWidths.get(column) ?? sheet.defaultColumnWidth) * DP_PER_DIGIT;
  const columns = await Axis.measure(columnCount, widthOf, pacer);
  const rows = await Axis.measure(rowCount, (row) => rowHeight(sheet, row, columns, merges), pacer);
  return { sheet, display: new CellDisplay(sheet, region), rows, columns, merges, notes };
}
