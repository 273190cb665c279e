import { readTheme, themeOf } from '@/lib/formats/drawingml/theme';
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
import { pacedMap } from '@/lib/utils/paced-map';
import type { Work } from '@/lib/utils/pacer';

import type { Detail, Workbook } from '../model';
import { type StoredSheet, workbookOf } from '../workbook';
import { readWpsPictures } from '../wps-pictures';
import type { XlsxBook } from './book';
import { readRichValues } from './rich-values';
import { readSharedStrings, unescapeText } from './strings';
import { readStyles } from './styles';
import { readChartSheet, readWorksheet } from './worksheet';

const WORKBOOK = { names: ['workbookPr', 'bookViews', 'sheet'], containers: ['sheets'] };

export async function readXlsx(file: OfficePackage, work: Work, detail: Detail): Promise<Workbook> {
  const main = file.mainPart();
  if (main.endsWith('.bin')) throw new CannotOpenError('It is a binary workbook (XLSB). Save it as XLSX.');
  const book = await readXml(file, main, WORKBOOK, work);
  await file.loadRelationships(main, work.pacer);
  const stringsPart = file.related(main, 'sharedStrings');
  const entries = await pacedMap(children(child(book, 'sheets'), 'sheet'), work.pacer, (entry) => ({
    name: unescapeText(attribute(entry, 'name') ?? ''),
    hidden: /hidden/i.test(attribute(entry, 'state') ?? ''),
    link: file.relationships(main).get(prefixedAttribute(entry, 'id') ?? ''),
  }));
  const theme = detail === 'words' ? themeOf() : readTheme(file, main);
  const shared: XlsxBook = {
    file,
    detail,
    theme,
    ...(await readStyles(file, main, theme, detail, work)),
    strings: stringsPart ? await readSharedStrings(file, stringsPart, work) : [],
    date1904: booleanAttribute(child(book, 'workbookPr'), 'date1904') ?? false,
    richValueAt: await readRichValues(file, main, work),
    pictureNamedIn: await readWpsPictures(file, file.related(main, 'cellImage'), work),
    partOfSheet: (name) =>
      entries.find((entry) => entry.name.toLowerCase() === name.toLowerCase())?.link?.target,
  };

  const sheets = entries.map(({ name, hidden, link }): StoredSheet => ({
    name,
    hidden,
    read(sheetWork, onPreview) {
      if (!link) throw damagedFile();
      if (link.type === 'chartsheet') return readChartSheet(shared, link.target, sheetWork);
      return readWorksheet(shared, link.target, sheetWork, onPreview);
    },
  }));
  return workbookOf(sheets, numberAttribute(childAt(book, 'bookViews', 'workbookView'), 'activeTab') ?? 0);
}
