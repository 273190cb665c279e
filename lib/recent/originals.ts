// A Recent copy has a note beside it about its original, so that it can follow edits and give way to the original.
import { indexFiles, type Library } from '@/lib/catalog/file-actions';
import type { FileSystem } from '@/lib/files/file-system';
import { folderOf } from '@/lib/files/paths';
import { partialPath } from '@/lib/files/save-new';
import { STORED, type StoredType } from '@/lib/storage/schema';

import type { OriginalStamp } from './offered-file';

export type DescribeOriginal = (uri: string) => Promise<OriginalStamp | null>;
export type OriginalNote = StoredType<'recentOriginal'>;

const notePath = (copy: string) => `${folderOf(copy)}/.original`;

export const readOriginalNote = (files: FileSystem, copy: string) =>
  files
    .readAll(notePath(copy))
    .then((bytes) => STORED.recentOriginal.decode(new TextDecoder().decode(bytes)))
    .catch(() => null);

export function writeOriginalNote(files: FileSystem, copy: string, note: OriginalNote) {
  const [, text] = STORED.recentOriginal.encode(note);
  return files.write(notePath(copy), new TextEncoder().encode(text));
}

/** Copies the original again if it has changed. If it is out of reach, the copy stays as it is. */
export async function refreshCopy(library: Library, copy: string, describe: DescribeOriginal): Promise<void> {
  const { files } = library;
  const note = await readOriginalNote(files, copy);
  if (!note?.uri) return;
  const { sizeBytes, modifiedAt } = (await describe(note.uri)) ?? note;
  if (sizeBytes === note.sizeBytes && modifiedAt === note.modifiedAt) return;
  const partial = partialPath(folderOf(copy));
  await files.copy(note.uri, partial);
  await files.replace(partial, copy);
  if (modifiedAt) await files.setModifiedTime(copy, modifiedAt);
  await writeOriginalNote(files, copy, { ...note, sizeBytes, modifiedAt });
  await indexFiles(library, [copy]);
}
