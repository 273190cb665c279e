// The browser's storage as paths. "/folder/<name>" is a real folder that the user chose;
// everything else, "/storage" with its sample documents included, is in the origin's private file system.
import { del, get, set } from 'idb-keyval';

import { folderOf, nameOf } from '@/lib/files/paths';

export const SAMPLES_VOLUME = '/storage';
const CHOSEN_FOLDER_KEY = 'chosen-folder';

/** Chromium has these, and TypeScript's DOM types do not yet. */
export interface FolderHandle extends FileSystemDirectoryHandle {
  keys(): AsyncIterableIterator<string>;
  values(): AsyncIterableIterator<FileSystemHandle>;
  queryPermission(): Promise<PermissionState>;
}
export interface FileHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

let chosenFolder: FolderHandle | undefined;
/** Every path starts here, and asking for it again is a round trip to the browser's main process. */
let privateRoot: FolderHandle | undefined;

export const currentVolume = () => (chosenFolder ? `/folder/${chosenFolder.name}` : SAMPLES_VOLUME);

export async function recallChosenFolder(): Promise<FolderHandle | undefined> {
  return (chosenFolder ??= await get<FolderHandle>(CHOSEN_FOLDER_KEY));
}

export async function chooseFolder(folder: FolderHandle | undefined): Promise<void> {
  chosenFolder = folder;
  await (folder ? set(CHOSEN_FOLDER_KEY, folder) : del(CHOSEN_FOLDER_KEY));
}

export async function folderHandle(path: string, create = false): Promise<FolderHandle> {
  if (path === '') return (privateRoot ??= (await navigator.storage.getDirectory()) as FolderHandle);
  const chosen = path.startsWith('/folder/') && (await recallChosenFolder());
  if (chosen && path === currentVolume()) return chosen;
  const parent = await folderHandle(folderOf(path), create);
  return (await parent.getDirectoryHandle(nameOf(path), { create })) as FolderHandle;
}

export async function fileHandle(path: string, create = false): Promise<FileHandle> {
  const parent = await folderHandle(folderOf(path));
  return (await parent.getFileHandle(nameOf(path), { create })) as FileHandle;
}

export const browserFile = async (path: string) => (await fileHandle(path)).getFile();
