import type { Databases } from '@/lib/database/database';
import { refused } from '@/lib/utils/errors';

import type { Reply, Request } from './worker.web';

let worker: Promise<Worker> | undefined;

const startWorker = () =>
  new Promise<Worker>((resolve, reject) => {
    const started = new Worker('/sqlite/worker.js', { type: 'module' });
    started.onmessage = () => resolve(started);
    started.onerror = () => {
      worker = undefined;
      reject(new Error('SQLite could not be loaded.'));
    };
  });

async function call<Result>(request: Request): Promise<Result> {
  const { port1, port2 } = new MessageChannel();
  (await (worker ??= startWorker())).postMessage(request, [port2]);
  const { data } = await new Promise<MessageEvent<Reply>>((resolve) => (port1.onmessage = resolve));
  port1.close();
  if ('isLocked' in data)
    throw refused('The app is open in another tab. Close that tab to search inside documents here.');
  if ('error' in data) throw new Error(data.error);
  return data.result as Result;
}

export const databases: Databases = {
  async open(name) {
    await call({ method: 'open', name });
    return {
      exec: (sql) => call({ method: 'run', name, sql, values: [] }),
      query: (sql, values = []) => call({ method: 'run', name, sql, values }),
      close: () => call({ method: 'close', name }),
    };
  },
  remove: (name) => call({ method: 'remove', name }),
};
