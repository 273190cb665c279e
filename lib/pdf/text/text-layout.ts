import { Pacer } from '@/lib/utils/pacer';

import type { FontSource } from '../fonts/font-source';
import { faceOf, type FontFace, type FontStyle, type ShippedFont } from '../fonts/shipped-font';
import { type Atom, plainAtoms, type TextRun } from './atom';
import { MissingCharactersError } from './missing-characters';
import type { ShapedLayout } from './shaped-layout';

/** All the text that will be laid out. Fonts are read beforehand, so that layout need not wait for files. */
export class TextInventory {
  readonly texts = new Map<FontFace, string[]>([['regular', []]]);
  hasRightToLeftParagraph = false;

  add(text: string, style: FontStyle = {}): this {
    const face = faceOf(style);
    if (!this.texts.get(face)?.push(text)) this.texts.set(face, [text]);
    return this;
  }
}

export interface LoadOptions {
  pacer?: Pacer;
  /** Draws a box for a character that no font has. Otherwise that is a MissingCharactersError. */
  allowsMissing?: boolean;
}

/** Turns the text of an inventory into measured atoms, in any script. */
export class TextLayout {
  private constructor(
    private readonly faces: Map<FontFace, ShippedFont>,
    private readonly shaped: ShapedLayout | undefined,
  ) {}

  static async load(inventory: TextInventory, source: FontSource, options: LoadOptions = {}) {
    const faces = new Map<FontFace, ShippedFont>();
    const beyondShipped = new Map<ShippedFont, string>();
    for (const [face, texts] of inventory.texts) {
      const font = await source.shipped(face);
      faces.set(face, font);
      beyondShipped.set(font, texts.filter((text) => !font.canDraw(text)).join('\n'));
    }
    const texts = [...beyondShipped.values()];
    if (!inventory.hasRightToLeftParagraph && !texts.some(Boolean)) return new TextLayout(faces, undefined);
    const { ShapedLayout } = await import('./shaped-layout');
    const shaped = await ShapedLayout.load(beyondShipped, source, options.pacer ?? new Pacer());
    if (shaped.missing.length > 0 && !options.allowsMissing)
      throw new MissingCharactersError(shaped.missing, texts.join('\n'));
    return new TextLayout(faces, shaped);
  }

  /** Characters that no font has. */
  get missing(): string[] {
    return this.shaped?.missing ?? [];
  }

  fontFor(style: FontStyle): ShippedFont {
    return this.faces.get(faceOf(style))!;
  }

  atomsOf<Run extends TextRun>(runs: Run[], isRightToLeft: boolean): Atom<Run>[] {
    const { shaped } = this;
    if (!shaped || (!isRightToLeft && runs.every(({ font, text }) => font.canDraw(text))))
      return plainAtoms(runs);
    return shaped.atomsOf(runs, isRightToLeft);
  }
}
