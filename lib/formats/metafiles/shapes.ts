import { boundsOf } from '@/lib/formats/vector/matrix';
import type { Box, Color, Stroke } from '@/lib/formats/vector/model';
import {
  arc,
  arcPoints,
  cornersOf,
  curves,
  type Point,
  pointText,
  polygon,
  polyline,
  rectangle,
  rounded,
} from '@/lib/formats/vector/path';

import { type Device, MIX } from './device';

export type ArcKind = 'arc' | 'arcTo' | 'chord' | 'pie';

const TURN = 2 * Math.PI;
const HAIRLINE = 0.25;

/** Draws lines and shapes, given in logical units, with the device's pen and brush. */
export class Shapes {
  private readonly device: Device;
  /** What is drawn between `beginPath` and `endPath` is only recorded. */
  private isRecording = false;
  private path = '';
  private isFigureOpen = false;
  /** Office fills a shape with a pattern by three passes: XOR, the shape in black, and the same XOR again. */
  private xor = { color: null as Color | null, passes: 0, isUndoing: false };

  constructor(device: Device) {
    this.device = device;
  }

  beginPath(): void {
    this.takePath();
    this.isRecording = true;
  }

  endPath(): void {
    this.isRecording = false;
  }

  takePath(): string {
    const { path } = this;
    this.path = '';
    this.isRecording = this.isFigureOpen = false;
    return path;
  }

  closeFigure(): void {
    if (this.path && !this.path.endsWith('Z')) this.path += 'Z';
    this.isFigureOpen = false;
  }

  paintPath(isFilled: boolean, isStroked: boolean): void {
    this.paint(this.takePath(), undefined, isFilled ? this.device.brushColor : null, isStroked);
  }

  moveTo(point: Point): void {
    this.device.state.position = point;
    this.isFigureOpen = false;
  }

  /** Lines or Bézier curves from the current position. */
  lineTo(points: Point[], isCurved = false): void {
    if (points.length < (isCurved ? 3 : 1)) return;
    const placed = this.device.place([this.device.state.position, ...points]);
    const rest = placed.slice(1);
    const start = this.isFigureOpen ? '' : `M${pointText(placed[0]!)}`;
    this.draw(start + (isCurved ? curves(rest) : `L${rest.map(pointText).join('L')}`), placed, false);
    this.device.state.position = points[points.length - 1]!;
    this.isFigureOpen = this.isRecording;
  }

  bezier(points: Point[]): void {
    const placed = this.device.place(points);
    if (placed.length > 3) this.draw(arc(placed), placed, false);
  }

  polygons(figures: Point[][], isClosed: boolean): void {
    const placed = figures.filter((points) => points.length > 1).map((points) => this.device.place(points));
    const data = placed.map(isClosed ? polygon : polyline).join('');
    this.draw(data, placed.length === 1 ? placed[0] : undefined, isClosed);
  }

  rectangle(box: Box): void {
    this.polygons([cornersOf(box)], true);
  }

  ellipse(box: Box): void {
    const placed = this.device.place(arcPoints(box, 0, TURN));
    this.draw(`${arc(placed)}Z`, placed, true);
  }

  roundedRectangle(given: Box, corner: Point): void {
    const box = boundsOf(cornersOf(given));
    const [width, height] = [
      Math.min(Math.abs(corner[0]), box.width),
      Math.min(Math.abs(corner[1]), box.height),
    ];
    const corners = cornersOf({ ...box, width: box.width - width, height: box.height - height }).map(
      ([x, y], index) =>
        this.device.place(arcPoints({ x, y, width, height }, ((index + 2) * TURN) / 4, TURN / 4)),
    );
    this.draw(
      `${corners.map((points, index) => arc(points, index ? 'L' : 'M')).join('')}Z`,
      corners.flat(),
      true,
    );
  }

  /** The part of an ellipse between the rays from its centre through two points. */
  arc(kind: ArcKind, given: Box, from: Point, to: Point): void {
    const box = boundsOf(cornersOf(given));
    const centre: Point = [box.x + box.width / 2, box.y + box.height / 2];
    const angleOf = ([x, y]: Point) => Math.atan2((y - centre[1]) * box.width, (x - centre[0]) * box.height);
    const { matrix, isClockwise } = this.device.state;
    // The direction is the one seen on the page, also when the mapping mirrors.
    const way = isClockwise === matrix[0] * matrix[3] - matrix[1] * matrix[2] > 0 ? 1 : -1;
    const sweep = ((angleOf(to) - angleOf(from)) * way + TURN) % TURN || TURN;
    const points = arcPoints(box, angleOf(from), sweep * way);
    if (kind === 'arcTo') {
      this.lineTo(points.slice(0, 1));
      return this.lineTo(points.slice(1), true);
    }
    const placed = this.device.place([centre, ...points]);
    const ending = { arc: '', chord: 'Z', pie: `L${pointText(placed[0]!)}Z` }[kind];
    this.draw(arc(placed.slice(1)) + ending, placed, kind !== 'arc');
  }

  /** With no outline, and whatever the path that is being recorded. */
  fillBox(box: Box, color: Color | null, mix: number = MIX.copy): void {
    const { state, output } = this.device;
    const fill = this.mixed(color, mix);
    if (!fill) return;
    const corners = this.device.place(cornersOf(box));
    const bounds = boundsOf(corners);
    const isUpright = state.matrix[1] === 0 && state.matrix[2] === 0;
    const data = isUpright ? rectangle(bounds) : polygon(corners);
    output.add(
      { kind: 'path', data, fill, fillRule: 'nonzero', stroke: null },
      state.clip,
      bounds,
      isUpright,
    );
  }

  fillPolygon(points: Point[], color: Color): void {
    this.paint(polygon(this.device.place(points)), undefined, color, false);
  }

  private draw(data: string, points: Point[] | undefined, isClosed: boolean): void {
    this.isFigureOpen = false;
    if (this.isRecording) this.path += data;
    else this.paint(data, points && boundsOf(points), isClosed ? this.device.brushColor : null, true);
  }

  private paint(data: string, bounds: Box | undefined, brushColor: Color | null, isStroked: boolean): void {
    const { state, output } = this.device;
    const fill = this.mixed(brushColor, state.mix);
    const stroke = isStroked && state.mix !== MIX.none && state.mix !== MIX.xor ? this.stroke() : null;
    if (!data || (!fill && !stroke)) return;
    const fillRule = state.isWinding ? 'nonzero' : 'evenodd';
    output.add({ kind: 'path', data, fill, fillRule, stroke }, state.clip, bounds, !fill);
  }

  private stroke(): Stroke | null {
    const { color, width, dashes } = this.device.state.pen;
    return color ? { color, dashes, width: Math.max(HAIRLINE, rounded(width * this.device.scale[0])) } : null;
  }

  /** The plain colour that comes nearest to mixing this one with what lies under it. */
  private mixed(color: Color | null, mix: number): Color | null {
    const { xor } = this;
    if (!color || mix === MIX.none) return null;
    if (mix === MIX.xor) {
      xor.passes += xor.isUndoing ? -1 : 1;
      xor.isUndoing &&= xor.passes > 0;
      xor.color = color;
      return null;
    }
    if (xor.passes > 0 && (color === '#000000' || mix === MIX.mask)) {
      xor.isUndoing = true;
      return color === '#000000' ? xor.color : `${xor.color!.slice(0, 7)}80`;
    }
    xor.passes = 0;
    xor.isUndoing = false;
    if (mix !== MIX.mask || color === '#000000') return color;
    return color === '#ffffff' ? null : `${color.slice(0, 7)}80`;
  }
}
