import { IDENTITY } from '@/lib/formats/vector/matrix';
import type { Matrix } from '@/lib/formats/vector/model';

import type { Box, Point, Rotation } from './edit-op';

export const matrixOf = (values: readonly unknown[]): Matrix =>
  values.length === 6 && values.every(Number.isFinite) ? (values as Matrix) : IDENTITY;

export function boxAround(points: readonly Point[], margin = 0): Box {
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    bottom = Math.min(bottom, y);
    right = Math.max(right, x);
    top = Math.max(top, y);
  }
  return { x: left - margin, y: bottom - margin, w: right - left + 2 * margin, h: top - bottom + 2 * margin };
}

export function transformBox({ x, y, w, h }: Box, m: Matrix): Box {
  const corner = (u: number, v: number) => ({ x: u * m[0] + v * m[2] + m[4], y: u * m[1] + v * m[3] + m[5] });
  return boxAround([corner(x, y), corner(x + w, y), corner(x, y + h), corner(x + w, y + h)]);
}

/** Its width or height is negative if the boxes are apart. */
export function overlapOf(one: Box, other: Box): Box {
  const [x, y] = [Math.max(one.x, other.x), Math.max(one.y, other.y)];
  return {
    x,
    y,
    w: Math.min(one.x + one.w, other.x + other.w) - x,
    h: Math.min(one.y + one.h, other.y + other.h) - y,
  };
}

/** To within half a point. */
export const contains = (outer: Box, inner: Box) =>
  outer === inner ||
  Math.max(
    outer.x - inner.x,
    outer.y - inner.y,
    inner.x + inner.w - outer.x - outer.w,
    inner.y + inner.h - outer.y - outer.h,
  ) <= 0.5;

export const hasArea = ({ w, h }: Box) => w > 0 && h > 0;

export const meets = (one: Box, other: Box) => hasArea(overlapOf(one, other));

export const pointsOf = (flat: readonly number[]): Point[] =>
  Array.from({ length: flat.length >> 1 }, (_, index) => ({ x: flat[2 * index]!, y: flat[2 * index + 1]! }));

export const cornersOf = ({ x, y, w, h }: Box) => [x, y, x + w, y + h];

/** A box as the reader sees it. `matrix` maps points with y upwards from its shown bottom left onto the page. */
export function uprightFrame({ x, y, w, h }: Box, rotation: Rotation) {
  const matrices: Record<Rotation, Matrix> = {
    0: [1, 0, 0, 1, x, y],
    90: [0, 1, -1, 0, x + w, y],
    180: [-1, 0, 0, -1, x + w, y + h],
    270: [0, -1, 1, 0, x, y + h],
  };
  const isSideways = rotation % 180 !== 0;
  return { matrix: matrices[rotation], width: isSideways ? h : w, height: isSideways ? w : h };
}
