import { MAX_HTML_SHEET_ITEMS, MAX_SHEETS } from '@/constants/excel-limits';
import { webPage } from '@/lib/formats/content';
import { isCertainlyData, isDataTable } from '@/lib/formats/exports/page-signs';
import { HtmlReader } from '@/lib/formats/html/html-reader';
import { isSignInOrErrorPage } from '@/lib/formats/html/sign-in';
import { openWebFile, type WebPart } from '@/lib/formats/html/web-file';
import { CannotOpenError } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { OnPreview, Workbook } from '../model';
import { previewer } from '../preview';
import { type StoredSheet, workbookOf } from '../workbook';
import { HtmlSheet } from './html-sheet';

/** A table with this many rows is data, and is written before the page ends. */
const LONG_TABLE_ROWS = 60;

async function readPage(reader: HtmlReader, work: Work, onPreview?: OnPreview) {
  const sheet = new HtmlSheet();
  const offerPreview = previewer(sheet.builder, Infinity, onPreview);
  let isLong = false;
  // The step that found the first table may have read a screenful, so each turn looks before it reads on.
  for (; ; reader.step()) {
    const { openTables, openRows, page } = reader;
    const innermostLong = openTables.findLastIndex(({ rows }) => rows.length >= LONG_TABLE_ROWS);
    if (innermostLong >= 0 || page.blocks.length >= 10 * LONG_TABLE_ROWS) {
      isLong = true;
      sheet.take(
        page.blocks,
        new Map(
          openTables.map((table, depth) => [table, depth < innermostLong ? openRows[depth] : undefined]),
        ),
      );
      await offerPreview();
    }
    if (reader.isDone) break;
    if (!work.pacer.due) continue;
    work.onProgress?.(reader.progress);
    await work.pacer.yieldIfDue();
  }
  const isMessage = !isLong && isSignInOrErrorPage(reader.page);
  sheet.take(reader.page.blocks);
  const { filledCells } = sheet;
  const isFromExcel = reader.page.sheets.length > 0 && filledCells.some((count) => count > 0);
  const hasData = isFromExcel || isCertainlyData(filledCells) || (!isMessage && isDataTable(filledCells));
  return { sheet: sheet.builder.build(), hasData };
}

/** A web page or web archive with tables. */
export async function readHtmlWorkbook(bytes: Uint8Array, work: Work): Promise<Workbook> {
  const file = openWebFile(bytes);
  const readerOf = (part: WebPart) => new HtmlReader(file, part, MAX_HTML_SHEET_ITEMS);
  let started: HtmlReader | undefined = readerOf(file.main);
  const { page } = started;
  // Excel names its sheets in the page's head.
  while (!started.isDone && page.blocks.length === 0) {
    started.step();
    await work.pacer.yieldIfDue();
  }

  if (page.sheets.length > MAX_SHEETS) throw new CannotOpenError(`It has more than ${MAX_SHEETS} sheets.`);
  if (page.sheets.some(({ source }) => source)) {
    const sheets = page.sheets.map(({ name, source }): StoredSheet => ({
      name,
      hidden: false,
      async read(sheetWork, onPreview) {
        const part = file.find(source ?? '');
        if (!part) throw new CannotOpenError('Its cells were saved in a folder beside it, not in this file.');
        return (await readPage(readerOf(part), sheetWork, onPreview)).sheet;
      },
    }));
    return workbookOf(sheets, 0);
  }

  const read: StoredSheet['read'] = async (sheetWork, onPreview) => {
    const reader = started ?? readerOf(file.main);
    started = undefined;
    const { sheet, hasData } = await readPage(reader, sheetWork, onPreview);
    if (!hasData) throw webPage();
    return sheet;
  };
  return workbookOf([{ name: page.sheets[0]?.name || 'Sheet1', hidden: false, read }], 0);
}
