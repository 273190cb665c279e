import { readSections } from '@/lib/formats/text/sections';
import { TextFile } from '@/lib/formats/text/text-file';

import { type Extractor, inBatches } from './extraction';

/** A passage for each section of the file. */
export const extract: Extractor = async function* (source, _format, work) {
  for await (const { offset, text } of readSections(new TextFile(source, work.encoding, work.pacer))) {
    if (offset === 0) work.onProperties?.({ title: null, pageCount: null });
    else work.onProgress?.(offset / source.sizeBytes);
    yield* inBatches([{ text, place: { kind: 'offset', offset } }], work);
    await work.pacer.yieldIfDue();
  }
};
