import { dataViewOf } from '@/lib/utils/bytes';
import { reportIfBug } from '@/lib/utils/errors';

import { cellName, WHOLE_SHEET } from '../cell-address';
import type { CellRange } from '../model';
import { comparisonFormula } from '../rules/functions';
import type { StyleChange, StyleRule } from '../rules/model';
import type { SheetBuilder } from '../sheet-builder';
import { formulaText } from './formula-text';
import { readRange, type Records } from './records';

const PIVOT_TABLE = 0x00b0;
const BACKGROUND_PICTURE = 0x00e9;
const CONDFMT = 0x01b0;
const CF = 0x01b1;
const TABLE = 0x0872;
/** The rules that Excel 2007 added. */
const CONDFMT12 = 0x0879;

const COMPARES = 1;
const COMPARISONS = [
  '',
  'between',
  'notBetween',
  'equal',
  'notEqual',
  'greaterThan',
  'lessThan',
  'greaterThanOrEqual',
  'lessThanOrEqual',
];
const FONT_BYTES = 118;

function readChange(record: Records, palette: readonly string[]): StyleChange {
  const [flags, hasOwnFormat] = [record.int32(), record.uint16() & 1];
  const has = (bit: number) => (flags & (1 << bit)) !== 0;
  const change: StyleChange = {};
  if (has(25)) record.skip(hasOwnFormat ? record.uint16() - 2 : 2);
  if (has(26)) {
    const font = dataViewOf(record.bytes(FONT_BYTES));
    const color = palette[font.getInt32(80, true)];
    const isBold = font.getUint16(72, true) === 700 && font.getInt32(100, true) === 0;
    const isItalic = (font.getUint8(68) & ~font.getUint8(88) & 2) !== 0;
    change.font = {
      ...(color && { color }),
      ...(isBold && { bold: true }),
      ...(isItalic && { italic: true }),
    };
  }
  record.skip((has(27) ? 8 : 0) + (has(28) ? 8 : 0));
  if (has(29)) {
    const background = (record.skip(2).uint16() >> 7) & 0x7f;
    if (!has(18)) change.fill = palette[background];
  }
  if (has(30)) record.skip(2);
  return change;
}

function readRule(record: Records, ranges: CellRange[], palette: readonly string[]): StyleRule {
  const [kind, comparison, firstSize, secondSize] = [
    record.uint8(),
    record.uint8(),
    record.uint16(),
    record.uint16(),
  ];
  const change = readChange(record, palette);
  const origin = ranges[0]!;
  const first = formulaText(record, firstSize, origin);
  const second = first === null ? null : formulaText(record, secondSize, origin);
  if (first === null || second === null) return { kind: 'undrawn', ranges };
  const formula =
    kind === COMPARES
      ? comparisonFormula(cellName(origin.top, origin.left), COMPARISONS[comparison] ?? '', [first, second])
      : first;
  return { kind: 'conditional', ranges, condition: { kind: 'formula', formula }, change, stopsOthers: true };
}

/** Returns a function that takes the current record if it formats a range. */
export function styleRuleReader(
  record: Records,
  sheet: SheetBuilder,
  palette: readonly string[],
): () => void {
  let ranges: CellRange[] = [];
  const undrawn = (range: CellRange) => sheet.addStyleRule({ kind: 'undrawn', ranges: [range] });
  return () => {
    const { type } = record;
    if (type === BACKGROUND_PICTURE) undrawn(WHOLE_SHEET);
    else if (type === PIVOT_TABLE && record.left >= 8) undrawn(readRange(record));
    else if ((type === TABLE || type === CONDFMT12) && record.left >= 12) undrawn(readRange(record.skip(4)));
    else if (type === CONDFMT && record.left >= 14) {
      ranges = [];
      for (record.skip(14); record.left >= 8;) ranges.push(readRange(record));
    } else if (type === CF && ranges.length > 0) {
      try {
        sheet.addStyleRule(readRule(record, ranges, palette));
      } catch (error) {
        // A rule that is cut short must not cost the sheet.
        reportIfBug(error);
        sheet.addStyleRule({ kind: 'undrawn', ranges });
      }
    }
  };
}
