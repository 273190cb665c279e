import type { Box, Color } from '@/lib/formats/vector/model';
import type { Point } from '@/lib/formats/vector/path';
import { clamp } from '@/lib/utils/clamp';

import { categoryAt, type Chart, type Series } from '../model';
import { numberText } from '../number-text';
import type { Canvas } from './canvas';

/** Labels of more points than this would only cover each other. */
const MOST_LABELLED_POINTS = 200;
const MOST_LABELS = 500;

export const hasLabels = ({ labels, pointLabels, values }: Series) =>
  values.length <= MOST_LABELLED_POINTS && (!!labels || !!pointLabels?.some(Boolean));

/** `share` is the point's part of a pie. */
export function labelLines(chart: Chart, series: Series, index: number, share?: number): string[] {
  const own = series.pointLabels?.[index];
  const shown = own === undefined ? series.labels : own;
  const value = series.values[index];
  if (!shown || typeof value !== 'number') return [];
  if (typeof shown === 'string') return shown.split('\n');
  const format = series.labels?.numberFormat;
  const showsShare = shown.percent && share !== undefined;
  const isShareFormat = showsShare && format?.includes('%');
  return [
    shown.series && series.name,
    shown.category && categoryAt(chart, index),
    shown.value && numberText(value, (!isShareFormat && format) || series.numberFormat),
    showsShare && numberText(share, isShareFormat ? format! : '0%'),
  ].filter((line): line is string => !!line);
}

/** Text does not fill its estimated box, so boxes may share a little. */
const SLACK = 2;

const overlap = (a: Box, b: Box) =>
  a.y + SLACK < b.y + b.height &&
  b.y + SLACK < a.y + a.height &&
  a.x + SLACK < b.x + b.width &&
  b.x + SLACK < a.x + a.width;

/** Holds labels back until the series are drawn, and keeps them from covering each other. */
export class DataLabels {
  private readonly placed: (Box & { lines: string[]; color?: Color })[] = [];
  private readonly canvas: Canvas;
  private readonly bounds: Box;
  readonly size: number;

  /** Labels stay inside `bounds`. */
  constructor(canvas: Canvas, bounds: Box) {
    this.bounds = bounds;
    this.canvas = canvas;
    this.size = canvas.size * 0.9;
  }

  measure(lines: string[]) {
    return { width: this.canvas.widest(lines, this.size), height: lines.length * this.size * 1.2 };
  }

  /** Puts the label beside `point`, in the first direction with room. (0, 0) is on the point.  */
  add(lines: string[], [x, y]: Point, directions: Point[], color?: Color): Box | undefined {
    if (lines.length === 0 || this.placed.length >= MOST_LABELS) return undefined;
    const { width, height } = this.measure(lines);
    const { x: left, y: top, width: across, height: down } = this.bounds;
    const box = directions
      .map(([dx, dy]) => ({
        x: clamp(x + dx * (width / 2 + 3), left + width / 2, left + across - width / 2) - width / 2,
        y: clamp(y + dy * (height / 2 + 2), top + height / 2, top + down - height / 2) - height / 2,
        width,
        height,
      }))
      .find((candidate) => !this.placed.some((other) => overlap(candidate, other)));
    if (box) this.placed.push({ ...box, lines, color });
    return box;
  }

  draw(): void {
    for (const { lines, x, y, width, height, color } of this.placed) {
      this.canvas.text(lines, [x + width / 2, y + height / 2], { size: this.size, color });
    }
  }
}
