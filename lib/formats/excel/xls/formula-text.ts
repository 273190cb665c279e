import { columnName } from '../cell-address';
import type { CellRange } from '../model';
import type { Records } from './records';

/** By token, from 3. Powers are not worked out. */
const OPERATORS = ['+', '-', '*', '/', '^', '&', '<', '<=', '=', '>=', '>', '<>'];
/** By number: the name, and how many arguments it takes if that is fixed. */
const FUNCTIONS: Record<number, [string, number?]> = {
  1: ['IF'],
  3: ['ISERROR', 1],
  8: ['ROW'],
  9: ['COLUMN'],
  24: ['ABS', 1],
  25: ['INT', 1],
  32: ['LEN', 1],
  36: ['AND'],
  37: ['OR'],
  38: ['NOT', 1],
  39: ['MOD', 2],
  82: ['SEARCH'],
  115: ['LEFT'],
  116: ['RIGHT'],
  118: ['TRIM', 1],
  127: ['ISTEXT', 1],
  128: ['ISNUMBER', 1],
  129: ['ISBLANK', 1],
  221: ['TODAY', 0],
  285: ['FLOOR', 2],
};
const TOKEN = {
  minus: 0x13,
  brackets: 0x15,
  text: 0x17,
  hint: 0x19,
  boolean: 0x1d,
  integer: 0x1e,
  number: 0x1f,
  fixedCall: 0x21,
  call: 0x22,
  cell: 0x24,
  nearbyCell: 0x2c,
};
const SUM_OR_CHOOSE = 0x14;

/** A token that names cells comes in three classes, which mean the same here. */
export const tokenKind = (token: number) => (token < 0x20 ? token : (token & 0x1f) | 0x20);

function reference(record: Records, { top, left }: CellRange, isOffset: boolean): string {
  const [row, column] = [record.uint16(), record.uint16()];
  const [isRowRelative, isColumnRelative] = [column & 0x8000, column & 0x4000];
  const rowIndex = isOffset && isRowRelative ? top + ((row << 16) >> 16) : row;
  const columnIndex = isOffset && isColumnRelative ? left + ((column << 24) >> 24) : column & 0xff;
  return `${isColumnRelative ? '' : '$'}${columnName(columnIndex)}${isRowRelative ? '' : '$'}${rowIndex + 1}`;
}

/** The next `size` bytes of a conditional format as text, for the first cell of `origin`. Null if they need more than rules/formula.ts has. */
export function formulaText(record: Records, size: number, origin: CellRange): string | null {
  const stack: string[] = [];
  const take = (count: number) => stack.splice(stack.length - count);
  for (const end = record.position + size; record.position < end;) {
    const kind = tokenKind(record.uint8());
    if (OPERATORS[kind - 3]) stack.push(take(2).join(OPERATORS[kind - 3]));
    else if (kind === TOKEN.minus) stack.push(`-${stack.pop()}`);
    else if (kind === TOKEN.brackets) stack.push(`(${stack.pop()})`);
    else if (kind === TOKEN.text) stack.push(`"${record.text(record.uint8()).replace(/"/g, '""')}"`);
    else if (kind === TOKEN.boolean) stack.push(record.uint8() ? 'TRUE' : 'FALSE');
    else if (kind === TOKEN.integer) stack.push(String(record.uint16()));
    else if (kind === TOKEN.number) stack.push(String(record.float64()));
    else if (kind === TOKEN.cell || kind === TOKEN.nearbyCell)
      stack.push(reference(record, origin, kind === TOKEN.nearbyCell));
    else if (kind === TOKEN.hint && !(record.uint8() & SUM_OR_CHOOSE)) record.skip(2);
    else if (kind === TOKEN.call || kind === TOKEN.fixedCall) {
      const count = kind === TOKEN.call ? record.uint8() : undefined;
      const [name, fixedCount = 0] = FUNCTIONS[record.uint16()] ?? [];
      if (!name) return null;
      stack.push(`${name}(${take(count ?? fixedCount).join()})`);
    } else return null;
  }
  return stack[0] ?? '';
}
