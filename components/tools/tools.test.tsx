import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { router } from 'expo-router';

import { readJpeg } from '@/lib/pdf/images/jpeg';
import { cameraAndGallery } from '@/stand-in/pictures';
import { provide, systemScreens } from '@/stand-in/system-screens';
import { useLibrary } from '@/stores/library';
import { quartered, quartersOf, UPRIGHT } from '@/testing/fixtures/pictures';
import { numberedPdf } from '@/testing/fixtures/tool-pdfs';
import { longDocx } from '@/testing/fixtures/word-docx';
import { encrypted, pageTexts } from '@/testing/pdf-checks';
import { bootPhone } from '@/testing/phone';
import { press, renderApp } from '@/testing/render-app';

async function openAt(href) {
  await renderApp();
  act(() => router.push(href));
}

async function pressWhenEnabled(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await press(name);
}

/** Runs the tool, and gives the path of the one file in the output folder. */
async function run(phone, label) {
  await pressWhenEnabled(label);
  await screen.findByText('1 file ready');
  const names = fs.readdirSync(phone.at('Documents/Converted'));
  expect(names).toHaveLength(1);
  return phone.at(`Documents/Converted/${names[0]}`);
}

test('acceptance check 6: PDFs from the system picker are merged, and Share opens the sheet', async () => {
  const phone = bootPhone({ 'a.pdf': await numberedPdf('A', 3), 'b.pdf': await numberedPdf('B', 4) });
  await openAt('/tools/merge');
  systemScreens().nextPick = ['a.pdf', 'b.pdf'].map((name) =>
    provide(`content://x/${name}`, phone.at(name), name),
  );
  await press('Add PDFs');
  await press('Browse other places');
  await press('Move b.pdf up');
  const merged = await run(phone, 'Merge PDFs');
  expect(pageTexts(merged).join(' ')).toBe('Bpage1 Bpage2 Bpage3 Bpage4 Apage1 Apage2 Apage3');
  await press('Share');
  await waitFor(() =>
    expect(systemScreens().shared).toEqual([{ path: merged, mimeType: 'application/pdf' }]),
  );
});

test('acceptance check 8: picked images become a PDF that is listed at once', async () => {
  const phone = bootPhone();
  await openAt('/tools/img2pdf');
  cameraAndGallery().nextPick = ['1.png', '2.png'].map((name) => ({ name, bytes: quartered('png', 40, 60) }));
  await press('Add images');
  const made = await run(phone, 'Make PDF');
  expect(pageTexts(made)).toHaveLength(2);
  expect(useLibrary.getState().catalog.orders.name.map(({ path }) => path)).toEqual([made]);
});

test('acceptance check 9: the WebView exports a page as a JPG', async () => {
  const phone = bootPhone({ 'a.pdf': await numberedPdf('A', 1) });
  await openAt(`/tools/pdf2img?path=${phone.at('a.pdf')}`);
  const image = await run(phone, 'Export images');
  expect(readJpeg(fs.readFileSync(image))).toMatchObject({ width: 875, height: 1240 });
  expect(phone.device.announced).toContain(image);
});

test('the camera takes pages, and each can be turned', async () => {
  const phone = bootPhone();
  cameraAndGallery().inView = quartered('jpeg', 60, 80);
  await openAt('/tools/scan');
  for (const count of ['1 page', '2 pages']) {
    await pressWhenEnabled('Take photo');
    await screen.findByText(count);
  }
  for (const name of ['Done', 'Crop and rotate Page 2', 'Rotate', 'Done']) await press(name);
  const pdf = fs.readFileSync(await run(phone, 'Make PDF'));
  expect([quartersOf(pdf), quartersOf(pdf, 2)]).toEqual([UPRIGHT, ['blue', 'red', 'black', 'green']]);
});

test('a refused camera offers images instead', async () => {
  bootPhone();
  Object.assign(cameraAndGallery(), {
    allowsCamera: false,
    nextPick: [{ name: 'a.png', bytes: quartered('png', 9, 9) }],
  });
  await openAt('/tools/scan');
  await press('Pick images');
  expect(await screen.findByText('Page 1')).toBeVisible();
});

test('a Word file is converted', async () => {
  const phone = bootPhone({ 'Report.docx': longDocx(2) });
  await openAt(`/tools/word2pdf?path=${phone.at('Report.docx')}`);
  const made = await run(phone, 'Convert to PDF');
  expect([made.split('/').pop(), pageTexts(made)[0].length > 100]).toEqual(['Report.pdf', true]);
});

test('three wrong passwords turn a PDF down, by name', async () => {
  const phone = bootPhone({ 'locked.pdf': encrypted(await numberedPdf('A', 1), 'word', '128') });
  await openAt(`/tools/split?path=${phone.at('locked.pdf')}`);
  for (const next of [
    /2 tries left/,
    /1 try left/,
    /"locked.pdf" can't be opened. The password was wrong 3 times/,
  ]) {
    fireEvent.changeText(await screen.findByLabelText('Password'), 'guess');
    await press('Unlock');
    expect(await screen.findByText(next)).toBeVisible();
  }
});

test('in Limited mode the result goes through "save as"', async () => {
  const phone = bootPhone({}, { storageGranted: false });
  await renderApp();
  await press('Pick a file instead');
  await press('Tools');
  await press('Create PDF');
  fireEvent.changeText(await screen.findByLabelText('Text'), 'Hello');
  systemScreens().nextSaveAs = `${phone.root}/chosen.pdf`;
  await press('Create PDF');
  await screen.findByText('Saved where you chose.');
  expect(pageTexts(`${phone.root}/chosen.pdf`)).toEqual(['Hello']);
  expect(fs.readdirSync(phone.internal)).toEqual([]);
});

test("the system's Back leads from the crop to the pages, and asks before it discards them", async () => {
  bootPhone();
  cameraAndGallery().inView = quartered('jpeg', 60, 80);
  await openAt('/tools/scan');
  await pressWhenEnabled('Take photo');
  await screen.findByText('1 page');
  for (const name of ['Done', 'Crop and rotate Page 1']) await press(name);
  act(() => router.back());
  expect(await screen.findByText('Make PDF')).toBeVisible();
  act(() => router.back());
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Make PDF')).toBeNull());
});
