import type { Box } from './model';

export type Point = readonly [x: number, y: number];

const FARTHEST = 1e6;

/** To a hundredth, and never with an exponent, which PDF does not allow. */
export const rounded = (value: number) =>
  value > FARTHEST ? FARTHEST : value < -FARTHEST ? -FARTHEST : Math.round(value * 100) / 100 || 0;

export const pointText = (point: Point) => `${rounded(point[0])} ${rounded(point[1])}`;

export const polyline = (points: readonly Point[]) =>
  points.length ? `M${points.map(pointText).join('L')}` : '';

export const polygon = (points: readonly Point[]) => (points.length ? `${polyline(points)}Z` : '');

export const cornersOf = ({ x, y, width, height }: Box): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const rectangle = (box: Box) => polygon(cornersOf(box));

/** Bézier curves from the current point. Each takes two control points and its end. */
export function curves(points: readonly Point[]): string {
  let data = '';
  for (let at = 0; at + 2 < points.length; at += 3) {
    data += `C${pointText(points[at]!)} ${pointText(points[at + 1]!)} ${pointText(points[at + 2]!)}`;
  }
  return data;
}

/** An arc of the ellipse that fills `box`: its start, then points for `curves`. Radians, clockwise from the right. */
export function arcPoints({ x, y, width, height }: Box, start: number, sweep: number): Point[] {
  const count = Math.max(1, Math.ceil(Math.abs(sweep) / (Math.PI / 2) - 1e-9));
  const step = sweep / count;
  const handle = (4 / 3) * Math.tan(step / 4);
  const at = (angle: number, tangent: number): Point => [
    x + (width / 2) * (1 + Math.cos(angle) - tangent * Math.sin(angle)),
    y + (height / 2) * (1 + Math.sin(angle) + tangent * Math.cos(angle)),
  ];
  const points = [at(start, 0)];
  for (let index = 0; index < count; index++) {
    const from = start + index * step;
    points.push(at(from, handle), at(from + step, -handle), at(from + step, 0));
  }
  return points;
}

/** Path data for the points of `arcPoints`. With `L`, a line leads to its start. */
export const arc = (points: readonly Point[], lead: 'M' | 'L' = 'M') =>
  lead + pointText(points[0]!) + curves(points.slice(1));

export const squareAround = ([x, y]: Point, radius: number): Box => ({
  x: x - radius,
  y: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});
