// What the app itself does to files, with the index and the marks kept in step.
import { fileSource, type FileSystem } from '@/lib/files/file-system';
import { freeName, nameKey, nameProblem } from '@/lib/files/names';
import { extensionOf, folderOf, isAtOrInside, nameOf, stemOf } from '@/lib/files/paths';
import { detectContent } from '@/lib/formats/detect';
import { missingFile, refused } from '@/lib/utils/errors';

import { isDocumentName, isSameVersion, toDocument, type IndexedDocument } from './document';
import type { DocumentIndex } from './document-index';
import { handOver, markOfPresentFile } from './marks';
import { volumeOf } from './scope';

export interface Library {
  index: DocumentIndex;
  files: FileSystem;
}

/** Reads the file as it is now. Null if it is not there. */
async function describe({ index, files }: Library, path: string): Promise<IndexedDocument | null> {
  index.changedDuringScan?.add(path);
  const found = await files.stat(path);
  if (!found || found.isFolder) return null;
  const { sizeBytes, modifiedAt } = found;
  const known = index.byPath.get(path);
  if (known && isSameVersion(known, { path, sizeBytes, modifiedAt })) return known;
  const content = await detectContent(fileSource(files, path, sizeBytes), extensionOf(path)).catch(
    () => null,
  );
  return toDocument({ path, sizeBytes, modifiedAt, content, foundIn: 0 });
}

/** Brings files into the index at once, without waiting for a scan. Gives whether any was new or changed. */
export function indexFiles(library: Library, paths: readonly string[]): Promise<boolean> {
  const { index } = library;
  return index.exclusively(async () => {
    const changed: IndexedDocument[] = [];
    for (const path of paths.filter((each) => isDocumentName(each) && volumeOf(index.scope.volumes, each))) {
      const document = await describe(library, path);
      if (document && document !== index.byPath.get(path)) changed.push(document);
    }
    index.editUserData((userData) => {
      for (const document of changed.filter(({ path }) => userData.has(path))) {
        userData.set(
          document.path,
          markOfPresentFile(document, userData.get(document.path), index.history.generation),
        );
      }
    });
    await index.change(changed);
    return changed.length > 0;
  });
}

async function moveDocument(library: Library, from: string, to: string): Promise<void> {
  const { index, files } = library;
  await files.move(from, to);
  index.changedDuringScan?.add(from);
  const moved = (await describe(library, to)) ?? toDocument({ ...index.byPath.get(from)!, path: to });
  index.editUserData((userData) => {
    const mark = userData.get(from);
    userData.delete(to);
    if (mark) handOver(userData, mark, moved, index.history.generation);
  });
  await index.change([moved], [from]);
}

const endingOf = (name: string) => name.slice(stemOf(name).length);

/** People often type the extension as well, and don't mean to have it twice. */
function typedStem(typed: string, name: string): string {
  const stem = typed.trim();
  return extensionOf(stem) === extensionOf(name) ? stemOf(stem) : stem;
}

/** What is wrong with the typed name itself, before storage is asked. */
export const renameProblem = (name: string, typed: string) =>
  nameProblem(typedStem(typed, name), endingOf(name));

/** Keeps the extension, never replaces another file, and gives the new path. */
export function renameDocument(library: Library, path: string, typed: string): Promise<string> {
  const { index, files } = library;
  const folder = folderOf(path);
  const oldName = nameOf(path);
  const stem = typedStem(typed, oldName);
  const newName = stem + endingOf(oldName);
  const newPath = `${folder}/${newName}`;

  return index.exclusively(async () => {
    const problem = renameProblem(oldName, typed);
    if (problem) throw refused(problem);
    const names = (await files.listNames(folder)) ?? [];
    if (!index.byPath.has(path) || !names.includes(oldName)) throw missingFile();
    if (newName === oldName) return path;

    const taken = new Set(names.filter((name) => name !== oldName).map(nameKey));
    if (taken.has(nameKey(newName)))
      throw refused(`"${newName}" already exists in this folder. Choose another name.`);

    if (nameKey(newName) !== nameKey(oldName)) {
      await moveDocument(library, path, newPath);
      return newPath;
    }
    // To the storage both spellings are one name. The stop between is a document too, in case the app dies there.
    const between = `${folder}/${freeName(stem, extensionOf(oldName), taken.add(nameKey(oldName)))}`;
    await moveDocument(library, path, between);
    await moveDocument(library, between, newPath).catch(async (error: unknown) => {
      await moveDocument(library, between, path);
      throw error;
    });
    return newPath;
  });
}

/** True only if a folder above the file can be listed and lacks the next step of its path. */
async function isConfirmedGone({ index, files }: Library, path: string): Promise<boolean> {
  const volume = volumeOf(index.scope.volumes, path);
  for (let child = path; volume && isAtOrInside(folderOf(child), volume); child = folderOf(child)) {
    const names = await files.listNames(folderOf(child)).catch(() => null);
    if (names) return !names.includes(nameOf(child));
  }
  return false;
}

export function deleteDocument(library: Library, path: string): Promise<void> {
  const { index, files } = library;
  return index.exclusively(async () => {
    await files.removeFile(path);
    if (!(await isConfirmedGone(library, path)))
      throw refused(`"${nameOf(path)}" can't be reached. Its storage may be ejected.`);
    index.changedDuringScan?.add(path);
    index.editUserData((userData) => userData.delete(path));
    await index.change([], [path]);
  });
}

/** Drops a file that another app took away. Its mark stays, for the next scan to follow. */
export function forgetIfGone(library: Library, path: string): Promise<void> {
  const { index } = library;
  return index.exclusively(async () => {
    if (index.byPath.has(path) && (await isConfirmedGone(library, path))) await index.change([], [path]);
  });
}
