import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Settings } from '@/lib/storage/settings';
import { createMutex } from '@/lib/utils/mutex';
import { Pacer } from '@/lib/utils/pacer';

import { changedCatalog, EMPTY_CATALOG, type Catalog } from './catalog';
import { toDocument, type IndexedDocument } from './document';
import { isBlank, markOfPresentFile, type UserData, type UserDataByPath } from './marks';
import { appFoldersOf, covers, type Scope } from './scope';
import { sortedList } from './sorted-list';
import { NO_HISTORY, StoredIndex, type IndexChanges, type ScanHistory } from './stored-index';

export interface IndexOptions {
  store: KeyValueStore;
  settings: () => Settings;
  /** The private folder for files that were picked or handed in. It is listed like a volume. */
  recentFolder: () => string;
  onChange: () => void;
}

/** Every known document and mark: in memory, in order, and written through to the store. */
export class DocumentIndex {
  catalog: Catalog = EMPTY_CATALOG;
  userData: UserDataByPath = new Map();
  history: ScanHistory = NO_HISTORY;
  readonly byPath = new Map<string, IndexedDocument>();
  /** While a scan runs: the paths that the app itself changed, of which the scan's view may be stale. */
  changedDuringScan: Set<string> | null = null;
  /** `load`, `change` and `relist` pause midway, so they and whatever they depend on run in here. */
  readonly exclusively = createMutex();

  /** Known but out of scope: on an ejected card, hidden or excluded. */
  private unlisted: ReadonlySet<IndexedDocument> = new Set();
  private listedScope = '';
  private hasUnsavedDocuments = false;
  private saved: Omit<IndexChanges, 'documents'> = {};
  private marksWereUnreadable = false;
  private readonly options: IndexOptions;
  private readonly stored: StoredIndex;
  private readonly inWriteOrder = createMutex();

  constructor(options: IndexOptions) {
    this.options = options;
    this.stored = new StoredIndex(options.store);
  }

  get scope(): Scope {
    const { permission, showHidden, excludedFolders } = this.options.settings();
    const shared = permission === 'granted' ? this.history.mounted : [];
    return {
      volumes: [this.options.recentFolder(), ...shared],
      showHidden,
      skipped: [...excludedFolders, ...shared.flatMap(appFoldersOf)],
    };
  }

  /** The first slice is stored in screen order, and is shown before the rest is read. */
  async load(): Promise<void> {
    const [history, { userData, condition }] = await Promise.all([
      this.stored.readHistory(),
      this.stored.readUserData(),
    ]);
    this.history = history ?? NO_HISTORY;
    this.userData = userData;
    this.marksWereUnreadable = condition === 'unreadable';
    this.saved = { history: this.history, userData };
    this.listedScope = JSON.stringify(this.scope);

    const pacer = new Pacer();
    let generation = this.history.generation;
    for (const mark of userData.values()) generation = Math.max(generation, mark.followsAfter ?? 0);
    const waiting: IndexedDocument[] = [];
    const documentsCondition = await this.stored.readDocuments(async (slice) => {
      pacer.resetTimer();
      await pacer.each(slice, (stored) => {
        generation = Math.max(generation, stored.foundIn);
        waiting.push(toDocument(stored));
      });
      if (this.byPath.size === 0) await this.change(waiting.splice(0));
    });
    await this.change(waiting);

    const isWhole = documentsCondition === 'whole';
    this.hasUnsavedDocuments = !isWhole;
    this.history = { ...this.history, generation, covered: isWhole ? this.history.covered : null };
  }

  /** Adds or replaces `put`, and takes out `removedPaths`. Marks are not touched. */
  async change(put: readonly IndexedDocument[], removedPaths: readonly string[] = []): Promise<void> {
    if (put.length + removedPaths.length === 0) return;
    const pacer = new Pacer();
    const { scope } = this;
    const added = new Set<IndexedDocument>();
    const removed = new Set<IndexedDocument>();
    const unlisted = new Set(this.unlisted);
    const takeOut = (path: string) => {
      const old = this.byPath.get(path);
      if (old && !unlisted.delete(old) && !added.delete(old)) removed.add(old);
    };
    await pacer.each(removedPaths, (path) => {
      takeOut(path);
      this.byPath.delete(path);
    });
    await pacer.each(put, (document) => {
      takeOut(document.path);
      this.byPath.set(document.path, document);
      (covers(scope, document.path) ? added : unlisted).add(document);
    });
    await this.publish([...added], removed, unlisted, pacer);
    this.noteUnsaved();
  }

  /** Lists what has come into scope, and stops listing what has left it. */
  async relist(): Promise<void> {
    const { scope } = this;
    if (JSON.stringify(scope) === this.listedScope) return;
    this.listedScope = JSON.stringify(scope);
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
    this.options.onChange();
  }

  noteUnsaved(): void {
    this.hasUnsavedDocuments = true;
  }

  /** `edit` gets a copy, which is kept if it differs. */
  editUserData(edit: (userData: Map<string, UserData>) => void): void {
    const edited = new Map(this.userData);
    edit(edited);
    for (const mark of edited.values()) if (isBlank(mark)) edited.delete(mark.path);
    if (
      edited.size === this.userData.size &&
      [...edited].every(([path, mark]) => this.userData.get(path) === mark)
    )
      return;
    this.userData = edited;
    this.options.onChange();
  }

  /** Does nothing for a path that is not in the index. */
  mark(path: string, fields: Partial<Pick<UserData, 'isFavorite' | 'accessedAt' | 'pageCount'>>): void {
    const document = this.byPath.get(path);
    if (!document) return;
    this.editUserData((userData) =>
      userData.set(path, {
        ...markOfPresentFile(document, userData.get(path), this.history.generation),
        ...fields,
      }),
    );
  }

  /** Writes the marks alone, so that a star never rewrites the index. */
  saveUserData = () => this.inWriteOrder(() => this.write({}));

  /** Writes whatever differs from the store. What fails to be written stays in memory for the next time. */
  save = () =>
    this.inWriteOrder(async () => {
      const { hasUnsavedDocuments, history } = this;
      const documents = hasUnsavedDocuments
        ? sortedList(this.catalog, this.userData, this.options.settings().sort).concat([...this.unlisted])
        : undefined;
      this.hasUnsavedDocuments = false;
      try {
        await this.write({ documents, history });
      } catch (error) {
        this.hasUnsavedDocuments ||= hasUnsavedDocuments;
        // The marks are small and can't be found again by scanning, so they get a second try by themselves.
        if (documents) await this.write({}).catch(() => undefined);
        throw error;
      }
    });

  private async write({ documents, history = this.saved.history }: IndexChanges): Promise<void> {
    if (this.marksWereUnreadable) await this.recoverMarks();
    const { userData, saved } = this;
    await this.stored.write({
      documents,
      history: history === saved.history ? undefined : history,
      userData: userData === saved.userData ? undefined : userData,
    });
    this.saved = { history, userData };
  }

  /** A read can fail once and work later. Writing first would replace stars that are still there. */
  private async recoverMarks(): Promise<void> {
    const { userData: stored, condition } = await this.stored.readUserData();
    this.marksWereUnreadable = condition === 'unreadable';
    this.editUserData((userData) =>
      stored.forEach((mark, path) => {
        const newer = userData.get(path);
        userData.set(path, newer ? { ...newer, isFavorite: newer.isFavorite || mark.isFavorite } : mark);
      }),
    );
  }
}
