import type { PDFDict } from 'pdf-lib';

import { streamAt } from '../../file/objects';
import { decodedContents } from '../../file/streams';
import { textOf } from '../../file/syntax';
import { TrueTypeFont } from '../../fonts/true-type';
import { characterNamed, standardEncoding, type Encoding } from './characters';
import { readCompactFont } from './compact-font';

/** What a PostScript font holds. */
export interface OutlineFont {
  encoding: Encoding;
  characters: ReadonlySet<string | undefined>;
  cids: ReadonlySet<number>;
}

export type FontProgram = OutlineFont | TrueTypeFont;

const UNREADABLE: OutlineFont = { encoding: [], characters: new Set(), cids: new Set() };

/** The glyphs of a Type 1 font are behind the fixed cipher that its specification gives. */
function readType1Font(bytes: Uint8Array): OutlineFont {
  const [header = ''] = /^[^]*?eexec\s+/.exec(textOf(bytes)) ?? [];
  let state = 55665;
  const clear = bytes.subarray(header.length).map((byte) => {
    const plain = byte ^ (state >> 8);
    state = ((byte + state) * 52845 + 22719) & 0xffff;
    return plain;
  });
  const encoding = header.includes('/Encoding StandardEncoding') ? [...standardEncoding()] : [];
  for (const [, code, name] of header.matchAll(/dup\s+(\d{1,3})\s*\/(\S+)\s+put/g)) {
    encoding[Number(code)] = characterNamed(name!);
  }
  const glyphs = textOf(clear).matchAll(/\/(\w+)\s+\d+\s+(?:RD|-\|) /g);
  return {
    encoding,
    characters: new Set(Array.from(glyphs, ([, name]) => characterNamed(name!))),
    cids: new Set(),
  };
}

export const programStreamOf = (descriptor: PDFDict | undefined) =>
  streamAt(descriptor, 'FontFile2') ?? streamAt(descriptor, 'FontFile3') ?? streamAt(descriptor, 'FontFile');

/** The embedded font, known by its first bytes since files mislabel them. A damaged one has no glyphs. */
export function readProgram(descriptor: PDFDict | undefined): FontProgram | null {
  const stream = programStreamOf(descriptor);
  if (!stream) return null;
  try {
    const bytes = decodedContents(stream);
    const signature = textOf(bytes, 0, 4);
    if (signature.startsWith('%!')) return readType1Font(bytes);
    if (signature === 'OTTO') return readCompactFont(new TrueTypeFont(bytes).tableBytes('CFF '));
    return bytes[0] === 1 ? readCompactFont(bytes) : new TrueTypeFont(bytes);
  } catch {
    return UNREADABLE;
  }
}

export const drawsGlyph = (font: TrueTypeFont, glyph: number) =>
  glyph > 0 && font.outlineOf(glyph).length > 0;
