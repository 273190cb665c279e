import { Pacer } from '@/lib/utils/pacer';
import { docx, paragraph } from '@/testing/fixtures/word-docx';

import { sum } from './column-widths';
import { readWord } from './read-word';
import { blockText } from './reading-order';
import { fitTabColumns, withTabColumns } from './tab-columns';

const stops = (...positions) =>
  `<w:tabs>${positions.map(([at, kind = 'left', leader = 'none']) => `<w:tab w:val="${kind}" w:leader="${leader}" w:pos="${at * 20}"/>`).join('')}</w:tabs>`;

async function shown(lines, format = '') {
  const bytes = docx(
    lines.map((line) => paragraph(line, format).replace(/\n/g, '</w:t><w:br/><w:t>')).join(''),
  );
  return withTabColumns((await readWord(bytes, 'docx', { pacer: new Pacer() })).sections[0].blocks);
}

const gridOf = ({ table }) =>
  table.rows.map(({ cells }) =>
    cells.map(({ column, blocks }) => `${column}:${blockText(blocks[0])}`).join(' '),
  );

test('lines with the same stops share columns, also around a line without tabs', async () => {
  const [first] = await shown(
    ['Bill to\tShip to', 'Ann Lee\tDepot 4\nYork\tLeeds', 'UK', '\tGate B'],
    stops([250]),
  );
  expect(gridOf(first)).toEqual(['0:Bill to 1:Ship to', '0:Ann Lee 1:Depot 4', '0:York 1:Leeds', '1:Gate B']);
});

test('a debit and a credit stay in their own columns, with no heading to tell them apart', async () => {
  const [first] = await shown(['Bakery\t4.50', 'Refund\t\t20.00'], stops([300, 'right'], [400, 'decimal']));
  expect(gridOf(first)).toEqual(['0:Bakery 1:4.50', '0:Refund 2:20.00']);
  expect(first.table.rows[0].cells[1].blocks[0].layout.align).toBe('right');
});

test('columns typed with as many default tabs as it took line up', async () => {
  const [first] = await shown(['To:\t\t\t\tAnn', 'Date of delivery:\t\t4 May', 'Reference:\t\t\tAB-12']);
  expect(gridOf(first)).toEqual(['0:To: 1:Ann', '0:Date of delivery: 1:4 May', '0:Reference: 1:AB-12']);
});

test.each([
  ['an indent', '\tIt was a dark night.', ''],
  ['a line of a table of contents', 'Introduction\t3', stops([400, 'right', 'dot'])],
  ['prose with a stray tab', `${'Many words follow. '.repeat(10)}\tAnd more.`, ''],
])('%s stays a paragraph', async (_, line, format) => {
  expect(await shown([line], format)).toMatchObject([{ kind: 'paragraph' }]);
});

test('a short label stays on one line while the long text beside it wraps', async () => {
  const [{ table }] = await shown([`Date of birth:\t${'word '.repeat(80)}`], stops([100]));
  const widths = fitTabColumns(table, 270);
  expect(widths[0]).toBe(table.unwrappedPt[0]);
  expect(sum(widths)).toBeLessThanOrEqual(270);
});
