import { PDFDict, type PDFObject } from 'pdf-lib';

import { reportIfBug } from '@/lib/utils/errors';

import { dictAt, hasName, nameAt, streamAt } from '../../file/objects';
import { CharacterMap, numberOfCode } from './character-map';
import { readableText } from './characters';
import type { Codes } from './codes';
import { CompositeCodes, descendantOf } from './composite-font';
import { programStreamOf } from './font-program';
import { variantOf, type FontVariant } from './variant';
import { SimpleCodes } from './simple-font';

/** What selects one glyph. */
export interface Code {
  bytes: string;
  text: string | null;
  /** At a font size of 1. */
  width: number;
}

/** A font that a page draws with. */
export class PageFont {
  /** As resources refer to it. */
  readonly object: PDFObject;
  readonly variant: FontVariant;
  readonly isEmbedded: boolean;
  readonly hasWidths: boolean;
  readonly isVertical: boolean;
  readonly em: number;

  private readonly codes: Codes;
  private readonly decoded = new Map<string, Code>();
  private readonly encoded = new Map<string, Code | undefined>();

  constructor(dict: PDFDict, object: PDFObject) {
    const isComposite = hasName(dict, 'Subtype', 'Type0');
    const described = isComposite ? descendantOf(dict) : dict;
    const descriptor = dictAt(described, 'FontDescriptor');
    const stream = streamAt(dict, 'ToUnicode');
    const toUnicode = stream ? new CharacterMap(stream) : null;
    this.object = object;
    this.variant = variantOf(nameAt(described, 'BaseFont') || nameAt(descriptor, 'FontName'), descriptor);
    this.isEmbedded = programStreamOf(descriptor) !== undefined || hasName(dict, 'Subtype', 'Type3');
    this.codes = isComposite
      ? new CompositeCodes(dict, toUnicode)
      : new SimpleCodes(dict, this.variant, toUnicode);
    this.hasWidths = this.codes.hasWidths;
    this.isVertical = this.codes.isVertical;
    this.em = this.codes.em;
  }

  decode(bytes: string): Code[] {
    return this.codes.split(bytes).map((one) => this.decoded.get(one) ?? this.read(one));
  }

  private read(bytes: string): Code {
    const value = numberOfCode(bytes);
    const code = { bytes, text: readableText(this.codes.textOf(value)), width: this.codes.widthOf(value) };
    this.decoded.set(bytes, code);
    return code;
  }

  /** Undefined unless the font has the glyph: most embedded fonts hold only those that the file uses. */
  codeFor(character: string): Code | undefined {
    if (!this.encoded.has(character)) {
      const bytes = unlessDamaged(() => this.codes.bytesFor(character));
      this.encoded.set(character, bytes ? this.read(bytes) : undefined);
    }
    return this.encoded.get(character);
  }
}

/** A damaged font makes only its own text uneditable. */
function unlessDamaged<T>(read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    reportIfBug(error);
    return null;
  }
}

const fonts = new WeakMap<PDFDict, PageFont | null>();

export function fontOf(dict: PDFObject | undefined, object: PDFObject | undefined): PageFont | null {
  if (!(dict instanceof PDFDict) || !object) return null;
  if (!fonts.has(dict))
    fonts.set(
      dict,
      unlessDamaged(() => new PageFont(dict, object)),
    );
  return fonts.get(dict) ?? null;
}
