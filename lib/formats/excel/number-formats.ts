import { getFormatFromId } from 'numfmt';

/** Stands in a number format for the short date of the reader's region. */
export const SHORT_DATE = '[short date]';

/** The ids that files use without defining them. Those past the common ones differ by country. */
const OWN_FORMATS: Record<number, string> = { 14: SHORT_DATE, 22: `${SHORT_DATE} h:mm` };
const LAST_COMMON_ID = 58;

export const builtInFormat = (id: number): string =>
  OWN_FORMATS[id] ?? (id <= LAST_COMMON_ID ? getFormatFromId(id, 'en-US') : 'General');
