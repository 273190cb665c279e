import { recallChosenFolder, SAMPLES_VOLUME } from './browser-storage';
import { fileSystem } from './file-system';

export async function hasStorageGrant(): Promise<boolean> {
  const folder = await recallChosenFolder();
  return folder
    ? (await folder.queryPermission()) === 'granted'
    : (await fileSystem.stat(SAMPLES_VOLUME)) !== null;
}
