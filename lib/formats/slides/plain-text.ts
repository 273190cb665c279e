import type { Block, Deck, Item, Paragraph, Slide, TextBody } from './model';

const marked = (marker: string | undefined, text: string) => (marker ? `${marker} ${text}` : text);
const paragraphText = ({ marker, runs }: Paragraph) =>
  marked(marker?.text, runs.map(({ text }) => text).join(''));
const bodyLines = (body: TextBody | null) => body?.paragraphs.map(paragraphText) ?? [];
const rowText = (cells: string[]) => cells.map((cell) => cell.replace(/[\n\t]/g, ' ')).join('\t');

function linesOf(content: Item | Block): string[] {
  switch (content.kind) {
    case 'text':
      return bodyLines(content.body);
    case 'title':
      return [content.text];
    case 'paragraph':
      return [marked(content.marker, content.text)];
    case 'table':
      return content.rows.map((row) =>
        rowText(Array.isArray(row) ? row : row.cells.map(({ text }) => bodyLines(text).join(' '))),
      );
    case 'placeholder':
      return [`[${content.label}]`];
    default:
      return [];
  }
}

/** One line for each paragraph or table row, with tabs between cells. */
export function slideText(slide: Slide): string {
  const contents: (Item | Block)[] = slide.kind === 'drawn' ? slide.items : slide.blocks;
  return contents
    .flatMap(linesOf)
    .filter((line) => line.trim() !== '')
    .join('\n');
}

/** The text of every slide, with an empty line between slides. */
export async function deckText(deck: Deck): Promise<string> {
  const texts: string[] = [];
  for (let index = 0; index < deck.slideCount; index++) texts.push(slideText(await deck.slide(index)));
  return texts.join('\n\n');
}
