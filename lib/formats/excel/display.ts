import { addLocale, format, formatColor, getFormatDateInfo, isDateFormat, isValidFormat } from 'numfmt';

import { inOwnCalendar, inOwnDigits } from './calendars';
import { type CellStyle, type CellValue, DAYS_FROM_1900_TO_1904, type Sheet } from './model';
import { SHORT_DATE } from './number-formats';
import { type Region, UNITED_STATES } from './region';

interface Pattern {
  code: string;
  isDateOrTime: boolean;
  /** For a date: its format on a given day. */
  dateCode?: (serial: number) => string;
  /** For a time: the format of a negative one's magnitude. */
  negativeTime?: string;
  withDigits(text: string): string;
}

const LOCALE_TAG = /\[\$([^\]-]*)-[^\]]*\]/g;

function patternOf(stored: string): Pattern {
  const valid = isValidFormat(stored) ? stored : 'General';
  const isDateOrTime = isDateFormat(valid);
  const { year, month, day } = getFormatDateInfo(valid);
  const showsDay = year || month || day;
  const [positive, negative = '@'] = valid.split(';');
  return {
    // In Excel a locale picks the names of months, but not the separators of a number, as it does in numfmt.
    code: isDateOrTime
      ? valid
      : valid.replace(LOCALE_TAG, (_, currency: string) => currency && `[$${currency}]`),
    isDateOrTime,
    dateCode: showsDay ? inOwnCalendar(valid) : undefined,
    withDigits: inOwnDigits(valid),
    negativeTime: isDateOrTime && !showsDay ? (negative === '@' ? `-${positive}` : negative) : undefined,
  };
}

/** numfmt takes separators only as a locale, so each pair becomes one, under a tag that means "no language". */
function localeWith({ decimal, group }: Region): string {
  const tag = `zxx-${decimal.charCodeAt(0)}x${group.charCodeAt(0)}`;
  addLocale({ decimal, group }, tag);
  return tag;
}

/** Turns a sheet's values into what Excel shows for them. */
export class CellDisplay {
  private readonly patterns = new Map<string, Pattern>();
  private readonly date1904: boolean;
  private readonly region: Region;
  private readonly separators: { locale: string };

  constructor({ date1904 }: Pick<Sheet, 'date1904'>, region = UNITED_STATES) {
    this.date1904 = date1904;
    this.region = region;
    this.separators = { locale: localeWith(region) };
  }

  text(value: CellValue, style: CellStyle): string {
    if (value === null) return '';
    if (typeof value === 'object') return value.verbatim;
    if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
    const pattern = this.pattern(style.numberFormat);
    if (typeof value === 'number') return pattern.withDigits(this.numberText(value, pattern).trim());
    return pattern.code === 'General' ? value : format(pattern.code, value);
  }

  /** For reading one cell: "General" cuts an account number to 1.23457E+11, and this keeps its digits. */
  fullText(value: CellValue, style: CellStyle): string {
    const isGeneral = /^(general|@)$/i.test(style.numberFormat);
    return typeof value === 'number' && isGeneral
      ? String(Number(value.toPrecision(15))).replace('.', this.region.decimal)
      : this.text(value, style);
  }

  isDate = (style: CellStyle) => this.pattern(style.numberFormat).isDateOrTime;

  /** The font's colour, unless the number format has its own, as "[Red]" gives negative amounts. */
  color(value: CellValue, style: CellStyle): string | undefined {
    const { code } = this.pattern(style.numberFormat);
    const own = typeof value !== 'object' && code.includes('[') ? formatColor(code, value) : undefined;
    return typeof own === 'string' ? own : style.font.color;
  }

  private numberText(value: number, { code, isDateOrTime, dateCode, negativeTime }: Pattern): string {
    if (!Number.isFinite(value)) return '#NUM!';
    if (!isDateOrTime) return format(code, value, this.separators);
    const serial = this.date1904 ? value + DAYS_FROM_1900_TO_1904 : value;
    if (dateCode) return format(dateCode(serial), serial);
    // Timesheets hold negative times, which numfmt takes for a time on the day before.
    if (value < 0 && negativeTime) return format(negativeTime, -value, { throws: false });
    return format(code, value);
  }

  private pattern(numberFormat: string): Pattern {
    let pattern = this.patterns.get(numberFormat);
    if (!pattern) {
      pattern = patternOf(numberFormat.replace(SHORT_DATE, this.region.shortDate));
      this.patterns.set(numberFormat, pattern);
    }
    return pattern;
  }
}
