import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { formatSize } from '@/lib/utils/format';
import { fileSystem } from '@/platform/file-system';
import { cameraAndGallery } from '@/stand-in/pictures';
import { systemScreens } from '@/stand-in/system-screens';
import { useJobs } from '@/stores/jobs';
import { deleteFile, renameFile } from '@/stores/library';
import { illustratedPdf, PICTURES, zeroed } from '@/testing/fixtures/damaged-pdfs';
import { quartered, quartersOf, UPRIGHT, withExif } from '@/testing/fixtures/pictures';
import { numberedPdf } from '@/testing/fixtures/tool-pdfs';
import { encrypted, pageTexts } from '@/testing/pdf-checks';
import { bootPhone } from '@/testing/phone';
import { listedNames, press, renderApp } from '@/testing/render-app';

const OUT = 'Documents/Converted';

afterEach(() => {
  jest.restoreAllMocks();
  useJobs.setState({}, true);
});

async function openWith(phone, kind, ...names) {
  await renderApp();
  act(() => router.push('/tools'));
  act(() =>
    router.push({ pathname: '/tools/[kind]', params: { kind, paths: JSON.stringify(names.map(phone.at)) } }),
  );
}

async function pressWhenEnabled(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await press(name);
}

async function rename(button, name) {
  await press(button);
  fireEvent.changeText(await screen.findByLabelText('New name'), name);
  fireEvent(screen.getByLabelText('New name'), 'submitEditing');
}

/** Makes a method of the file system wait until the result is called. */
function hold(method) {
  const original = fileSystem[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest.spyOn(fileSystem, method).mockImplementation((...given) => released.then(() => original(...given)));
  return release;
}

test('a merge of given files reads each once, and tells of restrictions before and after', async () => {
  const bank = encrypted(await numberedPdf('B', 1), '', '256', '--print=none');
  const phone = bootPhone({ 'a.pdf': await numberedPdf('A', 1), 'bank.pdf': bank });
  const readAll = jest.spyOn(fileSystem, 'readAll');
  await openWith(phone, 'merge', 'a.pdf', 'bank.pdf');
  await screen.findByText(
    '"bank.pdf" forbids printing. The merged PDF will do the same, on all of its pages.',
  );
  await pressWhenEnabled('Merge PDFs');
  await screen.findByText('"bank.pdf" forbids printing. The merged PDF does the same, on all of its pages.');
  expect(pageTexts(phone.at(`${OUT}/a_merged.pdf`))).toEqual(['Apage1', 'Bpage1']);
  const read = readAll.mock.calls.map(([path]) => path).filter((path) => path.endsWith('.pdf'));
  expect(read).toEqual(['a.pdf', 'bank.pdf'].map(phone.at));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^1 file ready/),
  );
});

test('a file that changed after it was chosen is read again, and its result is named, sized and followed', async () => {
  const phone = bootPhone({ 'a.pdf': await numberedPdf('Old', 1) });
  await openWith(phone, 'split', 'a.pdf');
  fireEvent.changeText(await screen.findByLabelText('Page ranges'), '1');
  phone.put('a.pdf', await numberedPdf('New', 2));
  await pressWhenEnabled('Split PDF');
  await screen.findByText('1 file ready');
  await screen.findByText(formatSize(fs.statSync(phone.at(`${OUT}/a_1.pdf`)).size));

  await rename('Rename', 'Lease');
  await screen.findByText('Lease.pdf');
  expect(pageTexts(phone.at(`${OUT}/Lease.pdf`))).toEqual(['Newpage1']);
  const renamed = await act(() => renameFile(phone.at(`${OUT}/Lease.pdf`), 'Flat'));
  await screen.findByText('Flat.pdf');
  await press('Share');
  await waitFor(() => expect(systemScreens().shared).toMatchObject([{ path: renamed }]));

  act(() => router.back());
  await act(() => deleteFile(renamed));
  await press('Split: Flat.pdf');
  await screen.findByText('No longer there');
});

test('reading a large file shows and announces its progress, and can be cancelled', async () => {
  const padded = Buffer.concat([await numberedPdf('A', 1), Buffer.alloc(9e6, ' ')]);
  const phone = bootPhone({ 'big.pdf': padded });
  const { readAll } = fileSystem;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  jest.spyOn(fileSystem, 'readAll').mockImplementation(async (path, work) => {
    work.onProgress(0.7);
    await released;
    return readAll(path, work);
  });
  await openWith(phone, 'split', 'big.pdf');
  await screen.findByText('Reading big.pdf');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reading, 50%'),
  );
  await press('Cancel reading');
  release();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeEnabled());
  expect([screen.queryByText('big.pdf'), screen.queryByRole('alert')]).toEqual([null, null]);
});

