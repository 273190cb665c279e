import type { Box, Point } from '@/lib/pdf/edit/edit-op';
import { boxAround } from '@/lib/pdf/edit/geometry';
import type { PageGeometry, Region } from '@/lib/pdf/engine/protocol';
import { clamp } from '@/lib/utils/clamp';

import type { Size } from './view';

const A4_WIDTH = 595;

/** The one mapping between the page as it is shown, cropped and turned, and its own coordinates. */
export class PageFrame implements Size {
  readonly width: number;
  readonly height: number;
  /** 1, except on a page that sets its own unit, as very large drawings do. */
  readonly pointsPerUnit: number;
  /** How many times larger than A4 the page is, as scans often are. Pens, notes and new text grow by this. */
  readonly sizeFactor: number;
  /** The shown top left corner, and the directions of shown x and y, in the page's coordinates. */
  private readonly origin: Point;
  private readonly across: Point;
  private readonly down: Point;

  constructor({ box: [left, bottom, right, top], rotation, width }: PageGeometry) {
    const isSideways = rotation % 180 !== 0;
    this.width = isSideways ? top - bottom : right - left;
    this.height = isSideways ? right - left : top - bottom;
    this.pointsPerUnit = width / this.width;
    this.sizeFactor = Math.max(1, Math.round(Math.min(this.width, this.height) / A4_WIDTH));
    this.origin = { x: rotation < 180 ? left : right, y: rotation === 0 || rotation === 270 ? top : bottom };
    const forwards = rotation < 180 ? 1 : -1;
    this.across = isSideways ? { x: 0, y: forwards } : { x: forwards, y: 0 };
    this.down = { x: this.across.y, y: -this.across.x };
  }

  toPage({ x, y }: Point): Point {
    const { origin, across, down } = this;
    return { x: origin.x + x * across.x + y * down.x, y: origin.y + x * across.y + y * down.y };
  }

  toShown(point: Point): Point {
    const { origin, across, down } = this;
    const [x, y] = [point.x - origin.x, point.y - origin.y];
    return { x: x * across.x + y * across.y, y: x * down.x + y * down.y };
  }

  regionOf({ x, y, w, h }: Box): Region {
    const shown = boxAround([this.toShown({ x, y }), this.toShown({ x: x + w, y: y + h })]);
    return { x: shown.x, y: shown.y, width: shown.w, height: shown.h };
  }

  /** The box of a shown region, which is first moved back onto the page if it sticks out. */
  place({ width, height, ...corner }: Region): Box {
    const x = clamp(corner.x, 0, this.width - width);
    const y = clamp(corner.y, 0, this.height - height);
    return boxAround([this.toPage({ x, y }), this.toPage({ x: x + width, y: y + height })]);
  }

  placeAround(middle: Point, { width, height }: Size): Box {
    return this.place({ x: middle.x - width / 2, y: middle.y - height / 2, width, height });
  }
}
