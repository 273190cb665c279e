import { CannotOpenError } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { cellName } from './cell-address';
import { CellDisplay } from './display';
import { drawingText } from './drawings';
import type { Row, Sheet, Workbook } from './model';
import { CANNOT_OPEN_SHEET } from './workbook';

function rowText(row: Row, display: CellDisplay, places: readonly (number | undefined)[]): string {
  const fields: string[] = [];
  row.columns.forEach((column, index) => {
    const place = places[column];
    const text = display.text(row.values[index]!, row.styles[index]!);
    if (place !== undefined && text) fields[place] = text.replace(/[\t\r\n]+/g, ' ');
  });
  return fields.join('\t');
}

/** A line for each visible row that has values, then the text boxes, placeholders and notes. */
function sheetLines(sheet: Sheet): string[] {
  const display = new CellDisplay(sheet);
  let visible = 0;
  const places = Array.from({ length: sheet.columnCount }, (_, column) =>
    sheet.columnWidths.get(column) === 0 ? undefined : visible++,
  );
  return [
    ...sheet.rows.map((row) => row && row.height !== 0 && rowText(row, display, places)),
    ...sheet.drawings.map(drawingText),
    ...sheet.notes.map(({ row, column, text }) => `Note on ${cellName(row, column)}: ${text}`),
  ].filter((line): line is string => !!line);
}

/** Each sheet's name, then its cells as displayed, separated by tabs. Fails only if no sheet can be read. */
export async function workbookText(workbook: Workbook, work: Work): Promise<string> {
  const sheets: string[] = [];
  let failures = 0;
  for (const tab of workbook.sheets) {
    const lines = await tab.read(work).then(sheetLines, (error: unknown) => {
      if (!(error instanceof CannotOpenError) || ++failures === workbook.sheets.length) throw error;
      return [`[${CANNOT_OPEN_SHEET}. ${error.reason}]`];
    });
    sheets.push([tab.name, ...lines].join('\n'));
  }
  return sheets.join('\n\n');
}
