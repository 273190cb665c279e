import fs from 'node:fs';

import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useTextIndex } from '@/stores/text-index';
import { docx, paragraph } from '@/testing/fixtures/word-docx';
import { bootPhone } from '@/testing/phone';
import { findRow, listedNames, press, renderApp, settle } from '@/testing/render-app';

jest.unmock('@/services/text-indexing');

const CHAT_NAME = 'DOC-20260312-WA0007.docx';
const FILES = {
  'Insurance quotes.txt': 'Three insurance quotes',
  [`Download/${CHAT_NAME}`]: docx(
    paragraph('Insurance Policy: Home') + paragraph('This insurance is valid from 1 April'),
  ),
  'Agreement.txt': `${'The tenant pays the rent.\n'.repeat(6)}The tenant keeps contents insurance.`,
  'Empty.docx': docx(paragraph('')),
};

const type = (text) => fireEvent.changeText(screen.getByLabelText('Search documents'), text);
const expectListed = (...names) => waitFor(() => expect(listedNames()).toEqual(names));

async function start() {
  const phone = bootPhone(FILES);
  await renderApp();
  await waitFor(() => expect(useTextIndex.getState().readCount).toBe(4));
  return phone;
}

test('names come first, then the text, and both obey a sort chosen during the search', async () => {
  await start();
  type('insurance');
  await expectListed('Insurance quotes.txt', CHAT_NAME, 'Agreement.txt');
  expect(screen.getByText('In names · 1')).toBeVisible();
  expect(screen.getByText('Inside documents · 2')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'In names · 1. Inside documents · 2',
  );
  const agreement = within(await findRow('Agreement.txt'));
  expect(agreement.getByTestId('match')).toHaveTextContent('insurance');
  expect(agreement.getByText(/^Line 7 · /)).toBeVisible();

  await press('Sort: Best match');
  await press('Name', 'radio');
  await press('Done');
  await expectListed('Insurance quotes.txt', 'Agreement.txt', CHAT_NAME);

  await press('More actions for Agreement.txt');
  await press('Choose several');
  await press('Choose all 3');
  await press('Stop choosing');
  await press('Downloads', 'radio');
  await expectListed(CHAT_NAME);
  await press('All', 'radio');
});

test('a name that says nothing gets its title, which Rename offers and Details explains', async () => {
  const { at } = await start();
  expect(await within(await findRow(CHAT_NAME)).findByText('Insurance Policy: Home')).toBeVisible();
  await press('More actions for Empty.docx');
  await press('Details');
  await screen.findByText(/^No\. It has no text/);
  await press('Close');

  await press(`More actions for ${CHAT_NAME}`);
  await press('Rename');
  await press('Use its title');
  await press('Rename');
  await findRow('Insurance Policy - Home.docx');
  expect(fs.readdirSync(at('Download'))).toEqual(['Insurance Policy - Home.docx']);
});

test('a search says while documents remain unread, and Settings turns the text search off', async () => {
  await start();
  type('tenant');
  await expectListed('Agreement.txt');
  useTextIndex.setState({ readCount: 3 });
  await screen.findByText('Still reading: 3 of 4 documents.');
  type('zebra');
  await screen.findByText('Nothing matches “zebra”. Some documents have not been read yet.');
  expect(screen.getByText('Still reading: 3 of 4 documents.')).toBeVisible();

  useTextIndex.setState({ readCount: null });
  await screen.findByText('Still reading documents.');

  await press('Settings');
  await press('Search inside documents', 'switch');
  await settle();
  await press('Back');
  type('tenant');
  await screen.findByText('Nothing matches “tenant”.');
  expect(screen.getByPlaceholderText('Search file names')).toBeVisible();
});
