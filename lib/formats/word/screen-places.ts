// Between the viewer's list and the places that search results and reading positions name.
import type { Passage, Place } from '@/lib/extract/passage';
import { clamp } from '@/lib/utils/clamp';

import type { Block, Figure, Paragraph, Row } from './model';
import { textOfBlock } from './reading-order';
import type { ScreenContent, ScreenItem } from './screen-items';

type BlockPlace = Extract<Place, { kind: 'block' }>;

/** `fraction` is how far into the whole block, be it a paragraph or a table of many screens. */
export type BlockPosition = BlockPlace & { fraction?: number };

/** A point in the list: an item, and a fraction of its height. */
export interface ListPoint {
  index: number;
  depth: number;
}

/** What draws text: a paragraph or a chart. */
export type TextBlock = Paragraph | Figure;

export interface ScreenPassage extends Passage {
  place: BlockPlace;
  itemIndex: number;
  blocks: TextBlock[];
  /** Where the text of each of `blocks` starts in the passage's. */
  starts: number[];
}

const blocksOfRow = ({ cells }: Row) => cells.flatMap(({ blocks }) => blocks.flatMap(textBlocksIn));

function textBlocksIn(content: Block | ScreenContent): TextBlock[] {
  switch (content.kind) {
    case 'paragraph':
    case 'figure':
      return [content];
    case 'tab-lines':
      return [content.paragraph];
    case 'box':
      return content.blocks.flatMap(textBlocksIn);
    case 'table':
      return content.rows.flatMap(blocksOfRow);
    default:
      return [];
  }
}

function passageOf(blocks: TextBlock[], itemIndex: number, block: number, row?: number): ScreenPassage {
  const starts: number[] = [];
  let text = '';
  for (const inner of blocks) {
    starts.push(text.length);
    text += `${textOfBlock(inner, false)}\n`;
  }
  return { text, place: { kind: 'block', block, row }, itemIndex, blocks, starts };
}

/** For Find: a passage for each paragraph, text box, chart and table row. */
export function* screenPassages(items: ScreenItem[]): Generator<ScreenPassage> {
  for (let index = 0; index < items.length; index++) {
    const { content, block, row, isInRow } = items[index]!;
    if (content.kind !== 'rows') yield passageOf(textBlocksIn(content), index, block, row);
    else {
      for (let own = content.from; own < content.to; own++)
        yield passageOf(blocksOfRow(content.table.rows[own]!), index, block, isInRow ? row : own);
    }
  }
}

/** How many items start before a block. */
function countBefore(items: ScreenItem[], block: number): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle]!.block < block) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function positionAt(items: ScreenItem[], { index, depth }: ListPoint): BlockPosition {
  const { block, row } = items[index]!;
  const first = countBefore(items, block);
  const fraction = (index - first + clamp(depth, 0, 0.999)) / (countBefore(items, block + 1) - first);
  return { kind: 'block', block, row, fraction };
}

/** A block that is not shown, or no longer there, leads to the nearest item. */
export function pointAt(items: ScreenItem[], { block, row = 0, fraction }: BlockPosition): ListPoint {
  const first = countBefore(items, block);
  const count = countBefore(items, block + 1) - first;
  if (count === 0) return { index: Math.min(first, items.length - 1), depth: 0 };
  if (fraction !== undefined) {
    const within = clamp(fraction * count, 0, count - 0.001);
    return { index: first + Math.floor(within), depth: within % 1 };
  }
  let index = first;
  while (index + 1 < first + count && (items[index]!.row ?? 0) < row && items[index + 1]!.row! <= row)
    index++;
  return { index, depth: 0 };
}
