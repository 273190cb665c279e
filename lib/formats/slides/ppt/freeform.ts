import { arrayIn } from '@/lib/formats/ole/office-art';

import { type Geometry, onEllipse, Pen, type Point } from '../geometry/pen';
import type { Edges } from '../model';
import type { SlideBudget } from '../slide-budget';
import { readGuides } from './guides';
import { isPreset, PRESET_SIDE, SHAPE_TYPE } from './presets';
import { FIXED_ONE, type Shape } from './shape';

const GEOMETRY = {
  left: 0x140,
  top: 0x141,
  right: 0x142,
  bottom: 0x143,
  path: 0x144,
  vertices: 0x145,
  segments: 0x146,
  textArea: 0x157,
};
const SEGMENT = { line: 0, curve: 1, move: 2, close: 3, end: 4, escape: 5 };
const ESCAPE = {
  ellipseTo: 1,
  ellipse: 2,
  arcTo: 3,
  arc: 4,
  clockwiseArcTo: 5,
  clockwiseArc: 6,
  quadrantAcross: 7,
  quadrantDown: 8,
  quadratic: 9,
  noFill: 10,
  noLine: 11,
};
/** A coordinate with this in its upper half is the number of a guide. */
const IS_GUIDE = 0x8000;
/** How far along its tangents the control points of a quarter ellipse lie. */
const QUARTER_HANDLE = 0.5523;

/** An arc stores only its points: those of the open curve, then those of the sector that its fill covers. */
const ARC_SEGMENTS = [0xa604, 0xaa00, 0x8000, 0xa604, 0x0001, 0x6001, 0xab00, 0x8000];
const QUARTER: Point[] = [
  [-PRESET_SIDE, 0],
  [PRESET_SIDE, 2 * PRESET_SIDE],
  [0, 0],
  [PRESET_SIDE, PRESET_SIDE],
];
const QUARTER_ARC: Point[] = [...QUARTER, ...QUARTER, [0, PRESET_SIDE]];

/** As stored, with guides replaced by their values, or by NaN if they have none. */
function readPoints(data: Uint8Array | undefined, guides: number[]): Point[] {
  const array = arrayIn(data);
  if (!array || array.elementBytes < 4) return [];
  const { view, elementBytes, count } = array;
  const coordinate = (index: number) => {
    if (elementBytes < 8) return view.getInt16(2 * index, true);
    const value = view.getInt32(4 * index, true);
    return value >>> 16 === IS_GUIDE ? (guides[value & 0xffff] ?? NaN) : value;
  };
  const length = elementBytes < 8 ? count : Math.floor((count * elementBytes) / 8);
  return Array.from({ length }, (_, index) => [coordinate(2 * index), coordinate(2 * index + 1)]);
}

const spaceAround = (points: Point[]): Edges =>
  points.reduce(
    ({ left, top, right, bottom }, [x, y]) => ({
      left: Math.min(left, x),
      top: Math.min(top, y),
      right: Math.max(right, x),
      bottom: Math.max(bottom, y),
    }),
    { left: 0, top: 0, right: 0, bottom: 0 },
  );

/** A path without segments joins all its points, by lines or curves, and may be closed. */
function readSegments(shape: Shape, pointCount: number): number[] {
  const array = arrayIn(shape.data(GEOMETRY.segments));
  if (array && array.count > 0 && array.elementBytes >= 2) {
    return Array.from({ length: array.count }, (_, index) =>
      array.view.getUint16(index * array.elementBytes, true),
    );
  }
  if (shape.type === SHAPE_TYPE.arc) return ARC_SEGMENTS;
  const style = shape.value(GEOMETRY.path) ?? 1;
  const isCurved = style === 2 || style === 3;
  const steps = Array<number>(Math.floor((pointCount - 1) / (isCurved ? 3 : 1)));
  return [
    SEGMENT.move << 13,
    ...steps.fill(((isCurved ? SEGMENT.curve : SEGMENT.line) << 13) | 1),
    ...(style % 2 ? [SEGMENT.close << 13] : []),
  ];
}

/** Follows a free form's segments, each of which takes the next of its points. */
class Tracer {
  readonly paths: Pen[] = [];
  private pen: Pen;
  private next = 0;
  private readonly points: Point[];
  private readonly newPen: () => Pen;

  constructor(points: Point[], newPen: () => Pen) {
    this.points = points;
    this.newPen = newPen;
    this.pen = newPen();
  }

  follow(segment: number): void {
    const count = segment & 0x1fff;
    switch (segment >> 13) {
      case SEGMENT.line:
        return this.repeat(count || 1, 1, ([point]) => this.reach(point!, true));
      case SEGMENT.curve:
        return this.repeat(count || 1, 3, ([first, second, end]) => this.pen.curve(first!, second!, end!));
      case SEGMENT.move:
        return this.repeat(1, 1, ([point]) => this.reach(point!, false));
      case SEGMENT.close:
        if (this.pen.data) this.pen.close();
        return;
      case SEGMENT.end:
        return this.endPath();
      case SEGMENT.escape:
        return this.escape(count >> 8, count & 0xff);
    }
  }

  endPath(): void {
    if (this.pen.data) this.paths.push(this.pen);
    this.pen = this.newPen();
  }

  private repeat(times: number, size: number, draw: (points: Point[], turn: number) => void): void {
    for (let turn = 0; turn < times && this.next + size <= this.points.length; turn++) {
      draw(this.points.slice(this.next, (this.next += size)), turn);
    }
  }

