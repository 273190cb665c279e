import { MAX_TABLE_DEPTH } from '@/constants/word-limits';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';

import { type Composer, Flow } from '../flow';
import type { Block, Cell, Row, Table } from '../model';
import { isEmpty } from '../reading-order';
import { points } from './properties';
import { isDrawnBorder, paletteShading, type Property, TABLE_DEFINITION, trueShading } from './property-list';
import { slice, times } from './word-file';

const CELL_BYTES = 20;
const UNSTATED_CELL_PT = 100;
/** Edges of different rows that are this close are one edge. */
const SAME_EDGE_PT = 3;
const VERTICAL_ALIGNMENTS: Cell['verticalAlign'][] = [undefined, 'center', 'bottom'];

const last = (properties: Property[], code: number) =>
  properties.findLast((property) => property.code === code);

/** A table is not stored as such: each paragraph says how deep in tables it is, and what it ends. */
export function tablePosition(properties: Property[], mark: string) {
  const isSet = (code: number) => Boolean(last(properties, code)?.value);
  const depth = last(properties, 0x6649)?.value || Number(isSet(0x2416) || mark === '\x07');
  if (depth > MAX_TABLE_DEPTH) throw nestedTooDeeply();
  return {
    depth,
    endsCell: depth > 1 ? isSet(0x244b) : mark === '\x07',
    endsRow: depth > 1 ? isSet(0x244c) : depth === 1 && isSet(0x2417),
  };
}

function hasBorders(view: DataView | undefined, from: number): boolean {
  const count = view ? Math.max(view.byteLength - from, 0) >> 2 : 0;
  return times(count, (index) => view!.getUint32(from + index * 4, true)).some(isDrawnBorder);
}

/** Each row has edges of its own. Until the table ends, its cells are counted against the first row's. */
class OpenTable {
  readonly table: Table = { kind: 'table', columnsPt: [], hasBorders: false, rows: [] };
  readonly flow: Flow;
  private contents: Block[][] = [];
  private readonly extents = new Map<Cell, [number, number]>();

  constructor(flow: Flow) {
    this.flow = flow;
  }

  endCell(): void {
    this.contents.push(this.flow.take());
  }

  endRow(properties: Property[], isDeleted = false): void {
    const contents = this.contents.splice(0);
    if (contents.length === 0 || (isDeleted && contents.flat().every(isEmpty))) return;
    const definition = last(properties, TABLE_DEFINITION)?.operand;
    const count = definition?.byteLength ? definition.getUint8(0) : 0;
    const edge = (index: number): number =>
      count > 0 && index <= count
        ? points(definition!.getUint16(1 + index * 2, true))
        : (count > 0 ? edge(count) : 0) + (index - count) * UNSTATED_CELL_PT;
    const [shades, oldShades] = [0xd612, 0xd609].map((code) => last(properties, code)?.operand);
    // A negative height is an exact one.
    const minHeightPt = Math.abs(points(last(properties, 0x9407)?.value ?? 0)) || undefined;
    const row: Row = { cells: [], isHeader: Boolean(last(properties, 0x3404)?.value), minHeightPt };
    this.table.isRightToLeft ||= Boolean(last(properties, 0x560b)?.value);
    this.table.hasBorders ||= hasBorders(last(properties, 0xd605)?.operand, 0);

    contents.forEach((blocks, column) => {
      const record = definition && slice(definition, 3 + count * 2 + column * CELL_BYTES, CELL_BYTES);
      const flags = record?.byteLength === CELL_BYTES ? record.getUint16(0, true) : 0;
      this.table.hasBorders ||= hasBorders(record, 4);
      const previous = row.cells[row.cells.length - 1];
      const joinsPrevious = (flags & 3) === 2 || edge(column + 1) - edge(column) <= SAME_EDGE_PT;
      if (previous && joinsPrevious && blocks.every(isEmpty))
        return (this.extents.get(previous)![1] = edge(column + 1));
      const hasOldShade = oldShades && column * 2 + 2 <= oldShades.byteLength;
      const cell: Cell = {
        column,
        span: 1,
        continuesAbove: this.table.rows.length > 0 && ((flags >> 5) & 3) === 1,
        shading:
          (shades && trueShading(shades, column * 10)) ??
          (hasOldShade ? paletteShading(oldShades.getUint16(column * 2, true)) : undefined),
        verticalAlign: VERTICAL_ALIGNMENTS[(flags >> 7) & 3],
        blocks,
      };
      this.table.columnsPt[column] ??= Math.max(edge(column + 1) - edge(column), 1);
      this.extents.set(cell, [edge(column), edge(column + 1)]);
      return row.cells.push(cell);
    });
    this.table.rows.push(row);
  }

  /** Puts all rows on one grid. */
  close(): void {
    const rest = this.flow.take();
    if (rest.length > 0) this.contents.push(rest);
    this.endRow([]);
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
    while (this.open.length > depth) this.open.pop()!.close();
    while (this.open.length < depth) {
      const opened = new OpenTable(new Flow(this.composer, this.root.fields));
      (this.innermost?.flow ?? this.root).blocks.push(opened.table);
      this.open.push(opened);
    }
    return this.innermost?.flow ?? this.root;
  }
}
