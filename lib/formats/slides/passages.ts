import { chartLines } from '@/lib/formats/charts/chart-text';

import type { Item, Paragraph, Slide } from './model';
import { paragraphText } from './plain-text';
import { readingOrder } from './reading-order';

/** A stretch of a slide's words that Find can land on. */
export interface SlidePassage {
  text: string;
  /** Absent for the speaker's notes. */
  item?: Item;
  /** Absent for words that are not drawn as a paragraph, such as a chart's. */
  paragraph?: Paragraph;
}

function passagesIn(item: Item): SlidePassage[] {
  const written = (paragraph: Paragraph) => ({ text: paragraphText(paragraph), item, paragraph });
  switch (item.kind) {
    case 'text':
      return item.body.paragraphs.map(written);
    case 'table':
      return item.rows.flatMap(({ cells }) =>
        cells.flatMap(({ text }) => text?.paragraphs.map(written) ?? []),
      );
    case 'chart':
      return chartLines(item.chart).map((text) => ({ text, item }));
    default:
      return [];
  }
}

/** In reading order, which is the same whichever detail the slide was read in. */
export const slidePassages = (slide: Slide): SlidePassage[] =>
  readingOrder(slide)
    .flatMap(passagesIn)
    .concat(slide.notes.map((text) => ({ text })));
