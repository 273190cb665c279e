import { obsoleteFile } from '@/lib/formats/content';
import { dataViewOf } from '@/lib/utils/bytes';

import { type CellValue, PLAIN_STYLE } from '../model';
import type { SharedTables, SheetBuilder } from '../sheet-builder';
import type { Records } from './records';

const FORMULA = 0x0006;
const MULRK = 0x00bd;
const MULBLANK = 0x00be;
export const RSTRING = 0x00d6;
const LABELSST = 0x00fd;
const BLANK = 0x0201;
export const NUMBER = 0x0203;
export const LABEL = 0x0204;
const BOOLERR = 0x0205;
export const STRING = 0x0207;
const RK = 0x027e;
/** The number that FORMULA had in Excel 4, which some writers still use. */
const OLD_FORMULA = 0x0406;

const EXCEL_2_CELLS = [0x0002, 0x0003, 0x0004];

const ERRORS: Record<number, string> = {
  0x00: '#NULL!',
  0x07: '#DIV/0!',
  0x0f: '#VALUE!',
  0x17: '#REF!',
  0x1d: '#NAME?',
  0x24: '#NUM!',
};
const errorValue = (code: number): CellValue => ({ verbatim: ERRORS[code] ?? '#N/A' });

const scratch = new DataView(new ArrayBuffer(8));

/** An RK number is 30 bits of an integer or of a double's top, perhaps times 100. */
function rkNumber(packed: number): number {
  scratch.setInt32(0, packed & ~3);
  const number = packed & 2 ? packed >> 2 : scratch.getFloat64(0);
  return packed & 1 ? number / 100 : number;
}

/** A result that is not a number is encoded in the bits of a NaN. A string follows in a record of its own. */
function formulaResult(result: DataView): CellValue {
  if (result.getUint16(6, true) !== 0xffff) return result.getFloat64(0, true);
  const kind = result.getUint8(0);
  if (kind === 1) return result.getUint8(2) !== 0;
  return kind === 2 ? errorValue(result.getUint8(2)) : null;
}

const labelText = (record: Records) => record.text(record.uint16());

/** Returns a function that takes the current record if it holds cells, and says whether it did. */
export function cellReader(
  record: Records,
  sheet: SheetBuilder,
  { strings, styles, pictureNamedIn }: SharedTables,
) {
  let row = 0;
  let column = 0;
  let style = PLAIN_STYLE;

  const valueReaders: Record<number, () => CellValue> = {
    [NUMBER]: record.float64,
    [RK]: () => rkNumber(record.int32()),
    [LABELSST]: () => strings[record.int32()] ?? null,
    [LABEL]: () => labelText(record),
    [RSTRING]: () => labelText(record),
    [BLANK]: () => null,
    [BOOLERR]() {
      const value = record.uint8();
      return record.uint8() ? errorValue(value) : value !== 0;
    },
    [FORMULA]: () => formulaResult(dataViewOf(record.bytes(8))),
  };
  const readers = new Map(Object.entries(valueReaders).map(([type, read]) => [Number(type), read]));
  readers
    .set(OLD_FORMULA, valueReaders[FORMULA]!)
    .set(MULRK, valueReaders[RK]!)
    .set(MULBLANK, () => null);

  return (): boolean => {
    const { type } = record;
    if (type === STRING) {
      const text = labelText(record);
      const picture = pictureNamedIn?.(text);
      if (picture) sheet.setCellPicture(row, column, picture);
      else sheet.setCell(row, column, text, style);
      return true;
    }
    const readValue = readers.get(type);
    if (!readValue && EXCEL_2_CELLS.includes(type)) throw obsoleteFile();
    if (!readValue) return false;
    row = record.uint16();
    column = record.uint16() - 1;
    // A run of cells ends with the number of its last column.
    const isRun = type === MULRK || type === MULBLANK;
    do {
      style = styles[record.uint16()] ?? PLAIN_STYLE;
      sheet.setCell(row, ++column, readValue(), style);
    } while (isRun && record.left > 2);
    return true;
  };
}
