import type { Box, Matrix } from './model';
import type { Point } from './path';

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

/** Applies `first`, then `second`. */
export const multiply = (first: Matrix, second: Matrix): Matrix => [
  first[0] * second[0] + first[1] * second[2],
  first[0] * second[1] + first[1] * second[3],
  first[2] * second[0] + first[3] * second[2],
  first[2] * second[1] + first[3] * second[3],
  first[4] * second[0] + first[5] * second[2] + second[4],
  first[4] * second[1] + first[5] * second[3] + second[5],
];

export const transformed = (point: Point, matrix: Matrix): Point => [
  point[0] * matrix[0] + point[1] * matrix[2] + matrix[4],
  point[0] * matrix[1] + point[1] * matrix[3] + matrix[5],
];

/** Takes one box onto another. A negative size mirrors. */
export function boxToBox(from: Box, to: Box): Matrix {
  const [scaleX, scaleY] = [to.width / (from.width || 1), to.height / (from.height || 1)];
  return [scaleX, 0, 0, scaleY, to.x - from.x * scaleX, to.y - from.y * scaleY];
}

export function boundsOf(points: readonly Point[]): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const x = points[index]![0];
    const y = points[index]![1];
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function intersection(a: Box, b: Box): Box {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x);
  return { x, y, width, height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y) };
}
