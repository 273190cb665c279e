import fs from 'node:fs';

import { buildPptx, title } from '@/testing/fixtures/decks';
import { bootPhone } from '@/testing/phone';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';
import { scratchFolder } from '@/testing/scratch';

import { run } from './verbs/read';

beforeEach(() => void bootPhone());

function read(name, content) {
  const path = `${scratchFolder()}/${name}`;
  if (content) fs.writeFileSync(path, content);
  return run([path]);
}

test('chooses the reader by content, whatever the name', async () => {
  expect(await read('Talk #1 100%.PPT', buildPptx([title('Hello')]))).toBe('Hello');
  expect(await read('notes.txt', 'one\r\ntwo\r\n')).toBe('one\ntwo');
});

test.each([
  ['gone.txt', null, 'no longer there'],
  ['slides.docx', buildPptx([title('Hello')]), 'It is a PowerPoint file under another name.'],
  ['paper.pdf', '%PDF-1.7', 'damaged'],
])('refuses %s, with the cause', async (name, content, cause) => {
  await expect(read(name, content)).rejects.toThrow(cause);
});

describeWithPublicDocuments('public files', () => {
  const firstOf = (extension) =>
    publicDocuments(extension).find(({ opens, phrases }) => opens && phrases.length > 0);

  test.each(['pdf', 'doc', 'docx', 'xls', 'xlsx', 'ppt', 'pptx', 'txt'])('prints a %s', async (extension) => {
    const { path, phrases } = firstOf(extension);
    expect((await run([path])).replace(/\s/g, '')).toContain(phrases[0].replace(/\s/g, ''));
  });
});
