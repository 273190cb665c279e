import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { bootPhone } from '@/testing/phone';
import { bof, EOF, inCompoundFile, numberCell } from '@/testing/fixtures/xls';
import { budgetXlsx, buildXlsx } from '@/testing/fixtures/xlsx';
import { findRow, press, renderApp } from '@/testing/render-app';

async function open(name, content) {
  bootPhone({ [`Download/${name}`]: content });
  await renderApp();
  fireEvent.press(await findRow(name));
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 12: with no network, an XLSX file shows its grid and no ad area', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await open('Budget.XlsX', budgetXlsx());
  await screen.findByText('Household budget');
  for (const shown of ['A', '1', '$1,250.50', '2016-12-26', '42%'])
    expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Advertisement', { includeHiddenElements: true })).toBeNull();
  expect(fetched).not.toHaveBeenCalled();
});

test('a tab shows its sheet, of which only the cells near the screen exist', async () => {
  await open('Budget.xlsx', budgetXlsx());
  await press('Receipts', 'tab');
  await screen.findByText('r2c1');
  expect(screen.queryByText('r1502c1')).toBeNull();

  fireEvent.scroll(screen.getByTestId('sheet-rows'), {
    nativeEvent: { contentOffset: { x: 0, y: 24 * 1500 * Dimensions.get('window').fontScale } },
  });
  expect(await screen.findByText('r1502c1')).toBeOnTheScreen();
  expect(screen.getByText('Field 1')).toBeOnTheScreen();
  expect(screen.queryByText('r2c1')).toBeNull();
});

test('an XLS export without a compound file around it opens', async () => {
  await open('Statement.xls', Buffer.concat([bof(0x10, 0), numberCell(0, 0, 1234.5), EOF]));
  expect(await screen.findByText('1234.5')).toBeOnTheScreen();
});

test.each([
  ['It is password-protected.', inCompoundFile('EncryptedPackage', new Uint8Array(64))],
  ['It is damaged or incomplete.', buildXlsx({ sheets: [{ xml: '<worksheet><sheetData><row>' }] })],
])('a workbook that cannot be shown says why: %s', async (cause, content) => {
  await open('Accounts.xlsx', content);
  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
});
