import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { bof, EOF, inCompoundFile, numberCell } from '@/testing/fixtures/xls';
import { budgetXlsx, buildXlsx, rowsXml } from '@/testing/fixtures/xlsx';
import { bootPhone } from '@/testing/phone';

import ExcelViewer from './excel-viewer';

const BROKEN = { name: 'Broken', xml: '<worksheet><sheetData><row>' };
const PATIENT = { timeout: 30_000 };

/** Returns the function through which the viewer hands a failure to its screen. */
function open(content, format = 'xlsx') {
  const path = bootPhone().put(`Download/Book.${format}`, content);
  const onFailure = jest.fn();
  render(<ExcelViewer path={path} format={format} onFailure={onFailure} />);
  return onFailure;
}

const find = (text) => screen.findByText(text, {}, PATIENT);

afterEach(() => jest.restoreAllMocks());

test('acceptance check 12: with no network, an XLSX file shows its grid', async () => {
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  open(budgetXlsx({ receipts: 1 }));
  await find('Household budget');
  for (const shown of ['A', '1', '$1,250.50', '2016-12-26', '42%'])
    expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(fetched).not.toHaveBeenCalled();
});

test('a tab shows its sheet, of which only the cells near the screen exist', async () => {
  open(budgetXlsx({ receipts: 200 }));
  fireEvent.press(await find('Receipts'));
  await find('r2c1');
  expect(screen.queryByText('r152c1')).toBeNull();

  fireEvent.scroll(screen.getByTestId('sheet-rows'), {
    nativeEvent: { contentOffset: { x: 0, y: 24 * 150 * Dimensions.get('window').fontScale } },
  });
  expect(await find('r152c1')).toBeOnTheScreen();
  expect(screen.getByText('Field 1')).toBeOnTheScreen();
  expect(screen.queryByText('r2c1')).toBeNull();
});

test("a screen reader's double tap opens a cell", async () => {
  open(Buffer.concat([bof(0x10, 0), numberCell(0, 0, 919876543210), EOF]), 'xls');
  fireEvent(await find('9.19877E+11'), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(screen.getByText('919876543210')).toBeOnTheScreen();
});

test('a damaged sheet says so, and the others stay readable', async () => {
  const onFailure = open(buildXlsx({ sheets: [BROKEN, { name: 'Sound', rows: rowsXml([['Kept']]) }] }));
  await find("This sheet can't be opened");
  fireEvent.press(screen.getByText('Sound'));
  expect(await find('Kept')).toBeOnTheScreen();
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  ['It is password-protected.', inCompoundFile('EncryptedPackage', new Uint8Array(64))],
  ['It is damaged or incomplete.', buildXlsx({ sheets: [BROKEN] })],
])('a workbook with nothing to show fails with the cause: %s', async (reason, content) => {
  const onFailure = open(content);
  await waitFor(() => expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason })), PATIENT);
});
