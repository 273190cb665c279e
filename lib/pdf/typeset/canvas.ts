import type { PDFRef } from 'pdf-lib';

import { channelsOf } from '@/lib/utils/color';
import { memoize } from '@/lib/utils/memoize';

import type { EmbeddedFonts, Span } from '../fonts/embedded-fonts';
import { opacityName } from '../fonts/glyph-art';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

export const RULE_COLOR = '#666666';
export const RULE_PT = 0.5;

const rounded = (value: number) => Math.round(value * 100) / 100;
export const numbers = (...values: number[]) => values.map(rounded).join(' ');
/** For the factors of a matrix, which magnify any rounding. */
export const factors = (...values: number[]) => values.map((value) => value.toFixed(5)).join(' ');
const rgb = (color: string) => numbers(...channelsOf(color).map((channel) => channel / 255));

/** What the pages of one document share. */
export class SharedResources {
  readonly Font: Record<string, PDFRef> = {};
  readonly ExtGState: Record<string, { ca: number; CA: number }> = {};

  /** The operators that set a colour. The stroke colour is also for the outline that makes a font bold. */
  readonly paint = memoize((color: string) => `${rgb(color)} rg ${rgb(color)} RG`);

  constructor(readonly fonts: EmbeddedFonts) {}

  readonly fontName = (ref: PDFRef): string => {
    const name = `F${ref.objectNumber}`;
    this.Font[name] = ref;
    return `/${name}`;
  };

  /** The operator that sets an opacity from 0 to 1. */
  opacity(value: number): string {
    const percent = Math.round(value * 100);
    this.ExtGState[opacityName(percent)] = { ca: percent / 100, CA: percent / 100 };
    return `/${opacityName(percent)} gs`;
  }
}

/** Writes one page's content stream. Positions are from the top left, and text is placed by its baseline. */
export class Canvas {
  readonly pictures: Record<string, PDFRef> = {};
  readonly links: { address: string; area: Area }[] = [];
  private readonly operators: string[] = [];
  private color: string | undefined;

  constructor(
    readonly pageHeight: number,
    readonly resources: SharedResources,
  ) {}

  get content(): string {
    return this.operators.join('\n');
  }

  put(operators: string): void {
    this.operators.push(operators);
  }

  /** Runs `draw` after `setUp`, and then puts the graphics state back. */
  isolated(setUp: string, draw: () => void): void {
    const { color } = this;
    this.operators.push(`q ${setUp}`);
    draw();
    this.operators.push('Q');
    this.color = color;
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

  text(span: Span, x: number, y: number, color: string, wordSpacing = 0): void {
    const { fonts, fontName } = this.resources;
    this.useColor(color);
    this.operators.push(
      `BT ${rounded(x)} ${rounded(this.pageHeight - y)} Td ${fonts.show(span, fontName, wordSpacing)} ET`,
    );
  }

  /** The operator that paints a picture over the unit square. */
  picture(ref: PDFRef): string {
    this.pictures[`Picture${ref.objectNumber}`] = ref;
    return `/Picture${ref.objectNumber} Do`;
  }

  link(address: string, area: Area): void {
    const last = this.links[this.links.length - 1];
    const goesOn =
      last?.address === address &&
      last.area.y === area.y &&
      Math.abs(last.area.x + last.area.width - area.x) < 1;
    if (goesOn) last.area.width += area.width;
    else this.links.push({ address, area });
  }

  /** Shrinks what `draw` draws towards a point. */
  scaled(scale: number, x: number, y: number, draw: () => void): void {
    const shift = numbers(x * (1 - scale), (this.pageHeight - y) * (1 - scale));
    const firstLink = this.links.length;
    this.isolated(`${factors(scale, 0, 0, scale)} ${shift} cm`, draw);
    for (const { area } of this.links.slice(firstLink)) {
      area.x = x + (area.x - x) * scale;
      area.y = y + (area.y - y) * scale;
      area.width *= scale;
      area.height *= scale;
    }
  }

  private rectangle({ x, y, width, height }: Area): string {
    return `${numbers(x, this.pageHeight - y - height, width, height)} re`;
  }

  private useColor(color: string): void {
    if (color !== this.color) this.operators.push(this.resources.paint(color));
    this.color = color;
  }
}
