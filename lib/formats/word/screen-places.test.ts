import { extract } from '@/lib/extract/word';
import { Pacer } from '@/lib/utils/pacer';
import { docx, longDocx, paragraph, REPORT, table, zipped } from '@/testing/fixtures/word-docx';
import { RTF_REPORT } from '@/testing/fixtures/word-exports';

import { readWord } from './read-word';
import { screenItems } from './screen-items';
import { pointAt, positionAt, screenPassages } from './screen-places';

const LONG_TABLE = docx(
  paragraph('').repeat(5) +
    paragraph('a\tb') +
    table(
      [99, 99],
      Array.from({ length: 100 }, (_, row) => [`Row ${row}`, 'x']),
    ),
);
const itemsOf = async (bytes, format = 'docx') =>
  screenItems(await readWord(bytes, format, { pacer: new Pacer() }));

/** Each place's text, without white space. */
function textByPlace(passages) {
  const texts = {};
  for (const { text, place } of passages) {
    const key = `${place.block} ${place.row}`;
    if (text.trim()) texts[key] = (texts[key] ?? '') + text.replace(/\s/g, '');
  }
  return texts;
}

test.each([
  ['a report', zipped(REPORT), 'docx'],
  ['RTF', RTF_REPORT, 'doc'],
  ['imported RTF', docx('<w:altChunk r:id="aFChunk"/>', { aFChunk: RTF_REPORT }), 'docx'],
  ['a long table after empty lines', LONG_TABLE, 'docx'],
  ['pages inside one cell', longDocx(20, { isInOneCell: true }), 'docx'],
])('the viewer finds the text of %s at the places that the index gives', async (_, bytes, format) => {
  const source = { sizeBytes: bytes.length, read: async (at, size) => bytes.subarray(at, at + size) };
  const indexed = [];
  for await (const batch of extract(source, format, { pacer: new Pacer() })) indexed.push(...batch);
  expect(textByPlace(screenPassages(await itemsOf(bytes, format)))).toEqual(textByPlace(indexed));
});

test('a stored position, which has no row, leads back to the same point of a long table', async () => {
  const items = await itemsOf(LONG_TABLE);
  const { row: _row, ...stored } = positionAt(items, { index: 6, depth: 0.5 });
  expect(pointAt(items, stored)).toEqual({ index: 6, depth: expect.closeTo(0.5) });
});

test("a search result's row, a dropped empty line and a place past the end each lead to an item", async () => {
  const items = await itemsOf(LONG_TABLE);
  const contentAt = (block, row) => items[pointAt(items, { kind: 'block', block, row }).index].content;
  expect(contentAt(6, 50)).toMatchObject({ from: 48, to: 60 });
  expect(contentAt(3).kind).toBe('tab-lines');
  expect(contentAt(900)).toMatchObject({ to: 100 });
});
