import type { OfficePackage } from '@/lib/formats/ooxml/package';
import {
  attribute,
  booleanAttribute,
  numberAttribute,
  parseXmlFragment,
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
import { streamItems } from './stream-items';

const MERGE = /<(?:[\w.-]+:)?mergeCell\s+ref\s*=\s*["']([^"']*)/g;

/** The opening tags of this name in XML that is not a whole document. */
function tagsNamed(name: string, xml: string): XmlElement[] {
  const tags = xml.match(new RegExp(`<(?:[\\w.-]+:)?${name}\\s[^<>]*>`, 'g')) ?? [];
  return parseXmlFragment(tags.map((tag) => tag.replace(/\/?>$/, '/>')).join(''));
}

function readLayout(head: string, sheet: SheetBuilder): void {
  const [view] = tagsNamed('sheetView', head);
  sheet.view.rightToLeft = booleanAttribute(view, 'rightToLeft') ?? false;
  sheet.view.gridLines = booleanAttribute(view, 'showGridLines') ?? true;
  const [pane] = tagsNamed('pane', head);
  if (attribute(pane, 'state')?.startsWith('frozen')) {
    sheet.view.frozenColumns = Math.floor(numberAttribute(pane, 'xSplit') ?? 0);
    sheet.view.frozenRows = Math.floor(numberAttribute(pane, 'ySplit') ?? 0);
  }

  const [defaults] = tagsNamed('sheetFormatPr', head);
  sheet.setDefaultRowHeight(numberAttribute(defaults, 'defaultRowHeight') ?? 0);
  sheet.setBaseColumnWidth(numberAttribute(defaults, 'baseColWidth') ?? 0);
  sheet.setDefaultColumnWidth(numberAttribute(defaults, 'defaultColWidth') ?? 0);

  for (const columns of tagsNamed('col', head)) {
    const width = booleanAttribute(columns, 'hidden') ? 0 : numberAttribute(columns, 'width');
    const [first = 0, last = first] = ['min', 'max'].map((end) => numberAttribute(columns, end));
    if (width !== undefined) sheet.setColumnWidths(first - 1, last - 1, width);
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
  const tail = await streamItems(file, part, work, {
    list: 'sheetData',
    item: 'row',
    onHead: (head) => readLayout(head, sheet),
    onItems(xml) {
      rows.read(xml);
      offerPreview();
    },
  });

  await work.pacer.each(tail.matchAll(MERGE), (merge) => {
    const range = parseRange(merge[1]!);
    if (range) sheet.addMerge(range);
  });
  for (const note of await readNotes(file, part, work)) sheet.addNote(note);
  for (const drawing of await readDrawings(file, part, sheet.build(), work)) sheet.addDrawing(drawing);
  return sheet.build();
}
