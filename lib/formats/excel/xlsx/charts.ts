import type { Chart } from '@/lib/formats/charts/model';
import { loadChartPart, readChart } from '@/lib/formats/charts/read-chart';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { parseArea } from '../cell-address';
import { cellsOfRange, chartDisplay } from '../chart-data';
import type { Sheet } from '../model';
import type { XlsxBook } from './book';

const SHEET_AREA = /(?:'((?:[^']|'')+)'|([^'!(),]+))!([$\w:]+)/g;

const areasIn = (formula: string) =>
  Array.from(formula.matchAll(SHEET_AREA), ([, quoted, plain, area]) => ({
    name: quoted?.replace(/''/g, "'") ?? plain!,
    range: parseArea(area!),
  }));

/** Libraries write charts that keep no copy of their values. Those are read again with the sheets that they name. */
export async function readSheetChart(
  { file, theme, date1904 }: XlsxBook,
  part: string,
  sheetNamed: (name: string) => Promise<Sheet | undefined>,
  pacer: Pacer,
): Promise<Chart | null> {
  const stored = await loadChartPart(file, part, pacer);
  const sheets = new Map<string, Sheet | undefined>();
  const chart = readChart(stored, {
    theme,
    cells(formula) {
      for (const { name } of areasIn(formula)) sheets.set(name, undefined);
      return undefined;
    },
  });
  if (sheets.size === 0) return chart;

  for (const name of sheets.keys()) {
    try {
      sheets.set(name, await sheetNamed(name));
    } catch (error) {
      // A damaged sheet says so on its own tab.
      if (!isKind(error, 'cannot-open')) throw error;
    }
  }
  const display = chartDisplay({ date1904 });
  const cells = (formula: string) =>
    areasIn(formula)
      .flatMap(({ name, range }) => (range && sheets.get(name) ? cellsOfRange(sheets.get(name)!, range) : []))
      .map(({ value, style }) => {
        const isPlainNumber = typeof value === 'number' && !display.isDate(style);
        return value === null || isPlainNumber ? value : display.text(value, style);
      });
  return readChart(stored, { theme, cells });
}
