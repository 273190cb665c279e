import { MAX_RECENT_BYTES, MAX_RECENT_FILES } from '@/constants/library-limits';
import type { IndexedDocument } from '@/lib/catalog/document';
import type { Library } from '@/lib/catalog/file-actions';
import { folderOf, isInside } from '@/lib/files/paths';
import { reportIfBug } from '@/lib/utils/errors';

import { findIdentical } from './identical';
import type { OriginalStamp } from './offered-file';
import { readOriginalNote, refreshCopy, type DescribeOriginal } from './originals';

/** Each copy has a folder of its own, which goes with it. */
export async function removeCopy({ index, files }: Library, path: string): Promise<void> {
  await files.removeFolder(folderOf(path));
  await index.apply({ deleted: [path] });
}

interface Recent extends Library {
  recentFolder: string;
  describe: DescribeOriginal;
}

/** The system's providers give times in whole seconds. */
const hasStamp = ({ sizeBytes, modifiedAt }: IndexedDocument, stamp: OriginalStamp) =>
  sizeBytes === stamp.sizeBytes && Math.abs(modifiedAt - stamp.modifiedAt) < 1000;

/** The listed file that `copy` was made from, even if that was renamed or edited before access was granted. */
async function findOriginal({ index, files, recentFolder, describe }: Recent, copy: IndexedDocument) {
  const shared = (isCandidate: (document: IndexedDocument) => boolean) =>
    index.catalog.orders.name.filter((each) => isCandidate(each) && !isInside(each.path, recentFolder));
  const sameSize = shared(({ sizeBytes }) => sizeBytes === copy.sizeBytes);
  const unchanged = await findIdentical(
    files,
    copy.path,
    sameSize.filter(({ name }) => name === copy.name),
  );
  if (unchanged) return unchanged;

  const note = await readOriginalNote(files, copy.path);
  const current = note?.uri ? await describe(note.uri) : null;
  // The picker's link outlives a rename or an edit, and tells the original's present size and time.
  const linked = current ? shared((document) => hasStamp(document, current)) : [];
  if (linked.length > 0) {
    await refreshCopy({ index, files }, copy.path, describe).catch(reportIfBug);
    const original = await findIdentical(files, copy.path, linked);
    if (original) return original;
  }

  if (!note?.withoutAccess) return undefined;
  const { sharedPath, pickedAt } = note.withoutAccess;
  const timeGap = ({ modifiedAt }: IndexedDocument) => Math.abs(modifiedAt - note.modifiedAt);
  const [atSamePath] = shared(({ path }) => path === sharedPath);
  const found =
    atSamePath ??
    (await findIdentical(
      files,
      copy.path,
      sameSize.sort((a, b) => timeGap(a) - timeGap(b)),
    ));
  if (found || pickedAt === null || !index.isComplete || current) return found;

  // An editor that saves by replacing the file breaks the picker's link, and then only the name is left.
  const edited = shared(
    ({ name, modifiedAt, addedAt }) => name === copy.name && modifiedAt >= pickedAt && !addedAt,
  );
  return edited.length === 1 ? edited[0] : undefined;
}

/** Once a scan lists the original, the copy's user data goes to it and the copy is not needed. */
async function replaceWithOriginal(recent: Recent, path: string): Promise<boolean> {
  const { index } = recent;
  if (index.scope.volumes.every((volume) => volume === recent.recentFolder)) return false;
  const copy = index.byPath.get(path);
  const original = copy && (await findOriginal(recent, copy));
  if (!original) return false;
  await index.mergeUserData([{ from: path, to: original.path }]);
  await removeCopy(recent, path);
  return true;
}

/** Keeps Recent free of duplicates and within its limits. Copies that are `inUse` are left alone. */
export async function tidyRecent(recent: Recent, inUse: (path: string) => boolean) {
  const { index, recentFolder } = recent;
  const usedAt = ({ path, modifiedAt }: IndexedDocument) =>
    index.userData.get(path)?.accessedAt ?? modifiedAt;
  const copies = index.catalog.orders.name.filter(({ path }) => isInside(path, recentFolder));

  let keptFiles = 0;
  let keptBytes = 0;
  for (const copy of copies.sort((a, b) => usedAt(b) - usedAt(a))) {
    const isFree = !inUse(copy.path);
    if (isFree && (await replaceWithOriginal(recent, copy.path))) continue;
    if (index.userData.get(copy.path)?.isFavorite) continue;
    const isOverLimit =
      keptFiles >= MAX_RECENT_FILES || (keptFiles > 0 && keptBytes + copy.sizeBytes > MAX_RECENT_BYTES);
    if (isFree && isOverLimit) {
      await removeCopy(recent, copy.path);
    } else {
      keptFiles += 1;
      keptBytes += copy.sizeBytes;
    }
  }
}
