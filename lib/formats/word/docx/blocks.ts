import { CHART_EX_PREFIXES } from '@/lib/formats/drawingml/chart-part';
import { OfficePackage } from '@/lib/formats/ooxml/package';
import { visitXml, type XmlPlan, type XmlVisitor } from '@/lib/formats/ooxml/stream-xml';
import { attribute, type XmlElement } from '@/lib/formats/ooxml/xml';
import { startsWith } from '@/lib/utils/bytes';

import { figure } from '../figures';
import { Flow } from '../flow';
import type { Block } from '../model';
import { boundTextReader } from './content-controls';
import { addParagraph } from './paragraph';
import { pictureLoaderFor, type InsertionPoint, type Story } from './story';
import { TableReader } from './table';

/** Shapes, groups and charts in their newer form, which says more than the fallback does. */
export const understood = ['wps', 'wpg', 'wpc', ...CHART_EX_PREFIXES];
/** What a body of text is made of. One table, or even one cell, may hold a whole document. */
export const BLOCK_PLAN: XmlPlan = {
  names: ['p', 'tblPr', 'tblGrid', 'trPr', 'tcPr', 'altChunk', 'sectPr', 'sdtPr'],
  containers: ['tbl', 'tr', 'tc'],
  understood,
};
const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

function importedBlocks(altChunk: XmlElement, story: Story): Block[] {
  const part = story.source.target(story.part, attribute(altChunk, 'id'));
  const imported = story.imports.get(part);
  if (imported) {
    // One part may be referred to many times.
    imported.forEach(() => story.composer.countItem());
    return imported;
  }
  const bytes = part ? story.source.bytes(part) : new Uint8Array();
  if (startsWith(bytes, ZIP_SIGNATURE)) {
    // As when Word merges the two, the outer document's styles apply.
    const source = new OfficePackage(bytes);
    const inner = {
      ...story,
      source,
      part: source.mainPart(),
      charts: new Map(),
      imports: new Map(),
      pictureLoader: pictureLoaderFor(source),
      boundText: boundTextReader(source),
    };
    return readBlocks(source.xml(inner.part, { understood }), inner);
  }
  return [figure({ widthPt: 400, heightPt: 48 }, 'Embedded document')];
}

export class BlockReader implements XmlVisitor {
  readonly root: InsertionPoint;
  private readonly open: { name: string; table: TableReader; place: InsertionPoint }[] = [];
  /** The value of the content control that wraps the next paragraph. */
  private boundText: string | undefined;

  constructor(story: Story) {
    this.root = { story, flow: new Flow(story.composer) };
  }

  /** How many tables, rows and cells are open. */
  get depth(): number {
    return this.open.length;
  }

  enter({ tagName: name }: XmlElement): void {
    const outer = this.open[this.open.length - 1];
    const around = outer?.place ?? this.root;
    const table = name === 'tbl' || !outer ? new TableReader(around, outer?.table) : outer.table;
    this.open.push({ name, table, place: name === 'tc' ? table.beginCell() : around });
  }

  leave(): void {
    const { name, table, place } = this.open.pop()!;
    if (name === 'tc') table.endCell(place.flow.take());
    else if (name === 'tr') table.endRow();
  }

  add(element: XmlElement): void {
    const { table, place: { story, flow } = this.root } = this.open[this.open.length - 1] ?? {};
    const { boundText } = this;
    if (element.tagName === 'sdtPr') this.boundText = story.boundText(element);
    else if (element.tagName === 'p') this.boundText = undefined;
    if (table?.isInDeletedRow) return;
    if (element.tagName === 'p') addParagraph(element, story, flow, boundText);
    else if (element.tagName !== 'altChunk') table?.setProperties(element);
    else for (const block of importedBlocks(element, story)) flow.blocks.push(block);
  }
}

export const readBlocks: Story['readBlocks'] = (container, story) => {
  const reader = new BlockReader(story);
  if (container) visitXml(container, BLOCK_PLAN, reader);
  return reader.root.flow.take();
};
