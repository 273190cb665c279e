import { MAX_CHART_VALUES } from '@/constants/graphics-limits';
import { damagedFile } from '@/lib/utils/errors';

import type { Cell } from '../../cells';
import { cellsOfRange } from '../../chart-data';
import { type CellRange, PLAIN_STYLE, type Sheet } from '../../model';
import type { XlsBook } from '../book';
import { tokenKind } from '../formula-text';
import { CHART, type ChartNode, type ChartRecords, nodesIn, wordAt } from './tree';

export const SOURCE = { name: 0, values: 1, categories: 2, sizes: 3 } as const;

const FORMULA_START = 8;
const [ONE_CELL, AREA] = [0x3a, 0x3b];
/** The size of each token that only joins areas. */
const JOINERS: Record<number, number> = { 0x10: 1, 0x15: 1, 0x29: 3 };

export interface Cells {
  cells: Cell[];
  /** Of its first range. */
  width: number;
}

function areasOf({ body }: ChartNode, book: XlsBook): { sheet: number | undefined; range: CellRange }[] {
  const word = (at: number) => body.getUint16(at, true);
  const areas = [];
  for (let at = FORMULA_START; at < FORMULA_START + word(6);) {
    const kind = tokenKind(body.getUint8(at));
    if (JOINERS[kind]) {
      at += JOINERS[kind];
      continue;
    }
    if (kind !== ONE_CELL && kind !== AREA) return [];
    // Excel 5 stores the sheet's own number, and columns in one byte.
    const isExcel5 = !!book.encoding;
    const sheet = isExcel5
      ? word(at + 1) & 0x8000
        ? word(at + 11)
        : undefined
      : book.linkedSheets[word(at + 1)];
    const [rowsAt, columnBytes, last] = [at + (isExcel5 ? 15 : 3), isExcel5 ? 1 : 2, kind === AREA ? 1 : 0];
    const row = (index: number) => word(rowsAt + 2 * index) & (isExcel5 ? 0x3fff : 0xffff);
    const columnsAt = rowsAt + 2 * (last + 1);
    const column = (index: number) => body.getUint8(columnsAt + columnBytes * index);
    areas.push({ sheet, range: { top: row(0), bottom: row(last), left: column(0), right: column(last) } });
    at = columnsAt + columnBytes * (last + 1);
  }
  return areas;
}

/** Finds the cells that the parts of one chart refer to. */
export class ChartSources {
  private left = MAX_CHART_VALUES;
  private readonly book: XlsBook;
  private readonly copies: ChartRecords['copies'];
  private readonly sheetAt: (index: number) => Promise<Sheet | undefined>;

  constructor(book: XlsBook, { copies }: ChartRecords, sheetAt: ChartSources['sheetAt']) {
    this.book = book;
    this.copies = copies;
    this.sheetAt = sheetAt;
  }

  /** The sheet's cells, which have their formats, or else the chart's copy for the series of this index. */
  async cellsOf(owner: ChartNode, kind: number, seriesIndex = -1): Promise<Cells> {
    const source = nodesIn(owner, CHART.source).find((node) => (wordAt(node, 0) & 0xff) === kind);
    const areas = source ? areasOf(source, this.book) : [];
    let cells: Cell[] = [];
    for (const { sheet: index, range } of areas) {
      const sheet = index === undefined ? undefined : await this.sheetAt(index);
      if (sheet) cells = cells.concat(this.counted(cellsOfRange(sheet, range)));
    }
    if (cells.length > 0) return { cells, width: areas[0]!.range.right - areas[0]!.range.left + 1 };

    const style = { ...PLAIN_STYLE, numberFormat: this.book.numberFormat(wordAt(source, 4)) };
    const copy = this.copies[kind]?.[seriesIndex] ?? [];
    return { cells: this.counted(Array.from(copy, (value) => ({ value: value ?? null, style }))), width: 1 };
  }

  private counted(cells: Cell[]): Cell[] {
    if ((this.left -= cells.length) < 0) throw damagedFile();
    return cells;
  }
}
