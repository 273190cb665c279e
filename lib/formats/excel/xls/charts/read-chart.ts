import {
  type Axis,
  type Chart,
  newAxis,
  newChart,
  newPlot,
  type Plot,
  type Series,
} from '@/lib/formats/charts/model';
import { isKind, reportIfBug } from '@/lib/utils/errors';
import { pacedMap } from '@/lib/utils/paced-map';
import type { Pacer } from '@/lib/utils/pacer';

import type { Cell } from '../../cells';
import { chartDisplay } from '../../chart-data';
import type { Sheet } from '../../model';
import type { XlsBook } from '../book';
import { fillOf, styledSeries } from './series';
import { type Cells, ChartSources, SOURCE } from './sources';
import { CHART, type ChartNode, type ChartRecords, nodeIn, nodesIn, wordAt } from './tree';

const TITLE_OF = { chart: 1, valueAxis: 2, categoryAxis: 3 };
const LEGEND_SIDES = ['bottom', 'right', 'top', 'right', 'left'] as const;
const MAJOR_GRID_LINES = 1;

const numbersOf = (cells: Cell[]) =>
  cells.map(({ value }) => (typeof value === 'number' && Number.isFinite(value) ? value : null));

function kindOf(plot: ChartNode): Pick<Plot, 'type'> & Partial<Plot> {
  const stacking = (flags: number) => (flags & 2 ? 'percent' : flags & 1 ? 'stacked' : 'none');
  const [bar, line, area, pie, scatter] = [CHART.bar, CHART.line, CHART.area, CHART.pie, CHART.scatter].map(
    (type) => nodeIn(plot, type),
  );
  if (bar)
    return {
      type: wordAt(bar, 4) & 1 ? 'bar' : 'column',
      stacking: stacking(wordAt(bar, 4) >> 1),
      gap: Math.min(wordAt(bar, 2), 500) / 100,
    };
  if (line || area) return { type: line ? 'line' : 'area', stacking: stacking(wordAt(line ?? area, 0)) };
  if (pie || nodeIn(plot, CHART.pieOfPie)) return { type: wordAt(pie, 2) > 0 ? 'doughnut' : 'pie' };
  const hasBubbles = wordAt(scatter, 4) & 1;
  return { type: scatter && !hasBubbles ? 'scatter' : 'other' };
}

function readAxis(node: ChartNode | undefined, title: string, book: XlsBook): Axis {
  const [range, tick, format] = [CHART.valueRange, CHART.tick, CHART.numberFormat].map((type) =>
    nodeIn(node, type),
  );
  const flags = wordAt(range, 40);
  const isLogarithmic = !!(flags & 0x20);
  const limit = (index: number) => {
    const value = range && !(flags & (1 << index)) ? range.body.getFloat64(index * 8, true) : NaN;
    return Number.isFinite(value) ? (isLogarithmic ? 10 ** value : value) : undefined;
  };
  return newAxis({
    title,
    isVisible: !!tick && tick.body.getUint8(2) !== 0,
    hasGridLines: nodesIn(node, CHART.axisLine).some((line) => wordAt(line, 0) === MAJOR_GRID_LINES),
    isReversed: !!(flags & 0x40 || wordAt(nodeIn(node, CHART.categoryRange), 6) & 0x04),
    min: limit(0),
    max: limit(1),
    majorUnit: isLogarithmic ? undefined : limit(2),
    logBase: isLogarithmic ? 10 : undefined,
    numberFormat: format && book.numberFormat(wordAt(format, 0)),
  });
}

/** Categories in groups take several rows or columns, whose texts are joined. */
function categoriesOf({ cells, width }: Cells, count: number, texts: string[]): string[] {
  if (width === 1 || width >= cells.length) return texts;
  const isAcross = width === count && cells.length !== count * width;
  const labels: string[] = [];
  texts.forEach((text, at) => {
    const point = isAcross ? at % width : Math.floor(at / width);
    labels[point] = `${labels[point] ?? ''} ${text}`.trim();
  });
  return labels;
}

