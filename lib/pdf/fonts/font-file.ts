import type { Font } from 'fontkit/core';

import { bitmapPainter } from './bitmap-glyphs';
import { ColorGlyphs } from './color-glyphs';
import { ignoreColorTable, openFaces, supplyBitmapGlyphs, tableBytes } from './fontkit';
import type { GlyphPainter } from './glyph-art';
import { ShapingFont } from './shaping-font';
import { faceOf, type FontStyle } from './shipped-font';

/** Chinese characters are drawn differently in each region, and a collection has a face for each. */
export type HanRegion = 'sc' | 'tc' | 'jp' | 'kr';

const [REGULAR_WEIGHT, BOLD_WEIGHT] = [400, 700];
const OUTLINE_TABLES = ['glyf', 'CFF ', 'CFF2'];

function colorPainterOf(font: Font): GlyphPainter | undefined {
  const [cblc, cbdt, colr] = ['CBLC', 'CBDT', 'COLR'].map((tag) => tableBytes(font, tag));
  if (cblc && cbdt) {
    supplyBitmapGlyphs(font);
    return bitmapPainter(cblc, cbdt, font.unitsPerEm);
  }
  if (!colr) return undefined;
  ignoreColorTable(font);
  const glyphs = new ColorGlyphs(font, colr);
  return (glyph) => glyphs.paint(glyph);
}

/** One of the phone's font files: static or variable, alone or a collection, in outlines or in colour. */
export class FontFile {
  readonly sizeBytes: number;
  private readonly faces: [Font, ...Font[]];
  private readonly painter: GlyphPainter | undefined;
  private readonly styles = new Map<string, ShapingFont>();

  /** Throws if the file is not a font that can be drawn. */
  constructor(bytes: Uint8Array) {
    this.sizeBytes = bytes.length;
    this.faces = openFaces(bytes);
    const [first] = this.faces;
    this.painter = colorPainterOf(first);
    if (!this.painter && (tableBytes(first, 'sbix') || !OUTLINE_TABLES.some((tag) => tableBytes(first, tag))))
      throw new Error('The font has no outlines.');
    // The character map is parsed on first use, and a damaged one should throw here.
    first.hasGlyphForCodePoint(0x20);
  }

  inStyle(style: FontStyle, region: HanRegion): ShapingFont {
    const key = this.painter ? 'color' : `${faceOf(style)} ${this.faces.length > 1 ? region : ''}`;
    if (!this.styles.has(key)) this.styles.set(key, this.styled(style, region));
    return this.styles.get(key)!;
  }

  private styled({ bold, italic }: FontStyle, region: HanRegion): ShapingFont {
    const { faces, painter } = this;
    if (painter) return new ShapingFont(faces[0], { painter });
    const isRegional = (face: Font) => face.postscriptName?.includes(`CJK${region}`);
    const face = (faces.length > 1 && faces.find(isRegional)) || faces[0];
    const axis = face.variationAxes.wght;
    const wght = bold ? BOLD_WEIGHT : REGULAR_WEIGHT;
    // The default weight of a variable font can be any, and is Thin in Android's CJK font.
    const font = axis && axis.default !== wght ? face.getVariation({ wght }) : face;
    const heaviest = axis?.max ?? face['OS/2']?.usWeightClass ?? REGULAR_WEIGHT;
    return new ShapingFont(font, { isThickened: bold && heaviest < 600, isSlanted: italic });
  }
}
