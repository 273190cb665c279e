import { contentHash } from '@/lib/files/content-hash';
import { isUnchanged, type FileInfo, type FileSystem } from '@/lib/files/file-system';
import { folderOf } from '@/lib/files/paths';
import { partialPath } from '@/lib/files/save-new';
import { refused } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';
import { raceCancellation } from '@/lib/utils/progress';

/** `to` appears only when it is whole and has the content of `from`. */
async function copyVerified(files: FileSystem, from: string, to: string, work: Work): Promise<void> {
  const partial = partialPath(folderOf(to));
  const discard = () => files.removeFile(partial).catch(() => undefined);
  const copying = files.copy(from, partial);
  await raceCancellation(copying, work).catch((error: unknown) => {
    // The system's copy can't be stopped, so its result is removed when it ends.
    copying.then(discard, () => undefined);
    throw error;
  });
  try {
    work.onProgress?.(0.5);
    if ((await contentHash(files, partial, work)) !== (await contentHash(files, from, work)))
      throw refused('The copy differed from the original, so the file was not moved.');
    await files.move(partial, to);
  } catch (error) {
    await discard();
    throw error;
  }
}

/** At every moment one whole file exists, so a kill or a failure loses nothing. `original` describes `from`. */
export async function moveAcrossVolumes(
  files: FileSystem,
  { from, to, original }: { from: string; to: string; original: FileInfo },
  work: Work,
): Promise<void> {
  await copyVerified(files, from, to, work);
  try {
    await files.setModifiedTime(to, original.modifiedAt);
    if (!isUnchanged(original, await files.stat(from)))
      throw refused('This file was changed while it was being moved. Try again.');
    await files.removeFile(from);
  } catch (error) {
    if (await files.stat(from)) await files.removeFile(to).catch(() => undefined);
    throw error;
  }
}
