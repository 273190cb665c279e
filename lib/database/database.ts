export type SqlValue = string | number | Uint8Array | null;

/** An open SQLite database. A failure carries SQLite's own message. */
export interface Database {
  /** Any number of statements, without parameters. */
  exec(sql: string): Promise<void>;
  /** One statement, with a value for each `?`. */
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The databases in the app's private storage. */
export interface Databases {
  /** Creates it if need be. A name may be open only once at a time. */
  open(name: string): Promise<Database>;
  /** Deletes a closed database and its log. One that is absent is no failure. */
  remove(name: string): Promise<void>;
}

/** The log goes first: left behind, it would be replayed into the next database of that name. */
export const filesOfDatabase = (name: string) => [`${name}-wal`, `${name}-journal`, name];

/** `(?,?,?)` for three values. */
export const placeholders = (values: readonly SqlValue[]) => `(${values.map(() => '?').join()})`;

const ROWS_PER_STATEMENT = 64;

/** Runs `insert`, which ends before VALUES, for many rows at once: on Android each statement is four native calls. */
export async function insertRows(database: Database, insert: string, rows: SqlValue[][]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await database.query(`${insert} VALUES ${batch.map(placeholders).join()}`, batch.flat());
  }
}
