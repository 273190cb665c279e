import { MAX_RULE_RANGES } from '@/constants/excel-limits';
import { streamXml, type XmlPlan } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';
import type { Work } from '@/lib/utils/pacer';

import { parseRange } from '../cell-address';
import type { OnPreview, Sheet } from '../model';
import { previewer } from '../preview';
import { SheetBuilder } from '../sheet-builder';
import type { XlsxBook } from './book';
import { readSheetChart } from './charts';
import { conditionalRules } from './conditional-formats';
import { readDrawings } from './drawings';
import { readNotes } from './notes';
import { readObjectPreviews } from './object-previews';
import { RowReader } from './rows';
import { readTables } from './tables';

const WORKSHEET: XmlPlan = {
  names: ['sheetViews', 'sheetFormatPr', 'col', 'conditionalFormatting'],
  lists: { sheetData: 'row', mergeCells: 'mergeCell' },
};
const MERGE = /<mergeCell\s+ref\s*=\s*["']([^"']*)/g;

function readView(view: XmlElement | undefined, sheet: SheetBuilder): void {
  sheet.view.rightToLeft = booleanAttribute(view, 'rightToLeft') ?? false;
  sheet.view.gridLines = booleanAttribute(view, 'showGridLines') ?? true;
  const pane = child(view, 'pane');
  if (attribute(pane, 'state')?.startsWith('frozen')) {
    sheet.view.frozenColumns = Math.floor(numberAttribute(pane, 'xSplit') ?? 0);
    sheet.view.frozenRows = Math.floor(numberAttribute(pane, 'ySplit') ?? 0);
  }
}

function readLayout(element: XmlElement, sheet: SheetBuilder): void {
  if (element.tagName === 'sheetViews') readView(child(element, 'sheetView'), sheet);
  else if (element.tagName === 'sheetFormatPr') {
    sheet.setDefaultRowHeight(numberAttribute(element, 'defaultRowHeight') ?? 0);
    sheet.setBaseColumnWidth(numberAttribute(element, 'baseColWidth') ?? 0);
    sheet.setDefaultColumnWidth(numberAttribute(element, 'defaultColWidth') ?? 0);
  } else {
    const width = booleanAttribute(element, 'hidden') ? 0 : numberAttribute(element, 'width');
    const [first = 0, last = first] = ['min', 'max'].map((end) => numberAttribute(element, end));
    if (width !== undefined) sheet.setColumnWidths(first - 1, last - 1, width);
  }
}

function readMerges(xml: string, sheet: SheetBuilder): void {
  for (const merge of xml.matchAll(MERGE)) {
    const range = parseRange(merge[1]!);
    if (range) sheet.addMerge(range);
  }
}

async function readCells(book: XlsxBook, part: string, work: Work, onPreview?: OnPreview) {
  const sheet = new SheetBuilder(book.date1904);
  const rows = new RowReader(sheet, book);
  const formats: XmlElement[] = [];
  const offerPreview = previewer(sheet, book.file.sizeOf(part), onPreview);
  const isDrawn = book.detail === 'everything';
  for (const table of isDrawn ? await readTables(book, part, work) : []) sheet.addStyleRule(table);
  await streamXml(book.file, part, WORKSHEET, work, {
    add(element) {
      if (element.tagName !== 'conditionalFormatting') readLayout(element, sheet);
      else if (isDrawn && formats.length <= MAX_RULE_RANGES) formats.push(element);
    },
    addItems(xml, list) {
      if (list === 'mergeCells') return readMerges(xml, sheet);
      rows.read(xml);
      offerPreview();
    },
  });
  for (const rule of await conditionalRules(formats, book, work)) sheet.addStyleRule(rule);
  return sheet;
}

/** `own` is the worksheet that the drawings lie over. */
async function withDrawings(book: XlsxBook, part: string, work: Work, own?: SheetBuilder): Promise<Sheet> {
  const cells = own?.build();
  const sheetNamed = memoize(async (name: string) => {
    const wanted = book.partOfSheet(name);
    if (wanted === part || !wanted) return wanted ? cells : undefined;
    return (await readCells(book, wanted, { pacer: work.pacer })).build();
  });
  const sheet = own ?? new SheetBuilder(false);
  if (!own) sheet.view.gridLines = false;
  const readChartAt = (chartPart: string) => readSheetChart(book, chartPart, sheetNamed, work.pacer);
  for (const drawing of await readDrawings(book.file, part, cells, readChartAt, work))
    sheet.addDrawing(drawing);
  return sheet.build();
}

export const readChartSheet = (book: XlsxBook, part: string, work: Work) => withDrawings(book, part, work);

export async function readWorksheet(
  book: XlsxBook,
  part: string,
  work: Work,
  onPreview?: OnPreview,
): Promise<Sheet> {
  const sheet = await readCells(book, part, work, onPreview);
  for (const note of await readNotes(book.file, part, work)) sheet.addNote(note);
  if (book.detail === 'everything')
    for (const preview of readObjectPreviews(book.file, part, sheet.build())) sheet.addDrawing(preview);
  return withDrawings(book, part, work, sheet);
}
