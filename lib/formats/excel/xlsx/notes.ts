import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, child, children, textOf } from '@/lib/formats/ooxml/xml';

import { parseRange } from '../cell-address';
import type { Note } from '../model';
import { itemText } from './strings';

/** Notes, and comment threads, which replace the notice that Excel leaves in their place for older versions. */
export function readNotes(file: OfficePackage, sheetPart: string): Note[] {
  const [notes, threads] = ['comments', 'threadedComment'].map((type) => {
    const part = file.related(sheetPart, type);
    return part ? file.xml(part) : undefined;
  });
  const texts = new Map<string | undefined, string>();
  for (const comment of children(threads, 'threadedComment')) {
    const cell = attribute(comment, 'ref');
    texts.set(cell, `${texts.get(cell) ?? ''}\n${textOf(child(comment, 'text'))}`);
  }
  for (const note of children(child(notes, 'commentList'))) {
    const cell = attribute(note, 'ref');
    if (!texts.has(cell)) texts.set(cell, itemText(child(note, 'text')));
  }
  return [...texts].flatMap(([cell, text]) => {
    const range = parseRange(cell ?? '');
    return range ? [{ row: range.top, column: range.left, text: text.trim() }] : [];
  });
}
