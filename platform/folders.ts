import * as RNFS from '@dr.pogodin/react-native-fs';

import { OUTPUT_FOLDER } from '@/constants/library-limits';

import type { Folders } from './types';

export const folders: Folders = {
  private: () => RNFS.DocumentDirectoryPath,
  cache: () => RNFS.CachesDirectoryPath,
  primaryVolume: () => RNFS.ExternalStorageDirectoryPath,
  output: () => `${RNFS.ExternalStorageDirectoryPath}/${OUTPUT_FOLDER}`,

  async volumes() {
    // The call gives this app's folder on each volume, and rejects while a card is in but not mounted.
    const appFolders = await RNFS.getAllExternalFilesDirs().catch(() => null);
    return appFolders && appFolders.map((folder) => folder.slice(0, folder.lastIndexOf('/Android/data/')));
  },
};
