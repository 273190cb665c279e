// A picked file's copy has a note beside it that says where the original is, so that the copy can follow its edits.
import { indexFiles, type Library } from '@/lib/catalog/file-actions';
import type { FileSystem } from '@/lib/files/file-system';
import { folderOf } from '@/lib/files/paths';
import { partialPath } from '@/lib/files/save-new';
import { STORED } from '@/lib/storage/schema';

import type { OriginalStamp } from './offered-file';

export type DescribeOriginal = (uri: string) => Promise<OriginalStamp | null>;

const notePath = (copy: string) => `${folderOf(copy)}/.original`;

export const readOriginalNote = (files: FileSystem, copy: string) =>
  files
    .readAll(notePath(copy))
    .then((bytes) => STORED.recentOriginal.decode(new TextDecoder().decode(bytes)))
    .catch(() => null);

export function writeOriginalNote(files: FileSystem, copy: string, uri: string, stamp: OriginalStamp | null) {
  const [, text] = STORED.recentOriginal.encode({
    uri,
    sizeBytes: stamp?.sizeBytes ?? 0,
    modifiedAt: stamp?.modifiedAt ?? 0,
  });
  return files.write(notePath(copy), new TextEncoder().encode(text));
}

/** Copies the original again if it has changed. If it is out of reach, the copy stays as it is. */
export async function refreshCopy(library: Library, copy: string, describe: DescribeOriginal): Promise<void> {
  const { files } = library;
  const noted = await readOriginalNote(files, copy);
  const now = noted && (await describe(noted.uri));
  if (!noted || !now || (now.sizeBytes === noted.sizeBytes && now.modifiedAt === noted.modifiedAt)) return;
  const partial = partialPath(folderOf(copy));
  await files.copy(noted.uri, partial);
  await files.replace(partial, copy);
  await writeOriginalNote(files, copy, noted.uri, now);
  await indexFiles(library, [copy]);
}
