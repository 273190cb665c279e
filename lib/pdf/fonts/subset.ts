import type { TrueTypeFont } from './true-type';

const WORD_ARGUMENTS = 0x01;
const ONE_SCALE = 0x08;
const MORE_PARTS = 0x20;
const TWO_SCALES = 0x40;
const FULL_MATRIX = 0x80;

const padded = (length: number) => (length + 3) & ~3;

function checksum(view: DataView, start: number, length: number): number {
  let sum = 0;
  for (let at = start; at < start + length; at += 4) sum = (sum + view.getUint32(at)) >>> 0;
  return sum;
}

/** A copy of an outline, in which the parts of an accented letter have their new numbers. */
function renumbered(outline: Uint8Array, numberOf: (glyph: number) => number): Uint8Array {
  const copy = new Uint8Array(outline);
  const view = new DataView(copy.buffer);
  if (copy.length === 0 || view.getInt16(0) >= 0) return copy;
  for (let at = 10, flags = MORE_PARTS; flags & MORE_PARTS;) {
    flags = view.getUint16(at);
    view.setUint16(at + 2, numberOf(view.getUint16(at + 2)));
    at += flags & WORD_ARGUMENTS ? 8 : 6;
    at += flags & ONE_SCALE ? 2 : flags & TWO_SCALES ? 4 : flags & FULL_MATRIX ? 8 : 0;
  }
  return copy;
}

/** `tables` must be in the order of their tags. */
function fontFile(tables: [tag: string, view: DataView][]): Uint8Array {
  let start = 12 + 16 * tables.length;
  const file = new Uint8Array(tables.reduce((sum, [, table]) => sum + padded(table.byteLength), start));
  const view = new DataView(file.buffer);
  const searchSteps = Math.floor(Math.log2(tables.length));
  [1, 0, tables.length, 16 << searchSteps, searchSteps, 16 * tables.length - (16 << searchSteps)].forEach(
    (value, index) => view.setUint16(2 * index, value),
  );
  let headStart = 0;
  tables.forEach(([tag, table], index) => {
    const record = 12 + 16 * index;
    if (tag === 'head') headStart = start;
    file.set(new Uint8Array(table.buffer), start);
    file.set(new TextEncoder().encode(tag), record);
    view.setUint32(record + 4, checksum(view, start, padded(table.byteLength)));
    view.setUint32(record + 8, start);
    view.setUint32(record + 12, table.byteLength);
    start += padded(table.byteLength);
  });
  view.setUint32(headStart + 8, (0xb1b0afba - checksum(view, 0, file.length)) >>> 0);
  return file;
}

/** A font file whose glyph `n` is `wanted[n]` of an unhinted font. */
export function subsetOf(font: TrueTypeFont, wanted: readonly number[]): Uint8Array {
  const glyphs = [...wanted];
  const numberOf = (glyph: number) =>
    glyphs.includes(glyph) ? glyphs.indexOf(glyph) : glyphs.push(glyph) - 1;
  const outlines: Uint8Array[] = [];
  // The list grows as parts are found.
  for (const glyph of glyphs) outlines.push(renumbered(font.outlineOf(glyph), numberOf));

  const glyf = new Uint8Array(outlines.reduce((sum, outline) => sum + padded(outline.length), 0));
  const loca = new DataView(new ArrayBuffer(4 * (glyphs.length + 1)));
  const hmtx = new DataView(new ArrayBuffer(4 * glyphs.length));
  outlines.forEach((outline, index) => {
    const start = loca.getUint32(4 * index);
    glyf.set(outline, start);
    loca.setUint32(4 * index + 4, start + padded(outline.length));
    hmtx.setUint16(4 * index, font.advanceOf(glyphs[index]!));
    hmtx.setInt16(4 * index + 2, font.leftBearingOf(glyphs[index]!));
  });

  const copyOf = (tag: string) => new DataView(new Uint8Array(font.tableBytes(tag)).buffer);
  const [head, hhea, maxp] = [copyOf('head'), copyOf('hhea'), copyOf('maxp')];
  head.setUint32(8, 0);
  head.setUint16(50, 1);
  hhea.setUint16(34, glyphs.length);
  maxp.setUint16(4, glyphs.length);
  return fontFile([
    ['glyf', new DataView(glyf.buffer)],
    ['head', head],
    ['hhea', hhea],
    ['hmtx', hmtx],
    ['loca', loca],
    ['maxp', maxp],
  ]);
}
