import type { VectorDrawing } from '@/lib/formats/vector/model';
import { rectangle } from '@/lib/formats/vector/path';

import { Canvas, centreOf, cutOff, LINE_SPACING } from './draw/canvas';
import { drawCartesian } from './draw/cartesian';
import { readableInk } from './draw/ink';
import { drawLegend } from './draw/legend';
import { drawPie } from './draw/pie';
import { drawTable } from './draw/table';
import { type Chart, isRound, pointCount, seriesOf } from './model';

const TITLE_SCALE = 1.3;
const BOLD_WIDTH = 1.05;
/** Excel allows 255. */
const MOST_DRAWN_SERIES = 255;
const MOST_SLICES = 2000;

/** Lays a chart out at this size, in points. A kind that is not drawn becomes a table of its data. */
export function drawChart(whole: Chart, width: number, height: number): VectorDrawing {
  const chart = { ...whole, plots: whole.plots.filter((plot) => plot.series.length > 0) };
  const canvas = new Canvas(
    Math.max(1, Math.min(chart.textSize, width / 32, height / 20)),
    readableInk(chart.textColor, chart.background),
  );
  const area = { x: 0, y: 0, width, height };
  canvas.path(rectangle(area), chart.background);
  if (chart.background) canvas.rule(rectangle(area), '33');
  for (const side of ['left', 'top', 'right', 'bottom'] as const) cutOff(area, side, canvas.size * 0.6);

  const isLong = canvas.wrap(chart.title, area.width / BOLD_WIDTH, 3, canvas.size * TITLE_SCALE).length > 2;
  const titleSize = canvas.size * (isLong ? 1 : TITLE_SCALE);
  const title = canvas.wrap(chart.title, area.width / BOLD_WIDTH, 4, titleSize);
  if (title.length > 0) {
    const strip = cutOff(area, 'top', (title.length + 0.3) * titleSize * LINE_SPACING);
    canvas.text(title, centreOf(strip), { size: titleSize, bold: true });
  }

  const series = seriesOf(chart);
  const round = chart.plots.filter(isRound);
  const isDrawn =
    series.length <= MOST_DRAWN_SERIES &&
    chart.plots.every((plot) => plot.type !== 'other') &&
    (round.length === 0 || (chart.plots.length === 1 && pointCount(chart) * series.length <= MOST_SLICES));
  if (!series.some(({ values }) => values.some((value) => value !== null))) {
    canvas.text(canvas.wrap('This chart has no stored values.', area.width, 3), centreOf(area));
  } else if (!isDrawn) {
    drawTable(canvas, chart, area);
  } else {
    drawLegend(canvas, chart, area);
    if (round[0]) drawPie(canvas, chart, round[0], area);
    else drawCartesian(canvas, chart, area);
  }
  return { width, height, items: canvas.items };
}
