import type { FileSystem } from './file-system';
import { freeName, nameKey, uniqueToken } from './names';

const PARTIAL_NAME = /^\.viewer-[\da-z]+\.partial$/;

/** A name in `folder` for a file that is not whole yet. No scan lists it. */
export const partialPath = (folder: string) => `${folder}/.viewer-${uniqueToken()}.partial`;

export const isPartialName = (name: string) => PARTIAL_NAME.test(name);

/** Saves as "stem.ext", or "stem (1).ext" and so on, and gives the path. The name appears only when whole. */
export async function saveNewFile(
  files: FileSystem,
  { folder, stem, extension }: { folder: string; stem: string; extension: string },
  bytes: Uint8Array,
): Promise<string> {
  await files.makeFolder(folder);
  const partial = partialPath(folder);
  await files.write(partial, bytes);
  try {
    const taken = new Set((await files.listNames(folder))?.map(nameKey));
    const path = `${folder}/${freeName(stem, extension, taken)}`;
    await files.move(partial, path);
    return path;
  } catch (error) {
    await files.removeFile(partial).catch(() => undefined);
    throw error;
  }
}
