import { create } from 'zustand';

import { hashUserFiles } from '@/lib/background/hash-user-files';
import { EMPTY_CATALOG, type Catalog } from '@/lib/catalog/catalog';
import { DocumentIndex } from '@/lib/catalog/document-index';
import * as actions from '@/lib/catalog/file-actions';
import type { Move } from '@/lib/catalog/moves';
import type { ReadingPosition, UserDataByPath, UserFields } from '@/lib/catalog/user-data';
import { isInside } from '@/lib/files/paths';
import { removeCopy } from '@/lib/recent/tidy';
import { CannotOpenError, isKind, missingFile } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { keyValueStore } from '@/platform/key-value';
import { announceToSystem } from '@/platform/media-index';

import { attachBackgroundWork, requestBackgroundTask, stopBackgroundWork } from './background';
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
  void stopBackgroundWork();
  useLibrary.setState(UNLOADED);
  const index: DocumentIndex = new DocumentIndex({
    store: keyValueStore,
    settings: useSettings.getState,
    recentFolder,
    onChange: () => useLibrary.setState(shown()),
    onSaveError: showError,
  });
  const shown = () => ({ catalog: index.catalog, userData: index.userData, volumes: index.history.mounted });
  opened = index.load().then(() => {
    useLibrary.setState({ ...shown(), isLoaded: true });
    const loaded = { index, files: fileSystem };
    attachBackgroundWork(loaded);
    return loaded;
  });
  return opened;
}

export const library = () => opened ?? openLibrary();

/** Without waiting for the background queue, which does not run while a viewer is open. */
const hashNow = async (paths: readonly string[]) =>
  hashUserFiles({ ...(await library()), pacer: new Pacer() }, paths);

/** Rejects, and is undone, if it can't be saved. */
export async function setFavorite(path: string, isFavorite: boolean): Promise<void> {
  const { index } = await library();
  if (!index.byPath.has(path)) throw missingFile();
  await index.setFavorites([path], isFavorite);
  if (isFavorite) await hashNow([path]);
}

/** Rejects, and is undone, if it can't be saved. */
export async function setFavorites(paths: readonly string[], isFavorite: boolean): Promise<void> {
  await (await library()).index.setFavorites(paths, isFavorite);
  requestBackgroundTask('user-data-hashes');
}

/** Adds the star, access time and reading position of each `from` to its `to`. Rejects if it can't be saved. */
export async function mergeUserData(merges: readonly Move<string>[]): Promise<void> {
  await (await library()).index.mergeUserData(merges);
  requestBackgroundTask('user-data-hashes');
}

async function record(path: string, fields: Partial<UserFields>): Promise<void> {
  await (await library()).index.recordUserData(path, fields);
  requestBackgroundTask('user-data-hashes');
}

export const recordPageCount = (path: string, pageCount: number) => record(path, { pageCount });
export const recordPosition = (path: string, position: ReadingPosition) => record(path, { position });

export async function recordEncoding(path: string, encoding: string | undefined): Promise<void> {
  await record(path, { encoding });
  requestBackgroundTask('text');
}

async function setOpenError(path: string, openError: string | undefined): Promise<void> {
  const { index } = await library();
  const document = index.byPath.get(path);
  if (document && document.openError !== openError) await index.apply({ put: [{ ...document, openError }] });
}

/** For a file whose content a viewer has shown. */
export async function recordOpened(path: string): Promise<void> {
  await Promise.all([record(path, { accessedAt: Date.now() }), setOpenError(path, undefined)]);
}

let refreshLists = async () => {};

/** The scan store, which imports this one, says how to refresh when a listed file turns out to be missing. */
export function onMissingFile(refresh: () => Promise<void>): void {
  refreshLists = refresh;
}

/** The user hears of the failure at once, while the scan finds out where the file went. */
function refreshIfMissing(error: unknown): never {
  if (isKind(error, 'missing')) void refreshLists();
  throw error;
}

/** A file that can't be opened gets a badge, until it changes or opens. A missing one is looked for. */
export async function recordOpenFailure(path: string, error: unknown): Promise<void> {
  if (isKind(error, 'missing')) await refreshLists();
  else if (error instanceof CannotOpenError) await setOpenError(path, error.reason);
}

const announceShared = (paths: readonly string[]) =>
  announceToSystem(
    paths.filter((path) => !isInside(path, folders.private()) && !isInside(path, folders.cache())),
  );

/** For files that the app wrote or replaced: they are listed at once, and the system hears of them. */
export async function recordWritten(paths: readonly string[]): Promise<void> {
  announceShared(paths);
  await actions.indexFiles(await library(), paths);
  await hashNow(paths);
}

/** Call before moving files, so that their user data can be followed even if the app is killed midway. */
export async function prepareToMove(paths: readonly string[]): Promise<void> {
  await actions.indexFiles(await library(), paths);
  await hashNow(paths);
}

/** For files that the app moved. Their user data follows. */
export async function recordMoved(moves: readonly Move<string>[]): Promise<void> {
  announceShared(moves.flatMap(({ from, to }) => [from, to]));
  await actions.indexMoves(await library(), moves);
}

/** For files that the app deleted. Their user data is dropped. */
export async function recordDeleted(paths: readonly string[]): Promise<void> {
  announceShared(paths);
  await (await library()).index.apply({ deleted: paths });
}

/** For a file that could not be found when opened. */
export async function forgetIfGone(path: string): Promise<void> {
  if (isRecentCopy(path) || (await refreshAccess())) await actions.forgetIfGone(await library(), path);
}

/** Gives the new path. */
export async function renameFile(path: string, newName: string): Promise<string> {
  const newPath = await actions.renameDocument(await library(), path, newName).catch(refreshIfMissing);
  if (newPath !== path) announceShared([path, newPath]);
  return newPath;
}

export async function deleteFile(path: string): Promise<void> {
  if (isRecentCopy(path)) return removeCopy(await library(), path);
  // Without the grant a file looks as if it were already gone.
  await refreshAccess();
  await actions.deleteDocument(await library(), path).catch(refreshIfMissing);
  announceShared([path]);
}
