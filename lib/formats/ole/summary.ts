import { TextDecoder } from '@exodus/bytes/encoding.js';

import { encodingOfCodePage } from '@/lib/formats/code-pages';
import { dataViewOf } from '@/lib/utils/bytes';

import type { CompoundFile } from './compound-file';

// Property sets are laid out as in Microsoft's [MS-OLEPS].
const FIRST_SET_OFFSET = 44;
const [CODE_PAGE, TITLE, PAGE_COUNT] = [1, 2, 14];
const WIDE_STRING = 0x1f;
const UTF_16 = 1200;

/** The title and page count that a DOC, XLS or PPT file states about itself. */
export function summaryProperties(file: CompoundFile) {
  const bytes = file.stream('\x05SummaryInformation') ?? new Uint8Array();
  const view = dataViewOf(bytes);
  const numberAt = (at = Infinity) => (at + 4 <= bytes.length ? view.getUint32(at, true) : 0);
  const set = numberAt(FIRST_SET_OFFSET);
  const listEnd = Math.min(set + 8 + numberAt(set + 4) * 8, bytes.length);
  /** Where each value starts, just after its type. */
  const offsets = new Map<number, number>();
  for (let at = set + 8; at < listEnd; at += 8) offsets.set(numberAt(at), set + numberAt(at + 4) + 4);

  function textAt(at: number): string {
    const codePage = numberAt(offsets.get(CODE_PAGE)) & 0xffff;
    const isWide = numberAt(at - 4) === WIDE_STRING;
    const decoder = new TextDecoder(
      isWide || codePage === UTF_16 ? 'utf-16le' : encodingOfCodePage(codePage),
    );
    return decoder.decode(bytes.subarray(at + 4, at + 4 + numberAt(at) * (isWide ? 2 : 1))).split('\0')[0]!;
  }

  const title = offsets.get(TITLE);
  return { title: title ? textAt(title) : null, pageCount: numberAt(offsets.get(PAGE_COUNT)) || null };
}
