import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { ByteSource } from '@/lib/files/file-system';
import { extensionOf } from '@/lib/files/paths';
import { CannotOpenError, protectedFile } from '@/lib/utils/errors';

import { mismatch, type Content } from './content';
import { isFormat, type Format } from './format';
import { compoundRootNames } from './ole/compound-file';

const HEAD_BYTES = 4096;
/** A zip lists its parts at its end. Most lists fit in the first size. */
const ZIP_TAIL_BYTES = [4096, 128 * 1024];

const COMPOUND_SIGNATURE = '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1';
const ZIP_SIGNATURE = 'PK\x03\x04';

const SIGNATURES: [RegExp, Content][] = [
  [/^%PDF-/, 'pdf'],
  [/^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyphei)/, 'image'],
  [/^(\xdb\xa5[^]\0|\x09[\0\x02\x04][\x04\x06]\0)/, 'obsolete'],
  [/^\x09\x08[\x06\x08\x10]\0/, 'xls'],
  [/^\{\\rtf/, 'rtf'],
  [
    /^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?(<!--[^]*?-->\s*)?<(!doctype html|html|head|body|table|meta|script)\b/i,
    'html',
  ],
];

const COMPOUND_STREAMS: [string, Content][] = [
  ['encryptedpackage', 'encrypted'],
  ['worddocument', 'doc'],
  ['powerpoint document', 'ppt'],
  ['workbook', 'xls'],
  ['book', 'xls'],
];

const ZIP_FOLDERS: Record<string, Content> = { word: 'docx', xl: 'xlsx', ppt: 'pptx' };
const OFFICE_PART = /PK(?:\x03\x04[^]{26}|\x01\x02[^]{42})\/?(word|xl|ppt)[/\\]/i;

async function zipContent(source: ByteSource, head: string): Promise<Content> {
  if (head.startsWith('mimetypeapplication/vnd.oasis', 30)) return 'opendocument';
  let text = head;
  for (const size of ZIP_TAIL_BYTES) {
    if (OFFICE_PART.test(text)) break;
    text = latin1toString(await source.read(Math.max(0, source.sizeBytes - size), size));
  }
  const folder = OFFICE_PART.exec(text)?.[1]?.toLowerCase();
  return folder ? ZIP_FOLDERS[folder]! : text.includes('[Content_Types].xml') ? 'office' : 'zip';
}

async function compoundContent(source: ByteSource, head: Uint8Array): Promise<Content> {
  try {
    const names = await compoundRootNames(source, head);
    return COMPOUND_STREAMS.find(([stream]) => names.includes(stream))?.[1] ?? 'office';
  } catch (error) {
    if (error instanceof CannotOpenError) return 'office';
    throw error;
  }
}

/** Tells what a file is from a few small reads. `extension` only settles what the bytes leave open. */
export async function detectContent(source: ByteSource, extension: string): Promise<Content> {
  if (source.sizeBytes === 0) return 'empty';
  const bytes = await source.read(0, HEAD_BYTES);
  const head = latin1toString(bytes);
  if (head.startsWith(ZIP_SIGNATURE)) return zipContent(source, head);
  if (head.startsWith(COMPOUND_SIGNATURE)) return compoundContent(source, bytes);
  const signed = SIGNATURES.find(([signature]) => signature.test(head))?.[1];
  // Mail and print systems put a header before a PDF's own. In a text file the same letters are just text.
  if (signed !== 'image' && extension !== 'txt' && /%PDF-\d/.test(head)) return 'pdf';
  if ((extension === 'doc' || extension === 'xls') && (!signed || signed === 'html' || signed === 'rtf')) {
    const { detectExport } = await import('./exports/detect-export');
    const exported = await detectExport(source, extension);
    if (exported) return exported;
  }
  if (signed) return signed;
  if (/^(\xef\xbb\xbf)?\s*<\?xml/.test(head)) return 'xml';
  return /^(\xff\xfe|\xfe\xff)/.test(head) || !head.includes('\0') ? 'txt' : 'unknown';
}

/** The format whose reader opens this file. Throws CannotOpenError, with the cause, if there is none. */
export async function formatToOpen(source: ByteSource, name: string): Promise<Format> {
  const extension = extensionOf(name);
  const content = await detectContent(source, extension);
  if (content === 'encrypted') throw protectedFile();
  if (!isFormat(extension)) {
    if (isFormat(content)) return content;
    throw new CannotOpenError('It is not a PDF, Word, Excel, PowerPoint or text file.');
  }
  const reason = mismatch(extension, content);
  if (reason) throw new CannotOpenError(reason);
  return isFormat(content) ? content : extension;
}
