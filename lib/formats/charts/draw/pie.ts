import type { Box } from '@/lib/formats/vector/model';
import { arc, arcPoints, type Point, squareAround } from '@/lib/formats/vector/path';

import { type Chart, type Plot, pointColor, type Series } from '../model';
import { type Canvas, centreOf } from './canvas';
import { DataLabels, hasLabels, inkOver, labelLines } from './data-labels';

const TURN = 2 * Math.PI;
const HOLE = 0.5;
const THINNEST_SHARE = 0.0005;

/** Clockwise from the top. As in Excel, a negative value counts by its size. */
function slicesOf({ values }: Series) {
  const total = values.reduce<number>((sum, value) => sum + Math.abs(value ?? 0), 0);
  let done = 0;
  return values
    .map((value, index) => {
      const share = Math.abs(value ?? 0) / total || 0;
      return { index, share, start: ((done += share) - share - 0.25) * TURN };
    })
    .filter(({ share }) => share >= THINNEST_SHARE);
}

/** A pie shows its first series. A doughnut has a ring for each, the first innermost. */
export function drawPie(canvas: Canvas, chart: Chart, plot: Plot, box: Box): void {
  const rings = plot.type === 'pie' ? plot.series.slice(0, 1) : plot.series;
  const labels = new DataLabels(canvas);
  const centre = centreOf(box);
  const isLabelled = rings.some(hasLabels);
  const radius = Math.min(box.width * (isLabelled ? 0.36 : 0.48), box.height * (isLabelled ? 0.41 : 0.48));
  const hole = plot.type === 'pie' ? 0 : radius * HOLE;
  const thickness = (radius - hole) / rings.length;

  rings.forEach((series, ring) => {
    const inner = hole + ring * thickness;
    for (const { index, share, start } of slicesOf(series)) {
      const sweep = share * TURN;
      const color = pointColor(series, index);
      const outside = arc(arcPoints(squareAround(centre, inner + thickness), start, sweep));
      const inside = arc(arcPoints(squareAround(centre, inner), start + sweep, -sweep), 'L');
      canvas.path(`${outside}${inside}Z`, color, series.stroke);
      if (!hasLabels(series)) continue;

      const lines = labelLines(chart, series, index, share).flatMap((line) =>
        canvas.wrap(line, box.width / 3, 2),
      );
      const [dx, dy] = [Math.cos(start + sweep / 2), Math.sin(start + sweep / 2)];
      const at = (distance: number): Point => [centre[0] + dx * distance, centre[1] + dy * distance];
      const middle = inner + thickness * (hole ? 0.5 : 0.62);
      const { width, height } = labels.measure(lines);
      const fits =
        width * Math.abs(dy) + height * Math.abs(dx) < sweep * middle &&
        width * Math.abs(dx) + height * Math.abs(dy) < thickness * (hole ? 1.1 : 0.8);
      const mustStayInside = ring < rings.length - 1;
      if (fits || mustStayInside) labels.add(lines, at(middle), [[0, 0]], color ? inkOver(color) : undefined);
      else
        labels.add(lines, at(radius + 2), [
          [dx, dy],
          [Math.sign(dx), dy],
          [dx, dy - 2],
          [dx, dy + 2],
        ]);
    }
  });
  labels.draw();
}
