import { labelBody } from '@/lib/formats/slides/text-layout';

import { linesOf, tabColumns } from './paragraph-lines';

function paragraphOf(pieces, settings = {}) {
  const [base] = labelBody([''], { font: 'Arial', color: '#000000', size: 20 }).paragraphs;
  const runs = pieces.map(([text, size = 20]) => ({ ...base.runs[0], text, size }));
  return { ...base, align: 'left', runs, ...settings };
}

function columnsOf(text, settings, right = 600) {
  const paragraph = paragraphOf([[text]], settings);
  return tabColumns(linesOf(paragraph)[0], paragraph, [0, right], 1);
}

test('each line has its offset and its own height, an empty last line too', () => {
  expect(
    linesOf(
      paragraphOf(
        [
          ['Large\n', 40],
          ['small\n', 10],
        ],
        { lineHeight: 48 },
      ),
    ),
  ).toMatchObject([
    { start: 0, height: 48, runs: [{ text: 'Large' }] },
    { start: 6, height: 12, runs: [{ text: 'small' }] },
    { start: 12, height: 12, runs: [{ text: '' }] },
  ]);
});

test('tabs go to the set stops, then to the regular ones', () => {
  expect(columnsOf('Tea\t2\tcups', { tabStops: [{ position: 100, lead: 0 }] })).toMatchObject([
    { start: 0, width: 100 },
    { start: 4, width: 44 },
    { start: 6, runs: [{ text: 'cups' }] },
  ]);
});

test('a longer number starts sooner at a right tab', () => {
  const startOf = (text) => columnsOf(text, { tabStops: [{ position: 300, lead: 1 }] })[0].width;
  expect(300 - startOf('Total\t1000')).toBeCloseTo(4 * (300 - startOf('Total\t1')));
});

test('a line that would not fit is left to wrap', () => {
  expect(columnsOf('\tA sentence that only starts with a tab', {}, 200)).toBeNull();
});
