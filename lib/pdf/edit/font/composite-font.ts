import { PDFArray, PDFDict, PDFNumber } from 'pdf-lib';

import { dictAt, itemsAt, nameAt, numberAt, streamAt, textAt } from '../../file/objects';
import { decodedContents } from '../../file/streams';
import { defaultAdvance } from '../../fonts/fontkit';
import { CharacterMap, numberOfCode } from './character-map';
import type { Codes } from './codes';
import { drawsGlyph, isTrueType, readProgram, type FontProgram } from './font-program';

/** Adobe's Chinese, Japanese and Korean collections begin with ASCII, whose letters and digits they agree on. */
const ASCII_COLLECTIONS = /^(Japan1|GB1|CNS1|Korea1)$/;
const LAST_ASCII_CID = 91;

export function descendantOf(font: PDFDict): PDFDict | undefined {
  const descendant = font.context.lookup(itemsAt(font, 'DescendantFonts')[0]);
  return descendant instanceof PDFDict ? descendant : dictAt(font, 'DescendantFonts');
}

function widthsOf(descendant: PDFDict | undefined): Map<number, number> {
  const widths = new Map<number, number>();
  const items = itemsAt(descendant, 'W').map((item) => descendant!.context.lookup(item));
  const numberOf = (item: unknown) => (item instanceof PDFNumber ? item.asNumber() : 0);
  for (let at = 0; at + 1 < items.length; at += 2) {
    const [first, next] = [numberOf(items[at]), items[at + 1]];
    if (next instanceof PDFArray) {
      for (let index = 0; index < next.size(); index += 1)
        widths.set(first + index, numberOf(next.lookup(index)));
    } else {
      const width = numberOf(items[++at + 1]);
      for (let cid = first; cid <= Math.min(numberOf(next), 0xffff); cid += 1) widths.set(cid, width);
    }
  }
  return widths;
}

/** A Type 0 font, whose codes may be several bytes long and select glyphs by number (CID). */
export class CompositeCodes implements Codes {
  readonly hasWidths: boolean;
  readonly isVertical: boolean;
  readonly em = 1;
  private readonly descriptor: PDFDict | undefined;

  private readonly descendant: PDFDict | undefined;
  /** Null where a code is its CID, and where the map is a predefined CMap. */
  private readonly encoding: CharacterMap | null;
  private readonly widths: Map<number, number>;
  private readonly hasUnicodeCodes: boolean;
  private program: FontProgram | null | undefined;
  private glyphNumbers: Uint8Array | undefined;

  constructor(
    font: PDFDict,
    private readonly toUnicode: CharacterMap | null,
  ) {
    const [name, stream] = [nameAt(font, 'Encoding'), streamAt(font, 'Encoding')];
    this.descendant = descendantOf(font);
    this.descriptor = dictAt(this.descendant, 'FontDescriptor');
    this.encoding = stream ? new CharacterMap(stream) : null;
    this.widths = widthsOf(this.descendant);
    this.isVertical = name.endsWith('V') || numberAt(stream?.dict, 'WMode') === 1;
    this.hasWidths = !this.isVertical && (this.encoding ? !this.encoding.isPartial : name === 'Identity-H');
    this.hasUnicodeCodes = nameAt(font, 'ToUnicode').startsWith('Identity') || /UCS2|UTF16/.test(name);
  }

  split(bytes: string): string[] {
    const codes = [];
    for (let at = 0; at < bytes.length; at += codes.at(-1)!.length) {
      const space = this.encoding?.codeSpaces.find(
        ([low, high]) =>
          low !== '' &&
          [...low].every((byte, index) => bytes[at + index]! >= byte && bytes[at + index]! <= high[index]!),
      );
      codes.push(bytes.slice(at, at + (space?.[0].length ?? 2)));
    }
    return codes;
  }

  private cidOf(code: number): number {
    return this.encoding?.glyphOf(code) ?? code;
  }

  textOf(code: number): string | undefined {
    if (this.toUnicode) return this.toUnicode.textOf(code);
    if (this.hasUnicodeCodes) return String.fromCharCode(code);
    const cid = this.cidOf(code);
    const collection = textAt(dictAt(this.descendant, 'CIDSystemInfo'), 'Ordering') ?? '';
    const isAscii = this.hasWidths && ASCII_COLLECTIONS.test(collection) && cid >= 1 && cid <= LAST_ASCII_CID;
    return isAscii ? String.fromCharCode(31 + cid) : undefined;
  }

  widthOf(code: number): number {
    const listed = this.hasWidths ? this.widths.get(this.cidOf(code)) : undefined;
    return (listed ?? numberAt(this.descendant, 'DW') ?? 1000) / 1000;
  }

  bytesFor(character: string): string | undefined {
    const codes = this.toUnicode?.codesOf(character) ?? [];
    return codes
      .flatMap((code) => [String.fromCharCode(code >> 8, code & 0xff), String.fromCharCode(code & 0xff)])
      .find((bytes) => {
        const code = numberOfCode(bytes);
        const isWhole = this.split(`${bytes}\0`)[0] === bytes;
        return (
          isWhole && this.textOf(code) === character && this.widthOf(code) > 0 && this.draws(this.cidOf(code))
        );
      });
  }

  private draws(cid: number): boolean {
    const program = (this.program ??= readProgram(this.descriptor));
    if (!program) return this.widths.has(cid);
    if (!isTrueType(program)) return program.cids.has(cid);
    const stream = streamAt(this.descendant, 'CIDToGIDMap');
    const numbers = stream && (this.glyphNumbers ??= decodedContents(stream));
    const glyph = numbers ? (numbers[2 * cid] ?? 0) * 256 + (numbers[2 * cid + 1] ?? 0) : cid;
    // Some writers list widths only for the glyphs that they used, and embed the others too.
    const isMeasured = () =>
      Math.abs(
        defaultAdvance(program, glyph) / program.unitsPerEm -
          (numberAt(this.descendant, 'DW') ?? 1000) / 1000,
      ) < 0.01;
    return drawsGlyph(program, glyph) && (this.widths.has(cid) || isMeasured());
  }
}
