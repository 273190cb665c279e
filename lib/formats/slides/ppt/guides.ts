import { arrayIn } from '@/lib/formats/ole/office-art';

import { radians } from '../geometry/pen';
import type { Edges } from '../model';
import { FIRST_HANDLE } from './presets';
import { FIXED_ONE, type Shape } from './shape';

const GUIDES = 0x156;
const FIRST_MEASURE = 0x140;
const FIRST_GUIDE = 0x400;
const MOST_GUIDES = 128;
const IS_CALCULATED = 0x2000;

const angleOf = (fixed: number) => radians(fixed / FIXED_ONE);

/** By their stored numbers. */
const FORMULAS: ((a: number, b: number, c: number) => number)[] = [
  (a, b, c) => a + b - c,
  (a, b, c) => (a * b) / (c || 1),
  (a, b) => (a + b) / 2,
  (a) => Math.abs(a),
  (a, b) => Math.min(a, b),
  (a, b) => Math.max(a, b),
  (a, b, c) => (a > 0 ? b : c),
  (a, b, c) => Math.hypot(a, b, c),
  (a, b) => Math.atan2(b, a) / angleOf(1),
  (a, b) => a * Math.sin(angleOf(b)),
  (a, b) => a * Math.cos(angleOf(b)),
  (a, b, c) => a * Math.cos(Math.atan2(c, b)),
  (a, b, c) => a * Math.sin(Math.atan2(c, b)),
  (a) => Math.sqrt(a),
  (a, b, c) => a + (b - c) * FIXED_ONE,
  (a, b, c) => c * Math.sqrt(1 - (a / b) ** 2),
  (a, b) => a * Math.tan(angleOf(b)),
];

/** The values of a free form's formulas, which work from its handles, its `space` and each other. */
export function readGuides(shape: Shape, { left, top, right, bottom }: Edges): number[] {
  const array = arrayIn(shape.data(GUIDES));
  const values: number[] = [];
  if (array?.elementBytes !== 8) return values;
  const measures = [(left + right) / 2, (top + bottom) / 2, right - left, bottom - top];
  const calculated = (id: number) =>
    (id >= FIRST_GUIDE
      ? values[id - FIRST_GUIDE]
      : id >= FIRST_HANDLE
        ? shape.value(id)
        : measures[id - FIRST_MEASURE]) ?? 0;

  for (let index = 0; index < Math.min(array.count, MOST_GUIDES); index++) {
    const flags = array.view.getUint16(8 * index, true);
    const operand = (nth: number) => {
      const stored = array.view.getInt16(8 * index + 2 + 2 * nth, true);
      return flags & (IS_CALCULATED << nth) ? calculated(stored) : stored;
    };
    const value = FORMULAS[flags & (IS_CALCULATED - 1)]?.(operand(0), operand(1), operand(2));
    values.push(Number.isFinite(value) ? value! : 0);
  }
  return values;
}
