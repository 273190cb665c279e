import { endedText, type OfficeRecord, ofType, recordsIn } from '@/lib/formats/ole/records';
import { dataViewOf } from '@/lib/utils/bytes';

import { TYPE } from './records';
import type { Shape } from './shape';

const PLACEHOLDER = { date: 7, slideNumber: 8, footer: 9, header: 10 };
const SHOWS = { date: 0x1, typedDate: 0x4, slideNumber: 0x8, footer: 0x20 };
const STRING = { date: 0, footer: 2 };

export const isFooter = ({ placeholder }: Shape) =>
  placeholder >= PLACEHOLDER.date && placeholder <= PLACEHOLDER.header;

/** From a HeadersFootersContainer: which of the master's placeholders show, and what their fields say. */
export function readFooters(settings: OfficeRecord | undefined, slideNumber: number) {
  const records = recordsIn(settings);
  const atom = ofType(records, TYPE.headersFootersAtom);
  const flags = atom ? dataViewOf(atom.body).getUint16(2, true) : 0;
  const fixedText = (instance: number) => endedText(ofType(records, TYPE.cString, instance)?.body);
  return {
    shown: (['date', 'slideNumber', 'footer'] as const)
      .filter((name) => flags & SHOWS[name])
      .map((name) => PLACEHOLDER[name]),
    // A date that updates itself is left out: the file does not hold it.
    fields: new Map<number, string>([
      [TYPE.slideNumberMetaCharAtom, `${slideNumber}`],
      [TYPE.genericDateMetaCharAtom, flags & SHOWS.typedDate ? fixedText(STRING.date) : ''],
      [TYPE.footerMetaCharAtom, fixedText(STRING.footer)],
      [TYPE.dateTimeMetaCharAtom, ''],
      [TYPE.rtfDateTimeMetaCharAtom, ''],
      [TYPE.headerMetaCharAtom, ''],
    ]),
  };
}
