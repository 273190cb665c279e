import fs from 'node:fs';
import path from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { cameraAndGallery } from '@/stand-in/pictures';
import { provide, systemScreens } from '@/stand-in/system-screens';

import { quartered } from './fixtures/pictures';
import { numberedPdf } from './fixtures/tool-pdfs';
import { bootPhone } from './phone';
import { press, renderApp } from './render-app';

const filesUnder = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(path.join(folder, name), { throwIfNoEntry: false })?.isFile())
    .sort();

function leave(file, daysAgo) {
  const time = new Date(Date.now() - daysAgo * 24 * 60 * 60 * 1000);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, 'left behind');
  fs.utimesSync(file, time, time);
}

test('a launch removes what a killed run left, and nothing else', async () => {
  const { device, at, internal } = bootPhone();
  for (const name of ['temporary/run/1/a.pdf', 'Camera/1.jpg', 'ImagePicker/1.png', 'ImageManipulator/1.jpg'])
    leave(`${device.cacheDir}/${name}`, 2);
  leave(at('Documents/Converted/.job-1.partial'), 0);
  leave(at('Download/.viewer-old.partial'), 2);
  leave(at('Download/.viewer-saving.partial'), 0);
  leave(at('Download/.other-app.partial'), 2);
  leave(`${device.cacheDir}/Camera/just-taken.jpg`, 0);

  await renderApp();
  await waitFor(() => expect(filesUnder(device.cacheDir)).toEqual(['Camera/just-taken.jpg']));
  expect(filesUnder(internal)).toEqual(['Download/.other-app.partial', 'Download/.viewer-saving.partial']);
});

test('leaving a tool removes its picked copies, and not the listed files that it used', async () => {
  const { device, at, internal } = bootPhone({ 'a.pdf': await numberedPdf('A', 1) });
  await renderApp();
  act(() => router.push('/tools/merge'));
  systemScreens().nextPick = [provide('content://x/1', at('a.pdf'), 'picked.pdf')];
  await press('Add PDFs');
  await press('Browse other places');
  await screen.findByText('picked.pdf');
  await press('Add PDFs');
  await press('Choose a.pdf', 'checkbox');
  await press('Add 1');
  await screen.findByText('2 of 2', { exact: false });
  expect(filesUnder(device.cacheDir)).toHaveLength(1);

  await press('Back');
  await waitFor(() => expect(filesUnder(device.cacheDir)).toEqual([]));
  expect(filesUnder(internal)).toEqual(['a.pdf']);
});

test('a job that outlives its tool keeps its photos until it ends', async () => {
  const { device, internal } = bootPhone();
  await renderApp();
  act(() => router.push('/tools/img2pdf'));
  cameraAndGallery().nextPick = ['1.png', '2.png'].map((name) => ({ name, bytes: quartered('png', 9, 9) }));
  await press('Add images');
  await screen.findByText('2.png');
  await press('Make PDF');
  act(() => router.back());

  await waitFor(() => expect(filesUnder(device.cacheDir)).toEqual([]));
  expect(filesUnder(internal)).toEqual([expect.stringMatching(/^Documents\/Converted\/[^.].*\.pdf$/)]);
});
