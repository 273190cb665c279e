// SQLite in the browser. It runs in a worker, because only there can private files be read synchronously.
import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';

import { filesOfDatabase, type SqlValue } from '@/lib/database/database';

export type Request =
  | { method: 'open' | 'close' | 'remove'; name: string }
  | { method: 'run'; name: string; sql: string; values: SqlValue[] };

export type Reply = { result: unknown } | { error: string } | { isLocked: true };

/** A page that was closed or reloaded gives up the lock within this time. */
const LOCK_WAIT_MS = 2000;

/** The files can be held by one page only, until it closes. */
const lock = new Promise<true>((resolve) => {
  void navigator.locks.request('sqlite', () => new Promise(() => resolve(true)));
});
const getsLock = () =>
  Promise.race([lock, new Promise<false>((resolve) => setTimeout(resolve, LOCK_WAIT_MS, false))]);

const pool = lock.then(async () =>
  (await initSqlite()).installOpfsSAHPoolVfs({ directory: '/private/databases', initialCapacity: 12 }),
);

const connections = new Map<string, Database>();

async function perform(request: Request): Promise<unknown> {
  const files = await pool;
  const { name } = request;
  switch (request.method) {
    case 'open':
      return void connections.set(name, new files.OpfsSAHPoolDb(`/${name}`));
    case 'run':
      return connections
        .get(name)!
        .exec(request.sql, { bind: request.values, rowMode: 'object', returnValue: 'resultRows' });
    case 'close':
      return connections.get(name)?.close();
    case 'remove':
      return filesOfDatabase(name).forEach((file) => files.unlink(`/${file}`));
  }
}

self.onmessage = async ({ data, ports }: MessageEvent<Request>) => {
  if (data.method !== 'run' && !(await getsLock()))
    return ports[0]!.postMessage({ isLocked: true } satisfies Reply);
  const reply: Reply = await perform(data).then(
    (result) => ({ result }),
    (error: unknown) => ({ error: String(error) }),
  );
  ports[0]!.postMessage(reply);
};
self.postMessage('ready');
