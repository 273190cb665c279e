import { chartLines } from '@/lib/formats/charts/chart-text';

import type { Item, Paragraph, Slide } from './model';
import { paragraphText } from './plain-text';
import { readingOrder } from './reading-order';

/** A paragraph, or a line of a chart's data. */
export interface TextPiece {
  text: string;
  /** Absent for the speaker's notes. */
  item?: Item;
  /** Absent for words that are not drawn as a paragraph, such as a chart's. */
  paragraph?: Paragraph;
}

function piecesIn(item: Item): TextPiece[] {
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
    case 'chart-text':
      return item.lines.map((text) => ({ text, item }));
    default:
      return [];
  }
}

/**
 * A slide's words as Find searches them, a line for each piece, and the offset at which each piece starts.
 * They are the same whichever detail the slide was read in.
 */
export function searchedText(slide: Slide) {
  let text = '';
  const pieces = readingOrder(slide)
    .flatMap(piecesIn)
    .concat(slide.notes.map((note) => ({ text: note })))
    .map((piece) => {
      const start = text.length;
      text += `${piece.text}\n`;
      return { ...piece, start };
    });
  return { text, pieces };
}
