import { rowFieldsOf } from '../row-text';
import type { Frame, TextBox } from './box-model';
import { frameOf, mergeBoxes, rowBoxes } from './boxes';
import { type Grid, rangeOf } from './grid';
import { CELL_PADDING, estimatedWidth, fontSizeOf, heightNeeded } from './metrics';

export interface MatchedCell {
  frame: Frame;
  /** By column, where each cell's text starts in the row's. Absent if the cell does not show the match whole. */
  offsets?: number[];
}

function showsAll({ text, style, frame, fontSize, lines, turned }: TextBox): boolean {
  if (turned || style.rotation) return false;
  const width = (estimatedWidth(text, style.font) * fontSize) / fontSizeOf(style.font);
  const fitsOneLine = !text.includes('\n') && width <= frame.width - 2 * CELL_PADDING + 1;
  return fitsOneLine || (lines > 1 && heightNeeded(text, style, frame.width) <= frame.height + 1);
}

/** Where a match in a cell's text is drawn. `room` is how much of the sheet is surely in sight. */
export function locateMatch(
  grid: Grid,
  row: number,
  column: number,
  room: { width: number; height: number },
): MatchedCell {
  const merge = grid.merges.at(row, column);
  const cell = frameOf(grid, merge ?? rangeOf(row, column));
  const box = merge
    ? mergeBoxes(grid, merge).text
    : rowBoxes(grid, row, [column, column]).texts.find((text) => text.column === column);
  const stored = grid.sheet.rows[row];
  if (!stored || box?.row !== row || box.column !== column) return { frame: cell };

  const fields = rowFieldsOf(grid.sheet, grid.display)(stored);
  const { frame } = box;
  const frozenEnd = grid.columns.start(grid.frozenColumns);
  const isSplit = frame.left < frozenEnd && frame.left + frame.width > frozenEnd;
  const fits = (frame.width <= room.width || frame.left < frozenEnd) && frame.height <= room.height;
  if (isSplit || !fits || fields[column]?.length !== box.text.length || !showsAll(box))
    return { frame: cell };
  let next = 0;
  return {
    frame,
    offsets: Array.from(fields, (field = '') => (next += field.length + 1) - field.length - 1),
  };
}
