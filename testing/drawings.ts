import { boundsOf } from '@/lib/formats/vector/matrix';

export const leavesOf = (items) =>
  items.flatMap((item) => (item.kind === 'clip' ? leavesOf(item.items) : item));

/** The bounds of each figure in a path, control points included. */
export const figuresOf = (data) =>
  data
    .split('M')
    .slice(1)
    .map((figure) => boundsOf(figure.match(/-?[\d.]+ -?[\d.]+/g).map((pair) => pair.split(' ').map(Number))));

export const filledWith = (drawing, color) =>
  leavesOf(drawing.items).flatMap((item) => (item.fill === color ? figuresOf(item.data) : []));

const PAIR = String.raw`-?[\d.]+ -?[\d.]+`;
const COMMAND = new RegExp(`[ML]${PAIR}|C${PAIR} ${PAIR} ${PAIR}|Z`, 'g');

/** What would make Android's SVG parser throw or a PDF invalid: a bad path, colour or number. */
export function faultsOf(value, key = '') {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [`${key}: ${value}`];
  if (key === 'data') return value.startsWith('M') && !value.replace(COMMAND, '') ? [] : [value];
  if (key === 'fill' || key === 'color')
    return value === null || /^#[\da-f]{6}([\da-f]{2})?$/.test(value) ? [] : [value];
  if (typeof value !== 'object' || !value || key === 'picture') return [];
  return Object.entries(value).flatMap(([name, inner]) => faultsOf(inner, name));
}
