import fs from 'node:fs';

import { rankGroups } from '@/lib/duplicates/rank';
import { deletionsIn, keepAll, toggle } from '@/lib/duplicates/selection';
import { Pacer } from '@/lib/utils/pacer';
import { registerBackgroundTask } from '@/stores/background';
import { useDuplicates } from '@/stores/duplicates';
import { recordOpened, renameFile, setFavorite, useLibrary } from '@/stores/library';
import { changeScope, rescan } from '@/stores/scan';
import { rankedDuplicates, suggestedDeletions } from '@/testing/duplicates';
import { restart, scannedPhone, starred, userDataOf } from '@/testing/library';
import { storedFiles } from '@/testing/stored-files';

import { deleteCopies, refreshDuplicates } from './duplicates';

const work = () => ({ pacer: new Pacer() });
const WHATSAPP = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Documents';
const long = (start, end = '') => start + '.'.repeat(20_000) + end;
const namesInGroups = async () =>
  (await rankedDuplicates()).map(({ files }) => files.map(({ name }) => name).sort());
const bytesReadBy = async (device, act) => {
  const before = device.bytesRead;
  await act();
  return device.bytesRead - before;
};

// Only the tests that ask for it compare files, so that each can count its own reads.
afterEach(() => registerBackgroundTask('duplicates', async () => {}));

describe('finding', () => {
  test('groups identical files, the largest gain first, and no empty ones', async () => {
    await scannedPhone({
      'a.txt': 'Small',
      'card/b.txt': 'Small',
      'c.txt': 'Other',
      'd.txt': long('A'),
      'e.txt': long('A'),
      'differs at the end.txt': long('', 'Z'),
      'differs at the end too.txt': long('', 'Y'),
      'f.txt': 'Thr',
      'g.txt': 'Thr',
      'h.txt': 'Thr',
      'empty.txt': '',
      'empty too.txt': '',
    });
    expect(await namesInGroups()).toEqual([
      ['d.txt', 'e.txt'],
      ['f.txt', 'g.txt', 'h.txt'],
      ['a.txt', 'b.txt'],
    ]);
  });

  test('reads only files of equal size, only their start if that differs, and nothing a second time', async () => {
    const { device, at } = await scannedPhone({
      'alone.txt': long('Alone'),
      'a.txt': long('A'),
      'b.txt': long('A'),
      'c.txt': long('C'),
    });
    expect(await bytesReadBy(device, refreshDuplicates)).toBe(3 * 4096 + 2 * 20_001);
    await restart();
    expect(await bytesReadBy(device, refreshDuplicates)).toBe(0);
    expect(await bytesReadBy(device, () => renameFile(at('a.txt'), 'z').then(refreshDuplicates))).toBe(0);
    expect(await namesInGroups()).toEqual([['b.txt', 'z.txt']]);
  });

  test('follows edits and new copies', async () => {
    const { put } = await scannedPhone({ 'a.txt': 'One', 'b.txt': 'One' });
    await refreshDuplicates();
    fs.utimesSync(put('b.txt', 'Two'), 5, 5);
    put('c.txt', 'Two');
    await rescan();
    expect(await namesInGroups()).toEqual([['b.txt', 'c.txt']]);
  });

  test('does not take a link to a file for a copy of it', async () => {
    const { at } = await scannedPhone({ 'Download/real (1).txt': 'One' });
    fs.symlinkSync(at('Download/real (1).txt'), at('link.txt'));
    await rescan();
    expect(await namesInGroups()).toEqual([]);
  });

  test.each([
    ['a full disk', ({ device }) => (device.freeBytes = 0)],
    ['an unreadable third file', ({ device, at }) => device.unreadable.add(at('c.txt'))],
    [
      'a corrupt database',
      ({ device }) => {
        fs.mkdirSync(`${device.filesDir}/databases`, { recursive: true });
        fs.writeFileSync(`${device.filesDir}/databases/hashes.db`, 'x'.repeat(9000));
      },
    ],
  ])('works with %s', async (_, arrange) => {
    arrange(await scannedPhone({ 'a.txt': 'One', 'b.txt': 'One', 'c.txt': 'Two' }));
    expect(await namesInGroups()).toEqual([['a.txt', 'b.txt']]);
    expect(useDuplicates.getState().progress).toBe(1);
  });
});

