import { create } from 'zustand';

import { EMPTY_CATALOG, type Catalog } from '@/lib/catalog/catalog';
import { DocumentIndex } from '@/lib/catalog/document-index';
import * as actions from '@/lib/catalog/file-actions';
import type { UserDataByPath } from '@/lib/catalog/marks';
import { isInside } from '@/lib/files/paths';
import { removeCopy } from '@/lib/recent/tidy';
import { missingFile } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { keyValueStore } from '@/platform/key-value';
import { announceToSystem } from '@/platform/media-index';

import { showError } from './notices';
import { refreshAccess, useSettings } from './settings';

interface LibraryState {
  catalog: Catalog;
  userData: UserDataByPath;
  volumes: readonly string[];
  /** The whole stored index has been read. Rows can show before that. */
  isLoaded: boolean;
}

const UNLOADED: LibraryState = { catalog: EMPTY_CATALOG, userData: new Map(), volumes: [], isLoaded: false };

export const useLibrary = create<LibraryState>(() => UNLOADED);

export const recentFolder = () => `${folders.private()}/recent`;

/** A private copy of a file that was picked or handed in. Changing it would not change the original. */
export const isRecentCopy = (path: string) => isInside(path, recentFolder());

let opened: Promise<actions.Library> | undefined;

/** Reads the stored index anew. The settings must have been loaded. */
export function openLibrary(): Promise<actions.Library> {
  useLibrary.setState(UNLOADED);
  const index: DocumentIndex = new DocumentIndex({
    store: keyValueStore,
    settings: useSettings.getState,
    recentFolder,
    onChange: () => useLibrary.setState(shown()),
  });
  const shown = () => ({ catalog: index.catalog, userData: index.userData, volumes: index.history.mounted });
  opened = index.load().then(() => {
    useLibrary.setState({ ...shown(), isLoaded: true });
    return { index, files: fileSystem };
  });
  return opened;
}

export const library = () => opened ?? openLibrary();

export async function setFavorite(path: string, isFavorite: boolean): Promise<void> {
  const { index } = await library();
  if (!index.byPath.has(path)) throw missingFile();
  index.mark(path, { isFavorite });
  await index.saveUserData();
}

/** Reading goes on if this can't be stored: the next save tries again. */
async function recordQuietly(
  path: string,
  fields: { accessedAt: number } | { pageCount: number },
): Promise<void> {
  const { index } = await library();
  index.mark(path, fields);
  await index.saveUserData().catch(() => undefined);
}

export const recordOpened = (path: string) => recordQuietly(path, { accessedAt: Date.now() });
export const recordPageCount = (path: string, pageCount: number) => recordQuietly(path, { pageCount });

/** What happened on storage stands even if the index can't be stored, so that failure is only reported. */
const saveIndex = async () => (await library()).index.save().catch(showError);

/** For files that the app wrote or replaced: they are listed at once, and the system hears of them. */
export async function recordWritten(paths: readonly string[]): Promise<void> {
  announceToSystem(
    paths.filter((path) => !isInside(path, folders.private()) && !isInside(path, folders.cache())),
  );
  if (await actions.indexFiles(await library(), paths)) await saveIndex();
}

/** For a file that could not be found when opened. */
export async function forgetIfGone(path: string): Promise<void> {
  if (!isRecentCopy(path) && !(await refreshAccess())) return;
  await actions.forgetIfGone(await library(), path);
  await saveIndex();
}

/** Gives the new path. */
export async function renameFile(path: string, typedName: string): Promise<string> {
  try {
    const newPath = await actions.renameDocument(await library(), path, typedName);
    if (newPath !== path) announceToSystem([path, newPath]);
    return newPath;
  } finally {
    await saveIndex();
  }
}

export async function deleteFile(path: string): Promise<void> {
  if (isRecentCopy(path)) {
    await removeCopy(await library(), path);
  } else {
    // Without the grant a file looks as if it were already gone.
    await refreshAccess();
    await actions.deleteDocument(await library(), path);
    announceToSystem([path]);
  }
  await saveIndex();
}
