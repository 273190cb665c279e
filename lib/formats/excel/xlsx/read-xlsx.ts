import { CannotOpenError, damagedFile } from '@/lib/errors';
import { OfficePackage } from '@/lib/formats/ooxml/package';
import { streamElements } from '@/lib/formats/ooxml/stream-elements';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  prefixedAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/pacer';

import type { Sheet, Workbook } from '../model';
import { type SharedTables, SheetBuilder } from '../sheet-builder';
import { type StoredSheet, workbookOf } from '../workbook';
import { readDrawings } from './drawings';
import { readSharedStrings, unescapeText } from './strings';
import { readStyles, STYLE_SECTIONS } from './styles';
import { readWorksheet } from './worksheet';

/** A part with only these sections. Old workbooks drag along megabytes of names and named styles beside them. */
async function sectionsOf(
  file: OfficePackage,
  part: string,
  names: string[],
  { pacer }: Work,
): Promise<XmlElement> {
  const sections: XmlElement[] = [];
  await streamElements(file, part, { names }, { pacer }, (section) => sections.push(section));
  return { tagName: part, attributes: {}, children: sections };
}

async function readChartSheet(file: OfficePackage, part: string, work: Work): Promise<Sheet> {
  const sheet = new SheetBuilder(false);
  for (const drawing of await readDrawings(file, part, undefined, work)) sheet.addDrawing(drawing);
  return sheet.build();
}

export async function readXlsx(bytes: Uint8Array, work: Work): Promise<Workbook> {
  const file = new OfficePackage(bytes);
  const main = file.mainPart();
  if (main.endsWith('.bin')) throw new CannotOpenError('It is a binary workbook (XLSB). Save it as XLSX.');
  const [stylesPart, themePart] = [file.related(main, 'styles'), file.related(main, 'theme')];
  const book = await sectionsOf(file, main, ['workbookPr', 'bookViews', 'sheets'], work);
  const styleSheet = stylesPart ? await sectionsOf(file, stylesPart, STYLE_SECTIONS, work) : undefined;
  const stringsPart = file.related(main, 'sharedStrings');
  const shared: SharedTables = {
    styles: readStyles(styleSheet, themePart ? file.xml(themePart) : undefined),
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
