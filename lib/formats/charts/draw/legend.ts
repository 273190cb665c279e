import type { Box, Color, Stroke } from '@/lib/formats/vector/model';
import { polyline, rectangle, squareAround } from '@/lib/formats/vector/path';

import { categoryAt, type Chart, isRound, pointColor, seriesOf } from '../model';
import { type Canvas, cutOff, LINE_SPACING } from './canvas';
import { markerPath } from './series';
import { hasBars } from './stacks';

interface Entry {
  name: string;
  color: Color | null;
  line?: Stroke | null;
  /** The series' number, which picks the shape. */
  marker?: number;
}

const MOST_ENTRIES = 100;

function entriesOf(chart: Chart): Entry[] {
  const all = seriesOf(chart);
  const [plot, first] = [chart.plots[0]!, all[0]!];
  const isVaried =
    all.length === 1 && hasBars(plot) && first.values.every((_, index) => first.pointColors[index]);
  if (isRound(plot) || isVaried) {
    return first.values.map((_, index) => ({
      name: categoryAt(chart, index),
      color: pointColor(first, index),
    }));
  }
  let number = 0;
  return chart.plots.flatMap(({ type, series }) =>
    series.flatMap(({ name, color, stroke, hasMarkers }): Entry | [] => {
      const marker = number++;
      if (type !== 'line' && type !== 'scatter') return color ? { name, color } : [];
      return { name, color: hasMarkers ? color : null, line: stroke, marker };
    }),
  );
}

/** Draws the legend in a strip that it takes from `area`. */
export function drawLegend(canvas: Canvas, chart: Chart, area: Box): void {
  const side = chart.legend;
  const all = side ? entriesOf(chart) : [];
  if (!side || all.length === 0) return;
  const isBeside = side === 'left' || side === 'right';
  const entries = all.slice(0, MOST_ENTRIES);
  const names = entries.map(({ name }) => name);
  const room = { width: area.width * (isBeside ? 0.36 : 1), height: area.height * (isBeside ? 1 : 0.3) };
  const keyEms = entries.some(({ line }) => line) ? 2.2 : 1.2;

  const layOut = (size: number) => {
    const width = Math.min(room.width, canvas.widest(names, size) + size * (keyEms + 0.8));
    const columns = isBeside ? 1 : Math.min(entries.length, Math.floor(room.width / width) || 1);
    const rows = Math.ceil(entries.length / columns);
    return {
      size,
      width,
      columns,
      rows,
      rowsThatFit: Math.max(1, Math.floor(room.height / (size * LINE_SPACING))),
    };
  };
  const layouts = [1, 0.85, 0.7].map((factor) => layOut(canvas.size * factor));
  const { size, width, columns, rows, rowsThatFit } =
    layouts.find((layout) => layout.rows <= layout.rowsThatFit && layout.width < room.width) ?? layouts[2]!;
  const places = Math.min(rows, rowsThatFit) * columns;
  const shown: Entry[] =
    all.length > Math.min(places, MOST_ENTRIES) ? entries.slice(0, places).slice(0, -1) : entries;
  if (shown !== entries) shown.push({ name: `${all.length - shown.length} more`, color: null });

  const height = Math.ceil(shown.length / columns) * size * LINE_SPACING;
  const strip = cutOff(area, side, isBeside ? width : height);
  cutOff(area, side, size / 2);
  shown.forEach(({ name, color, line, marker }, index) => {
    const x = strip.x + (strip.width - columns * width) / 2 + (index % columns) * width + size * 0.3;
    const y =
      strip.y + (strip.height - height) / 2 + (Math.floor(index / columns) + 0.5) * size * LINE_SPACING;
    const keyWidth = size * (keyEms - 0.4);
    const middle = [x + keyWidth / 2, y] as const;
    if (line)
      canvas.path(
        polyline([
          [x, y],
          [x + keyWidth, y],
        ]),
        null,
        { ...line, width: Math.min(line.width, size / 3) },
      );
    canvas.path(
      marker === undefined
        ? rectangle(squareAround(middle, size * 0.35))
        : markerPath(middle, size * 0.3, marker),
      color,
    );
    const label = canvas.shorten(name, width - size * (keyEms + 0.3), size);
    canvas.text(label, [x + size * keyEms, y], { anchor: 'start', size });
  });
}
