import type { PDFRef } from 'pdf-lib';

import { uncropped } from '@/lib/formats/pictures/crop';
import type { Figure } from '@/lib/formats/word/model';
import { channelsOf } from '@/lib/utils/color';

import { drawnForm, type ShippedFont } from '../fonts/shipped-font';
import type { Faces } from './faces';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Pen {
  font: ShippedFont;
  size: number;
  color: string;
}

export const RULE_COLOR = '#666666';
export const RULE_PT = 0.5;
const LABEL_PT = 9;

const rounded = (value: number) => Math.round(value * 100) / 100;
const numbers = (...values: number[]) => values.map(rounded).join(' ');

/** Writes one page's content stream. Positions are from the top left, and text is placed by its baseline. */
export class Canvas {
  readonly pictures: Record<string, PDFRef> = {};
  private readonly operators: string[] = [];
  private color: string | undefined;

  constructor(
    private readonly pageHeight: number,
    private readonly faces: Faces,
    private readonly embedded: Map<Figure['load'], PDFRef | null>,
  ) {}

  get content(): string {
    return this.operators.join('\n');
  }

  fill(area: Area, color: string): void {
    this.useColor(color);
    this.operators.push(`${this.rectangle(area)} f`);
  }

  frame({ x, y, width, height }: Area, { top = true, bottom = true } = {}): void {
    this.fill({ x, y, width: RULE_PT, height }, RULE_COLOR);
    this.fill({ x: x + width, y, width: RULE_PT, height: height + RULE_PT }, RULE_COLOR);
    if (top) this.fill({ x, y, width, height: RULE_PT }, RULE_COLOR);
    if (bottom) this.fill({ x, y: y + height, width, height: RULE_PT }, RULE_COLOR);
  }

  /** `stretch` is added to each space. */
  text(text: string, x: number, y: number, { font, size, color }: Pen, stretch = 0): void {
    const encode = (piece: string) => this.faces.encode(font.face, piece);
    const glyphs = stretch
      ? text
          .split(' ')
          .map(encode)
          .join(`${encode(' ')}>${Math.round((-stretch * 1000) / size)}<`)
      : encode(text);
    this.useColor(color);
    this.operators.push(
      `BT /${font.face} ${rounded(size)} Tf ${numbers(x, this.pageHeight - y)} Td [<${glyphs}>] TJ ET`,
    );
  }

  figure(figure: Figure, area: Area): void {
    const picture = this.embedded.get(figure.load);
    if (!picture) return this.placeholder(figure.label, area);
    const name = `Picture${picture.objectNumber}`;
    const { left, top, width, height } = uncropped(figure.crop, area.width, area.height);
    const place = numbers(width, 0, 0, height, area.x + left, this.pageHeight - area.y - top - height);
    this.pictures[name] = picture;
    this.operators.push(`q ${this.rectangle(area)} W n ${place} cm /${name} Do Q`);
  }

  /** Shrinks what `draw` draws towards a point. */
  scaled(scale: number, x: number, y: number, draw: () => void): void {
    const { color } = this;
    const factor = scale.toFixed(4);
    this.operators.push(
      `q ${factor} 0 0 ${factor} ${numbers(x * (1 - scale), (this.pageHeight - y) * (1 - scale))} cm`,
    );
    draw();
    this.operators.push('Q');
    this.color = color;
  }

  private placeholder(label: string, area: Area): void {
    const font = this.faces.fontFor({});
    const text = font.canDraw(label) ? drawnForm(label) : 'Picture';
    const unitWidth = font.widthOf(text, 1);
    const size = Math.min(LABEL_PT, area.height * 0.8, (area.width * 0.9) / unitWidth);
    const x = area.x + (area.width - unitWidth * size) / 2;
    this.frame(area);
    this.text(text, x, area.y + area.height / 2 + size / 3, { font, size, color: RULE_COLOR });
  }

  private rectangle({ x, y, width, height }: Area): string {
    return `${numbers(x, this.pageHeight - y - height, width, height)} re`;
  }

  private useColor(color: string): void {
    if (color !== this.color)
      this.operators.push(`${numbers(...channelsOf(color).map((channel) => channel / 255))} rg`);
    this.color = color;
  }
}
