import { type Cell, storedCell } from '../cells';
import { type Alignment, type CellRange, type CellValue, PLAIN_STYLE, type Row } from '../model';
import { firstAtLeast } from '../sorted';
import type { Span } from './axis';
import type { Frame, PaintBox, TextBox } from './box-model';
import { cellAt, type Grid, rangeOf } from './grid';
import { CELL_PADDING, estimatedWidth, fontSizeOf, indentOf, LINE_SPACING } from './metrics';
import { rotate } from './rotated';

/** No cell shows more; the rest is read by tapping it. */
const LONGEST_LINE = 400;
const LONGEST_WRAPPED = 4000;
const SMALLEST_NUMBER = 0.5;
const SMALLEST_TEXT = 0.8;
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u00c0-\u058f]*[\u0590-\u08ff]/;

export function frameOf({ rows, columns }: Grid, { top, left, bottom, right }: CellRange): Frame {
  return {
    left: columns.start(left),
    top: rows.start(top),
    width: columns.size(left, right),
    height: rows.size(top, bottom),
  };
}

function generalAlignment(value: CellValue): Alignment {
  if (typeof value === 'string') return STARTS_RIGHT_TO_LEFT.test(value) ? 'right' : 'left';
  if (typeof value === 'number') return 'right';
  return typeof value === 'object' && value?.verbatim.startsWith('=') ? 'left' : 'center';
}

function textBox(grid: Grid, range: CellRange, { value, style }: Cell): TextBox {
  const frame = frameOf(grid, range);
  const wraps = style.wrap && typeof value === 'string';
  const shown = grid.display.text(value, style);
  const text = wraps ? shown.slice(0, LONGEST_WRAPPED) : shown.slice(0, LONGEST_LINE).replace(/\s/g, ' ');
  const fontSize = fontSizeOf(style.font);
  const box: TextBox = {
    row: range.top,
    column: range.left,
    frame,
    text,
    style,
    color: grid.display.color(value, style),
    align: style.align ?? generalAlignment(value),
    fontSize,
    lines: wraps ? Math.max(1, Math.floor(frame.height / (fontSize * LINE_SPACING) + 0.2)) : 1,
  };
  if (typeof style.rotation === 'number') return rotate(box, style.rotation);
  if (!style.rotation) return box;
  const letters = [...text];
  const fitting = frame.height / (letters.length * LINE_SPACING);
  return {
    ...box,
    text: letters.join('\n'),
    lines: letters.length,
    align: style.align ?? 'center',
    fontSize: Math.min(fontSize, fitting),
  };
}

/** Excel shows "####" for a number that does not fit. Here it shrinks, since clipped digits would mislead. */
function shrink(box: TextBox, value: CellValue): TextBox {
  const { frame, style, text } = box;
  const fit = (frame.width - 2 * CELL_PADDING - indentOf(style)) / estimatedWidth(text, style.font);
  if (box.lines > 1 || style.rotation || !(fit < 1)) return box;
  if (typeof value === 'number') return { ...box, fontSize: box.fontSize * Math.max(fit, SMALLEST_NUMBER) };
  // Text that only just overflows was probably sized to fit in Excel's narrower font.
  return fit >= SMALLEST_TEXT ? { ...box, fontSize: box.fontSize * fit } : box;
}

/** Widens a line of text over the free cells beside it. */
function spill(grid: Grid, box: TextBox, isFree: (column: number) => boolean): TextBox {
  const { columns } = grid;
  const { column, frame, style } = box;
  const lacking =
    estimatedWidth(box.text, style.font) * 1.1 + 2 * CELL_PADDING + indentOf(style) - frame.width;
  const roomTowards = (step: 1 | -1) => {
    let room = 0;
    for (let next = column + step; room < lacking && next >= 0 && next < columns.count; next += step) {
      if (columns.size(next) > 0 && !isFree(next)) break;
      room += columns.size(next);
    }
    return room;
  };
  if (lacking <= 0) return box;

  const growsOnward = (box.align === 'left') !== grid.sheet.view.rightToLeft;
  let before = box.align === 'center' || !growsOnward ? Math.min(roomTowards(-1), lacking) : 0;
  let after = box.align === 'center' || growsOnward ? Math.min(roomTowards(1), lacking) : 0;
  if (box.align === 'center') {
    before = Math.min(before, lacking - Math.min(after, lacking / 2));
    after = Math.min(after, lacking - before);
  }
  return { ...box, frame: { ...frame, left: frame.left - before, width: frame.width + before + after } };
}

