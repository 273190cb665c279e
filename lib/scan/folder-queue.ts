import { nameOf } from '@/lib/files/paths';

const LIKELY = 0;
export const ORDINARY = 1;
const UNLIKELY = 2;

const DOCUMENT_FOLDER = /document|download|book|pdf|scan|office|telegram|bluetooth/i;
const MEDIA_FOLDER =
  /^\.|dcim|camera|picture|photo|image|screenshot|movie|video|music|audio|voice|sticker|cache/i;

export interface QueuedFolder {
  path: string;
  tier: number;
}

/** Folders waiting to be listed, the likeliest to hold documents first. */
export class FolderQueue {
  private readonly tiers: { paths: string[]; next: number }[] = [LIKELY, ORDINARY, UNLIKELY].map(() => ({
    paths: [],
    next: 0,
  }));
  private readonly everQueued = new Set<string>();

  /** A folder is as likely as its parent, unless its own name says otherwise. */
  add(path: string, parentTier: number): void {
    if (this.everQueued.has(path)) return;
    this.everQueued.add(path);
    const name = nameOf(path);
    const tier = DOCUMENT_FOLDER.test(name) ? LIKELY : MEDIA_FOLDER.test(name) ? UNLIKELY : parentTier;
    this.tiers[tier]!.paths.push(path);
  }

  /** Up to `count` folders of the best tier that has any. */
  take(count: number): QueuedFolder[] {
    const tier = this.tiers.findIndex(({ paths, next }) => next < paths.length);
    const waiting = this.tiers[tier];
    if (!waiting) return [];
    const taken = waiting.paths.slice(waiting.next, waiting.next + count);
    waiting.next += taken.length;
    return taken.map((path) => ({ path, tier }));
  }
}
