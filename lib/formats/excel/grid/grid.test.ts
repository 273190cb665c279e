import { Pacer } from '@/lib/utils/pacer';

import { PLAIN_STYLE } from '../model';
import { SheetBuilder } from '../sheet-builder';
import { Axis } from './axis';
import { mergeBoxes, noteBoxes, rowBoxes } from './boxes';
import { layOut, withFrozenColumnsFitted } from './grid';
import { axisWindow } from './window';

const LONG = 'A sentence that is a good deal longer than one cell';
const COLUMN = 84;

function gridOf(cells, arrange = (_sheet) => {}) {
  const sheet = new SheetBuilder(false);
  sheet.setDefaultColumnWidth(10);
  for (const [row, column, value, style] of cells)
    sheet.setCell(row, column, value, { ...PLAIN_STYLE, ...style });
  arrange(sheet);
  return layOut(sheet.build(), new Pacer());
}
const textsOf = (grid, span = [0, 9]) => rowBoxes(grid, 0, span).texts;

test('an axis finds what is on screen and passes over what is hidden', async () => {
  const axis = await Axis.measure(1000, (index) => (index >= 2 && index < 990 ? 0 : 10), new Pacer());
  expect(axis.shown(axis.between(15, 35))).toEqual([1, 990, 991]);
  expect(axis.shown(axis.between(500, 600))).toEqual([]);
  expect(axis.at(990.5)).toBe(25);
});

test('only a screenful of a million rows is drawn, wherever it is', async () => {
  const { rows } = await gridOf([[1_048_575, 0, 'last']]);
  const [first, last] = axisWindow(rows, 0, { length: 800, step: 200_000, zoom: 1 }).drawn;
  expect(first).toBeLessThanOrEqual(800_000);
  expect(last).toBeGreaterThanOrEqual(800_000 + 800 / 24);
  expect(last - first).toBeLessThan(70);
});

test("the sheet's frozen columns stay only while they leave room to scroll", async () => {
  const { columns } = await gridOf([]);
  const viewport = { length: 412, step: 0, zoom: 1 };
  expect(axisWindow(columns, 1, viewport)).toMatchObject({
    frozen: [0, 0],
    frozenLength: COLUMN,
    drawn: [1, expect.any(Number)],
  });
  expect(axisWindow(columns, 4, viewport).frozenLength).toBe(0);
});

test.each([
  [[20], [144]],
  [
    [5, 40],
    [42, 102],
  ],
  [
    [20, 20, 20, 20],
    [72, 72],
  ],
])('frozen columns of %j digits are narrowed to %j dp on a small phone', async (digits, widths) => {
  const wide = await gridOf([], (sheet) => {
    digits.forEach((width, column) => sheet.setColumnWidths(column, column, width));
    sheet.view.frozenColumns = digits.length;
  });
  const { columns, frozenColumns } = withFrozenColumnsFitted(wide, 360);
  const { frozen } = axisWindow(columns, frozenColumns, { length: 360, step: 0, zoom: 1 });
  expect(columns.shown(frozen).map((column) => columns.size(column))).toEqual(widths);
  expect(withFrozenColumnsFitted(wide, 1800)).toBe(wide);
});

test.each([90, -90, 45])(
  'a heading turned by %i degrees is whole, and its row grows to hold it',
  async (rotation) => {
    const grid = await gridOf([[0, 0, 'Monday morning', { rotation }]], (sheet) =>
      sheet.setColumnWidths(0, 0, 3),
    );
    const [{ text, fontSize, turned }] = textsOf(grid);
    expect({ text, fontSize, degrees: turned.degrees }).toEqual({
      text: 'Monday morning',
      fontSize: expect.closeTo(14.67),
      degrees: rotation,
    });
    expect(turned.frame.width).toBeGreaterThan(100);
    expect(grid.rows.size(0)).toBeGreaterThan(
      turned.frame.width * Math.abs(Math.sin((rotation * Math.PI) / 180)),
    );
  },
);

test('text spills over empty cells, up to the next value', async () => {
  expect(
    textsOf(
      await gridOf([
        [0, 0, LONG],
        [0, 2, 1],
      ]),
    )[0].frame,
  ).toMatchObject({ left: 0, width: 2 * COLUMN });
  expect(
    textsOf(
      await gridOf([
        [0, 0, 1],
        [0, 3, LONG, { align: 'right' }],
      ]),
    )[1].frame,
  ).toMatchObject({ left: COLUMN, width: 3 * COLUMN });
});

test('text that spills in from a column out of sight is still drawn', async () => {
  expect(textsOf(await gridOf([[0, 0, LONG]]), [2, 5]).map(({ text }) => text)).toEqual([LONG]);
  expect(textsOf(await gridOf([[0, 0, 'Short']]), [2, 5])).toEqual([]);
});

test('a number that does not fit gets smaller digits and stays in its cell', async () => {
  const [wide, narrow] = textsOf(
    await gridOf([
      [0, 0, 1234567890.12, { numberFormat: '#,##0.00' }],
      [0, 5, 1],
    ]),
  );
  expect(wide).toMatchObject({ text: '1,234,567,890.12', align: 'right', frame: { width: COLUMN } });
  expect(wide.fontSize).toBeLessThan(narrow.fontSize * 0.7);
});

test('a merged cell is drawn once, over its whole range, also when its first cell is out of sight', async () => {
  const merge = { top: 0, left: 0, bottom: 99, right: 2 };
  const grid = await gridOf(
    [
      [0, 0, 'Title'],
      [0, 1, 'covered'],
    ],
    (sheet) => sheet.addMerge(merge),
  );
  expect(textsOf(grid)).toEqual([]);
  expect(grid.merges.across([90, 91], [2, 6])).toEqual([merge]);
  expect(mergeBoxes(grid, merge).text).toMatchObject({
    text: 'Title',
    frame: { width: 3 * COLUMN, height: 2400 },
  });
});

test('a row grows to fit wrapped text, unless its height was set', async () => {
  const cells = [0, 1].map((row) => [row, 0, LONG, { wrap: true }]);
  const grid = await gridOf(cells, (sheet) => sheet.setRowHeight(1, 15, true));
  expect(textsOf(grid)[0].lines).toBeGreaterThanOrEqual(5);
  expect(grid.rows.size(1)).toBe(24);
});

test('a note is marked on its own cell, whether that is empty, merged or spills over', async () => {
  const grid = await gridOf([[0, 0, LONG]], (sheet) => {
    sheet.addMerge({ top: 2, left: 0, bottom: 2, right: 1 });
    for (const [row, column] of [
      [0, 0],
      [1, 1],
      [2, 0],
    ])
      sheet.addNote({ row, column, text: 'Check' });
  });
  expect(textsOf(grid)[0].frame.width).toBeGreaterThan(3 * COLUMN);
  expect(noteBoxes(grid, [0, 1, 2], [0, 9]).map(({ frame }) => frame.left + frame.width)).toEqual([
    COLUMN,
    2 * COLUMN,
    2 * COLUMN,
  ]);
});
