import type { WordDocument } from '@/lib/formats/word/model';
import { readWord } from '@/lib/formats/word/read-word';
import { readingOrder, rowText, textOfBlock } from '@/lib/formats/word/reading-order';

import { type Extractor, inBatches } from './extraction';
import { loadOfficeFile, statedProperties } from './office-file';
import type { Passage } from './passage';

/** A passage for each paragraph, text box and table row. */
function* passagesOf(document: WordDocument, withLabels: boolean): Generator<Passage> {
  const parts = readingOrder(document);
  let index = 0;
  for (const part of parts) {
    const partRole = part === parts[0] || part === parts.at(-1) ? 'header-footer' : undefined;
    for (const block of part) {
      const place = { kind: 'block', block: index++ } as const;
      const role = partRole ?? (block.kind === 'paragraph' && block.layout.heading ? 'heading' : undefined);
      if (block.kind === 'table') {
        for (let row = 0; row < block.rows.length; row++)
          yield { text: rowText(block.rows[row]!, withLabels), place: { ...place, row }, role };
      } else yield { text: textOfBlock(block, withLabels), place, role };
    }
  }
}

export const extract: Extractor = async function* (source, format, work) {
  const file = await loadOfficeFile(source, format, work);
  const document = await readWord(file, format, work);
  const properties = statedProperties(file);
  work.onProperties?.({ ...properties, title: document.title || properties.title });
  yield* inBatches(passagesOf(document, work.forPrinting ?? false), work);
};
