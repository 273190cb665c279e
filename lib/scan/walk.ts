import { CONCURRENT_FILE_CALLS } from '@/constants/scan-limits';
import { isDocumentName, type FoundFile } from '@/lib/catalog/document';
import { isAtOrUnderAny, type Scope } from '@/lib/catalog/scope';
import type { FileInfo, FileSystem } from '@/lib/files/file-system';
import { isLink } from '@/lib/files/links';
import { nameKey } from '@/lib/files/names';
import { removeAbandonedPartials } from '@/lib/files/save-new';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { AliasFinder } from './aliases';
import { FolderQueue, type QueuedFolder } from './folder-queue';
import type { FolderSnapshot } from './folder-snapshot';

/** A stat's answer is small, so more of them can wait at once than listings. */
const CONCURRENT_STATS = 32;
const LARGE_FOLDER = 1000;

export interface WalkOptions {
  files: FileSystem;
  scope: Scope;
  /** For a quick scan. Without it every folder is listed. */
  snapshot: FolderSnapshot | null;
  /** Filled in as the walk goes, so that a walk that is stopped can be resumed. */
  folderTimes: Map<string, number>;
  pacer: Pacer;
  onFound: (found: FoundFile[]) => Promise<void>;
  /** `isLessLikely`: the likelier places are done, and the next folders may take long and yield nothing. */
  beforeBatch: (isLessLikely: boolean) => Promise<void>;
}

export interface WalkResult {
  /** Folders and files that exist, or did a moment ago, and could not be read. */
  unread: Set<string>;
  /** Documents were reported under these folders, which are links to other folders. */
  aliases: ReadonlySet<string>;
}

/** Visits every folder in scope and reports the documents of each. No folder is listed more than once. */
export async function walk(options: WalkOptions): Promise<WalkResult> {
  const { files, scope, snapshot, folderTimes, pacer, onFound, beforeBatch } = options;
  const queue = new FolderQueue();
  const aliasFinder = new AliasFinder(files, scope.volumes);
  const aliases = aliasFinder.scannedAliases;
  const unread = new Set<string>();
  const skipped = new Set(scope.skipped.map(nameKey));

  function enqueue(path: string, modifiedAt: number, priority?: number): void {
    if (folderTimes.has(path) || skipped.has(nameKey(path))) return;
    folderTimes.set(path, 0);
    queue.add(path, modifiedAt, priority);
  }

  async function statEach(paths: readonly string[]): Promise<(FileInfo | null)[]> {
    const entries: (FileInfo | null)[] = [];
    for (let start = 0; start < paths.length; start += CONCURRENT_STATS) {
      const batch = paths.slice(start, start + CONCURRENT_STATS);
      entries.push(...(await Promise.all(batch.map((path) => files.stat(path)))));
      pacer.resetTimer();
    }
    return entries;
  }

  /** Null for a folder that is left out. */
  async function read({ path, modifiedAt }: QueuedFolder) {
    const known = snapshot?.childrenIfUnchanged(path, modifiedAt);
    const entries = known && (await statEach(known));
    // A missing child means that the folder's time was wrong.
    if (entries?.every((entry) => entry !== null)) return { entries, isListing: false };
    // Only a whole walk lists the folders that a link could lead to.
    if (snapshot && !snapshot.has(path) && (await isLink(files, path))) {
      folderTimes.delete(path);
      return null;
    }
    return { entries: await files.listEntries(path), isListing: true };
  }

  async function visit(folder: QueuedFolder, entries: FileInfo[]): Promise<void> {
    const found: FoundFile[] = [];
    const hidden: string[] = [];
    const doubtful: string[] = [];
    const collect = ({ name, isFolder, sizeBytes, modifiedAt }: FileInfo) => {
      if (isFolder) enqueue(`${folder.path}/${name}`, modifiedAt, folder.priority);
      else if (isDocumentName(name)) found.push({ path: `${folder.path}/${name}`, sizeBytes, modifiedAt });
    };
    await pacer.each(entries, (entry) => {
      const isHidden = entry.name[0] === '.';
      if (isHidden) hidden.push(entry.name);
      if (isHidden && !scope.showHidden) return;
      // This is how a listing shows a broken link, or an entry that vanished meanwhile.
      if (entry.sizeBytes === 0 && entry.modifiedAt === 0) doubtful.push(`${folder.path}/${entry.name}`);
      else collect(entry);
    });
    const answers = await statEach(doubtful);
    answers.forEach((entry, at) => (entry ? collect(entry) : unread.add(doubtful[at]!)));
    await removeAbandonedPartials(files, folder.path, hidden);
    if (found.length > 0) await onFound(found);
    if (!answers.includes(null)) folderTimes.set(folder.path, folder.modifiedAt);
  }

  const skipUnread = (folder: string) => (error: unknown) => {
    if (!isKind(error, 'missing') && !isKind(error, 'refused')) throw error;
    unread.add(folder);
    return null;
  };

  for (const volume of scope.volumes) enqueue(volume, 0);
  let priority = 0;
  for (let batch; (batch = queue.take(CONCURRENT_FILE_CALLS)).length > 0;) {
    await beforeBatch(batch[0]!.priority > priority);
    priority = batch[0]!.priority;
    const folders = batch.filter(({ path }) => !isAtOrUnderAny(path, aliases));
    const contents = await Promise.all(folders.map((folder) => read(folder).catch(skipUnread(folder.path))));
    // Turning a large listing into objects has already held the thread.
    if (contents.some((content) => content && content.entries.length > LARGE_FOLDER))
      await pacer.yieldIfDue();
    else pacer.resetTimer();
    for (const [at, folder] of folders.entries()) {
      const { entries, isListing } = contents[at] ?? {};
      if (!entries) continue;
      if (isListing && (await aliasFinder.isAlias(folder.path, entries))) folderTimes.delete(folder.path);
      else await visit(folder, entries);
    }
  }
  for (const path of folderTimes.keys()) if (isAtOrUnderAny(path, aliases)) folderTimes.delete(path);
  return { unread, aliases };
}
