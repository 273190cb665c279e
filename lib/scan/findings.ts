import { isSameVersion, toDocument, type FoundFile, type IndexedDocument } from '@/lib/catalog/document';
import type { DocumentIndex } from '@/lib/catalog/document-index';
import { followMoves } from '@/lib/catalog/follow-moves';
import { markOfPresentFile, type UserData } from '@/lib/catalog/marks';
import { covers, isAtOrUnderAny, type Scope } from '@/lib/catalog/scope';
import { Pacer } from '@/lib/utils/pacer';

import type { WalkResult } from './walk';

/** Each showing re-merges the lists, so rows appear in batches. The first batch does not wait. */
const SHOW_EVERY_MS = 250;

/** What one scan has found so far, and how that changes the index. */
export class Findings {
  private readonly seen = new Set<string>();
  private readonly changedByApp = new Set<string>();
  private waiting: IndexedDocument[] = [];
  private shownAt = 0;
  private readonly index: DocumentIndex;
  private readonly generation: number;
  private readonly wasCovered: (path: string) => boolean;

  constructor(index: DocumentIndex) {
    this.index = index;
    index.changedDuringScan = this.changedByApp;
    const { generation, covered } = index.history;
    const unread = new Set(covered?.unread);
    this.generation = generation + 1;
    this.wasCovered = (path) => covered !== null && covers(covered, path) && !isAtOrUnderAny(path, unread);
  }

  get count(): number {
    return this.seen.size;
  }

  async add(found: readonly FoundFile[], pacer: Pacer): Promise<void> {
    await pacer.each(found, (file) => {
      const { path, sizeBytes, modifiedAt } = file;
      const known = this.index.byPath.get(path);
      // The index's own string is kept, so that a re-scan holds no second copy of every path.
      this.seen.add(known?.path ?? path);
      if (known && isSameVersion(known, file)) return;
      const foundIn = known?.foundIn ?? (this.wasCovered(path) ? this.generation : 0);
      this.waiting.push(toDocument({ path, sizeBytes, modifiedAt, content: null, foundIn }));
    });
    if (this.waiting.length > 0 && Date.now() - this.shownAt >= SHOW_EVERY_MS) {
      await this.index.exclusively(() => this.show());
      this.shownAt = Date.now();
    }
  }

  private async show(): Promise<void> {
    const { index, changedByApp, generation } = this;
    const fresh = this.waiting.splice(0).filter(({ path }) => !changedByApp.has(path));
    if (fresh.some(({ foundIn }) => foundIn === generation)) index.history = { ...index.history, generation };
    await index.change(fresh);
  }

  /** Ends a scan that can't vouch for what it did not find. Nothing is removed. */
  endEarly(): Promise<void> {
    return this.index.exclusively(async () => {
      await this.show();
      this.index.editUserData((userData) => this.refreshMarks(userData));
      this.index.changedDuringScan = null;
    });
  }

  /** Ends a scan that went through all of `scope` with access in force. */
  endWhole(scope: Scope, { unread, aliases }: WalkResult): Promise<void> {
    const { index, seen, changedByApp } = this;
    const isGone = (path: string) =>
      isAtOrUnderAny(path, aliases) ||
      (!seen.has(path) && !changedByApp.has(path) && covers(scope, path) && !isAtOrUnderAny(path, unread));

    return index.exclusively(async () => {
      await this.show();
      const pacer = new Pacer();
      const present: IndexedDocument[] = [];
      const vanished: IndexedDocument[] = [];
      await pacer.each(index.byPath.values(), (document) =>
        (isGone(document.path) ? vanished : present).push(document),
      );

      const volumes = [...new Set([...scope.volumes, ...(index.history.covered?.volumes ?? [])])];
      await pacer.yieldIfDue();
      index.editUserData((userData) => {
        this.refreshMarks(userData);
        const lost = [...userData.values()].filter(({ path }) => isGone(path));
        followMoves(userData, {
          lost,
          vanished,
          documents: present,
          volumes,
          generation: index.history.generation,
        });
      });
      await index.change(
        [],
        vanished.map(({ path }) => path),
      );

      const covered = {
        volumes,
        showHidden: scope.showHidden,
        skipped: [...scope.skipped],
        unread: [...unread],
      };
      index.history = { ...index.history, covered, lastScanAt: Date.now() };
      index.changedDuringScan = null;
    });
  }

  /** A file seen in this scan has not moved, so nothing found up to now can be it under another name. */
  private refreshMarks(userData: Map<string, UserData>): void {
    for (const mark of userData.values()) {
      const document = this.seen.has(mark.path) && this.index.byPath.get(mark.path);
      if (document) userData.set(mark.path, markOfPresentFile(document, mark, this.index.history.generation));
    }
  }
}
