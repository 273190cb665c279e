import { formatNumber } from '@/lib/formats/typography/list-numbering';
import type { Block, Figure, Paragraph, Section, WordDocument } from '@/lib/formats/word/model';

import { TextInventory } from '../text/text-layout';
import { isBullet, shownText } from './runs';

/** Enough numbers to show every sign of any number format. */
const SAMPLE_NUMBERS = Array.from({ length: 110 }, (_, index) => index + 1);

const sampleOf = (format: string) => SAMPLE_NUMBERS.map((number) => formatNumber(number, format)).join('');

/** All the text and figures of a document, whose fonts and pictures are read before it is laid out. */
export function inventoryOf({ sections, notes }: WordDocument): { text: TextInventory; figures: Figure[] } {
  const text = new TextInventory();
  const figures: Figure[] = [];

  function addParagraph({ marker, inlines, layout }: Paragraph, section?: Section): void {
    if (layout.isRightToLeft) text.hasRightToLeftParagraph = true;
    if (marker) text.add(isBullet(marker) ? '' : shownText(marker), marker.style);
    for (const inline of inlines) {
      if (inline.kind === 'figure') {
        figures.push(inline);
        continue;
      }
      text.add(shownText(inline), inline.style);
      const format = inline.field && (inline.fieldFormat ?? section?.pageNumbers?.format);
      if (format) text.add(sampleOf(format), inline.style);
    }
  }

  function addBlocks(blocks: Block[] = [], section?: Section): void {
    for (const block of blocks) {
      if (block.kind === 'paragraph') addParagraph(block, section);
      else if (block.kind === 'figure') figures.push(block);
      else if (block.kind === 'box') addBlocks(block.blocks, section);
      else if (block.kind === 'table')
        for (const { cells } of block.rows) for (const cell of cells) addBlocks(cell.blocks, section);
    }
  }

  for (const section of sections) {
    const { header, footer } = section;
    for (const blocks of [section.blocks, ...Object.values(header), ...Object.values(footer)])
      addBlocks(blocks, section);
  }
  addBlocks(notes);
  return { text, figures };
}
