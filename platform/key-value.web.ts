// AsyncStorage's browser build is localStorage, which ends at 5 MB and has no transactions.
import { delMany, getMany, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/lib/storage/key-value-store';

import { onStorage } from './storage-errors';

export const keyValueStore: KeyValueStore = {
  getMany: (keys) =>
    onStorage(async () => (await getMany<string | undefined>(keys)).map((value) => value ?? null)),
  setMany: (pairs) => onStorage(() => setMany(pairs)),
  removeMany: (keys) => onStorage(() => delMany(keys)),
};
