import type { Cell, Row } from './model';
import { blockText } from './reading-order';

const LEAST_FIGURES = 3;
const FIGURE = /^[^\p{L}\d]*\d[^\p{L}]*$/u;

function listsFigures({ blocks }: Cell): boolean {
  if (blocks.length < LEAST_FIGURES) return false;
  const figures = blocks.filter((block) => block.kind === 'paragraph' && FIGURE.test(blockText(block)));
  return figures.length >= LEAST_FIGURES;
}

/**
 * Invoices and accounts are often typed as one row, with labels down one cell and figures down the next.
 * A line that wraps, or an empty one that is dropped, would put a figure beside the wrong label.
 */
export const isLinedUp = ({ cells }: Row) => cells.length > 1 && cells.some(listsFigures);
