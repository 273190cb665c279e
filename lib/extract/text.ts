import { TEXT_RANGE_BYTES } from '@/constants/text-limits';
import { TextFile } from '@/lib/formats/text/text-file';

import { type Extractor, inBatches } from './extraction';
import type { Passage } from './passage';

/** Where the line that runs on from the previous range ends or, in a very long one, its word. */
const endOfFirstLine = (text: string) => text.indexOf('\n') + 1 || text.indexOf(' ') + 1;

/** A passage holds the lines that start in one range of the file, with their line endings. */
export const extract: Extractor = async function* (source, _format, work) {
  const readNext = new TextFile(source, work.encoding).readFrom(0);
  let range = await readNext();
  work.onProperties?.({ title: null, pageCount: null });
  let passage: Passage = { text: range.text, place: { kind: 'offset', offset: 0 } };
  for (let offset = TEXT_RANGE_BYTES; !range.isLast; offset += TEXT_RANGE_BYTES) {
    await work.pacer.yieldIfDue();
    range = await readNext();
    const cut = endOfFirstLine(range.text);
    passage.text += range.text.slice(0, cut);
    work.onProgress?.(offset / source.sizeBytes);
    yield* inBatches([passage], work);
    passage = { text: range.text.slice(cut), place: { kind: 'offset', offset } };
  }
  yield* inBatches([passage], work);
};
