// The COLR table, which holds emoji as layered shapes from Android 13 on. fontkit reads only its version 0.
// A gradient is painted in its mean colour.
import type { Font } from 'fontkit/core';

import { dataViewOf } from '@/lib/utils/bytes';

import { type GlyphArt, opacityName, outlineOf } from './glyph-art';

// Paint formats. Each even one from 2 to 30 but GLYPH has a variable twin, one higher, that starts alike.
const LAYERS = 1;
const SOLID = 2;
const LAST_GRADIENT = 9;
const GLYPH = 10;
const COLOR_GLYPH = 11;
const TRANSFORM = 12;
const TRANSLATE = 14;
const SCALE = 16;
const UNIFORM_SCALE = 20;
const ROTATE = 24;
const COMPOSITE = 32;

const SOURCE_OVER = 3;
const SOURCE_IN = 5;
const MAX_DEPTH = 32;

type Rgba = [red: number, green: number, blue: number, alpha: number];

const decimals = (values: number[]) => values.map((value) => Number(value.toFixed(4))).join(' ');

export class ColorGlyphs {
  private readonly view: DataView;
  private opacities = new Set<number>();

  constructor(
    private readonly font: Font,
    table: Uint8Array,
  ) {
    this.view = dataViewOf(table);
  }

  paint(glyph: number): GlyphArt | null {
    const { font } = this;
    this.opacities = new Set();
    const root = this.rootPaintOf(glyph);
    const operators = root ? this.painted(root, 1, 0) : this.versionZeroLayers(glyph);
    if (!operators) return null;
    const em = font.unitsPerEm;
    return { operators, bounds: [-em / 4, -em / 2, 1.5 * em, 1.25 * em], opacities: [...this.opacities] };
  }

  private offsetAt(paint: number, field: number): number {
    return paint + (this.view.getUint32(paint + field - 1) & 0xffffff);
  }

  private fraction(at: number): number {
    return this.view.getInt16(at) / 0x4000;
  }

  /** Both versions list their glyphs in records of six bytes. */
  private recordOf(glyph: number, first: number, count: number): number | undefined {
    for (let at = first; at < first + 6 * count; at += 6) if (this.view.getUint16(at) === glyph) return at;
    return undefined;
  }

  private rootPaintOf(glyph: number): number | undefined {
    const { view } = this;
    const list = view.getUint16(0) > 0 && view.getUint32(14);
    const record = list && this.recordOf(glyph, list + 4, view.getUint32(list));
    return list && record ? list + view.getUint32(record + 2) : undefined;
  }

  private versionZeroLayers(glyph: number): string {
    const { view } = this;
    const record = this.recordOf(glyph, view.getUint32(4), view.getUint16(2));
    if (!record) return this.filled(glyph, [0, 0, 0, 1], 1);
    return Array.from({ length: view.getUint16(record + 4) }, (_, index) => {
      const layer = view.getUint32(8) + 4 * (view.getUint16(record + 2) + index);
      return this.filled(view.getUint16(layer), this.paletteColor(view.getUint16(layer + 2), 1), 1);
    }).join('');
  }

  /** An index beyond the palette stands for the text's colour, for which black will do. */
  private paletteColor(index: number, opacity: number): Rgba {
    const { red = 0, green = 0, blue = 0, alpha = 255 } = this.font.CPAL?.colorRecords[index] ?? {};
    return [red / 255, green / 255, blue / 255, (alpha / 255) * opacity];
  }

  /** Undefined unless the paint is a colour or a gradient, perhaps transformed. */
  private flatColor(paint: number, depth: number): Rgba | undefined {
    const { view } = this;
    const format = view.getUint8(paint);
    const colorAt = (at: number) => this.paletteColor(view.getUint16(at), this.fraction(at + 2));
    if (format >= TRANSFORM && format < COMPOSITE && depth < MAX_DEPTH)
      return this.flatColor(this.offsetAt(paint, 1), depth + 1);
    if (format < SOLID || format > LAST_GRADIENT) return undefined;
    if (format <= SOLID + 1) return colorAt(paint + 1);
    const line = this.offsetAt(paint, 1);
    const stopBytes = format % 2 ? 10 : 6;
    const stops = Array.from({ length: view.getUint16(line + 1) }, (_, index) =>
      colorAt(line + 5 + stopBytes * index),
    );
    const alpha = stops.reduce((sum, stop) => sum + stop[3], 0);
    const mean = (channel: 0 | 1 | 2) =>
      stops.reduce((sum, stop) => sum + stop[channel] * stop[3], 0) / (alpha || 1);
    return [mean(0), mean(1), mean(2), alpha / (stops.length || 1)];
  }

