import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

import { MAX_SHEETS } from '@/constants/excel-limits';
import { ALL_ENCODINGS, type Encoding } from '@/lib/formats/text/encodings';
import { CannotOpenError } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

/** Where a `Worksheet` lies in the file's bytes. */
export interface SheetPart {
  start: number;
  /** Just past its start tag. */
  tagEnd: number;
  end: number;
  /** The start of its `WorksheetOptions`, as text. */
  options: string;
}

const [LETTER_W, LETTER_O, LETTER_K, TAG_END] = [0x57, 0x6f, 0x6b, 0x3e];
/** Searching this much takes a few milliseconds on a phone. */
const SEARCH_BYTES = 512 * 1024;
const LONGEST_PREFIX = 12;
const OPTIONS_BYTES = 4096;
const START_TAG = /<(?:[\w.-]+:)?Worksheet(Options)?[\s>]/;

/** Null for UTF-8, which sloppy exports declare whatever they write. */
export function declaredEncoding(bytes: Uint8Array): Encoding | null {
  const label = /<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/.exec(latin1toString(bytes.subarray(0, 256)))?.[1];
  const name = normalizeEncoding(label ?? '')?.replace('gbk', 'gb18030');
  return ALL_ENCODINGS.find((encoding) => encoding === name && !encoding.startsWith('utf')) ?? null;
}

/** Searches the bytes, since tabs must be named before a long first sheet is parsed. */
export async function sheetParts(bytes: Uint8Array, { pacer }: Work): Promise<SheetPart[]> {
  const parts: SheetPart[] = [];
  for (let at = 0; at < bytes.length; at++) {
    const found = bytes.subarray(at, at + SEARCH_BYTES).indexOf(LETTER_W);
    at += found < 0 ? SEARCH_BYTES - 1 : found;
    if (pacer.due) await pacer.yieldIfDue();
    if (found < 0 || bytes[at + 1] !== LETTER_O || bytes[at + 3] !== LETTER_K) continue;
    const from = Math.max(0, at - LONGEST_PREFIX);
    const tag = START_TAG.exec(latin1toString(bytes.subarray(from, at + 'WorksheetOptions>'.length)));
    if (!tag || from + tag.index + tag[0].indexOf('Worksheet') !== at) continue;
    const last = parts[parts.length - 1];
    if (tag[1]) {
      const text = latin1toString(bytes.subarray(at, at + OPTIONS_BYTES));
      if (last) last.options = text.split(/<\/(?:[\w.-]+:)?Worksheet/, 1)[0]!;
      continue;
    }
    const start = from + tag.index;
    if (last) last.end = start;
    parts.push({ start, tagEnd: bytes.indexOf(TAG_END, at) + 1 || at, end: bytes.length, options: '' });
    if (parts.length > MAX_SHEETS) throw new CannotOpenError(`It has more than ${MAX_SHEETS} sheets.`);
  }
  return parts;
}
