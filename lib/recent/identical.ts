import type { IndexedDocument } from '@/lib/catalog/document';
import type { FileSystem } from '@/lib/files/file-system';

/** Reading a file whole is slow, and more same-sized candidates than this are not worth it. */
const MAX_COMPARED = 5;

/** The first candidate with the same bytes as the file at `path`. */
export async function findIdentical(files: FileSystem, path: string, candidates: readonly IndexedDocument[]) {
  if (candidates.length === 0) return undefined;
  const digest = await files.digest(path);
  for (const candidate of candidates.slice(0, MAX_COMPARED)) {
    if ((await files.digest(candidate.path).catch(() => null)) === digest) return candidate;
  }
  return undefined;
}
