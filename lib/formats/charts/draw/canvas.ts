import { textWidth } from '@/lib/formats/drawingml/text-width';
import type { Box, Color, Stroke, VectorItem, VectorText } from '@/lib/formats/vector/model';
import { type Point, rectangle, rounded } from '@/lib/formats/vector/path';

export type TextOptions = Partial<Pick<VectorText, 'anchor' | 'rotation' | 'size' | 'bold' | 'color'>>;

export const LINE_SPACING = 1.25;
/** From the middle of a line down to its baseline, in text sizes. */
const BASELINE = 0.35;
/** No label has room for more, so longer text is not measured. */
const LONGEST_TEXT = 400;

/** Takes a strip off one side of `box`, and gives the strip. */
export function cutOff(box: Box, side: 'left' | 'top' | 'right' | 'bottom', wanted: number): Box {
  const [start, length] =
    side === 'left' || side === 'right' ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const strip = { ...box, [length]: Math.min(wanted, box[length]) };
  box[length] -= strip[length];
  if (side === 'left' || side === 'top') box[start] += strip[length];
  else strip[start] += box[length];
  return strip;
}

export const centreOf = ({ x, y, width, height }: Box): Point => [x + width / 2, y + height / 2];

/** Collects the items of one chart. */
export class Canvas {
  readonly items: VectorItem[] = [];
  readonly size: number;
  readonly lineHeight: number;
  readonly ink: Color;

  constructor(size: number, ink: Color) {
    this.size = size;
    this.lineHeight = size * LINE_SPACING;
    this.ink = ink.slice(0, 7);
  }

  /** A thin line in the text's colour, so that it shows on any ground. `alpha` is two hex digits. */
  rule(data: string, alpha: string): void {
    this.path(data, null, { color: this.ink + alpha, width: 0.6, dashes: [] });
  }

  path(data: string, fill: Color | null, stroke: Stroke | null = null): void {
    if (data && (fill || stroke)) this.items.push({ kind: 'path', data, fill, fillRule: 'nonzero', stroke });
  }

  clipped(box: Box, draw: () => void): void {
    const start = this.items.length;
    draw();
    const items = this.items.splice(start);
    if (items.length > 0) this.items.push({ kind: 'clip', data: rectangle(box), items });
  }

  /** Lines whose block is centred on the point, across the direction of the text. */
  text(lines: string | string[], [x, y]: Point, options: TextOptions = {}): void {
    const { anchor = 'middle', rotation = 0, size = this.size, bold = false, color = this.ink } = options;
    const angle = (rotation * Math.PI) / 180;
    [lines].flat().forEach((text, index, all) => {
      const down = size * (BASELINE + (index - (all.length - 1) / 2) * LINE_SPACING);
      const place = { x: rounded(x - down * Math.sin(angle)), y: rounded(y + down * Math.cos(angle)) };
      const type = { size, bold, color, family: 'sans', italic: false } as const;
      if (text) this.items.push({ kind: 'text', text, ...place, anchor, rotation, ...type });
    });
  }

  widest(texts: readonly string[], size = this.size): number {
    return texts.reduce((most, text) => Math.max(most, textWidth(text, size)), 0);
  }

  /** Ends the text with an ellipsis if it is wider than `room`. */
  shorten(text: string, room: number, size = this.size): string {
    if (textWidth(text, size) <= room + 0.01) return text;
    let kept = '';
    let width = textWidth('…', size);
    for (const letter of text) {
      if ((width += textWidth(letter, size)) > room && kept) break;
      kept += letter;
    }
    return kept === text ? text : `${kept.trimEnd()}…`;
  }

  wrap(text: string, room: number, mostLines: number, size = this.size): string[] {
    const lines: string[] = [];
    for (const paragraph of text.slice(0, LONGEST_TEXT).split('\n')) {
      let line = '';
      // Chinese and Japanese break after any character.
      for (const word of paragraph.match(/[\u2e80-\u9fff]|[^ \u2e80-\u9fff]+ *| +/g) ?? []) {
        if (line && textWidth((line + word).trimEnd(), size) > room + 0.01) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += word;
      }
      if (line) lines.push(line.trimEnd());
    }
    if (lines.length > mostLines) lines.push(lines.splice(mostLines - 1).join(' '));
    return lines.map((line) => this.shorten(line, room, size));
  }
}
