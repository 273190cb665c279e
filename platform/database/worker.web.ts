// SQLite in the browser. It runs in a worker, because only there can private files be read synchronously.
import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';

import { filesOfDatabase, type SqlValue } from '@/lib/database/database';

export type Request =
  | { method: 'open' | 'close' | 'remove'; name: string }
  | { method: 'run'; name: string; sql: string; values: SqlValue[] };

export type Reply = { result: unknown } | { error: string };

/** The files can be held by one page only, so a reloaded page or a second tab waits for its turn. */
const pool = new Promise<SAHPoolUtil>((resolve) => {
  void navigator.locks.request('sqlite', () => {
    const options = { directory: '/private/databases', initialCapacity: 12 };
    resolve(initSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs(options)));
    return new Promise(() => undefined);
  });
});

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
  const reply: Reply = await perform(data).then(
    (result) => ({ result }),
    (error: unknown) => ({ error: String(error) }),
  );
  ports[0]!.postMessage(reply);
};
self.postMessage('ready');
