import type { Figure } from '@/lib/formats/word/model';

import { quotedList } from '../text/missing-characters';

interface Omissions {
  characters: string[];
  figures: Figure[];
  links: string[];
  /** What the reader left out, as plural nouns. */
  unread: string[];
}

/** What a PDF lacks of its document, in sentences for the user. */
export function omissionNotes({ characters, figures, links, unread }: Omissions): string[] {
  const labels = quotedList([...new Set(figures.map(({ label }) => label))]);
  const frames =
    figures.length === 1
      ? `1 picture or object can't be drawn. A frame marks its place: ${labels}.`
      : `${figures.length} pictures or objects can't be drawn. Frames mark their places: ${labels}.`;
  const outward = links.filter((address) => !address.startsWith('#'));
  return [
    unread.length > 0 && `Left out of the PDF: ${unread.join('; ')}.`,
    characters.length > 0 && `Boxes stand for ${quotedList(characters)}, which no font on this phone has.`,
    figures.length > 0 && frames,
    outward.length > 0 && `Only links to the web, mail and phone are kept. Left out: ${quotedList(outward)}.`,
    outward.length < links.length &&
      'Links within the document, as in a table of contents, are now plain text.',
  ].filter((note) => note !== false);
}
