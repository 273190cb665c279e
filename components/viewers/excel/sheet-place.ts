import type { PositionIn } from '@/components/viewers/reading-position';
import type { SheetPassage } from '@/lib/extract/excel';
import type { Match } from '@/lib/find/search-document';
import type { Workbook } from '@/lib/formats/excel/model';

/** The first row and column that scroll and are in sight, with their fractions. */
export interface SheetPlace {
  row: number;
  column: number;
}

export const SHEET_START: SheetPlace = { row: 0, column: 0 };

/** A new object each time that Find goes to a match, even the same one. */
export interface Landing {
  match: Match<SheetPassage>;
}

/** The sheet that a stored position means. Sheets may have been added, moved or deleted since. */
export function sheetAt({ sheets }: Workbook, position: PositionIn<'cell'> | undefined): number | undefined {
  if (!position || sheets[position.sheet]?.name === position.sheetName) return position?.sheet;
  const index = sheets.findIndex(({ name }) => name === position.sheetName);
  return index < 0 ? undefined : index;
}

/** A match in one of the first rows is in sight from the top. Further down, a few rows stay above it. */
const TOP_ROWS = 8;
const ROWS_ABOVE_MATCH = 2;

/** A search result has no fraction. It opens with its row's labels in sight, and Find scrolls across if need be. */
export function placeOf({ row, column, fraction }: PositionIn<'cell'>): SheetPlace {
  if (fraction !== undefined) return { row: row + fraction, column };
  return { row: row < TOP_ROWS ? 0 : row - ROWS_ABOVE_MATCH, column: 0 };
}

export const positionOf = (
  sheet: number,
  sheetName: string,
  { row, column }: SheetPlace,
): PositionIn<'cell'> => ({
  kind: 'cell',
  sheet,
  sheetName,
  row: Math.floor(row),
  column: Math.round(column),
  fraction: row % 1,
});
