// DOC and RTF store no tables as such. Each paragraph has a depth, and each row gives its own cells' edges.
import { MAX_TABLE_DEPTH } from '@/constants/word-limits';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';

import { type Composer, Flow } from './flow';
import type { Block, Cell, Row, Table } from './model';
import { isEmpty } from './reading-order';

const UNSTATED_CELL_PT = 100;
/** Edges of different rows that are this close are one edge. */
const SAME_EDGE_PT = 3;

export interface CellDefinition extends Partial<Pick<Cell, 'continuesAbove' | 'shading' | 'verticalAlign'>> {
  rightPt?: number;
  continuesLeft?: boolean;
}

export interface RowDefinition {
  leftPt?: number;
  cells: CellDefinition[];
  minHeightPt?: number;
  isHeader?: boolean;
  isRightToLeft?: boolean;
  hasBorders?: boolean;
}

/** Until the table ends, its cells are counted against the first row's edges. */
class OpenTable {
  readonly table: Table = { kind: 'table', columnsPt: [], hasBorders: false, rows: [] };
  readonly flow: Flow;
  private contents: Block[][] = [];
  private readonly extents = new Map<Cell, [number, number]>();

  constructor(flow: Flow) {
    this.flow = flow;
  }

  get isInRow(): boolean {
    return this.contents.length > 0;
  }

  endCell(): void {
    this.contents.push(this.flow.take());
  }

  endRow(definition: RowDefinition, isDeleted = false): void {
    const contents = this.contents.splice(0);
    if (contents.length === 0 || (isDeleted && contents.flat().every(isEmpty))) return;
    const { table } = this;
    const row: Row = {
      cells: [],
      isHeader: definition.isHeader ?? false,
      minHeightPt: definition.minHeightPt,
    };
    table.isRightToLeft ||= definition.isRightToLeft ?? false;
    table.hasBorders ||= definition.hasBorders ?? false;

    let right = definition.leftPt ?? 0;
    contents.forEach((blocks, column) => {
      const { rightPt, continuesLeft, continuesAbove, shading, verticalAlign } =
        definition.cells[column] ?? {};
      const left = right;
      right = rightPt ?? left + UNSTATED_CELL_PT;
      const previous = row.cells[row.cells.length - 1];
      if (previous && (continuesLeft || right - left <= SAME_EDGE_PT) && blocks.every(isEmpty))
        return (this.extents.get(previous)![1] = right);
      const isContinued = table.rows.length > 0 && continuesAbove === true;
      const cell: Cell = { column, span: 1, continuesAbove: isContinued, shading, verticalAlign, blocks };
      table.columnsPt[column] ??= Math.max(right - left, 1);
      this.extents.set(cell, [left, right]);
      return row.cells.push(cell);
    });
    table.rows.push(row);
  }

  /** Puts all rows on one grid. */
  close(): void {
    const rest = this.flow.take();
    if (rest.length > 0) this.contents.push(rest);
    this.endRow({ cells: [] });
    const edges: number[] = [];
    const indexes = new Map<number, number>();
    for (const edge of [...new Set([...this.extents.values()].flat())].sort((a, b) => a - b)) {
      if (edges.length === 0 || edge - edges[edges.length - 1]! > SAME_EDGE_PT) edges.push(edge);
      indexes.set(edge, edges.length - 1);
    }
    const columnsPt = edges.slice(1).map((edge, index) => edge - edges[index]!);
    this.table.rows = this.table.rows.map((row) => {
      let free = 0;
      const cells = row.cells.map((cell) => {
        const [left, right] = this.extents.get(cell)!;
        const column = Math.max(indexes.get(left)!, free);
        free = Math.max(indexes.get(right)!, column + 1);
        return { ...cell, column, span: free - column };
      });
      while (columnsPt.length < free) columnsPt.push(SAME_EDGE_PT);
      return { ...row, cells };
    });
    this.table.columnsPt = columnsPt;
  }
}

/** The tables that the text is inside, the outermost first. */
export class TableStack {
  readonly root: Flow;
  private readonly composer: Composer;
  private readonly open: OpenTable[] = [];

  constructor(composer: Composer) {
    this.composer = composer;
    this.root = new Flow(composer);
  }

  get innermost(): OpenTable | undefined {
    return this.open[this.open.length - 1];
  }

  /** Opens or closes tables to reach this depth, and returns the flow that text there goes into. */
  goTo(depth: number): Flow {
    if (depth > MAX_TABLE_DEPTH) throw nestedTooDeeply();
    while (this.open.length > Math.max(depth, 0)) this.open.pop()!.close();
    while (this.open.length < depth) {
      this.composer.countItem();
      const opened = new OpenTable(new Flow(this.composer, this.root.fields));
      (this.innermost?.flow ?? this.root).blocks.push(opened.table);
      this.open.push(opened);
    }
    return this.innermost?.flow ?? this.root;
  }
}
