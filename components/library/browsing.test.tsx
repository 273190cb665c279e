import fs from 'node:fs';

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { setHomeSource } from '@/stores/home-search';
import { rescan, setFolderExcluded, stopScan } from '@/stores/scan';
import { filesAt } from '@/testing/fixtures/small-documents';
import { starred } from '@/testing/library';
import { bootPhone } from '@/testing/phone';
import { findRow, listedNames, press, renderApp, returnToForeground, settle } from '@/testing/render-app';

const CHAT = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents';

const type = (text) => fireEvent.changeText(screen.getByLabelText('Search documents'), text);
const expectListed = (...names) => waitFor(() => expect(listedNames()).toEqual(names));
const chips = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

async function sortBy(label) {
  await press(/^Sort: /);
  await press(label, 'radio');
  await press('Done');
}

afterEach(() => setHomeSource(undefined));

test('chips count the sources that have files, and combine with search and sort', async () => {
  bootPhone(
    filesAt(`${CHAT}/tax b.pdf`, `${CHAT}/Sent/tax a.pdf`, `${CHAT}/menu.pdf`, 'Download/tax c.docx'),
  );
  await renderApp();
  expect(chips()).toEqual(['All 4', 'WhatsApp 3', 'Downloads 1']);
  expect(await findRow('tax a.pdf')).toHaveTextContent(/WhatsApp, sent$/);
  await sortBy('Name');
  await press('WhatsApp 3', 'radio');
  await expectListed('menu.pdf', 'tax a.pdf', 'tax b.pdf');
  expect(screen.getByText('3 files')).toBeVisible();
  type('tax');
  await expectListed('tax a.pdf', 'tax b.pdf');
  type('tax c');
  await press('Search everything');
  await expectListed('tax c.docx');
});

test('date headings follow a sort by time, and an arrival is new until it is opened or the next visit', async () => {
  const { at, put } = bootPhone(filesAt('Download/old.txt'));
  fs.utimesSync(at('Download/old.txt'), new Date(2024, 2, 15), new Date(2024, 2, 15));
  await renderApp();
  expect(screen.getByText('March 2024')).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();

  put('Download/ticket.txt', 'Gate 12');
  put('Download/form.txt', 'Form');
  await renderApp();
  expect(screen.getByText('Today')).toBeVisible();
  expect(screen.getAllByText('New')).toHaveLength(2);
  fireEvent.press(await findRow('ticket.txt'));
  await screen.findByText('Gate 12');
  await press('Back');
  await returnToForeground();
  expect(screen.getAllByText('New')).toHaveLength(1);
  expect(within(await findRow('form.txt')).getByText('New')).toBeVisible();

  await renderApp();
  expect(screen.queryByText('New')).toBeNull();
  await sortBy('Last opened');
  expect(await screen.findByText('Opened Today')).toBeVisible();
  expect(screen.getByText('Never opened')).toBeVisible();
});

test('a search is by best match until a sort is chosen during it', async () => {
  bootPhone({ 'Tax Return 2023.txt': 'a', 'Old tax.txt': 'bbb', 'Syntax.txt': 'cc' });
  await renderApp();
  for (const loose of ['tax_2023', 'tax-return', 'taxreturn']) {
    type(loose);
    await expectListed('Tax Return 2023.txt');
  }
  type('tax');
  await expectListed('Tax Return 2023.txt', 'Old tax.txt', 'Syntax.txt');
  expect(screen.getByText('In names · 3')).toBeVisible();
  await sortBy('Size');
  await expectListed('Old tax.txt', 'Syntax.txt', 'Tax Return 2023.txt');
  await press('Clear search');
  await screen.findByText('3 files');
  type('tax');
  expect(await screen.findByText('Best match')).toBeVisible();
});

test('Favorites and a folder offer to search everything, and unstarring can be undone', async () => {
  bootPhone(filesAt('lease.pdf', 'budget.xlsx'));
  await renderApp();
  await press('Add lease.pdf to favorites');
  await press('Favorites', 'tab');
  await press('Remove lease.pdf from favorites');
  await screen.findByText('No favorites');
  await press('Undo');
  await expectListed('lease.pdf');
  expect(starred()).toEqual(['lease.pdf']);
  type('budget');
  await press('Search everything');
  await expectListed('budget.xlsx');

  await press('Clear search');
  await press('By type', 'tab');
  await press(/^Excel \(1\)/);
  await findRow('budget.xlsx');
  type('lease');
  await press('Search everything');
  await expectListed('lease.pdf');
  expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
});

test('a stopped scan says that the lists are partial, and goes on', async () => {
  const { at, put, device } = bootPhone(filesAt('a.pdf', '.hidden/Deep/b.pdf'));
  await renderApp();
  put('.hidden/Deep/Deeper/c.pdf', '%PDF-1.4');
  device.beforeCall = (call, target) => call === 'list' && target === at('.hidden') && void stopScan();
  await press('Settings');
  await press('Show hidden files', 'switch');
  await screen.findByText(/found before it was stopped$/);
  await press('Back');
  await screen.findByText('Scan stopped. Some documents are not listed yet.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Scan stopped/),
  );

  device.beforeCall = null;
  await press('Go on scanning');
  await findRow('c.pdf');
  await settle();
  expect(screen.queryByText(/^Scan stopped/)).toBeNull();
});

test('an exclusion names its folder and count, and is explained wherever it hides files', async () => {
  const { at } = bootPhone(filesAt('Documents/a.pdf', 'Documents/Converted/b.pdf', 'c.pdf'));
  await renderApp();
  await press('More actions for a.pdf');
  await press('Exclude this folder');
  await screen.findByText('“Documents” is excluded, which hides 2 files.');
  await expectListed('c.pdf');

  await act(() => setFolderExcluded(at('Documents/Converted'), true));
  await press('Settings');
  await press('Include Internal storage/Documents/Converted');
  await screen.findByText('“Converted” stays hidden, because “Documents” is excluded too.');

  act(() => router.push({ pathname: '/folder', params: { path: at('Documents/Converted') } }));
  await screen.findByText(/because you excluded Internal storage\/Documents\.$/);
  await press('Include it again');
  await expectListed('b.pdf');
});

test('Delete names the folder, and says so when the file has been moved away', async () => {
  const { at } = bootPhone(filesAt('Download/a.pdf', 'Work/b.pdf'));
  await renderApp();
  await press('Add a.pdf to favorites');
  await act(rescan);
  await press('More actions for a.pdf');
  await press('Delete');
  await screen.findByText(/deleted from Internal storage\/Download\./);
  fs.renameSync(at('Download/a.pdf'), at('Work/a.pdf'));
  await press('Delete');
  await screen.findByText(/no longer there/);
  await waitFor(async () => expect(await findRow('a.pdf')).toHaveTextContent(/Work$/));
  expect(starred()).toEqual(['a.pdf']);
});
