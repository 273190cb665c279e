import type { Box, Color } from '@/lib/formats/vector/model';
import {
  arc,
  arcPoints,
  curves,
  type Point,
  polygon,
  polyline,
  rectangle,
  squareAround,
} from '@/lib/formats/vector/path';
import { clamp } from '@/lib/utils/clamp';

import { type Chart, type Plot, pointColor, type Series } from '../model';
import type { Canvas } from './canvas';
import { type DataLabels, hasLabels, labelLines } from './data-labels';
import { inkOver } from './ink';
import type { Scale } from './scale';
import type { Stack } from './stacks';

/** What a plot is drawn in. Places along either axis are fractions of it. */
export interface Frame {
  chart: Chart;
  canvas: Canvas;
  labels: DataLabels;
  box: Box;
  isHorizontal: boolean;
  /** The room of one category. It is negative on a reversed axis. */
  band: number;
  scale: Scale;
  /** Null for a point that has no x value. */
  across(series: Series, index: number): number | null;
  point(across: number, up: number): Point;
}

const AROUND: Point[] = [
  [0, -1],
  [0, 1],
  [1, 0],
];
/** Series longer than this are thinned to what the eye can tell apart. */
const DENSE = 1000;

export function markerPath([x, y]: Point, radius: number, seriesNumber: number): string {
  const reach = radius * 1.25;
  switch (seriesNumber % 4) {
    case 0:
      return polygon([
        [x, y - reach],
        [x + reach, y],
        [x, y + reach],
        [x - reach, y],
      ]);
    case 1:
      return rectangle(squareAround([x, y], radius * 0.9));
    case 2:
      return polygon([
        [x, y - reach],
        [x + reach, y + radius],
        [x - reach, y + radius],
      ]);
    default:
      return `${arc(arcPoints(squareAround([x, y], radius), 0, 2 * Math.PI))}Z`;
  }
}

/** One path for each colour, since each path is a native view. */
function drawByColor(canvas: Canvas, shapes: [Color | null, string][], stroke: Series['stroke']): void {
  const paths = new Map<Color | null, string>();
  for (const [color, data] of shapes) paths.set(color, (paths.get(color) ?? '') + data);
  paths.forEach((data, color) => canvas.path(data, color, stroke));
}

export function drawBars(frame: Frame, plot: Plot, stacks: Stack[]): void {
  const { scale, labels, box } = frame;
  const isStacked = plot.stacking !== 'none';
  const slots = isStacked ? 1 : stacks.length;
  const thickness = frame.band / (slots + plot.gap);
  const length = frame.isHorizontal ? box.height : box.width;
  const least = 0.5 / Math.max(length, 1);
  stacks.forEach(({ series, starts, ends }, number) => {
    const isLabelled = hasLabels(series);
    const bars = new Map<number, { index: number; side: number; low: number; high: number }>();
    ends.forEach((end, index) => {
      if (end === null) return;
      const side = frame.across(series, index)! + thickness * ((isStacked ? 0 : number) - slots / 2);
      const [from, to] = [clamp(scale.at(starts[index] ?? 0), 0, 1), clamp(scale.at(end), 0, 1)];
      const key = ends.length > DENSE ? Math.round(side / least) : index;
      const { low = 1, high = 0 } = bars.get(key) ?? {};
      bars.set(key, { index, side, low: Math.min(low, from, to), high: Math.max(high, from, to) });
      if (!isLabelled) return;
      const lines = labelLines(frame.chart, series, index);
      const fill = pointColor(series, index);
      const outward = to >= from ? 1 : -1;
      const away = (steps: number): Point =>
        frame.isHorizontal ? [outward * steps, 0] : [0, -outward * steps];
      if (isStacked)
        labels.add(
          lines,
          frame.point(side + thickness / 2, (from + to) / 2),
          [[0, 0]],
          fill ? inkOver(fill) : undefined,
        );
      else labels.add(lines, frame.point(side + thickness / 2, to), [away(1), away(2.6)]);
    });
    const width = Math.abs(thickness) < least ? least : thickness;
    const shapes = Array.from(bars.values(), ({ index, side, low, high }): [Color | null, string] => [
      pointColor(series, index),
      polygon([
        frame.point(side, low),
        frame.point(side, high),
        frame.point(side + width, high),
        frame.point(side + width, low),
      ]),
    ]);
    drawByColor(frame.canvas, shapes, Math.abs(thickness) * length > 2 ? series.stroke : null);
  });
}

