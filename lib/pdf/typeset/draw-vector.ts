// Paints a chart or a metafile, in a space whose y runs downwards.
import type { Color, VectorItem, VectorPath, VectorText } from '@/lib/formats/vector/model';

import { wrapParagraph } from '../text/simple-text';
import { type Canvas, factors, numbers } from './canvas';
import type { DocumentResources } from './fragment';

const PATH_STEP = /([MLCZ])([^MLCZ]*)/g;
const NUMBER = /[-+]?(?:\d+\.?\d*|\.\d+)(?:e[-+]?\d+)?/g;
const PATH_OPERATORS: Record<string, [operator: string, operands: number]> = {
  M: ['m', 2],
  L: ['l', 2],
  C: ['c', 6],
};
const ANCHORS = { start: 0, middle: 0.5, end: 1 };

function pathOperators(data: string): string {
  return data.replace(PATH_STEP, (_, command: string, operands: string) => {
    if (command === 'Z') return 'h ';
    const [operator, count] = PATH_OPERATORS[command]!;
    const values = (operands.match(NUMBER) ?? []).map(Number);
    let steps = '';
    for (let at = 0; at + count <= values.length; at += count)
      steps += `${numbers(...values.slice(at, at + count))} ${at > 0 && command === 'M' ? 'l' : operator} `;
    return steps;
  });
}

function paintOf(canvas: Canvas, color: Color): string {
  const opacity = color.length > 7 ? canvas.resources.opacity(parseInt(color.slice(7), 16) / 255) : '';
  return `${canvas.resources.paint(color)} ${opacity}`;
}

function drawPath(canvas: Canvas, { data, fill, fillRule, stroke }: VectorPath): void {
  const path = pathOperators(data);
  if (!path) return;
  if (fill) canvas.put(`q ${paintOf(canvas, fill)} ${path}${fillRule === 'evenodd' ? 'f*' : 'f'} Q`);
  if (!stroke) return;
  const dashes = numbers(...stroke.dashes.map((length) => length * stroke.width));
  canvas.put(`q ${paintOf(canvas, stroke.color)} ${factors(stroke.width)} w 1 j [${dashes}] 0 d ${path}S Q`);
}

function drawText(canvas: Canvas, item: VectorText, { text }: DocumentResources): void {
  const [line] = wrapParagraph(text, item.text, item);
  if (line.width === 0) return;
  const { fonts, fontName } = canvas.resources;
  const stretch = (item.width ?? line.width) / line.width;
  const [cos, sin] = [Math.cos((item.rotation * Math.PI) / 180), Math.sin((item.rotation * Math.PI) / 180)];
  const matrix = `${factors(stretch * cos, stretch * sin, sin, -cos)} ${numbers(item.x, item.y)}`;
  const left = -line.width * ANCHORS[item.anchor];
  const shown = line.spans.map(
    (span) => `BT ${numbers(left + span.x)} 0 Td ${fonts.show(span, fontName)} ET`,
  );
  canvas.put(`q ${paintOf(canvas, item.color)} ${matrix} cm ${shown.join(' ')} Q`);
}

export function drawVector(canvas: Canvas, items: VectorItem[], resources: DocumentResources): void {
  for (const item of items) {
    if (item.kind === 'path') drawPath(canvas, item);
    else if (item.kind === 'text') drawText(canvas, item, resources);
    else if (item.kind === 'clip') {
      const path = pathOperators(item.data);
      if (path) canvas.isolated(`${path}W* n`, () => drawVector(canvas, item.items, resources));
    } else {
      const ref = resources.figures.pictures.get(item.picture);
      const { x, y, width, height, matrix = [1, 0, 0, 1, 0, 0] } = item;
      const box = factors(width, 0, 0, -height, x, y + height);
      if (ref) canvas.put(`q ${factors(...matrix)} cm ${box} cm ${canvas.picture(ref)} Q`);
    }
  }
}
