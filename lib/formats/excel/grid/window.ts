import type { Axis, Span } from './axis';

/** The drawn cells change only when the scroll position crosses one of these steps, in dp on screen. */
export const SCROLL_STEP = 96;
const STEPS_AHEAD = 2;
/** The sheet's own frozen rows or columns stay in sight only if they leave most of the screen to the rest. */
export const MOST_FROZEN = 0.4;

/** One direction of the grid, split into the part that stays and the part that scrolls. */
export interface AxisWindow {
  frozen: Span;
  /** The scrolling rows or columns that are on screen or nearly so. */
  drawn: Span;
  /** At 100% zoom. */
  frozenLength: number;
  scrollingLength: number;
}

interface Viewport {
  /** In dp on screen. */
  length: number;
  /** The scroll position, in whole steps. */
  step: number;
  zoom: number;
}

/** How many of the first rows or columns stay in sight. */
export function frozenCountOf(axis: Axis, frozenInFile: number, length: number, zoom: number): number {
  const fits = frozenInFile > 0 && axis.start(frozenInFile) * zoom <= length * MOST_FROZEN + 1;
  return fits ? Math.min(frozenInFile, axis.count) : 0;
}

export function axisWindow(axis: Axis, frozenInFile: number, { length, step, zoom }: Viewport): AxisWindow {
  const frozenCount = frozenCountOf(axis, frozenInFile, length, zoom);
  const frozenLength = axis.start(frozenCount);
  const from = Math.max(0, step - STEPS_AHEAD) * SCROLL_STEP;
  const to = (step + 1 + STEPS_AHEAD) * SCROLL_STEP + length;
  return {
    frozen: [0, frozenCount - 1],
    drawn: axis.between(frozenLength + from / zoom, to / zoom),
    frozenLength,
    scrollingLength: axis.length - frozenLength,
  };
}
