import { clamp } from '@/lib/utils/clamp';

import type { Edges } from '../model';

export type Point = readonly [x: number, y: number];

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** A damaged file can make any number, and Android's path parser throws on "NaN". */
const format = (value: number) => (Math.abs(value) < 1e7 ? Math.round(value * 100) / 100 : 0);

/** Draws one path out of lines and cubic curves. */
export class Pen {
  isFilled = true;
  isStroked = true;
  isClosed = false;
  /** With control points, so that the first and last two give the direction at each end. */
  readonly points: Point[] = [];
  data = '';
  position: Point = [0, 0];
  private readonly scale: Point;
  private readonly origin: Point;

  constructor(scaleX = 1, scaleY = 1, origin: Point = [0, 0]) {
    this.origin = origin;
    this.scale = [scaleX, scaleY];
  }

  /** Without it there is nothing to fill, and Android throws on a radial gradient of no radius. */
  get hasWidth(): boolean {
    return this.points.some(([x]) => format(x) !== format(this.points[0]![0]));
  }

  move(x: number, y: number): this {
    return this.add('M', [x, y]);
  }

  line(x: number, y: number): this {
    return this.add('L', [x, y]);
  }

  curve(first: Point, second: Point, end: Point): this {
    return this.add('C', first, second, end);
  }

  quadratic([controlX, controlY]: Point, end: Point): this {
    const toward = ([x, y]: Point): Point => [(x + 2 * controlX) / 3, (y + 2 * controlY) / 3];
    return this.curve(toward(this.position), toward(end), end);
  }

  /** Goes on from the current point, which lies at angle `start` of the ellipse as seen from its centre. */
  arc(radiusX: number, radiusY: number, start: number, sweep: number): this {
    const limitedSweep = clamp(sweep, -360, 360);
    const from = parameterOf(radiusX, radiusY, start);
    const total = parameterOf(radiusX, radiusY, start + limitedSweep) - from;
    const centreX = this.position[0] - radiusX * Math.cos(from);
    const centreY = this.position[1] - radiusY * Math.sin(from);
    const steps = Math.ceil(Math.abs(limitedSweep) / 90);
    const handle = (4 / 3) * Math.tan(total / steps / 4);
    const at = (angle: number, along: number): Point => [
      centreX + radiusX * (Math.cos(angle) - along * Math.sin(angle)),
      centreY + radiusY * (Math.sin(angle) + along * Math.cos(angle)),
    ];
    for (let step = 0; step < steps; step++) {
      const end = from + (total * (step + 1)) / steps;
      this.curve(at(from + (total * step) / steps, handle), at(end, -handle), at(end, 0));
    }
    return this;
  }

  close(): this {
    this.data += 'Z';
    this.isClosed = true;
    return this;
  }

  unfilled(): this {
    this.isFilled = false;
    return this;
  }

  private add(command: string, ...points: Point[]): this {
    if (this.data === '' && command !== 'M') this.move(0, 0);
    let separator = command;
    for (const point of points) {
      const x = (point[0] - this.origin[0]) * this.scale[0];
      const y = (point[1] - this.origin[1]) * this.scale[1];
      this.data += `${separator}${format(x)} ${format(y)}`;
      this.points.push([x, y]);
      separator = ' ';
    }
    this.position = points[points.length - 1]!;
    return this;
  }
}

/** The angle that an ellipse's equation takes for the point seen at `degrees`, in the same turn. */
function parameterOf(radiusX: number, radiusY: number, degrees: number): number {
  const seen = radians(degrees);
  if (radiusX === 0 || radiusY === 0) return seen;
  const parameter = Math.atan2(radiusX * Math.sin(seen), radiusY * Math.cos(seen));
  return parameter + 2 * Math.PI * Math.round((seen - parameter) / (2 * Math.PI));
}

/** The point seen at `degrees` from the centre of an ellipse. */
export function onEllipse([x, y]: Point, radiusX: number, radiusY: number, degrees: number): Point {
  const parameter = parameterOf(radiusX, radiusY, degrees);
  return [x + radiusX * Math.cos(parameter), y + radiusY * Math.sin(parameter)];
}

export function polyline(...points: Point[]): Pen {
  const pen = new Pen();
  points.forEach(([x, y], index) => (index === 0 ? pen.move(x, y) : pen.line(x, y)));
  return pen;
}

export const polygon = (...points: Point[]) => polyline(...points).close();

export const ellipse = (x: number, y: number, width: number, height: number, pen = new Pen(), sweep = 360) =>
  pen
    .move(x, y + height / 2)
    .arc(width / 2, height / 2, 180, sweep)
    .close();

export interface Geometry {
  paths: Pen[];
  /** How far the text stays from each side. */
  textInsets?: Partial<Edges>;
}

/** `adjust` gives the position of the shape's nth handle, as a fraction, or `initial` if it was not moved. */
export type Preset = (
  width: number,
  height: number,
  adjust: (nth: number, initial: number) => number,
) => Geometry;

/** Angles are stored in 60,000ths of a degree, and other handles in 100,000ths. */
export const DEGREES_PER_FRACTION = 100_000 / 60_000;
