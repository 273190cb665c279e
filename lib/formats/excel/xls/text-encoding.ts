import { TEXT_SAMPLE_BYTES } from '@/constants/text-limits';
import { WESTERN } from '@/lib/formats/code-pages';
import { concatBytes } from '@/lib/utils/bytes';
import type { Work } from '@/lib/utils/pacer';

import { LABEL, RSTRING, STRING } from './cells';
import { BOUNDSHEET, CODEPAGE, FILEPASS, Records } from './records';

/** Where the text starts in each record that has some. */
const TEXT_STARTS: Record<number, number> = { [LABEL]: 8, [RSTRING]: 8, [STRING]: 2, [BOUNDSHEET]: 7 };
const LINE_FEED = Uint8Array.of(0x0a);
const RECORDS_PER_CLOCK_CHECK = 256;

/** For an Excel 5 or 95 workbook that names no code page: what its text looks like. */
export async function undeclaredEncoding(stream: Uint8Array, { pacer }: Work): Promise<string> {
  const record = new Records(stream);
  const texts: Uint8Array[] = [];
  for (let size = 0, count = 0; size <= TEXT_SAMPLE_BYTES && record.hasNext; count++) {
    const type = record.next();
    if (type === CODEPAGE || type === FILEPASS) return WESTERN;
    if (count % RECORDS_PER_CLOCK_CHECK === 0) await pacer.yieldIfDue();
    const start = TEXT_STARTS[type];
    if (start === undefined || record.left <= start) continue;
    const body = record.bytes();
    const length = type === BOUNDSHEET ? body[start - 1]! : body[start - 2]! + body[start - 1]! * 256;
    const text = body.subarray(start, start + length);
    // Plain ASCII says nothing about the encoding.
    if (!text.some((byte) => byte > 0x7f)) continue;
    texts.push(text, LINE_FEED);
    size += text.length;
  }
  if (texts.length === 0) return WESTERN;
  const { detectEncoding, loadDetectorFor } = await import('@/lib/formats/text/detect-encoding');
  const sample = concatBytes(texts);
  await loadDetectorFor(sample, pacer);
  const detected = detectEncoding(sample);
  return detected && !/^utf-(16|32)/.test(detected) ? detected : WESTERN;
}