  private filled(glyph: number, [red, green, blue, alpha]: Rgba, opacity: number): string {
    const outline = outlineOf(this.font, glyph);
    if (!outline) return '';
    const fill = `${decimals([red, green, blue])} rg ${outline.operators} f`;
    const percent = Math.round(100 * alpha * opacity);
    if (percent >= 100) return `${fill}\n`;
    this.opacities.add(percent);
    return `q /${opacityName(percent)} gs ${fill} Q\n`;
  }

  private transformOf(paint: number, format: number): string {
    const { view } = this;
    if (format === TRANSFORM) {
      const matrix = this.offsetAt(paint, 4);
      return `${decimals([0, 4, 8, 12, 16, 20].map((at) => view.getInt32(matrix + at) / 0x10000))} cm`;
    }
    if (format === TRANSLATE) return `1 0 0 1 ${view.getInt16(paint + 4)} ${view.getInt16(paint + 6)} cm`;
    // Scale, uniform scale, rotate and skew are each followed by a format that adds a centre.
    const kind = format & ~2;
    const hasOneValue = kind === UNIFORM_SCALE || kind === ROTATE;
    const first = this.fraction(paint + 4);
    const second = hasOneValue ? first : this.fraction(paint + 6);
    const [cos, sin] = [Math.cos(Math.PI * first), Math.sin(Math.PI * first)];
    let linear = [1, Math.tan(Math.PI * second), -sin / cos, 1];
    if (kind === SCALE || kind === UNIFORM_SCALE) linear = [first, 0, 0, second];
    if (kind === ROTATE) linear = [cos, sin, -sin, cos];
    if (format === kind) return `${decimals(linear)} 0 0 cm`;
    const centre = paint + (hasOneValue ? 6 : 8);
    const [x, y] = [view.getInt16(centre), view.getInt16(centre + 2)];
    return `${decimals(linear)} ${x} ${y} cm 1 0 0 1 ${-x} ${-y} cm`;
  }

  private painted(paint: number, opacity: number, depth: number): string {
    const { view } = this;
    const format = view.getUint8(paint);
    const inner = (child: number, share = 1) => this.painted(child, opacity * share, depth + 1);
    if (depth > MAX_DEPTH) return '';
    if (format === LAYERS) {
      const list = view.getUint32(18);
      return Array.from({ length: view.getUint8(paint + 1) }, (_, index) =>
        inner(list + view.getUint32(list + 4 + 4 * (view.getUint32(paint + 2) + index))),
      ).join('');
    }
    if (format === COLOR_GLYPH) {
      const root = this.rootPaintOf(view.getUint16(paint + 1));
      return root ? inner(root) : '';
    }
    if (format < GLYPH || format > COMPOSITE) return '';
    const child = this.offsetAt(paint, 1);
    if (format === GLYPH) {
      const glyph = view.getUint16(paint + 4);
      const color = this.flatColor(child, depth);
      if (color) return this.filled(glyph, color, opacity);
      const clip = outlineOf(this.font, glyph);
      return clip ? `q ${clip.operators} W n\n${inner(child)}Q\n` : '';
    }
    if (format !== COMPOSITE) return `q ${this.transformOf(paint, format & ~1)}\n${inner(child)}Q\n`;
    const [mode, backdrop] = [view.getUint8(paint + 4), this.offsetAt(paint, 5)];
    // Emoji fonts use this mode to fade a group, and the blending modes only for shading.
    if (mode === SOURCE_IN) return inner(child, this.flatColor(backdrop, depth)?.[3]);
    return inner(backdrop) + (mode === SOURCE_OVER ? inner(child) : '');
  }
}
