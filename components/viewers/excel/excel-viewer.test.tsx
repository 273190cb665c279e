import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { openFile } from '@/services/open-file';
import { EXPORTS, statementRows } from '@/testing/fixtures/excel-exports';
import { bof, EOF, inCompoundFile, numberCell } from '@/testing/fixtures/xls';
import { budgetXlsx, buildXlsx, rowsXml } from '@/testing/fixtures/xlsx';
import { bootPhone } from '@/testing/phone';
import { press, renderApp, settle } from '@/testing/render-app';

const BROKEN = { name: 'Broken', xml: '<worksheet><sheetData><row>' };
const ROW_HEIGHT = 24 * Dimensions.get('window').fontScale;

async function open(content, format = 'xlsx', target = {}) {
  const path = bootPhone().put(`Download/Book.${format}`, content);
  await renderApp();
  await act(async () => openFile(path, target));
  return path;
}

const find = (text) => screen.findByText(text);
const scrollToRow = (row) =>
  fireEvent.scroll(screen.getByTestId('sheet-rows'), {
    nativeEvent: { contentOffset: { x: 0, y: ROW_HEIGHT * row } },
  });
const lastScrollDown = () => ScrollView.prototype.scrollTo.mock.calls.findLast(([to]) => 'y' in to)[0].y;

afterEach(() => jest.restoreAllMocks());

test('acceptance check 12: with no network, an XLSX file shows its grid', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await open(budgetXlsx({ receipts: 1 }));
  await find('Household budget');
  for (const shown of ['A', '1', '$1,250.50', '2016-12-26', '42%'])
    expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(fetched).not.toHaveBeenCalled();
});

test('a tab shows its sheet, of which only the cells near the screen exist', async () => {
  await open(budgetXlsx({ receipts: 200 }));
  fireEvent.press(await find('Receipts'));
  await find('r2c1');
  expect(screen.queryByText('r152c1')).toBeNull();

  scrollToRow(150);
  expect(await find('r152c1')).toBeOnTheScreen();
  expect(screen.getByText('Field 1')).toBeOnTheScreen();
  expect(screen.queryByText('r2c1')).toBeNull();
});

test("a screen reader's double tap opens a cell", async () => {
  await open(Buffer.concat([bof(0x10, 0), numberCell(0, 0, 919876543210), EOF]), 'xls');
  fireEvent(await find('9.19877E+11'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(screen.getByText('919876543210')).toBeOnTheScreen();
});

test('a damaged sheet says so, and the others stay readable', async () => {
  await open(buildXlsx({ sheets: [BROKEN, { name: 'Sound', rows: rowsXml([['Kept']]) }] }));
  await find("This sheet can't be opened");
  fireEvent.press(screen.getByText('Sound'));
  expect(await find('Kept')).toBeOnTheScreen();
});

test.each([
  ['It is password-protected.', inCompoundFile('EncryptedPackage', new Uint8Array(64))],
  ['It is damaged or incomplete.', buildXlsx({ sheets: [BROKEN] })],
])('a workbook with nothing to show fails with the cause: %s', async (reason, content) => {
  await open(content);
  expect(await find("This file can't be opened")).toBeOnTheScreen();
  expect(screen.getByText(reason, { exact: false })).toBeOnTheScreen();
});

test("a bank's web page named .xls opens as a sheet", async () => {
  await open(EXPORTS.HTML(statementRows(2)), 'xls');
  expect(await find('4000123456789000001')).toBeOnTheScreen();
});

test('a search result opens at its sheet and cell, with the match marked', async () => {
  const place = { kind: 'cell', sheet: 1, sheetName: 'Receipts', row: 179, column: 0 };
  await open(budgetXlsx({ receipts: 200 }), 'xlsx', { place, query: 'r180c25' });
  expect(await screen.findByTestId('find-current-match')).toHaveTextContent('r180c25');
  expect(screen.getByText('r180c26')).toBeOnTheScreen();
  expect(lastScrollDown()).toBe(176 * ROW_HEIGHT);
});

test('a search result near the top leaves the headings in sight, and a barcode is found by its digits', async () => {
  const rows = rowsXml([
    ['Item', 'Barcode'],
    ['Tea', 1],
    ['Rice', 5012345678900],
  ]);
  const place = { kind: 'cell', sheet: 0, sheetName: 'Sheet1', row: 2, column: 1 };
  ScrollView.prototype.scrollTo.mockClear();
  await open(buildXlsx({ sheets: [{ rows }] }), 'xlsx', { place, query: '5012345678900' });
  expect(await screen.findByTestId('find-current-match')).toHaveTextContent('5012345678900');
  expect(ScrollView.prototype.scrollTo.mock.calls.filter(([{ x, y }]) => x > 0 || y > 0)).toEqual([]);
});

test('Find goes across sheets, and shows a match that its cell cuts off', async () => {
  const sheets = [
    { name: 'May', rows: rowsXml([['Tea', 1]]) },
    { name: 'June', rows: rowsXml([['Bread, milk, eggs, flour and green tea for the office', 2]]) },
    { name: 'Tea room', rows: rowsXml([[3]]) },
  ];
  await open(buildXlsx({ sheets }));
  await press('Find');
  fireEvent.changeText(await screen.findByLabelText('Find in this document'), 'tea');
  await find('1 of 3');
  expect(await screen.findByTestId('find-current-match')).toHaveTextContent('Tea');
  expect(screen.queryByTestId('match-bar')).toBeNull();

  await press('Next match');
  const bar = await screen.findByTestId('match-bar');
  expect(bar).toHaveTextContent(/^A1.*green tea for the office$/);
  expect(within(bar).getByTestId('find-current-match')).toHaveTextContent('tea');

  await press('Next match');
  const tab = await screen.findByRole('tab', { name: 'Tea room', selected: true });
  expect(within(tab).getByTestId('find-current-match')).toBeOnTheScreen();
});

test('the place holds through zoom, a change of sheet and a restart', async () => {
  const path = await open(budgetXlsx({ receipts: 200 }));
  await press('Receipts', 'tab');
  await find('r2c1');
  scrollToRow(150);
  await press('Zoom in');
  expect(lastScrollDown()).toBeCloseTo(150 * ROW_HEIGHT * 1.25);

  await press('Budget', 'tab');
  await find('Household budget');
  await press('Receipts', 'tab');
  expect(await find('r152c1')).toBeOnTheScreen();

  await press('Back');
  await settle();
  await renderApp();
  await act(async () => openFile(path));
  expect(await find('r152c1')).toBeOnTheScreen();
  expect(lastScrollDown()).toBeCloseTo(150 * ROW_HEIGHT);
});
