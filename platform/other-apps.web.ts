import { getDocumentAsync } from 'expo-document-picker';

import type { OtherApps } from './types';

/** A page gets files only from the picker, and can't go back to them later. */
export const otherApps: OtherApps = {
  async pickLasting(mimeTypes) {
    const picked = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    return picked ? { uri: picked.uri, name: picked.name, isLasting: false } : null;
  },
  onOpenWith: () => () => undefined,
  describe: async () => null,
  isOwnProvider: () => false,
};
