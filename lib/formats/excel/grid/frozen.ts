import type { Axis } from './axis';
import { MOST_FROZEN } from './window';

/** In dp. A narrower column says too little to be worth keeping in sight. */
const NARROWEST = 56;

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
