import type { WordDocument } from '@/lib/formats/word/model';
import { blockText, readingOrder } from '@/lib/formats/word/reading-order';

/** What the viewer shows: a line for each paragraph and table row, with tabs between cells. */
export const wordPlainText = (document: WordDocument): string =>
  readingOrder(document)
    .flatMap((blocks) => blocks.map(blockText))
    .join('\n');
