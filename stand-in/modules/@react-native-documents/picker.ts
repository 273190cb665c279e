// After RNDocumentPickerModule.kt and FileOperations.kt of @react-native-documents/picker 12.0.2.
import fs from 'node:fs';

import { fromFileUri, nameOf } from '@/lib/files/paths';

import { rejection } from '../../bridge';
import { device } from '../../device';
import { provide, screenForResult, systemScreens, takePick } from '../../system-screens';

const BUSY = 'ASYNC_OP_IN_PROGRESS';

const userCancelled = () => rejection('OPERATION_CANCELED', 'user canceled the document picker');

export const pick = ({ requestLongTermAccess }: { requestLongTermAccess?: boolean }) =>
  screenForResult(BUSY, () => {
    const picked = takePick();
    if (picked.length === 0) throw userCancelled();
    return picked.map((file) => ({ ...file, bookmarkStatus: requestLongTermAccess ? 'success' : undefined }));
  });

export const saveDocuments = ({ sourceUris: [source = ''] }: { sourceUris: string[] }) =>
  screenForResult(BUSY, () => {
    const target = systemScreens().nextSaveAs;
    if (!target) throw userCancelled();
    const bytes = fs.readFileSync(fromFileUri(source));
    // It opens the target in mode "w", which from Android 10 does not truncate.
    fs.writeFileSync(target, bytes, { flag: device().apiLevel >= 29 && fs.existsSync(target) ? 'r+' : 'w' });
    const error = bytes.length === 0 ? 'No data was copied to the destination file' : null;
    const name = nameOf(target);
    return [{ uri: provide('content://documents/saved', target, name), name, error }];
  });