async function chartOf(root: ChartNode, sources: ChartSources, book: XlsBook, pacer: Pacer): Promise<Chart> {
  const display = chartDisplay(book);
  const textOf = ({ value, style }: Cell) => display.text(value, style).replace(/\s+/g, ' ');
  const wordsOf = async (node: ChartNode) =>
    nodeIn(node, CHART.words)?.words ||
    (await sources.cellsOf(node, SOURCE.name)).cells.map(textOf).join(' ').trim();
  const textFor = (parent: ChartNode | undefined, owner: number) =>
    nodesIn(parent, CHART.text).find((text) => wordAt(nodeIn(text, CHART.textOwner), 0) === owner);
  const titleFor = (parent: ChartNode, owner: number) => {
    const text = textFor(parent, owner);
    return text ? wordsOf(text) : '';
  };

  const chart = newChart({ title: await titleFor(root, TITLE_OF.chart) });
  const allSeries = nodesIn(root, CHART.series);
  for (const [order, axes] of nodesIn(root, CHART.axes).entries()) {
    const [across, up] = [0, 1].map((type) =>
      nodesIn(axes, CHART.axis).find((axis) => wordAt(axis, 0) === type),
    );
    const valueAxis = readAxis(up, await titleFor(axes, TITLE_OF.valueAxis), book);
    if (order === 0) {
      chart.categoryAxis = readAxis(across, await titleFor(axes, TITLE_OF.categoryAxis), book);
      chart.plotBackground = fillOf(nodeIn(axes, CHART.frame)) ?? null;
    }
    for (const plot of nodesIn(axes, CHART.plot)) {
      const legend = nodeIn(plot, CHART.legend);
      if (legend) chart.legend = LEGEND_SIDES[legend.body.getUint8(16)] ?? 'right';
      const kind = kindOf(plot);
      // Trend lines and error bars are series too, of another series.
      const members = allSeries.filter(
        (node) =>
          !nodeIn(node, CHART.parentSeries) &&
          wordAt(nodeIn(node, CHART.plotOfSeries), 0) === wordAt(plot, 18),
      );
      const isRound = kind.type === 'pie' || kind.type === 'doughnut';
      const variesByPoint = !!(wordAt(plot, 16) & 1) && (isRound || members.length === 1);
      const series: Series[] = [];
      for (const node of members) {
        await pacer.yieldIfDue();
        const index = allSeries.indexOf(node);
        const { cells } = await sources.cellsOf(node, SOURCE.values, index);
        const categories = await sources.cellsOf(node, SOURCE.categories, index);
        const sizes = numbersOf((await sources.cellsOf(node, SOURCE.sizes, index)).cells);
        const hasX =
          !!nodeIn(plot, CHART.scatter) && categories.cells.some(({ value }) => typeof value === 'number');
        if (chart.categories.length === 0)
          chart.categories = categoriesOf(
            categories,
            cells.length,
            await pacedMap(categories.cells, pacer, textOf),
          );
        const data = {
          name: (await wordsOf(node)) || `Series${index + 1}`,
          values: numbersOf(cells),
          numberFormat: cells.find(({ value }) => value !== null)?.style.numberFormat ?? 'General',
          xValues: hasX ? numbersOf(categories.cells) : undefined,
          sizes: kind.type === 'other' && sizes.some(Boolean) ? sizes : undefined,
        };
        if (hasX) chart.categoryAxis.numberFormat ??= categories.cells[0]!.style.numberFormat;
        series.push(
          styledSeries(node, data, { index, type: kind.type, plot, variesByPoint, palette: book.palette }),
        );
      }
      if (series.length > 0) chart.plots.push(newPlot({ ...kind, series, valueAxis }));
    }
  }
  if (textFor(root, TITLE_OF.chart) && allSeries.length === 1) chart.title ||= await wordsOf(allSeries[0]!);
  return chart;
}

/** Null for a chart that is damaged or too large, so that its sheet still opens. */
export async function readXlsChart(
  records: ChartRecords,
  book: XlsBook,
  sheetAt: (index: number) => Promise<Sheet | undefined>,
  pacer: Pacer,
): Promise<Chart | null> {
  const root = nodeIn(records.root, CHART.chart);
  try {
    return root ? await chartOf(root, new ChartSources(book, records, sheetAt), book, pacer) : null;
  } catch (error) {
    if (isKind(error, 'cancelled')) throw error;
    reportIfBug(error);
    return null;
  }
}
