import fs from 'node:fs';

import { STORED } from '@/lib/storage/schema';
import { keyValueStore } from '@/platform/key-value';
import { database } from '@/stand-in/modules/@react-native-async-storage/async-storage';
import RELEASED from '@/testing/fixtures/stored-by-279e7a4.json';
import { entries, names, restart, starred } from '@/testing/library';
import { bootPhone } from '@/testing/phone';

import { stopBackgroundWork } from './background';
import { recordOpened, setFavorite } from './library';
import { quickScan, setFolderExcluded } from './scan';
import { updateSettings, useSettings } from './settings';

/** A phone as commit 279e7a4 left it: every key that it wrote, and the files that they describe. */
function bootReleasedPhone() {
  const phone = bootPhone();
  const { keys, files } = JSON.parse(JSON.stringify(RELEASED).replaceAll('ROOT', phone.root));
  for (const [path, { text, modifiedAt }] of Object.entries(files)) {
    fs.mkdirSync(path.slice(0, path.lastIndexOf('/')), { recursive: true });
    fs.writeFileSync(path, text);
    fs.utimesSync(path, new Date(), (modifiedAt + 0.5) / 1000);
  }
  database().rows = new Map(Object.entries(keys).map(([key, value]) => [key, JSON.stringify(value)]));
  return { ...phone, keys, files };
}

afterEach(stopBackgroundWork);

const problems = () => entries().flatMap(({ name, problem }) => (problem ? [name] : []));

describe('what 279e7a4 stored', () => {
  test('opens whole, key by key', async () => {
    const { keys, files } = bootReleasedPhone();
    const index = await restart();
    expect(useSettings.getState()).toMatchObject(keys.settings.data);
    expect(index.history).toEqual(keys.scan.data);
    expect([...index.userData.values()]).toEqual(keys['marks/0']);
    expect([...index.byPath.keys()]).toEqual(keys['index/0'].map(({ path }) => path));
    expect(await STORED.signatures.read(keyValueStore)).toMatchObject(keys.signatures.data);
    expect(await STORED.textStyle.read(keyValueStore)).toMatchObject(keys['text-style'].data);
    const [, { text }] = Object.entries(files).find(([path]) => path.endsWith('.original'));
    expect(STORED.recentOriginal.decode(text)).toEqual(JSON.parse(text).data);
  });

  test('keeps its stars through a scan and a restart, and they then follow their files', async () => {
    const { at } = bootReleasedPhone();
    await restart();
    await quickScan();
    await restart();
    expect(starred()).toEqual(['Lease.pdf', 'Picked.pdf']);
    fs.writeFileSync(at('Flat.pdf'), fs.readFileSync(at('Download/Lease.pdf')));
    fs.rmSync(at('Download/Lease.pdf'));
    await setFolderExcluded(at('Chat'), false);
    expect(starred()).toEqual(['Flat.pdf', 'Menu.pdf', 'Picked.pdf']);
  });

  test('has its exports named as Office files checked again, once', async () => {
    bootReleasedPhone();
    const unchecked = (index) =>
      index.catalog.orders.name.filter(({ content }) => !content).map(({ name }) => name);
    expect(unchecked(await restart())).toEqual(['Letter.doc', 'Statement.xls']);
    expect(problems()).toEqual(['Ticket.pdf']);
    await quickScan();
    expect(unchecked(await restart())).toEqual([]);
  });
});

describe('what a newer version stored', () => {
  const WRITES = {
    settings: () => updateSettings({ showHidden: false }),
    marks: ({ at }) => setFavorite(at('Download/Lease.pdf'), false),
    index: ({ put }) => put('new.txt', 'New') && quickScan(),
    scan: quickScan,
    signatures: () => STORED.signatures.write(keyValueStore, []),
    'text-style': () => STORED.textStyle.write(keyValueStore, { fontSize: 14, isMonospaced: false }),
  };

  function bootWithNewer(key) {
    const phone = bootReleasedPhone();
    database().rows.set(key, JSON.stringify({ ...phone.keys[key], version: 99 }));
    const stored = () => [...database().rows].filter(([each]) => each.split('/')[0] === key);
    return { ...phone, stored, before: stored() };
  }

  test.each(Object.keys(WRITES))('under "%s" is shown, and never overwritten', async (key) => {
    const phone = bootWithNewer(key);
    await restart();
    await expect(WRITES[key](phone)).rejects.toThrow('newer version');
    await recordOpened(phone.at('Download/Ticket.pdf'));
    expect(phone.stored()).toEqual(phone.before);
    expect([names().includes('Ticket.pdf'), starred()]).toEqual([true, ['Lease.pdf', 'Picked.pdf']]);
  });

  test('is not overwritten while it cannot be read', async () => {
    const phone = bootWithNewer('marks');
    await restart();
    phone.device.beforeCall = (_, target) => {
      if (target === 'database:marks') throw new Error('database is locked');
    };
    await expect(WRITES.marks(phone)).rejects.toThrow();
    expect(phone.stored()).toEqual(phone.before);
  });
});
