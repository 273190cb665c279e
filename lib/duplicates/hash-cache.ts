import { isSameVersion, type FoundFile } from '@/lib/catalog/document';
import type { Move } from '@/lib/catalog/moves';
import type { CacheDatabase, Schema } from '@/lib/database/cache-database';
import { insertRows } from '@/lib/database/database';
import { reportIfBug } from '@/lib/utils/errors';

export const HASHES_SCHEMA: Schema = {
  name: 'hashes.db',
  version: 1,
  create: `CREATE TABLE hashes (
    path TEXT PRIMARY KEY, sizeBytes INTEGER, modifiedAt INTEGER, head TEXT, whole TEXT, isLink INTEGER
  ) WITHOUT ROWID`,
};

const ROWS_PER_READ = 1000;

export interface Hashes {
  /** Of the file's first bytes. */
  head: string | null;
  whole: string | null;
  isLink: 0 | 1;
}

type Row = FoundFile & Hashes;

const NO_HASHES: Hashes = { head: null, whole: null, isLink: 0 };

/**
 * The hashes of each file's present version. A failing database only costs reading the files again,
 * so duplicates are still found on a full disk.
 */
export class HashCache {
  private readonly rows = new Map<string, Row>();
  private readonly unsaved = new Set<string>();
  private readonly database: CacheDatabase;
  private loading: Promise<void> | undefined;

  constructor(database: CacheDatabase) {
    this.database = database;
  }

  load = () =>
    (this.loading ??= this.tolerating(
      this.database.withConnection(async (database) => {
        for (let after: string | undefined = ''; after !== undefined;) {
          const rows: Row[] = await database.query(
            'SELECT * FROM hashes WHERE path > ? ORDER BY path LIMIT ?',
            [after, ROWS_PER_READ],
          );
          for (const row of rows) this.rows.set(row.path, row);
          after = rows[ROWS_PER_READ - 1]?.path;
        }
      }),
    ));

  get(file: FoundFile): Hashes {
    const row = this.rows.get(file.path);
    return row && isSameVersion(row, file) ? row : NO_HASHES;
  }

  set(file: FoundFile, hashes: Partial<Hashes>): void {
    const { path, sizeBytes, modifiedAt } = file;
    this.rows.set(path, { ...this.get(file), ...hashes, path, sizeBytes, modifiedAt });
    this.unsaved.add(path);
  }

  follow({ from, to }: Move<FoundFile>): void {
    const hashes = this.get(from);
    if (hashes !== NO_HASHES) this.set(to, hashes);
  }

  forget(path: string): void {
    if (this.rows.delete(path)) this.unsaved.add(path);
  }

  keepOnly(known: ReadonlyMap<string, FoundFile>): void {
    for (const path of this.rows.keys()) if (!known.has(path)) this.forget(path);
  }

  async save(): Promise<void> {
    if (this.unsaved.size === 0) return;
    const paths = [...this.unsaved];
    this.unsaved.clear();
    const saving = this.database.transaction(async (database) => {
      const removed = paths.filter((path) => !this.rows.has(path));
      await database.query('DELETE FROM hashes WHERE path IN (SELECT value FROM json_each(?))', [
        JSON.stringify(removed),
      ]);
      const rows = paths.flatMap((path) => this.rows.get(path) ?? []);
      await insertRows(
        database,
        'REPLACE INTO hashes',
        rows.map((row) => [row.path, row.sizeBytes, row.modifiedAt, row.head, row.whole, row.isLink]),
      );
    });
    saving.catch(() => paths.forEach((path) => this.unsaved.add(path)));
    await this.tolerating(saving);
  }

  /** The database is used seldom, so it is not kept open. */
  private async tolerating(work: Promise<void>): Promise<void> {
    await work.catch(reportIfBug);
    await this.database.close();
  }
}
