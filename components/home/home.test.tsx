import { screen } from '@testing-library/react-native';

import { PACKAGE_NAME } from '@/stand-in/device';
import { openWith, provide, systemScreens } from '@/stand-in/system-screens';
import { filesAt } from '@/testing/fixtures/small-documents';
import { numberedPdf } from '@/testing/fixtures/viewed-pdfs';
import { docx, paragraph } from '@/testing/fixtures/word-docx';
import { bootPhone } from '@/testing/phone';
import { listedNames, press, renderApp, returnToForeground, settle } from '@/testing/render-app';

test('acceptance check 1: first launch', async () => {
  bootPhone(filesAt('Download/a.pdf', 'Download/b.pdf', 'card/c.pdf', 'Documents/d.docx', 'e.docx'), {
    storageGranted: false,
  });
  await renderApp();
  await press('Allow access');
  await screen.findByText('a.pdf');
  await settle();
  expect(listedNames().sort()).toEqual(['a.pdf', 'b.pdf', 'c.pdf', 'd.docx', 'e.docx']);
  await press('By type', 'tab');
  expect(await screen.findByText('PDF (3)')).toBeVisible();
  expect(screen.getByText('Word (2)')).toBeVisible();
});

test('acceptance check 11: refused permission', async () => {
  const { at } = bootPhone({ 'Download/a.pdf': await numberedPdf(3) }, { storageGranted: false });
  systemScreens().storageAnswer = 'denied';
  systemScreens().nextPick = [provide('content://documents/1', at('Download/a.pdf'), 'a.pdf')];
  await renderApp();
  await press('Allow access');
  expect(await screen.findByText('Limited mode')).toBeVisible();
  expect(systemScreens().openedPages).toMatchObject([{ data: `package:${PACKAGE_NAME}` }]);
  await press('Pick a file');
  expect(await screen.findByText('1 / 3')).toBeVisible();
});

test('Android 10 asks for the storage permissions', async () => {
  bootPhone(filesAt('a.pdf'), { storageGranted: false, apiLevel: 29 });
  await renderApp();
  await press('Allow access');
  expect(await screen.findByText('a.pdf')).toBeVisible();
  expect(systemScreens().openedPages).toEqual([]);
});

test('a device with no all-files page offers Limited mode', async () => {
  bootPhone({}, { storageGranted: false });
  systemScreens().settingsPages.clear();
  await renderApp();
  await press('Allow access');
  expect(await screen.findByText('Limited mode')).toBeVisible();
});

test('returning to the app scans again, and brings the gate back if access has gone', async () => {
  const { put, device } = bootPhone(filesAt('a.pdf'));
  await renderApp();
  put('b.txt', 'B');
  await returnToForeground();
  expect(await screen.findByText('b.txt')).toBeVisible();
  device.storageGranted = false;
  await returnToForeground();
  expect(await screen.findByText('Find every document')).toBeVisible();
});

test('"open with" opens a nameless file on a cold start, and another on a warm one', async () => {
  const { at } = bootPhone({ '.mail/1': docx(paragraph('First letter')), '.mail/2': '' });
  openWith(provide('content://x/42', at('.mail/1')));
  await renderApp();
  expect(await screen.findByText('First letter')).toBeVisible();
  openWith(provide('content://x/43', at('.mail/2'), 'empty.pdf'));
  expect(await screen.findByText(/It is empty/)).toBeVisible();
});