  private reach([x, y]: Point, isJoined: boolean): void {
    if (isJoined && this.pen.data) this.pen.line(x, y);
    else this.pen.move(x, y);
  }

  private arc(centre: Point, [radiusX, radiusY]: Point, start: number, sweep: number, isJoined: boolean) {
    this.reach(onEllipse(centre, radiusX, radiusY, start), isJoined);
    this.pen.arc(radiusX, radiusY, start, sweep);
  }

  /** Two corners of the ellipse's box, then points in the directions of the arc's start and end. */
  private boxedArc([corner, opposite, from, to]: Point[], isClockwise: boolean, isJoined: boolean): void {
    const [x, y] = [(corner![0] + opposite![0]) / 2, (corner![1] + opposite![1]) / 2];
    const angleTo = (point: Point) => (Math.atan2(point[1] - y, point[0] - x) * 180) / Math.PI;
    const clockwise = (angleTo(to!) - angleTo(from!) + 360) % 360;
    const radii: Point = [Math.abs(corner![0] - x), Math.abs(corner![1] - y)];
    this.arc([x, y], radii, angleTo(from!), isClockwise ? clockwise || 360 : clockwise - 360, isJoined);
  }

  private quadrant(end: Point, startsAcross: boolean): void {
    const start = this.pen.position;
    const corner: Point = startsAcross ? [end[0], start[1]] : [start[0], end[1]];
    const toward = ([x, y]: Point): Point => [
      x + (corner[0] - x) * QUARTER_HANDLE,
      y + (corner[1] - y) * QUARTER_HANDLE,
    ];
    this.pen.curve(toward(start), toward(end), end);
  }

  private escape(code: number, pointCount: number): void {
    if (code === ESCAPE.noFill) this.pen.isFilled = false;
    else if (code === ESCAPE.noLine) this.pen.isStroked = false;
    else if (code === ESCAPE.ellipseTo || code === ESCAPE.ellipse) {
      this.repeat(pointCount / 3, 3, ([centre, radii, angles], turn) => {
        const [start, sweep] = [-angles![0] / FIXED_ONE, -angles![1] / FIXED_ONE];
        this.arc(centre!, radii!, start, sweep, turn > 0 || code === ESCAPE.ellipseTo);
      });
    } else if (code >= ESCAPE.arcTo && code <= ESCAPE.clockwiseArc) {
      const isJoined = code === ESCAPE.arcTo || code === ESCAPE.clockwiseArcTo;
      this.repeat(pointCount / 4, 4, (points, turn) =>
        this.boxedArc(points, code > ESCAPE.arc, turn > 0 || isJoined),
      );
    } else if (code === ESCAPE.quadrantAcross || code === ESCAPE.quadrantDown) {
      this.repeat(pointCount, 1, ([end], turn) => this.quadrant(end!, (code + turn) % 2 === 1));
    } else if (code === ESCAPE.quadratic) {
      this.repeat(pointCount / 2, 2, ([control, end]) => this.pen.quadratic(control!, end!));
    }
  }
}

/** The outline of a shape that stores its own points. Undefined for one that does not, or whose points are unusable. */
export function freeformGeometry(
  shape: Shape,
  width: number,
  height: number,
  budget: SlideBudget,
): Geometry | undefined {
  const vertices = shape.data(GEOMETRY.vertices);
  if (!vertices && shape.type !== SHAPE_TYPE.arc) return undefined;
  const stated: Edges = {
    left: shape.value(GEOMETRY.left) ?? 0,
    top: shape.value(GEOMETRY.top) ?? 0,
    right: shape.value(GEOMETRY.right) ?? PRESET_SIDE,
    bottom: shape.value(GEOMETRY.bottom) ?? PRESET_SIDE,
  };
  // LibreOffice states no space for shapes that came from a PPTX, and its formulas for them are unusable.
  const hasSpace = stated.right !== stated.left || stated.bottom !== stated.top;
  if (!hasSpace && isPreset(shape)) return undefined;
  const guides = hasSpace ? readGuides(shape, stated) : [];
  const points = vertices ? readPoints(vertices, guides) : QUARTER_ARC;
  if (points.length === 0 || points.some(([x, y]) => Number.isNaN(x + y))) return undefined;
  const space = hasSpace ? stated : spaceAround(points);
  const segments = readSegments(shape, points.length);
  budget.spend('points', Math.max(points.length, segments.length));

  const [scaleX, scaleY] = [
    width / (space.right - space.left || 1),
    height / (space.bottom - space.top || 1),
  ];
  const tracer = new Tracer(points, () => new Pen(scaleX, scaleY, [space.left, space.top]));
  for (const segment of segments) tracer.follow(segment);
  tracer.endPath();

  const [first, last] = readPoints(shape.data(GEOMETRY.textArea), guides);
  const textInsets = first &&
    last && {
      left: (first[0] - space.left) * scaleX,
      top: (first[1] - space.top) * scaleY,
      right: (space.right - last[0]) * scaleX,
      bottom: (space.bottom - last[1]) * scaleY,
    };
  const leavesRoom =
    hasSpace &&
    textInsets &&
    textInsets.left + textInsets.right < width &&
    Number.isFinite(textInsets.top + textInsets.bottom);
  return { paths: tracer.paths, textInsets: leavesRoom ? textInsets : undefined };
}
