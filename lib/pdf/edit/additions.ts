// Added text and signatures become part of the page, so that every reader shows and prints them.
import type { PDFRef } from 'pdf-lib';

import type { FontSource } from '../fonts/font-source';
import { previewOf } from '../text/preview';
import { wrapParagraph } from '../text/simple-text';
import { TextInventory, TextLayout } from '../text/text-layout';
import { rgbSetting } from './content/paint';
import type { Draft, Resources } from './draft';
import { ADDED_TEXT, type Point, type Rotation, type SignatureOp, type TextAddOp } from './edit-op';
import type { TextBlock } from './editable-pdf';
import { uprightFrame } from './geometry';
import { checkSize } from './text/plan-edit';
import { numeral, numerals } from './values';

/** Lets a box made to measure hold its text after a round trip through screen coordinates. */
const WIDTH_TOLERANCE = 0.05;
const TAB = '    ';

/** Lines from right to left end at the right edge of the widest line. */
async function wrapText(text: string, size: number, maxWidth: number, fonts: FontSource) {
  checkSize(size);
  const paragraphs = text.replaceAll('\t', TAB).split(/\r\n|[\n\r\u2028\u2029]/);
  const layout = await TextLayout.load(new TextInventory().add(paragraphs.join('\n')), fonts);
  const lines = paragraphs.flatMap((one) => wrapParagraph(layout, one, { size }, maxWidth + WIDTH_TOLERANCE));
  const width = lines.reduce((widest, line) => Math.max(widest, line.width), 0);
  const spans = lines.flatMap((line, index) =>
    line.spans.map((span) => ({
      ...span,
      x: span.x + (line.isRightToLeft ? width - line.width : 0),
      y: size * (ADDED_TEXT.baseline + index * ADDED_TEXT.lineHeight),
    })),
  );
  return { lines, spans, width };
}

export async function measureText(
  text: string,
  size: number,
  maxWidth: number,
  fonts: FontSource,
): Promise<TextBlock> {
  const { lines, spans, width } = await wrapText(text, size, maxWidth, fonts);
  return {
    lines: lines.map((line) => line.text),
    preview: spans.flatMap((span) => previewOf(span, span.x, span.y)),
    width,
    height: lines.length * size * ADDED_TEXT.lineHeight,
  };
}

export async function textOperations(
  op: TextAddOp,
  rotation: Rotation,
  fonts: FontSource,
  draft: Draft,
  resources: Resources,
): Promise<string> {
  const { matrix, width, height } = uprightFrame(op, rotation);
  const { spans } = await wrapText(op.payload.text, op.payload.size, width, fonts);
  const nameOf = (ref: PDFRef) => resources.nameOf('Font', ref);
  return [
    `${numerals(matrix)} cm ${rgbSetting(op.color, 'rg')}`,
    ...spans.map(
      (span) => `BT ${numerals([span.x, height - span.y])} Td ${draft.fonts.show(span, nameOf)} ET`,
    ),
  ].join('\n');
}

export const rounded = (coordinate: number) => Math.round(coordinate * 100) / 100;

/** Draws lines with round ends. Readers differ on a line of no length, so a dot is given a little. */
export function strokeOperations(strokes: Point[][], width: number, color: string): string {
  const paths = strokes.map(([first, ...rest]) => {
    if (!first) return '';
    const onward = rest.some(({ x, y }) => Math.hypot(x - first.x, y - first.y) > 0.02)
      ? rest
      : [{ x: first.x + 0.02, y: first.y }];
    return [first, ...onward]
      .map(({ x, y }, index) => `${rounded(x)} ${rounded(y)} ${index ? 'l' : 'm'}\n`)
      .join('');
  });
  return `${rgbSetting(color, 'RG')} ${numeral(width)} w 1 J 1 j\n${paths.join('')}S`;
}

export function signatureOperations(op: SignatureOp, rotation: Rotation): string {
  const { matrix, width, height } = uprightFrame(op, rotation);
  const strokes = op.payload.strokes.map((points) =>
    points.map(({ x, y }) => ({ x: x * width, y: (1 - y) * height })),
  );
  return `${numerals(matrix)} cm\n${strokeOperations(strokes, op.payload.width * width, op.color)}`;
}
