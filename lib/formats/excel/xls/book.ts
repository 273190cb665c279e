import type { Picture } from '@/lib/formats/pictures/picture';

import type { SharedTables } from '../sheet-builder';

export interface XlsBook extends SharedTables {
  stream: Uint8Array;
  /** Set for Excel 5 and 95. */
  encoding: string | undefined;
  palette: readonly string[];
  /** The sheet that each link of a formula leads to, if it is in this workbook. */
  linkedSheets: (number | undefined)[];
  numberFormat(id: number): string;
  /** By the number that shapes use, counted from 1. */
  picture(number: number): Picture | null;
  /** Where a sheet's records lie in the stream. */
  boundsOf(sheet: number): { start: number; end: number } | undefined;
}
