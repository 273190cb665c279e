import type { CellDisplay } from './display';
import type { Row, Sheet } from './model';

/** Gives a function for a row's texts on one line each, by column, with holes. Hidden columns have none. */
export function rowFieldsOf(sheet: Sheet, display: CellDisplay, skipsHidden = false): (row: Row) => string[] {
  let visible = 0;
  const fieldOfColumn = Array.from({ length: sheet.columnCount }, (_, column) =>
    sheet.columnWidths.get(column) === 0 ? undefined : skipsHidden ? visible++ : column,
  );
  return (row) => {
    const fields: string[] = [];
    for (let cell = 0; cell < row.columns.length; cell++) {
      const field = fieldOfColumn[row.columns[cell]!];
      if (field === undefined) continue;
      const text = display.text(row.values[cell]!, row.styles[cell]!);
      if (text) fields[field] = text.replace(/[\t\r\n]+/g, ' ');
    }
    return fields;
  };
}
