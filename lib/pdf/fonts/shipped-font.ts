import type { Font } from 'fontkit/core';

import { defaultAdvance, openFaces } from './fontkit';

export type FontFace = 'regular' | 'bold' | 'italic' | 'bold-italic';

export interface FontStyle {
  bold?: boolean;
  italic?: boolean;
}

export const faceOf = ({ bold, italic }: FontStyle): FontFace =>
  bold ? (italic ? 'bold-italic' : 'bold') : italic ? 'italic' : 'regular';

const BEYOND_LATIN_1 = /[^\t\n\x20-\x7e\xa0-\xac\xae-\xff]/;
const COMBINING_MARK = /[\u0300-\u036f]/;
/** Control codes, soft hyphens, joiners, direction marks, variation selectors and the byte-order mark. */
const SHAPELESS =
  /[\0-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\xad\u061c\u200b-\u200f\u2028-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]|\r/g;
const EMOJI_SELECTOR = '\ufe0f';

/** Text as a shipped font draws it: accents joined to their letters, and no characters without a shape. */
export function drawnForm(text: string): string {
  if (!BEYOND_LATIN_1.test(text)) return text;
  const visible = text.replace(SHAPELESS, '');
  return COMBINING_MARK.test(visible) ? visible.normalize('NFC') : visible;
}

/**
 * One face of the app's sans-serif font, which has Arial's widths. It is drawn without shaping or kerning,
 * so widths add up.
 */
export class ShippedFont {
  readonly file: Font;
  /** These three are fractions of the font size, and positive. */
  readonly ascent: number;
  readonly descent: number;
  readonly lineHeight: number;

  private readonly glyphs: number[] = [];
  private readonly widths: number[] = [];

  constructor(
    readonly face: FontFace,
    bytes: Uint8Array,
  ) {
    [this.file] = openFaces(bytes);
    const { hhea, unitsPerEm } = this.file;
    this.ascent = hhea.ascent / unitsPerEm;
    this.descent = -hhea.descent / unitsPerEm;
    this.lineHeight = this.ascent + this.descent + hhea.lineGap / unitsPerEm;
  }

  /** 0 if the font lacks the character. */
  glyphOf(codePoint: number): number {
    return (this.glyphs[codePoint] ??= this.file.glyphForCodePoint(codePoint).id);
  }

  has(codePoint: number): boolean {
    return codePoint <= 0xffff && this.glyphOf(codePoint) !== 0;
  }

  /** Whether the text needs no other font. Tabs and line feeds are the caller's to lay out. */
  canDraw(text: string): boolean {
    if (!BEYOND_LATIN_1.test(text)) return true;
    if (text.includes(EMOJI_SELECTOR)) return false;
    const drawn = drawnForm(text);
    for (let at = 0; at < drawn.length; at++) {
      const code = drawn.charCodeAt(at);
      if (code > 0xff && !this.has(code)) return false;
    }
    return true;
  }

  /** In the unit of `size`, for text in its drawn form that the font can draw. */
  widthOf(text: string, size: number): number {
    const { widths } = this;
    let width = 0;
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      width += widths[code] ??= defaultAdvance(this.file, this.glyphOf(code)) / this.file.unitsPerEm;
    }
    return width * size;
  }
}
