import { saveDocuments } from '@react-native-documents/picker';

import { extensionOf, nameOf, toFileUri } from '@/lib/files/paths';
import { mimeTypeOf } from '@/lib/formats/format';

import { unlessCancelled } from './picker-cancel';
import { onStorage } from './storage-errors';

/** Copies a file to a place that the user chooses in the system's dialog. False if they cancelled. */
export const saveAs = (path: string): Promise<boolean> =>
  onStorage(async () => {
    const options = {
      sourceUris: [toFileUri(path)],
      fileName: nameOf(path),
      mimeType: mimeTypeOf(extensionOf(path)),
    };
    const results = await unlessCancelled(saveDocuments(options));
    // Some failures resolve, with their cause in the result.
    if (results?.[0].error) throw new Error(results[0].error);
    return results !== null;
  });
