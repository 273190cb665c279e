import type { Deck } from '@/lib/formats/slides/model';
import { slideText } from '@/lib/formats/slides/plain-text';

/** The text of every slide, with an empty line between slides. */
export async function deckText(deck: Deck): Promise<string> {
  const texts: string[] = [];
  for (let index = 0; index < deck.slideCount; index++)
    texts.push(slideText(await deck.slide(index, 'words')));
  return texts.join('\n\n');
}
