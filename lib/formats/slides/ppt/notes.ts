import { ART } from '@/lib/formats/ole/office-art';
import { type OfficeRecord, recordIn, recordsIn } from '@/lib/formats/ole/records';

import { TYPE } from './records';
import { storedText, textTypeOf } from './text';
import { TEXT_TYPE } from './text-styles';

/** The paragraphs of a notes page, without its header and footer. */
export const readNotes = (page: OfficeRecord | undefined): string[] =>
  recordsIn(recordIn(page, TYPE.drawing, ART.drawing, ART.group))
    .map((shape) => recordsIn(recordIn(shape, ART.clientTextbox)))
    .filter((records) => textTypeOf(records) === TEXT_TYPE.notes)
    .flatMap((records) => storedText(records).split('\r'))
    .map((line) => line.replace(/[\0-\x1f]/g, ' ').trim())
    .filter(Boolean);
