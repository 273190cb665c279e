// After ReactNativeBlobUtilFS.java and fs.js of react-native-blob-util 0.24.11.
import { nameOf } from '@/lib/files/paths';

import { nativeCall, rejection } from '../bridge';
import * as disk from '../disk';

const ls = (folder: string) =>
  nativeCall(() => {
    if (!disk.exists(folder)) throw rejection('ENOENT', `No such file '${folder}'`);
    if (!disk.isDirectory(folder)) throw rejection('ENOTDIR', `Not a directory '${folder}'`);
    const names = disk.list(folder);
    if (!names) throw rejection('EUNSPECIFIED', 'Attempt to get length of null array');
    return names;
  });

const stat = (path: string) =>
  nativeCall(() => {
    if (!disk.exists(path)) throw new Error(`failed to stat path \`${path}\` because it does not exist`);
    return {
      filename: nameOf(path),
      path,
      type: disk.isDirectory(path) ? 'directory' : 'file',
      size: disk.length(path),
      lastModified: disk.lastModified(path),
    };
  });

export default { fs: { ls, stat } };
