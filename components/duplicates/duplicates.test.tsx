import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { bootPhone } from '@/testing/phone';
import { press, renderApp, settle } from '@/testing/render-app';
import { storedFiles } from '@/testing/stored-files';

const FILES = {
  'Books/Biology.txt': 'Cells and more',
  'Download/Biology (1).txt': 'Cells and more',
  'Download/statement.txt': 'Rent',
  'Download/statement (1).txt': 'Rent',
  'Download/statement (2).txt': 'Fees',
};

const tickRow = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));

async function openDuplicates() {
  const phone = bootPhone(FILES);
  await renderApp();
  act(() => router.push('/duplicates'));
  await screen.findByText('Delete 2 copies · Free 18 B');
  return phone;
}

test('the entry under the folders leads to deleting the suggested copies', async () => {
  const phone = bootPhone(FILES);
  await renderApp();
  await press('By type', 'tab');
  await press('Duplicates, 2 copies · 18 B to free');
  await press('Delete 2 copies · Free 18 B');
  await press('Delete');
  await screen.findByText('No duplicates');
  expect(Object.keys(storedFiles(phone)).sort()).toEqual([
    'Books/Biology.txt',
    'Download/statement (2).txt',
    'Download/statement.txt',
  ]);
});

test('the user keeps another file, and leaves one group alone', async () => {
  const phone = await openDuplicates();
  await tickRow(/^Biology\.txt, keep/);
  await tickRow(/^statement \(1\)\.txt/);
  await press('Delete 1 copy · Free 14 B');
  await press('Delete');
  await screen.findByText('1 file deleted.');
  await settle();
  expect(Object.keys(FILES).filter((name) => !storedFiles(phone)[name])).toEqual(['Books/Biology.txt']);
  expect(screen.getByRole('button', { name: 'Tick copies to delete' })).toBeDisabled();
});

test('a copy that changed meanwhile is left, and named', async () => {
  const phone = await openDuplicates();
  await press(/^Delete 2 copies/);
  phone.put('Download/statement (1).txt', 'Rent, with my notes');
  await press('Delete');
  await screen.findByText('It has changed, and may no longer be a copy.');
  expect(storedFiles(phone)['Download/statement (1).txt']).toBe('Rent, with my notes');
});
