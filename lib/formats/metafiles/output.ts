import {
  MAX_BITMAP_PIXELS,
  MAX_METAFILE_POINTS,
  MAX_METAFILE_RECORDS,
  MAX_VECTOR_ITEMS,
} from '@/constants/graphics-limits';
import type { Box, VectorDrawing, VectorItem, VectorPath } from '@/lib/formats/vector/model';
import { rectangle } from '@/lib/formats/vector/path';
import { CannotOpenError } from '@/lib/utils/errors';

/** What shows is inside both the box and the path. */
export interface Clip {
  box: Box;
  path?: string;
}

export const tooDetailed = () => new CannotOpenError('One of its pictures is too detailed.');

/** Android parses and paints a very long path slowly. */
const LONGEST_MERGED_PATH = 20_000;

const contains = (outer: Box, inner: Box) =>
  inner.x >= outer.x &&
  inner.y >= outer.y &&
  inner.x + inner.width <= outer.x + outer.width &&
  inner.y + inner.height <= outer.y + outer.height;

const looksAlike = (a: VectorPath, b: VectorPath) =>
  a.fill === b.fill &&
  a.stroke?.color === b.stroke?.color &&
  a.stroke?.width === b.stroke?.width &&
  a.stroke?.dashes === b.stroke?.dashes;

/** Gathers a metafile's items into as few paths and clip groups as it can, and enforces the limits. */
export class Output {
  readonly drawing: VectorDrawing;
  readonly page: Box;
  private mergeable: VectorPath | undefined;
  private readonly left = {
    records: MAX_METAFILE_RECORDS,
    points: MAX_METAFILE_POINTS,
    items: MAX_VECTOR_ITEMS,
    pixels: MAX_BITMAP_PIXELS,
  };

  constructor(width: number, height: number) {
    this.drawing = { width, height, items: [] };
    this.page = { x: 0, y: 0, width, height };
  }

  spend(what: keyof Output['left'], count: number): void {
    if ((this.left[what] -= count) < 0) throw tooDetailed();
  }

  /** `mayMerge` is for paths that look the same when joined: plain lines, and plain rectangles. */
  add(item: VectorItem, clip: Clip, bounds: Box | undefined, mayMerge = false): void {
    const { box, path } = clip;
    if (box.width <= 0 || box.height <= 0) return;
    let { items } = this.drawing;
    const needsBox = !contains(box, this.page) && !(bounds && contains(box, bounds));
    if (needsBox) items = this.groupIn(items, rectangle(box));
    if (path) items = this.groupIn(items, path);

    const last = this.mergeable;
    if (
      mayMerge &&
      item.kind === 'path' &&
      last &&
      last === items[items.length - 1] &&
      looksAlike(last, item)
    ) {
      last.data += item.data;
      if (last.data.length > LONGEST_MERGED_PATH) this.mergeable = undefined;
      return;
    }
    this.spend('items', 1);
    this.mergeable = mayMerge && item.kind === 'path' ? item : undefined;
    items.push(item);
  }

  private groupIn(items: VectorItem[], data: string): VectorItem[] {
    const last = items[items.length - 1];
    if (last?.kind === 'clip' && last.data === data) return last.items;
    this.spend('items', 1);
    // Each group repeats its path, at about ten characters a point.
    this.spend('points', data.length / 10);
    const members: VectorItem[] = [];
    items.push({ kind: 'clip', data, items: members });
    return members;
  }
}
