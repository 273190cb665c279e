import type { WordDocument } from './model';
import { blockText, readingOrder } from './reading-order';

/** What the viewer shows: a line for each paragraph and table row, with tabs between cells. */
export const wordPlainText = (document: WordDocument): string =>
  readingOrder(document)
    .flatMap((blocks) => blocks.map(blockText))
    .join('\n');
