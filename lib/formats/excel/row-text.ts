import type { CellDisplay } from './display';
import type { Row, Sheet } from './model';

/** From here on, "General" shows 1.23457E+11 for a number that people search by its digits, such as a barcode. */
const LEAST_ABBREVIATED = 1e11;

/** Gives a function for a row's texts on one line each, by column, with holes. Hidden columns have none. */
export function rowFieldsOf(sheet: Sheet, display: CellDisplay, forPrinting = false): (row: Row) => string[] {
  let visible = 0;
  const fieldOfColumn = Array.from({ length: sheet.columnCount }, (_, column) =>
    sheet.columnWidths.get(column) === 0 ? undefined : forPrinting ? visible++ : column,
  );
  return (row) => {
    const fields: string[] = [];
    for (let cell = 0; cell < row.columns.length; cell++) {
      const field = fieldOfColumn[row.columns[cell]!];
      if (field === undefined) continue;
      const value = row.values[cell]!;
      const style = row.styles[cell]!;
      const isSpelledOut = !forPrinting && typeof value === 'number' && value >= LEAST_ABBREVIATED;
      const text = isSpelledOut ? display.fullText(value, style) : display.text(value, style);
      if (text) fields[field] = text.replace(/[\t\r\n]+/g, ' ');
    }
    return fields;
  };
}
