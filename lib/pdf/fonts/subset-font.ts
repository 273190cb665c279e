import { PDFString, type PDFContext, type PDFRef } from 'pdf-lib';

import { MIN_DEFLATED_ONCE } from '../file/write-file';
import { addStream, addToUnicode, hexCode } from './font-streams';
import type { FontFace, ShippedFont } from './shipped-font';

const POSTSCRIPT_NAMES: Record<FontFace, string> = {
  regular: 'Arimo-Regular',
  bold: 'Arimo-Bold',
  italic: 'Arimo-Italic',
  'bold-italic': 'Arimo-BoldItalic',
};
const [SYMBOLIC, ITALIC] = [4, 64];

/** Readers tell subsets apart by six capital letters before the name. */
const subsetTag = () =>
  Array.from({ length: 6 }, () => String.fromCharCode(65 + Math.random() * 26)).join('');

/** A shipped font in one document, cut down to the characters that were encoded. */
export class SubsetFont {
  readonly ref: PDFRef;
  /** Each has a code of its own, even where two share a glyph, so that copied text is what was written. */
  private readonly characters: string[] = [];
  private readonly codes: string[] = [];

  constructor(
    private readonly context: PDFContext,
    private readonly font: ShippedFont,
  ) {
    this.ref = context.nextRef();
  }

  /** Hexadecimal codes for text in its drawn form, with `afterSpace` after each space. */
  encode(text: string, afterSpace = ''): string {
    const { codes } = this;
    // Joining once is faster on Hermes than adding to a string.
    const parts: string[] = new Array(text.length);
    for (let at = 0; at < text.length; at++) {
      const unit = text.charCodeAt(at);
      const code = (codes[unit] ??= hexCode(this.characters.push(text[at]!), 4));
      parts[at] = unit === 0x20 ? code + afterSpace : code;
    }
    return parts.join('');
  }

  write(): void {
    const { context, font, characters } = this;
    const { file } = font;
    const subset = file.createSubset();
    const glyphOfCode = new DataView(new ArrayBuffer(2 * (characters.length + 1)));
    characters.forEach((character, index) =>
      glyphOfCode.setUint16(2 * (index + 1), subset.includeGlyph(font.glyphOf(character.charCodeAt(0)))),
    );
    const program = subset.encode();
    const name = `${subsetTag()}+${POSTSCRIPT_NAMES[font.face]}`;
    const isItalic = font.face.endsWith('italic');
    const scaled = (units: number) => Math.round((units * 1000) / file.unitsPerEm);
    const { minX, minY, maxX, maxY } = file.bbox;
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: SYMBOLIC | (isItalic ? ITALIC : 0),
      FontBBox: [minX, minY, maxX, maxY].map(scaled),
      ItalicAngle: isItalic ? -12 : 0,
      Ascent: Math.round(font.ascent * 1000),
      Descent: Math.round(-font.descent * 1000),
      CapHeight: scaled(file['OS/2'].capHeight),
      StemV: 0,
      FontFile2: addStream(context, program, { Length1: program.length }, MIN_DEFLATED_ONCE),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      W: [1, characters.map((character) => font.widthOf(character, 1000))],
      CIDToGIDMap: addStream(context, new Uint8Array(glyphOfCode.buffer)),
    });
    context.assign(
      this.ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: addToUnicode(context, characters, 4),
      }),
    );
  }
}
