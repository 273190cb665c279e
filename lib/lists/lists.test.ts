import fc from 'fast-check';

import { toDocument } from '@/lib/catalog/document';

import { datedItems } from './list-items';
import { everySelected, isSelected, selectAll, selectedPaths, selectNone, toggleSelected } from './selection';

const documentOf = (name, fields) =>
  toDocument({ path: `/${name}.pdf`, sizeBytes: 1, modifiedAt: 0, content: null, foundIn: 0, ...fields });

test('after any taps, a selection agrees with a plain set', () => {
  const documents = [1, 2, 4, 8, 16].map((sizeBytes) => documentOf(sizeBytes, { sizeBytes }));
  const taps = fc.array(fc.constantFrom('all', 'none', ...documents));
  fc.assert(
    fc.property(taps, (steps) => {
      let selection = selectNone(documents);
      let plain = new Set();
      for (const step of steps) {
        if (step === 'all') [selection, plain] = [selectAll(documents), new Set(documents)];
        else if (step === 'none') [selection, plain] = [selectNone(documents), new Set()];
        else {
          selection = toggleSelected(selection, step);
          if (!plain.delete(step)) plain.add(step);
        }
      }
      const chosen = documents.filter((document) => plain.has(document));
      const isSmall = ({ sizeBytes }) => sizeBytes < 8;
      expect(documents.filter(({ path }) => isSelected(selection, path))).toEqual(chosen);
      expect(selectedPaths(selection).sort()).toEqual(chosen.map(({ path }) => path).sort());
      expect(selection.count).toBe(chosen.length);
      expect(selection.sizeBytes).toBe(chosen.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
      expect(everySelected(selection, isSmall)).toBe(chosen.every(isSmall));
    }),
    { seed: 14 },
  );
});

test('date headings part today and yesterday from the rest of their month, in both directions', () => {
  const now = new Date(2027, 0, 10, 9);
  const days = [
    [0, 20],
    [0, 10, 23],
    [0, 10],
    [0, 9],
    [0, 8, 23],
    [0, 1],
    [-1, 31, 23],
  ];
  const documents = days.map((day, at) => documentOf(at, { modifiedAt: new Date(2027, ...day).getTime() }));
  const itemsOf = (sorted) => datedItems(sorted, 'modified', new Map(), now);
  const outline = (sorted) =>
    itemsOf(sorted)
      .map(({ label }) => label?.() ?? '-')
      .join(' ');

  expect(outline(documents)).toBe('January 2027 - Today - - Yesterday - January 2027 - - December 2026 -');
  expect(outline([...documents].reverse())).toBe(
    'December 2026 - January 2027 - - Yesterday - Today - - January 2027 -',
  );
  expect(new Set(itemsOf(documents).map(({ key }) => key)).size).toBe(itemsOf(documents).length);
});
