import { columnEdges, fitColumns, sum } from '@/lib/formats/word/column-widths';
import { isLinedUp } from '@/lib/formats/word/lined-up-rows';
import type { Block, Figure, Row, Table } from '@/lib/formats/word/model';
import { isEmpty } from '@/lib/formats/word/reading-order';

import { drawFigure } from './draw-figure';
import { type TextExtent, linedUpScales } from './lined-up-cells';
import { alignedOffset, paragraphFragments } from './paragraph';
import { CELL_PADDING_PT, rowFragment, type LaidOutCell } from './row';
import { blank, heightOf, type LayoutContext, type Fragment } from './fragment';

const FIGURE_GAP_PT = 4;
/** Lines and gaps: a few pages' worth. */
const FRAGMENTS_PER_PART = 200;
/** A lined-up cell is laid out several times in one go. */
const MAX_LINED_UP_BLOCKS = 200;

function figureFragment(figure: Figure, context: LayoutContext): Fragment {
  const scale = Math.min(1, context.width / figure.widthPt, context.maxFigureHeight / figure.heightPt);
  const [width, height] = [figure.widthPt * scale, figure.heightPt * scale];
  const offset = alignedOffset(figure.align, context.width - width);
  return {
    height,
    draw: (canvas, x, y) => drawFigure(canvas, figure, { x: x + offset, y, width, height }, context),
  };
}

const cellContext = (context: LayoutContext, width: number): LayoutContext => ({
  ...context,
  width: Math.max(width - 2 * CELL_PADDING_PT, 1),
});

function extentsOf(blocks: Block[], context: LayoutContext): TextExtent[] {
  const extents: TextExtent[] = [];
  let open: TextExtent | undefined;
  let top = 0;
  for (const { height, hasText } of fragmentsOf(blocks, context, () => (open = undefined))) {
    if (!hasText) open = undefined;
    else if (open) open.bottom += height;
    else extents.push((open = { top, bottom: top + height }));
    top += height;
  }
  return extents;
}

function textScalesOf(row: Row, contexts: LayoutContext[]): number[] {
  const cells = row.cells.map(({ blocks }) => blocks);
  const isPlain = (blocks: Block[]) =>
    blocks.length <= MAX_LINED_UP_BLOCKS && blocks.every(({ kind }) => kind === 'paragraph');
  if (!isLinedUp(row) || !cells.every(isPlain)) return [];
  return linedUpScales(cells, (cell, textScale) =>
    extentsOf(cells[cell]!, { ...contexts[cell]!, textScale }),
  );
}

type OpenCell = Omit<LaidOutCell, 'fragments'> & { fragments: Generator<Fragment>; hasContent: boolean };

/** A row whose only content is in one cell may frame a whole document, so that cell is laid out in parts. */
function* rowParts(cells: OpenCell[]): Generator<LaidOutCell[]> {
  const most = cells.filter(({ hasContent }) => hasContent).length === 1 ? FRAGMENTS_PER_PART : Infinity;
  const next = cells.map(({ fragments }) => fragments.next());
  for (let isFirst = true, isLast = false; !isLast; isFirst = false) {
    const taken = cells.map(({ fragments }, index) => {
      const part: Fragment[] = [];
      for (let step = next[index]!; !step.done && part.length < most; step = next[index] = fragments.next())
        part.push(step.value);
      return part;
    });
    isLast = next.every(({ done }) => done);
    yield cells.map(({ border, ...cell }, index) => ({
      ...cell,
      fragments: taken[index]!,
      border: border && { top: border.top && isFirst, bottom: border.bottom && isLast },
    }));
  }
}

function* tableFragments(table: Table, context: LayoutContext): Generator<Fragment> {
  const widths = fitColumns(table, context.width, CELL_PADDING_PT);
  const squeeze = Math.min(1, context.width / sum(widths));
  const edges = columnEdges(widths.map((width) => width * squeeze));
  const headerRows: Fragment[] = [];
  for (const [index, row] of table.rows.entries()) {
    const below = table.rows[index + 1]?.cells;
    const contexts = row.cells.map(({ column, span }) =>
      cellContext(context, edges[column + span]! - edges[column]!),
    );
    const textScales = textScalesOf(row, contexts);
    const cells = row.cells.map(({ column, span, blocks, shading, continuesAbove, verticalAlign }, cell) => {
      const width = edges[column + span]! - edges[column]!;
      const x = table.isRightToLeft ? context.width - edges[column + span]! : edges[column]!;
      const bottom = !below?.some((cell) => cell.continuesAbove && cell.column === column);
      const border = table.hasBorders ? { top: !continuesAbove, bottom } : undefined;
      const fragments = fragmentsOf(blocks, {
        ...contexts[cell]!,
        shading: shading ?? context.shading,
        textScale: textScales[cell],
      });
      return { x, width, shading, border, verticalAlign, fragments, hasContent: !blocks.every(isEmpty) };
    });
    const isHeader = row.isHeader && headerRows.length === index;
    const repeats = !isHeader && heightOf(headerRows) < context.maxFigureHeight / 4;
    // A row as tall as a page would be shrunk, and its text with it.
    let minHeight = Math.min(row.minHeightPt ?? 0, context.maxFigureHeight / 2);
    for (const part of rowParts(cells)) {
      const fragment = rowFragment(part, repeats ? headerRows : undefined, minHeight);
      minHeight = 0;
      fragment.keepsWithNext = isHeader;
      if (isHeader) headerRows.push(fragment);
      yield fragment;
    }
  }
}

/** Lays blocks out in one column. Between two of them, the larger of their spacings counts. */
export function* fragmentsOf(
  blocks: Block[],
  context: LayoutContext,
  onBlock?: () => void,
): Generator<Fragment> {
  let gap = 0;
  for (const block of blocks) {
    const own = block.kind === 'figure' || block.kind === 'box' ? FIGURE_GAP_PT : 0;
    const { beforePt, afterPt } = block.kind === 'paragraph' ? block.layout : { beforePt: own, afterPt: own };
    if (gap + beforePt > 0) yield blank(Math.max(gap, beforePt), 'gap');
    gap = afterPt;
    if (block.kind === 'paragraph') yield* paragraphFragments(block, context);
    else if (block.kind === 'table') yield* tableFragments(block, context);
    else if (block.kind === 'figure') yield figureFragment(block, context);
    else if (block.kind === 'page-break') yield blank(0, 'page-break');
    else {
      const { width } = context;
      yield rowFragment([
        {
          x: 0,
          width,
          border: { top: true, bottom: true },
          fragments: [...fragmentsOf(block.blocks, cellContext(context, width))],
        },
      ]);
    }
    onBlock?.();
  }
  if (gap > 0) yield blank(gap, 'gap');
}
