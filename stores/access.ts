import { hasStorageGrant } from '@/platform/storage-grant';

import { showError } from './notices';
import { updateSettings, useSettings } from './settings';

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
