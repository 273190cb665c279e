import type { FileSystem } from './file-system';
import { freeName, nameKey, uniqueToken } from './names';

const PARTIAL_NAME = /^\.viewer-[\da-z]+\.partial$/;
/** A save waits for as long as the app is in the background. */
const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

/** A name in `folder` for a file that is not whole yet. No scan lists it. */
export const partialPath = (folder: string) => `${folder}/.viewer-${uniqueToken()}.partial`;

/** Removes, of the `names` in `folder`, the partial files that were left when the app was killed. */
export async function removeAbandonedPartials(files: FileSystem, folder: string, names: readonly string[]) {
  for (const name of names.filter((each) => each[0] === '.' && PARTIAL_NAME.test(each))) {
    const path = `${folder}/${name}`;
    const found = await files.stat(path);
    if (found && Date.now() - found.modifiedAt > ABANDONED_AFTER_MS)
      await files.removeFile(path).catch(() => undefined);
  }
}

interface NewName {
  folder: string;
  stem: string;
  extension: string;
}

export const nextFreeName = async (files: FileSystem, { folder, stem, extension }: NewName) =>
  freeName(stem, extension, new Set((await files.listNames(folder))?.map(nameKey)));

/** Saves as "stem.ext", or "stem (1).ext" and so on, and gives the path. The name appears only when whole. */
export async function saveNewFile(files: FileSystem, name: NewName, bytes: Uint8Array): Promise<string> {
  const { folder } = name;
  await files.makeFolder(folder);
  const partial = partialPath(folder);
  await files.write(partial, bytes);
  try {
    const path = `${folder}/${await nextFreeName(files, name)}`;
    await files.move(partial, path);
    return path;
  } catch (error) {
    await files.removeFile(partial).catch(() => undefined);
    throw error;
  }
}
