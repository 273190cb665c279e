import { MAX_CHART_VALUES } from '@/constants/graphics-limits';

import { type Cell, storedCell } from './cells';
import { CellDisplay } from './display';
import type { CellRange, Sheet } from './model';
import { UNITED_STATES } from './region';

/** A chart's labels are made before the phone's region is known, so its dates name their month. */
export const chartDisplay = (book: Pick<Sheet, 'date1904'>) =>
  new CellDisplay(book, { ...UNITED_STATES, shortDate: 'd mmm yyyy' });

/** The cells that a chart refers to, row by row. A range of whole columns or rows ends where the sheet does. */
export function cellsOfRange(sheet: Sheet, { top, left, bottom, right }: CellRange): Cell[] {
  const cells: Cell[] = [];
  const [lastRow, lastColumn] = [
    Math.min(bottom, sheet.rowCount - 1),
    Math.min(right, sheet.columnCount - 1),
  ];
  for (let row = top; row <= lastRow && cells.length <= MAX_CHART_VALUES; row++) {
    for (let column = left; column <= lastColumn; column++) cells.push(storedCell(sheet, row, column));
  }
  return cells;
}
