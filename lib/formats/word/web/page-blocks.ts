// Turns a web page's blocks into Word's.
import { textWidth } from '@/lib/formats/drawingml/text-width';
import type {
  HtmlBlock,
  HtmlCell,
  HtmlImage,
  HtmlLayout,
  HtmlParagraph,
  HtmlTable,
} from '@/lib/formats/html/model';
import { htmlText } from '@/lib/formats/html/text';
import { pixelSize } from '@/lib/formats/pictures/pixel-size';
import { POINTS_PER_PIXEL } from '@/lib/formats/typography/units';
import { clamp } from '@/lib/utils/clamp';

import { sum } from '../column-widths';
import { figure } from '../figures';
import { type Composer, Flow } from '../flow';
import type { ParagraphFormat, RunFormat } from '../formatting';
import type { Block, Cell, Figure, Table } from '../model';

const LINE_PT = 450;
const MARKER_PT = 18;
const SAMPLED_ROWS = 100;
const CELL_MARGINS_PT = 12;
/** A smaller picture only holds a gap open, or counts visits. */
const LEAST_PICTURE_PT = 2;
const UNLOADED_PICTURE_PT = [96, 24] as const;

function figureOf({ load, alt, widthPt, heightPt }: HtmlImage): Figure | undefined {
  const picture = widthPt && heightPt ? null : load();
  const [ownWidth, ownHeight] =
    (picture && pixelSize(picture)?.map((pixels) => pixels * POINTS_PER_PIXEL)) ?? UNLOADED_PICTURE_PT;
  const width = widthPt ?? (heightPt ? (heightPt * ownWidth) / ownHeight! : ownWidth);
  const height = heightPt ?? (width * ownHeight!) / ownWidth;
  if (!(Math.min(width, height) >= LEAST_PICTURE_PT)) return undefined;
  const scale = Math.min(1, LINE_PT / width);
  return figure({ widthPt: width * scale, heightPt: height * scale }, alt, load);
}

function paragraphFormat(layout: HtmlLayout, hasMarker: boolean): ParagraphFormat {
  const { isRightToLeft = false, heading, background, hasRuleBelow = false } = layout;
  const { indentPt = 0, firstLinePt = 0, beforePt = 0, afterPt = 0 } = layout;
  const end = isRightToLeft ? 'left' : 'right';
  const isSide = layout.align === 'left' || layout.align === 'right';
  return {
    align: isSide ? (layout.align === end ? 'right' : 'left') : (layout.align ?? 'left'),
    isRightToLeft,
    heading,
    hasRuleBelow,
    shading: background === '#ffffff' ? undefined : background,
    indentPt: hasMarker ? Math.max(indentPt, MARKER_PT) : indentPt,
    firstLinePt: hasMarker ? -MARKER_PT : firstLinePt,
    beforePt,
    afterPt,
  };
}

/** The stated widths, and for the other columns the width of their text, as a browser would settle them. */
function columnWidths({ rows, columnCount, columnWidthsPt }: HtmlTable, sizePt: number): number[] {
  const stated = [...columnWidthsPt];
  const needed = Array<number>(columnCount).fill(CELL_MARGINS_PT);
  for (const { column, columnSpan, style, blocks } of rows
    .slice(0, SAMPLED_ROWS)
    .flatMap((row) => row.cells)) {
    if (columnSpan > 1) continue;
    stated[column] ??= style.widthPt;
    const hasPicture = blocks.some(
      (block) => block.kind === 'paragraph' && block.inlines.some(({ kind }) => kind === 'image'),
    );
    const width = blocks.some(({ kind }) => kind === 'table')
      ? LINE_PT
      : textWidth(htmlText(blocks).slice(0, 80), style.text.sizePt ?? sizePt) + CELL_MARGINS_PT;
    needed[column] = Math.max(needed[column]!, width, hasPicture ? LINE_PT / 3 : 0);
  }
  const widths = needed.map((width, column) => clamp(stated[column] || width, 1, LINE_PT));
  // The widest columns give way first, since their text can wrap.
  let widest = LINE_PT;
  while (widest > 60 && sum(widths.map((width) => Math.min(width, widest))) > LINE_PT) widest *= 0.9;
  return widths.map((width) => Math.min(width, widest));
}

export class PageConverter {
  private readonly composer: Composer;
  private readonly base: RunFormat;

  constructor(composer: Composer, base: RunFormat) {
    this.composer = composer;
    this.base = base;
  }

  /** Pauses after each table row and each block outside a table. */
  *convert(blocks: HtmlBlock[], isInCell = false): Generator<void, Block[]> {
    const flow = new Flow(this.composer);
    for (const block of blocks) {
      if (block.kind === 'paragraph') this.addParagraph(block, flow);
      else flow.blocks.push(block.kind === 'table' ? yield* this.table(block) : block);
      if (!isInCell || blocks.length > 1) yield;
    }
    return flow.take();
  }

  private addParagraph({ inlines, layout, marker }: HtmlParagraph, flow: Flow): void {
    let mark: RunFormat | undefined;
    for (const inline of inlines) {
      if (inline.kind === 'text') {
        const format = { ...this.base, ...inline.style, sizePt: inline.style.sizePt ?? this.base.sizePt };
        mark ??= { ...format, highlight: undefined, script: undefined };
        flow.addText(inline.text, format);
        continue;
      }
      const picture = figureOf(inline);
      if (picture) flow.addInline(picture);
    }
    const direct = paragraphFormat(layout, marker !== undefined);
    flow.endParagraph({ styleId: undefined, inherited: {}, direct, mark: mark ?? this.base, label: marker });
  }

  private *table(source: HtmlTable): Generator<void, Table> {
    const { hasBorders, isRightToLeft } = source;
    const columnsPt = columnWidths(source, this.base.sizePt ?? 12);
    const table: Table = { kind: 'table', columnsPt, hasBorders, isRightToLeft, rows: [] };
    let reaching: { cell: Cell; endRow: number }[] = [];
    for (const [index, row] of source.rows.entries()) {
      // A span ends with its group of rows, so a cell below may stand where it would reach.
      reaching = reaching.filter(({ cell, endRow }) => endRow > index && !row.cells.some(overlaps(cell)));
      const cells = reaching.map(({ cell }): Cell => ({ ...cell, continuesAbove: true, blocks: [] }));
      for (const { column, columnSpan, rowSpan, style, blocks } of row.cells) {
        const cell: Cell = {
          column,
          span: columnSpan,
          continuesAbove: false,
          shading: style.background === '#ffffff' ? undefined : style.background,
          verticalAlign: style.verticalAlign === 'top' ? undefined : style.verticalAlign,
          blocks: yield* this.convert(blocks, true),
        };
        cells.push(cell);
        if (rowSpan > 1) reaching.push({ cell, endRow: index + rowSpan });
      }
      cells.sort((a, b) => a.column - b.column).forEach(() => this.composer.countItem());
      if (row.cells.length > 0) table.rows.push({ cells, isHeader: row.isHeader });
      yield;
    }
    return table;
  }
}

const overlaps = (above: Cell) => (cell: HtmlCell) =>
  cell.column < above.column + above.span && above.column < cell.column + cell.columnSpan;
