import type { HtmlBlock } from './model';

function blockText(block: HtmlBlock): string {
  if (block.kind === 'page-break') return '';
  if (block.kind === 'table')
    return block.rows.map(({ cells }) => cells.map(({ blocks }) => htmlText(blocks)).join(' ')).join('\n');
  let text = block.marker ? `${block.marker} ` : '';
  for (const inline of block.inlines) if (inline.kind === 'text') text += inline.text;
  return text;
}

/** As written, with a line for each paragraph and table row. */
export const htmlText = (blocks: HtmlBlock[]): string =>
  blocks.length === 1 ? blockText(blocks[0]!) : blocks.map(blockText).join('\n');
