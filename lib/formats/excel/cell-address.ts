import { MAX_SHEET_COLUMNS, MAX_SHEET_ROWS } from '@/constants/excel-limits';

import type { CellRange } from './model';

const CODE_A = 65;
const LOWER_CASE_BIT = 32;

/** 0 is "A" and 26 is "AA". */
export function columnName(column: number): string {
  const last = String.fromCharCode(CODE_A + (column % 26));
  return column < 26 ? last : columnName(Math.floor(column / 26) - 1) + last;
}

export const cellName = (row: number, column: number) => `${columnName(column)}${row + 1}`;

export function columnIndex(letters: string): number {
  let number = 0;
  for (let at = 0; at < letters.length; at++) {
    number = number * 26 + (letters.charCodeAt(at) & ~LOWER_CASE_BIT) - CODE_A + 1;
  }
  return number - 1;
}

export const WHOLE_SHEET: CellRange = {
  top: 0,
  left: 0,
  bottom: MAX_SHEET_ROWS - 1,
  right: MAX_SHEET_COLUMNS - 1,
};

const RANGE = /^\$?([A-Z]{1,3})\$?([1-9]\d*)(?::\$?([A-Z]{1,3})\$?([1-9]\d*))?$/i;

/** Reads "B2:C5" or "B2". */
export function parseRange(reference: string): CellRange | undefined {
  const [, left, top, right = left, bottom = top] = RANGE.exec(reference) ?? [];
  if (!left || !right) return undefined;
  return {
    top: Number(top) - 1,
    left: columnIndex(left),
    bottom: Number(bottom) - 1,
    right: columnIndex(right),
  };
}

/** Also reads whole columns, "B:C", and whole rows, "2:5". */
export const parseArea = (reference: string) =>
  parseRange(
    reference
      .replace(/^(\$?[A-Z]+):(\$?[A-Z]+)$/i, (_, left, right) => `${left}1:${right}${MAX_SHEET_ROWS}`)
      .replace(/^(\$?\d+):(\$?\d+)$/, (_, top, bottom) => `A${top}:XFD${bottom}`),
  );
