import { useMemo } from 'react';

import { chartLabel, chartSummary } from '@/lib/formats/charts/chart-text';
import { drawChart } from '@/lib/formats/charts/draw-chart';
import type { Chart } from '@/lib/formats/charts/model';

import VectorView from './vector-view';

interface Props {
  chart: Chart;
  width: number;
  height: number;
  /** Dp per point, which sets the size of the text. */
  scale?: number;
}

export default function ChartView({ chart, width, height, scale = 1 }: Props) {
  // Rounded, so that zooming, which changes all three, does not lay the chart out again.
  const [widthPt, heightPt] = [Math.round(width / scale) || 1, Math.round(height / scale) || 1];
  const drawing = useMemo(() => drawChart(chart, widthPt, heightPt), [chart, widthPt, heightPt]);
  const hint = useMemo(() => chartSummary(chart), [chart]);
  return <VectorView drawing={drawing} width={width} height={height} label={chartLabel(chart)} hint={hint} />;
}
