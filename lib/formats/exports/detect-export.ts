import type { ByteSource } from '@/lib/files/file-system';
import type { Content } from '@/lib/formats/content';

import { delimiterOf } from './delimiter';
import { markupOf, structureText } from './markup';
import { isExportedPage } from './page-signs';

/** Style sheets and scripts come before a page's tables. */
const SAMPLE_BYTES = 64 * 1024;

const withoutQuotedPrintable = (text: string) => text.replace(/=\r?\n/g, '').replace(/=3D/g, '=');

/**
 * Web sites export text under these two names, and Word and Excel open it. Gives `format` for such a file,
 * "html" for any other page, and null for anything else.
 */
export async function detectExport(source: ByteSource, format: 'doc' | 'xls'): Promise<Content | null> {
  const bytes = await source.read(0, SAMPLE_BYTES);
  const markup = markupOf(bytes);
  if (markup === 'rtf') return format === 'doc' ? format : 'rtf';
  if (markup === 'xml-spreadsheet') return format === 'xls' ? format : 'xml';
  const text = structureText(bytes);
  if (!markup) return format === 'xls' && !/^\s*<[?!]/.test(text) && delimiterOf(text) ? format : null;

  const isArchive = markup === 'mhtml';
  const isWhole = source.sizeBytes <= SAMPLE_BYTES && !(isArchive && /encoding:\s*base64/i.test(text));
  return isExportedPage(isArchive ? withoutQuotedPrintable(text) : text, format, isWhole) ? format : 'html';
}
