import type { Box } from '@/lib/formats/vector/model';
import { arc, arcPoints, type Point, polyline, squareAround } from '@/lib/formats/vector/path';
import { clamp } from '@/lib/utils/clamp';

import { type Chart, type Plot, pointColor, type Series } from '../model';
import { type Canvas, centreOf } from './canvas';
import { DataLabels, hasLabels, labelLines } from './data-labels';
import { inkOver } from './ink';

const TURN = 2 * Math.PI;
const HOLE = 0.5;

/** Clockwise from the top. As in Excel, a negative value counts by its size. */
function slicesOf({ values }: Series) {
  const total = values.reduce<number>((sum, value) => sum + Math.abs(value ?? 0), 0);
  let done = 0;
  return values
    .map((value, index) => {
      const share = Math.abs(value ?? 0) / total || 0;
      return { index, share, start: ((done += share) - share - 0.25) * TURN };
    })
    .filter(({ share }) => share > 0);
}

function directionOf(start: number, share: number): Point {
  const angle = start + (share * TURN) / 2;
  return [Math.cos(angle), Math.sin(angle)];
}

/** The direction, lengthened so that a label's box touches the rim with a side or corner. */
const clearOf = (dx: number, dy: number): Point => [clamp(dx * 2, -1, 1), clamp(dy * 2, -1, 1)];

const SHIFTS = Array.from({ length: 33 }, (_, index) => Math.ceil(index / 2) * (index % 2 ? -0.5 : 0.5));

/** A label that must move to find room gets a line to its slice. */
function addOutside(canvas: Canvas, labels: DataLabels, lines: string[], rim: Point, [dx, dy]: Point): void {
  const moved = SHIFTS.flatMap((shift) => [1, 2, 3].map((out): Point => [Math.sign(dx) * out, dy + shift]));
  const box = labels.add(lines, rim, [clearOf(dx, dy), ...moved]);
  if (!box) return;
  const nearest: Point = [clamp(rim[0], box.x, box.x + box.width), clamp(rim[1], box.y, box.y + box.height)];
  if (Math.hypot(nearest[0] - rim[0], nearest[1] - rim[1]) > 5) canvas.rule(polyline([rim, nearest]), '99');
}

/** A pie shows its first series. A doughnut has a ring for each, the first innermost. */
export function drawPie(canvas: Canvas, chart: Chart, plot: Plot, box: Box): void {
  const labels = new DataLabels(canvas, box);
  const rings = plot.series.slice(0, plot.type === 'pie' ? 1 : undefined).map((series) => ({
    series,
    slices: slicesOf(series).map((slice) => {
      const words = hasLabels(series) ? labelLines(chart, series, slice.index, slice.share) : [];
      const lines = words.flatMap((line) => canvas.wrap(line, box.width * 0.3, 3, labels.size));
      return { ...slice, lines, ...labels.measure(lines) };
    }),
  }));
  // The pie shrinks, though to no less than half, until the labels have room around it.
  const fullRadius = Math.min(box.width, box.height) * 0.48;
  const radius = rings[rings.length - 1]!.slices.reduce((least, { start, share, width, height }) => {
    const [dx, dy] = directionOf(start, share).map(Math.abs) as [number, number];
    const [outX, outY] = clearOf(dx, dy);
    const room = Math.min(
      (box.width / 2 - (width * (1 + outX)) / 2 - 4) / dx,
      (box.height / 2 - (height * (1 + outY)) / 2 - 4) / dy,
    );
    return width > 0 && room < least ? Math.max(room, fullRadius / 2) : least;
  }, fullRadius);
  const centre = centreOf(box);
  const hole = plot.type === 'pie' ? 0 : radius * HOLE;
  const thickness = (radius - hole) / rings.length;

  rings.forEach(({ series, slices }, ring) => {
    const inner = hole + ring * thickness;
    for (const { index, share, start, lines, width, height } of slices) {
      const sweep = share * TURN;
      const color = pointColor(series, index);
      const outside = arc(arcPoints(squareAround(centre, inner + thickness), start, sweep));
      const inside = arc(arcPoints(squareAround(centre, inner), start + sweep, -sweep), 'L');
      canvas.path(`${outside}${inside}Z`, color, series.stroke);

      const [dx, dy] = directionOf(start, share);
      const at = (distance: number): Point => [centre[0] + dx * distance, centre[1] + dy * distance];
      const middle = inner + thickness * (hole ? 0.5 : 0.62);
      const fits =
        width * Math.abs(dy) + height * Math.abs(dx) < sweep * middle &&
        width * Math.abs(dx) + height * Math.abs(dy) < thickness * (hole ? 1.1 : 0.8);
      if (fits || ring < rings.length - 1) {
        labels.add(lines, at(middle), [[0, 0]], color ? inkOver(color) : undefined);
      } else {
        addOutside(canvas, labels, lines, at(radius), [dx, dy]);
      }
    }
  });
  labels.draw();
}
