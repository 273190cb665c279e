import { damagedFile } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';
import type { Work } from '@/lib/utils/pacer';

import { CHART_SHEET_EDGES, chartContent } from '../drawings';
import type { OnPreview, Sheet } from '../model';
import { previewer } from '../preview';
import { SheetBuilder } from '../sheet-builder';
import type { XlsBook } from './book';
import { cellReader } from './cells';
import { readXlsChart } from './charts/read-chart';
import { type ChartRecords, readChartRecords } from './charts/tree';
import { styleRuleReader } from './conditional-formats';
import { SheetObjects } from './objects';
import { BOF, EOF, readRange, Records } from './records';

const PANE = 0x0041;
const DEFCOLWIDTH = 0x0055;
const COLINFO = 0x007d;
const STANDARDWIDTH = 0x0099;
const MERGECELLS = 0x00e5;
const ROW = 0x0208;
const DEFAULTROWHEIGHT = 0x0225;
const WINDOW2 = 0x023e;

const CHART_SHEET = 0x20;
const TWIPS_PER_POINT = 20;
const WIDTH_UNITS_PER_DIGIT = 256;
const BYTES_PER_CLOCK_CHECK = 4096;

function readRow(record: Records, sheet: SheetBuilder): void {
  const row = record.uint16();
  const twips = record.skip(4).uint16();
  const flags = record.skip(4).uint16();
  const hasDefaultHeight = twips === 0 || twips & 0x8000;
  if (flags & 0x20) sheet.setRowHeight(row, 0, true);
  else if (!hasDefaultHeight) sheet.setRowHeight(row, twips / TWIPS_PER_POINT, (flags & 0x40) !== 0);
}

function readColumns(record: Records, sheet: SheetBuilder): void {
  const [first, last, width] = [record.uint16(), record.uint16(), record.uint16()];
  const isHidden = record.skip(2).uint8() & 1;
  sheet.setColumnWidths(first, last, isHidden ? 0 : width / WIDTH_UNITS_PER_DIGIT);
}

function readMerges(record: Records, sheet: SheetBuilder): void {
  for (record.skip(2); record.left >= 8;) sheet.addMerge(readRange(record));
}

function layoutReader(record: Records, sheet: SheetBuilder): () => void {
  let isFrozen = false;
  return () => {
    switch (record.type) {
      case ROW:
        return readRow(record, sheet);
      case COLINFO:
        return readColumns(record, sheet);
      case MERGECELLS:
        return readMerges(record, sheet);
      case DEFAULTROWHEIGHT:
        return sheet.setDefaultRowHeight(record.skip(2).uint16() / TWIPS_PER_POINT);
      case DEFCOLWIDTH:
        return sheet.setBaseColumnWidth(record.uint16());
      case STANDARDWIDTH:
        return sheet.setDefaultColumnWidth(record.uint16() / WIDTH_UNITS_PER_DIGIT);
      case WINDOW2: {
        const flags = record.uint16();
        sheet.view.gridLines = (flags & 0x02) !== 0;
        sheet.view.rightToLeft = (flags & 0x40) !== 0;
        isFrozen = (flags & 0x08) !== 0;
        return;
      }
      case PANE:
        if (!isFrozen) return;
        sheet.view.frozenColumns = record.uint16();
        sheet.view.frozenRows = record.uint16();
    }
  };
}

async function readRecords(book: XlsBook, index: number, work: Work, onPreview?: OnPreview) {
  const { start, end } = book.boundsOf(index)!;
  const sheet = new SheetBuilder(book.date1904);
  const objects = new SheetObjects();
  const record = new Records(book.stream, start, book.encoding);
  if (record.next() !== BOF) throw damagedFile();
  if (record.skip(2).uint16() === CHART_SHEET) return { sheet, objects, ownChart: readChartRecords(record) };

  const readCells = cellReader(record, sheet, book);
  const readLayout = layoutReader(record, sheet);
  const readStyleRule = styleRuleReader(record, sheet, book.palette);
  const offerPreview = previewer(sheet, end - start, onPreview);
  let checkedAt = start;
  while (record.next() !== EOF) {
    // An embedded chart has records of its own, with cells that must not land on the sheet.
    if (record.type === BOF) objects.addChart(readChartRecords(record));
    else if (!readCells() && !objects.read(record)) {
      readLayout();
      readStyleRule();
    }
    if (record.position - checkedAt < BYTES_PER_CLOCK_CHECK) continue;
    checkedAt = record.position;
    offerPreview();
    if (!work.pacer.due) continue;
    work.onProgress?.((checkedAt - start) / (Math.max(end, checkedAt) - start));
    await work.pacer.yieldIfDue();
  }
  return { sheet, objects };
}

/** `index` counts hidden sheets too. */
export async function readWorksheet(
  book: XlsBook,
  index: number,
  work: Work,
  onPreview?: OnPreview,
): Promise<Sheet> {
  const { sheet, objects, ownChart } = await readRecords(book, index, work, onPreview);
  const sheetAt = memoize(async (wanted: number) => {
    if (wanted === index) return sheet.build();
    return book.boundsOf(wanted) && (await readRecords(book, wanted, { pacer: work.pacer })).sheet.build();
  });
  const readChart = (records: ChartRecords) => readXlsChart(records, book, sheetAt, work.pacer);
  if (ownChart) sheet.view.gridLines = false;
  if (ownChart) sheet.addDrawing({ ...CHART_SHEET_EDGES, content: chartContent(await readChart(ownChart)) });
  await objects.addTo(sheet, book.picture, readChart);
  return sheet.build();
}
