import { markupOf } from '@/lib/formats/exports/markup';
import type { Work } from '@/lib/utils/pacer';

import type { Workbook } from '../model';

/** Text that a program saved under the name .xls. Each reader loads on first use. */
export async function readExport(bytes: Uint8Array, work: Work): Promise<Workbook> {
  const markup = markupOf(bytes);
  if (markup === 'html' || markup === 'mhtml')
    return (await import('./read-html-workbook')).readHtmlWorkbook(bytes, work);
  if (markup === 'xml-spreadsheet')
    return (await import('./read-xml-spreadsheet')).readXmlSpreadsheet(bytes, work);
  return (await import('./read-delimited')).readDelimited(bytes);
}
