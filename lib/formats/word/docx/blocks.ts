import { startsWith } from '@/lib/formats/binary';
import { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, type XmlElement } from '@/lib/formats/ooxml/xml';

import { figure } from '../figures';
import { Flow } from '../flow';
import type { Block } from '../model';
import { importedLines } from './imported-text';
import { addParagraph } from './paragraph';
import { pictureLoaderFor, type Story } from './story';
import { TableReader, unwrapped } from './table';

/** What a body of text is made of once its tables are taken apart and its wrappers ignored. */
export const BLOCK_PARTS = ['p', 'tblPr', 'tblGrid', 'tr', 'altChunk'] as const;
const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

function importedBlocks(altChunk: XmlElement, story: Story): Block[] {
  const part = story.source.target(story.part, attribute(altChunk, 'id'));
  const bytes = part ? story.source.bytes(part) : new Uint8Array();
  if (startsWith(bytes, ZIP_SIGNATURE)) {
    // As when Word merges the two, the outer document's styles apply.
    const source = new OfficePackage(bytes);
    const inner = { ...story, source, part: source.mainPart(), pictureLoader: pictureLoaderFor(source) };
    return readBlocks(source.xml(inner.part), inner);
  }
  const lines = part && importedLines(part, bytes);
  return lines
    ? story.composer.plainParagraphs(lines, story.base.run)
    : [figure({ widthPt: 400, heightPt: 48 }, 'Embedded document')];
}

export class BlockReader {
  readonly flow: Flow;
  private readonly story: Story;
  private table: TableReader | undefined;

  constructor(story: Story, flow = new Flow(story.composer)) {
    this.story = story;
    this.flow = flow;
  }

  add(element: XmlElement): void {
    switch (element.tagName) {
      case 'p':
        this.table = undefined;
        return addParagraph(element, this.story, this.flow);
      case 'tblPr':
        return void this.beginTable(element);
      case 'tblGrid':
        return (this.table ?? this.beginTable()).setGrid(element);
      case 'tr':
        return (this.table ?? this.beginTable()).addRow(element);
      case 'altChunk':
        for (const block of importedBlocks(element, this.story)) this.flow.blocks.push(block);
    }
  }

  /** Hands over the blocks read so far. */
  take(): Block[] {
    this.table = undefined;
    return this.flow.take();
  }

  private beginTable(properties?: XmlElement): TableReader {
    this.table = new TableReader(properties, this.story, this.flow);
    this.flow.blocks.push(this.table.table);
    return this.table;
  }
}

export const readBlocks: Story['readBlocks'] = (container, story, flow) => {
  const reader = new BlockReader(story, flow);
  for (const element of unwrapped(container, BLOCK_PARTS)) reader.add(element);
  return reader.take();
};