/** The places in `row` of the cells in a span, and of the nearest value on each side, which may spill into it. */
function placesAround({ columns, values }: Row, [left, right]: Span): Span {
  let first = firstAtLeast(columns, left) - 1;
  let last = firstAtLeast(columns, right + 1);
  while (first > 0 && values[first] === null) first--;
  while (last < columns.length - 1 && values[last] === null) last++;
  return [Math.max(first, 0), Math.min(last, columns.length - 1)];
}

/** What to draw for a span of one row. Merged cells are left to `mergeBoxes`. */
export function rowBoxes(grid: Grid, rowIndex: number, span: Span): { paints: PaintBox[]; texts: TextBox[] } {
  const merges = grid.merges.inRow(rowIndex);
  const isMerged = (column: number) => merges.some(({ left, right }) => left <= column && column <= right);
  const isDrawn = (column: number) => grid.columns.size(column) > 0 && !isMerged(column);
  const isFree = (column: number) =>
    !isMerged(column) && storedCell(grid.sheet, rowIndex, column).value === null;
  const [from, to] = [grid.columns.start(span[0]), grid.columns.start(span[1] + 1)];
  const isInSpan = ({ left, width }: Frame) => left < to && left + width > from;

  const paints: PaintBox[] = [];
  const texts: TextBox[] = [];
  const stylesByRule = grid.styles.inRow(rowIndex);
  const add = (column: number, cell: Cell) => {
    if (!isDrawn(column)) return;
    const { value } = cell;
    const style = stylesByRule?.(column, cell) ?? cell.style;
    const { fill, borders } = style;
    if (fill || borders)
      paints.push({ column, frame: frameOf(grid, rangeOf(rowIndex, column)), fill, borders });
    if (value === null) return;
    const box = textBox(grid, rangeOf(rowIndex, column), { value, style });
    const spills = !style.rotation && (typeof value === 'string' ? !style.wrap : typeof value === 'object');
    texts.push(shrink(spills ? spill(grid, box, isFree) : box, value));
  };

  const row = grid.sheet.rows[rowIndex];
  const [first, last] = row ? placesAround(row, span) : [0, -1];
  for (let at = first; row && at <= last; at++)
    add(row.columns[at]!, { value: row.values[at]!, style: row.styles[at]! });
  // A rule also paints cells that the file does not store.
  for (const column of stylesByRule ? grid.columns.shown(span) : []) {
    if (row?.columns[firstAtLeast(row.columns, column)] !== column)
      add(column, { value: null, style: PLAIN_STYLE });
  }
  return {
    paints: paints.filter(({ frame }) => isInSpan(frame)),
    texts: texts.filter(({ frame }) => isInSpan(frame)),
  };
}

export function mergeBoxes(grid: Grid, merge: CellRange): { paint: PaintBox; text: TextBox } {
  const cell = cellAt(grid, merge.top, merge.left);
  const { fill, borders } = cell.style;
  const right = cellAt(grid, merge.top, merge.right).style.borders?.right ?? borders?.right;
  const bottom = cellAt(grid, merge.bottom, merge.left).style.borders?.bottom ?? borders?.bottom;
  return {
    paint: { column: merge.left, frame: frameOf(grid, merge), fill, borders: { ...borders, right, bottom } },
    text: shrink(textBox(grid, merge, cell), cell.value),
  };
}

/** A note's own cell, or merge, however far the cell's text spills. */
export interface NoteBox {
  row: number;
  column: number;
  frame: Frame;
}

export function noteBoxes(grid: Grid, rows: readonly number[], [left, right]: Span): NoteBox[] {
  return rows.flatMap((row) =>
    [...(grid.notes.get(row)?.keys() ?? [])].flatMap((column) => {
      const range = grid.merges.at(row, column) ?? rangeOf(row, column);
      const frame = frameOf(grid, range);
      return frame.width > 0 && range.left <= right && range.right >= left ? [{ row, column, frame }] : [];
    }),
  );
}
