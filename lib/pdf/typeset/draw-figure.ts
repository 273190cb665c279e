import { PDFRef } from 'pdf-lib';

import { uncropped } from '@/lib/formats/pictures/crop';
import type { PictureTransform } from '@/lib/formats/pictures/orientation';
import type { Figure } from '@/lib/formats/word/model';

import { wrapParagraph } from '../text/simple-text';
import { type Area, type Canvas, factors, numbers, RULE_COLOR } from './canvas';
import { drawVector } from './draw-vector';
import type { DocumentResources } from './fragment';

const LABEL_PT = 9;
const UPRIGHT: PictureTransform = { rotation: 0, flipH: false, flipV: false, widthRatio: 1, heightRatio: 1 };

function drawLabel(canvas: Canvas, label: string, area: Area, { text }: DocumentResources): void {
  const lineAt = (size: number) => wrapParagraph(text, label, { size })[0];
  const size = Math.min(LABEL_PT, area.height * 0.8, (area.width * 0.9) / lineAt(1).width);
  const { spans, width } = lineAt(size);
  const left = area.x + (area.width - width) / 2;
  canvas.frame(area);
  for (const span of spans) canvas.text(span, left + span.x, area.y + area.height / 2 + size / 3, RULE_COLOR);
}

export function drawFigure(canvas: Canvas, figure: Figure, area: Area, resources: DocumentResources): void {
  const content = resources.figures.contentOf(figure);
  if (!content) return drawLabel(canvas, figure.label, area, resources);
  const { rotation, flipH, flipV, widthRatio, heightRatio } = figure.transform ?? UPRIGHT;
  const [width, height] = [area.width * widthRatio, area.height * heightRatio];
  const [cos, sin] = [Math.cos((rotation * Math.PI) / 180), Math.sin((rotation * Math.PI) / 180)];
  const [across, down] = [flipH ? -1 : 1, flipV ? -1 : 1];
  const centre = numbers(area.x + area.width / 2, canvas.pageHeight - area.y - area.height / 2);
  const whole = uncropped(figure.crop, width, height);
  const setUp = [
    // From here on the origin is the top left of the unturned frame, and y runs downwards.
    `${factors(across * cos, -across * sin, -down * sin, -down * cos)} ${centre} cm`,
    `1 0 0 1 ${numbers(-width / 2, -height / 2)} cm 0 0 ${numbers(width, height)} re W n`,
  ].join(' ');
  canvas.isolated(setUp, () => {
    if (content instanceof PDFRef) {
      const place = numbers(whole.width, 0, 0, -whole.height, whole.left, whole.top + whole.height);
      return canvas.put(`${place} cm ${canvas.picture(content)}`);
    }
    const scale = factors(whole.width / content.width, 0, 0, whole.height / content.height);
    canvas.put(`${scale} ${numbers(whole.left, whole.top)} cm`);
    drawVector(canvas, content.items, resources);
  });
}
