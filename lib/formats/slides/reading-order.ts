import { isSideways } from '@/lib/formats/pictures/orientation';

import { withSidesSwapped } from './frames';
import type { Item, Slide } from './model';

type Axis = 'x' | 'y';

interface Placed {
  item: Item;
  x: [start: number, end: number];
  y: [start: number, end: number];
}

/** Boxes are mostly drawn larger than their text, so neighbours overlap by this much of their size. */
const SLACK = 0.1;
/** Bounds the work on a slide of very many boxes, which are then read row by row. */
const MOST_BOXES_IN_COLUMNS = 200;

function place(item: Item): Placed {
  const { x, y, width, height } = isSideways(item.frame.rotation) ? withSidesSwapped(item.frame) : item.frame;
  return {
    item,
    x: [x + width * SLACK, x + width * (1 - SLACK)],
    y: [y + height * SLACK, y + height * (1 - SLACK)],
  };
}

/** Splits boxes at each gap along an axis. */
function splitAtGaps(boxes: Placed[], axis: Axis): Placed[][] {
  const parts: Placed[][] = [];
  let reach = -Infinity;
  for (const box of [...boxes].sort((a, b) => a[axis][0] - b[axis][0])) {
    if (box[axis][0] >= reach) parts.push([]);
    parts.at(-1)!.push(box);
    reach = Math.max(reach, box[axis][1]);
  }
  return parts;
}

const hasColumns = (boxes: Placed[]) => splitAtGaps(boxes, 'x').length > 1;

/** Rows that share a gap between columns belong together: a heading stays with the list under it. */
function joinRowsInColumns(rows: Placed[][]): Placed[][] {
  const sections: Placed[][] = [];
  for (const row of rows) {
    const last = sections.at(-1);
    if (last && hasColumns(last) && hasColumns([...last, ...row])) last.push(...row);
    else sections.push([...row]);
  }
  return sections;
}

function ordered(boxes: Placed[]): Placed[] {
  if (boxes.length < 2) return boxes;
  const rows = splitAtGaps(boxes, 'y');
  if (boxes.length > MOST_BOXES_IN_COLUMNS) return rows.flatMap((row) => splitAtGaps(row, 'x').flat());
  const sections = joinRowsInColumns(rows);
  const parts = sections.length > 1 ? sections : splitAtGaps(boxes, 'x');
  return parts.length > 1 ? parts.flatMap(ordered) : rows.flat();
}

const roleOf = (item: Item) => (item.kind === 'text' ? item.role : 'body');

/** What holds words: the title, then the content from the top and a column at a time, then the footers. */
export function readingOrder({ items }: Slide): Item[] {
  const written = items.filter(({ kind }) => kind !== 'shape' && kind !== 'picture');
  return (['title', 'body', 'footer'] as const).flatMap((role) =>
    ordered(written.filter((item) => roleOf(item) === role).map(place)).map(({ item }) => item),
  );
}
