// After SQLiteModule.kt of expo-sqlite 55.0.20, over real SQLite with FTS5 and real files.
import fs from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';

import type { Database, JSValue } from 'node-sqlite3-wasm';

import { nativeCall, rejection } from '../bridge';
import { device } from '../device';

// Node's own loader, since tests run without WebAssembly, as the phone does.
const sqlite = process.getBuiltinModule('module').createRequire(__filename)(
  'node-sqlite3-wasm',
) as typeof import('node-sqlite3-wasm');

function isHeldByAnotherProcess(ownerFile: string): boolean {
  try {
    const owner = Number(fs.readFileSync(ownerFile, 'utf8'));
    return owner > 0 && owner !== process.pid && process.kill(owner, 0);
  } catch {
    return false;
  }
}

const sqliteError = (message: string) => rejection('ERR_INTERNAL_SQLITE_ERROR', `Error code : ${message}`);

const LOCK_WAIT_MS = 30_000;

/** This build locks with a folder, which outlives a killed process. Android's locks end with theirs. */
async function takeLock(file: string): Promise<void> {
  const deadline = Date.now() + LOCK_WAIT_MS;
  while (isHeldByAnotherProcess(`${file}.pid`)) {
    if (Date.now() > deadline) throw sqliteError('database is locked');
    await delay(50);
  }
  fs.writeFileSync(`${file}.pid`, String(process.pid));
  fs.rmSync(`${file}.lock`, { recursive: true, force: true });
}

const NEEDS_SPACE = /\b(INSERT|REPLACE|UPDATE|DELETE|CREATE)\b/;

export async function openDatabaseAsync(
  name: string,
  options: { finalizeUnusedStatementsBeforeClosing?: boolean },
  directory: string,
) {
  const file = `${directory}/${name}`;
  fs.mkdirSync(directory, { recursive: true });
  await takeLock(file);
  const database: Database = new sqlite.Database(file);

  const run = <T>(sql: string, statement: () => T) =>
    nativeCall(() => {
      try {
        device().beforeCall?.('database', `${name}: ${sql}`);
        // Every change goes to the log first, so even a deletion needs space.
        if (device().freeBytes === 0 && NEEDS_SPACE.test(sql)) throw new Error('database or disk is full');
        return statement();
      } catch (error) {
        throw sqliteError((error as Error).message);
      }
    });

  return {
    execAsync: (sql: string) => run(sql, () => database.exec(sql)),
    getAllAsync: (sql: string, values: JSValue[]) => run(sql, () => database.all(sql, values)),
    closeAsync: () =>
      nativeCall(() => {
        if (options.finalizeUnusedStatementsBeforeClosing !== false)
          throw new Error('The app crashed: statements that FTS5 owns were finalized twice.');
        database.close();
        fs.rmSync(`${file}.pid`, { force: true });
      }),
  };
}
