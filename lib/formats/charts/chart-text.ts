import type { Pacer } from '@/lib/utils/pacer';

import { categoryAt, type Chart, pointCount, type Series, seriesOf } from './model';
import { numberText } from './number-text';

const cellText = (value: number | null | undefined, numberFormat = 'General') =>
  typeof value === 'number' ? numberText(value, numberFormat) : '';

const valueAt = (series: Series, index: number) => cellText(series.values[index], series.numberFormat);

/** Scatter and bubble series each have their own x values, so each point gets a row. */
function* pointRows(all: Series[]): Generator<string[]> {
  for (const series of all) {
    for (let index = 0; index < series.values.length; index++) {
      if (series.values[index] === null) continue;
      const x = series.xValues ? cellText(series.xValues[index]) : String(index + 1);
      const size = series.sizes ? [cellText(series.sizes[index])] : [];
      yield [series.name, x, valueAt(series, index), ...size];
    }
  }
}

/** The chart's data as a table, whose first row is its heading. */
export function* chartRows(chart: Chart): Generator<string[]> {
  const all = seriesOf(chart);
  if (all.some((series) => series.xValues)) {
    yield ['', 'X', 'Y', ...(all.some((series) => series.sizes) ? ['Size'] : [])];
    yield* pointRows(all);
    return;
  }
  yield ['', ...all.map((series) => series.name)];
  const count = pointCount(chart);
  for (let index = 0; index < count; index++) {
    const values = all.map((series) => valueAt(series, index));
    if (chart.categories[index] || values.some(Boolean)) yield [categoryAt(chart, index), ...values];
  }
}

function* linesOf(chart: Chart): Generator<string> {
  const axes = new Set([chart.categoryAxis, ...chart.plots.map((plot) => plot.valueAxis)]);
  for (const { title } of [chart, ...axes]) yield title.replace(/\n/g, ' ').trimEnd();
  for (const row of chartRows(chart)) yield row.join('\t').trimEnd();
}

const preparedLines = new WeakMap<Chart, string[]>();

/** The title, the titles of the axes, the series' names, then each category with its values, tab-separated. */
export const chartLines = (chart: Chart): string[] =>
  (preparedLines.get(chart) ?? [...linesOf(chart)]).filter(Boolean);

/** Formatting thousands of values takes long. This does it for `chartLines`, yielding to the screen as it goes. */
export async function prepareChartLines(chart: Chart, pacer: Pacer): Promise<void> {
  const lines: string[] = [];
  for (const line of linesOf(chart)) {
    lines.push(line);
    if (pacer.due) await pacer.yieldIfDue();
  }
  preparedLines.set(chart, lines);
}

export const chartLabel = ({ title }: Pick<Chart, 'title'>) =>
  title ? `Chart: ${title.replace(/\n/g, ' ')}` : 'Chart';

const SPOKEN_ROWS = 13;

/** The first rows of the data, for a screen reader. */
export function chartSummary(chart: Chart): string {
  const rows: string[] = [];
  for (const row of chartRows(chart)) {
    if (rows.length === SPOKEN_ROWS) return `${rows.join('. ')}. And more.`;
    rows.push(row.filter(Boolean).join(', '));
  }
  return rows.join('. ');
}
