import fs from 'node:fs';
import path from 'node:path';

import { database } from '@/stand-in/modules/@react-native-async-storage/async-storage';
import { entries, names, restart, scannedPhone, starred } from '@/testing/library';

import { forgetIfGone, recordOpened, recordPageCount, setFavorite } from './library';
import { changeScope, rescan, stopScan } from './scan';

/** A phone on which Docs/a.pdf is starred and has been opened. Its files are look-alikes of each other. */
async function phoneWithStar(...lookAlikes) {
  const phone = await scannedPhone({ 'other.txt': 'other' });
  const addAlike = (relative) => fs.utimesSync(phone.put(relative, '%PDF-1.4 same'), 1.7e9, 1.7e9);
  const move = (from, to) => {
    fs.mkdirSync(path.dirname(phone.at(to)), { recursive: true });
    fs.renameSync(phone.at(from), phone.at(to));
  };
  ['Docs/a.pdf', ...lookAlikes].forEach(addAlike);
  await rescan();
  await setFavorite(phone.at('Docs/a.pdf'), true);
  await recordOpened(phone.at('Docs/a.pdf'));
  return { ...phone, addAlike, move, remove: (relative) => fs.rmSync(phone.at(relative)) };
}

describe('a star outlives', () => {
  test.each([
    ['a lost index', (rows) => ['index', 'index/0', 'scan'].forEach((key) => rows.delete(key))],
    ['a corrupt slice', (rows) => rows.set('index/0', '[{"path":')],
    ['an index of the wrong shape', (rows) => rows.set('index/0', '[7,{"path":"/x.exe"}]')],
    ['a slice too large to read', (rows) => rows.set('index/0', 'x'.repeat(3e6))],
    ["damage to the user data's slice count", (rows) => rows.set('marks', '?')],
  ])('%s, with its access time', async (_, damage) => {
    await phoneWithStar();
    const before = entries();
    damage(database().rows);
    await restart();
    await rescan();
    await restart();
    expect(entries()).toEqual(before);
  });

  test('reads of the user data that fail for a while', async () => {
    const { at, device } = await phoneWithStar();
    device.beforeCall = (_, target) => {
      if (target === 'database:marks/0') throw new Error('database is locked');
    };
    await restart();
    await expect(setFavorite(at('other.txt'), true)).rejects.toThrow("can't be saved");
    device.beforeCall = null;
    await setFavorite(at('other.txt'), true);
    await restart();
    expect(starred()).toEqual(['a.pdf', 'other.txt']);
  });

  test('"show hidden" going off and on', async () => {
    const { at, put } = await phoneWithStar();
    put('.secret/b.txt', 'b');
    await changeScope({ showHidden: true });
    await setFavorite(at('.secret/b.txt'), true);
    await changeScope({ showHidden: false });
    await restart();
    await changeScope({ showHidden: true });
    expect(starred()).toEqual(['a.pdf', 'b.txt']);
  });

  test('an ejected card', async () => {
    const { at, card } = await scannedPhone(['a.pdf', 'card/b.pdf']);
    await setFavorite(at('card/b.pdf'), true);
    fs.renameSync(card, `${card}.out`);
    await rescan();
    await restart();
    expect(names()).toEqual(['a.pdf']);
    fs.renameSync(`${card}.out`, card);
    await rescan();
    expect(starred()).toEqual(['b.pdf']);
  });

  test('an edit, which clears the page count', async () => {
    const { at, put } = await phoneWithStar();
    await recordPageCount(at('Docs/a.pdf'), 3);
    expect(entries()[0].pageCount).toBe(3);
    put('Docs/a.pdf', '%PDF-1.4 edited since');
    await rescan();
    expect(entries()[0]).toMatchObject({ isFavorite: true, pageCount: null });
  });

  test('a scan that missed the file, which then came back edited', async () => {
    const { put, remove } = await phoneWithStar();
    remove('Docs/a.pdf');
    await rescan();
    put('Docs/a.pdf', '%PDF-1.4 edited meanwhile');
    await rescan();
    expect(starred()).toEqual(['a.pdf']);
  });

  test('a stay in the bin', async () => {
    const { move } = await phoneWithStar('twin.pdf');
    move('Docs/a.pdf', '.trash/a.pdf');
    await rescan();
    move('.trash/a.pdf', 'Docs/a.pdf');
    await rescan();
    expect(starred()).toEqual(['a.pdf']);
  });
});

