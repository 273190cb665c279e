import type { Edges, Frame, TableCell, TableItem } from './model';
import type { SlideBudget } from './slide-budget';

/** The rows and columns that a cell covers, both ends included. */
export type Span = Edges;

export type SpanningCell = Pick<TableCell, 'text' | 'fill' | 'borders'> & { span: Span };

const BLANK = { text: null, fill: null, borders: { left: null, top: null, right: null, bottom: null } };

const total = (sizes: number[], first: number, last: number) =>
  sizes.slice(first, last + 1).reduce((sum, size) => sum + size, 0);

/** Lays cells on a grid. One that spans rows is drawn as a slice in each, with no border between them. */
export function tableItem(
  frame: Frame,
  widths: number[],
  heights: number[],
  cells: SpanningCell[],
  budget: SlideBudget,
): TableItem {
  budget.spend('cells', widths.length * heights.length);
  const starts = new Map(cells.map((cell) => [cell.span.top * widths.length + cell.span.left, cell]));
  /** By column, the latest cell that began there. */
  const above: SpanningCell[] = [];

  const rows = heights.map((minHeight, row) => {
    const slices: TableCell[] = [];
    for (let column = 0; column < widths.length;) {
      const reaching = above[column];
      const isCovered = reaching !== undefined && reaching.span.bottom >= row;
      const cell = isCovered
        ? reaching
        : (starts.get(row * widths.length + column) ?? {
            ...BLANK,
            span: { left: column, top: row, right: column, bottom: row },
          });
      const { span, borders } = (above[column] = cell);
      slices.push({
        text: isCovered ? null : cell.text,
        fill: cell.fill,
        width: total(widths, span.left, span.right),
        spannedHeight: span.bottom > span.top ? total(heights, span.top, span.bottom) : null,
        borders: {
          ...borders,
          top: isCovered ? null : borders.top,
          bottom: span.bottom > row ? null : borders.bottom,
        },
      });
      column = span.right + 1;
    }
    return { minHeight, cells: slices };
  });
  return { kind: 'table', frame, rows };
}
