import { chosenPages, parseRanges, rangeText } from './ranges';

test.each([
  '1-3,5',
  ' 1 - 3 , 5 ',
  '1–3, 5',
  '1—3,5,',
  '1−3;5',
  '1\u00a0‑\u00a03,5',
  '１－３，５',
  '١-٣،٥',
  '\u200e01-03,5',
])('reads %j', (typed) => {
  expect(parseRanges(typed, 5).map(rangeText)).toEqual(['1-3', '5']);
});

test.each([
  ['4-9', 'There is no page 9. This PDF has 5 pages.'],
  ['0-2', 'Pages count from 1.'],
  ['4-2', '4-2 runs backwards. Write 2-4.'],
  [' , ', 'Type the pages'],
  ['1 2', '"1 2" is not a page or a range'],
  ['1-2-3', 'is not a page or a range'],
  ['2-', 'is not a page or a range'],
  ['1.5', 'is not a page or a range'],
])('refuses %j', (typed, message) => {
  expect(() => parseRanges(typed, 5)).toThrow(message);
});

test('chooses each page once', () => {
  expect([chosenPages('4,1-4', 5), chosenPages(undefined, 2)]).toEqual([
    [4, 1, 2, 3],
    [1, 2],
  ]);
});
