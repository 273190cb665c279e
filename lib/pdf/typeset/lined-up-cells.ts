// Accounts are often typed as one row, with labels down one cell and figures down the next. They line up
// only if the labels wrap as they did in the author's font, which is often narrower than ours.
import type { Block } from '@/lib/formats/word/model';
import { blockText } from '@/lib/formats/word/reading-order';

/** Lines of one paragraph with no empty line between them, measured from the top of their cell. */
export interface TextExtent {
  top: number;
  bottom: number;
}

/** Times and Calibri are about a tenth narrower than Arial, and Arial Narrow a fifth. */
const TEXT_SCALES = [1, 0.95, 0.9, 0.85, 0.8];
const LETTER = /\p{L}/u;

const labelCount = (blocks: Block[]) => blocks.filter((block) => LETTER.test(blockText(block))).length;

/** How many labels have one of these figures beside them. */
function pairCount(labels: TextExtent[], figures: TextExtent[]): number {
  const middles = figures.map(({ top, bottom }) => (top + bottom) / 2);
  let next = 0;
  return labels.filter(({ top, bottom }) => {
    while (middles[next]! < top) next++;
    return middles[next]! < bottom;
  }).length;
}

/** A text scale for each cell: for the labels, the largest that pairs the most of them with figures. */
export function linedUpScales(
  cells: Block[][],
  measure: (cell: number, textScale: number) => TextExtent[],
): number[] {
  const counts = cells.map(labelCount);
  const labelCell = counts.indexOf(Math.max(...counts));
  const columns = cells.flatMap((_, cell) => (cell === labelCell ? [] : [measure(cell, 1)]));
  const mostPairs = columns.reduce((sum, { length }) => sum + length, 0);
  let best = { scale: 1, pairs: -1 };
  for (const scale of TEXT_SCALES) {
    const labels = measure(labelCell, scale);
    const pairs = columns.reduce((sum, figures) => sum + pairCount(labels, figures), 0);
    if (pairs > best.pairs) best = { scale, pairs };
    if (pairs >= mostPairs) break;
  }
  return cells.map((_, cell) => (cell === labelCell ? best.scale : 1));
}
