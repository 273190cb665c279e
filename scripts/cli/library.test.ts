import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { filesAt } from '@/testing/fixtures/small-documents';
import { bootPhone } from '@/testing/phone';
import { describeWithPublicDocuments, SHARED_FOLDER } from '@/testing/public-documents';
import { scratchFolder } from '@/testing/scratch';
import { storedFiles } from '@/testing/stored-files';

const PROJECT = path.resolve(__dirname, '../..');

function cliWithState(cwd = PROJECT) {
  const state = scratchFolder();
  const run = (...words) =>
    spawnSync('npm', ['run', '-s', '--prefix', PROJECT, 'cli', '--', ...words, '--state', state], {
      cwd,
      encoding: 'utf8',
      maxBuffer: 1e8,
    });
  return { run, json: (...words) => JSON.parse(run(...words).stdout) };
}

test('scan, star, rename and list, with relative paths, an alias and an ejected card', () => {
  const { root, internal, at } = bootPhone(filesAt('Plan 10.pdf', 'Plan 2.docx', 'other.txt'));
  fs.symlinkSync(internal, `${root}/sdcard`);
  const { run, json } = cliWithState(internal);

  expect(json('scan', '.', `${root}/sdcard`, `${root}/ejected`)).toEqual({
    status: 'done',
    lastScanAt: expect.any(Number),
    foundCount: 3,
    error: null,
  });
  expect(run('star', 'Plan 10.pdf')).toMatchObject({ status: 0, stdout: '' });
  expect(run('rename', 'Plan 10.pdf', 'a/b')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/can't contain/),
  });
  expect(run('rename', 'Plan 10.pdf', 'plan 10').stdout).toBe(`${at('plan 10.pdf')}\n`);
  expect(json('list', '--search', 'PLAN', '--sort', 'name:desc')).toMatchObject([
    {
      path: at('plan 10.pdf'),
      ext: 'pdf',
      category: 'pdf',
      isFavorite: true,
      accessedAt: null,
      problem: null,
    },
    { name: 'Plan 2.docx', category: 'word', isFavorite: false },
  ]);
}, 120_000);

test('duplicates lists the groups, and deletes the copies only with the flag', () => {
  const phone = bootPhone({ 'Tax/a.txt': 'Same', 'Download/a (1).txt': 'Same', 'b.txt': 'Diff' });
  const { run, json } = cliWithState();
  run('scan', phone.internal);
  const groups = [{ keep: phone.at('Tax/a.txt'), copies: [phone.at('Download/a (1).txt')], sizeBytes: 4 }];
  expect(json('duplicates')).toEqual(groups);
  expect(json('duplicates', '--delete-copies')).toEqual(groups);
  expect(storedFiles(phone)).toEqual({ 'Tax/a.txt': 'Same', 'b.txt': 'Diff' });
}, 120_000);

describeWithPublicDocuments('a well-used phone', () => {
  test('a scan gives exactly the expected list, with and without hidden files', () => {
    const phone = `${scratchFolder()}/phone`;
    execFileSync(process.execPath, [`${SHARED_FOLDER}/tools/make-phone.mjs`, phone]);
    const expected = JSON.parse(fs.readFileSync(`${phone}/expected.json`, 'utf8'));
    const lines = (files) =>
      files.map(({ path, category, opens, problem }) => `${path} ${category} ${opens ?? !problem}`).sort();
    const { run, json } = cliWithState();

    run('scan', `${phone}/internal`, `${phone}/sdcard`);
    expect(lines(json('list'))).toEqual(lines(expected.filter(({ hidden }) => !hidden)));
    run('scan', `${phone}/internal`, `${phone}/sdcard`, '--hidden');
    expect(lines(json('list'))).toEqual(lines(expected));
  }, 180_000);
});
