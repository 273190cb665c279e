import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

import { TEXT_SAMPLE_BYTES } from '@/constants/text-limits';
import { WESTERN } from '@/lib/formats/code-pages';
import { detectEncoding } from '@/lib/formats/text/detect-encoding';
import { concatBytes } from '@/lib/utils/bytes';

import { chunksOf, type WebPart } from './web-file';

const DECLARATION = /<(?:meta\s[^<>]*?charset|\?xml\s[^<>]*?encoding)\s*=\s*["']?\s*([\w:.-]+)/i;

/** A label that was read as ASCII can't be right about UTF-16, and "ASCII" says nothing of other bytes. */
function encodingNamed(label = ''): string | undefined {
  const encoding = /ascii/i.test(label) ? null : normalizeEncoding(label);
  return encoding && !/^(utf-16|replacement|x-user)/.test(encoding) ? encoding : undefined;
}

/** A part's text, in pieces. Where no charset is declared, it is detected at the first byte that needs one. */
export function* textOf(part: WebPart): Generator<string, void> {
  const chunks = chunksOf(part);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let isFirst = true;
  for (let chunk of chunks) {
    if (!decoder) {
      const ascii = latin1toString(chunk);
      let encoding =
        (isFirst ? getBOMEncoding(chunk) : null) ??
        encodingNamed(part.charset) ??
        encodingNamed(DECLARATION.exec(ascii)?.[1]);
      isFirst = false;
      if (!encoding && !/[\0\x80-\xff]/.test(ascii)) {
        yield ascii;
        continue;
      }
      if (!encoding) {
        while (chunk.length <= TEXT_SAMPLE_BYTES) {
          const { value } = chunks.next();
          if (!value) break;
          chunk = concatBytes([chunk, value]);
        }
        encoding = normalizeEncoding(detectEncoding(chunk) ?? WESTERN) ?? WESTERN;
      }
      decoder = new TextDecoder(encoding);
    }
    yield decoder.decode(chunk, { stream: true });
  }
  if (decoder) yield decoder.decode();
}
