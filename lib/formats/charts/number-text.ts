import { CellDisplay } from '@/lib/formats/excel/display';
import { PLAIN_STYLE } from '@/lib/formats/excel/model';

const display = new CellDisplay({ date1904: false });

/** A value in an Excel number format, as a cell would show it. */
export const numberText = (value: number, numberFormat: string) =>
  // Most values are plain whole numbers, for which numfmt would take most of the time.
  numberFormat === 'General' && Number.isSafeInteger(value)
    ? String(value)
    : display.text(value, { ...PLAIN_STYLE, numberFormat });
