import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { streamElements } from '@/lib/formats/ooxml/stream-elements';
import { attribute, child, textOf } from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/pacer';

import { parseRange } from '../cell-address';
import type { Note } from '../model';
import { itemText } from './strings';

/** Notes, and comment threads, which replace the notice that Excel leaves in their place for older versions. */
export async function readNotes(file: OfficePackage, sheetPart: string, { pacer }: Work): Promise<Note[]> {
  const texts = new Map<string, string>();
  for (const type of ['threadedComment', 'comments']) {
    const part = file.related(sheetPart, type);
    if (!part) continue;
    await streamElements(file, part, { names: ['threadedComment', 'comment'] }, { pacer }, (comment) => {
      const [cell = '', text] = [attribute(comment, 'ref'), child(comment, 'text')];
      if (type === 'threadedComment') texts.set(cell, `${texts.get(cell) ?? ''}\n${textOf(text)}`);
      else if (!texts.has(cell)) texts.set(cell, itemText(text));
    });
  }
  return [...texts].flatMap(([cell, text]) => {
    const range = parseRange(cell);
    return range ? [{ row: range.top, column: range.left, text: text.trim() }] : [];
  });
}
