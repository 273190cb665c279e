import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  prefixedAttribute,
} from '@/lib/formats/ooxml/xml';
import { CannotOpenError, damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { Sheet, Workbook } from '../model';
import { type SharedTables, SheetBuilder } from '../sheet-builder';
import { type StoredSheet, workbookOf } from '../workbook';
import { readDrawings } from './drawings';
import { readSharedStrings, unescapeText } from './strings';
import { readStyles } from './styles';
import { readWorksheet } from './worksheet';

async function readChartSheet(file: OfficePackage, part: string, work: Work): Promise<Sheet> {
  const sheet = new SheetBuilder(false);
  for (const drawing of await readDrawings(file, part, undefined, work)) sheet.addDrawing(drawing);
  return sheet.build();
}

export async function readXlsx(file: OfficePackage, work: Work): Promise<Workbook> {
  const main = file.mainPart();
  if (main.endsWith('.bin')) throw new CannotOpenError('It is a binary workbook (XLSB). Save it as XLSX.');
  const book = await readXml(file, main, { names: ['workbookPr', 'bookViews', 'sheets'] }, work);
  const stringsPart = file.related(main, 'sharedStrings');
  const shared: SharedTables = {
    styles: await readStyles(file, main, work),
    strings: stringsPart ? await readSharedStrings(file, stringsPart, work) : [],
    date1904: booleanAttribute(child(book, 'workbookPr'), 'date1904') ?? false,
  };

  const sheets = children(child(book, 'sheets'), 'sheet').map((entry): StoredSheet => {
    const link = file.relationships(main).get(prefixedAttribute(entry, 'id') ?? '');
    return {
      name: unescapeText(attribute(entry, 'name') ?? ''),
      hidden: /hidden/i.test(attribute(entry, 'state') ?? ''),
      read(sheetWork, onPreview) {
        if (!link) throw damagedFile();
        if (link.type === 'chartsheet') return readChartSheet(file, link.target, sheetWork);
        return readWorksheet(file, link.target, shared, sheetWork, onPreview);
      },
    };
  });
  return workbookOf(sheets, numberAttribute(childAt(book, 'bookViews', 'workbookView'), 'activeTab') ?? 0);
}
