import type { Box } from '@/lib/formats/vector/model';
import { polyline } from '@/lib/formats/vector/path';

import { chartRows } from '../chart-text';
import type { Chart } from '../model';
import type { Canvas } from './canvas';

const SMALLEST_TEXT = 4;
const LARGEST_SCALE = 1.3;
const ROW_EMS = 1.4;
const PADDING_EMS = 1;
const WIDEST_COLUMN_EMS = 16;

/** The chart's data, in text as large as fits. The last line counts what still has no room. */
export function drawTable(canvas: Canvas, chart: Chart, box: Box): void {
  const smallest = Math.min(SMALLEST_TEXT, canvas.size);
  const mostRows = Math.max(3, Math.floor(box.height / (smallest * ROW_EMS)));
  const rows: string[][] = [];
  let rowCount = 0;
  for (const row of chartRows(chart)) if (rowCount++ < mostRows - 1) rows.push(row);

  const allEms = rows[0]!.map((_, column) => {
    const cells = rows.map((row) => row[column] ?? '');
    return Math.min(WIDEST_COLUMN_EMS, canvas.widest(cells, 1)) + PADDING_EMS;
  });
  let used = 0;
  const ems = allEms.filter((width, column) => (used += width) * smallest <= box.width || column < 2);
  const omitted = [
    rowCount > rows.length && `${rowCount - rows.length} more rows`,
    allEms.length > ems.length && `${allEms.length - ems.length} more columns`,
  ].filter(Boolean);
  const totalEms = ems.reduce((sum, width) => sum + width, 0);
  const lineCount = rows.length + Math.min(1, omitted.length);
  const size = Math.min(
    canvas.size * LARGEST_SCALE,
    box.width / totalEms,
    box.height / (lineCount * ROW_EMS),
  );
  const left = box.x + (box.width - totalEms * size) / 2;
  const top = box.y + (box.height - lineCount * ROW_EMS * size) / 2;
  const yOf = (line: number) => top + line * ROW_EMS * size;

  rows.forEach((row, line) => {
    let x = left;
    ems.forEach((width, column) => {
      const text = canvas.shorten(row[column] ?? '', (width - PADDING_EMS) * size, size);
      const anchor = column === 0 ? 'start' : 'end';
      canvas.text(text, [column === 0 ? x : x + width * size, yOf(line + 0.5)], {
        size,
        anchor,
        bold: line === 0,
      });
      x += width * size;
    });
  });
  const rules = rows.map((_, line) =>
    polyline([
      [left, yOf(line + 1)],
      [left + totalEms * size, yOf(line + 1)],
    ]),
  );
  canvas.rule(rules.join(''), '33');
  canvas.text(omitted.join(', '), [left, yOf(rows.length + 0.5)], { size, anchor: 'start' });
}
