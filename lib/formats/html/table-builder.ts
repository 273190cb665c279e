import { MAX_HTML_COLUMNS } from '@/constants/html-limits';
import { clamp } from '@/lib/utils/clamp';
import { CannotOpenError } from '@/lib/utils/errors';

import type { Attributes } from './default-styles';
import type { ElementStyle } from './element-style';
import type { HtmlBlock, HtmlCell, HtmlRow, HtmlTable } from './model';

const WIDEST_SPAN = 1000;
const TALLEST_SPAN = 65_534;

const spanOf = (value: string | undefined, most: number) =>
  value === undefined ? 1 : clamp(parseInt(value, 10) || 1, 1, most);

/** Places cells on a table's grid. A new row or cell ends the last, whether or not its end tag came. */
export class TableBuilder {
  readonly table: HtmlTable;
  /** The blocks that the table is the last of. */
  readonly siblings: HtmlBlock[];
  /** The styles that a row group, a row and a cell inherit from, whatever else was left open. */
  readonly tableStyle: ElementStyle;
  groupStyle: ElementStyle;
  rowStyle: ElementStyle;
  cell: HtmlCell | undefined;
  /** Its element was closed by an end tag of something else. More rows may follow. */
  isAbandoned = false;
  row: HtmlRow | undefined;
  private nextColumn = 0;
  /** For each column, the first row that no cell above reaches into. */
  private freeFromRow: number[] = [];
  /** A `tfoot` may be written before the body, but is shown after it. */
  private readonly footerRows: HtmlRow[] = [];
  private rowCount = 0;

  constructor(style: ElementStyle, siblings: HtmlBlock[]) {
    this.tableStyle = this.groupStyle = this.rowStyle = style;
    this.siblings = siblings;
    this.table = {
      kind: 'table',
      rows: [],
      columnCount: 0,
      columnWidthsPt: [],
      hasBorders: style.box.hasBorders ?? false,
      isRightToLeft: style.layout.isRightToLeft ?? false,
    };
    siblings.push(this.table);
  }

  addColumns(style: ElementStyle, { span }: Attributes): void {
    const widths = this.table.columnWidthsPt;
    for (let count = spanOf(span, WIDEST_SPAN); count > 0 && widths.length < MAX_HTML_COLUMNS; count--)
      widths.push(style.box.widthPt);
  }

  /** Also for a group's end, with the table's style. */
  beginGroup(style: ElementStyle): void {
    this.endRow();
    this.groupStyle = this.rowStyle = style;
    this.freeFromRow = [];
  }

  beginRow(style: ElementStyle): void {
    this.endRow();
    this.rowStyle = style;
    if (!style.isHidden) this.row = { cells: [], isHeader: this.groupStyle.tag === 'thead' };
  }

  beginCell(style: ElementStyle, { colspan, rowspan }: Attributes): void {
    this.cell = undefined;
    if (style.isHidden) return;
    if (!this.row) this.beginRow(this.groupStyle);
    const { table, freeFromRow, rowCount } = this;
    let column = this.nextColumn;
    while (column < freeFromRow.length && freeFromRow[column]! > rowCount) column++;
    const rowSpan = spanOf(rowspan, TALLEST_SPAN);
    const widest = spanOf(colspan, WIDEST_SPAN);
    // A span stops short of a cell that reaches down from above.
    let end = column + 1;
    while (end < column + widest && !(freeFromRow[end]! > rowCount)) end++;
    if (end > MAX_HTML_COLUMNS) throw new CannotOpenError('It has a table with too many columns.');
    if (rowSpan > 1) for (let index = column; index < end; index++) freeFromRow[index] = rowCount + rowSpan;
    this.nextColumn = end;
    if (end > table.columnCount) table.columnCount = end;
    if (style.box.hasBorders) table.hasBorders = true;
    const isHeader = style.tag === 'th';
    this.cell = { column, columnSpan: end - column, rowSpan, isHeader, style: style.box, blocks: [] };
    this.row?.cells.push(this.cell);
  }

  endRow(): void {
    if (this.row) {
      (this.groupStyle.tag === 'tfoot' ? this.footerRows : this.table.rows).push(this.row);
      this.rowCount++;
    }
    this.row = this.cell = undefined;
    this.rowStyle = this.groupStyle;
    this.nextColumn = 0;
  }

  end(): void {
    this.endRow();
    for (const row of this.footerRows) this.table.rows.push(row);
  }
}
