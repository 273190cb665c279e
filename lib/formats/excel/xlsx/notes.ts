import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import { attribute, child, children, textOf } from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/utils/pacer';

import { parseRange } from '../cell-address';
import type { Note } from '../model';
import { itemText } from './strings';

/** Notes, and comment threads, which replace the notice that Excel leaves in their place for older versions. */
export async function readNotes(file: OfficePackage, sheetPart: string, work: Work): Promise<Note[]> {
  const listed = async (type: string, name: string) =>
    children(await readXml(file, file.related(sheetPart, type), { names: [name] }, work));
  const texts = new Map<string, string>();
  for (const comment of await listed('threadedComment', 'threadedComment')) {
    const cell = attribute(comment, 'ref') ?? '';
    texts.set(cell, `${texts.get(cell) ?? ''}\n${textOf(child(comment, 'text'))}`);
  }
  await work.pacer.each(await listed('comments', 'comment'), (note) => {
    const cell = attribute(note, 'ref') ?? '';
    if (!texts.has(cell)) texts.set(cell, itemText(child(note, 'text')));
  });
  return [...texts].flatMap(([cell, text]) => {
    const range = parseRange(cell);
    return range ? [{ row: range.top, column: range.left, text: text.trim() }] : [];
  });
}
