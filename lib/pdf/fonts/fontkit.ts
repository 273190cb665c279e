// Opens fonts with fontkit. Every use of its untyped members is here; the package is pinned for that reason.
import './text-decoder-polyfill';

import { create, registerFormat, type Font } from 'fontkit/core';
import { TrueTypeCollection } from 'fontkit/formats/TrueTypeCollection';
import { TTFFont } from 'fontkit/formats/TTFFont';

registerFormat(TTFFont);
registerFormat(TrueTypeCollection);

interface Internals {
  stream: { buffer: Uint8Array };
  directory: { tables: Record<string, { offset: number; length: number } | undefined> };
  cmap?: { tables: { platformID: number; encodingID: number }[] };
  hmtx: { metrics: { length: number; get(index: number): { advance: number } } };
}

const internalsOf = (font: Font) => font as unknown as Internals;

/** The faces of a font file: one, or several for a collection. Throws if it is not a font. */
export function openFaces(bytes: Uint8Array): [Font, ...Font[]] {
  const opened = create(bytes);
  return 'fonts' in opened ? (opened.fonts as [Font]) : [opened];
}

export function tableBytes(font: Font, tag: string): Uint8Array | undefined {
  const { directory, stream } = internalsOf(font);
  const table = directory.tables[tag];
  return table && stream.buffer.subarray(table.offset, table.offset + table.length);
}

export const hasCmap = (font: Font, platform: number, encoding: number) =>
  internalsOf(font).cmap?.tables.some(
    ({ platformID, encodingID }) => platformID === platform && encodingID === encoding,
  ) ?? false;

/** A glyph's `advanceWidth` also decodes its bounds, which is slow, and fails in a font without outlines. */
export function defaultAdvance(font: Font, glyph: number): number {
  const { metrics } = internalsOf(font).hmtx;
  return metrics.get(Math.min(glyph, metrics.length - 1)).advance;
}

/** fontkit gives no outlines for a font with a COLR table, and reads only version 0 of it. */
export function ignoreColorTable(font: Font): void {
  delete internalsOf(font).directory.tables.COLR;
}

/** fontkit has no glyph objects for a font of bitmaps, and its layout needs them. */
export function supplyBitmapGlyphs(font: Font): void {
  const getGlyph = (id: number, codePoints: number[] = []) => ({
    id,
    codePoints,
    advanceWidth: defaultAdvance(font, id),
  });
  Object.assign(font, { getGlyph });
}
