import { isLinedUp } from './lined-up-rows';
import type { Block, Row, Table, WordDocument } from './model';
import { isEmpty, readingOrder } from './reading-order';
import { type TabLines, withTabColumns } from './tab-columns';

/** A long table is drawn in pieces, so that only those in sight are built. */
const CELLS_PER_PIECE = 24;
/** A row with more is a frame around pages of text, as in a saved web page. Its cells follow one another. */
const MOST_BLOCKS_IN_ROW = 120;

interface Rows {
  kind: 'rows';
  table: Table;
  from: number;
  to: number;
}

export type ScreenContent =
  | Exclude<Block, Table>
  | Rows
  | TabLines
  /** Sets the header, the notes and the footer apart from the body. */
  | { kind: 'divider' };

/** `block` and `row` are the place where the item starts, as the text index counts them. */
export interface ScreenItem {
  content: ScreenContent;
  block: number;
  row: number | undefined;
  /** It is inside that row, rather than starting with it. */
  isInRow: boolean;
}

const hasRule = (block: Block) => block.kind === 'paragraph' && block.layout.hasRuleBelow;

/** Empty lines push text down a page. The screen has no pages, so a run of them becomes one. */
const isShown = (block: Block, index: number, blocks: Block[]) =>
  index === 0 || !isEmpty(block) || !isEmpty(blocks[index - 1]!) || hasRule(block);

export const withoutBlankRuns = (blocks: Block[]) => blocks.filter(isShown);

function countBlocks(blocks: Block[]): number {
  let count = blocks.length;
  for (const block of blocks) {
    if (block.kind === 'box') count += countBlocks(block.blocks);
    else if (block.kind === 'table') for (const row of block.rows) count += countInRow(row);
  }
  return count;
}

const countInRow = ({ cells }: Row) => cells.reduce((count, { blocks }) => count + countBlocks(blocks), 0);

/** Beyond a first paragraph in each cell, so that a wide row is not taken for a tall one. */
const holdsPages = (row: Row) => countInRow(row) - row.cells.length > MOST_BLOCKS_IN_ROW && !isLinedUp(row);

function addTable(table: Table, items: ScreenItem[], block: number, outerRow?: number): void {
  let piece: Rows | undefined;
  let cellCount = 0;
  table.rows.forEach((row, index) => {
    if (holdsPages(row)) {
      for (const { blocks } of row.cells) addBlocks(blocks, items, block, outerRow ?? index);
      piece = undefined;
      return;
    }
    if (!piece || cellCount >= CELLS_PER_PIECE) {
      piece = { kind: 'rows', table, from: index, to: index };
      items.push({ content: piece, block, row: outerRow ?? index, isInRow: outerRow !== undefined });
      cellCount = 0;
    }
    piece.to++;
    cellCount += row.cells.length;
  });
}

/** Within a `row`, all the blocks share the place of its table. */
function addBlocks(blocks: Block[], items: ScreenItem[], firstBlock: number, row?: number): void {
  withTabColumns(blocks).forEach((content, index) => {
    const block = row === undefined ? firstBlock + index : firstBlock;
    if (content.kind === 'table') addTable(content, items, block, row);
    else if (isShown(blocks[index]!, index, blocks))
      items.push({ content, block, row, isInRow: row !== undefined });
  });
}

/** What the viewer's list holds. Empty if there is nothing to see. */
export function screenItems(document: WordDocument): ScreenItem[] {
  const items: ScreenItem[] = [];
  let block = 0;
  for (const blocks of readingOrder(document)) {
    if (!blocks.every(isEmpty)) {
      if (items.length > 0)
        items.push({ content: { kind: 'divider' }, block, row: undefined, isInRow: false });
      addBlocks(blocks, items, block);
    }
    block += blocks.length;
  }
  return items;
}
