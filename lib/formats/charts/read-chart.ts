import { MAX_CHART_PART_BYTES } from '@/constants/graphics-limits';
import { type ColorScope, themeColor } from '@/lib/formats/drawingml/colors';
import { type Theme, themeOf } from '@/lib/formats/drawingml/theme';
import { typePoints } from '@/lib/formats/drawingml/units';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { attribute, child, childAt, childNumber, children, type XmlElement } from '@/lib/formats/ooxml/xml';
import { clamp } from '@/lib/utils/clamp';
import { isKind, reportIfBug } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';
import type { Pacer } from '@/lib/utils/pacer';

import { type Axis, type Chart, newAxis, newChart, type Plot, type PlotType } from './model';
import { readChartEx } from './read-chart-ex';
import { type ChartContext, flag, ownFormat, readSeries, textValue, wordsOf } from './read-series';
import { type CellLookup, numbersOf, StoredValues } from './stored-values';
import { fillIn, fillOf, textPropertiesOf } from './styles';

type Maybe = XmlElement | undefined;

export interface ChartScope extends ColorScope {
  /** The values of a range such as "Sheet1!$A$1:$A$4", for a chart that keeps no copy of them. */
  cells?: CellLookup;
}

const mapOf = <Value>(entries: Record<string, Value>) =>
  new Map<string | undefined, Value>(Object.entries(entries));

const PLOT_TYPES = mapOf<PlotType>({
  bar: 'column',
  line: 'line',
  area: 'area',
  pie: 'pie',
  ofPie: 'pie',
  doughnut: 'doughnut',
  scatter: 'scatter',
});
const STACKINGS = mapOf<Plot['stacking']>({ stacked: 'stacked', percentStacked: 'percent' });
const LEGEND_SIDES = mapOf<Chart['legend']>({ l: 'left', t: 'top', b: 'bottom' });
const DISPLAY_UNITS = mapOf({
  hundreds: 1e2,
  thousands: 1e3,
  tenThousands: 1e4,
  hundredThousands: 1e5,
  millions: 1e6,
  tenMillions: 1e7,
  hundredMillions: 1e8,
  billions: 1e9,
  trillions: 1e12,
});
const FIRST_DARK_STYLE = 41;

function readAxis(element: Maybe, stored: StoredValues): Axis {
  const scaling = child(element, 'scaling');
  const units = child(element, 'dispUnits');
  const unitName = textValue(units, 'builtInUnit');
  const displayUnit = DISPLAY_UNITS.get(unitName) ?? childNumber(units, 'custUnit');
  const title = wordsOf(childAt(element, 'title', 'tx'), stored);
  const unitLabel = child(units, 'dispUnitsLbl') && displayUnit && `× ${displayUnit}`;
  return newAxis({
    title: [title, unitLabel].filter(Boolean).join(' '),
    isVisible: !flag(element, 'delete') && textValue(element, 'tickLblPos') !== 'none',
    hasGridLines:
      !!child(element, 'majorGridlines') && !childAt(element, 'majorGridlines', 'spPr', 'ln', 'noFill'),
    isReversed: textValue(scaling, 'orientation') === 'maxMin',
    min: childNumber(scaling, 'min'),
    max: childNumber(scaling, 'max'),
    majorUnit: childNumber(element, 'majorUnit'),
    logBase: childNumber(scaling, 'logBase'),
    numberFormat: ownFormat(element),
    displayUnit,
  });
}

function plotTypeOf(plot: XmlElement): PlotType {
  const type = PLOT_TYPES.get(plot.tagName.replace(/(3D)?Chart$/, '')) ?? 'other';
  return type === 'column' && textValue(plot, 'barDir') === 'bar' ? 'bar' : type;
}

const seriesIn = (plot: Maybe) =>
  children(plot, 'ser').sort((a, b) => (childNumber(a, 'order') ?? 0) - (childNumber(b, 'order') ?? 0));

