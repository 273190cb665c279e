import fs from 'node:fs';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { systemScreens } from '@/stand-in/system-screens';
import { filesAt } from '@/testing/fixtures/small-documents';
import { numberedPdf } from '@/testing/fixtures/tool-pdfs';
import { starred } from '@/testing/library';
import { bootPhone } from '@/testing/phone';
import { listedNames, press, renderApp, returnToForeground } from '@/testing/render-app';

const tick = (name) => press(new RegExp(`^${name}, `), 'checkbox');

async function choose(first, ...others) {
  await press(`More actions for ${first}`);
  await press('Choose several');
  for (const name of others) await tick(name);
}

test('the header counts the chosen files, one sheet shares them, and Back leaves the mode', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const { at } = bootPhone({ 'a.txt': 'a'.repeat(1000), 'card/b.txt': 'b'.repeat(2000), 'c.txt': 'c' });
  await renderApp();
  await choose('b.txt', 'c.txt', 'a.txt', 'c.txt');
  expect(await screen.findByText('2 chosen · 3 KB')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Merge' })).toBeNull();
  await press('Share');
  await waitFor(() => expect(systemScreens().sharedTogether).toEqual([[at('card/b.txt'), at('a.txt')]]));

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(await screen.findByLabelText('Search documents')).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
});

test('"all" is what the chip and the search show, past the first page and without later arrivals', async () => {
  const bills = Array.from({ length: 210 }, (_, number) => `Download/bill ${number}.txt`);
  const { at, put } = bootPhone(filesAt(...bills, 'Download/notes.txt', 'Bluetooth/bill.txt'));
  await renderApp();
  await press('By type', 'tab');
  await press(/^Text \(212\)/);
  await press('Downloads 211', 'radio');
  fireEvent.changeText(screen.getByLabelText('Search documents'), 'bill');
  await screen.findByText('In names · 200+');
  const [first] = listedNames();
  await press(`Add ${first} to favorites`);
  fireEvent.press(screen.getAllByTestId('type-tile', { includeHiddenElements: true }).at(-1));
  await press('Choose all 210');
  put('Download/bill late.txt', 'Late');
  await returnToForeground();

  await press('Delete');
  await screen.findByText('Delete 210 files?');
  expect(
    screen.getByText(/^1 of them is a favorite\. 4 KB will be deleted from Internal storage\/Download\./),
  ).toBeVisible();
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('210 files deleted.');
  expect(fs.readdirSync(at('Download'))).toEqual(['bill late.txt', 'notes.txt']);
  expect(fs.readdirSync(at('Bluetooth'))).toEqual(['bill.txt']);
});

test('files move to a new folder with their stars, and one that fails is named', async () => {
  const { at } = bootPhone(filesAt('Download/a.pdf', 'card/b.pdf', 'Download/gone.pdf', 'Documents/c.pdf'));
  await renderApp();
  await press('Add b.pdf to favorites');
  await choose('a.pdf', 'b.pdf', 'gone.pdf');
  await press('Move');
  await press('Folder Documents');
  await press('New folder');
  fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Tax/2026');
  await press('Create');
  await screen.findByText(/can't contain these characters/);
  fireEvent.changeText(screen.getByLabelText('Folder name'), 'Tax 2026');
  await press('Create');
  await screen.findByText('Internal storage/Documents/Tax 2026');
  fs.rmSync(at('Download/gone.pdf'));
  await press('Move here');

  await screen.findByText('1 file not moved');
  expect(screen.getByText('2 files moved.')).toBeVisible();
  expect(screen.getByText(/no longer there/)).toBeVisible();
  expect(fs.readdirSync(at('Documents/Tax 2026'))).toEqual(['a.pdf', 'b.pdf']);
  expect(starred()).toEqual(['b.pdf']);
});

test('Cancel stops a delete, and says how far it came', async () => {
  const { internal, device } = bootPhone(filesAt(...[...'abcdefgh'].map((letter) => `${letter}.txt`)));
  await renderApp();
  await choose('a.txt');
  await press('Choose all 8');
  await press('Delete');
  await screen.findByText('Delete 8 files?');
  device.beforeCall = (call, target) => {
    if (call !== 'delete' || !target.endsWith('.txt')) return;
    device.beforeCall = null;
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  };
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await screen.findByText('Cancelled. 1 file deleted.');
  expect(fs.readdirSync(internal)).toHaveLength(7);
});

test('several files are starred at once, and unstarring them can be undone', async () => {
  bootPhone(filesAt('a.pdf', 'b.pdf', 'c.pdf'));
  await renderApp();
  await choose('a.pdf', 'b.pdf');
  await press('Favorite');
  await screen.findByText('2 files added to Favorites.');
  await choose('a.pdf', 'b.pdf');
  await press('Unstar');
  await screen.findByText('2 files removed from Favorites.');
  expect(starred()).toEqual([]);
  await press('Undo');
  await waitFor(() => expect(starred()).toEqual(['a.pdf', 'b.pdf']));
});

test('chosen PDFs go to Merge, and the list is an ordinary one afterwards', async () => {
  bootPhone({ 'a%20.pdf': await numberedPdf('A', 3), 'b.pdf': await numberedPdf('B', 4) });
  await renderApp();
  await choose('b.pdf', 'a%20.pdf');
  await press('Merge');
  await screen.findByText('2 of 2 · 3 pages');
  expect(screen.getByText('1 of 2 · 4 pages')).toBeVisible();
  await press('Back');
  expect(await screen.findByLabelText('Search documents')).toBeVisible();
});
