import fs from 'node:fs';

import { damagedFile } from '@/lib/utils/errors';
import { shareFile } from '@/platform/share';
import { systemScreens } from '@/stand-in/system-screens';
import { backgroundScanEnded, entries, names, restart, scannedPhone, starred } from '@/testing/library';

import {
  deleteFile,
  forgetIfGone,
  recordOpened,
  recordOpenFailure,
  renameFile,
  setFavorite,
} from './library';
import { rescan } from './scan';

const contents = (folder) =>
  Object.fromEntries(
    fs.readdirSync(folder).map((name) => [name, fs.readFileSync(`${folder}/${name}`, 'utf8')]),
  );

describe('rename', () => {
  const FILES = { 'notes.txt': 'N', 'b.txt': 'B', 'e\u0301.txt': 'E' };

  test.each([
    ['minutes', 'minutes.txt'],
    ['Notes', 'Notes.txt'],
    ['  v1.2 #3 100% ', 'v1.2 #3 100%.txt'],
    ['minutes.TXT', 'minutes.txt'],
    ['x.pdf', 'x.pdf.txt'],
    ['notes', 'notes.txt'],
    ['x'.repeat(200), `${'x'.repeat(200)}.txt`],
  ])('to "%s" keeps the bytes, the extension and the star', async (typed, name) => {
    const { at, internal } = await scannedPhone(FILES);
    await setFavorite(at('notes.txt'), true);
    expect(await renameFile(at('notes.txt'), typed)).toBe(at(name));
    expect(contents(internal)).toEqual({ 'b.txt': 'B', 'e\u0301.txt': 'E', [name]: 'N' });
    await restart();
    expect([names().length, starred()]).toEqual([3, [name]]);
  });

  test.each([
    ...[...'/\\:*?"<>|\n'].map((character) => [`a${character}b`, /can't contain/]),
    ['', /Type a name/],
    ['   ', /Type a name/],
    ['x'.repeat(201), /at most 200/],
    ['я'.repeat(130), /too long for the storage/],
    ['.secret', /hide the file/],
    ['notes', /already exists/],
    ['NOTES', /already exists/],
    ['é', /already exists/],
  ])('to %j is refused and changes nothing', async (typed, message) => {
    const { at, internal } = await scannedPhone(FILES);
    await expect(renameFile(at('b.txt'), typed)).rejects.toThrow(message);
    expect(contents(internal)).toEqual(FILES);
    expect(names()).toContain('b.txt');
  });

  test('leaves an untouched "scan.pdf.pdf" as it is', async () => {
    const { at } = await scannedPhone(['scan.pdf.pdf']);
    expect(await renameFile(at('scan.pdf.pdf'), 'scan.pdf')).toBe(at('scan.pdf.pdf'));
  });

  test('tells the system of both names', async () => {
    const { at, device } = await scannedPhone(FILES);
    await renameFile(at('b.txt'), 'c');
    await restart();
    expect(device.announced).toEqual([at('b.txt'), at('c.txt')]);
  });

  test('on read-only storage fails and keeps the file', async () => {
    const { at, internal, device } = await scannedPhone(FILES);
    device.readOnly.add(internal);
    await expect(renameFile(at('notes.txt'), 'Notes')).rejects.toThrow('read-only');
    expect(contents(internal)).toEqual(FILES);
  });

  test('of letter case goes back to the old name if its second step fails', async () => {
    const { at, internal, device } = await scannedPhone(FILES);
    let renames = 0;
    device.beforeCall = (call, target) => {
      if ((call === 'rename' && ++renames === 2) || (call === 'create' && target === at('Notes.txt')))
        throw new Error('EIO');
    };
    await expect(renameFile(at('notes.txt'), 'Notes')).rejects.toThrow('The storage refused');
    expect(contents(internal)).toEqual(FILES);
    expect(names()).toContain('notes.txt');
  });

  test('that the app did not live to store still keeps the star', async () => {
    const { at, device } = await scannedPhone(FILES);
    await setFavorite(at('notes.txt'), true);
    device.beforeCall = (call) => {
      if (call === 'database') throw new Error('killed');
    };
    await renameFile(at('notes.txt'), 'minutes');
    device.beforeCall = null;
    await restart();
    await rescan();
    expect(starred()).toEqual(['minutes.txt']);
  });
});

describe('delete', () => {
  test('removes the file, its row and its star', async () => {
    const { at, put } = await scannedPhone(['a.txt', 'b.txt']);
    await setFavorite(at('a.txt'), true);
    await deleteFile(at('a.txt'));
    await restart();
    expect([fs.existsSync(at('a.txt')), names()]).toEqual([false, ['b.txt']]);
    put('a.txt', 'another');
    await rescan();
    expect(starred()).toEqual([]);
  });

  test.each([
    ['is read-only', ({ device, card }) => device.readOnly.add(card)],
    ['was ejected', ({ card }) => fs.renameSync(card, `${card}.out`)],
    ['is no longer granted', ({ device }) => (device.storageGranted = false)],
  ])('is not reported as done when storage %s', async (_, trouble) => {
    const phone = await scannedPhone(['card/a.txt']);
    trouble(phone);
    await expect(deleteFile(phone.at('card/a.txt'))).rejects.toThrow(/can't be (deleted|reached)/);
    await forgetIfGone(phone.at('card/a.txt'));
    expect((await restart()).byPath.size).toBe(1);
  });

  test('of a file that was just moved says so, and the lists then show it with its star', async () => {
    const { at } = await scannedPhone(['a.txt']);
    await setFavorite(at('a.txt'), true);
    fs.renameSync(at('a.txt'), at('card/b.txt'));
    await expect(deleteFile(at('a.txt'))).rejects.toThrow('no longer there');
    await backgroundScanEnded();
    expect([names(), starred()]).toEqual([['b.txt'], ['b.txt']]);
  });

  test("spares a folder that has taken the file's name", async () => {
    const { at, put } = await scannedPhone(['a.txt']);
    fs.rmSync(at('a.txt'));
    put('a.txt/precious.jpg', 'P');
    await expect(deleteFile(at('a.txt'))).rejects.toThrow('is a folder');
    expect(contents(at('a.txt'))).toEqual({ 'precious.jpg': 'P' });
  });
});

test.each(['Invoice #3 100%.pdf', 'a%20b.pdf', 'at 10:30.pdf', 'card/Docs/what? #1.pdf'])(
  '%s is shared whole, under its name',
  async (path) => {
    const { at } = await scannedPhone([path]);
    await shareFile(at(path));
    const [shared] = systemScreens().shared;
    expect([shared.path.split('/').pop(), shared.mimeType]).toEqual([entries()[0].name, 'application/pdf']);
    expect(fs.readFileSync(shared.path)).toEqual(fs.readFileSync(at(path)));
  },
);

test('a file that failed to open has a badge and no last-opened time, until it opens or changes', async () => {
  const { at, put } = await scannedPhone(['a.txt', 'b.txt']);
  for (const name of names()) await recordOpenFailure(at(name), damagedFile());
  await restart();
  const failed = { problem: 'It is damaged or incomplete.', accessedAt: null };
  expect(entries()).toMatchObject([failed, failed]);
  await recordOpened(at('a.txt'));
  put('b.txt', 'Downloaded again');
  await rescan();
  expect(entries()).toMatchObject([{ problem: null }, { problem: null }]);
});