describe('a star follows', () => {
  test('a move and rename by another app, with the access time', async () => {
    const { move } = await phoneWithStar('old twin.pdf');
    const { accessedAt } = entries()[0];
    move('Docs/a.pdf', 'New/b.pdf');
    await rescan();
    await restart();
    expect(entries().filter(({ isFavorite }) => isFavorite)).toMatchObject([{ name: 'b.pdf', accessedAt }]);
  });

  test('a move to the card that gave the file a new time', async () => {
    const { at, move } = await phoneWithStar();
    move('Docs/a.pdf', 'card/a.pdf');
    fs.utimesSync(at('card/a.pdf'), 1.8e9, 1.8e9);
    await rescan();
    expect(entries()[0]).toMatchObject({ path: at('card/a.pdf'), isFavorite: true });
  });

  test.each([
    ['at once', () => undefined],
    ['after a scan', rescan],
  ])('a copy with a new name and time, when the original is deleted %s', async (_, between) => {
    const { put, remove } = await phoneWithStar();
    put('New/b.pdf', '%PDF-1.4 same');
    await between();
    remove('Docs/a.pdf');
    await rescan();
    expect(starred()).toEqual(['b.pdf']);
  });

  test('a move during a scan, to a folder not yet listed', async () => {
    const { at, put, move, device } = await phoneWithStar();
    put('Pictures/photo.jpg', '');
    device.beforeCall = (call, target) => {
      if (call !== 'list' || target !== at('Pictures')) return;
      device.beforeCall = null;
      move('Docs/a.pdf', 'Pictures/b.pdf');
    };
    await rescan();
    expect([names(), starred()]).toEqual([['b.pdf', 'other.txt'], ['b.pdf']]);
  });

  test('a move over an older file of its name', async () => {
    const { at, put, move } = await phoneWithStar();
    put('Old/a.pdf', '%PDF-1.4 an older draft');
    await rescan();
    move('Docs/a.pdf', 'Old/a.pdf');
    await rescan();
    expect(entries()[0]).toMatchObject({ path: at('Old/a.pdf'), isFavorite: true });
  });

  test('a folder of look-alikes that moved together', async () => {
    const { move } = await phoneWithStar('Docs/b.pdf', 'Docs/c.pdf');
    move('Docs', 'Archive');
    await rescan();
    expect(starred()).toEqual(['a.pdf']);
  });

  test('a move that a stopped scan saw only half of', async () => {
    const { at, move, put, device } = await phoneWithStar();
    move('Docs/a.pdf', 'Download/b.pdf');
    put('Music/x/y.txt', '');
    device.beforeCall = (_, target) => target === at('Music') + '/x' && stopScan();
    await rescan();
    expect(names()).toEqual(expect.arrayContaining(['a.pdf', 'b.pdf']));
    device.beforeCall = null;
    await restart();
    await rescan();
    expect(starred()).toEqual(['b.pdf']);
  });

  test('a move that the viewer noticed first', async () => {
    const { at, move } = await phoneWithStar();
    move('Docs/a.pdf', 'b.pdf');
    await forgetIfGone(at('Docs/a.pdf'));
    expect(names()).toEqual(['other.txt']);
    await rescan();
    expect(starred()).toEqual(['b.pdf']);
  });

  test('a move to a card that was then out for a while', async () => {
    const { card, move } = await phoneWithStar();
    move('Docs/a.pdf', 'card/b.pdf');
    fs.renameSync(card, `${card}.out`);
    await rescan();
    fs.renameSync(`${card}.out`, card);
    await rescan();
    expect(starred()).toEqual(['b.pdf']);
  });
});

describe('a star never goes to', () => {
  const expectNoStarAfterScan = async () => {
    await rescan();
    expect(starred()).toEqual([]);
  };

  test('a different file of the same name, size and time on the card', async () => {
    const { remove, put } = await phoneWithStar();
    remove('Docs/a.pdf');
    fs.utimesSync(put('card/a.pdf', '%PDF-1.4 diff'), 1.7e9, 1.7e9);
    await expectNoStarAfterScan();
  });

  test('an old look-alike, even when that moves later', async () => {
    const { remove, move } = await phoneWithStar('twin.pdf');
    remove('Docs/a.pdf');
    await expectNoStarAfterScan();
    move('twin.pdf', 'moved twin.pdf');
    await expectNoStarAfterScan();
  });

  test('an old look-alike that moved as the starred file was deleted', async () => {
    const { remove, move } = await phoneWithStar('twin.pdf');
    remove('Docs/a.pdf');
    move('twin.pdf', 'New/twin.pdf');
    await expectNoStarAfterScan();
  });

  test('either of two new look-alikes, even when one goes', async () => {
    const { remove, move, addAlike } = await phoneWithStar();
    move('Docs/a.pdf', 'b.pdf');
    addAlike('c.pdf');
    await expectNoStarAfterScan();
    remove('b.pdf');
    await expectNoStarAfterScan();
  });

  test('a look-alike that only seems new because the index was lost', async () => {
    const { remove } = await phoneWithStar('twin.pdf');
    remove('Docs/a.pdf');
    database().rows.delete('index/0');
    await restart();
    await expectNoStarAfterScan();
  });

  test('a look-alike that only seems new because it was hidden', async () => {
    const { remove } = await phoneWithStar('.old/a.pdf');
    remove('Docs/a.pdf');
    await changeScope({ showHidden: true });
    expect([names(), starred()]).toEqual([['a.pdf', 'other.txt'], []]);
  });

  test('another file that takes its name after several scans', async () => {
    const { remove, put } = await phoneWithStar();
    remove('Docs/a.pdf');
    for (let scans = 0; scans < 3; scans += 1) await rescan();
    put('Docs/a.pdf', '%PDF-1.4 another file');
    await expectNoStarAfterScan();
  });
});
