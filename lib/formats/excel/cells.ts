import { type CellStyle, type CellValue, PLAIN_STYLE, type Sheet } from './model';
import { firstAtLeast } from './sorted';

export interface Cell {
  value: CellValue;
  style: CellStyle;
}

export function storedCell({ rows }: Pick<Sheet, 'rows'>, rowIndex: number, column: number): Cell {
  const row = rows[rowIndex];
  const at = row ? firstAtLeast(row.columns, column) : 0;
  if (row?.columns[at] !== column) return { value: null, style: PLAIN_STYLE };
  return { value: row.values[at]!, style: row.styles[at]! };
}
