import type { MissingFiles } from '@/lib/bulk/missing-files';
import { contentHash } from '@/lib/files/content-hash';
import { isUnchanged, type FileSystem } from '@/lib/files/file-system';
import { safeName, uniqueToken } from '@/lib/files/names';
import { folderOf, stemOf } from '@/lib/files/paths';
import { isKind, refused, UserError } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import type { Deletion } from './selection';

/** The remembered hashes of the two files can no longer be trusted. */
export class NotACopyError extends UserError {
  constructor(message: string) {
    super('refused', message);
  }
}

/**
 * No library tells whether two paths lead to one file, but renaming one then takes the other away.
 * The temporary name is a document's, so that the file is still listed if the app is killed there.
 */
async function isSameFile(files: FileSystem, { copy, keep }: Deletion): Promise<boolean> {
  const aside = `${folderOf(copy.path)}/${safeName(stemOf(copy.name), ` ${uniqueToken()}.${copy.ext}`)}`;
  await files.move(copy.path, aside);
  const kept = await files.stat(keep.path);
  await files.move(aside, copy.path);
  return kept === null;
}

/** Reads both files again. Throws, with the reason, unless deleting the copy would lose nothing. */
export async function verifyCopy(files: FileSystem, missing: MissingFiles, deletion: Deletion, work: Work) {
  const { copy, keep, hash } = deletion;
  const copyInfo = await missing.statOrThrow(copy.path);
  const keepInfo = await missing.statOrThrow(keep.path).catch((error: unknown) => {
    const cause = isKind(error, 'missing') ? 'is no longer there' : "can't be reached";
    throw refused(`The file to keep, "${keep.name}", ${cause}.`);
  });
  if (copyInfo.modifiedAt === keepInfo.modifiedAt && (await isSameFile(files, deletion)))
    throw new NotACopyError(`It is "${keep.name}" itself, under a second name.`);

  const readAgain = (path: string) => contentHash(files, path, work);
  const [copyHash, keepHash] = await Promise.all([readAgain(copy.path), readAgain(keep.path)]);
  // Reading a large file takes long enough for another app to save either one.
  const [copyNow, keepNow] = await Promise.all([files.stat(copy.path), files.stat(keep.path)]);
  if (copyHash !== hash || !isUnchanged(copyInfo, copyNow))
    throw new NotACopyError('It has changed, and may no longer be a copy.');
  if (keepHash !== hash || !isUnchanged(keepInfo, keepNow))
    throw new NotACopyError(`The file to keep, "${keep.name}", has changed.`);
}
