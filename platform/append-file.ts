import { File } from 'expo-file-system';

import { missingFile, noSpace } from '@/lib/errors';
import { toFileUri } from '@/lib/files/paths';

import { fileSystem } from './file-system';
import { onStorage } from './storage-errors';

export const appendToFile = (path: string, bytes: Uint8Array): Promise<void> =>
  onStorage(async () => {
    const before = await fileSystem.stat(path);
    if (!before) throw missingFile();
    new File(toFileUri(path)).write(bytes, { append: true });
    // On a full disk the native write can stop short without an error.
    if ((await fileSystem.stat(path))?.sizeBytes !== before.sizeBytes + bytes.length) throw noSpace();
  });
