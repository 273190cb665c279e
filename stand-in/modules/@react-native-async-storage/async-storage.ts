// After AsyncStorageModule.java of @react-native-async-storage/async-storage 2.2.0.
// The database is one file in the device's app data, replaced whole, which plays SQLite's transaction.
import fs from 'node:fs';
import path from 'node:path';

import { nativeCall } from '../../bridge';
import { device, deviceState } from '../../device';
import { countCall } from '../../disk';

/** A larger row can be written and never read. */
const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

type Rows = Map<string, string>;

const databaseFile = () => path.join(device().appData, 'database.json');

/** Android deletes a database that it can't open. */
function openDatabase(): Rows {
  try {
    return new Map(JSON.parse(fs.readFileSync(databaseFile(), 'utf8')) as [string, string][]);
  } catch {
    return new Map();
  }
}

export const database = deviceState('database', () => ({
  rows: openDatabase(),
  writtenKeys: [] as string[],
}));

const sizeOf = (rows: Rows) =>
  [...rows].reduce((sum, [key, value]) => sum + key.length + Buffer.byteLength(value), 0);

const transaction = (keys: string[], change: (rows: Rows) => void) =>
  nativeCall(() => {
    countCall('database', keys.join(' '));
    const rows = new Map(database().rows);
    change(rows);
    const size = sizeOf(rows);
    const grows = size > sizeOf(database().rows);
    if (size > device().databaseCapBytes || (grows && device().freeBytes === 0)) {
      // A failed write rejects with a list of errors, and a failed read with one.
      throw [new Error('database or disk is full (code 13 SQLITE_FULL)')];
    }
    fs.writeFileSync(`${databaseFile()}.new`, JSON.stringify([...rows]));
    fs.renameSync(`${databaseFile()}.new`, databaseFile());
    database().rows = rows;
    database().writtenKeys.push(...keys);
  });

export default {
  multiGet: (keys: string[]) =>
    nativeCall(() =>
      keys.map((key) => {
        device().beforeCall?.('read', `database:${key}`);
        const value = database().rows.get(key) ?? null;
        if (value && Buffer.byteLength(value) > CURSOR_WINDOW_BYTES)
          throw new Error('Row too big to fit into CursorWindow');
        return [key, value];
      }),
    ),
  multiSet(pairs: [string, string][]) {
    if (pairs.length === 0) throw new Error('[AsyncStorage] Expected array of key-value pairs');
    return transaction(
      pairs.map(([key]) => key),
      (rows) => pairs.forEach(([key, value]) => rows.set(key, value)),
    );
  },
  multiRemove: (keys: string[]) => transaction(keys, (rows) => keys.forEach((key) => rows.delete(key))),
};
