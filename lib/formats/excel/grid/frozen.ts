import type { Axis, Span } from './axis';
import { frozenCountOf, MOST_FROZEN } from './window';

/** In dp. A narrower column says too little to be worth keeping in sight. */
const NARROWEST = 56;
/** Of the screen's height: enough for two rows of headings. */
const HEADINGS_SHARE = 0.15;

/** The one width that the widest columns are cut to, so that all fit in `room`. */
function commonWidth(widths: number[], room: number): number {
  const ascending = [...widths].sort((a, b) => a - b);
  for (const [index, width] of ascending.entries()) {
    const share = Math.floor(room / (ascending.length - index));
    if (width > share) return share;
    room -= width;
  }
  return Infinity;
}

/**
 * Narrows a sheet's frozen columns until they leave most of the screen to the rest. If there are too many for
 * that, only the first ones stay frozen. `screenWidth` is in the axis's own units.
 */
export function fitFrozenColumns(columns: Axis, frozenInFile: number, screenWidth: number) {
  const room = Math.floor(screenWidth * MOST_FROZEN);
  const narrowest = Math.min(NARROWEST, room);
  const widths: number[] = [];
  for (let least = 0; widths.length < Math.min(frozenInFile, columns.count);) {
    const width = columns.size(widths.length);
    if ((least += Math.min(width, narrowest)) > room) break;
    widths.push(width);
  }
  const most = commonWidth(widths, room);
  return {
    frozenCount: widths.length,
    columns:
      most === Infinity ? columns : columns.withFirstSizes(widths.map((width) => Math.min(width, most))),
  };
}

/**
 * Frozen rows that are too tall to stay are mostly a title over the columns' headings. These are the last of
 * them, which stick to the top once the rest has scrolled away. `screenHeight` is in the axis's own units.
 */
export function stickyRows(rows: Axis, frozenInFile: number, screenHeight: number): Span | undefined {
  if (frozenCountOf(rows, frozenInFile, screenHeight, 1) > 0) return undefined;
  const frozen = rows.shown([0, Math.min(frozenInFile, rows.count) - 1]);
  const last = frozen[frozen.length - 1];
  if (last === undefined || rows.size(last) > screenHeight * MOST_FROZEN) return undefined;
  return [frozen.find((row) => rows.size(row, last) <= screenHeight * HEADINGS_SHARE) ?? last, last];
}
