import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@/constants/excel-limits';
import { clamp } from '@/lib/utils/clamp';
import type { Pacer } from '@/lib/utils/pacer';

import { type Cell, storedCell } from '../cells';
import { CellDisplay } from '../display';
import { type CellRange, MAX_ROW_POINTS, PLAIN_FONT, type Sheet } from '../model';
import type { Region } from '../region';
import { CellStyles } from '../rules/cell-styles';
import { Axis } from './axis';
import { fitFrozenColumns } from './frozen';
import { Merges } from './merges';
import { DP_PER_DIGIT, DP_PER_POINT, heightNeeded } from './metrics';

/** Empty cells past the used ones, so that a small sheet fills the screen and long text has room to spill. */
const LEAST_ROWS = 80;
const SPARE_ROWS = 4;
const SPARE_COLUMNS = 14;
/** In dp. Rows are tall enough for frozen columns that are narrowed to suit this screen. */
const PHONE_WIDTH = 360;

/** A sheet laid out in dp, at 100% zoom. */
export interface Grid {
  sheet: Sheet;
  display: CellDisplay;
  styles: CellStyles;
  rows: Axis;
  columns: Axis;
  frozenColumns: number;
  merges: Merges;
  /** Their texts by row, then by column. */
  notes: ReadonlyMap<number, ReadonlyMap<number, string>>;
}

/** With the style that it is drawn in. */
export function cellAt({ sheet, styles }: Grid, row: number, column: number): Cell {
  const cell = storedCell(sheet, row, column);
  return { value: cell.value, style: styles.inRow(row)?.(column, cell) ?? cell.style };
}

export const noteAt = ({ notes }: Grid, row: number, column: number) => notes.get(row)?.get(column);

export const rangeOf = (row: number, column: number): CellRange => ({
  top: row,
  bottom: row,
  left: column,
  right: column,
});

/** Libraries store no heights, and those that Excel fitted suit its own font, so rows are fitted here. */
function rowHeight(
  sheet: Sheet,
  index: number,
  { columns, merges, display }: Pick<Grid, 'columns' | 'merges' | 'display'>,
): number {
  const row = sheet.rows[index];
  let height = (row?.height ?? sheet.defaultRowHeight) * DP_PER_POINT;
  if (!row || row.fixedHeight || height === 0) return height;
  const { values, styles } = row;
  for (let at = 0; at < styles.length; at++) {
    const style = styles[at]!;
    if ((!style.wrap && style.font.size <= PLAIN_FONT.size && !style.rotation) || values[at] === null)
      continue;
    const [value, column] = [values[at]!, row.columns[at]!];
    const text = typeof value === 'string' ? value : style.rotation ? display.text(value, style) : '';
    const width = columns.size(column);
    let needed = width > 0 ? heightNeeded(text, style, width) : 0;
    if (needed <= height) continue;
    const merge = merges.at(index, column);
    if (merge && (merge.top < merge.bottom || merge.left < column)) continue;
    if (merge) needed = heightNeeded(text, style, columns.size(column, merge.right));
    height = clamp(needed, height, MAX_ROW_POINTS * DP_PER_POINT);
  }
  return height;
}

/** For one screen width, in dp at the current zoom. */
export function withFrozenColumnsFitted(grid: Grid, screenWidth: number): Grid {
  const { columns, frozenCount } = fitFrozenColumns(grid.columns, grid.frozenColumns, screenWidth);
  return columns === grid.columns && frozenCount === grid.frozenColumns
    ? grid
    : { ...grid, columns, frozenColumns: frozenCount };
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
  const display = new CellDisplay(sheet, region);
  const { frozenColumns } = sheet.view;
  const narrowed = {
    columns: fitFrozenColumns(columns, frozenColumns, PHONE_WIDTH).columns,
    merges,
    display,
  };
  const rows = await Axis.measure(rowCount, (row) => rowHeight(sheet, row, narrowed), pacer);
  const styles = await CellStyles.of(sheet, pacer);
  return { sheet, display, styles, rows, columns, frozenColumns, merges, notes };
}
