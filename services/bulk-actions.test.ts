import fs from 'node:fs';

import { Pacer } from '@/lib/utils/pacer';
import { keyValueStore } from '@/platform/key-value';
import { recordPosition, setFavorite } from '@/stores/library';
import {
  backgroundScanEnded,
  names,
  paths,
  restart,
  scannedPhone,
  starred,
  userDataOf,
} from '@/testing/library';
import { storedFiles } from '@/testing/stored-files';

import { deleteFiles, moveFiles } from './bulk-actions';
import { createFolder, listSubfolders } from './move-destinations';

const work = () => ({ pacer: new Pacer() });
const failure = (path, text) => ({ path, message: expect.stringContaining(text) });

function cancellingAt(fraction) {
  const controller = new AbortController();
  return { pacer: new Pacer(controller.signal), onProgress: (now) => now >= fraction && controller.abort() };
}

describe('deleting', () => {
  test('1,000 files saves the index once', async () => {
    const phone = await scannedPhone(Array.from({ length: 1001 }, (_, at) => `Download/${at}.txt`));
    const write = jest.spyOn(keyValueStore, 'setMany');
    expect((await deleteFiles(paths().slice(1), work())).done).toHaveLength(1000);
    expect(write).toHaveBeenCalledTimes(1);
    await restart();
    expect([names(), Object.keys(storedFiles(phone))]).toEqual([['0.txt'], ['Download/0.txt']]);
  });

  test('names each file that fails, and goes on', async () => {
    const { at, device, card } = await scannedPhone(['card/a.txt', 'b.txt', 'c.txt']);
    device.readOnly.add(card);
    fs.renameSync(at('b.txt'), at('elsewhere.txt'));
    expect(await deleteFiles(paths(), work())).toEqual({
      done: [at('c.txt')],
      failures: [failure(at('card/a.txt'), 'read-only'), failure(at('b.txt'), 'no longer there')],
      wasCancelled: false,
    });
    expect(names()).toEqual(['a.txt']);
    await backgroundScanEnded();
    expect(names()).toEqual(['a.txt', 'elsewhere.txt']);
  });

  test("leaves an ejected card's files and stars in the index", async () => {
    const { at, card } = await scannedPhone(['card/a.txt']);
    await setFavorite(at('card/a.txt'), true);
    fs.renameSync(card, `${card}.ejected`);
    expect((await deleteFiles(paths(), work())).failures).toEqual([failure(at('card/a.txt'), 'ejected')]);
    expect(starred()).toEqual(['a.txt']);
  });

  test('can be cancelled, and the lists show what is left', async () => {
    await scannedPhone(['a.txt', 'b.txt', 'c.txt', 'd.txt']);
    expect((await deleteFiles(paths(), cancellingAt(0.5))).wasCancelled).toBe(true);
    expect(names()).toEqual(['c.txt', 'd.txt']);
  });
});

describe.each(['Tax', 'card/Tax'])('moving to %s', (folder) => {
  test('keeps the star, the reading position and the date', async () => {
    const phone = await scannedPhone({ 'Download/a.txt': 'A' });
    const [from, to] = [phone.at('Download/a.txt'), phone.at(`${folder}/a.txt`)];
    const modifiedAt = Math.floor(fs.statSync(from).mtimeMs);
    await setFavorite(from, true);
    await recordPosition(from, { kind: 'offset', offset: 1 });
    await moveFiles([from], phone.at(folder), work());
    await restart();
    expect([paths(), storedFiles(phone)]).toEqual([[to], { [`${folder}/a.txt`]: 'A' }]);
    expect(await userDataOf(to)).toMatchObject({ isFavorite: true, position: { offset: 1 } });
    expect(Math.abs(fs.statSync(to).mtimeMs - modifiedAt)).toBeLessThan(2);
  });

  test('never replaces a file, and leaves alone one that is already there', async () => {
    const phone = await scannedPhone({ 'x/a.txt': '1', 'y/a.txt': '2', [`${folder}/A.TXT`]: '3' });
    const chosen = ['x/a.txt', 'y/a.txt', `${folder}/A.TXT`].map(phone.at);
    expect((await moveFiles(chosen, phone.at(folder), work())).done).toEqual(chosen);
    expect(storedFiles(phone)).toEqual({
      [`${folder}/A.TXT`]: '3',
      [`${folder}/a (1).txt`]: '1',
      [`${folder}/a (2).txt`]: '2',
    });
  });
});

describe('a move to another volume keeps the original and leaves nothing behind', () => {
  const onRead = (device, act) => {
    device.beforeCall = (call, target) => call === 'read' && target.endsWith('.partial') && act(target);
  };
  test.each([
    ['on a full disk', 'Not enough space', ({ device }) => (device.freeBytes = 3)],
    [
      'when the copy is corrupt',
      'differed',
      ({ device }) => onRead(device, (copy) => fs.writeFileSync(copy, 'Cxntent')),
    ],
    ["when the original can't be deleted", 'read-only', ({ device, card }) => device.readOnly.add(card)],
    [
      'when it is saved meanwhile',
      'changed',
      ({ device, at }) => onRead(device, () => fs.utimesSync(at('card/a.txt'), 5, 5)),
    ],
  ])('%s', async (_, message, arrange) => {
    const phone = await scannedPhone({ 'card/a.txt': 'Content' });
    arrange(phone);
    const { failures } = await moveFiles(paths(), phone.at('Tax'), work());
    expect(failures).toEqual([failure(phone.at('card/a.txt'), message)]);
    expect(storedFiles(phone)).toEqual({ 'card/a.txt': 'Content' });
  });

  test('when it is cancelled midway', async () => {
    const phone = await scannedPhone({ 'card/a.txt': 'Content' });
    expect(await moveFiles(paths(), phone.at('Tax'), cancellingAt(0.5))).toMatchObject({
      wasCancelled: true,
    });
    expect(storedFiles(phone)).toEqual({ 'card/a.txt': 'Content' });
  });
});

test('destinations are ordinary folders, and a new one needs a valid, free name', async () => {
  const { at, internal } = await scannedPhone([
    'Work/a.txt',
    'bills/b.txt',
    '.bin/c.txt',
    'Android/d.txt',
    'e.txt',
  ]);
  expect(await createFolder(internal, ' Tax 2026. ')).toBe(at('Tax 2026'));
  expect(await createFolder(internal, 'work')).toBe(at('Work'));
  await expect(createFolder(internal, '../x')).rejects.toThrow("can't contain");
  await expect(createFolder(internal, '..')).rejects.toThrow('dot');
  await expect(createFolder(internal, 'E.txt')).rejects.toThrow('A file here');
  expect(await listSubfolders(internal)).toEqual(['bills', 'Tax 2026', 'Work'].map(at));
});
