import { PermissionsAndroid, Platform } from 'react-native';

import { partialPath } from '@/lib/files/save-new';
import { isKind } from '@/lib/utils/errors';

import { fileSystem } from './file-system';
import { folders } from './folders';

/** Android 11. */
const FIRST_API_WITH_ALL_FILES_ACCESS = 30;

export const usesAllFilesAccess = () => Number(Platform.Version) >= FIRST_API_WITH_ALL_FILES_ACCESS;

export const LEGACY_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
] as const;

/** No library reports all-files access, but only with it can an app make a file in the root of storage. */
async function canCreateInRoot(): Promise<boolean> {
  const probe = partialPath(folders.primaryVolume());
  try {
    await fileSystem.write(probe, new Uint8Array());
  } catch (error) {
    // The permission is checked before the space.
    return isKind(error, 'no-space');
  }
  await fileSystem.removeFile(probe).catch(() => undefined);
  return true;
}

export async function hasStorageGrant(): Promise<boolean> {
  if (usesAllFilesAccess()) return canCreateInRoot();
  const answers = await Promise.all(
    LEGACY_PERMISSIONS.map((permission) => PermissionsAndroid.check(permission)),
  );
  return answers.every(Boolean);
}
