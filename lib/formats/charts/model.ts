import type { Color, Stroke } from '@/lib/formats/vector/model';

// A chart with its stored values, from any format.

/** `other` is a type that is not drawn, such as radar or surface. Its chart is shown as a table. */
export type PlotType = 'column' | 'bar' | 'line' | 'area' | 'pie' | 'doughnut' | 'scatter' | 'other';

export type DataLabels = Record<'series' | 'category' | 'value' | 'percent', boolean>;

export interface Series {
  name: string;
  /** Null is an empty cell. */
  values: (number | null)[];
  /** Of a scatter chart. Without them, the points are at 1, 2, 3 and so on. */
  xValues?: (number | null)[];
  /** Of a bubble chart. */
  sizes?: (number | null)[];
  /** An Excel number format. */
  numberFormat: string;
  /** Null for a series that is hidden to lift the next one, as in a waterfall or Gantt chart. */
  color: Color | null;
  /** By index, with holes for points in the series' colour. */
  pointColors: (Color | null | undefined)[];
  /** The line through the points, or the outline of bars and slices. */
  stroke: Stroke | null;
  hasMarkers: boolean;
  isSmooth: boolean;
  labels?: DataLabels & { numberFormat?: string };
  /** By index: a point's own label in place of the series', or null for none. */
  pointLabels?: (DataLabels | string | null | undefined)[];
}

export interface Axis {
  title: string;
  isVisible: boolean;
  hasGridLines: boolean;
  isReversed: boolean;
  min?: number;
  max?: number;
  majorUnit?: number;
  logBase?: number;
  /** Without it, the axis takes the format of its first series. */
  numberFormat?: string;
  /** What the labels count in, such as 1000 for an axis in thousands. */
  displayUnit?: number;
}

/** Series of one type. A combined chart has several plots. */
export interface Plot {
  type: PlotType;
  stacking: 'none' | 'stacked' | 'percent';
  series: Series[];
  /** Plots that share a scale hold the same object. */
  valueAxis: Axis;
  /** The gap between clusters of bars, in bar widths. */
  gap: number;
}

export interface Chart {
  title: string;
  categories: string[];
  /** Of a date axis: each category's day, which sets its place. */
  categoryDays?: number[];
  /** In a scatter chart, the x axis. */
  categoryAxis: Axis;
  plots: Plot[];
  legend: 'left' | 'top' | 'right' | 'bottom' | null;
  background: Color | null;
  plotBackground: Color | null;
  textColor: Color;
  /** In points. */
  textSize: number;
  /** Whether a line joins the points on both sides of an empty cell. */
  spansGaps?: boolean;
}

export const newAxis = (own?: Partial<Axis>): Axis => ({
  title: '',
  isVisible: true,
  hasGridLines: false,
  isReversed: false,
  ...own,
});

export const newSeries = (own?: Partial<Series>): Series => ({
  name: '',
  values: [],
  numberFormat: 'General',
  color: '#4472c4',
  pointColors: [],
  stroke: null,
  hasMarkers: false,
  isSmooth: false,
  ...own,
});

export const newPlot = (own?: Partial<Plot>): Plot => ({
  type: 'column',
  stacking: 'none',
  series: [],
  valueAxis: newAxis(),
  gap: 1.5,
  ...own,
});

export const newChart = (own?: Partial<Chart>): Chart => ({
  title: '',
  categories: [],
  categoryAxis: newAxis(),
  plots: [],
  legend: null,
  background: '#ffffff',
  plotBackground: null,
  textColor: '#000000',
  textSize: 10,
  ...own,
});

export const seriesOf = (chart: Chart) => chart.plots.flatMap((plot) => plot.series);

export const pointCount = (chart: Chart) =>
  seriesOf(chart).reduce((most, { values }) => Math.max(most, values.length), chart.categories.length);

/** Without names, categories are numbered. */
export const categoryAt = ({ categories }: Chart, index: number) =>
  categories.length > 0 ? (categories[index] ?? '') : String(index + 1);

export const isRound = ({ type }: Plot) => type === 'pie' || type === 'doughnut';

export const pointColor = ({ pointColors, color }: Series, index: number) =>
  pointColors[index] === undefined ? color : pointColors[index];
