import { columnEdges, fitColumns, sum } from '@/lib/formats/word/column-widths';
import type { Block, Figure, Table } from '@/lib/formats/word/model';
import { isEmpty } from '@/lib/formats/word/reading-order';

import { alignedOffset, paragraphStrips } from './paragraph';
import { CELL_PADDING_PT, rowStrip, type SetCell } from './row';
import { blank, heightOf, type Setting, type Strip } from './strip';

const FIGURE_GAP_PT = 4;
/** Lines and gaps: a few pages' worth. */
const STRIPS_PER_PART = 200;

function figureStrip(figure: Figure, setting: Setting): Strip {
  const scale = Math.min(1, setting.width / figure.widthPt, setting.tallestFigure / figure.heightPt);
  const [width, height] = [figure.widthPt * scale, figure.heightPt * scale];
  const offset = alignedOffset(figure.align, setting.width - width);
  setting.pictures.add(figure.load);
  return { height, draw: (canvas, x, y) => canvas.figure(figure, { x: x + offset, y, width, height }) };
}

const inCell = (blocks: Block[], setting: Setting, width: number, shading = setting.shading) =>
  stripsOf(blocks, { ...setting, shading, width: Math.max(width - 2 * CELL_PADDING_PT, 1) });

type OpenCell = Omit<SetCell, 'strips'> & { strips: Generator<Strip>; hasContent: boolean };

/** A row whose only content is in one cell may frame a whole document, so that cell is set in parts. */
function* rowParts(cells: OpenCell[]): Generator<SetCell[]> {
  const most = cells.filter(({ hasContent }) => hasContent).length === 1 ? STRIPS_PER_PART : Infinity;
  const next = cells.map(({ strips }) => strips.next());
  for (let isFirst = true, isLast = false; !isLast; isFirst = false) {
    const taken = cells.map(({ strips }, index) => {
      const part: Strip[] = [];
      for (let step = next[index]!; !step.done && part.length < most; step = next[index] = strips.next())
        part.push(step.value);
      return part;
    });
    isLast = next.every(({ done }) => done);
    yield cells.map(({ border, ...cell }, index) => ({
      ...cell,
      strips: taken[index]!,
      border: border && { top: border.top && isFirst, bottom: border.bottom && isLast },
    }));
  }
}

function* tableStrips(table: Table, setting: Setting): Generator<Strip> {
  const widths = fitColumns(table, setting.width, CELL_PADDING_PT);
  const squeeze = Math.min(1, setting.width / sum(widths));
  const edges = columnEdges(widths.map((width) => width * squeeze));
  const headerRows: Strip[] = [];
  for (const [index, row] of table.rows.entries()) {
    const below = table.rows[index + 1]?.cells;
    const cells = row.cells.map(({ column, span, blocks, shading, continuesAbove }) => {
      const width = edges[column + span]! - edges[column]!;
      const x = table.isRightToLeft ? setting.width - edges[column + span]! : edges[column]!;
      const bottom = !below?.some((cell) => cell.continuesAbove && cell.column === column);
      const border = table.hasBorders ? { top: !continuesAbove, bottom } : undefined;
      const strips = inCell(blocks, setting, width, shading);
      return { x, width, shading, border, strips, hasContent: !blocks.every(isEmpty) };
    });
    const isHeader = row.isHeader && headerRows.length === index;
    const repeats = !isHeader && heightOf(headerRows) < setting.tallestFigure / 4;
    for (const part of rowParts(cells)) {
      const strip = rowStrip(part, repeats ? headerRows : undefined);
      strip.staysWithNext = isHeader;
      if (isHeader) headerRows.push(strip);
      yield strip;
    }
  }
}

/** Lays blocks out in one column. Between two of them, the larger of their spacings counts. */
export function* stripsOf(blocks: Block[], setting: Setting, onBlock?: () => void): Generator<Strip> {
  let gap = 0;
  for (const block of blocks) {
    const own = block.kind === 'figure' || block.kind === 'box' ? FIGURE_GAP_PT : 0;
    const { beforePt, afterPt } = block.kind === 'paragraph' ? block.layout : { beforePt: own, afterPt: own };
    if (gap + beforePt > 0) yield blank(Math.max(gap, beforePt), 'gap');
    gap = afterPt;
    if (block.kind === 'paragraph') yield* paragraphStrips(block, setting);
    else if (block.kind === 'table') yield* tableStrips(block, setting);
    else if (block.kind === 'figure') yield figureStrip(block, setting);
    else if (block.kind === 'page-break') yield blank(0, 'page-break');
    else {
      const { width } = setting;
      yield rowStrip([
        {
          x: 0,
          width,
          border: { top: true, bottom: true },
          strips: [...inCell(block.blocks, setting, width)],
        },
      ]);
    }
    onBlock?.();
  }
  if (gap > 0) yield blank(gap, 'gap');
}
