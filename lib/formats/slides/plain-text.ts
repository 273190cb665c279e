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

function linesOf(item: Item): string[] {
  switch (item.kind) {
    case 'text':
      return bodyLines(item.body);
    case 'table':
      return item.rows.map(({ cells }) => cells.map(({ text }) => cellText(text)).join('\t'));
    case 'placeholder':
      return [`[${item.label}]`];
    default:
      return [];
  }
}

/** One line for each paragraph or table row, with tabs between cells. */
export const slideText = (slide: Slide) =>
  readingOrder(slide)
    .flatMap(linesOf)
    .filter((line) => line.trim() !== '')
    .join('\n');

/** The text of every slide, with an empty line between slides. */
export async function deckText(deck: Deck): Promise<string> {
  const texts: string[] = [];
  for (let index = 0; index < deck.slideCount; index++) texts.push(slideText(await deck.slide(index, 'words')));
  return texts.join('\n\n');
}
