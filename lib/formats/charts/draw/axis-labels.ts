import type { Box } from '@/lib/formats/vector/model';

import { type Canvas, centreOf, cutOff } from './canvas';

export type Side = 'left' | 'top' | 'right' | 'bottom';

export interface AxisLabels {
  count: number;
  text(index: number): string;
  /** A fraction of the axis, from the left or the bottom. */
  at(index: number): number;
}

const SAMPLES = 200;
const SLANT = Math.SQRT1_2;

const isUpright = (side: Side) => side === 'left' || side === 'right';

export function drawAxisTitle(canvas: Canvas, title: string, side: Side, area: Box): void {
  if (!title) return;
  const lines = canvas.wrap(title, isUpright(side) ? area.height : area.width, 2);
  const strip = cutOff(area, side, (lines.length + 0.2) * canvas.lineHeight);
  canvas.text(lines, centreOf(strip), { rotation: isUpright(side) ? -90 : 0 });
}

function sampleOf({ count, text }: AxisLabels): string[] {
  const size = Math.min(count, SAMPLES);
  return Array.from({ length: size }, (_, index) => text(Math.floor((index * count) / size)));
}

/** Visits the labels that are at least `gap` from the one before. */
function eachSpaced(
  labels: AxisLabels,
  length: number,
  gap: number,
  visit: (text: string, offset: number) => void,
) {
  let last = Infinity;
  for (let index = 0, shown = 0; index < labels.count && shown < SAMPLES; index++) {
    const offset = labels.at(index) * length;
    if (Math.abs(offset - last) < gap - 0.01) continue;
    const text = labels.text(index);
    if (!text) continue;
    visit(text, (last = offset));
    shown++;
  }
}

/** Takes room from `area` for labels beside it. Gives the function that draws them once `area` is final. */
export function reserveBeside(canvas: Canvas, labels: AxisLabels, side: Side, area: Box): () => void {
  const width = Math.min(canvas.widest(sampleOf(labels)), area.width * 0.4);
  const gap = canvas.size / 2;
  cutOff(area, side, width + gap);
  return () => {
    const band = area.height / labels.count;
    const size = Math.max(canvas.size * 0.7, Math.min(canvas.size, band));
    const mostLines = Math.max(1, Math.min(3, Math.floor(band / canvas.lineHeight)));
    const x = side === 'left' ? area.x - gap : area.x + area.width + gap;
    eachSpaced(labels, area.height, size, (text, offset) =>
      canvas.text(canvas.wrap(text, width, mostLines, size), [x, area.y + area.height - offset], {
        anchor: side === 'left' ? 'end' : 'start',
        size,
      }),
    );
  };
}

/** The same, above or below. Labels that don't fit wrap, then slant if `maySlant`, and then thin out. */
export function reserveAcross(
  canvas: Canvas,
  labels: AxisLabels,
  side: Side,
  area: Box,
  maySlant: boolean,
): () => void {
  const sample = sampleOf(labels);
  const widest = canvas.widest(sample);
  const { size, lineHeight } = canvas;
  const band = maySlant ? area.width / labels.count : Math.max(widest, 1);
  const wrapped = sample.map((text) => canvas.wrap(text, band, 3));
  const fits = wrapped.every((lines) => !lines.some((line) => line.endsWith('…')));
  const isSlanted = !fits && widest > 2.5 * size;
  const lineCount = fits ? Math.max(1, ...wrapped.map((lines) => lines.length)) : 1;
  const length = Math.min(widest, (area.height * 0.4) / SLANT);
  cutOff(area, side, isSlanted ? length * SLANT + size : lineCount * lineHeight + size * 0.3);
  // The first label hangs past the start of the axis, and the last past its end.
  if (isSlanted)
    cutOff(
      area,
      'left',
      Math.max(0, Math.min(length, canvas.widest(sample.slice(0, 1))) * SLANT - area.x - band / 2),
    );
  else if (labels.at(labels.count - 1) > 0.99) cutOff(area, 'right', Math.min(widest, band) / 2);

  const way = side === 'top' ? -1 : 1;
  return () => {
    const edge = side === 'top' ? area.y : area.y + area.height;
    const gap = isSlanted
      ? lineHeight * 1.15
      : fits && maySlant
        ? Math.min(widest, band * 0.8)
        : widest + size / 3;
    eachSpaced(labels, area.width, gap, (text, offset) => {
      const x = area.x + offset;
      if (isSlanted)
        return canvas.text(canvas.shorten(text, length), [x, edge + way * size * 0.6], {
          anchor: 'end',
          rotation: -45 * way,
        });
      const lines = fits ? canvas.wrap(text, band, lineCount) : [text];
      canvas.text(lines, [x, edge + way * (size * 0.3 + (lines.length * lineHeight) / 2)]);
    });
  };
}
