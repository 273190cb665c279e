import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openFile } from '@/services/open-file';
import { pdfViews } from '@/stand-in/modules/react-native-pdf';
import { systemWebView, webViewPages } from '@/stand-in/modules/react-native-webview';
import { useLibrary } from '@/stores/library';
import {
  dynamicFormPdf,
  missingPagePdf,
  numberedPdf,
  portfolioPdf,
  withPassword,
} from '@/testing/fixtures/viewed-pdfs';
import { bootPhone } from '@/testing/phone';
import { findRow, press, renderApp, settle } from '@/testing/render-app';

async function openPdf(bytes, target) {
  const path = bootPhone({ 'Download/e20927ce.pdf': bytes }).at('Download/e20927ce.pdf');
  await renderApp();
  act(() => openFile(path, target));
  return path;
}

async function find(query) {
  await press('Find');
  fireEvent.changeText(screen.getByLabelText('Find in this document'), query);
}

const LINES = { 2: 'Home cover', 5: 'Your insurance policy ends in May', 9: 'Renew the insurance early' };
const policyPdf = () =>
  numberedPdf(10, (page, number) => page.drawText(LINES[number] ?? '', { x: 50, y: 400, size: 12 }));

test('a search result opens at its page with the matching line, and the engine is freed afterwards', async () => {
  await openPdf(await policyPdf(), { place: { kind: 'page', page: 9 }, query: 'insurance' });
  expect(await screen.findByText('9 / 10')).toBeOnTheScreen();
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByTestId('find-line')).toHaveTextContent('Renew the insurance early');
  await press('Next match');
  expect(await screen.findByText('5 / 10')).toBeOnTheScreen();
  expect(screen.getByTestId('find-line')).toHaveTextContent('Your insurance policy ends in May');
  expect(pdfViews()).toMatchObject([{ page: 5, loads: 1 }]);
  await waitFor(() => expect(webViewPages().size).toBe(0));
});

test('Find works in a protected PDF', async () => {
  await openPdf(withPassword(await policyPdf(), 'sesame'));
  fireEvent.changeText(await screen.findByLabelText('Password'), 'sesame');
  await press('Unlock');
  await screen.findByText('1 / 10');
  await find('home cov');
  expect(await screen.findByText('2 / 10')).toBeOnTheScreen();
});

test('a PDF reopens at the page where it was left, also after a restart', async () => {
  await openPdf(await numberedPdf(300));
  await screen.findByText('1 / 300');
  act(() => pdfViews()[0].setPage(237));
  await press('Back');
  await settle();
  await renderApp();
  fireEvent.press(await findRow('e20927ce.pdf'));
  expect(await screen.findByText('237 / 300')).toBeOnTheScreen();
});

test('with an old WebView the pages show, and Find asks for the update', async () => {
  await openPdf(await policyPdf());
  systemWebView().userAgent = 'Mozilla/5.0 (Linux; Android 10; wv) Chrome/117.0.0.0 Mobile Safari/537.36';
  await find('insurance');
  expect(await screen.findByText(/Update Android System WebView/)).toBeOnTheScreen();
  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test('a PDF that the native view rejects for one page is drawn by pdf.js', async () => {
  await openPdf(await missingPagePdf());
  expect(await screen.findByLabelText('Page 2')).toBeOnTheScreen();
  expect(pdfViews()).toEqual([]);
  await find('page 2');
  expect(await screen.findByText(/^2 \/ \d$/)).toBeOnTheScreen();
});

test('an attached file opens, and its copy goes when the PDF is closed', async () => {
  await openPdf(await portfolioPdf({ 'policy.pdf': await numberedPdf(3), 'photo.jpg': 'x' }));
  await press('2 attached files');
  await press(/^policy\.pdf/);
  expect(await screen.findByText('1 / 3')).toBeOnTheScreen();
  const copy = pdfViews()[1].path;
  await press('Back');
  expect(fs.existsSync(copy)).toBe(true);
  await press('Back');
  await waitFor(() => expect(fs.existsSync(copy)).toBe(false));
});

test('a dynamic XFA form says that it needs another app', async () => {
  const path = await openPdf(await dynamicFormPdf());
  expect(await screen.findByText(/XFA form, which needs another app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share with another app' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(useLibrary.getState().catalog.orders.name).toMatchObject([
      { path, openError: expect.any(String) },
    ]),
  );
});
