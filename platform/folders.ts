import * as RNFS from '@dr.pogodin/react-native-fs';

export const folders = {
  /** Only this app can read it, and it lasts. */
  private: () => RNFS.DocumentDirectoryPath,
  cache: () => RNFS.CachesDirectoryPath,
  /** The phone's own shared storage, as opposed to a card. */
  primaryVolume: () => RNFS.ExternalStorageDirectoryPath,

  /** The root of each mounted volume, or null if the system can't tell. */
  async volumes(): Promise<string[] | null> {
    // The call gives this app's folder on each volume, and rejects while a card is in but not mounted.
    const appFolders = await RNFS.getAllExternalFilesDirs().catch(() => null);
    return appFolders && appFolders.map((folder) => folder.slice(0, folder.lastIndexOf('/Android/data/')));
  },
};
