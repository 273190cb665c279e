import { prepareChartLines } from '@/lib/formats/charts/chart-text';
import { slideText, wordsOf } from '@/lib/formats/slides/plain-text';
import { readSlides } from '@/lib/formats/slides/read-slides';

import { type Extractor, inBatches } from './extraction';
import { loadOfficeFile, statedProperties } from './office-file';

export const extract: Extractor = async function* (source, format, work) {
  const file = await loadOfficeFile(source, format, work);
  const deck = await readSlides(file, format, work);
  work.onProperties?.({ title: statedProperties(file).title, pageCount: deck.slideCount });
  for (let slide = 1; slide <= deck.slideCount; slide++) {
    await work.pacer.yieldIfDue();
    const words = await (work.forPrinting
      ? deck.slide(slide - 1, 'words', work.pacer)
      : wordsOf(deck, slide - 1, work.pacer));
    for (const item of words.items)
      if (item.kind === 'chart') await prepareChartLines(item.chart, work.pacer);
    const text = slideText(words, work.forPrinting ?? false);
    work.onProgress?.(slide / deck.slideCount);
    yield* inBatches([{ text, place: { kind: 'slide', slide } }], work);
  }
};
