import type { Box, Point } from '@/lib/pdf/edit/edit-op';
import { clamp } from '@/lib/utils/clamp';

import type { ChangeOf } from './changes';

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

const distanceToBox = (point: Point, { x, y, w, h }: Box) =>
  distance(point, { x: clamp(point.x, x, x + w), y: clamp(point.y, y, y + h) });

/** The nearest box within `reach` of the point. Of several that hold it, the topmost. */
export function nearestBox<T extends Box>(boxes: readonly T[], point: Point, reach: number): T | undefined {
  let found: T | undefined;
  let least = reach;
  for (const box of boxes) {
    const gap = distanceToBox(point, box);
    if (gap <= least) [found, least] = [box, gap];
  }
  return found;
}

function distanceToLine(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = clamp(((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return distance(point, { x: from.x + along * dx, y: from.y + along * dy });
}

/** Points along a line, at most `gap` apart. A quick finger reports only a few points of its way. */
export function pointsAlong(from: Point, to: Point, gap: number): Point[] {
  const steps = Math.max(1, Math.ceil(distance(from, to) / gap));
  return Array.from({ length: steps + 1 }, (_, step) => ({
    x: from.x + ((to.x - from.x) * step) / steps,
    y: from.y + ((to.y - from.y) * step) / steps,
  }));
}

/** Whether an eraser of radius `reach` meets the stroke at one of these points. */
export function isErased(stroke: ChangeOf<'ink'>, way: readonly Point[], reach: number): boolean {
  const { points, width } = stroke.payload;
  const near = reach + width / 2;
  for (const at of way) {
    if (distanceToBox(at, stroke) > near) continue;
    if (points.some((point, index) => distanceToLine(at, points[index - 1] ?? point, point) <= near))
      return true;
  }
  return false;
}
