const UNITS = ['KB', 'MB', 'GB', 'TB'];

export function formatSize(sizeBytes: number): string {
  if (sizeBytes < 1000) return `${sizeBytes} B`;
  // Android's own screens count in thousands.
  let size = sizeBytes / 1000;
  let unit = 0;
  for (; size >= 999.5 && unit < UNITS.length - 1; unit += 1) size /= 1000;
  return `${size < 9.95 && unit > 0 ? size.toFixed(1) : Math.round(size)} ${UNITS[unit]}`;
}

/** Making a formatter is slow on Android, so each is made once, when first needed. */
function dateFormat(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (time: number) => (format ??= new Intl.DateTimeFormat(undefined, options)).format(time);
}

const DAY = { day: 'numeric', month: 'short' } as const;
const dayInYear = dateFormat(DAY);
const dayWithYear = dateFormat({ ...DAY, year: 'numeric' });

export const formatMoment = dateFormat({ ...DAY, year: 'numeric', hour: 'numeric', minute: '2-digit' });

export const formatTime = dateFormat({ hour: 'numeric', minute: '2-digit' });
export const formatMonth = dateFormat({ month: 'long', year: 'numeric' });

/** Local midnight, `days` after the day of `now`. */
export const startOfDay = (now: Date, days: number) =>
  new Date(now.getFullYear(), now.getMonth(), now.getDate() + days).getTime();

export function formatDay(time: number, now = new Date()): string {
  if (time >= startOfDay(now, -1) && time < startOfDay(now, 1))
    return time >= startOfDay(now, 0) ? 'Today' : 'Yesterday';
  return new Date(time).getFullYear() === now.getFullYear() ? dayInYear(time) : dayWithYear(time);
}

export const formatCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');
