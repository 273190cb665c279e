import { prepareChartLines } from '@/lib/formats/charts/chart-text';
import type { Block, Figure } from '@/lib/formats/word/model';
import { readWord } from '@/lib/formats/word/read-word';
import { readingOrder, rowText, textOfBlock } from '@/lib/formats/word/reading-order';

import { type Extractor, inBatches } from './extraction';
import { loadOfficeFile, statedProperties } from './office-file';
import type { Passage } from './passage';

/** A passage for each paragraph, text box and table row. */
function* passagesOf(parts: Block[][], withLabels: boolean): Generator<Passage> {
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
  const parts = readingOrder(document);
  for (const part of parts) {
    for (const block of part.filter(({ kind }) => kind === 'figure') as Figure[])
      if (block.chart) await prepareChartLines(block.chart, work.pacer);
  }
  yield* inBatches(passagesOf(parts, work.forPrinting ?? false), work);
};
