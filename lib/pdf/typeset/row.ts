import { drawStack, heightOf, splitStack, type Fragment } from './fragment';

export const CELL_PADDING_PT = 4;
const CELL_GAP_PT = 1.5;
/** A row this short moves to the next page whole. */
const SHORT_ROW_PT = 100;
/** The share of a cell's spare height that goes above its content. */
const DROPS = { center: 0.5, bottom: 1 };

export interface LaidOutCell {
  x: number;
  width: number;
  fragments: Fragment[];
  shading?: string;
  verticalAlign?: keyof typeof DROPS;
  /** Absent in a table without borders. Cells that are merged vertically have no line between them. */
  border?: { top: boolean; bottom: boolean };
}

/** Cells side by side, which can be cut between their lines to run over pages. */
export function rowFragment(cells: LaidOutCell[], heading?: Fragment[], minHeight = 0): Fragment {
  const height = cells.reduce(
    (most, cell) => Math.max(most, heightOf(cell.fragments) + 2 * CELL_GAP_PT),
    minHeight,
  );
  return {
    height,
    heading,
    draw(canvas, left, y) {
      for (const { x, width, shading } of cells)
        if (shading) canvas.fill({ x: left + x, y, width, height }, shading);
      for (const { x, width, border, fragments, verticalAlign } of cells) {
        if (border) canvas.frame({ x: left + x, y, width, height }, border);
        const drop = verticalAlign
          ? (height - 2 * CELL_GAP_PT - heightOf(fragments)) * DROPS[verticalAlign]
          : 0;
        drawStack(fragments, canvas, left + x + CELL_PADDING_PT, y + CELL_GAP_PT + drop);
      }
    },
    split(room) {
      if (height < SHORT_ROW_PT) return undefined;
      const parts = cells.map((cell) => splitStack(cell.fragments, room - 2 * CELL_GAP_PT));
      if (parts.every(([fitting]) => fitting.every(({ role }) => role))) return undefined;
      // Only its minimum height does not fit.
      if (parts.every(([, rest]) => rest.length === 0)) return undefined;
      const part = (side: 0 | 1) =>
        rowFragment(
          cells.map((cell, index) => ({ ...cell, fragments: parts[index]![side] })),
          heading,
        );
      return [part(0), part(1)];
    },
  };
}
