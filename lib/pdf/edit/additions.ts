// Added text and signatures become part of the page, so that every reader shows and prints them.
import { drawnForm, type ShippedFont } from '../fonts/shipped-font';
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

export function wrapText(text: string, size: number, maxWidth: number, font: ShippedFont): TextBlock {
  checkSize(size);
  const fits = (line: string) => font.widthOf(line, size) <= maxWidth + WIDTH_TOLERANCE;
  const lines: string[] = [];
  for (const paragraph of drawnForm(text)
    .replaceAll('\t', TAB)
    .split(/\r\n|[\n\r\u2028\u2029]/)) {
    let line = '';
    for (const word of paragraph.match(/ *[^ ]+/g) ?? []) {
      if (fits(line + word)) {
        line += word;
        continue;
      }
      if (line) lines.push(line);
      line = '';
      for (const character of word.trimStart()) {
        if (line && !fits(line + character)) line = (lines.push(line), '');
        line += character;
      }
    }
    lines.push(line);
  }
  const width = lines.reduce((widest, line) => Math.max(widest, font.widthOf(line, size)), 0);
  return { lines, width, height: lines.length * size * ADDED_TEXT.lineHeight };
}

export async function textOperations(
  op: TextAddOp,
  rotation: Rotation,
  font: ShippedFont,
  draft: Draft,
  resources: Resources,
): Promise<string> {
  const { text, size } = op.payload;
  const { matrix, width, height } = uprightFrame(op, rotation);
  const { lines } = wrapText(text, size, width, font);
  const embedded = await draft.addFont(font);
  return [
    `${numerals(matrix)} cm ${rgbSetting(op.color, 'rg')} BT`,
    `${resources.nameOf('Font', embedded.ref)} ${numeral(size)} Tf`,
    `${numeral(size * ADDED_TEXT.lineHeight)} TL 0 ${numeral(height - size * ADDED_TEXT.baseline)} Td`,
    ...lines.map((line) => `${embedded.encodeText(line)} Tj T*`),
    'ET',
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
