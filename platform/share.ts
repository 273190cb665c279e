import * as Sharing from 'expo-sharing';

import { extensionOf, isInside, nameOf, toFileUri } from '@/lib/files/paths';
import { mimeTypeOf } from '@/lib/formats/format';
import { missingFile } from '@/lib/utils/errors';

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

let isSharing = false;

/** Opens the share sheet. A second tap while it is opening does nothing. */
export async function shareFile(path: string): Promise<void> {
  if (isSharing) return;
  isSharing = true;
  try {
    if (!(await fileSystem.stat(path))) throw missingFile();
    await Sharing.shareAsync(toFileUri(await servablePath(path)), {
      mimeType: mimeTypeOf(extensionOf(path)),
    });
  } finally {
    isSharing = false;
  }
}
