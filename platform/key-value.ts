import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { rawMessage } from '@/lib/utils/errors';

import { onStorage } from './storage-errors';

/** A value of over 2 MB can never be read, and fails every key that is asked for with it. */
async function getOne(key: string): Promise<string | null> {
  try {
    return (await AsyncStorage.multiGet([key]))[0]?.[1] ?? null;
  } catch (error) {
    if (rawMessage(error).includes('CursorWindow')) return '';
    throw error;
  }
}

export const keyValueStore: KeyValueStore = {
  getMany: (keys) => onStorage(() => Promise.all(keys.map(getOne))),
  setMany: (pairs) => onStorage(() => AsyncStorage.multiSet(pairs)),
  removeMany: (keys) => onStorage(() => AsyncStorage.multiRemove(keys)),
};
