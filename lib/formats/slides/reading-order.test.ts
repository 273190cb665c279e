import * as fc from 'fast-check';

import { deckText } from '@/testing/deck-text';
import { buildPptx, shape, title } from '@/testing/fixtures/decks';

import { plainFrame } from './frames';
import { readSlides } from './read-slides';
import { readingOrder } from './reading-order';

const at = (text, x, y, width = 400, height = 60) => shape({ box: [x, y, width, height], text });
const orderOf = async (...shapes) =>
  (await deckText(await readSlides(buildPptx([shapes.join('')]), 'pptx'))).split('\n').join(' ');

test('each heading is followed by its own column, whatever order they were added in', async () => {
  const columns = [
    at('Losers', 500, 200),
    at('Savers', 500, 280),
    at('Borrowers', 40, 280),
    at('Winners', 40, 200),
  ];
  const across = [at('Summary', 40, 400, 860), at('Intro', 40, 120, 860)];
  const number = shape({ role: 'type="sldNum"', box: [0, 0, 20, 20], text: '7' });
  expect(await orderOf(number, ...across, ...columns, title('Inflation'))).toBe(
    'Inflation Intro Winners Borrowers Losers Savers Summary 7',
  );
});

test('boxes that overlap a little are still columns', async () => {
  expect(await orderOf(at('B', 420, 100), at('D', 420, 200), at('A', 40, 110), at('C', 40, 200))).toBe(
    'A C B D',
  );
});

test('every box is read exactly once', () => {
  const side = fc.integer({ min: 0, max: 300 });
  const box = fc.record({ x: side, y: side, width: side, height: side });
  fc.assert(
    fc.property(fc.array(box, { maxLength: 250, size: 'max' }), (boxes) => {
      const items = boxes.map((place, id) => ({
        kind: 'text',
        role: 'body',
        id,
        frame: { ...plainFrame(0, 0), ...place },
      }));
      const ids = readingOrder({ items }).map(({ id }) => id);
      expect(ids.sort((a, b) => a - b)).toEqual(items.map(({ id }) => id));
    }),
    { seed: 7, numRuns: 60 },
  );
});
