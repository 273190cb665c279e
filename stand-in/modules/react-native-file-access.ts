// After FileAccessModule.kt of react-native-file-access 4.0.3.
import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { nativeCall, rejection } from '../bridge';
import { device } from '../device';
import * as disk from '../disk';

export const FileSystem = {
  hash: (path: string, algorithm: string) =>
    nativeCall(() => createHash(algorithm).update(disk.read(path)).digest('hex')),

  /** For content URIs. Fails without a display name, as it does on a provider that lacks a MIME column. */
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
