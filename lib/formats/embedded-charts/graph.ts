// A chart of Microsoft Graph, laid out as in [MS-OGRAPH]: Excel's chart records, and a datasheet of its own.
import { chartDisplay } from '@/lib/formats/excel/chart-data';
import { PLAIN_STYLE } from '@/lib/formats/excel/model';
import { builtInFormat } from '@/lib/formats/excel/number-formats';
import { CHART } from '@/lib/formats/excel/xls/charts/tree';
import { BOF, Records } from '@/lib/formats/excel/xls/records';
import type { CompoundFile } from '@/lib/formats/ole/compound-file';
import type { Pacer } from '@/lib/utils/pacer';

const GRAPH_97 = 0x0680;
const NUMBER = 0x0003;
const LABEL = 0x0004;
const DATE1904 = 0x0022;
const FORMAT = 0x041e;
const EXCLUDE_ROWS = 0x1053;
const EXCLUDE_COLUMNS = 0x1054;
const ORIENT = 0x1055;
const OWNED_BY_CHART = 1;
const RECORDS_PER_CLOCK_READ = 16;

/** Stored as the indexes at which being plotted switches on and off in turn. */
function plottedIndexes(record: Records): (index: number) => boolean {
  const switches: number[] = [];
  while (record.left >= 2) switches.push(record.uint16());
  return (index) => switches.filter((at) => at <= index).length % 2 === 1;
}

interface Cell {
  row: number;
  column: number;
  text: string;
}

/** A line for the series' names, then one for each category. */
function tableLines(cells: Cell[], hasSeriesInRows: boolean): string[] {
  const seriesOf = ({ row, column }: Cell) => (hasSeriesInRows ? row : column);
  const series = [...new Set([0, ...cells.map(seriesOf)])].sort((a, b) => a - b);
  const fieldOf = new Map(series.map((index, field) => [index, field]));
  const lines: string[][] = [];
  for (const cell of cells)
    (lines[hasSeriesInRows ? cell.column : cell.row] ??= [])[fieldOf.get(seriesOf(cell))!] = cell.text;
  return lines.flatMap((fields) => fields.join('\t'));
}

/** The chart's titles, then the part of its datasheet that it plots. */
export async function graphLines(object: CompoundFile, pacer: Pacer): Promise<string[]> {
  const record = new Records((await object.loadStream('Workbook', pacer)) ?? new Uint8Array());
  if (!record.hasNext || record.next() !== BOF || record.uint16() !== GRAPH_97) return [];
  const formats = new Map<number, string>();
  const titles: string[] = [];
  const cells: Cell[] = [];
  let display = chartDisplay({ date1904: false });
  let isRowPlotted = (_row: number) => true;
  let isColumnPlotted = isRowPlotted;
  let hasSeriesInRows = true;
  /** A series' name is stored as words too, and is in the datasheet. */
  let text: { words?: string } | undefined;

  for (let count = 1; record.hasNext; count++) {
    const type = record.next();
    if (type === NUMBER || type === LABEL) {
      const [row, column, formatId] = [record.uint16(), record.uint16(), record.skip(1).uint16()];
      if (!isRowPlotted(row) || !isColumnPlotted(column)) continue;
      const value = type === NUMBER ? record.float64() : record.text(record.uint8());
      const numberFormat = formats.get(formatId) ?? builtInFormat(formatId);
      cells.push({
        row,
        column,
        text: display
          .text(value, { ...PLAIN_STYLE, numberFormat })
          .replace(/\s+/g, ' ')
          .trim(),
      });
    } else if (type === FORMAT) formats.set(record.uint16(), record.text(record.uint16()));
    else if (type === DATE1904) display = chartDisplay({ date1904: record.uint16() === 1 });
    else if (type === EXCLUDE_ROWS) isRowPlotted = plottedIndexes(record);
    else if (type === EXCLUDE_COLUMNS) isColumnPlotted = plottedIndexes(record);
    else if (type === ORIENT) hasSeriesInRows = record.uint8() !== 0;
    else if (type === CHART.text || type === CHART.series) text = type === CHART.text ? {} : undefined;
    else if (type === CHART.words && text)
      text.words = record.text(record.skip(2).uint8()).replace(/\s+/g, ' ');
    else if (type === CHART.textOwner && text?.words) {
      if (record.uint16() === OWNED_BY_CHART) titles.unshift(text.words);
      else titles.push(text.words);
    }
    if (count % RECORDS_PER_CLOCK_READ === 0 && pacer.due) await pacer.yieldIfDue();
  }
  return [...titles, ...tableLines(cells, hasSeriesInRows)].map((line) => line.trimEnd()).filter(Boolean);
}
