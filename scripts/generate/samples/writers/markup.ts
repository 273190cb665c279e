// The samples' text has one block on each line: "# title", "## heading", "- item", "label :: value",
// "cell | cell" with the headings in the first row, "---" for a new page or slide, or else a paragraph.

export type Block =
  | { kind: 'title' | 'heading' | 'item' | 'paragraph' | 'break'; text: string }
  | { kind: 'table' | 'fields'; rows: string[][] };

/** Who issued a document. The colour is "rrggbb". */
export interface Issuer {
  name: string;
  color: string;
  address: string;
}

const MARKS = { '#': 'title', '##': 'heading', '-': 'item', '---': 'break' } as const;

export function parseMarkup(markup: string): Block[] {
  const blocks: Block[] = [];
  for (const line of markup.trim().split(/\n\s*/)) {
    const [mark = '', ...words] = line.split(' ');
    const cells = line.split(/ (?:\||::)(?= |$)/).map((cell) => cell.trim());
    const kind = line.includes(' :: ') ? 'fields' : 'table';
    const last = blocks.at(-1);
    if (mark in MARKS) blocks.push({ kind: MARKS[mark as keyof typeof MARKS], text: words.join(' ') });
    else if (cells.length === 1) blocks.push({ kind: 'paragraph', text: line });
    else if (last?.kind === kind) last.rows.push(cells);
    else blocks.push({ kind, rows: [cells] });
  }
  return blocks;
}

/** Shares `width` between the columns by the length of their text. */
export function columnWidths(rows: string[][], width: number): number[] {
  const needs = rows[0]!.map((_, column) => 4 + Math.max(...rows.map((row) => row[column]?.length ?? 0)));
  const total = needs.reduce((sum, need) => sum + need);
  return needs.map((need) => Math.floor((need / total) * width));
}

export const isAmountColumn = (rows: string[][], column: number) =>
  column > 0 && rows.slice(1).every((row) => /^[-£€\d,.]*$/.test(row[column] ?? ''));

export const escapeXml = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
