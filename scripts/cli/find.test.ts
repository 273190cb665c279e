import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { pdfWithText } from '@/testing/fixtures/documents-with-text';
import { bootPhone } from '@/testing/phone';
import { scratchFolder } from '@/testing/scratch';

test('index reads what is new, find gives places and snippets, and list gives titles', async () => {
  const { internal, at } = bootPhone({
    'e20927ce.pdf': await pdfWithText([['Insurance Policy'], ['The excess is -250.00 a claim']]),
    'broken.docx': 'PK\x03\x04',
  });
  const state = scratchFolder();
  const run = (...words) =>
    spawnSync('node', ['scripts/cli/start.mjs', ...words, '--state', state], { encoding: 'utf8' });
  const json = (...words) => JSON.parse(run(...words).stdout);

  json('scan', internal);
  expect(json('find', 'insurance')).toEqual([]);
  expect(json('index')).toEqual({ read: 1, skipped: 1 });
  expect(json('find', '-250.00 exc')).toEqual([
    { path: at('e20927ce.pdf'), place: 'Page 2', snippet: 'The excess is -250.00 a claim' },
  ]);
  expect(json('list', '--search', 'e209')).toMatchObject([{ title: 'Insurance Policy', pageCount: 2 }]);

  fs.renameSync(at('e20927ce.pdf'), at('Car.pdf'));
  json('scan', internal);
  expect(json('index')).toEqual({ read: 0, skipped: 0 });
  expect(json('find', 'car policy')).toMatchObject([{ path: at('Car.pdf'), place: 'Page 1' }]);
  expect(run('find')).toMatchObject({ status: 1, stderr: expect.stringMatching(/^Usage: .* find TEXT/) });
}, 120_000);
