import Papa from 'papaparse';

/** Among those that split equally many lines, the first wins: "1;2,50" has a decimal comma. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTERS = 8192;
const SAMPLE_ROWS = 60;
/** A statement's heading and footer may take more lines than its entries. */
const LEAST_TABLE_SHARE = 0.15;
const MOST_WORDS_IN_A_SPACED_FIELD = 3;

/** Excel's own way to name the delimiter, on a first line that is not shown. */
export const DELIMITER_LINE = /^"?sep=(.)"?\r?\n/i;
const JSON_START = /^\s*(\{\s*"|\[\s*[{["])/;
const CONTROL_CODES = /[\0-\x08\x0e-\x19]/g;
/** Databases leave a few in their text. More means binary data. */
const MOST_CONTROL_SHARE = 0.02;
const SENTENCE_END = /[.!?…。]["')]?\s*$/;

const filledCount = (row: string[]) => row.filter((field) => field.trim()).length;

function commonestRows(rows: string[][]): string[][] {
  const byLength: string[][][] = [];
  for (const row of rows) (byLength[row.length] ??= []).push(row);
  return byLength.reduce((most, alike) => (alike.length >= most.length ? alike : most), []);
}

/** Prose has commas too, but its lines split unevenly, into phrases, and end as sentences do. */
function isTable(lines: string[][], split: string[][], delimiter: string): boolean {
  const lineCount = lines.length;
  if (delimiter === '\t' && split.length >= lineCount / 2) return true;
  const rows = commonestRows(split);
  // A spreadsheet pads each line to the same number of cells, however few are filled.
  const isPadded = lines.every((line) => line.length === lines[0]!.length);
  if (!isPadded && rows.length < Math.max(2, lineCount * LEAST_TABLE_SHARE)) return false;
  if (rows.every((row) => SENTENCE_END.test(row[row.length - 1]!))) return false;
  const fields = rows.flatMap((row) => row.slice(1));
  const isSpaced = fields.filter((field) => field[0] === ' ').length >= fields.length / 2;
  if (!isSpaced) return true;
  const wordCount = rows.flat().join(' ').trim().split(/\s+/).length;
  const hasShortFields = wordCount <= rows.flat().length * MOST_WORDS_IN_A_SPACED_FIELD;
  return hasShortFields && rows.length >= Math.max(2, lineCount * 0.6);
}

/** A heading over codes, numbers or addresses. */
function isOneColumn(sample: string): boolean {
  const values = sample.trim().split('\n').slice(1, SAMPLE_ROWS);
  return values.length >= 2 && values.every((value) => /^\S*[\d@]\S*\s*$/.test(value));
}

/** What separates the cells of a text that starts like this. Null if it is not a table. */
export function delimiterOf(start: string): string | null {
  const declared = DELIMITER_LINE.exec(start)?.[1];
  if (declared) return declared;
  const sample = start.slice(0, SAMPLE_CHARACTERS).replace(/\r\n?/g, '\n');
  const isBinary = (sample.match(CONTROL_CODES)?.length ?? 0) > sample.length * MOST_CONTROL_SHARE;
  if (isBinary || JSON_START.test(sample)) return null;

  const tables = DELIMITERS.filter((delimiter) => sample.includes(delimiter))
    .map((delimiter) => {
      const rows = Papa.parse<string[]>(sample, { delimiter, newline: '\n', preview: SAMPLE_ROWS }).data;
      const lines = rows.filter((row) => filledCount(row) > 0);
      return { delimiter, lines, split: lines.filter((row) => filledCount(row) > 1) };
    })
    .filter(({ lines, split, delimiter }) => split.length > 0 && isTable(lines, split, delimiter));
  const most = Math.max(...tables.map(({ split }) => split.length));
  return tables.find(({ split }) => split.length === most)?.delimiter ?? (isOneColumn(sample) ? '\t' : null);
}
