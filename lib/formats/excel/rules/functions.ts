import { dateToSerial } from 'numfmt';

/** Null is an empty cell, and NaN is any of Excel's errors. */
export type Value = number | string | boolean | null;

type Operation = (...values: Value[]) => Value;

const isError = (value: Value) => Number.isNaN(value);
const numberOf = (value: Value) => (value === '' ? NaN : Number(value));
const textOf = (value: Value = null) =>
  typeof value === 'boolean' ? String(value).toUpperCase() : String(value ?? '');
export const isTrue = (value: Value) => typeof value !== 'string' && !!value;

/** An error in any argument is the result. */
const strict =
  (operation: Operation): Operation =>
  (...values) =>
    values.some(isError) ? NaN : operation(...values);

const numeric = (operation: (...numbers: number[]) => Value) =>
  strict((...values) => {
    const result = operation(...values.map(numberOf));
    return result === Infinity || result === -Infinity ? NaN : result;
  });

const TYPE_ORDER = ['number', 'string', 'boolean'];
const emptyLike = (other: Value) => (typeof other === 'string' ? '' : typeof other === 'boolean' ? false : 0);

/** Text is compared without case, and is greater than any number. */
function compare(one: Value, other: Value): number {
  const [a, b] = [one ?? emptyLike(other), other ?? emptyLike(one)].map((value) =>
    typeof value === 'string' ? value.toLowerCase() : value,
  );
  return TYPE_ORDER.indexOf(typeof a) - TYPE_ORDER.indexOf(typeof b) || (a! < b! ? -1 : a! > b! ? 1 : 0);
}
const comparison = (holds: (order: number) => boolean) => strict((a, b) => holds(compare(a, b)));

export const OPERATORS: Record<string, Operation> = {
  '=': comparison((order) => order === 0),
  '<>': comparison((order) => order !== 0),
  '<': comparison((order) => order < 0),
  '>': comparison((order) => order > 0),
  '<=': comparison((order) => order <= 0),
  '>=': comparison((order) => order >= 0),
  '&': strict((a, b) => textOf(a) + textOf(b)),
  '+': numeric((a, b) => a + b),
  '-': numeric((a, b) => a - b),
  '*': numeric((a, b) => a * b),
  '/': numeric((a, b) => a / b),
};

function today(): number {
  const now = new Date();
  return dateToSerial([now.getFullYear(), now.getMonth() + 1, now.getDate()]) ?? NaN;
}

export const FUNCTIONS: Record<string, Operation> = {
  AND: strict((...values) => values.every(isTrue)),
  OR: strict((...values) => values.some(isTrue)),
  NOT: strict((value) => !isTrue(value)),
  IF: (test, then = true, otherwise = false) => (isError(test) ? NaN : isTrue(test) ? then : otherwise),
  ISBLANK: (value) => value === null,
  ISERROR: isError,
  ISNUMBER: (value) => typeof value === 'number' && !isError(value),
  ISTEXT: (value) => typeof value === 'string',
  ISEVEN: numeric((number) => Math.trunc(number) % 2 === 0),
  ISODD: numeric((number) => Math.trunc(number) % 2 !== 0),
  ABS: numeric(Math.abs),
  INT: numeric(Math.floor),
  FLOOR: numeric((number, step) => Math.floor(number / step) * step),
  MOD: numeric((number, divisor) => number - Math.floor(number / divisor) * divisor),
  TODAY: today,
  LEN: strict((text) => textOf(text).length),
  TRIM: strict((text) => textOf(text).trim().replace(/ +/g, ' ')),
  LEFT: strict((text, count = 1) => textOf(text).slice(0, numberOf(count))),
  RIGHT: strict((text, count = 1) => (numberOf(count) > 0 ? textOf(text).slice(-numberOf(count)) : '')),
  SEARCH: strict((part, text) => textOf(text).toLowerCase().indexOf(textOf(part).toLowerCase()) + 1 || NaN),
};

const SIGNS: Record<string, string> = {
  equal: '=',
  notEqual: '<>',
  greaterThan: '>',
  lessThan: '<',
  greaterThanOrEqual: '>=',
  lessThanOrEqual: '<=',
};

/** The formula of a rule that compares `cell` with one or two others. */
export function comparisonFormula(cell: string, operator: string, [first, second]: string[]): string {
  const between = `OR(AND(${cell}>=(${first}),${cell}<=(${second})),AND(${cell}>=(${second}),${cell}<=(${first})))`;
  if (operator === 'between') return between;
  return operator === 'notBetween' ? `NOT(${between})` : `${cell}${SIGNS[operator] ?? '?'}(${first})`;
}
