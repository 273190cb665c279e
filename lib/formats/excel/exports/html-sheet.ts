import type {
  HtmlBlock,
  HtmlCell,
  HtmlCellStyle,
  HtmlRow,
  HtmlTable,
  HtmlTextStyle,
} from '@/lib/formats/html/model';
import { htmlText } from '@/lib/formats/html/text';
import { memoize } from '@/lib/utils/memoize';

import { WHOLE_SHEET } from '../cell-address';
import { pictureContent } from '../drawings';
import { type CellRange, type CellStyle, PLAIN_FONT, PLAIN_STYLE } from '../model';
import { TextSheet, withoutTextFormula, wrapped } from './text-sheet';

const LINE = { color: '#808080', thick: false };
const BOX = { left: LINE, right: LINE, top: LINE, bottom: LINE };
const UNSTYLED: HtmlCellStyle = { text: {} };
const PICTURE_POINTS = 48;
/** Enough to tell data from a message. */
const COUNTED_ROWS = 1000;

function firstInline(blocks: HtmlBlock[], kind: 'text' | 'image') {
  for (const block of blocks) {
    const inline = block.kind === 'paragraph' && block.inlines.find((each) => each.kind === kind);
    if (inline) return inline;
  }
  return undefined;
}

function cellStyle(
  box: HtmlCellStyle,
  { sizePt, color, bold, italic, underline, strike, highlight }: HtmlTextStyle,
) {
  return {
    ...PLAIN_STYLE,
    font: { size: sizePt ?? PLAIN_FONT.size, color, bold, italic, underline, strike },
    fill: highlight ?? box.background,
    borders: box.hasBorders ? BOX : undefined,
    align: box.align === 'justify' ? undefined : box.align,
    verticalAlign: box.verticalAlign ?? 'bottom',
  } satisfies CellStyle;
}

const isTable = (block: HtmlBlock) => block.kind === 'table';

/** Writes a page's paragraphs and tables down one sheet, as Excel does. */
export class HtmlSheet extends TextSheet {
  /** How many cells with text each of the first table rows has. */
  readonly filledCells: number[] = [];
  private row = 0;
  private readonly startedTables = new WeakSet<HtmlTable>();
  /** Those over several rows, which may claim more rows than their table has. */
  private tallMerges: CellRange[] = [];
  private readonly styleOf = memoize((box: HtmlCellStyle) =>
    memoize((text: HtmlTextStyle) => cellStyle(box, text)),
  );

  constructor() {
    super();
    // A page's pale text may lie on a background picture, or on a banner outside any table.
    this.builder.addStyleRule({ kind: 'undrawn', ranges: [WHOLE_SHEET] });
  }

  /**
   * Writes and removes what is finished of `blocks`, so that a long page is never in memory whole.
   * `unfinishedRows` holds each open table, with its last row if that wraps a long table.
   */
  take(blocks: HtmlBlock[], unfinishedRows?: ReadonlyMap<HtmlTable, HtmlRow | undefined>): void {
    let taken = 0;
    for (const block of blocks) {
      if (block.kind === 'table') {
        this.takeRows(block);
        if (unfinishedRows?.has(block)) {
          const cells = unfinishedRows.get(block)?.cells ?? [];
          for (const cell of cells)
            this.take(cell.blocks, cell === cells[cells.length - 1] ? unfinishedRows : undefined);
          break;
        }
        this.endMerges();
      } else if (unfinishedRows && taken === blocks.length - 1) break;
      else this.addParagraph(block);
      taken++;
    }
    blocks.splice(0, taken);
  }

  private addParagraph(block: HtmlBlock): void {
    const style = this.styleOf(UNSTYLED)(this.textStyleOf([block]) ?? UNSTYLED.text);
    for (const line of htmlText([block]).split('\n'))
      if (line.trim()) this.setText(this.row++, 0, line.trim(), style, false);
  }

  private takeRows(table: HtmlTable): void {
    if (this.filledCells.length === 0) this.builder.view.rightToLeft = table.isRightToLeft;
    this.startedTables.add(table);
    for (const row of table.rows.splice(0)) this.addRow(row);
  }

  /** A table that only lays out one value, such as an amount beside its sign, stays in its cell. */
  private needsOwnRows(cell: HtmlCell, { cells }: HtmlRow): boolean {
    return cell.blocks.some(
      (block) =>
        block.kind === 'table' &&
        (cells.length < 3 ||
          this.startedTables.has(block) ||
          (block.rows.length > 1 && block.columnCount > 1) ||
          block.rows.some((row) => row.cells.some(({ blocks }) => blocks.some(isTable)))),
    );
  }

  private addRow(row: HtmlRow): void {
    const wrappers: HtmlCell[] = [];
    let filled = 0;
    for (const cell of row.cells) {
      if (cell.blocks.some(isTable) && this.needsOwnRows(cell, row)) wrappers.push(cell);
    }
    const isLayout =
      wrappers.length > 0 &&
      row.cells.every((cell) => wrappers.includes(cell) || !htmlText(cell.blocks).trim());
    if (!isLayout) {
      for (const cell of row.cells) if (!wrappers.includes(cell) && this.addCell(cell, row)) filled++;
      if (this.filledCells.length < COUNTED_ROWS) this.filledCells.push(filled);
      this.row++;
    }
    if (wrappers.length > 0) this.endMerges();
    for (const { blocks } of wrappers) this.take(blocks);
  }

  /** Says whether it has text. */
  private addCell(
    { blocks, column, columnSpan, rowSpan, style: box }: HtmlCell,
    { cells }: HtmlRow,
  ): boolean {
    const { row, builder } = this;
    let text = htmlText(blocks).trim();
    if (text[0] === '=') text = withoutTextFormula(text);
    const style = this.styleOf(box)(this.textStyleOf(blocks) ?? box.text);
    if (columnSpan > 1 || rowSpan > 1) {
      const merge = { top: row, left: column, bottom: row + rowSpan - 1, right: column + columnSpan - 1 };
      if (rowSpan > 1) this.tallMerges.push(merge);
      else builder.addMerge(merge);
    }
    this.setText(
      row,
      column,
      text,
      columnSpan > 1 ? wrapped(style) : style,
      columnSpan === 1 && (cells.length > 1 || !/\s/.test(text)),
    );
    if (text) return true;

    const image = firstInline(blocks, 'image');
    const picture = image?.kind === 'image' && image.load();
    if (picture) {
      builder.setRowHeight(row, Math.max(image.heightPt ?? PICTURE_POINTS, 15), false);
      builder.setCellPicture(row, column, pictureContent(picture));
    }
    return false;
  }

  private textStyleOf(blocks: HtmlBlock[]): HtmlTextStyle | undefined {
    const inline = firstInline(blocks, 'text');
    return inline?.kind === 'text' ? inline.style : undefined;
  }

  private endMerges(): void {
    for (const merge of this.tallMerges)
      this.builder.addMerge({ ...merge, bottom: Math.min(merge.bottom, this.row - 1) });
    this.tallMerges = [];
  }
}
