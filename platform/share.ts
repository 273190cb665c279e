import * as Sharing from 'expo-sharing';
import Share from 'react-native-share';

import { extensionOf, isInside, nameOf, toFileUri } from '@/lib/files/paths';
import { assertShareable } from '@/lib/files/shareable';
import { mimeTypeOf } from '@/lib/formats/format';

import { fileSystem } from './file-system';
import { folders } from './folders';
import { temporaryFolder } from './temporary-files';

/** expo-sharing can serve files only from these folders, which leaves out cards. */
async function servablePath(path: string): Promise<string> {
  if ([folders.primaryVolume(), folders.private(), folders.cache()].some((root) => isInside(path, root)))
    return path;
  const copy = `${await temporaryFolder()}/${nameOf(path)}`;
  await fileSystem.copy(path, copy);
  return copy;
}

const shareOne = async (path: string) =>
  Sharing.shareAsync(toFileUri(await servablePath(path)), { mimeType: mimeTypeOf(extensionOf(path)) });

/** expo-sharing takes only one file. plugins/with-share-paths.js lets this library serve every volume. */
const shareSeveral = (paths: readonly string[]) =>
  Share.open({ urls: paths.map(toFileUri), failOnCancel: false });

let isSharing = false;

/** Opens one share sheet for all of the files. A second tap while it is opening does nothing. */
export async function shareFiles(paths: readonly string[]): Promise<void> {
  const [first] = paths;
  if (isSharing || first === undefined) return;
  isSharing = true;
  try {
    await assertShareable(fileSystem, paths);
    await (paths.length === 1 ? shareOne(first) : shareSeveral(paths));
  } finally {
    isSharing = false;
  }
}

export const shareFile = (path: string) => shareFiles([path]);
