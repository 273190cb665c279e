import { format, formatColor, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';

import { type CellStyle, type CellValue, DAYS_FROM_1900_TO_1904, type Sheet } from './model';
import { SHORT_DATE, US_SHORT_DATE } from './number-formats';

interface Pattern {
  code: string;
  isDateOrTime: boolean;
  showsDay: boolean;
}

/** Turns a sheet's values into what Excel shows for them. */
export class CellDisplay {
  private readonly patterns = new Map<string, Pattern>();
  private readonly date1904: boolean;
  private readonly shortDate: string;

  constructor({ date1904 }: Pick<Sheet, 'date1904'>, shortDate = US_SHORT_DATE) {
    this.date1904 = date1904;
    this.shortDate = shortDate;
  }

  text(value: CellValue, style: CellStyle): string {
    if (value === null) return '';
    if (typeof value === 'object') return value.verbatim;
    if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
    const pattern = this.pattern(style.numberFormat);
    if (typeof value === 'number') return this.numberText(value, pattern).trim();
    return pattern.code === 'General' ? value : format(pattern.code, value);
  }

  /** The font's colour, unless the number format has its own, as "[Red]" gives negative amounts. */
  color(value: CellValue, style: CellStyle): string | undefined {
    const { code } = this.pattern(style.numberFormat);
    const own = typeof value !== 'object' && code.includes('[') ? formatColor(code, value) : undefined;
    return typeof own === 'string' ? own : style.font.color;
  }

  private numberText(value: number, { code, isDateOrTime, showsDay }: Pattern): string {
    if (!Number.isFinite(value)) return '#NUM!';
    if (!this.date1904 || !isDateOrTime) return format(code, value);
    // Only the 1904 system has negative times, which is why timesheets choose it.
    const serial = Math.abs(value) + (showsDay ? DAYS_FROM_1900_TO_1904 : 0);
    return (value < 0 ? '-' : '') + format(code, serial);
  }

  private pattern(numberFormat: string): Pattern {
    let pattern = this.patterns.get(numberFormat);
    if (!pattern) {
      const local = numberFormat.replace(SHORT_DATE, this.shortDate);
      const code = isValidFormat(local) ? local : 'General';
      const { year, month, day } = getFormatDateInfo(code);
      pattern = { code, isDateOrTime: isDateFormat(code), showsDay: year || month || day };
      this.patterns.set(numberFormat, pattern);
    }
    return pattern;
  }
}
