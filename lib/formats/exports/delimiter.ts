import Papa from 'papaparse';

/** Among those that split equally many lines, the first wins: "1;2,50" has a decimal comma. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_CHARACTERS = 8192;
const SAMPLE_ROWS = 60;
/** For two columns, which prose gives by chance. A heading and footer may take more lines than the entries. */
const LEAST_TABLE_SHARE = 0.15;
const MOST_WORDS_IN_A_SPACED_FIELD = 3;

/** Excel's own way to name the delimiter, on a first line that is not shown. */
export const DELIMITER_LINE = /^"?sep=(.)"?\r?\n/i;
const JSON_START = /^\s*(\{\s*"|\[\s*[{["])/;
const CONTROL_CODES = /[\0-\x08\x0e-\x19]/g;
/** Databases leave a few in their text. More means binary data. */
const MOST_CONTROL_SHARE = 0.02;
const SENTENCE_END = /[.!?…。]["')]?\s*$/;
const AMOUNT_WITH_COMMA = /^[^\d,]{0,4}\d[\d .']*(,\d{2}|(,\d{3})+\.\d{2})[^\d,]{0,4}$/;

interface Table {
  delimiter: string;
  /** Those that have any text. */
  lines: string[][];
  /** Those that have text in several cells. */
  split: string[][];
}

const filledCount = (row: string[]) => row.filter((field) => field.trim()).length;

function commonestRows(rows: string[][]): string[][] {
  const byLength: string[][][] = [];
  for (const row of rows) (byLength[row.length] ??= []).push(row);
  return byLength.reduce((most, alike) => (alike.length >= most.length ? alike : most), []);
}

/** Prose has commas too, but its lines split unevenly, into phrases, and end as sentences do. */
function isTable({ lines, split, delimiter }: Table): boolean {
  const lineCount = lines.length;
  if (delimiter === '\t' && split.length >= lineCount / 2) return true;
  const rows = commonestRows(split);
  // A spreadsheet pads each line to the same number of cells, however few are filled.
  const isPadded = lines.every((line) => line.length === lines[0]!.length);
  const leastRows = rows[0]!.length > 2 ? 2 : Math.max(2, lineCount * LEAST_TABLE_SHARE);
  if (!isPadded && rows.length < leastRows) return false;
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

/** The sample's lines as each delimiter splits them, where that gives a table. */
function tablesIn(sample: string, ignoresQuotes: boolean): Table[] {
  const options = { newline: '\n', preview: SAMPLE_ROWS, fastMode: ignoresQuotes } as const;
  return DELIMITERS.filter((delimiter) => sample.includes(delimiter))
    .map((delimiter) => {
      const rows = Papa.parse<string[]>(sample, { ...options, delimiter }).data;
      const lines = rows.filter((row) => filledCount(row) > 0);
      return { delimiter, lines, split: lines.filter((row) => filledCount(row) > 1) };
    })
    .filter((table) => table.split.length > 0 && isTable(table));
}

/** The most lines in a row that are split. Only the right delimiter splits the headings and the entries alike. */
function longestRun({ lines }: Table): number {
  let run = 0;
  return Math.max(...lines.map((line) => (run = line.length > 1 ? run + 1 : 0)));
}

const isEvenAndWide = ({ lines }: Table) =>
  lines.every((line) => line.length > 2 && line.length === lines[0]!.length);

const hasWholeAmounts = ({ delimiter, split }: Table) =>
  delimiter !== ',' &&
  split.filter((row) => row.some((field) => AMOUNT_WITH_COMMA.test(field))).length >= split.length / 2;

/** Amounts with commas, and a title with one, can give the comma more lines than the real delimiter. */
function likeliest(tables: Table[]): Table | undefined {
  const longest = Math.max(...tables.map(longestRun));
  const best = tables.find((table) => longestRun(table) === longest);
  return best && isEvenAndWide(best) ? best : (tables.find(hasWholeAmounts) ?? best);
}

/** What separates the cells of a text that starts like this. Null if it is not a table. */
export function delimiterOf(start: string): string | null {
  const declared = DELIMITER_LINE.exec(start)?.[1];
  if (declared) return declared;
  const sample = start.slice(0, SAMPLE_CHARACTERS).replace(/\r\n?/g, '\n');
  const isBinary = (sample.match(CONTROL_CODES)?.length ?? 0) > sample.length * MOST_CONTROL_SHARE;
  if (isBinary || JSON_START.test(sample)) return null;

  // One stray quotation mark can swallow every line after it, so the second try takes them as text.
  const table = likeliest(tablesIn(sample, false)) ?? likeliest(tablesIn(sample, true));
  return table?.delimiter ?? (isOneColumn(sample) ? '\t' : null);
}
