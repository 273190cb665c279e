import type { Block, Table, WordDocument } from './model';
import { isEmpty, readingOrder } from './reading-order';

/** A long table is drawn in pieces, so that only those in sight are built. */
const CELLS_PER_PIECE = 24;

export type ScreenItem =
  | Exclude<Block, Table>
  | { kind: 'rows'; table: Table; from: number; to: number }
  /** Sets the header, the notes and the footer apart from the body. */
  | { kind: 'divider' };

/** Empty lines push text down a page. With no pages, one of them says as much as ten. */
export const withoutBlankRuns = (blocks: Block[]) =>
  blocks.filter((block, index) => {
    const previous = blocks[index - 1];
    return !isEmpty(block) || !previous || !isEmpty(previous) || hasRule(block);
  });

const hasRule = (block: Block) => block.kind === 'paragraph' && block.layout.hasRuleBelow;

/** What the viewer's list holds. Empty if there is nothing to see. */
export function screenItems(document: WordDocument): ScreenItem[] {
  const items: ScreenItem[] = [];
  for (const blocks of readingOrder(document)) {
    if (blocks.every(isEmpty)) continue;
    if (items.length > 0) items.push({ kind: 'divider' });
    for (const block of withoutBlankRuns(blocks)) {
      if (block.kind !== 'table') {
        items.push(block);
        continue;
      }
      const step = Math.ceil(CELLS_PER_PIECE / (block.rows[0]?.cells.length || 1));
      for (let from = 0; from < block.rows.length; from += step) {
        items.push({ kind: 'rows', table: block, from, to: from + step });
      }
    }
  }
  return items;
}
