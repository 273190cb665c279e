import { textWidth, WIDEST_LETTER } from '@/lib/formats/drawingml/text-width';

import { isLinedUp } from './lined-up-rows';
import type { Block, Paragraph, Table, TextStyle } from './model';

/** A longer word, such as an address, is broken rather than given a column of its length. */
const LONGEST_WHOLE_WORD_EMS = 9;
const SAMPLED_ROWS = 200;
const LEAST_FIGURE_PT = 48;

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Where each column starts, and then where the last one ends. */
export function columnEdges(widths: number[]): number[] {
  const edges = [0];
  for (const width of widths) edges.push(edges[edges.length - 1]! + width);
  return edges;
}

/** A phone's font is its owner's choice, and may be wider than Android's own. */
const widthOf = (text: string, style: TextStyle) => textWidth(text, style.sizePt, style) * 1.08;

const markerWidth = ({ marker }: Paragraph) => (marker ? widthOf(`${marker.text}\t`, marker.style) : 0);

function widenedForWords(width: number, paragraph: Paragraph): number {
  const marker = markerWidth(paragraph);
  for (const inline of paragraph.inlines) {
    if (inline.kind !== 'run') continue;
    const { text, style } = inline;
    const longest = LONGEST_WHOLE_WORD_EMS * style.sizePt;
    for (const word of text.split(/\s/)) {
      const couldWiden = marker + Math.min(word.length * WIDEST_LETTER * style.sizePt, longest) > width;
      if (couldWiden) width = Math.max(width, marker + Math.min(widthOf(word, style), longest));
    }
  }
  return width;
}

function leastWidth(blocks: Block[], paddingPt: number): number {
  let least = 0;
  for (const block of blocks) {
    if (block.kind === 'table') least = Math.max(least, sum(leastColumns(block, paddingPt)));
    else if (block.kind === 'box')
      least = Math.max(least, leastWidth(block.blocks, paddingPt) + 2 * paddingPt);
    else if (block.kind === 'figure') least = Math.max(least, Math.min(block.widthPt, LEAST_FIGURE_PT));
    else if (block.kind === 'paragraph') least = widenedForWords(least, block);
  }
  return least;
}

export const lineWidth = (paragraph: Paragraph) =>
  markerWidth(paragraph) +
  sum(paragraph.inlines.map((inline) => (inline.kind === 'run' ? widthOf(inline.text, inline.style) : 0)));

const longestLine = (blocks: Block[]) =>
  blocks.reduce((most, block) => (block.kind === 'paragraph' ? Math.max(most, lineWidth(block)) : most), 0);

export function leastColumns({ columnsPt, rows }: Table, paddingPt: number): number[] {
  const least = columnsPt.map(() => 0);
  const needs = rows.slice(0, SAMPLED_ROWS).flatMap((row) => {
    const keepsLines = isLinedUp(row);
    return row.cells.map(({ column, span, blocks }) => {
      const onPage = sum(columnsPt.slice(column, column + span));
      const forLines = keepsLines ? Math.min(longestLine(blocks) + 2 * paddingPt, onPage) : 0;
      return { column, span, width: Math.max(leastWidth(blocks, paddingPt) + 2 * paddingPt, forLines) };
    });
  });
  for (const { column, span, width } of needs.sort((a, b) => a.span - b.span)) {
    const lack = width - sum(least.slice(column, column + span));
    for (let index = column; lack > 0 && index < column + span; index++) least[index]! += lack / span;
  }
  return least;
}

/**
 * The document's own column widths, narrowed to fit and then evened out so that words stay whole.
 * They add up to more than `availablePt` only when the words, or lines that are lined up, need it.
 */
export function fitColumns(table: Table, availablePt: number, paddingPt: number): number[] {
  const least = leastColumns(table, paddingPt);
  const scale = Math.min(1, availablePt / (sum(table.columnsPt) || 1));
  const wanted = table.columnsPt.map((width, index) => Math.max(width * scale, least[index]!));
  const excess = sum(wanted) - availablePt;
  if (excess <= 0) return wanted;
  const given = Math.min(1, excess / (sum(wanted) - sum(least) || 1));
  return wanted.map((width, index) => width - (width - least[index]!) * given);
}
