import { pick } from '@react-native-documents/picker';
import * as Linking from 'expo-linking';
import { FileSystem as FileAccess } from 'react-native-file-access';

import { applicationId } from './application-id';
import { answerOf } from './system-screen';
import type { OtherApps } from './types';

const FILE_URI = /^(content|file):/i;

export const otherApps: OtherApps = {
  async pickLasting(mimeTypes) {
    const picked = await answerOf(pick({ mode: 'open', requestLongTermAccess: true, type: mimeTypes }));
    return (
      picked && {
        uri: picked[0].uri,
        name: picked[0].name,
        isLasting: picked[0].bookmarkStatus === 'success',
      }
    );
  },

  onOpenWith(listener) {
    const deliver = (url: string | null, isLaunchIntent: boolean) => {
      // expo-linking keeps the last URL and would give it to a later activity that has none.
      Linking.clearInitialURL();
      if (url && FILE_URI.test(url)) listener(url, { isLaunchIntent });
    };
    const subscription = Linking.addEventListener('url', ({ url }) => deliver(url, false));
    deliver(Linking.getLinkingURL(), true);
    return () => subscription.remove();
  },

  // Fails on providers that refuse to be asked for a document's id, and the name then comes from the URI.
  describe: (uri) =>
    FileAccess.stat(uri).then(
      ({ filename, size, lastModified }) => ({
        name: filename || null,
        sizeBytes: size,
        modifiedAt: lastModified,
      }),
      () => null,
    ),

  isOwnProvider: (authority) => `${authority.toLowerCase()}.`.startsWith(`${applicationId()}.`),
};
