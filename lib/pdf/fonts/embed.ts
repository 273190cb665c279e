import type { PDFDocument, PDFFont } from 'pdf-lib';

import { drawnForm, type FontFace, type ShippedFont } from './shipped-font';
import { subsetOf } from './subset';

type Fontkit = Parameters<PDFDocument['registerFontkit']>[0];

interface Glyph {
  id: number;
  codePoints: number[];
  advanceWidth: number;
  numberInSubset?: number;
}

const POSTSCRIPT_NAMES: Record<FontFace, string> = {
  regular: 'Arimo-Regular',
  bold: 'Arimo-Bold',
  italic: 'Arimo-Italic',
  'bold-italic': 'Arimo-BoldItalic',
};

/**
 * The part of a fontkit font that pdf-lib uses. Fontkit itself adds 750 KB to the app, shapes every string
 * slowly, and draws a box for a missing character.
 */
function asFontkitFont(font: ShippedFont) {
  const { file } = font;
  const head = file.table('head');
  const isItalic = font.face.endsWith('italic');
  const known = new Map<string, Glyph>();
  const included = [0];

  // One for each character, even where two share a shape, so that copied text is what was written.
  function glyphFor(character: string): Glyph {
    const id = character.codePointAt(0)!;
    const glyph = { id, codePoints: [id], advanceWidth: file.advanceOf(font.glyphOf(character)) };
    known.set(character, glyph);
    return glyph;
  }

  const stream = {
    on(event: string, listener: (bytes?: Uint8Array) => void) {
      if (event === 'data') listener(subsetOf(file, included));
      if (event === 'end') listener();
      return stream;
    },
  };

  return {
    postscriptName: POSTSCRIPT_NAMES[font.face],
    unitsPerEm: file.unitsPerEm,
    ascent: font.ascent * file.unitsPerEm,
    descent: -font.descent * file.unitsPerEm,
    capHeight: file.table('OS/2').getInt16(88),
    italicAngle: isItalic ? -12 : 0,
    bbox: {
      minX: head.getInt16(36),
      minY: head.getInt16(38),
      maxX: head.getInt16(40),
      maxY: head.getInt16(42),
    },
    head: { macStyle: { italic: isItalic } },
    post: { isFixedPitch: false },
    layout: (text: string) => ({
      glyphs: Array.from(drawnForm(text), (character) => known.get(character) ?? glyphFor(character)),
    }),
    createSubset: () => ({
      includeGlyph: (glyph: Glyph) =>
        (glyph.numberInSubset ??= included.push(font.glyphOf(String.fromCodePoint(glyph.id))) - 1),
      encodeStream: () => stream,
    }),
  };
}

/** Readers tell subsets apart by six capital letters before the name. */
const subsetTag = () =>
  Array.from({ length: 6 }, () => String.fromCharCode(65 + Math.random() * 26)).join('');

/**
 * Adds a shipped font to a document; call it once for each face. Only the glyphs that went through
 * `encodeText` or `drawText` are saved, and both throw the error that names a character the font lacks.
 */
export function embedShippedFont(document: PDFDocument, font: ShippedFont): Promise<PDFFont> {
  document.registerFontkit({ create: () => asFontkitFont(font) } as unknown as Fontkit);
  return document.embedFont(new Uint8Array(), {
    subset: true,
    customName: `${subsetTag()}+${POSTSCRIPT_NAMES[font.face]}`,
  });
}
