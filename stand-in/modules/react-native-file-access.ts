// After FileAccessModule.kt of react-native-file-access 4.0.3, for content URIs.
import fs from 'node:fs';

import { nativeCall, rejection } from '../bridge';
import { device } from '../device';

export const FileSystem = {
  /** A provider without a display name plays one that lacks the columns which the existence check needs. */
  stat: (uri: string) =>
    nativeCall(() => {
      const provided = device().providers.get(uri);
      if (!provided?.displayName || !fs.existsSync(provided.file))
        throw rejection('ENOENT', `'${uri}' does not exist.`);
      const { size, mtimeMs } = fs.statSync(provided.file);
      return {
        filename: provided.displayName,
        lastModified: Math.floor(mtimeMs),
        path: uri,
        size,
        type: 'file',
      };
    }),
};
