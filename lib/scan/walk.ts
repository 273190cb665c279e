import { CONCURRENT_FILE_CALLS } from '@/constants/scan-limits';
import { isDocumentName, type FoundFile } from '@/lib/catalog/document';
import { isAtOrUnderAny, type Scope } from '@/lib/catalog/scope';
import type { FileInfo, FileSystem } from '@/lib/files/file-system';
import { nameKey } from '@/lib/files/names';
import { folderOf, nameOf } from '@/lib/files/paths';
import { removeAbandonedPartials } from '@/lib/files/save-new';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { AliasFinder } from './aliases';
import { planFolder } from './folder-plan';
import { FolderQueue, ORDINARY, type QueuedFolder } from './folder-queue';

const LARGE_FOLDER = 1000;

export interface WalkOptions {
  files: FileSystem;
  scope: Scope;
  /** Folders known to hold documents, which are entered whatever their names look like. */
  knownFolders: ReadonlySet<string>;
  pacer: Pacer;
  onFound: (found: FoundFile[]) => Promise<void>;
}

export interface WalkResult {
  /** Folders and files that exist, or did a moment ago, and could not be read. */
  unread: Set<string>;
  /** Documents were reported under these folders, which are other folders again. */
  aliases: ReadonlySet<string>;
}

/** Visits every folder in scope and reports the documents of each. */
export async function walk({ files, scope, knownFolders, pacer, onFound }: WalkOptions): Promise<WalkResult> {
  const queue = new FolderQueue();
  const aliasFinder = new AliasFinder(files, scope.volumes);
  const unread = new Set<string>();
  const skipped = new Set(scope.skipped.map(nameKey));
  const isWanted = (name: string) => scope.showHidden || !name.startsWith('.');
  const knownChildren = childrenByFolder(knownFolders);

  async function statEach(folder: string, names: string[]): Promise<FileInfo[]> {
    const entries: FileInfo[] = [];
    for (let start = 0; start < names.length; start += CONCURRENT_FILE_CALLS) {
      const paths = names.slice(start, start + CONCURRENT_FILE_CALLS).map((name) => `${folder}/${name}`);
      const answers = await Promise.all(paths.map((path) => files.stat(path)));
      pacer.resetTimer();
      answers.forEach((entry, at) => (entry ? entries.push(entry) : unread.add(paths[at]!)));
    }
    return entries;
  }

  async function visit({ path: folder, tier }: QueuedFolder, names: string[]): Promise<void> {
    const enter = (name: string) => {
      const path = `${folder}/${name}`;
      if (!skipped.has(nameKey(path))) queue.add(path, tier);
    };
    await removeAbandonedPartials(files, folder, names);
    const plan = await planFolder(names, isWanted, pacer);
    const known = knownChildren.get(folder);
    const knownHere = known ? names.filter((name) => known.has(name) && isWanted(name)) : [];
    if (plan.documents.length + plan.others.length + knownHere.length === 0) return;
    if (await aliasFinder.isAlias(folder, names)) return;

    const entries = plan.listsEverything
      ? await files.listEntries(folder)
      : await statEach(folder, plan.documents);
    if (!plan.listsEverything) await pacer.each(new Set([...plan.others, ...knownHere]), enter);
    // Turning a large folder's answer into objects took a stretch of its own.
    if (entries.length > LARGE_FOLDER) await pacer.yieldIfDue();
    else pacer.resetTimer();

    const found: FoundFile[] = [];
    const doubtful: string[] = [];
    const sortOut = ({ name, isFolder, sizeBytes, modifiedAt }: FileInfo) => {
      if (isFolder) enter(name);
      else if (isDocumentName(name)) found.push({ path: `${folder}/${name}`, sizeBytes, modifiedAt });
    };
    await pacer.each(entries, (entry) => {
      if (!isWanted(entry.name)) return;
      // This is also how a full listing shows a broken link, or an entry that vanished meanwhile.
      if (plan.listsEverything && entry.sizeBytes === 0 && entry.modifiedAt === 0) doubtful.push(entry.name);
      else sortOut(entry);
    });
    (await statEach(folder, doubtful)).forEach(sortOut);
    if (found.length > 0) await onFound(found);
  }

  const skipUnread = (folder: string) => (error: unknown) => {
    if (!isKind(error, 'missing') && !isKind(error, 'refused')) throw error;
    unread.add(folder);
    return null;
  };

  for (const volume of scope.volumes) queue.add(volume, ORDINARY);
  for (
    let batch = queue.take(CONCURRENT_FILE_CALLS);
    batch.length > 0;
    batch = queue.take(CONCURRENT_FILE_CALLS)
  ) {
    const folders = batch.filter(({ path }) => !isAtOrUnderAny(path, aliasFinder.scannedAliases));
    const listings = await Promise.all(
      folders.map(({ path }) => files.listNames(path).catch(skipUnread(path))),
    );
    pacer.resetTimer();
    for (const [at, folder] of folders.entries()) {
      const names = listings[at];
      if (names) await visit(folder, names).catch(skipUnread(folder.path));
    }
  }
  return { unread, aliases: aliasFinder.scannedAliases };
}

/** For each folder above the given ones, the names that lead down to them. */
function childrenByFolder(folders: ReadonlySet<string>): Map<string, Set<string>> {
  const children = new Map<string, Set<string>>();
  for (const start of folders) {
    for (let folder = start; folder !== ''; folder = folderOf(folder)) {
      const siblings = children.get(folderOf(folder)) ?? new Set();
      if (siblings.has(nameOf(folder))) break;
      children.set(folderOf(folder), siblings.add(nameOf(folder)));
    }
  }
  return children;
}
