import fc from 'fast-check';

import { FOUND_AS_TYPED, NOT_FOUND } from '@/testing/fixtures/searches';

import { createMatcher } from './match';

const marked = (text, spans) => spans.map(({ start, end }) => text.slice(start, end));

test.each(FOUND_AS_TYPED)('in %j, %j highlights %j', (text, query, highlighted) => {
  expect(marked(text, createMatcher(query).spansIn(text))).toEqual(highlighted);
});

test.each(NOT_FOUND)('%j does not hold %j', (text, query) => {
  expect(createMatcher(query).phraseSpansIn(text)).toEqual([]);
});

test('a phrase is found only where its words stand side by side', () => {
  const text = 'Policy for the home. Home\npolicy 12.';
  expect(marked(text, createMatcher('home pol').phraseSpansIn(text))).toEqual(['Home\npolicy']);
});

test('any word of any text is found in it, at spans that are in order and inside it', () => {
  const word = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.nat(), (words, pick) => {
      const text = words.join(' ');
      const matcher = createMatcher(words[pick % words.length]);
      const edges = matcher.spansIn(text).flatMap(({ start, end }) => [start, end]);
      expect(edges.length > 0).toBe(matcher.wordCount > 0);
      expect([0, ...edges, text.length]).toEqual([0, ...edges, text.length].sort((a, b) => a - b));
    }),
    { seed: 13, numRuns: 500 },
  );
});
