import type { Box } from '@/lib/formats/vector/model';
import { type Point, polyline, rectangle } from '@/lib/formats/vector/path';
import { clamp } from '@/lib/utils/clamp';

import {
  type Axis,
  categoryAt,
  type Chart,
  newAxis,
  type Plot,
  pointCount,
  type Series,
  seriesOf,
} from '../model';
import { numberText } from '../number-text';
import { type AxisLabels, drawAxisTitle, reserveAcross, reserveBeside, type Side } from './axis-labels';
import { type Canvas, cutOff } from './canvas';
import { DataLabels, hasLabels } from './data-labels';
import { extentOf, isLogarithmic, type Scale, scaleOf } from './scale';
import { drawArea, drawBars, drawLine, type Frame } from './series';
import { hasBars, type Stack, stacksOf } from './stacks';

const [GRID_ALPHA, AXIS_ALPHA] = ['33', '99'];
const BACK_TO_FRONT: Plot['type'][] = ['area', 'column', 'bar', 'line', 'scatter'];

function tickLabels(axis: Axis, { ticks, at }: Scale, numberFormat = 'General'): AxisLabels {
  return {
    count: ticks.length,
    text: (index) => numberText(ticks[index]! / (axis.displayUnit || 1), axis.numberFormat ?? numberFormat),
    at: (index) => at(ticks[index]!),
  };
}

const xValuesOf = ({ xValues, values }: Series) => xValues ?? values.map((_, index) => index + 1);

function xScaleOf(axis: Axis, series: Series[], room: number) {
  const scale = scaleOf(axis, extentOf(series.map(xValuesOf), isLogarithmic(axis)), room);
  const across: Frame['across'] = ({ xValues }, index) => {
    const x = xValues ? xValues[index] : index + 1;
    return typeof x === 'number' ? scale.at(x) : null;
  };
  return { scale, across };
}

/** The axis that the categories or x values lie on. */
function baseAxisOf(chart: Chart, room: number) {
  const axis = chart.categoryAxis;
  const scattered = chart.plots.flatMap((plot) => (plot.type === 'scatter' ? plot.series : []));
  if (chart.plots.every((plot) => plot.type === 'scatter')) {
    const { scale, across } = xScaleOf(axis, scattered, room);
    return { labels: tickLabels(axis, scale), across, band: 0, zero: clamp(scale.at(0), 0, 1) };
  }
  const count = pointCount(chart);
  const days = chart.categoryDays?.length === count ? chart.categoryDays : undefined;
  const { least, most } = days ? extentOf([days]) : { least: 0, most: count - 1 };
  const sorted = [...(days ?? [])].sort((a, b) => a - b);
  const step = days ? extentOf([sorted.slice(1).map((day, index) => day - sorted[index]!)], true).least : 1;
  const inset = count > 1 && chart.plots.every((plot) => plot.type === 'area') ? 0 : step / 2;
  const span = most - least + 2 * inset || 1;
  const place = (value: number) => {
    const fraction = (value - least + inset) / span;
    return axis.isReversed ? 1 - fraction : fraction;
  };
  const at = (index: number) => place(days?.[index] ?? index);
  // Scatter points over columns count the categories from 1, unless they have a range of their own.
  const xs = extentOf(scattered.map(xValuesOf));
  const shift = days ? 0 : 1;
  const sharesAxis = xs.least - shift >= least - step && xs.most - shift <= most + step;
  const own = xScaleOf(newAxis(), scattered, room);
  const across: Frame['across'] = (series, index) => {
    if (!series.xValues) return at(index);
    const x = series.xValues[index];
    return sharesAxis && typeof x === 'number' ? place(x - shift) : own.across(series, index);
  };
  const labels = { count, at, text: (index: number) => categoryAt(chart, index) };
  return { labels, across, band: (axis.isReversed ? -step : step) / span, zero: 0 };
}

function valueAxesOf(chart: Chart, stacks: Map<Plot, Stack[]>, room: number) {
  return [...new Set(chart.plots.map((plot) => plot.valueAxis))].map((axis) => {
    const plots = chart.plots.filter((plot) => plot.valueAxis === axis);
    const ends = plots.flatMap((plot) => stacks.get(plot)!.map((stack) => stack.ends));
    const isPercent = plots.every((plot) => plot.stacking === 'percent');
    const startsAtZero = plots.some((plot) => plot.stacking !== 'none');
    const scale = scaleOf(
      axis,
      extentOf(startsAtZero ? [...ends, [0]] : ends, isLogarithmic(axis)),
      room,
      isPercent,
    );
    return {
      axis,
      scale,
      labels: tickLabels(axis, scale, isPercent ? '0%' : plots[0]!.series[0]?.numberFormat),
    };
  });
}

