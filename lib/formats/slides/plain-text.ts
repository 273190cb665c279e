import { chartLines } from '@/lib/formats/charts/chart-text';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import type { Deck, Item, Paragraph, Slide, TextBody } from './model';
import { readingOrder } from './reading-order';

export const paragraphText = ({ runs }: Paragraph) => runs.map(({ text }) => text).join('');

const markedText = (paragraph: Paragraph) =>
  paragraph.marker ? `${paragraph.marker.text} ${paragraphText(paragraph)}` : paragraphText(paragraph);
const bodyLines = (body: TextBody | null) => body?.paragraphs.map(markedText) ?? [];
const cellText = (body: TextBody | null) =>
  bodyLines(body)
    .join(' ')
    .replace(/[\n\t]/g, ' ');

function linesOf(item: Item, withLabels: boolean): string[] {
  switch (item.kind) {
    case 'text':
      return bodyLines(item.body);
    case 'table':
      return item.rows.map(({ cells }) => cells.map(({ text }) => cellText(text)).join('\t'));
    case 'chart':
      return chartLines(item.chart);
    case 'chart-text':
      return item.lines;
    case 'placeholder':
      return withLabels ? [`[${item.label}]`] : [];
    default:
      return [];
  }
}

/** One line for each paragraph or table row, with tabs between cells. Labels stand for what is not drawn. */
export const slideText = (slide: Slide, withLabels = true) =>
  readingOrder(slide)
    .flatMap((item) => linesOf(item, withLabels))
    .concat(slide.notes)
    .filter((line) => line.trim() !== '')
    .join('\n');

const BLANK_SLIDE: Slide = { ground: '#ffffff', items: [], notes: [] };

/** For searching: a damaged slide has no words, so that the others are still found. */
export const wordsOf = (deck: Deck, index: number, pacer?: Pacer): Promise<Slide> =>
  deck.slide(index, 'words', pacer).catch((error: unknown) => {
    if (isKind(error, 'cannot-open')) return BLANK_SLIDE;
    throw error;
  });
