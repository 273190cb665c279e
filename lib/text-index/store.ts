import type { FoundFile } from '@/lib/catalog/document';
import { DatabaseResetError, type CacheDatabase } from '@/lib/database/cache-database';
import { insertRows, placeholders, type Database } from '@/lib/database/database';

import type { ChunkTokens } from './chunk-codec';
import { CHUNK_TOKEN_TABLES, type ReadStatus } from './schema';
import { tokenize } from './tokenize';

/** A version of a file, and the text that was read from it. */
export interface Entry extends FoundFile {
  /** The one that the user chose. */
  encoding: string | null;
  textId: number;
  title: string | null;
}

export interface StoredEntry extends Entry {
  id: number;
}

export interface NewEntry extends Entry {
  searchablePath: string;
}

export interface TextRecord {
  id: number;
  /** Names the content that it was read from. Null until all its chunks are written. */
  key: string | null;
  status: ReadStatus | null;
  title: string | null;
  pageCount: number | null;
}

export interface ChunkRecord extends ChunkTokens {
  textId: number;
  data: Uint8Array;
}

export interface Batch {
  texts: TextRecord[];
  chunks: ChunkRecord[];
  entries: NewEntry[];
}

const ENTRIES_PER_CALL = 500;

async function lastId(database: Database, table: string): Promise<number> {
  const [row] = await database.query<{ id: number | null }>(`SELECT max(id) AS id FROM ${table}`);
  return row?.id ?? 0;
}

async function insertChunks(database: Database, chunks: ChunkRecord[]): Promise<void> {
  if (chunks.length === 0) return;
  const firstId = (await lastId(database, 'chunks')) + 1;
  const column = (name: keyof ChunkRecord) => chunks.map((chunk, at) => [firstId + at, chunk[name]]);
  await insertRows(database, 'INSERT INTO chunks', column('textId'));
  await insertRows(database, 'INSERT INTO chunk_data', column('data'));
  for (const table of CHUNK_TOKEN_TABLES)
    await insertRows(database, `INSERT INTO ${table} (rowid, tokens)`, column(table));
}

async function insertEntries(database: Database, entries: NewEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const firstId = (await lastId(database, 'documents')) + 1;
  const documents = entries.map(({ path, sizeBytes, modifiedAt, encoding, textId }, at) => [
    firstId + at,
    path,
    sizeBytes,
    modifiedAt,
    encoding,
    textId,
  ]);
  const labels = entries.flatMap(({ searchablePath, title }, at) => [
    [2 * (firstId + at), tokenize(searchablePath)],
    [2 * (firstId + at) + 1, tokenize(title ?? '')],
  ]);
  await insertRows(database, 'INSERT INTO documents', documents);
  await insertRows(database, 'INSERT INTO labels (rowid, tokens)', labels);
}

/** Changes the text index. Each call leaves it whole, whenever the app is killed. */
export class TextStore {
  private readonly database: CacheDatabase;
  private readonly generation: number;

  constructor(database: CacheDatabase) {
    this.database = database;
    this.generation = database.generation;
  }

  /** In pages, so that they are never all in memory. */
  async *entries(): AsyncGenerator<StoredEntry[]> {
    for (let after = 0; ;) {
      const sql = `SELECT documents.*, title FROM documents JOIN texts ON texts.id = textId
        WHERE documents.id > ? ORDER BY documents.id LIMIT ${ENTRIES_PER_CALL}`;
      const page = await this.database.query<StoredEntry>(sql, [after]);
      yield page;
      if (page.length < ENTRIES_PER_CALL) return;
      after = page.at(-1)!.id;
    }
  }

  lastTextId = () => this.database.withConnection((database) => lastId(database, 'texts'));

  async textWithKey(key: string): Promise<TextRecord | undefined> {
    return (await this.database.query<TextRecord>('SELECT * FROM texts WHERE key = ? LIMIT 1', [key]))[0];
  }

  write = ({ texts, chunks, entries }: Batch) =>
    this.database.transaction(async (database) => {
      // A batch builds on earlier ones.
      if (this.database.generation !== this.generation)
        throw new DatabaseResetError('The index was deleted.');
      const textRows = texts.map(({ id, key, status, title, pageCount }) => [
        id,
        key,
        status,
        title,
        pageCount,
      ]);
      await insertRows(database, 'INSERT OR REPLACE INTO texts', textRows);
      await insertChunks(database, chunks);
      await insertEntries(database, entries);
    });

  /** Their texts stay until `eraseUnusedTexts`, for a moved file to take over. */
  async removeEntries(entries: readonly StoredEntry[]): Promise<void> {
    for (let start = 0; start < entries.length; start += ENTRIES_PER_CALL) {
      const ids = entries.slice(start, start + ENTRIES_PER_CALL).map(({ id }) => id);
      await this.database.transaction(async (database) => {
        await database.query(`DELETE FROM documents WHERE id IN ${placeholders(ids)}`, ids);
        const labels = ids.flatMap((id) => [2 * id, 2 * id + 1]);
        await database.query(`DELETE FROM labels WHERE rowid IN ${placeholders(labels)}`, labels);
      });
    }
  }
}
