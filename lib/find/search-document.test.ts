import { MAX_MATCHES_EACH_WAY } from '@/constants/find-limits';
import { Pacer } from '@/lib/utils/pacer';

import { createHighlights } from './highlights';
import { searchDocument } from './search-document';

const page = (number) => ({ kind: 'page', page: number });
const pages = (...texts) => texts.map((text, index) => ({ text, place: page(index + 1) }));

async function search(passages, request) {
  let state;
  await searchDocument(passages, request, new Pacer(), (next) => (state = next));
  const found = state.matches.map(({ place, line }) => `${place.page}:${line.text}`);
  return { ...state, found, current: state.matches[state.first] };
}

const POLICY = pages('The policy', 'Home insurance', 'Your Insurance\nPolicy ends', 'An insurance policy');

test('finds a phrase from the reading position on, and wraps round', async () => {
  const { found, first } = await search(POLICY, { query: 'insurance pol', from: page(4) });
  expect({ found, first }).toEqual({ found: ['3:Insurance Policy', '4:insurance policy'], first: 1 });
  expect((await search(POLICY, { query: 'home', from: page(4) })).current.place).toEqual(page(2));
});

test('finds words that stand apart only if the document has them all', async () => {
  expect(await search(POLICY, { query: 'ends home' })).toMatchObject({
    mode: 'words',
    found: ['2:Home', '3:ends'],
  });
  expect(await search(POLICY, { query: 'home zebra' })).toMatchObject({ found: [], first: undefined });
});

test("lands on an index result's place, whatever stands there", async () => {
  const land = (query, number) => search(POLICY, { query, from: page(number), isIndexResult: true });
  expect(await land('insurance policy', 2)).toMatchObject({ mode: 'words', current: { place: page(2) } });
  expect(await land('insurance policy', 4)).toMatchObject({ mode: 'phrase', current: { place: page(4) } });
  // The other word may be in the file's name.
  expect((await land('whatsapp home', 2)).found).toEqual(['2:Home']);
});

test("prefers the phrase anywhere at a result's place, and else the longest word there", async () => {
  const slide = ['This is a link', 'A footnote', 'This is a footnote'].map((text) => ({
    text,
    place: page(1),
  }));
  const land = async (query) =>
    (await search(slide, { query, from: page(1), isIndexResult: true })).current.line.text;
  expect(await land('is a footnote')).toBe('is a footnote');
  expect(await land('footnote a this')).toBe('footnote');
});

test('finds an amount however it is grouped, and knows its column', async () => {
  const { current } = await search(pages('Rent\t\t1,250.50\tpaid'), { query: '1250' });
  expect(current).toMatchObject({ tabsBefore: 2, line: { before: 'Rent\t\t', text: '1,250' } });
});

test('keeps a bounded number of matches around the start, and still counts the earlier ones', async () => {
  const many = pages(...Array(300).fill('a '.repeat(100)));
  const { matches, skipped, first, hasMore, current } = await search(many, { query: 'a', from: page(201) });
  expect([skipped + first, current.place, hasMore]).toEqual([20_000, page(201), true]);
  expect(matches.length).toBeLessThanOrEqual(3 * MAX_MATCHES_EACH_WAY);
});

test('tells a document with no text from one with no match', async () => {
  expect((await search(pages(' \n'), { query: 'a' })).hasText).toBe(false);
});

test('marks the current match in each piece that it covers', async () => {
  const { current } = await search(pages('Total\tdue, total due'), { query: 'total due' });
  const { marksIn } = createHighlights('total due', 'phrase', current);
  expect(marksIn('Total', page(1))).toEqual([{ start: 0, end: 5, isCurrent: true }]);
  expect(marksIn('due, total due', page(1), 6)).toEqual([
    { start: 0, end: 3, isCurrent: true },
    { start: 5, end: 14, isCurrent: false },
  ]);
  expect(marksIn('Total', page(2))).toEqual([]);
});
