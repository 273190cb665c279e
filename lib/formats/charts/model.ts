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
  /** In a scatter chart, the x axis. */
  categoryAxis: Axis;
  plots: Plot[];
  legend: 'left' | 'top' | 'right' | 'bottom' | null;
  background: Color | null;
  plotBackground: Color | null;
  textColor: Color;
  /** In points. */
  textSize: number;
}
