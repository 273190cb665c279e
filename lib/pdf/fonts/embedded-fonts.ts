import type { PDFDocument, PDFRef } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import type { ShapedCharacter } from './shaping-font';
import type { ShippedFont } from './shipped-font';
import { SubsetFont } from './subset-font';
import { Type3Font } from './type3-font';

/** Hexadecimal codes, and the font that they belong to. */
export interface Encoded {
  ref: PDFRef;
  hex: string;
}

/** Text to be drawn in one go. `shaped` is in order from left to right; without it, `font` draws `text`. */
export interface Span {
  text: string;
  font: ShippedFont;
  size: number;
  shaped?: ShapedCharacter[];
}

/** The fonts that one document gains. Encode all its text, then call `write` once, before saving. */
export class EmbeddedFonts {
  private readonly subsets = new Map<ShippedFont, SubsetFont>();
  private readonly type3Fonts: Type3Font[] = [];
  private readonly codes = new Map<ShapedCharacter, Encoded>();

  constructor(private readonly document: PDFDocument) {}

  encodePlain(font: ShippedFont, text: string): Encoded {
    const subset = this.subsetOf(font);
    return { ref: subset.ref, hex: subset.encode(text) };
  }

  encodeShaped(character: ShapedCharacter): Encoded {
    let code = this.codes.get(character);
    if (!code) {
      if (this.type3Fonts.at(-1)?.isFull !== false) this.type3Fonts.push(new Type3Font(this.document));
      const font = this.type3Fonts.at(-1)!;
      this.codes.set(character, (code = { ref: font.ref, hex: font.add(character) }));
    }
    return code;
  }

  /**
   * The operators that show a span at the current text position. `nameOf` gives a font's resource name with
   * its slash, and `wordSpacing` is added to each space.
   */
  show({ text, font, size, shaped }: Span, nameOf: (ref: PDFRef) => string, wordSpacing = 0): string {
    const gap = wordSpacing ? `>${Math.round((-wordSpacing * 1000) / size)}<` : '';
    const opening = (ref: PDFRef) => `${nameOf(ref)} ${Math.round(size * 100) / 100} Tf [<`;
    if (!shaped) {
      const subset = this.subsetOf(font);
      return `${opening(subset.ref)}${subset.encode(text, gap)}>] TJ`;
    }
    let operators = '';
    let current: PDFRef | undefined;
    for (let at = 0; at < shaped.length; at++) {
      const { ref, hex } = this.encodeShaped(shaped[at]!);
      if (ref !== current) operators += (current ? '>] TJ ' : '') + opening((current = ref));
      operators += gap && shaped[at]!.text === ' ' ? hex + gap : hex;
    }
    return current ? `${operators}>] TJ` : '';
  }

  async write(pacer: Pacer): Promise<void> {
    for (const subset of this.subsets.values()) {
      subset.write();
      await pacer.yieldIfDue();
    }
    for (const font of this.type3Fonts) await font.write(pacer);
  }

  private subsetOf(font: ShippedFont): SubsetFont {
    if (!this.subsets.has(font)) this.subsets.set(font, new SubsetFont(this.document.context, font));
    return this.subsets.get(font)!;
  }
}
