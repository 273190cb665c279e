// What the app itself does to files, with the index and the user data kept in step.
import { fileSource, type FileSystem } from '@/lib/files/file-system';
import { freeName, nameKey, nameProblem } from '@/lib/files/names';
import { extensionOf, folderOf, isAtOrInside, nameOf, stemOf } from '@/lib/files/paths';
import { detectContent } from '@/lib/formats/detect';
import { inBatches } from '@/lib/utils/batches';
import { missingFile, refused, reportIfBug } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';

import { isDocumentName, isSameVersion, toDocument, type FoundFile, type IndexedDocument } from './document';
import type { DocumentIndex } from './document-index';
import type { Move } from './moves';
import { volumeOf } from './scope';

export interface Library {
  index: DocumentIndex;
  files: FileSystem;
}

/** What the file's first bytes say that it is. Null if they can't be read. */
export const readContent = (files: FileSystem, { path, sizeBytes }: FoundFile) =>
  detectContent(fileSource(files, path, sizeBytes), extensionOf(path)).catch((error: unknown) => {
    reportIfBug(error);
    return null;
  });

async function statFile(files: FileSystem, path: string): Promise<FoundFile | null> {
  const found = await files.stat(path);
  return found && !found.isFolder ? { path, sizeBytes: found.sizeBytes, modifiedAt: found.modifiedAt } : null;
}

const readDocument = async (files: FileSystem, file: FoundFile) =>
  toDocument({ ...file, content: await readContent(files, file), foundIn: 0 });

/** Brings new and changed files into the index at once, without waiting for a scan. */
export async function indexFiles({ index, files }: Library, paths: readonly string[]): Promise<void> {
  const { volumes } = index.scope;
  const put: IndexedDocument[] = [];
  const documents = paths.filter((path) => isDocumentName(path) && volumeOf(volumes, path));
  await inBatches(documents, async (path) => {
    const file = await statFile(files, path);
    const known = index.byPath.get(path);
    if (file && !(known && isSameVersion(known, file))) put.push(await readDocument(files, file));
  });
  await index.apply({ put });
}

/** For files that the app has moved or renamed. Their user data follows. */
export async function indexMoves({ index, files }: Library, moves: readonly Move<string>[]): Promise<void> {
  const { volumes } = index.scope;
  const moved = [];
  for (const { from, to } of moves) {
    const known = index.byPath.get(from);
    const file = (await statFile(files, to)) ?? (known && { ...known, path: to });
    if (!file) continue;
    // A move to another volume is a copy, which has a new time.
    const isCopy = volumeOf(volumes, from) !== volumeOf(volumes, to);
    const isIntact = known && (isCopy ? known.sizeBytes === file.sizeBytes : isSameVersion(known, file));
    const document = isIntact ? toDocument({ ...known, ...file }) : await readDocument(files, file);
    moved.push({ from, to: document, isEdited: !isIntact });
  }
  await index.apply({ moved });
}

/** The extension with its dot, in its own case. */
const suffixOf = (name: string) => name.slice(stemOf(name).length);

/** People often type the extension as well, and don't mean to have it twice. An untouched name stays as it is. */
function newStem(input: string, name: string): string {
  if (input === stemOf(name)) return input;
  const stem = input.trim();
  return extensionOf(stem) === extensionOf(name) ? stemOf(stem) : stem;
}

/** What is wrong with the new name itself, before storage is asked. */
export const renameProblem = (name: string, input: string) =>
  nameProblem(newStem(input, name), suffixOf(name));

/** Two renames at once could both find one name free. */
const withRenameLock = createMutex();

/** Keeps the extension, never replaces another file, and gives the new path. */
export function renameDocument(library: Library, path: string, input: string): Promise<string> {
  const { index, files } = library;
  const folder = folderOf(path);
  const oldName = nameOf(path);
  const stem = newStem(input, oldName);
  const newName = stem + suffixOf(oldName);
  const newPath = `${folder}/${newName}`;
  // An exported picture is not in the index.
  const isDocument = isDocumentName(path);

  return withRenameLock(async () => {
    const problem = newName === oldName ? null : renameProblem(oldName, input);
    if (problem) throw refused(problem);
    const names = (await files.listNames(folder)) ?? [];
    if ((isDocument && !index.byPath.has(path)) || !names.includes(oldName)) throw missingFile();
    if (newName === oldName) return path;

    const taken = new Set(names.filter((name) => name !== oldName).map(nameKey));
    if (taken.has(nameKey(newName)))
      throw refused(`"${newName}" already exists in this folder. Choose another name.`);

    let current = path;
    const moveTo = async (target: string) => {
      await files.move(current, target);
      current = target;
    };
    try {
      // Storage ignores a change of case, so that goes through a temporary name. It is a document's name, so
      // that the file is still listed if the app is killed there.
      if (nameKey(newName) === nameKey(oldName))
        await moveTo(`${folder}/${freeName(stem, extensionOf(oldName), taken.add(nameKey(oldName)))}`);
      await moveTo(newPath);
      return newPath;
    } catch (error) {
      if (current !== path) await moveTo(path);
      throw error;
    } finally {
      if (isDocument && current !== path) await indexMoves(library, [{ from: path, to: current }]);
    }
  });
}

/** True only if a folder above the file can be listed and lacks the next step of its path. */
export async function isConfirmedGone({ index, files }: Library, path: string): Promise<boolean> {
  const volume = volumeOf(index.scope.volumes, path);
  for (let child = path; volume && isAtOrInside(folderOf(child), volume); child = folderOf(child)) {
    const names = await files.listNames(folderOf(child)).catch(() => null);
    if (names) return !names.includes(nameOf(child));
  }
  return false;
}

/** Throws `missing` if another app took the file away first. Its user data then stays, for a scan to follow. */
export async function deleteDocument(library: Library, path: string): Promise<void> {
  const { index, files } = library;
  const wasThere = (await files.stat(path)) !== null;
  await files.removeFile(path);
  if (!(await isConfirmedGone(library, path)))
    throw refused(`"${nameOf(path)}" can't be reached. Its storage may be ejected.`);
  if (!wasThere) throw missingFile();
  await index.apply({ deleted: [path] });
}

/** Drops a file that another app took away. Its user data stays, for the next scan to follow. */
export async function forgetIfGone(library: Library, path: string): Promise<void> {
  const { index } = library;
  if (index.byPath.has(path) && (await isConfirmedGone(library, path)))
    await index.apply({ missing: [path] });
}
