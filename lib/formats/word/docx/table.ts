import { clamp } from '@/lib/clamp';
import { attribute, booleanAttribute, child, children, type XmlElement } from '@/lib/formats/ooxml/xml';

import { Flow } from '../flow';
import type { Cell, Table } from '../model';
import { isEmpty } from '../reading-order';
import { isDeleted } from './paragraph';
import { childNumber, childValue, isOn, isVisibleBorder, points, shadingOf, valueOf } from './properties';
import type { Story } from './story';
import { layer, ownStyle, type Style } from './styles';

const MOST_COLUMNS = 256;
const UNSTATED_COLUMN_PT = 100;
/** The regions of a table's style that it uses, as bits of the older `tblLook` value. */
const LOOK_BITS = { firstRow: 0x20, firstColumn: 0x80, noHBand: 0x200 };

const hasBorder = (borders: XmlElement | undefined) => children(borders).some(isVisibleBorder);

/** Elements of one name, looking through content controls and other wrappers. */
export const unwrapped = (parent: XmlElement | undefined, names: readonly string[]): XmlElement[] =>
  children(parent).flatMap((element) =>
    names.includes(element.tagName) ? element : unwrapped(element, names),
  );

/** Builds a table a row at a time, since one table may be most of a document. */
export class TableReader {
  readonly table: Table = { kind: 'table', columnsPt: [], hasBorders: false, rows: [] };
  private readonly story: Story;
  private readonly flow: Flow;
  private readonly properties: XmlElement | undefined;
  private readonly ancestry: XmlElement[];
  private readonly looks = new Map<string, { base: Style; shading: string | undefined }>();

  constructor(properties: XmlElement | undefined, story: Story, flow: Flow) {
    this.story = story;
    this.flow = flow;
    this.properties = properties;
    this.ancestry = story.styles.ancestry(childValue(properties, 'tblStyle'));
    const borders = [...this.ancestry.map((style) => child(style, 'tblPr')), properties]
      .map((layer) => child(layer, 'tblBorders'))
      .filter(Boolean);
    this.table.hasBorders = hasBorder(borders.pop());
    this.table.isRightToLeft = isOn(child(properties, 'bidiVisual'));
  }

  setGrid(grid: XmlElement): void {
    this.table.columnsPt = children(grid, 'gridCol').map((column) => Math.max(points(column, 'w') ?? 0, 0));
  }

  addRow(row: XmlElement): void {
    const trPr = child(row, 'trPr');
    if (isDeleted(trPr)) return;
    const cells: Cell[] = [];
    let column = clamp(Math.floor(childNumber(trPr, 'gridBefore') ?? 0), 0, MOST_COLUMNS);
    for (const element of unwrapped(row, ['tc'])) {
      const tcPr = child(element, 'tcPr');
      const cell = this.readCell(element, tcPr, column);
      column += cell.span;
      this.widenGrid(column, (points(child(tcPr, 'tcW'), 'w') ?? 0) / cell.span);
      this.table.hasBorders ||= hasBorder(child(tcPr, 'tcBorders'));
      const previous = cells[cells.length - 1];
      if (previous && continuesMerge(child(tcPr, 'hMerge')) && cell.blocks.every(isEmpty))
        previous.span += cell.span;
      else cells.push(cell);
    }
    if (cells.length > 0) this.table.rows.push({ cells, isHeader: isOn(child(trPr, 'tblHeader')) });
  }

  private readCell(element: XmlElement, tcPr: XmlElement | undefined, column: number): Cell {
    const { base, shading } = this.lookAt(column);
    const flow = new Flow(this.story.composer, this.flow.fields);
    const blocks = this.story.readBlocks(element, { ...this.story, base }, flow);
    return {
      column,
      span: clamp(Math.floor(childNumber(tcPr, 'gridSpan') ?? 1), 1, MOST_COLUMNS),
      continuesAbove: this.table.rows.length > 0 && continuesMerge(child(tcPr, 'vMerge')),
      shading: child(tcPr, 'shd') ? shadingOf(child(tcPr, 'shd')) : shading,
      blocks,
    };
  }

  /** Generated files often leave the grid out, or give it no widths. */
  private widenGrid(columns: number, cellWidthPt: number): void {
    const { columnsPt } = this.table;
    const width = cellWidthPt > 1 ? cellWidthPt : UNSTATED_COLUMN_PT;
    while (columnsPt.length < columns) columnsPt.push(width);
    columnsPt[columns - 1] ||= width;
  }

  private uses(region: keyof typeof LOOK_BITS): boolean {
    const look = child(this.properties, 'tblLook');
    return (
      booleanAttribute(look, region) ?? (parseInt(valueOf(look) ?? '04A0', 16) & LOOK_BITS[region]) !== 0
    );
  }

  private lookAt(column: number) {
    const row = this.table.rows.length;
    const key = `${row === 0 ? 'first' : row % 2}|${column === 0}`;
    let look = this.looks.get(key);
    if (look) return look;
    const band = row - (this.uses('firstRow') ? 1 : 0);
    const regions = [
      band >= 0 && !this.uses('noHBand') && (band % 2 ? 'band2Horz' : 'band1Horz'),
      column === 0 && this.uses('firstColumn') && 'firstCol',
      band < 0 && 'firstRow',
    ];
    const conditional = this.ancestry.flatMap((style) => children(style, 'tblStylePr'));
    const layers = [
      ...this.ancestry,
      ...regions.flatMap((region) => conditional.filter((part) => attribute(part, 'type') === region)),
    ];
    const shadings = [this.properties, ...layers.map((part) => child(part, 'tcPr'))].map((part) =>
      child(part, 'shd'),
    );
    look = {
      base: layers.map(ownStyle).reduce(layer, this.story.styles.defaults),
      shading: shadingOf(shadings.filter(Boolean).pop()),
    };
    this.looks.set(key, look);
    return look;
  }
}

const continuesMerge = (merge: XmlElement | undefined) => merge !== undefined && valueOf(merge) !== 'restart';
