import { dateToSerial } from 'numfmt';

import { type CellValue, DAYS_FROM_1900_TO_1904 } from './model';

const ISO_DATE = /^(?:(\d{4})-(\d\d)-(\d\d))?T?(?:(\d\d):(\d\d)(?::([\d.]+))?)?(?:Z|[+-]\d\d:?\d\d)?$/;

/** The serial number of a date, a time or both. Any other text is kept. */
export function isoDateValue(text: string, date1904: boolean): CellValue {
  const found = ISO_DATE.exec(text);
  if (!found) return text;
  const [year = 0, month = 0, day = 0, hours = 0, minutes = 0, seconds = 0] = found
    .slice(1)
    .map((part) => Number(part ?? 0));
  const days = year ? (dateToSerial([year, month, day]) ?? 0) - (date1904 ? DAYS_FROM_1900_TO_1904 : 0) : 0;
  return days + (hours * 3600 + minutes * 60 + seconds) / 86_400;
}
