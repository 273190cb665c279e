import {
  attribute,
  booleanAttribute,
  child,
  childNumber,
  children,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { clamp } from '@/lib/utils/clamp';

import { Flow } from '../flow';
import type { Block, Cell, Table } from '../model';
import { isEmpty } from '../reading-order';
import { isDeleted } from './paragraph';
import { childValue, isOn, isVisibleBorder, points, shadingOf, valueOf } from './properties';
import type { InsertionPoint } from './story';
import { layer, ownStyle, type Style } from './styles';

const MOST_COLUMNS = 256;
const UNSTATED_COLUMN_PT = 100;
/** The regions of a table's style that it uses, as bits of the older `tblLook` value. */
const LOOK_BITS = { firstRow: 0x20, firstColumn: 0x80, noHBand: 0x200 };

const hasBorder = (borders: XmlElement | undefined) => children(borders).some(isVisibleBorder);

/** Builds a table as its parts are met. */
export class TableReader {
  private readonly table: Table = { kind: 'table', columnsPt: [], hasBorders: false, rows: [] };
  private readonly around: InsertionPoint;
  private readonly outer: TableReader | undefined;
  private readonly cellFormats = new Map<string, { base: Style; shading: string | undefined }>();
  private ancestry: XmlElement[] = [];
  private tblPr: XmlElement | undefined;
  private trPr: XmlElement | undefined;
  private tcPr: XmlElement | undefined;
  private cells: Cell[] = [];
  private column = 0;
  private isRowDeleted = false;

  constructor(around: InsertionPoint, outer: TableReader | undefined) {
    this.around = around;
    this.outer = outer;
    around.story.composer.countItem();
    around.flow.blocks.push(this.table);
  }

  get isInDeletedRow(): boolean {
    return this.isRowDeleted || (this.outer?.isInDeletedRow ?? false);
  }

  /** Those of the table, or of the row or cell that is open. */
  setProperties(element: XmlElement): void {
    switch (element.tagName) {
      case 'tblPr': {
        this.tblPr = element;
        this.ancestry = this.around.story.styles.ancestry(childValue(element, 'tblStyle'));
        const borders = [...this.ancestry.map((style) => child(style, 'tblPr')), element]
          .map((layer) => child(layer, 'tblBorders'))
          .filter(Boolean);
        this.table.hasBorders = hasBorder(borders.pop());
        this.table.isRightToLeft = isOn(child(element, 'bidiVisual'));
        break;
      }
      case 'tblGrid':
        children(element, 'gridCol').forEach((column, index) => {
          this.table.columnsPt[index] ||= Math.max(points(column, 'w') ?? 0, 0);
        });
        break;
      case 'trPr':
        this.trPr = element;
        this.isRowDeleted = isDeleted(element);
        this.column ||= clamp(Math.floor(childNumber(element, 'gridBefore') ?? 0), 0, MOST_COLUMNS);
        break;
      case 'tcPr':
        this.tcPr = element;
    }
  }

  beginCell(): InsertionPoint {
    const { story, flow } = this.around;
    story.composer.countItem();
    this.tcPr = undefined;
    return {
      story: { ...story, base: this.cellFormatAt(this.column).base },
      flow: new Flow(story.composer, flow.fields),
    };
  }

  endCell(blocks: Block[]): void {
    if (this.isRowDeleted) return;
    const { tcPr, column } = this;
    const span = clamp(Math.floor(childNumber(tcPr, 'gridSpan') ?? 1), 1, MOST_COLUMNS);
    this.column += span;
    this.widenGrid(this.column, (points(child(tcPr, 'tcW'), 'w') ?? 0) / span);
    this.table.hasBorders ||= hasBorder(child(tcPr, 'tcBorders'));
    const previous = this.cells[this.cells.length - 1];
    if (previous && continuesMerge(child(tcPr, 'hMerge')) && blocks.every(isEmpty)) previous.span += span;
    else {
      const continuesAbove = this.table.rows.length > 0 && continuesMerge(child(tcPr, 'vMerge'));
      const shading = child(tcPr, 'shd') ? shadingOf(child(tcPr, 'shd')) : this.cellFormatAt(column).shading;
      const align = childValue(tcPr, 'vAlign');
      const verticalAlign = align === 'center' || align === 'bottom' ? align : undefined;
      this.cells.push({ column, span, continuesAbove, shading, verticalAlign, blocks });
    }
  }

  endRow(): void {
    const { cells, trPr } = this;
    const height = child(trPr, 'trHeight');
    const minHeightPt = attribute(height, 'hRule') === 'auto' ? undefined : points(height, 'val');
    if (cells.length > 0)
      this.table.rows.push({ cells, isHeader: isOn(child(trPr, 'tblHeader')), minHeightPt });
    this.cells = [];
    this.column = 0;
    this.trPr = undefined;
    this.isRowDeleted = false;
  }

  /** Generated files often leave the grid out, or give it no widths. */
  private widenGrid(columns: number, cellWidthPt: number): void {
    const { columnsPt } = this.table;
    const width = cellWidthPt > 1 ? cellWidthPt : UNSTATED_COLUMN_PT;
    while (columnsPt.length < columns) columnsPt.push(width);
    columnsPt[columns - 1] ||= width;
  }

  private uses(region: keyof typeof LOOK_BITS): boolean {
    const look = child(this.tblPr, 'tblLook');
    return (
      booleanAttribute(look, region) ?? (parseInt(valueOf(look) ?? '04A0', 16) & LOOK_BITS[region]) !== 0
    );
  }

  private cellFormatAt(column: number) {
    const row = this.table.rows.length;
    const key = `${row === 0 ? 'first' : row % 2}|${column === 0}`;
    let format = this.cellFormats.get(key);
    if (format) return format;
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
    const shadings = [this.tblPr, ...layers.map((part) => child(part, 'tcPr'))].map((part) =>
      child(part, 'shd'),
    );
    format = {
      base: layers.map(ownStyle).reduce(layer, this.around.story.styles.defaults),
      shading: shadingOf(shadings.filter(Boolean).pop()),
    };
    this.cellFormats.set(key, format);
    return format;
  }
}

const continuesMerge = (merge: XmlElement | undefined) => merge !== undefined && valueOf(merge) !== 'restart';
