import { strToU8 } from 'fflate';

import { MAX_WORD_ITEMS } from '@/constants/word-limits';
import { Pacer } from '@/lib/utils/pacer';
import { docx, paragraph, run } from '@/testing/fixtures/word-docx';
import { rtf } from '@/testing/fixtures/word-exports';

import { readWord } from './read-word';

jest.mock('@/constants/word-limits', () => ({
  ...jest.requireActual('@/constants/word-limits'),
  MAX_WORD_ITEMS: 2000,
}));

const TOO_MANY = MAX_WORD_ITEMS + 1;

test.each([
  ['DOCX', 'docx', docx('<w:p/>'.repeat(TOO_MANY))],
  ['RTF', 'doc', rtf('\\par '.repeat(TOO_MANY))],
  ['HTML', 'doc', strToU8('<p>a'.repeat(TOO_MANY))],
])('%s with too many paragraphs is refused before any is read', async (_, format, bytes) => {
  const onPreview = jest.fn();
  await expect(readWord(bytes, format, { pacer: new Pacer() }, onPreview)).rejects.toThrow(
    'too long for a phone',
  );
  expect(onPreview).not.toHaveBeenCalled();
});

test.each([
  ['DOCX', 'docx', docx(paragraph((run('a') + run('b', '<w:b/>')).repeat(MAX_WORD_ITEMS)))],
  ['RTF', 'doc', rtf('a{\\b b}'.repeat(MAX_WORD_ITEMS))],
  ['HTML', 'doc', strToU8(`<p>${'a<b>b</b>'.repeat(MAX_WORD_ITEMS)}`)],
])('%s with too many changes of format is refused as it is read', async (_, format, bytes) => {
  await expect(readWord(bytes, format, { pacer: new Pacer() })).rejects.toThrow('too long for a phone');
});

test('a document just within the limit opens', async () => {
  const { sections } = await readWord(docx('<w:p/>'.repeat(MAX_WORD_ITEMS)), 'docx', { pacer: new Pacer() });
  expect(sections[0].blocks).toHaveLength(MAX_WORD_ITEMS);
});
