// The spec's acceptance checks that no feature's own test takes through the real routes.
import fs from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { filesAt } from './fixtures/small-documents';
import { numberedPdf } from './fixtures/tool-pdfs';
import { budgetXlsx } from './fixtures/xlsx';
import { pageTexts } from './pdf-checks';
import { bootPhone } from './phone';
import { findRow, listedNames, press, renderApp, settle } from './render-app';

test('acceptance check 2: a starred PDF is under Favorites after a restart, and one tap opens it', async () => {
  bootPhone({ 'card/a%20b #1 📎.pdf': await numberedPdf('A', 2), ...filesAt('b.pdf') });
  await renderApp();
  await press('Add a%20b #1 📎.pdf to favorites');
  await settle();

  await renderApp();
  await press('Favorites', 'tab');
  await waitFor(() => expect(listedNames()).toEqual(['a%20b #1 📎.pdf']));
  fireEvent.press(await findRow('a%20b #1 📎.pdf'));
  expect(await screen.findByText('1 / 2')).toBeVisible();
});

test('acceptance check 3: sorted by access time, the opened file is first', async () => {
  bootPhone({ 'a.txt': 'A', 'b.txt': 'Opened text', 'c.txt': 'C' });
  await renderApp();
  fireEvent.press(await findRow('b.txt'));
  await screen.findByText('Opened text');
  await press('Back');
  await press(/^Sort: /);
  await press('Last opened', 'radio');
  await screen.findByRole('radio', { name: 'Newest first', checked: true });
  await press('Done');
  await waitFor(() => expect(listedNames()).toEqual(['b.txt', 'a.txt', 'c.txt']));
});

test('acceptance check 4: "a/b" is refused as a name, and the file is unchanged', async () => {
  const { at, internal } = bootPhone(filesAt('report.docx'));
  const content = fs.readFileSync(at('report.docx'));
  await renderApp();
  fireEvent(await findRow('report.docx'), 'longPress');
  await press('Rename');
  fireEvent.changeText(await screen.findByLabelText('New name'), 'a/b');
  await press('Rename');
  expect(await screen.findByText(/can't contain these characters/)).toBeVisible();
  expect(fs.readdirSync(internal)).toEqual(['report.docx']);

  fireEvent.changeText(screen.getByLabelText('New name'), 'Report');
  await press('Rename');
  await findRow('Report.docx');
  await waitFor(() => expect(fs.readdirSync(internal)).toEqual(['Report.docx']));
  expect(fs.readFileSync(at('Report.docx'))).toEqual(content);
});

test('acceptance check 7: a split by "2-4" has 3 pages, and "4-9" is rejected', async () => {
  const { at } = bootPhone({ 'five.pdf': await numberedPdf('A', 5) });
  await renderApp();
  for (const name of ['Tools', /^Split/, /Choose a PDF/]) await press(name);
  fireEvent.press(await findRow('five.pdf'));
  fireEvent.changeText(await screen.findByLabelText('Page ranges'), '4-9');
  expect(await screen.findByText('There is no page 9. This PDF has 5 pages.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Split PDF' })).toBeDisabled();

  fireEvent.changeText(screen.getByLabelText('Page ranges'), '2-4');
  await press('Split PDF');
  await screen.findByText('1 file ready');
  const outputs = fs.readdirSync(at('Documents/Converted'));
  expect(outputs.map((name) => pageTexts(at(`Documents/Converted/${name}`)))).toEqual([
    ['Apage2', 'Apage3', 'Apage4'],
  ]);
});

test('acceptance check 12: offline, an XLSX file opens from Home, and neither has an ad area', async () => {
  const adArea = () => screen.queryByLabelText('Advertisement', { includeHiddenElements: true });
  const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  bootPhone({ 'Download/Budget.xlsx': budgetXlsx({ receipts: 1 }) });
  await renderApp();
  const row = await findRow('Budget.xlsx');
  expect(adArea()).toBeNull();
  fireEvent.press(row);
  expect(await screen.findByText('$1,250.50')).toBeOnTheScreen();
  expect(adArea()).toBeNull();
  expect(fetched).not.toHaveBeenCalled();
  fetched.mockRestore();
});
