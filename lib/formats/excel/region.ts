/** What Excel takes from the reader's region, and not from the file. */
export interface Region {
  /** A number format. */
  shortDate: string;
  decimal: string;
  group: string;
}

export const UNITED_STATES: Region = { shortDate: 'm/d/yyyy', decimal: '.', group: ',' };

function shortDateFormat(locale?: string): string {
  const sample = new Date(2033, 3, 5).toLocaleDateString(locale);
  const parts: Record<string, string> = { 2033: 'yyyy', 33: 'yy', '04': 'mm', 4: 'm', '05': 'dd', 5: 'd' };
  const numbers = sample.match(/\d+/g) ?? [];
  // Other digits or another calendar.
  if (numbers.length !== 3 || !numbers.every((number) => number in parts)) return 'yyyy-mm-dd';
  return sample.replace(/\d+|\D+/g, (piece) => parts[piece] ?? `"${piece}"`);
}

/** By default the device's. One with other digits keeps the American separators. */
export function regionOf(locale?: string): Region {
  const [, group = UNITED_STATES.group, decimal = UNITED_STATES.decimal] =
    /^12(\D)345(\D)5$/.exec((12345.5).toLocaleString(locale)) ?? [];
  return { shortDate: shortDateFormat(locale), decimal, group };
}
