import { noSpace, rawMessage } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';

import type { Database, Databases, SqlValue } from './database';

export interface Schema {
  /** The database's file name. */
  name: string;
  /** From 1. A database of another version is deleted and made anew. */
  version: number;
  /** The statements that make its tables. */
  create: string;
  pageBytes?: number;
}

/** Thrown once a corrupt database has been deleted. The next use finds an empty one. */
export class DatabaseResetError extends Error {}

/** For a caller that finds a stored value unreadable, which SQLite does not check. */
export const corruptValue = (cause: unknown) => new Error('A stored value is corrupt.', { cause });

const CORRUPT =
  /malformed|corrupt|not a database|file format|vtable constructor failed|no such (table|column|module|tokenizer)/i;
/** A disk that fills in the middle of a write is reported as an I/O error. */
const DISK_FULL = /disk is full|disk I\/O error|QuotaExceeded/i;

/** With exclusive locking the log needs no shared memory, which the browser lacks. */
const CONNECTION_SETTINGS = `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -8000;`;

/** A database of data that can be derived again. It opens on first use, serves one caller at a time, and resets if corrupt. */
export class CacheDatabase {
  /** Rises each time the database is deleted, so that long work can tell that its earlier writes are gone. */
  generation = 0;
  private connection: Database | undefined;
  private readonly exclusively = createMutex();
  private readonly databases: Databases;
  private readonly schema: Schema;

  constructor(databases: Databases, schema: Schema) {
    this.databases = databases;
    this.schema = schema;
  }

  /** A full disk is a UserError of kind `no-space`. `task` must not call this object again. */
  withConnection<T>(task: (database: Database) => Promise<T>): Promise<T> {
    return this.exclusively(async () => {
      try {
        return await task((this.connection ??= await this.open()));
      } catch (error) {
        if (DISK_FULL.test(rawMessage(error))) throw noSpace(error);
        if (!CORRUPT.test(rawMessage(error))) throw error;
        await this.deleteFiles();
        throw new DatabaseResetError('The database was corrupt and has been reset.', { cause: error });
      }
    });
  }

  transaction<T>(task: (database: Database) => Promise<T>): Promise<T> {
    return this.withConnection(async (database) => {
      await database.exec('BEGIN');
      try {
        const result = await task(database);
        await database.exec('COMMIT');
        return result;
      } catch (error) {
        // After some failures SQLite has rolled back already.
        await database.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  query = <Row>(sql: string, values?: SqlValue[]) =>
    this.withConnection((database) => database.query<Row>(sql, values));

  async sizeBytes(): Promise<number> {
    const sql = 'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size';
    return (await this.query<{ bytes: number }>(sql))[0]!.bytes;
  }

  /** Gives free pages back to the phone and empties the log, which holds copies of what was deleted. */
  compact = () =>
    this.withConnection((database) =>
      database.exec('PRAGMA incremental_vacuum; PRAGMA wal_checkpoint(TRUNCATE)'),
    );

  close = () => this.exclusively(() => this.disconnect());

  delete = () => this.exclusively(() => this.deleteFiles());

  private async disconnect(): Promise<void> {
    await this.connection?.close().catch(() => undefined);
    this.connection = undefined;
  }

  private async deleteFiles(): Promise<void> {
    this.generation += 1;
    await this.disconnect();
    await this.databases.remove(this.schema.name);
  }

  private async open(): Promise<Database> {
    const { name, version, create, pageBytes = 4096 } = this.schema;
    const database = await this.databases.open(name);
    try {
      await database.exec(`PRAGMA page_size = ${pageBytes}; ${CONNECTION_SETTINGS}`);
      const [stored] = await database.query<{ user_version: number }>('PRAGMA user_version');
      if (stored?.user_version === version) return database;
      if (stored?.user_version === 0) {
        await database.exec(`PRAGMA auto_vacuum = INCREMENTAL; VACUUM;
          BEGIN; ${create}; PRAGMA user_version = ${version}; COMMIT`);
        return database;
      }
    } catch (error) {
      await database.close().catch(() => undefined);
      throw error;
    }
    await database.close();
    await this.databases.remove(name);
    return this.open();
  }
}
