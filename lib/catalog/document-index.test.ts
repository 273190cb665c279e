import { DEFAULT_SETTINGS } from '@/lib/storage/settings';

import { toDocument } from './document';
import { DocumentIndex } from './document-index';

const file = (name, sizeBytes = 1) => ({ path: `/phone/${name}`, sizeBytes, modifiedAt: sizeBytes });
const document = (name, sizeBytes) => toDocument({ ...file(name, sizeBytes), content: null, foundIn: 0 });

async function openIndex(rows = new Map()) {
  const store = {
    getMany: async (keys) => keys.map((key) => rows.get(key) ?? null),
    setMany: jest.fn(async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value))),
    removeMany: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
  const onSaveError = jest.fn();
  const index = new DocumentIndex({
    store,
    settings: () => ({ ...DEFAULT_SETTINGS, permission: 'granted' }),
    recentFolder: () => '/recent',
    onChange() {},
    onSaveError,
  });
  await index.load();
  await index.updateScope(['/phone']);
  return { index, store, rows, onSaveError };
}

/** An index of a.txt to d.txt, with its later saves and events recorded. */
async function filledIndex() {
  const opened = await openIndex();
  await opened.index.apply({ put: ['a', 'b', 'c', 'd'].map((name, at) => document(`${name}.txt`, at + 1)) });
  const events = [];
  const namesOf = (documents) => documents.map(({ name }) => name);
  opened.index.subscribe(({ added, changed, moved, removed }) =>
    events.push({
      added: namesOf(added),
      changed: namesOf(changed),
      moved: moved.map(({ from, to }) => `${from.name} > ${to.name}`),
      removed: namesOf(removed),
    }),
  );
  opened.store.setMany.mockClear();
  return { ...opened, events };
}

const namesIn = (index) => index.catalog.orders.name.map(({ name }) => name);
const ONE_OF_EACH = { added: ['e.txt'], changed: ['a.txt'], moved: ['b.txt > z.txt'], removed: ['c.txt'] };

function endOf(index) {
  const nothing = new Set();
  return {
    scope: index.scope,
    unread: nothing,
    aliases: nothing,
    hashFile: async () => null,
    isConfirmedGone: async () => false,
  };
}

test('a batch is announced once and saved once', async () => {
  const { index, store, rows, events } = await filledIndex();
  await index.apply({
    put: [document('e.txt', 9), document('a.txt', 8)],
    moved: [{ from: '/phone/b.txt', to: document('z.txt', 2), isEdited: false }],
    deleted: ['/phone/c.txt'],
  });
  expect(events).toEqual([ONE_OF_EACH]);
  expect(store.setMany).toHaveBeenCalledTimes(1);
  expect(namesIn((await openIndex(rows)).index)).toEqual(['a.txt', 'd.txt', 'e.txt', 'z.txt']);
});

test('a scan is one batch, although its rows show earlier', async () => {
  const { index, store, events } = await filledIndex();
  const scan = index.beginScan();
  [file('e.txt', 9), file('a.txt', 8)].forEach(scan.add);
  await scan.show();
  expect([namesIn(index).includes('e.txt'), events]).toEqual([true, []]);
  [file('z.txt', 2), file('d.txt', 4)].forEach(scan.add);
  await scan.end(endOf(index));
  expect(events).toEqual([ONE_OF_EACH]);
  expect(store.setMany).toHaveBeenCalledTimes(1);
});

test('an empty batch saves nothing, and an unchanged document is not announced', async () => {
  const { index, store, events } = await filledIndex();
  await index.apply({});
  expect(store.setMany).not.toHaveBeenCalled();
  await index.apply({ put: [document('a.txt', 1)], deleted: ['/phone/unknown.txt'] });
  expect(events).toEqual([]);
});

test('a file that was edited as it moved is removed and added', async () => {
  const { index, events } = await filledIndex();
  await index.apply({ moved: [{ from: '/phone/b.txt', to: document('z.txt', 7), isEdited: true }] });
  expect(events).toEqual([{ added: ['z.txt'], changed: [], moved: [], removed: ['b.txt'] }]);
});

test('batches that start together take turns', async () => {
  const { index, rows } = await filledIndex();
  const batch = (prefix) => Array.from({ length: 2000 }, (_, at) => document(`${prefix}${at}.txt`));
  await Promise.all([
    index.apply({ put: batch('x') }),
    index.apply({ put: batch('y'), deleted: batch('x').map(({ path }) => path) }),
  ]);
  expect(namesIn((await openIndex(rows)).index)).toHaveLength(2004);
  expect(namesIn(index).filter((name) => name[0] === 'x')).toEqual([]);
});

test('a failed save is reported, and the next batch stores both', async () => {
  const { index, store, rows, onSaveError } = await filledIndex();
  store.setMany.mockRejectedValueOnce(new Error('Full'));
  await index.apply({ deleted: ['/phone/a.txt'] });
  expect(onSaveError).toHaveBeenCalledTimes(1);
  await index.apply({ deleted: ['/phone/b.txt'] });
  expect(namesIn((await openIndex(rows)).index)).toEqual(['c.txt', 'd.txt']);
});
