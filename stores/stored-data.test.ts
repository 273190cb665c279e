import { toDocument } from '@/lib/catalog/document';
import { DEFAULT_SETTINGS } from '@/lib/storage/settings';
import { database } from '@/stand-in/modules/@react-native-async-storage/async-storage';
import FORMAT_1 from '@/testing/fixtures/stored-format-1.json';
import { entries, names, restart, scannedPhone, starred } from '@/testing/library';
import { bootPhone } from '@/testing/phone';

import { stopBackgroundWork } from './background';
import { library, recordOpened, setFavorite, useLibrary } from './library';
import { rescan } from './scan';
import { updateSettings, useSettings } from './settings';

async function addToIndex(paths) {
  const { index } = await library();
  const documents = paths.map((path, at) =>
    toDocument({ path, sizeBytes: at, modifiedAt: at, content: 'pdf', foundIn: 0 }),
  );
  await index.apply({ put: documents });
  await index.save();
}

test('format 1 opens whole', async () => {
  bootPhone();
  database().rows = new Map(Object.entries(FORMAT_1).map(([key, value]) => [key, JSON.stringify(value)]));
  const index = await restart();
  expect(useSettings.getState()).toEqual({ ...DEFAULT_SETTINGS, ...FORMAT_1.settings.data });
  expect(index.history).toEqual(FORMAT_1.scan.data);
  expect([...index.userData.values()]).toEqual(FORMAT_1['marks/0']);
  expect(entries()).toMatchObject([
    {
      name: 'Lease.pdf',
      sizeBytes: 48211,
      isFavorite: true,
      accessedAt: 1799000000000,
      pageCount: 4,
      problem: null,
    },
    { name: 'Notes.txt', path: '/storage/1A2B-3C4D/Notes.txt', isFavorite: false, problem: null },
    { name: 'Ticket.pdf', problem: expect.stringMatching(/web page/) },
  ]);
});

test('50,000 documents, some with very long paths, are stored in slices that Android can read', async () => {
  const { at } = await scannedPhone([]);
  const folder = (number) =>
    number < 1500 ? `${'报'.repeat(80)}/`.repeat(15) : 'WhatsApp/Media/WhatsApp Documents/';
  await addToIndex(Array.from({ length: 50_000 }, (_, number) => at(`${folder(number)}DOC-${number}.pdf`)));

  const shown = [];
  const unsubscribe = useLibrary.subscribe(({ catalog }) => shown.push(catalog.orders.modified.at(-1)?.name));
  expect((await restart()).byPath.size).toBe(50_000);
  unsubscribe();
  // The first rows shown are already the first of the whole list.
  expect(new Set(shown.filter(Boolean))).toEqual(new Set(['DOC-49999.pdf']));

  await rescan();
  expect([...database().rows.keys()].sort()).toEqual(['folders', 'folders/0', 'index', 'scan', 'settings']);
});

test("the index would not fit Android's default 6 MB, and says so", async () => {
  const { at, device } = await scannedPhone([]);
  device.databaseCapBytes = 6 * 1024 * 1024;
  const paths = Array.from({ length: 20_000 }, (_, number) => at(`${'folder/'.repeat(40)}${number}.pdf`));
  await expect(addToIndex(paths)).rejects.toThrow('Not enough space');
});

test('starring and opening write only the user data', async () => {
  const { at } = await scannedPhone(['a.pdf']);
  database().writtenKeys.length = 0;
  await setFavorite(at('a.pdf'), true);
  await recordOpened(at('a.pdf'));
  expect(new Set(database().writtenKeys)).toEqual(new Set(['marks', 'marks/0']));
});

test('a full disk says "Not enough space", takes back the star, and stores the rest later', async () => {
  const { at, put, device } = await scannedPhone(['a.pdf']);
  device.freeBytes = 0;
  put('b.txt', 'b');
  await expect(setFavorite(at('a.pdf'), true)).rejects.toThrow('Not enough space');
  expect(starred()).toEqual([]);
  await recordOpened(at('a.pdf'));
  await expect(rescan()).rejects.toThrow('Not enough space');
  expect(names()).toEqual(['a.pdf', 'b.txt']);

  device.freeBytes = Infinity;
  await rescan();
  await restart();
  expect([names(), starred()]).toEqual([['a.pdf', 'b.txt'], []]);
  expect(entries()[0].accessedAt).not.toBeNull();
});

test('settings are remembered, and a bad one falls back alone', async () => {
  await scannedPhone([]);
  await updateSettings({ sort: { key: 'size', direction: 'asc' }, showHidden: 'maybe' });
  await restart();
  expect(useSettings.getState()).toMatchObject({
    sort: { key: 'size', direction: 'asc' },
    showHidden: false,
  });
});

test('a store that cannot be read gives defaults and is not overwritten, and a scan fills the lists again', async () => {
  const { device } = await scannedPhone(['a.pdf']);
  await updateSettings({ showHidden: true });
  device.beforeCall = (_, target) => {
    if (target.startsWith('database:')) throw new Error('disk I/O error');
  };
  await restart();
  expect([useSettings.getState(), names()]).toEqual([{ ...DEFAULT_SETTINGS, permission: 'granted' }, []]);
  await expect(rescan()).rejects.toThrow("can't be saved");
  expect(names()).toEqual(['a.pdf']);
  await stopBackgroundWork();
  device.beforeCall = null;
  await expect(updateSettings({ searchInside: false })).rejects.toThrow("can't be saved");
  await restart();
  expect(useSettings.getState().showHidden).toBe(true);
});
