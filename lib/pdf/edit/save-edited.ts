import { isKind, refused } from '@/lib/utils/errors';

import {
  fileSource,
  isUnchanged,
  type ByteSource,
  type FileInfo,
  type FileSystem,
} from '../../files/file-system';
import { folderOf, nameOf, stemOf } from '../../files/paths';
import { nextFreeName, partialPath, saveNewFile } from '../../files/save-new';

export const editedStem = (name: string) => `${stemOf(name)}_edited`;

/** The name that a copy beside the original would get now. */
export const nextCopyName = (files: FileSystem, original: string) =>
  nextFreeName(files, { folder: folderOf(original), stem: editedStem(nameOf(original)), extension: 'pdf' });

/** Beside the original or, if that folder can't be written, in `spareFolder`. Gives the copy's path. */
export async function saveCopy(files: FileSystem, original: string, bytes: Uint8Array, spareFolder: string) {
  const saveIn = (folder: string) =>
    saveNewFile(files, { folder, stem: editedStem(nameOf(original)), extension: 'pdf' }, bytes);
  return saveIn(folderOf(original)).catch((error: unknown) => {
    if (!isKind(error, 'refused')) throw error;
    return saveIn(spareFolder);
  });
}

interface Overwriting {
  path: string;
  /** The file as it was when the editor read it. */
  opened: FileInfo;
  bytes: Uint8Array;
  /** Fails unless the source is a PDF that opens. */
  check(source: ByteSource): Promise<void>;
}

/** Writes the new file beside the original and checks that it opens. Only then is the original replaced. */
export async function overwrite(files: FileSystem, { path, opened, bytes, check }: Overwriting) {
  const partial = partialPath(folderOf(path));
  const discard = () => files.removeFile(partial).catch(() => undefined);
  await files.write(partial, bytes);
  try {
    await check(fileSource(files, partial, bytes.length));
    if (!isUnchanged(opened, await files.stat(path)))
      throw refused('The original was changed or moved since you opened it. Save a copy instead.');
  } catch (error) {
    await discard();
    throw error;
  }

  try {
    await files.replace(partial, path);
  } catch (error) {
    if (isUnchanged(opened, await files.stat(path))) {
      await discard();
      throw error;
    }
    // Where it can't rename, Android's driver copies, and that copy stopped halfway. The original is
    // damaged by then, so it is removed and the complete new file takes its name.
    await files.removeFile(path);
    await files.move(partial, path);
  }
}
