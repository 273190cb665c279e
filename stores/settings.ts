import { create } from 'zustand';

import { DEFAULT_SETTINGS, storedSettings, type Settings } from '@/lib/settings';
import { keyValueStore } from '@/platform/key-value';

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettings.setState((await storedSettings.read(keyValueStore)) ?? DEFAULT_SETTINGS);
}

/** Takes effect at once. Rejects if it could not be stored. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return keyValueStore.setMany([storedSettings.encode(useSettings.getState())]);
}
