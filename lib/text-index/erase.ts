// Takes words out of the database's bytes, in steps short enough for a search to get its turn between them.
import type { CacheDatabase } from '@/lib/database/cache-database';
import { insertRows, placeholders } from '@/lib/database/database';
import type { Pacer } from '@/lib/utils/pacer';

import { decodeChunk, tokensOf } from './chunk-codec';
import { CHUNK_TOKEN_TABLES } from './schema';

/** Overwriting one chunk's words in place takes as long as merging the segments of this many. */
const CHUNKS_MERGED_PER_OVERWRITE = 200;
const CHUNKS_PER_STEP = 4;
const PAGES_PER_MERGE_STEP = 200;

const UNUSED_TEXTS =
  'SELECT id FROM texts WHERE NOT EXISTS (SELECT 1 FROM documents WHERE textId = texts.id)';

/** Stored in the tables, so while it is off a merge is owed, even after a kill. */
const setSecureDelete = (database: CacheDatabase, isOn: boolean) =>
  database.transaction(async (connection) => {
    for (const table of CHUNK_TOKEN_TABLES)
      await connection.exec(
        `INSERT INTO ${table} (${table}, rank) VALUES ('secure-delete', ${Number(isOn)})`,
      );
  });

/** Gives whether any of the text is left. */
const eraseSomeOf = (database: CacheDatabase, textId: number) =>
  database.transaction(async (connection) => {
    const chunks = await connection.query<{ id: number; data: Uint8Array }>(
      `SELECT id, data FROM chunks JOIN chunk_data USING (id) WHERE textId = ? ORDER BY id LIMIT ${CHUNKS_PER_STEP}`,
      [textId],
    );
    const erased = chunks.map(({ id, data }) => ({ id, ...tokensOf(decodeChunk(data)) }));
    for (const table of CHUNK_TOKEN_TABLES) {
      const rows = erased.map((chunk) => ['delete', chunk.id, chunk[table]]);
      await insertRows(connection, `INSERT INTO ${table} (${table}, rowid, tokens)`, rows);
    }
    const ids = chunks.map(({ id }) => id);
    for (const table of ['chunks', 'chunk_data'])
      await connection.query(`DELETE FROM ${table} WHERE id IN ${placeholders(ids)}`, ids);
    if (chunks.length < CHUNKS_PER_STEP) await connection.query('DELETE FROM texts WHERE id = ?', [textId]);
    return chunks.length === CHUNKS_PER_STEP;
  });

/** Gives whether it found work. FTS5 tells that only by how many rows it changed. */
const mergeSome = (database: CacheDatabase, table: string) =>
  database.withConnection(async (connection) => {
    const changes = async () =>
      (await connection.query<{ count: number }>('SELECT total_changes() AS count'))[0]!.count;
    const before = await changes();
    // A negative number merges all segments into one, which drops the deleted words.
    await connection.exec(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', -${PAGES_PER_MERGE_STEP})`);
    return (await changes()) - before >= 2;
  });

/** Erases the texts that no document uses, among them those that a kill left unfinished. */
export async function eraseUnusedTexts(database: CacheDatabase, pacer: Pacer): Promise<void> {
  const unused = await database.query<{ id: number }>(UNUSED_TEXTS);
  if (unused.length > 0) {
    // A half-erased text must not be taken over by a moved file.
    await database.query(`UPDATE texts SET key = NULL WHERE id IN (${UNUSED_TEXTS})`);
    const isMuch = await database.query(
      `SELECT 1 FROM chunks WHERE textId IN (${UNUSED_TEXTS})
      LIMIT 1 OFFSET (SELECT count(*) FROM chunks) / ${CHUNKS_MERGED_PER_OVERWRITE}`,
    );
    if (isMuch.length > 0) await setSecureDelete(database, false);
  }
  for (const { id } of unused) {
    do await pacer.yieldIfDue();
    while (await eraseSomeOf(database, id));
  }

  const mergeOwed = await database.query("SELECT 1 FROM words_config WHERE k = 'secure-delete' AND v = 0");
  if (mergeOwed.length > 0) {
    for (const table of CHUNK_TOKEN_TABLES) while (await mergeSome(database, table)) await pacer.yieldIfDue();
    await setSecureDelete(database, true);
  }
  await database.compact();
}
