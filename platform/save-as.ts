import * as RNFS from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';

import { extensionOf, nameOf, toFileUri } from '@/lib/files/paths';
import { mimeTypeOf } from '@/lib/formats/format';

import { fileSystem } from './file-system';
import { otherApps } from './other-apps';
import { onStorage } from './storage-errors';
import { answerOf } from './system-screen';

/** The picker says this when the copy was made and only its name can't be read back. */
const HARMLESS_ERROR = /^Could not read file metadata/;

/** From Android 10 the picker's write does not shorten a file that it replaces. RNFS's does. */
async function cutOldEnding(path: string, uri: string): Promise<void> {
  const [source, saved] = await Promise.all([fileSystem.stat(path), otherApps.describe(uri)]);
  if (source && saved && saved.sizeBytes > source.sizeBytes) await RNFS.copyFile(path, uri);
}

/** Copies a file to a place that the user chooses in the system's dialog. False if they cancelled. */
export const saveAs = (path: string): Promise<boolean> =>
  onStorage(async () => {
    const options = {
      sourceUris: [toFileUri(path)],
      fileName: nameOf(path),
      mimeType: mimeTypeOf(extensionOf(path)),
    };
    const [saved] = (await answerOf(saveDocuments(options))) ?? [];
    if (!saved) return false;
    // Some failures resolve, with their cause in the result.
    if (saved.error && !HARMLESS_ERROR.test(saved.error)) throw new Error(saved.error);
    await cutOldEnding(path, saved.uri);
    return true;
  });
