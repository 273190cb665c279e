import type { DocumentIndex } from '@/lib/catalog/document-index';
import type { FolderTimes } from '@/lib/catalog/stored-index';
import { folderOf, nameOf } from '@/lib/files/paths';
import type { Pacer } from '@/lib/utils/pacer';

/** Folder times are only a hint, so no scan relies on them for longer than this. */
const WHOLE_WALK_EVERY_MS = 24 * 60 * 60 * 1000;

/** Where documents arrive. These are listed whatever their times say. */
const INBOX_FOLDER = /^(downloads?|documents|bluetooth|(whatsapp|telegram).* (documents|files))$/i;

/** FAT keeps times in steps of two seconds. Other file systems use the kernel's tick. */
const timeStepMs = (time: number) => (time % 1000 === 0 ? 2000 : 20);
/** A smaller time means that the storage, a browser's for example, keeps none for folders. */
const EARLIEST_REAL_TIME = Date.UTC(1981, 0);

/** What the last scan knew of each folder, which lets a quick scan skip the listing of unchanged ones. */
export class FolderSnapshot {
  private readonly children = new Map<string, string[]>();
  private readonly times: FolderTimes;
  private readonly takenAt: number;

  private constructor(times: FolderTimes, takenAt: number) {
    this.times = times;
    this.takenAt = takenAt;
  }

  /** False if the index has none for its present scope, or if a whole walk is due. */
  static isUsable({ history: { snapshot }, scope, folderTimes }: DocumentIndex): boolean {
    if (snapshot?.scope !== JSON.stringify(scope) || folderTimes.size === 0) return false;
    const age = Date.now() - snapshot.walkedAt;
    return age >= 0 && age < WHOLE_WALK_EVERY_MS;
  }

  static async of({ history, folderTimes, catalog }: DocumentIndex, pacer: Pacer): Promise<FolderSnapshot> {
    const snapshot = new FolderSnapshot(folderTimes, history.snapshot?.takenAt ?? 0);
    await pacer.each(folderTimes.keys(), (path) => snapshot.addChild(path));
    await pacer.each(catalog.orders.name, ({ path }) => snapshot.addChild(path));
    return snapshot;
  }

  has = (folder: string) => this.times.has(folder);

  /** The paths of the folder's documents and subfolders, or null if it has to be listed. */
  childrenIfUnchanged(folder: string, modifiedAt: number): readonly string[] | null {
    if (modifiedAt < EARLIEST_REAL_TIME || this.times.get(folder) !== modifiedAt) return null;
    // A change just after the listing may have been given the same time as one just before it.
    const step = timeStepMs(modifiedAt);
    if (modifiedAt > this.takenAt - step && modifiedAt < Date.now() + step) return null;
    return INBOX_FOLDER.test(nameOf(folder)) ? null : (this.children.get(folder) ?? []);
  }

  private addChild(path: string): void {
    const folder = folderOf(path);
    const siblings = this.children.get(folder);
    if (siblings) siblings.push(path);
    else this.children.set(folder, [path]);
  }
}
