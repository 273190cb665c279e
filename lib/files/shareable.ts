import { MAX_SHARED_FILES } from '@/constants/share-limits';

import { missingFile, refused, UserError } from '../utils/errors';
import type { FileSystem } from './file-system';
import { nameOf } from './paths';

/** Throws, with the reason, unless one share sheet can take all of the files. */
export async function assertShareable(files: FileSystem, paths: readonly string[]): Promise<void> {
  if (paths.length > MAX_SHARED_FILES)
    throw refused(`At most ${MAX_SHARED_FILES} files can be shared at once. Choose fewer.`);
  const found = await Promise.all(paths.map((path) => files.stat(path)));
  const missing = paths[found.indexOf(null)];
  if (missing === undefined) return;
  if (paths.length === 1) throw missingFile();
  throw new UserError('missing', `Nothing was shared, because "${nameOf(missing)}" is no longer there.`);
}
