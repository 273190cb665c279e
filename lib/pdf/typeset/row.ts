import { drawStack, heightOf, splitStack, type Strip } from './strip';

export const CELL_PADDING_PT = 4;
const CELL_GAP_PT = 1.5;
/** A row this short moves to the next page whole. */
const SHORT_ROW_PT = 100;

export interface SetCell {
  x: number;
  width: number;
  strips: Strip[];
  shading?: string;
  /** Absent in a table without borders. Cells that are merged upright have no line between them. */
  border?: { top: boolean; bottom: boolean };
}

/** Cells side by side, which can be cut between their lines to run over pages. */
export function rowStrip(cells: SetCell[], heading?: Strip[]): Strip {
  const height = cells.reduce((most, cell) => Math.max(most, heightOf(cell.strips)), 0) + 2 * CELL_GAP_PT;
  return {
    height,
    heading,
    draw(canvas, left, y) {
      for (const { x, width, shading } of cells)
        if (shading) canvas.fill({ x: left + x, y, width, height }, shading);
      for (const { x, width, border, strips } of cells) {
        if (border) canvas.frame({ x: left + x, y, width, height }, border);
        drawStack(strips, canvas, left + x + CELL_PADDING_PT, y + CELL_GAP_PT);
      }
    },
    split(room) {
      if (height < SHORT_ROW_PT) return undefined;
      const parts = cells.map((cell) => splitStack(cell.strips, room - 2 * CELL_GAP_PT));
      if (parts.every(([fitting]) => fitting.every(({ role }) => role))) return undefined;
      const part = (side: 0 | 1) =>
        rowStrip(
          cells.map((cell, index) => ({ ...cell, strips: parts[index]![side] })),
          heading,
        );
      return [part(0), part(1)];
    },
  };
}
