import { prepareChartLines } from '@/lib/formats/charts/chart-text';
import { cellName } from '@/lib/formats/excel/cell-address';
import { CellDisplay } from '@/lib/formats/excel/display';
import { drawingText } from '@/lib/formats/excel/drawings';
import type { Sheet, Workbook } from '@/lib/formats/excel/model';
import { readExcel } from '@/lib/formats/excel/read-excel';
import { rowFieldsOf } from '@/lib/formats/excel/row-text';
import { CANNOT_OPEN_SHEET } from '@/lib/formats/excel/workbook';
import { CannotOpenError } from '@/lib/utils/errors';
import { progressStep } from '@/lib/utils/progress';

import { type Extraction, type ExtractOptions, type Extractor, inBatches } from './extraction';
import { loadOfficeFile, statedProperties } from './office-file';
import type { Passage, Place } from './passage';

type CellPlace = Extract<Place, { kind: 'cell' }>;
type PlaceOf = (row: number, column: number) => CellPlace;

export interface SheetPassage extends Passage {
  place: CellPlace;
  /** Absent for a row of cells. */
  floating?: 'drawing' | 'note';
}

/** A passage for each visible row that has values. */
function* rowPassages(
  sheet: Sheet,
  placeOf: PlaceOf,
  { forPrinting, region }: ExtractOptions,
): Generator<SheetPassage> {
  const fieldsOf = rowFieldsOf(sheet, new CellDisplay(sheet, region), forPrinting);
  for (let index = 0; index < sheet.rowCount; index++) {
    const row = sheet.rows[index];
    if (!row || row.height === 0) continue;
    const fields = fieldsOf(row);
    if (fields.length > 0) yield { text: fields.join('\t'), place: placeOf(index, 0) };
  }
}

/** A loaded sheet's rows, then its drawings and notes. */
function* sheetPassages(sheet: Sheet, placeOf: PlaceOf, options: ExtractOptions): Generator<SheetPassage> {
  yield* rowPassages(sheet, placeOf, options);
  for (const drawing of sheet.drawings) {
    const text = (options.forPrinting || drawing.content.kind !== 'placeholder') && drawingText(drawing);
    if (text)
      yield { text, place: placeOf(Math.floor(drawing.top), Math.floor(drawing.left)), floating: 'drawing' };
  }
  for (const { row, column, text } of sheet.notes) {
    const label = options.forPrinting ? `Note on ${cellName(row, column)}: ` : '';
    yield { text: label + text, place: placeOf(row, column), floating: 'note' };
  }
}

/** Each sheet's name, rows, drawings and notes. Fails only if no sheet can be read. */
export async function* workbookPassages({ sheets }: Workbook, options: ExtractOptions): Extraction {
  let failures = 0;
  for (const [index, { name, read }] of sheets.entries()) {
    const placeOf: PlaceOf = (row, column) => ({ kind: 'cell', sheet: index, sheetName: name, row, column });
    await options.pacer.yieldIfDue();
    const sheet = await read(progressStep(options, index, sheets.length)).catch((error: unknown) => {
      if (!(error instanceof CannotOpenError) || ++failures === sheets.length) throw error;
      return error;
    });
    const place = placeOf(0, 0);
    yield [{ text: name, place, role: 'sheet-name' }];
    if (sheet instanceof CannotOpenError) {
      if (options.forPrinting) yield [{ text: `[${CANNOT_OPEN_SHEET}. ${sheet.reason}]`, place }];
      continue;
    }
    for (const { content } of sheet.drawings)
      if (content.kind === 'chart') await prepareChartLines(content.chart, options.pacer);
    yield* inBatches(sheetPassages(sheet, placeOf, options), options);
  }
}

export const extract: Extractor = async function* (source, format, work) {
  const file = await loadOfficeFile(source, format, work);
  const workbook = await readExcel(
    file,
    format,
    { pacer: work.pacer },
    work.forPrinting ? 'everything' : 'words',
  );
  work.onProperties?.({ title: statedProperties(file).title, pageCount: null });
  yield* workbookPassages(workbook, work);
};
