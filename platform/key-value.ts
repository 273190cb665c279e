import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/lib/storage/key-value-store';

import { onStorage } from './storage-errors';

export const keyValueStore: KeyValueStore = {
  getMany: (keys) => onStorage(async () => (await AsyncStorage.multiGet(keys)).map(([, value]) => value)),
  setMany: (pairs) => onStorage(() => AsyncStorage.multiSet(pairs)),
  removeMany: (keys) => onStorage(() => AsyncStorage.multiRemove(keys)),
};
