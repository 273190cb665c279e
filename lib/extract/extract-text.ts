import { type Category, FORMATS } from '@/lib/formats/format';

import type { Extractor } from './extraction';

const EXTRACTORS: Record<Category, () => Promise<{ extract: Extractor }>> = {
  pdf: () => import('./pdf'),
  word: () => import('./word'),
  excel: () => import('./excel'),
  ppt: () => import('./slides'),
  text: () => import('./text'),
};

/** All the text that a document's viewer shows. Leaving the loop early closes the document. */
export const extractText: Extractor = async function* (source, format, work) {
  const { extract } = await EXTRACTORS[FORMATS[format].category]();
  yield* extract(source, format, work);
};
