import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { streamXml, type XmlPlan } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/utils/pacer';

import { parseRange } from '../cell-address';
import type { Sheet } from '../model';
import { previewer } from '../preview';
import { type SharedTables, SheetBuilder } from '../sheet-builder';
import { readDrawings } from './drawings';
import { readNotes } from './notes';
import { RowReader } from './rows';

const WORKSHEET: XmlPlan = {
  names: ['sheetViews', 'sheetFormatPr', 'col'],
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

export async function readWorksheet(
  file: OfficePackage,
  part: string,
  shared: SharedTables,
  work: Work,
  onPreview?: (top: Sheet) => void,
): Promise<Sheet> {
  const sheet = new SheetBuilder(shared.date1904);
  const rows = new RowReader(sheet, shared);
  const offerPreview = previewer(sheet, file.sizeOf(part), onPreview);
  await streamXml(file, part, WORKSHEET, work, {
    add: (element) => readLayout(element, sheet),
    addItems(xml, list) {
      if (list === 'mergeCells') return readMerges(xml, sheet);
      rows.read(xml);
      offerPreview();
    },
  });

  for (const note of await readNotes(file, part, work)) sheet.addNote(note);
  for (const drawing of await readDrawings(file, part, sheet.build(), work)) sheet.addDrawing(drawing);
  return sheet.build();
}
