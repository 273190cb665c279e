import { columnEdges, fitColumns, sum } from '@/lib/formats/word/column-widths';
import type { Block, Figure, Table } from '@/lib/formats/word/model';

import { alignedOffset, paragraphStrips } from './paragraph';
import { CELL_PADDING_PT, rowStrip } from './row';
import { blank, heightOf, type Setting, type Strip } from './strip';

const FIGURE_GAP_PT = 4;

function figureStrip(figure: Figure, setting: Setting): Strip {
  const scale = Math.min(1, setting.width / figure.widthPt, setting.tallestFigure / figure.heightPt);
  const [width, height] = [figure.widthPt * scale, figure.heightPt * scale];
  const offset = alignedOffset(figure.align, setting.width - width);
  setting.pictures.add(figure.load);
  return { height, draw: (canvas, x, y) => canvas.figure(figure, { x: x + offset, y, width, height }) };
}

const inCell = (blocks: Block[], setting: Setting, width: number, shading = setting.shading) => [
  ...stripsOf(blocks, { ...setting, shading, width: Math.max(width - 2 * CELL_PADDING_PT, 1) }),
];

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
      return { x, width, shading, border, strips: inCell(blocks, setting, width, shading) };
    });
    const isHeader = row.isHeader && headerRows.length === index;
    const repeats = !isHeader && heightOf(headerRows) < setting.tallestFigure / 4;
    const strip = rowStrip(cells, repeats ? headerRows : undefined);
    strip.staysWithNext = isHeader;
    if (isHeader) headerRows.push(strip);
    yield strip;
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
        { x: 0, width, border: { top: true, bottom: true }, strips: inCell(block.blocks, setting, width) },
      ]);
    }
    onBlock?.();
  }
  if (gap > 0) yield blank(gap, 'gap');
}
