import { PDFName, PDFNumber, StandardFonts, type PDFDict } from 'pdf-lib';

import { dictAt, hasName, itemsAt, key, nameAt, numberAt, numbersAt } from '../../file/objects';
import { hasCmap } from '../../fonts/fontkit';
import type { CharacterMap } from './character-map';
import {
  builtInEncoding,
  characterNamed,
  macRomanEncoding,
  readableText,
  standardEncoding,
  standardFont,
  winAnsiEncoding,
  type Encoding,
} from './characters';
import type { Codes } from './codes';
import { drawsGlyph, isTrueType, programStreamOf, readProgram, type FontProgram } from './font-program';
import { standardFontNamed, SYMBOLIC, type FontVariant } from './variant';

const ALL_CODES = Array.from({ length: 256 }, (_, code) => code);

/** The glyph names that the font's own encoding gives to codes. */
function differencesOf(font: PDFDict): Map<number, string> {
  const names = new Map<number, string>();
  let code = 0;
  for (const item of itemsAt(dictAt(font, 'Encoding'), 'Differences')) {
    const value = font.context.lookup(item);
    if (value instanceof PDFNumber) code = value.asNumber();
    else if (value instanceof PDFName) names.set(code++, value.decodeText());
  }
  return names;
}

const standardWidths = new Map<StandardFonts, Map<string | undefined, number>>();

function standardWidth(name: StandardFonts, character: string | undefined): number | undefined {
  const { font, encoding } = standardFont(name);
  const point = character?.codePointAt(0);
  if (point === undefined) return undefined;
  if (encoding.canEncodeUnicodeCodePoint(point)) {
    return font.getWidthOfGlyph(encoding.encodeUnicodeCodePoint(point).name) ?? undefined;
  }
  if (!standardWidths.has(name)) {
    standardWidths.set(name, new Map(font.CharMetrics.map(({ N, WX }) => [characterNamed(N), WX])));
  }
  return standardWidths.get(name)!.get(character);
}

/** A font with one byte for each glyph: Type 1, TrueType or Type 3. */
export class SimpleCodes implements Codes {
  readonly hasWidths: boolean;
  readonly isVertical = false;
  readonly em: number = 1;
  private readonly descriptor: PDFDict | undefined;

  private readonly isType3: boolean;
  private readonly standard: StandardFonts | undefined;
  private readonly differences: Map<number, string>;
  private readonly widths: number[];
  private readonly widthUnit: number;
  private base: Encoding | undefined;
  private embedded: FontProgram | null | undefined;

  constructor(
    private readonly font: PDFDict,
    variant: FontVariant,
    private readonly toUnicode: CharacterMap | null,
  ) {
    this.descriptor = dictAt(font, 'FontDescriptor');
    this.isType3 = hasName(font, 'Subtype', 'Type3');
    this.standard = standardFontNamed(variant);
    this.differences = differencesOf(font);
    this.widths = numbersAt(font, 'Widths');
    this.widthUnit = this.isType3 ? (numbersAt(font, 'FontMatrix')[0] ?? 0.001) : 0.001;
    this.hasWidths = this.widths.length > 0 || this.standard !== undefined;
    if (this.isType3) {
      // A bitmap font is measured in its own pixels. Letters average about half of the size.
      const inked = this.widths.filter((width) => width > 0);
      const mean = (inked.reduce((sum, width) => sum + width, 0) / inked.length) * this.widthUnit;
      if (mean > 1.5 || (mean > 0 && mean < 0.15)) this.em = 2 * mean;
    }
  }

  private get program(): FontProgram | null {
    return this.embedded === undefined ? (this.embedded = readProgram(this.descriptor)) : this.embedded;
  }

  private baseEncoding(): Encoding {
    const { font, standard, descriptor } = this;
    if (
      !programStreamOf(descriptor) &&
      (standard === StandardFonts.Symbol || standard === StandardFonts.ZapfDingbats)
    ) {
      return builtInEncoding(standard);
    }
    const named = nameAt(font, 'Encoding') || nameAt(dictAt(font, 'Encoding'), 'BaseEncoding');
    if (named === 'WinAnsiEncoding') return winAnsiEncoding();
    if (named === 'MacRomanEncoding') return macRomanEncoding();
    if (this.isType3) return [];
    if (this.program && !isTrueType(this.program)) return this.program.encoding;
    return this.program && this.isSymbolic ? [] : standardEncoding();
  }

  private get isSymbolic(): boolean {
    return ((numberAt(this.descriptor, 'Flags') ?? 0) & SYMBOLIC) !== 0;
  }

  /** The character by which the font finds the code's glyph. */
  private characterOf(code: number): string | undefined {
    const name = this.differences.get(code);
    if (name === undefined) return (this.base ??= this.baseEncoding())[code];
    // TeX's bitmap fonts name each glyph after its code, which is Latin-1's for letters.
    return this.isType3 && name === `a${code}` && (code < 127 || code >= 192)
      ? String.fromCharCode(code)
      : characterNamed(name);
  }

  split = (bytes: string) => bytes.split('');

  textOf(code: number): string | undefined {
    return this.toUnicode?.textOf(code) ?? this.characterOf(code);
  }

  widthOf(code: number): number {
    const width =
      this.widths.length > 0
        ? this.widths[code - (numberAt(this.font, 'FirstChar') ?? 0)]
        : this.standard
          ? standardWidth(this.standard, this.characterOf(code))
          : 500;
    return (width ?? numberAt(this.descriptor, 'MissingWidth') ?? 0) * this.widthUnit;
  }

  bytesFor(character: string): string | undefined {
    const code = ALL_CODES.find(
      (candidate) =>
        readableText(this.textOf(candidate)) === character &&
        this.widthOf(candidate) > 0 &&
        this.draws(candidate),
    );
    return code === undefined ? undefined : String.fromCharCode(code);
  }

  private draws(code: number): boolean {
    const name = this.differences.get(code);
    if (this.isType3) return name !== undefined && dictAt(this.font, 'CharProcs')?.has(key(name)) === true;
    const isListed =
      code - (numberAt(this.font, 'FirstChar') ?? 0) in this.widths || this.widths.length === 0;
    if (name?.includes('.') || !isListed) return false;
    const character = this.characterOf(code);
    const { program } = this;
    if (!program) return readableText(character) !== null;
    if (!isTrueType(program)) return character !== undefined && program.characters.has(character);

    // fontkit looks in the symbol map by code if there is one, and else in any other by character.
    const isByCharacter = hasCmap(program, 3, 1) || !this.isSymbolic;
    const looked = hasCmap(program, 3, 0)
      ? undefined
      : (isByCharacter && character) || (code > 127 && macRomanEncoding()[code]);
    return drawsGlyph(program, program.glyphForCodePoint(looked ? looked.charCodeAt(0) : code).id);
  }
}
