import { MAX_RECENT_BYTES, MAX_RECENT_FILES } from '@/constants/library-limits';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { Library } from '@/lib/catalog/file-actions';
import { folderOf, isInside } from '@/lib/files/paths';

import { firstTwin } from './twins';

/** Each copy has a folder of its own, which goes with it. */
export async function removeCopy({ index, files }: Library, path: string): Promise<void> {
  await files.removeFolder(folderOf(path));
  await index.apply({ deleted: [path] });
}

/** Once a scan lists the original, the copy's star and access time go to it and the copy is not needed. */
async function yieldToOriginal(
  library: Library,
  copy: IndexedDocument,
  recentFolder: string,
): Promise<boolean> {
  const { index, files } = library;
  const candidates = index.catalog.orders.size.filter(
    ({ sizeBytes, name, path }) =>
      sizeBytes === copy.sizeBytes && name === copy.name && !isInside(path, recentFolder),
  );
  const original = await firstTwin(files, copy.path, candidates);
  if (!original) return false;
  await index.mergeUserData([{ from: copy.path, to: original.path }]);
  await removeCopy(library, copy.path);
  return true;
}

/** Keeps Recent free of duplicates and within its limits. Copies that are `inUse` are left alone. */
export async function tidyRecent(library: Library, recentFolder: string, inUse: (path: string) => boolean) {
  const { index } = library;
  const usedAt = ({ path, modifiedAt }: IndexedDocument) =>
    index.userData.get(path)?.accessedAt ?? modifiedAt;
  const copies = index.catalog.orders.name.filter(({ path }) => isInside(path, recentFolder));

  let keptFiles = 0;
  let keptBytes = 0;
  for (const copy of copies.sort((a, b) => usedAt(b) - usedAt(a))) {
    const isFree = !inUse(copy.path);
    if (isFree && (await yieldToOriginal(library, copy, recentFolder))) continue;
    if (index.userData.get(copy.path)?.isFavorite) continue;
    const isOverLimit =
      keptFiles >= MAX_RECENT_FILES || (keptFiles > 0 && keptBytes + copy.sizeBytes > MAX_RECENT_BYTES);
    if (isFree && isOverLimit) {
      await removeCopy(library, copy.path);
    } else {
      keptFiles += 1;
      keptBytes += copy.sizeBytes;
    }
  }
}
