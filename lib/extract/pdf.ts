import { raceCancellation } from '@/lib/utils/progress';

import { type Extractor, inBatches } from './extraction';
import type { Passage } from './passage';

export const extract: Extractor = async function* (source, _format, work) {
  const closing = new AbortController();
  try {
    const pdf = await raceCancellation(
      work.openPdf(source, work.password, { textOnly: true, signal: closing.signal }),
      work,
    );
    const { pageCount } = pdf;
    work.onProperties?.({ title: (await raceCancellation(pdf.properties(), work)).title, pageCount });
    for (let next = 1; next <= pageCount;) {
      const texts = await raceCancellation(pdf.text(next), work);
      work.pacer.resetTimer();
      const passages = texts.map((text): Passage => ({ text, place: { kind: 'page', page: next++ } }));
      work.onProgress?.((next - 1) / pageCount);
      yield* inBatches(passages, work);
    }
  } finally {
    closing.abort();
  }
};
