import type { Font } from 'fontkit/core';
import type { PDFDict } from 'pdf-lib';

import { streamAt } from '../../file/objects';
import { decodedContents } from '../../file/streams';
import { textOf } from '../../file/syntax';
import { openFaces, tableBytes } from '../../fonts/fontkit';
import { characterNamed, standardEncoding } from './characters';
import { readCompactFont, type OutlineFont } from './compact-font';

export type FontProgram = OutlineFont | Font;

export const isTrueType = (program: FontProgram): program is Font => !('cids' in program);

const UNREADABLE: OutlineFont = { encoding: [], characters: new Set(), cids: new Set() };

/** The glyphs of a Type 1 font are encrypted with the fixed eexec key of its specification. */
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
    if (bytes[0] === 1) return readCompactFont(bytes);
    const [font] = openFaces(bytes);
    const compact = tableBytes(font, 'CFF ');
    return compact ? readCompactFont(compact) : font;
  } catch {
    return UNREADABLE;
  }
}

export const drawsGlyph = (font: Font, glyph: number) =>
  glyph > 0 && glyph < font.numGlyphs && font.getGlyph(glyph).cbox.width > 0;
