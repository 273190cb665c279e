import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { passwordInUse } from '@/components/pdf/passwords';
import { pdfViews } from '@/stand-in/modules/react-native-pdf';
import { useLibrary } from '@/stores/library';
import { numberedPdf, withPassword } from '@/testing/fixtures/viewed-pdfs';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp } from '@/testing/render-app';

async function openPdf(name, bytes) {
  const phone = bootPhone({ [`Download/${name}`]: bytes });
  await renderApp();
  fireEvent.press(await findRow(name));
  return phone.at(`Download/${name}`);
}

async function typePassword(password) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await press('Unlock');
}

test('acceptance check 5: zoom is capped at 500%, and the indicator shows "n / 10"', async () => {
  const path = await openPdf('Ten.pdf', await numberedPdf(10));
  expect(await screen.findByText('1 / 10')).toBeOnTheScreen();
  const [view] = pdfViews();
  act(() => view.pinch(0.01));
  expect(view.zoom).toBe(0.5);
  act(() => view.pinch(100));

  await press(/Go to page/);
  fireEvent.changeText(screen.getByLabelText('Page number'), '7');
  await press('Go');
  expect(await screen.findByText('7 / 10')).toBeOnTheScreen();
  // A second load would have reset the zoom.
  expect(view).toMatchObject({ zoom: 5, page: 7, loads: 1 });
  await waitFor(() => expect(useLibrary.getState().userData.get(path).pageCount).toBe(10));
});

test.each(['Invoice #3 100%.pdf', 'a%20b.pdf', 'Notes 10:30.pdf'])('opens %s', async (name) => {
  const path = await openPdf(name, await numberedPdf(2));
  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  const read = pdfViews()[0].path;
  await press('Back');
  await waitFor(() => expect(fs.existsSync(read)).toBe(read === path));
});

test('asks for the password, and forgets it on leaving', async () => {
  const path = await openPdf('Payslip.pdf', withPassword(await numberedPdf(2), 'sesame'));
  await typePassword('guess');
  expect(await screen.findByText('Wrong password. 2 tries left.')).toBeOnTheScreen();
  await typePassword('sesame');
  expect(await screen.findByText('1 / 2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Password')).toBeNull();
  await press('Back');
  await waitFor(() => expect(passwordInUse(path)).toBeUndefined());
});

test('shows an error after three wrong passwords', async () => {
  await openPdf('Payslip.pdf', withPassword(await numberedPdf(2), 'sesame'));
  for (const answer of [/2 tries left/, /1 try left/, 'The password was wrong 3 times.']) {
    await typePassword('guess');
    expect(await screen.findByText(answer)).toBeOnTheScreen();
  }
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test("says that a damaged PDF can't be opened", async () => {
  await openPdf('Broken.pdf', '%PDF-1.7\nand then nothing');
  expect(await screen.findByText('It is damaged or incomplete.')).toBeOnTheScreen();
});