/** Of points in a row that share an x, keeps the highest and the lowest, so that spikes stay. */
function thinned(points: Point[]): Point[] {
  if (points.length <= DENSE) return points;
  const kept = [points[0]!];
  for (let start = 0, end = 0; start < points.length; start = end) {
    let [low, high] = [start, start];
    for (; end < points.length && Math.abs(points[end]![0] - points[start]![0]) < 0.5; end++) {
      if (points[end]![1] < points[low]![1]) low = end;
      if (points[end]![1] > points[high]![1]) high = end;
    }
    kept.push(points[Math.min(low, high)]!);
    if (low !== high) kept.push(points[Math.max(low, high)]!);
    end = Math.max(end, start + 1);
  }
  kept.push(points[points.length - 1]!);
  return kept;
}

/** A Catmull-Rom spline through the points. */
function smoothLine(points: Point[]): string {
  const at = (index: number) => points[clamp(index, 0, points.length - 1)]!;
  const handle = (index: number, way: number): Point => [
    at(index)[0] + (way * (at(index + 1)[0] - at(index - 1)[0])) / 6,
    at(index)[1] + (way * (at(index + 1)[1] - at(index - 1)[1])) / 6,
  ];
  return (
    polyline([at(0)]) +
    curves(points.slice(1).flatMap((end, index) => [handle(index, 1), handle(index + 1, -1), end]))
  );
}

function pointsOf(frame: Frame, { series, ends }: Stack): (Point | null)[] {
  return ends.map((end, index) => {
    const across = frame.across(series, index);
    return end === null || across === null ? null : frame.point(across, frame.scale.at(end));
  });
}

const isInside = ({ x, y, width, height }: Box, point: Point) =>
  point[0] > x - 0.5 && point[0] < x + width + 0.5 && point[1] > y - 0.5 && point[1] < y + height + 0.5;

function addLabels(frame: Frame, series: Series, points: (Point | null)[]): void {
  if (!hasLabels(series)) return;
  points.forEach((point, index) => {
    if (point && isInside(frame.box, point))
      frame.labels.add(labelLines(frame.chart, series, index), point, AROUND);
  });
}

export function drawLine(frame: Frame, stack: Stack, seriesNumber: number): void {
  const { canvas, box } = frame;
  const { series } = stack;
  const points = pointsOf(frame, stack);
  const runs: Point[][] = [[]];
  for (const point of series.stroke ? points : []) {
    if (point) runs[runs.length - 1]!.push(point);
    else if (!frame.chart.spansGaps && runs[runs.length - 1]!.length > 0) runs.push([]);
  }
  const trace = (run: Point[]) =>
    series.isSmooth && run.length <= DENSE ? smoothLine(run) : polyline(thinned(run));
  const margin = (series.stroke?.width ?? 0) / 2;
  const clip = {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
  };
  canvas.clipped(clip, () =>
    canvas.path(
      runs
        .filter((run) => run.length > 1)
        .map(trace)
        .join(''),
      null,
      series.stroke,
    ),
  );

  const radius = Math.min(3, canvas.size * 0.3);
  const cell = points.length > DENSE ? radius : 0.25;
  const markers = new Map<number, [Color | null, string]>();
  (series.hasMarkers ? points : []).forEach((point, index) => {
    if (!point || !isInside(box, point)) return;
    const key = Math.round(point[0] / cell) * 1e6 + Math.round(point[1] / cell);
    if (!markers.has(key))
      markers.set(key, [pointColor(series, index), markerPath(point, radius, seriesNumber)]);
  });
  drawByColor(canvas, [...markers.values()], null);
  addLabels(frame, series, points);
}

export function drawArea(frame: Frame, { series, starts, ends }: Stack): void {
  const edge = (levels: (number | null)[]) =>
    ends.map((_, index) => frame.point(frame.across(series, index)!, frame.scale.at(levels[index] ?? 0)));
  const top = edge(ends);
  frame.canvas.clipped(frame.box, () =>
    frame.canvas.path(
      polygon([...thinned(top), ...thinned(edge(starts)).reverse()]),
      series.color,
      series.stroke,
    ),
  );
  addLabels(frame, series, top);
}
