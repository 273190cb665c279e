// What the app needs of SQLite. Jest runs these over the Android adapter, and Playwright over the browser's.
import { CacheDatabase } from '@/lib/database/cache-database';
import { encodeChunk, tokensOf } from '@/lib/text-index/chunk-codec';
import { eraseUnusedTexts } from '@/lib/text-index/erase';
import { parseQuery } from '@/lib/text-index/query';
import { rankDocuments } from '@/lib/text-index/rank';
import { TEXT_INDEX_SCHEMA } from '@/lib/text-index/schema';
import { TextStore } from '@/lib/text-index/store';
import { Pacer } from '@/lib/utils/pacer';

const NOTES = { name: 'contract.db', version: 1, create: 'CREATE TABLE notes (value)' };
const add = (database, value) => database.query('INSERT INTO notes VALUES (?)', [value]);
const values = async (cache) =>
  (await cache.withConnection((database) => database.query('SELECT value FROM notes'))).map(({ value }) =>
    ArrayBuffer.isView(value) ? [...value] : value,
  );

const withNotes = (body) => async (databases) => {
  const cache = new CacheDatabase(databases, NOTES);
  return body(cache, databases).finally(cache.delete);
};

const documentSaying = (text, id) => {
  const chunk = [{ text, place: { kind: 'page', page: 1 } }];
  const file = {
    path: `/${id}.pdf`,
    searchablePath: `${id}.pdf`,
    sizeBytes: 1,
    modifiedAt: 1_799_999_999_999,
  };
  return {
    texts: [{ id, key: text, status: 'searchable', title: null, pageCount: 1 }],
    chunks: [{ textId: id, data: encodeChunk(chunk), ...tokensOf(chunk) }],
    entries: [{ ...file, encoding: null, textId: id, title: null }],
  };
};

/** Each case is a name, a function of the platform's `databases`, and what it must give. */
export const DATABASE_CONTRACT = [
  [
    'values of each type outlast closing',
    withNotes(async (cache) => {
      for (const value of ['保险 𠮷 "\'', 1_799_999_999_999, 0.5, null, Uint8Array.of(0, 255)])
        await cache.transaction((database) => add(database, value));
      await cache.close();
      return values(cache);
    }),
    ['保险 𠮷 "\'', 1_799_999_999_999, 0.5, null, [0, 255]],
  ],
  [
    'a failed transaction changes nothing',
    withNotes(async (cache) => {
      const failure = await cache
        .transaction((database) => add(database, 1).then(() => database.exec('NONSENSE')))
        .catch((error) => error.message);
      return [/syntax error/.test(failure), await values(cache)];
    }),
    [true, []],
  ],
  [
    'a deleted database comes back empty',
    withNotes(async (cache) => {
      await cache.transaction((database) => add(database, 1));
      await cache.delete();
      return values(cache);
    }),
    [],
  ],
  [
    'a database of another version is made anew',
    withNotes(async (cache, databases) => {
      await cache.transaction((database) => add(database, 1));
      await cache.close();
      const next = new CacheDatabase(databases, { ...NOTES, version: 2 });
      return values(next).finally(next.close);
    }),
    [],
  ],
  [
    'it writes through a log, overwrites what is deleted, and can shrink',
    withNotes((cache) =>
      cache.withConnection((database) =>
        database.query('SELECT * FROM pragma_journal_mode, pragma_secure_delete, pragma_auto_vacuum'),
      ),
    ),
    [{ journal_mode: 'wal', secure_delete: 1, auto_vacuum: 2 }],
  ],
  [
    'the text index ranks documents, and erases their words from its segments',
    async (databases) => {
      const database = new CacheDatabase(databases, { ...TEXT_INDEX_SCHEMA, name: 'contract.db' });
      const store = new TextStore(database);
      const found = async (query) => [...(await rankDocuments(database, parseQuery(query)))].flat();
      const holds = (word) =>
        database.query('SELECT 1 FROM words_data WHERE instr(block, CAST(? AS BLOB))', [word]);
      await store.write(documentSaying('zebra crossing, 保险', 1));
      await store.write(documentSaying('crossing by the zebra quagga', 2));
      const before = [(await found('zebra cr')).length, await found('保险'), (await holds('quagga')).length];
      await store.removeEntries([{ id: 2 }]);
      await eraseUnusedTexts(database, new Pacer());
      const after = [await found('quagga'), await holds('quagga')];
      await database.delete();
      return { before, after };
    },
    { before: [2, [['/1.pdf', 1_799_999_999_999, 1]], 1], after: [[], []] },
  ],
];
