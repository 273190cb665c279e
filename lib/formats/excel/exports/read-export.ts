import { markupOf, structureText } from '@/lib/formats/exports/markup';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { Workbook } from '../model';

const TAIL_BYTES = 4096;

/** A download that stopped in a cell would show part of an amount. Some pages close no cell, and are whole. */
function endsInsideCell(bytes: Uint8Array): boolean {
  // A script after the table may hold tags of its own.
  const tail = structureText(bytes.subarray(-TAIL_BYTES));
  if (/<\/(script|body|html)\b/i.test(tail)) return false;
  const tags = tail.match(/<\/?t[dh]\b|<\/(tr|table)\b/gi) ?? [];
  return tags.some((tag) => /^<\/t[dh]/i.test(tag)) && tags[tags.length - 1]![1] !== '/';
}

/** Text that a program saved under the name .xls. Each reader loads on first use. */
export async function readExport(bytes: Uint8Array, work: Work): Promise<Workbook> {
  const markup = markupOf(bytes);
  if (markup === 'html' && endsInsideCell(bytes)) throw damagedFile();
  if (markup === 'html' || markup === 'mhtml')
    return (await import('./read-html-workbook')).readHtmlWorkbook(bytes, work);
  if (markup === 'xml-spreadsheet')
    return (await import('./read-xml-spreadsheet')).readXmlSpreadsheet(bytes, work);
  return (await import('./read-delimited')).readDelimited(bytes);
}
