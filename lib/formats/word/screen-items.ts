import { isLinedUp } from './lined-up-rows';
import type { Block, Row, Table, WordDocument } from './model';
import { isEmpty, readingOrder } from './reading-order';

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

export type ScreenItem =
  | Exclude<Block, Table>
  | Rows
  /** Sets the header, the notes and the footer apart from the body. */
  | { kind: 'divider' };

/** Empty lines push text down a page. With no pages, one of them says as much as ten. */
export const withoutBlankRuns = (blocks: Block[]) =>
  blocks.filter((block, index) => {
    const previous = blocks[index - 1];
    return !isEmpty(block) || !previous || !isEmpty(previous) || hasRule(block);
  });

const hasRule = (block: Block) => block.kind === 'paragraph' && block.layout.hasRuleBelow;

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

function addTable(table: Table, items: ScreenItem[]): void {
  let piece: Rows | undefined;
  let cellCount = 0;
  table.rows.forEach((row, index) => {
    if (holdsPages(row)) {
      for (const { blocks } of row.cells) addBlocks(blocks, items);
      piece = undefined;
      return;
    }
    if (!piece || cellCount >= CELLS_PER_PIECE) {
      items.push((piece = { kind: 'rows', table, from: index, to: index }));
      cellCount = 0;
    }
    piece.to++;
    cellCount += row.cells.length;
  });
}

function addBlocks(blocks: Block[], items: ScreenItem[]): void {
  for (const block of withoutBlankRuns(blocks)) {
    if (block.kind === 'table') addTable(block, items);
    else items.push(block);
  }
}

/** What the viewer's list holds. Empty if there is nothing to see. */
export function screenItems(document: WordDocument): ScreenItem[] {
  const items: ScreenItem[] = [];
  for (const blocks of readingOrder(document)) {
    if (blocks.every(isEmpty)) continue;
    if (items.length > 0) items.push({ kind: 'divider' });
    addBlocks(blocks, items);
  }
  return items;
}
