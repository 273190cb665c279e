import { Pacer } from '@/lib/utils/pacer';

import { changedCatalog, EMPTY_CATALOG, type Catalog } from './catalog';
import type { IndexedDocument } from './document';
import { covers, type Scope } from './scope';

/** The index's documents in memory: all of them by path, and those in scope in a sorted catalog. */
export class DocumentTable {
  readonly byPath = new Map<string, IndexedDocument>();
  catalog: Catalog = EMPTY_CATALOG;
  /** Known but out of scope: on an ejected card, hidden or excluded. */
  unlisted: ReadonlySet<IndexedDocument> = new Set();
  private scope: Scope = { volumes: [], showHidden: false, skipped: [] };

  /** Removes `removedPaths`, and then adds or replaces `put`. */
  async update(put: readonly IndexedDocument[], removedPaths: readonly string[] = []): Promise<void> {
    const pacer = new Pacer();
    const added = new Set<IndexedDocument>();
    const removed = new Set<IndexedDocument>();
    const unlisted = new Set(this.unlisted);
    const unlist = (path: string) => {
      const old = this.byPath.get(path);
      if (old && !unlisted.delete(old) && !added.delete(old)) removed.add(old);
    };
    await pacer.each(removedPaths, (path) => {
      unlist(path);
      this.byPath.delete(path);
    });
    await pacer.each(put, (document) => {
      unlist(document.path);
      this.byPath.set(document.path, document);
      (covers(this.scope, document.path) ? added : unlisted).add(document);
    });
    await this.publish([...added], removed, unlisted, pacer);
  }

  /** Lists what has come into scope, and stops listing what has left it. Gives whether the scope is new. */
  async setScope(scope: Scope): Promise<boolean> {
    if (JSON.stringify(scope) === JSON.stringify(this.scope)) return false;
    this.scope = scope;
    const pacer = new Pacer();
    const added: IndexedDocument[] = [];
    const removed = new Set<IndexedDocument>();
    const unlisted = new Set<IndexedDocument>();
    await pacer.each(this.byPath.values(), (document) => {
      const isListed = covers(scope, document.path);
      if (!isListed) unlisted.add(document);
      if (isListed && this.unlisted.has(document)) added.push(document);
      if (!isListed && !this.unlisted.has(document)) removed.add(document);
    });
    await this.publish(added, removed, unlisted, pacer);
    return true;
  }

  private async publish(
    added: IndexedDocument[],
    removed: Set<IndexedDocument>,
    unlisted: Set<IndexedDocument>,
    pacer: Pacer,
  ): Promise<void> {
    this.catalog = await changedCatalog(this.catalog, added, removed, pacer);
    this.unlisted = unlisted;
    await pacer.yieldIfDue();
  }
}
