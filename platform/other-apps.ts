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
    const deliver = (url: string | null) => {
      // expo-linking keeps the last URL and would give it again when the screen is rebuilt.
      Linking.clearInitialURL();
      if (url && FILE_URI.test(url)) listener(url);
    };
    const subscription = Linking.addEventListener('url', ({ url }) => deliver(url));
    deliver(Linking.getLinkingURL());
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
