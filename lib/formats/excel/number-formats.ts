import { getFormatFromId } from 'numfmt';

/** Stands in a number format for the short date, which Excel takes from the reader's region and not the file. */
export const SHORT_DATE = '[short date]';

export const US_SHORT_DATE = 'm/d/yyyy';

/** The ids that files use without defining them. From 59 on they are Thai twins of the first ones. */
const OWN_FORMATS: Record<number, string> = { 14: SHORT_DATE, 22: `${SHORT_DATE} h:mm` };
const LAST_COMMON_ID = 58;

export const builtInFormat = (id: number): string =>
  OWN_FORMATS[id] ?? (id <= LAST_COMMON_ID ? getFormatFromId(id, 'en-US') : 'General');

/** The short date of a locale, by default the device's, as a number format. */
export function shortDateFormat(locale?: string): string {
  const sample = new Date(2033, 3, 5).toLocaleDateString(locale);
  const parts: Record<string, string> = { 2033: 'yyyy', 33: 'yy', '04': 'mm', 4: 'm', '05': 'dd', 5: 'd' };
  const numbers = sample.match(/\d+/g) ?? [];
  // Other digits or another calendar.
  if (numbers.length !== 3 || !numbers.every((number) => number in parts)) return 'yyyy-mm-dd';
  return sample.replace(/\d+|\D+/g, (piece) => parts[piece] ?? `"${piece}"`);
}