describe('the file to keep', () => {
  test.each([
    ['Download/statement.txt', 'Download/statement (1).txt'],
    ['Download/statement.txt', 'Download/statement-1.txt'],
    ['Work/Plan.txt', 'Work/Plan - Copy.txt'],
    ['Tax/Lease.txt', 'Download/Lease.txt'],
    ['Download/Tax/Lease.txt', 'Download/Lease.txt'],
    ['card/Books/Biology.txt', `${WHATSAPP}/Biology.txt`],
    ['Download/Biology.txt', `${WHATSAPP}/DOC-20260902-WA0011.txt`],
    ['Download/Ticket.txt', 'Download/e20927ce8adf817d.txt'],
    [`${WHATSAPP}/a (1).txt`, 'Tax/.trashed-1799-a.txt'],
    ['Download/a (1).txt', 'Tax/a.pdf'],
  ])('is %s, not the older %s', async (keep, copy) => {
    const { at } = await scannedPhone({ [keep]: 'Same', [copy]: 'Same' });
    fs.utimesSync(at(copy), 5, 5);
    await changeScope({ showHidden: true });
    expect(await suggestedDeletions()).toMatchObject([
      { keep: { path: at(keep) }, copy: { path: at(copy) } },
    ]);
  });

  test('is a starred one, and no starred file is suggested for deletion', async () => {
    const { at } = await scannedPhone({ 'Tax/a.txt': 'Same', 'a (1).txt': 'Same', 'a (2).txt': 'Same' });
    for (const name of ['a (1).txt', 'a (2).txt']) await setFavorite(at(name), true);
    expect((await suggestedDeletions()).map(({ copy }) => copy.path)).toEqual([at('Tax/a.txt')]);
  });

  test('can be changed, and one always stays', async () => {
    const { at, internal } = await scannedPhone({ 'a.txt': 'Same', 'a (1).txt': 'Same' });
    await refreshDuplicates();
    const { userData } = useLibrary.getState();
    const groups = rankGroups(useDuplicates.getState().groups, userData, { primary: internal, mounted: [] });
    const ticked = (choices) => deletionsIn(groups[0], userData, choices).map(({ copy }) => copy.name);
    expect(ticked(toggle(groups[0], userData, new Map(), at('a.txt')))).toEqual(['a.txt']);
    expect(ticked(keepAll(groups))).toEqual([]);
    expect(ticked(new Map(groups[0].files.map(({ path }) => [path, true])))).toEqual(['a (1).txt']);
  });
});

describe('deleting copies', () => {
  const PAIR = { 'a.txt': 'Same', 'a (1).txt': 'Same' };
  const rewriteUnseen = (path) => {
    const { atimeMs, mtimeMs } = fs.statSync(path);
    fs.writeFileSync(path, 'Diff');
    fs.utimesSync(path, atimeMs / 1000, mtimeMs / 1000);
  };

  test('gives the kept file the star and the last-opened time', async () => {
    const phone = await scannedPhone({ ...PAIR, 'a (2).txt': 'Same' });
    const deletions = await suggestedDeletions();
    await setFavorite(phone.at('a (1).txt'), true);
    await recordOpened(phone.at('a (2).txt'));
    const { accessedAt } = await userDataOf(phone.at('a (2).txt'));
    expect((await deleteCopies(deletions, work())).failures).toEqual([]);
    await restart();
    expect(storedFiles(phone)).toEqual({ 'a.txt': 'Same' });
    expect(await userDataOf(phone.at('a.txt'))).toMatchObject({ isFavorite: true, accessedAt });
  });

  test.each([
    ['the copy has changed', 'It has changed', ({ at }) => rewriteUnseen(at('a (1).txt'))],
    ['the kept file has changed', '"a.txt", has changed', ({ at }) => rewriteUnseen(at('a.txt'))],
    ['the kept file is gone', 'no longer there', ({ at }) => fs.rmSync(at('a.txt'))],
    [
      'the kept file has become a link to it',
      'second name',
      ({ at }) => {
        fs.rmSync(at('a.txt'));
        fs.symlinkSync(at('a (1).txt'), at('a.txt'));
      },
    ],
  ])('leaves a copy if %s, and drops the group', async (_, message, change) => {
    const phone = await scannedPhone(PAIR);
    const deletions = await suggestedDeletions();
    change(phone);
    const before = storedFiles(phone);
    const { failures } = await deleteCopies(deletions, work());
    expect(failures).toEqual([{ path: phone.at('a (1).txt'), message: expect.stringContaining(message) }]);
    expect(storedFiles(phone)).toEqual(before);
    expect(await namesInGroups()).toEqual([]);
  });

  test('leaves a copy that is saved while the kept file is read', async () => {
    const phone = await scannedPhone(PAIR);
    const deletions = await suggestedDeletions();
    phone.device.beforeCall = (call, target) =>
      call === 'read' && target === phone.at('a.txt') && phone.put('a (1).txt', 'Edited');
    await deleteCopies(deletions, work());
    expect(storedFiles(phone)).toEqual({ 'a.txt': 'Same', 'a (1).txt': 'Edited' });
  });

  test('on a full disk deletes copies, except one whose star could not be handed over', async () => {
    const phone = await scannedPhone({ ...PAIR, 'a (2).txt': 'Same' });
    const deletions = await suggestedDeletions();
    await setFavorite(phone.at('a (1).txt'), true);
    await recordOpened(phone.at('a (2).txt'));
    phone.device.freeBytes = 0;
    await deleteCopies(deletions, work());
    expect([storedFiles(phone), starred()]).toEqual([PAIR, ['a (1).txt']]);
  });
});
