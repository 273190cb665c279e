import { nameOf } from '@/lib/files/paths';

const HIGH = 0;
const NORMAL = 1;
const LOW = 2;

const DOCUMENT_FOLDER = /document|download|book|pdf|scan|office|telegram|bluetooth/i;
const MEDIA_FOLDER =
  /^\.|dcim|camera|picture|photo|image|screenshot|movie|video|music|audio|voice|sticker|cache/i;

export interface QueuedFolder {
  path: string;
  /** Read before the folder is listed, so that a change made after the listing shows as a different time. */
  modifiedAt: number;
  priority: number;
}

/** Folders waiting to be visited, the likeliest to hold documents first. */
export class FolderQueue {
  private readonly levels = [HIGH, NORMAL, LOW].map(() => ({ folders: [] as QueuedFolder[], next: 0 }));

  /** A folder has its parent's priority, unless its own name says otherwise. */
  add(path: string, modifiedAt: number, parentPriority = NORMAL): void {
    const name = nameOf(path);
    const priority = DOCUMENT_FOLDER.test(name) ? HIGH : MEDIA_FOLDER.test(name) ? LOW : parentPriority;
    this.levels[priority]!.folders.push({ path, modifiedAt, priority });
  }

  /** Up to `count` folders of the highest priority that has any. */
  take(count: number): QueuedFolder[] {
    const level = this.levels.find(({ folders, next }) => next < folders.length);
    if (!level) return [];
    const taken = level.folders.slice(level.next, level.next + count);
    level.next += taken.length;
    return taken;
  }
}