function readPlotArea(area: Maybe, context: Omit<ChartContext, 'seriesCount'>) {
  const { stored } = context;
  const elements = children(area).filter((plot) => plot.tagName.endsWith('Chart') && child(plot, 'ser'));
  const seriesCount = elements.flatMap(seriesIn).length;
  const axes = new Map(
    children(area).flatMap((axis) => (axis.tagName.endsWith('Ax') ? [[textValue(axis, 'axId'), axis]] : [])),
  );
  /** The category or x axis, then the value axis. */
  const axesOf = (plot: Maybe) => {
    const [first, second] = children(plot, 'axId').map((id) => axes.get(attribute(id, 'val')));
    return second && second.tagName !== 'valAx' ? [second, first] : [first, second];
  };
  const axisOf = memoize((element: Maybe) => readAxis(element, stored));
  const plots = elements.map((plot): Plot => {
    const type = plotTypeOf(plot);
    return {
      type,
      stacking: STACKINGS.get(textValue(plot, 'grouping')) ?? 'none',
      series: seriesIn(plot).map((series) => readSeries(series, plot, type, { ...context, seriesCount })),
      valueAxis: axisOf(axesOf(plot)[1]),
      gap: clamp(childNumber(plot, 'gapWidth') ?? 150, 0, 500) / 100,
    };
  });

  const across = elements.map((plot) => axesOf(plot)[0]);
  const axis = across.find((element) => !flag(element, 'delete')) ?? across[0];
  const categoryAxis = axisOf(axis);
  const source = elements.flatMap(seriesIn).find((series) => child(series, 'cat') ?? child(series, 'xVal'));
  const cells = stored.cellsIn(child(source, 'cat') ?? child(source, 'xVal'));
  const days = axis?.tagName === 'dateAx' && cells?.isNumeric ? numbersOf(cells) : [];
  const hasDays = days.length > 1 && days.every((day) => day !== null);
  // Cells that were looked up come with no format, and the axis remembers it.
  const cellFormat =
    cells?.numberFormat === 'General' ? attribute(child(axis, 'numFmt'), 'formatCode') : cells?.numberFormat;
  const numberFormat = categoryAxis.numberFormat ?? (cellFormat || 'General');
  return {
    plots,
    categories: stored.labelsOf(cells, numberFormat),
    categoryDays: hasDays ? days : undefined,
    categoryAxis: { ...categoryAxis, numberFormat },
  };
}

function readChartSpace(space: XmlElement, scope: ChartScope, isOnSlide: boolean): Chart {
  const chart = child(space, 'chart');
  const area = child(chart, 'plotArea');
  const stored = new StoredValues(scope.cells, flag(space, 'date1904'));
  const style = clamp(Math.round(childNumber(space, 'style') ?? 2), 1, 48);
  const content = child(space, 'chartData')
    ? readChartEx(space, stored)
    : readPlotArea(area, { scope, stored, style });

  const [title, legend] = [child(chart, 'title'), child(chart, 'legend')];
  const series = content.plots.flatMap((plot) => plot.series);
  const isNamed = series.length === 1 && !/^Series\d+$/.test(series[0]!.name);
  const takesName = isNamed && (!!title || flag(chart, 'autoTitleDeleted') === false);
  const texts = [...children(area).filter(({ tagName }) => tagName.endsWith('Ax')), legend, space].map(
    textPropertiesOf,
  );
  const [ground, ink] = style >= FIRST_DARK_STYLE ? ['dk1', 'lt1'] : ['bg1', 'tx1'];
  const ownGround = fillOf(space, scope);
  const automaticGround = isOnSlide && style < FIRST_DARK_STYLE ? null : themeColor(ground, scope);
  return newChart({
    ...content,
    title: wordsOf(child(title, 'tx'), stored) || (takesName ? series[0]!.name : ''),
    legend: legend ? (LEGEND_SIDES.get(textValue(legend, 'legendPos')) ?? 'right') : null,
    background: ownGround === undefined ? automaticGround : ownGround,
    plotBackground: fillOf(area, scope) ?? null,
    textColor: texts.map((text) => fillIn(text, scope)).find(Boolean) ?? themeColor(ink, scope),
    textSize: clamp(texts.map((text) => typePoints(text, 'sz')).find(Boolean) ?? 10, 4, 40),
    spansGaps: textValue(chart, 'dispBlanksAs') === 'span',
  });
}

/** A chart's XML, parsed. */
export interface ChartPart {
  space: XmlElement;
  /** A chart that was pasted from another file may keep that file's colours. */
  ownTheme?: Theme;
  isOnSlide?: boolean;
}

/** Null for a part that is damaged or too large, so that the rest of its document still opens. */
export async function loadChartPart(
  officePackage: OfficePackage,
  part: string,
  pacer: Pacer,
): Promise<ChartPart | null> {
  if (officePackage.sizeOf(part) > MAX_CHART_PART_BYTES) return null;
  try {
    const space = await officePackage.loadXml(part, pacer);
    const override = officePackage.related(part, 'themeOverride');
    const ownTheme = override ? themeOf(await officePackage.loadXml(override, pacer)) : undefined;
    return { space, ownTheme, isOnSlide: /^\/?ppt\//i.test(part) };
  } catch (error) {
    if (isKind(error, 'cancelled')) throw error;
    reportIfBug(error);
    return null;
  }
}

/** Null for a chart that is damaged or has too many values. */
export function readChart(part: ChartPart | null, scope: ChartScope): Chart | null {
  if (!part || !child(part.space, 'chart')) return null;
  const { space, ownTheme: theme = scope.theme, isOnSlide = false } = part;
  try {
    const colorMap = child(space, 'clrMapOvr') ?? scope.colorMap;
    return readChartSpace(space, { cells: scope.cells, theme, colorMap }, isOnSlide);
  } catch (error) {
    reportIfBug(error);
    return null;
  }
}
