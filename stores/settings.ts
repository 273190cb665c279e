import { create } from 'zustand';

import type { SortPref } from '@/lib/catalog/order';
import { STORED } from '@/lib/storage/schema';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/storage/settings';
import { keyValueStore } from '@/platform/key-value';
import { hasStorageGrant } from '@/platform/storage-grant';

import { showError } from './notices';

const LAST_OPENED_FIRST: SortPref = { key: 'accessed', direction: 'desc' };

export const useSettings = create<Settings>(() => DEFAULT_SETTINGS);

export async function loadSettings(): Promise<void> {
  useSettings.setState((await STORED.settings.read(keyValueStore)) ?? DEFAULT_SETTINGS);
}

/** Takes effect at once. Rejects if it could not be stored. */
export function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  return STORED.settings.write(keyValueStore, useSettings.getState());
}

/** The order of the lists. Limited mode lists only Recent, which is in order of use until a sort is chosen there. */
export const currentSort = ({ permission, sort, recentSort }: Settings): SortPref =>
  permission === 'granted' ? sort : (recentSort ?? LAST_OPENED_FIRST);

export const chooseSort = (sort: SortPref) =>
  updateSettings(useSettings.getState().permission === 'granted' ? { sort } : { recentSort: sort });

/** Tests the grant and records it. Losing it brings the gate back; Limited mode stays as it is. */
export async function refreshAccess(): Promise<boolean> {
  const isGranted = await hasStorageGrant();
  if (isGranted !== (useSettings.getState().permission === 'granted')) {
    await updateSettings({ permission: isGranted ? 'granted' : 'denied' }).catch(showError);
  }
  return isGranted;
}

export async function enterLimitedMode(): Promise<void> {
  if (useSettings.getState().permission === 'denied')
    await updateSettings({ permission: 'limited' }).catch(showError);
}
