import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@/constants/excel-limits';
import { CannotOpenError } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';

import type { CellStyle } from '../model';
import { SheetBuilder } from '../sheet-builder';

const LEAST_DIGITS = 6;
/** Longer text wraps. */
const MOST_DIGITS = 36;
const MARGIN_DIGITS = 1.6;
const FIRST_SQUARE_LETTER = 0x2e80;
const AMOUNT = /^[-+(]?[$£€₹¥]? ?-?\d[\d.,' \xa0]*[%)$£€-]?$/;

const rightAligned = memoize((style: CellStyle): CellStyle => ({ ...style, align: 'right' }));
export const wrapped = memoize((style: CellStyle): CellStyle => ({
  ...style,
  wrap: true,
  verticalAlign: 'top',
}));

/** Exports write ="00123" so that Excel keeps the zeros. */
export const withoutTextFormula = (text: string) => text.replace(/^="([^"]*)"$/, '$1');

/** A sheet from an export that has only text. Values stay as written, and columns are fitted to them. */
export class TextSheet {
  readonly builder: SheetBuilder;
  private readonly digits: number[] = [];

  constructor(date1904 = false) {
    this.builder = new SheetBuilder(date1904);
  }

  /** `fitsColumn` is false for a title, which spills over its neighbours, and for a merged cell. */
  setText(row: number, column: number, text: string, style: CellStyle, fitsColumn: boolean): void {
    if (row >= MAX_SHEET_ROWS || column >= MAX_SHEET_COLUMNS)
      throw new CannotOpenError('It has more rows or columns than a sheet can hold.');
    const digits = text.charCodeAt(0) >= FIRST_SQUARE_LETTER ? text.length * 1.8 : text.length;
    if (text.includes('\n') || (fitsColumn && digits > MOST_DIGITS)) style = wrapped(style);
    else if (fitsColumn && !style.align && AMOUNT.test(text)) style = rightAligned(style);
    this.builder.setCell(row, column, text, style);
    if (fitsColumn) this.fitColumn(column, digits);
  }

  fitColumn(column: number, digits: number): void {
    const known = this.digits[column] ?? 0;
    if (digits <= known || known >= MOST_DIGITS) return;
    this.digits[column] = digits;
    const width = Math.min(Math.max(digits * 1.05, LEAST_DIGITS), MOST_DIGITS) + MARGIN_DIGITS;
    this.builder.setColumnWidths(column, column, width);
  }
}
