import type { Block, Running, WordDocument } from './model';

export function blockText(block: Block): string {
  switch (block.kind) {
    case 'paragraph': {
      const text = block.inlines.map((inline) => (inline.kind === 'run' ? inline.text : '')).join('');
      return block.marker ? `${block.marker.text} ${text}` : text;
    }
    case 'table':
      return block.rows
        .map((row) => row.cells.map((cell) => cell.blocks.map(blockText).join(' ').trim()).join('\t'))
        .join('\n');
    case 'box':
      return block.blocks.map(blockText).join('\n');
    case 'figure':
      return `[${block.label}]`;
    case 'page-break':
      return '';
  }
}

export const isEmpty = (block: Block) =>
  block.kind === 'paragraph'
    ? !block.marker && block.inlines.every((inline) => inline.kind === 'run' && inline.text.trim() === '')
    : block.kind === 'page-break';

const holdsPageNumber = (block: Block) =>
  block.kind === 'paragraph' && block.inlines.some((inline) => inline.kind === 'run' && inline.field);

/** Each distinct header or footer once, without lines such as "Page 2 of 5", which mean nothing unpaged. */
function distinct(runnings: Running[]): Block[] {
  const byText = new Map<string, Block[]>();
  for (const blocks of new Set(
    runnings.flatMap((running) => [running.first, running.default, running.even]),
  )) {
    const shown = (blocks ?? []).filter(
      (block) => !isEmpty(block) && !(holdsPageNumber(block) && blockText(block).trim().length <= 16),
    );
    byText.set(shown.map(blockText).join('\n'), shown);
  }
  return [...byText.values()].flat();
}

/** The document as one unpaged column: its headers, body, notes and footers. */
export const readingOrder = ({ sections, notes }: WordDocument): Block[][] => [
  distinct(sections.map((section) => section.header)),
  sections.flatMap((section) => section.blocks),
  notes,
  distinct(sections.map((section) => section.footer)),
];
