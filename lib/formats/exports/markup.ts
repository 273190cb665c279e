import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

export type Markup = 'rtf' | 'html' | 'mhtml' | 'xml-spreadsheet';

const HEAD_BYTES = 8192;

/** Known by its mark or, without one, by the zero halves of its first two characters. */
export function utf16Of([first, second, third, fourth]: Uint8Array): 'utf-16le' | 'utf-16be' | null {
  if ((first === 0xff && second === 0xfe) || (first && third && second === 0 && fourth === 0))
    return 'utf-16le';
  if ((first === 0xfe && second === 0xff) || (second && fourth && first === 0 && third === 0))
    return 'utf-16be';
  return null;
}

/** Text in which markup and punctuation are right, whatever the encoding. Other characters may not be. */
export function structureText(bytes: Uint8Array): string {
  const utf16 = utf16Of(bytes);
  return utf16 ? new TextDecoder(utf16).decode(bytes) : latin1toString(bytes).replace(/^(\xef\xbb\xbf)+/, '');
}

const MIME_HEADERS = /^(?:[\w-]+:.*\r?\n(?:[ \t].*\r?\n)*){0,20}?content-type:\s*(multipart\/|text\/html)/i;
const HTML_TAG =
  /<(!doctype html|html|head|body|title|meta|link|style|script|table|tr|div|form|center|font|span|h[1-6]|p|b|br)[\s/>]/i;
/** A script's warning or a title may come before the table. */
const TABLE_AFTER_TEXT = /^[^\t<]*<[^]*<t[dh][\s>]/i;

/** The markup language of a file that programs export under an Office name. Null for any other content. */
export function markupOf(bytes: Uint8Array): Markup | null {
  const head = structureText(bytes.subarray(0, HEAD_BYTES)).trimStart();
  if (head.startsWith('{\\rtf')) return 'rtf';
  if (head.slice(0, 64).includes('\0')) return null;
  if (MIME_HEADERS.test(head)) return 'mhtml';
  if (head[0] !== '<') return TABLE_AFTER_TEXT.test(head) && /<table[\s>]/i.test(head) ? 'html' : null;
  const root = /<([\w.-]+:)?([a-z][\w.-]*)/i.exec(head.replace(/<!--[^]*?-->/g, ''))?.[2];
  if (root === 'Workbook') return 'xml-spreadsheet';
  const isOtherXml = head.startsWith('<?xml') && !HTML_TAG.test(`<${root}>`);
  return !isOtherXml && HTML_TAG.test(head) ? 'html' : null;
}