/** Draws the plots that have axes, in what is left of `box` beside the axes' titles and labels. */
export function drawCartesian(canvas: Canvas, chart: Chart, box: Box): void {
  const labels = new DataLabels(canvas, { ...box });
  const isHorizontal = chart.plots.some((plot) => plot.type === 'bar');
  const stacks = new Map(chart.plots.map((plot) => [plot, stacksOf(plot)]));
  const labelsAcross = box.width / (canvas.size * 4);
  const base = baseAxisOf(chart, labelsAcross);
  const values = valueAxesOf(chart, stacks, isHorizontal ? labelsAcross : box.height / (canvas.size * 2));

  const valueSides: Side[] = isHorizontal ? ['bottom', 'top'] : ['left', 'right'];
  if (isHorizontal && chart.categoryAxis.isReversed) valueSides.reverse();
  const sides = [
    {
      axis: chart.categoryAxis,
      labels: base.labels,
      side: isHorizontal ? 'left' : 'bottom',
      maySlant: base.band !== 0,
    } as const,
    ...values.slice(0, 2).map((value, index) => ({ ...value, side: valueSides[index]!, maySlant: false })),
  ];
  for (const { axis, side } of sides) drawAxisTitle(canvas, axis.title, side, box);
  const isLabelled = seriesOf(chart).some(hasLabels);
  cutOff(box, 'top', canvas.size * (isLabelled && !isHorizontal ? 1 : 0.5));
  if (isLabelled && isHorizontal) cutOff(box, 'right', canvas.size * 1.5);
  const shown = sides.filter(({ axis, labels }) => axis.isVisible && labels.count > 0);
  const isBeside = ({ side }: { side: Side }) => side === 'left' || side === 'right';
  const drawLabels = [
    ...shown.filter(isBeside).map(({ labels, side }) => reserveBeside(canvas, labels, side, box)),
    ...shown
      .filter((one) => !isBeside(one))
      .map(({ labels, side, maySlant }) => reserveAcross(canvas, labels, side, box, maySlant)),
  ];

  const point = (across: number, up: number): Point =>
    isHorizontal
      ? [box.x + up * box.width, box.y + (1 - across) * box.height]
      : [box.x + across * box.width, box.y + (1 - up) * box.height];
  const level = (up: number) => polyline([point(0, up), point(1, up)]);
  const upright = (across: number) => polyline([point(across, 0), point(across, 1)]);
  canvas.path(rectangle(box), chart.plotBackground);
  for (const { axis, scale } of values) {
    if (axis.hasGridLines) canvas.rule(scale.ticks.map(scale.at).map(level).join(''), GRID_ALPHA);
  }
  if (chart.categoryAxis.hasGridLines && base.labels.count <= 100) {
    const places = Array.from(
      { length: base.labels.count },
      (_, index) => base.labels.at(index) + base.band / 2,
    );
    canvas.rule(
      places
        .filter((place) => place < 1.001)
        .map(upright)
        .join(''),
      GRID_ALPHA,
    );
  }

  const numbers = new Map(seriesOf(chart).map((series, index) => [series, index]));
  for (const { axis, scale } of values) {
    const frame = { ...base, chart, canvas, labels, box, isHorizontal, scale, point };
    const plots = BACK_TO_FRONT.flatMap((type) =>
      chart.plots.filter((plot) => plot.type === type && plot.valueAxis === axis),
    );
    for (const plot of plots) {
      if (hasBars(plot)) drawBars(frame, plot, stacks.get(plot)!);
      else if (plot.type === 'area') stacks.get(plot)!.forEach((stack) => drawArea(frame, stack));
      else stacks.get(plot)!.forEach((stack) => drawLine(frame, stack, numbers.get(stack.series)!));
    }
  }
  if (chart.categoryAxis.isVisible) canvas.rule(level(clamp(values[0]!.scale.at(0), 0, 1)), AXIS_ALPHA);
  if (values[0]!.axis.isVisible) canvas.rule(upright(base.zero), AXIS_ALPHA);
  for (const draw of drawLabels) draw();
  labels.draw();
}
