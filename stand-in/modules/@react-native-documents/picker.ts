// After RNDocumentPickerModule.kt and FileOperations.kt of @react-native-documents/picker 12.0.2.
import fs from 'node:fs';

import { nativeCall, rejection } from '../../bridge';
import { systemScreens, takePick } from '../../system-screens';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = (error: object) => 'code' in error;

const userCancelled = () => rejection(errorCodes.OPERATION_CANCELED, 'user canceled the document picker');

export const pick = ({ requestLongTermAccess }: { requestLongTermAccess?: boolean }) =>
  nativeCall(() => {
    const picked = takePick();
    if (picked.length === 0) throw userCancelled();
    return picked.map((file) => ({ ...file, bookmarkStatus: requestLongTermAccess ? 'success' : undefined }));
  });

export const saveDocuments = ({ sourceUris, fileName }: { sourceUris: string[]; fileName?: string }) =>
  nativeCall(() => {
    const target = systemScreens().nextSaveAs;
    if (!target) throw userCancelled();
    const bytes = fs.readFileSync(decodeURIComponent(new URL(sourceUris[0] ?? '').pathname));
    fs.writeFileSync(target, bytes);
    const error = bytes.length === 0 ? 'No data was copied to the destination file' : null;
    return [{ uri: 'content://documents/saved', name: fileName ?? null, error }];
  });
