import { eachRecordIn, type OfficeRecord, recordsIn, uint32At } from '@/lib/formats/ole/records';
import type { Pacer } from '@/lib/utils/pacer';

import { laterRecord, TYPE } from './records';

export interface ListEntry {
  /** Says where the slide is stored. */
  id: number;
  /** What other records call it. */
  slideId: number;
  /** The records of each placeholder's text. */
  outline: OfficeRecord[][];
}

/** The slides in the order of the show, or the masters. */
export async function listSlides(list: OfficeRecord | undefined, pacer: Pacer): Promise<ListEntry[]> {
  const slides: ListEntry[] = [];
  await pacer.each(eachRecordIn(list), (record) => {
    if (record.type === TYPE.slidePersistAtom)
      slides.push({ id: uint32At(record, 0), slideId: uint32At(record, 12), outline: [] });
    const outline = slides.at(-1)?.outline;
    if (record.type === TYPE.textHeaderAtom) outline?.push([]);
    outline?.at(-1)?.push(record);
  });
  return slides;
}

/** The numbering of placeholders' lists is kept apart from their text, each after a header that names it. */
export function attachNumbering(slides: ListEntry[], documentInfo: OfficeRecord | undefined): void {
  const outlines = new Map(slides.map(({ slideId, outline }) => [slideId, outline]));
  let text: OfficeRecord[] | undefined;
  for (const record of recordsIn(laterRecord(documentInfo, TYPE.outlineTextProps9))) {
    if (record.type === TYPE.outlineTextPropsHeader9Atom)
      text = outlines.get(uint32At(record, 0))?.[record.instance];
    else text?.push(record);
  }
}
