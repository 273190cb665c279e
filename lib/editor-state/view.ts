// How the shown page lies on the canvas. "Shown" coordinates are the page's units, from the top left
// of the page as it is displayed; page-frame.ts joins them to the page's own.
import { MAX_ZOOM } from '@/constants/pdf-view-limits';
import type { Point } from '@/lib/pdf/edit/edit-op';
import type { Region } from '@/lib/pdf/engine/protocol';
import { clamp } from '@/lib/utils/clamp';

export interface Size {
  width: number;
  height: number;
}

/** Where the page's top left corner is on the canvas, and how many dp one unit of the page takes. */
export interface PageView extends Point {
  scale: number;
}

const MARGIN = 8;

/** Once constrained, the whole page in the middle of the canvas. */
export const WHOLE_PAGE: PageView = { x: 0, y: 0, scale: 0 };

/** Once constrained, the top of the page at the canvas's width. */
export const fullWidth = (page: Size, canvas: Size): PageView => ({
  x: 0,
  y: MARGIN,
  scale: (canvas.width - 2 * MARGIN) / page.width,
});

function allowedScale(scale: number, page: Size, canvas: Size): number {
  const fittingWidth = Math.max(1, canvas.width - 2 * MARGIN) / page.width;
  const fittingHeight = Math.max(1, canvas.height - 2 * MARGIN) / page.height;
  return clamp(scale, Math.min(fittingWidth, fittingHeight), fittingWidth * MAX_ZOOM);
}

const allowedOffset = (offset: number, length: number, room: number) =>
  length + 2 * MARGIN <= room ? (room - length) / 2 : clamp(offset, room - MARGIN - length, MARGIN);

/** The nearest view in which the page can't be lost from sight. */
export function constrained(view: PageView, page: Size, canvas: Size): PageView {
  const scale = allowedScale(view.scale, page, canvas);
  return {
    scale,
    x: allowedOffset(view.x, page.width * scale, canvas.width),
    y: allowedOffset(view.y, page.height * scale, canvas.height),
  };
}

export const canvasToShown = (view: PageView, { x, y }: Point): Point => ({
  x: (x - view.x) / view.scale,
  y: (y - view.y) / view.scale,
});

/** What is under `around` stays there. */
export function zoomed(view: PageView, factor: number, around: Point, page: Size, canvas: Size): PageView {
  const scale = allowedScale(view.scale * factor, page, canvas);
  const held = canvasToShown(view, around);
  return { scale, x: around.x - held.x * scale, y: around.y - held.y * scale };
}

/** The part of the page that is in sight. */
export function visibleRegion(view: PageView, page: Size, canvas: Size): Region {
  const first = canvasToShown(view, { x: 0, y: 0 });
  const last = canvasToShown(view, { x: canvas.width, y: canvas.height });
  const [x, y] = [Math.max(0, first.x), Math.max(0, first.y)];
  return { x, y, width: Math.min(page.width, last.x) - x, height: Math.min(page.height, last.y) - y };
}
