// Counting the marks of paragraphs and cells is many times faster than reading them, so a file that is far past
// the limit is refused at once. The readers count for themselves, and so catch whatever this lets through.
import { latin1toString } from '@exodus/bytes/single-byte.js';

import { MAX_WORD_ITEMS } from '@/constants/word-limits';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import type { Pacer } from '@/lib/utils/pacer';

import { tooLong } from './flow';

const SHORTEST_MARK = 3;
const PIECE_BYTES = 64 * 1024;
const MARKS = {
  docx: /<w:(?:p|tc)[ />]/g,
  rtf: /\\(?:par|cell)(?![a-z])/g,
  html: /<(?:p|t[dhr]|li)[ />]/gi,
};

/** Takes each piece of a text, and answers false once its marks so far are too sparse to reach the limit. */
function markCounter(marks: RegExp, totalLength: number): (text: string) => boolean {
  let [count, length] = [0, 0];
  return (text) => {
    count += text.match(marks)?.length ?? 0;
    length += text.length;
    if (count > MAX_WORD_ITEMS) throw tooLong();
    return length < PIECE_BYTES || (count * totalLength) / length > MAX_WORD_ITEMS;
  };
}

export async function checkBodyLength(source: OfficePackage, part: string, pacer: Pacer): Promise<void> {
  const size = source.sizeOf(part);
  if (size > MAX_WORD_ITEMS * SHORTEST_MARK)
    await source.streamText(part, { pacer }, markCounter(MARKS.docx, size));
}

export async function checkMarkupLength(
  bytes: Uint8Array,
  markup: 'rtf' | 'html',
  pacer: Pacer,
): Promise<void> {
  if (bytes.length <= MAX_WORD_ITEMS * SHORTEST_MARK) return;
  const goesOn = markCounter(MARKS[markup], bytes.length);
  for (
    let at = 0;
    at < bytes.length && goesOn(latin1toString(bytes.subarray(at, at + PIECE_BYTES)));
    at += PIECE_BYTES
  )
    await pacer.yieldIfDue();
}
