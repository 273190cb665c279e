import { isKind } from '@/lib/utils/errors';

import type { Sheet, Workbook } from './model';

/** Sheets that Find has read are kept while they hold fewer cells than this, in all. */
const MOST_KEPT_CELLS = 300_000;

/** The same workbook twice, so that Find does not parse a sheet again for each letter typed. */
export function shareSheets(workbook: Workbook): { onScreen: Workbook; forFind: Workbook } {
  const kept = new Map<number, Sheet>();
  let keptCells = 0;
  let shown: { index: number; reading: Promise<Sheet> } | undefined;

  const onScreen = workbook.sheets.map(({ name, read }, index): Workbook['sheets'][number] => ({
    name,
    read(work, onPreview) {
      shown = { index, reading: kept.has(index) ? Promise.resolve(kept.get(index)!) : read(work, onPreview) };
      return shown.reading;
    },
  }));

  const forFind = workbook.sheets.map(({ name, read }, index): Workbook['sheets'][number] => ({
    name,
    async read(work) {
      if (kept.has(index)) return kept.get(index)!;
      // The screen's own reading is cancelled when the user leaves its sheet.
      const readAgain = (error: unknown) => (isKind(error, 'cancelled') ? read(work) : Promise.reject(error));
      const sheet = await (shown?.index === index ? shown.reading.catch(readAgain) : read(work));
      const cells = sheet.rowCount * sheet.columnCount;
      const hasPictures = sheet.drawings.some(({ content }) => content.kind === 'picture');
      if (!hasPictures && keptCells + cells <= MOST_KEPT_CELLS) {
        keptCells += cells;
        kept.set(index, sheet);
      }
      return sheet;
    },
  }));
  return { onScreen: { ...workbook, sheets: onScreen }, forFind: { ...workbook, sheets: forFind } };
}
