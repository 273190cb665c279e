import fc from 'fast-check';

import { decodeChunk, encodeChunk } from './chunk-codec';
import { Chunker } from './chunker';

function chunksOf(passages) {
  const chunker = new Chunker();
  return [...chunker.add(passages), ...chunker.end()];
}

test('chunks hold all the text in order, are small, and are stored whole', () => {
  const unit = fc.constantFrom('word ', 'line\n', 'hy-\nphen', '\t', '𠮷', '保险。', 'x');
  const text = fc
    .array(fc.tuple(unit, fc.nat(3000)), { maxLength: 4 })
    .map((runs) => runs.map(([each, count]) => each.repeat(count)).join(''));
  const place = fc.constantFrom(
    { kind: 'block', block: 1 },
    { kind: 'block', block: 2, row: 3 },
    { kind: 'page', page: 7 },
  );
  const property = fc.property(fc.array(fc.record({ text, place }), { maxLength: 6 }), (passages) => {
    const chunks = chunksOf(passages);
    const joined = (list) => list.map((passage) => passage.text).join('');
    expect(joined(chunks.flat()) === joined(passages)).toBe(true);
    for (const chunk of chunks) {
      expect(joined(chunk).length).toBeLessThanOrEqual(8000);
      expect(decodeChunk(encodeChunk(chunk))).toEqual(chunk);
    }
  });
  fc.assert(property, { seed: 4, numRuns: 60 });
});

test('a piece of a long passage knows its line, or its column', () => {
  const lines = chunksOf([{ text: `${'x'.repeat(99)}\n`.repeat(200), place: { kind: 'offset', offset: 0 } }]);
  expect(lines.flat().map(({ place }) => place.line)).toEqual([1, 81, 161]);
  const row = { kind: 'cell', sheet: 0, sheetName: 'A', row: 4, column: 0 };
  const cells = chunksOf([{ text: `${'x'.repeat(99)}\t`.repeat(100), place: row }]);
  expect(cells.flat().map(({ place }) => place.column)).toEqual([0, 80]);
});

test('a word that is broken over a line is not cut apart', () => {
  const [first] = chunksOf([{ text: 'the insur-\nance '.repeat(1000), place: { kind: 'page', page: 1 } }]);
  expect(first[0].text).toMatch(/(the|ance) $/);
});
