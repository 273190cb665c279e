import { dataViewOf } from '@/lib/utils/bytes';

/** Gives the glyph of a character code, or 0 where the font has none. */
export type CharacterMap = (code: number) => number;

function segmentMap(view: DataView, start: number): CharacterMap {
  const arrayBytes = view.getUint16(start + 6);
  const ends = start + 14;
  const firsts = ends + arrayBytes + 2;
  return (code) => {
    let at = 0;
    while (at < arrayBytes && view.getUint16(ends + at) < code) at += 2;
    if (at === arrayBytes || view.getUint16(firsts + at) > code) return 0;
    const delta = view.getUint16(firsts + arrayBytes + at);
    const pointer = firsts + 2 * arrayBytes + at;
    const offset = view.getUint16(pointer);
    if (offset === 0) return (code + delta) & 0xffff;
    const glyph = view.getUint16(pointer + offset + 2 * (code - view.getUint16(firsts + at)));
    return glyph === 0 ? 0 : (glyph + delta) & 0xffff;
  };
}

function characterMapAt(view: DataView, start: number): CharacterMap | null {
  switch (view.getUint16(start)) {
    case 0:
      return (code) => (code < 256 ? view.getUint8(start + 6 + code) : 0);
    case 4:
      return segmentMap(view, start);
    case 6:
      return (code) => {
        const index = code - view.getUint16(start + 6);
        return index >= 0 && index < view.getUint16(start + 8) ? view.getUint16(start + 10 + 2 * index) : 0;
      };
    default:
      return null;
  }
}

/** Reads a TrueType font in place. Reading a damaged one throws a RangeError. */
export class TrueTypeFont {
  private readonly tables = new Map<string, DataView>();

  constructor(bytes: Uint8Array) {
    const view = dataViewOf(bytes);
    for (let index = 0; index < view.getUint16(4); index += 1) {
      const record = 12 + 16 * index;
      const start = view.getUint32(record + 8);
      const tag = String.fromCharCode(...bytes.subarray(record, record + 4));
      this.tables.set(tag, dataViewOf(bytes.subarray(start, start + view.getUint32(record + 12))));
    }
  }

  table(tag: string): DataView {
    const table = this.tables.get(tag);
    if (!table) throw new RangeError(`The font has no ${tag} table.`);
    return table;
  }

  tableBytes(tag: string): Uint8Array {
    const { buffer, byteOffset, byteLength } = this.table(tag);
    return new Uint8Array(buffer, byteOffset, byteLength);
  }

  get unitsPerEm(): number {
    return this.table('head').getUint16(18);
  }

  get glyphCount(): number {
    return this.table('maxp').getUint16(4);
  }

  characterMap(platform: number, encoding: number): CharacterMap | null {
    const cmap = this.tables.get('cmap');
    for (let index = 0; cmap && index < cmap.getUint16(2); index += 1) {
      const record = 4 + 8 * index;
      if (cmap.getUint16(record) === platform && cmap.getUint16(record + 2) === encoding) {
        return characterMapAt(cmap, cmap.getUint32(record + 4));
      }
    }
    return null;
  }

  advanceOf(glyph: number): number {
    return this.table('hmtx').getUint16(4 * Math.min(glyph, this.table('hhea').getUint16(34) - 1));
  }

  leftBearingOf(glyph: number): number {
    const fullEntries = this.table('hhea').getUint16(34);
    return this.table('hmtx').getInt16(glyph < fullEntries ? 4 * glyph + 2 : 2 * (fullEntries + glyph));
  }

  /** Empty for a space, and for a glyph that a subset left out. */
  outlineOf(glyph: number): Uint8Array {
    if (glyph >= this.glyphCount) return new Uint8Array();
    const places = this.table('loca');
    const isLong = this.table('head').getUint16(50) === 1;
    const placeOf = (index: number) =>
      isLong ? places.getUint32(4 * index) : 2 * places.getUint16(2 * index);
    return this.tableBytes('glyf').subarray(placeOf(glyph), placeOf(glyph + 1));
  }
}
