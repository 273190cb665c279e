import { refused } from '@/lib/utils/errors';

import { TrueTypeFont, type CharacterMap } from './true-type';

export type FontFace = 'regular' | 'bold' | 'italic' | 'bold-italic';

export const faceOf = ({ bold, italic }: { bold?: boolean; italic?: boolean }): FontFace =>
  bold ? (italic ? 'bold-italic' : 'bold') : italic ? 'italic' : 'regular';

/** Gives a shipped font, reading its file on first use. */
export type FontSource = (face: FontFace) => Promise<ShippedFont>;

const BEYOND_PLAIN_LATIN = /[^\x20-\x7e\xa0-\xac\xae-\u02ff]/;
const COMBINING_MARK = /[\u0300-\u036f]/;
/** Soft hyphens, joiners, direction marks, variation selectors and the byte-order mark have no shape. */
const SHAPELESS = /[\xad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g;

/** Text as it is drawn: accents joined to their letters, and without the characters that have no shape. */
export function drawnForm(text: string): string {
  if (!BEYOND_PLAIN_LATIN.test(text)) return text;
  const visible = text.replace(SHAPELESS, '');
  return COMBINING_MARK.test(visible) ? visible.normalize('NFC') : visible;
}

export function undrawable(character: string) {
  const code = `U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')}`;
  const name = /\p{C}/u.test(character) ? code : `"${character}" (${code})`;
  return refused(
    `The character ${name} can't be drawn in a PDF. The app's fonts cover Latin, Greek and Cyrillic letters and common signs.`,
  );
}

/**
 * One face of the app's sans-serif font, which has Arial's widths. There is no kerning, so widths add up.
 * Tabs and line breaks are the caller's to lay out, and count as characters that can't be drawn.
 */
export class ShippedFont {
  readonly face: FontFace;
  readonly file: TrueTypeFont;
  /** These three are fractions of the font size, and positive. */
  readonly ascent: number;
  readonly descent: number;
  readonly lineHeight: number;

  private readonly glyphs: CharacterMap;
  private readonly widths: number[] = [];

  constructor(face: FontFace, bytes: Uint8Array) {
    this.face = face;
    this.file = new TrueTypeFont(bytes);
    this.glyphs = this.file.characterMap(3, 1)!;
    const metric = (offset: number) =>
      Math.abs(this.file.table('hhea').getInt16(offset)) / this.file.unitsPerEm;
    this.ascent = metric(4);
    this.descent = metric(6);
    this.lineHeight = this.ascent + this.descent + metric(8);
  }

  /** Throws the error that names the character, if the font lacks it. */
  glyphOf(character: string): number {
    const glyph = this.glyphs(character.codePointAt(0)!);
    if (glyph === 0) throw undrawable(character);
    return glyph;
  }

  canDraw(text: string): boolean {
    return [...drawnForm(text)].every((character) => this.glyphs(character.codePointAt(0)!) !== 0);
  }

  /** In the unit of `size`. Throws the error that names the first character which the font lacks. */
  widthOf(text: string, size: number): number {
    const drawn = drawnForm(text);
    const { widths } = this;
    let width = 0;
    for (let at = 0; at < drawn.length; at += 1) {
      width += widths[drawn.charCodeAt(at)] ?? this.measure(drawn.codePointAt(at)!);
    }
    return width * size;
  }

  private measure(code: number): number {
    const glyph = this.glyphOf(String.fromCodePoint(code));
    return (this.widths[code] = this.file.advanceOf(glyph) / this.file.unitsPerEm);
  }
}

/** Reads each face once. A failed read is tried again the next time. */
export function fontSource(readFile: (face: FontFace) => Promise<Uint8Array>): FontSource {
  const fonts: Partial<Record<FontFace, ShippedFont>> = {};
  return async (face) => (fonts[face] ??= new ShippedFont(face, await readFile(face)));
}
