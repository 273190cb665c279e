import { chartLines } from '@/lib/formats/charts/chart-text';

import type { Block, Row, HeaderFooter, WordDocument } from './model';

export const rowText = ({ cells }: Row, withLabels: boolean): string =>
  cells
    .map(({ blocks }) =>
      blocks
        .map((block) => textOfBlock(block, withLabels))
        .join(' ')
        .trim(),
    )
    .join('\t');

/** `withLabels` puts "[Picture]" or the like where a figure stands. */
export function textOfBlock(block: Block, withLabels: boolean): string {
  switch (block.kind) {
    case 'paragraph': {
      const text = block.inlines.map((inline) => (inline.kind === 'run' ? inline.text : '')).join('');
      return block.marker ? `${block.marker.text} ${text}` : text;
    }
    case 'table':
      return block.rows.map((row) => rowText(row, withLabels)).join('\n');
    case 'box':
      return block.blocks.map((inner) => textOfBlock(inner, withLabels)).join('\n');
    case 'figure':
      if (block.chart) return chartLines(block.chart).join('\n');
      if (block.chartLines) return block.chartLines.join('\n');
      return withLabels ? `[${block.label}]` : '';
    case 'page-break':
      return '';
  }
}

export const blockText = (block: Block) => textOfBlock(block, true);

export const isEmpty = (block: Block) =>
  block.kind === 'paragraph'
    ? !block.marker && block.inlines.every((inline) => inline.kind === 'run' && inline.text.trim() === '')
    : block.kind === 'page-break';

const holdsPageNumber = (block: Block) =>
  block.kind === 'paragraph' && block.inlines.some((inline) => inline.kind === 'run' && inline.field);

/** Lines such as "Page 2 of 5" mean nothing where there are no pages. */
const unpaged = (blocks: Block[] = []) =>
  blocks.filter(
    (block) => !isEmpty(block) && !(holdsPageNumber(block) && blockText(block).trim().length <= 16),
  );

/** The document as one unpaged column: its first header, body and notes, then each other header and footer once. */
export function readingOrder({ sections, notes }: WordDocument): Block[][] {
  const seen = new Set<string>();
  const unseen = (candidates: HeaderFooter[]) =>
    [...new Set(candidates.flatMap((variants) => [variants.first, variants.default, variants.even]))].flatMap(
      (blocks) => {
        const shown = unpaged(blocks);
        const text = shown.map(blockText).join('\n');
        return seen.size < seen.add(text).size ? shown : [];
      },
    );
  const headers = sections.map((section) => section.header);
  return [
    unseen(headers.slice(0, 1)),
    sections.flatMap((section) => section.blocks),
    notes,
    unseen([...headers, ...sections.map((section) => section.footer)]),
  ];
}
