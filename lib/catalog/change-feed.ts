import { reportUnexpectedError } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';

import { isSameVersion, type IndexedDocument } from './document';
import type { Move } from './moves';

/** What one batch did to the known documents, listed or not. Each document is in one list at most. */
export interface IndexChange {
  added: IndexedDocument[];
  /** Its size or time is different. */
  changed: IndexedDocument[];
  /** The same content at another path. `to` may have replaced a known document. */
  moved: Move<IndexedDocument>[];
  removed: IndexedDocument[];
  /** The volumes, the grant, "show hidden" or the excluded folders changed. */
  scopeChanged: boolean;
}

export type IndexListener = (change: IndexChange) => void;

/** Collects changes to the documents, and tells listeners their net effect when a batch ends. */
export class ChangeFeed {
  private readonly listeners = new Set<IndexListener>();
  /** For each path with an unannounced change: the document that listeners last heard of. */
  private readonly announced = new Map<string, IndexedDocument | undefined>();
  private readonly current: ReadonlyMap<string, IndexedDocument>;

  constructor(current: ReadonlyMap<string, IndexedDocument>) {
    this.current = current;
  }

  subscribe(listener: IndexListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Call before the document at `path` is added, replaced or removed. */
  willChange(path: string): void {
    if (!this.announced.has(path)) this.announced.set(path, this.current.get(path));
  }

  /** Announces the changes to `paths`, or to all paths. */
  async flush(moves: readonly Move<IndexedDocument>[], paths?: readonly string[]): Promise<void> {
    const { announced, current } = this;
    const change = noChange();
    for (const move of moves) {
      const known = announced.get(move.from.path);
      if (!known || !isSameVersion(known, move.from)) continue;
      change.moved.push(move);
      announced.set(move.from.path, undefined);
      announced.delete(move.to.path);
    }
    await new Pacer().each(paths ?? announced.keys(), (path) => {
      const before = announced.get(path);
      const after = current.get(path);
      if (!announced.delete(path)) return;
      if (after && !before) change.added.push(after);
      else if (before && !after) change.removed.push(before);
      else if (before && after && !isSameVersion(before, after)) change.changed.push(after);
    });
    const { added, changed, moved, removed } = change;
    if (added.length + changed.length + moved.length + removed.length > 0) this.emit(change);
  }

  announceScope(): void {
    this.emit({ ...noChange(), scopeChanged: true });
  }

  private emit(change: IndexChange): void {
    for (const listener of this.listeners) {
      try {
        listener(change);
      } catch (error) {
        // A listener's failure must not keep the batch from being saved.
        reportUnexpectedError(error);
      }
    }
  }
}

const noChange = (): IndexChange => ({ added: [], changed: [], moved: [], removed: [], scopeChanged: false });
