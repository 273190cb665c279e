// Reads which glyphs a font in the Compact Font Format has, after Adobe's Technical Note 5176.
import { dataViewOf } from '@/lib/utils/bytes';

import { textOf } from '../../file/syntax';
import { characterNamed, COMPACT_FONT_CHARACTERS, standardEncoding, type Encoding } from './characters';

/** What a PostScript font holds. */
export interface OutlineFont {
  encoding: Encoding;
  characters: ReadonlySet<string | undefined>;
  cids: ReadonlySet<number>;
}

const CHARSET = 15;
const ENCODING = 16;
const OUTLINES = 17;
const ESCAPE = 12;
const CHARACTER_COLLECTION = 0x100 + 30;
const FIRST_OWN_STRING = 391;
const LIGATURE_STRINGS: Record<number, string> = { 266: 'ﬀ', 267: 'ﬃ', 268: 'ﬄ' };
/** A glyph that a subset has emptied holds at most a width and an end mark. */
const MAX_EMPTY_OUTLINE_BYTES = 4;

/** The bounds of the items of an index. The last is where the index ends. */
function indexAt(view: DataView, start: number): number[] {
  const count = view.getUint16(start);
  if (count === 0) return [start + 2];
  const width = view.getUint8(start + 2);
  const base = start + 2 + (count + 1) * width;
  return Array.from({ length: count + 1 }, (_, item) => {
    let offset = 0;
    for (let byte = 0; byte < width; byte += 1)
      offset = offset * 256 + view.getUint8(start + 3 + item * width + byte);
    return base + offset;
  });
}

/** Each operator's last whole-number operand. */
function dictAt(view: DataView, start: number, end: number): Map<number, number> {
  const dict = new Map<number, number>();
  let value = 0;
  for (let at = start; at < end;) {
    const byte = view.getUint8(at++);
    if (byte <= 21) dict.set(byte === ESCAPE ? 0x100 + view.getUint8(at++) : byte, value);
    else if (byte === 28) value = view.getInt16((at += 2) - 2);
    else if (byte === 29) value = view.getInt32((at += 4) - 4);
    else if (byte === 30) while ((view.getUint8(at++) & 0x0f) !== 0x0f);
    else if (byte <= 246) value = byte - 139;
    else value = (byte - 247) * 256 + view.getUint8(at++) + 108;
  }
  return dict;
}

/** Each glyph's string number, or its CID. */
function charsetAt(view: DataView, start: number, glyphCount: number): number[] {
  if (start <= 2) return Array.from({ length: start === 0 ? glyphCount : 0 }, (_, glyph) => glyph);
  const format = view.getUint8(start);
  const ids = [0];
  for (let at = start + 1; ids.length < glyphCount; at += 2 + format) {
    const more = format === 0 ? 0 : format === 1 ? view.getUint8(at + 2) : view.getUint16(at + 2);
    for (let step = 0; step <= more; step += 1) ids.push(view.getUint16(at) + step);
  }
  return ids;
}

function encodingAt(view: DataView, start: number, characters: (string | undefined)[]) {
  if (start <= 1) return start === 0 ? standardEncoding() : [];
  const hasRanges = view.getUint8(start) & 1;
  const encoding = [];
  for (let entry = 0, glyph = 1; entry < view.getUint8(start + 1); entry += 1) {
    const at = start + 2 + entry * (1 + hasRanges);
    const more = hasRanges ? view.getUint8(at + 1) : 0;
    for (let step = 0; step <= more; step += 1) encoding[view.getUint8(at) + step] = characters[glyph++];
  }
  return encoding;
}

export function readCompactFont(bytes: Uint8Array): OutlineFont {
  const view = dataViewOf(bytes);
  const tops = indexAt(view, indexAt(view, view.getUint8(2)).at(-1)!);
  const strings = indexAt(view, tops.at(-1)!);
  const top = dictAt(view, tops[0]!, tops[1]!);
  const outlines = indexAt(view, top.get(OUTLINES)!);
  const ids = charsetAt(view, top.get(CHARSET) ?? 0, outlines.length - 1);
  const isDrawn = (_: unknown, glyph: number) =>
    glyph > 0 && outlines[glyph + 1]! - outlines[glyph]! > MAX_EMPTY_OUTLINE_BYTES;
  if (top.has(CHARACTER_COLLECTION))
    return { encoding: [], characters: new Set(), cids: new Set(ids.filter(isDrawn)) };

  const characters = ids.map((id) => {
    if (id < FIRST_OWN_STRING) return COMPACT_FONT_CHARACTERS[id - 1] ?? LIGATURE_STRINGS[id];
    const [start = 0, end = 0] = strings.slice(id - FIRST_OWN_STRING, id - FIRST_OWN_STRING + 2);
    const name = textOf(bytes, start, end);
    return name.includes('.') ? undefined : characterNamed(name);
  });
  return {
    encoding: encodingAt(view, top.get(ENCODING) ?? 0, characters),
    characters: new Set(characters.filter(isDrawn)),
    cids: new Set(ids.map((_, glyph) => glyph).filter(isDrawn)),
  };
}
