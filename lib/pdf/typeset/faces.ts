import type { PDFDocument, PDFFont } from 'pdf-lib';

import { embedShippedFont } from '../fonts/embed';
import { type FontFace, faceOf, type FontSource, type ShippedFont } from '../fonts/shipped-font';

const FACES: FontFace[] = ['regular', 'bold', 'italic', 'bold-italic'];

/** The fonts of one document. Only those that text was measured in are embedded. */
export class Faces {
  readonly embedded = new Map<FontFace, PDFFont>();
  private readonly used = new Set<ShippedFont>();
  private readonly codes = new Map(FACES.map((face) => [face, [] as string[]]));

  private constructor(private readonly fonts: ShippedFont[]) {}

  static async load(source: FontSource): Promise<Faces> {
    return new Faces(await Promise.all(FACES.map(source)));
  }

  fontFor(style: { bold?: boolean; italic?: boolean }): ShippedFont {
    const font = this.fonts[FACES.indexOf(faceOf(style))]!;
    this.used.add(font);
    return font;
  }

  async embedIn(document: PDFDocument): Promise<void> {
    for (const font of this.used) this.embedded.set(font.face, await embedShippedFont(document, font));
  }

  /** The hexadecimal glyph codes of text in its drawn form. pdf-lib is asked once for each character. */
  encode(face: FontFace, text: string): string {
    const codes = this.codes.get(face)!;
    let hex = '';
    for (let at = 0; at < text.length; at++) {
      hex += codes[text.charCodeAt(at)] ??= this.embedded.get(face)!.encodeText(text[at]!).asString();
    }
    return hex;
  }
}