test('an error goes with its cause, from the form and from the hub', async () => {
  const whole = illustratedPdf([PICTURES['a deflated picture']()]);
  const files = { 'a.pdf': await numberedPdf('A', 1), 'bad.pdf': zeroed(whole, 4000, 512) };
  await openWith(bootPhone(files), 'merge', 'a.pdf', 'bad.pdf', 'a.pdf');
  await screen.findByText('3 of 3 · 1 page');
  await pressWhenEnabled('Merge PDFs');
  await screen.findByText(/"bad.pdf" can't be opened. Page 1 is damaged/);
  await press('Remove bad.pdf');
  expect(screen.queryByText(/can't be opened/)).toBeNull();
  await press('Merge PDFs');
  await screen.findByText('1 file ready');
  expect(screen.queryByText('Undo')).toBeNull();
  act(() => router.back());
  expect(
    (await screen.findAllByRole('button', { name: /^Merge: / })).map(({ props }) => props.accessibilityLabel),
  ).toEqual(['Merge: a_merged.pdf']);
});

test('a damaged image is reported when it is picked, and the others are taken', async () => {
  const photo = quartered('jpeg', 400, 400);
  await openWith(bootPhone(), 'img2pdf');
  cameraAndGallery().nextPick = [
    { name: 'cut.jpg', bytes: photo.subarray(0, -500) },
    { name: 'good.jpg', bytes: photo },
  ];
  await press('Add images');
  await screen.findByText('good.jpg');
  expect(screen.getByText(`"cut.jpg" can't be opened. It is damaged or incomplete.`)).toBeVisible();
  expect(screen.queryByText('cut.jpg')).toBeNull();
});

test('a scan keeps its pages through Undo, and through Cancel and Back while the hub shows its job', async () => {
  const phone = bootPhone();
  const photo = quartered('jpeg', 60, 80);
  await openWith(phone, 'scan');
  for (const [index, count] of ['1 page', '2 pages'].entries()) {
    cameraAndGallery().inView = withExif(photo, index === 0 ? 1 : 3);
    await pressWhenEnabled('Take photo');
    await screen.findByText(count);
  }
  for (const name of ['Done', 'Remove Page 1', 'Undo']) await press(name);
  await screen.findByText('Page 2');

  const release = hold('makeFolder');
  await press('Make PDF');
  await press('Cancel');
  act(() => router.back());
  const [, first] = await screen.findAllByRole('button');
  expect(first.props.accessibilityLabel).toMatch(/^Scan to PDF: \d+% done/);
  release();
  await press('Scan to PDF: Cancelled. What you chose is kept.');
  await pressWhenEnabled('Make PDF');
  await screen.findByText('1 file ready');
  const pdf = fs.readFileSync(phone.at(`${OUT}/${fs.readdirSync(phone.at(OUT))}`));
  expect([quartersOf(pdf), quartersOf(pdf, 2)]).toEqual([UPRIGHT, [...UPRIGHT].reverse()]);
});

test('exported images are shared at once, renamed, and listed in page order after a restart', async () => {
  const phone = bootPhone({ 'a.pdf': await numberedPdf('A', 11) });
  await openWith(phone, 'pdf2img', 'a.pdf');
  await press('72 dpi', 'radio');
  await pressWhenEnabled('Export images');
  await press('Share all');
  const names = Array.from({ length: 11 }, (_, page) => `a_${page + 1}.jpg`);
  await waitFor(() =>
    expect(systemScreens().sharedTogether).toEqual([names.map((name) => phone.at(`${OUT}/${name}`))]),
  );
  await rename('Rename a_1.jpg', 'Cover');
  await screen.findByRole('button', { name: 'Open Cover.jpg' });

  for (const steps of [
    ['Tools', 'Saved images'],
    ['Settings', 'Open the output folder'],
  ]) {
    await renderApp();
    for (const name of steps) await press(name);
    await press('Images', 'radio');
    await waitFor(() =>
      expect(listedNames().filter((name) => name.startsWith('a_'))).toEqual(names.slice(1)),
    );
  }
});

test('more parts than one share sheet takes are shared part by part', async () => {
  const phone = bootPhone({ 'a.pdf': await numberedPdf('A', 302) });
  await openWith(phone, 'split', 'a.pdf');
  await press('One file a page', 'radio');
  for (const name of ['Split PDF', 'Share all', 'Files 301 to 302']) await pressWhenEnabled(name);
  await waitFor(() =>
    expect(systemScreens().sharedTogether).toEqual([
      [301, 302].map((page) => phone.at(`${OUT}/a_${page}.pdf`)),
    ]),
  );
});
