import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The picker rejects when the user backs out. This gives null instead. */
export const unlessCancelled = <T>(dialog: Promise<T>): Promise<T | null> =>
  dialog.catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  });
