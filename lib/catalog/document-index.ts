import type { Content } from '@/lib/formats/content';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import type { Settings } from '@/lib/storage/settings';
import { refused } from '@/lib/utils/errors';
import { hasSameEntries } from '@/lib/utils/maps';
import { createMutex } from '@/lib/utils/mutex';
import { Pacer } from '@/lib/utils/pacer';

import type { Batch, ScanBatch } from './batches';
import type { Catalog } from './catalog';
import { ChangeFeed, type IndexListener } from './change-feed';
import { isSameVersion, problemOf, toDocument, type FoundFile, type IndexedDocument } from './document';
import { DocumentTable } from './document-table';
import { followMoves, locateMissing } from './follow-moves';
import type { Move } from './moves';
import { ScanSession, type ScanResult } from './scan-session';
import { appFoldersOf, containsScope, listingOf, type Scope } from './scope';
import { sortedList } from './sorted-list';
import { NO_HISTORY, StoredIndex, type FolderTimes, type IndexParts, type ScanHistory } from './stored-index';
import { combineUserData, isMissing, type UserData, type UserDataByPath, type UserFields } from './user-data';
import { type UserDataEdit, UserDataTable } from './user-data-table';

export interface IndexOptions {
  store: KeyValueStore;
  settings: () => Settings;
  /** The private folder for files that were picked or handed in. It is listed like a volume. */
  recentFolder: () => string;
  /** The catalog, the user data or the history is a new object. */
  onChange: () => void;
  /** A batch could not be saved. It stays in memory, and the next save tries again. */
  onSaveError: (error: unknown) => void;
}

/** Every known document and its user data: in memory, in order, and written through to the store. */
export class DocumentIndex {
  private readonly table = new DocumentTable();
  private readonly feed = new ChangeFeed(this.table.byPath);
  private readonly userTable = new UserDataTable({
    documents: this.table.byPath,
    generation: () => this.generation,
    onChange: () => this.options.onChange(),
    save: () => this.saveUserData(),
  });
  private state: { history: ScanHistory; folderTimes: FolderTimes } = {
    folderTimes: new Map(),
    history: NO_HISTORY,
  };
  private saved = { ...this.state, userData: this.userTable.byPath };
  private scan: ScanSession | null = null;
  private hasUnsavedDocuments = false;
  private wasUserDataUnreadable = false;
  private readonly options: IndexOptions;
  private readonly stored: StoredIndex;
  /** Changing the table yields to the screen midway, so changes take turns. */
  private readonly withTableLock = createMutex();
  private readonly withWriteLock = createMutex();

  constructor(options: IndexOptions) {
    this.options = options;
    this.stored = new StoredIndex(options.store);
  }

  /** Every known document, listed or not. */
  get byPath(): ReadonlyMap<string, IndexedDocument> {
    return this.table.byPath;
  }

  get catalog(): Catalog {
    return this.table.catalog;
  }

  get userData(): UserDataByPath {
    return this.userTable.byPath;
  }

  get history(): Readonly<ScanHistory> {
    return this.state.history;
  }

  get folderTimes(): FolderTimes {
    return this.state.folderTimes;
  }

  /** A scan has been through all of the present scope. Until then, documents are missing from the index. */
  get isComplete(): boolean {
    return this.history.covered !== null && containsScope(this.history.covered, this.scope);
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

  listingOf = (path: string) => listingOf(this.scope, path);

  /** Calls `listener` once for each batch that changed a document or the scope. Gives a function that stops it. */
  subscribe = (listener: IndexListener) => this.feed.subscribe(listener);

  /** The first slice is stored in screen order, and is shown before the rest is read. */
  load = () =>
    this.withTableLock(async () => {
      const [history, { userData, condition }] = await Promise.all([
        this.stored.readHistory(),
        this.stored.readUserData(),
      ]);
      this.state = { ...this.state, history: history ?? NO_HISTORY };
      this.userTable.load(userData);
      this.wasUserDataUnreadable = condition === 'unreadable';
      await this.table.setScope(this.scope);

      const pacer = new Pacer();
      let { generation } = this.history;
      userData.forEach(({ followsAfter }) => (generation = Math.max(generation, followsAfter ?? 0)));
      const waiting: IndexedDocument[] = [];
      const documentsCondition = await this.stored.readDocuments(async (slice) => {
        pacer.resetTimer();
        await pacer.each(slice, (stored) => {
          generation = Math.max(generation, stored.foundIn);
          waiting.push(toDocument(stored));
        });
        if (this.byPath.size === 0) await this.updateTable(waiting.splice(0));
      });
      await this.updateTable(waiting);

      const folderTimes = await this.stored.readFolderTimes();
      this.state = { ...this.state, folderTimes };
      this.saved = { ...this.state, userData: this.userData };
      const isWhole = documentsCondition === 'whole';
      this.hasUnsavedDocuments = !isWhole;
      this.setHistory(isWhole ? { generation } : { generation, covered: null, snapshot: undefined });
    });

  /** Applies the batch, announces it and saves once. */
  async apply(batch: Batch): Promise<void> {
    const { put = [], moved = [], deleted = [], missing = [] } = batch;
    const documents = [...put, ...moved.map(({ to }) => to)];
    const removedPaths = [...deleted, ...missing, ...moved.map(({ from }) => from)];
    const paths = [...removedPaths, ...documents.map(({ path }) => path)];
    if (paths.length === 0) return;
    await this.withTableLock(async () => {
      for (const path of paths) {
        this.scan?.changedByApp.add(path);
        this.feed.willChange(path);
      }
      const moves = moved.flatMap(({ from, to, isEdited }) => {
        const source = this.byPath.get(from);
        return source && !isEdited ? [{ from: source, to }] : [];
      });
      await this.updateTable(documents, removedPaths, (draft) => this.userTable.follow(draft, batch));
      await this.feed.flush(moves, paths);
    });
    await this.save().catch(this.options.onSaveError);
  }

  /** Lists by the current settings and, if they are given, the volumes that are now mounted. */
  updateScope = (mounted?: string[]) =>
    this.withTableLock(async () => {
      if (mounted) this.setHistory({ mounted });
      if (!(await this.table.setScope(this.scope))) return;
      this.options.onChange();
      this.feed.announceScope();
    });

  /** One scan runs at a time. */
  beginScan(): ScanBatch {
    const scan = (this.scan = new ScanSession(this.byPath, this.history));
    const waiting: IndexedDocument[] = [];
    const show = async () => {
      if (waiting.length === 0) return false;
      await this.withTableLock(() => this.addScanned(scan, waiting.splice(0)));
      return true;
    };
    return {
      add(file) {
        const document = scan.see(file);
        if (document) waiting.push(document);
      },
      show,
      end: async (result, folders) => {
        await show();
        await this.withTableLock(() => this.endScan(scan, result)).finally(() => (this.scan = null));
        if (folders) {
          const { snapshot, folderTimes } = folders;
          this.setHistory({ snapshot });
          if (!hasSameEntries(folderTimes, this.folderTimes)) this.state = { ...this.state, folderTimes };
        }
        await this.save();
      },
    };
  }

  /** Records what the documents' first bytes say. The caller saves, since a long check calls this often. */
  setContents = (checked: readonly [IndexedDocument, Content][]) =>
    this.withTableLock(async () => {
      const mismatched: IndexedDocument[] = [];
      for (const [version, content] of checked) {
        const document = this.byPath.get(version.path);
        if (!document || !isSameVersion(document, version)) continue;
        this.hasUnsavedDocuments = true;
        // A row without a problem looks the same, so it is changed in place and the lists are not rebuilt.
        if (problemOf({ ext: document.ext, content })) mismatched.push({ ...document, content });
        else Object.assign(document, { content });
      }
      await this.updateTable(mismatched);
    });

  /** For what reading leaves behind. If the save fails, the next one tries again. */
  async recordUserData(path: string, fields: Partial<UserFields>): Promise<void> {
    this.userTable.edit((userData) =>
      this.userTable.refresh(userData, path, (own) => ({ ...own, ...fields })),
    );
    await this.saveUserData().catch(() => undefined);
  }

  /** Each hash is kept only if its file is still the version that was hashed. */
  async recordHashes(hashed: readonly [FoundFile, string][]): Promise<void> {
    this.userTable.edit((userData) => {
      for (const [version, contentHash] of hashed) {
        const record = userData.get(version.path);
        if (record && isSameVersion(record, version)) userData.set(record.path, { ...record, contentHash });
      }
    });
    await this.saveUserData().catch(() => undefined);
  }

  /** Rejects, and is undone, if it can't be saved. A copy that is older than the star never inherits it. */
  setFavorites = (paths: readonly string[], isFavorite: boolean) =>
    this.userTable.commit(paths, (own) =>
      own.isFavorite === isFavorite ? own : { ...own, isFavorite, followsAfter: this.generation },
    );

  /** Adds the user data of each `from` to its `to`. Rejects, and is undone, if it can't be saved. */
  mergeUserData = (merges: readonly Move<string>[]) =>
    this.userTable.commit(
      merges.map(({ to }) => to),
      (own, at) => {
        const other = this.userData.get(merges[at]!.from);
        return other ? combineUserData(own, other) : own;
      },
    );

  /** Writes whatever differs from the store. What fails to be written stays in memory for the next time. */
  save = () =>
    this.withWriteLock(async () => {
      const { hasUnsavedDocuments, history, folderTimes } = this;
      const documents = hasUnsavedDocuments
        ? sortedList(this.catalog, this.userData, this.options.settings().sort).concat([
            ...this.table.unlisted,
          ])
        : undefined;
      this.hasUnsavedDocuments = false;
      try {
        await this.write({ documents, history, folderTimes });
      } catch (error) {
        this.hasUnsavedDocuments ||= hasUnsavedDocuments;
        // User data is small and can't be found again by scanning, so it gets a second try by itself.
        if (documents) await this.write({}).catch(() => undefined);
        throw error;
      }
    });

  /** A file that the running scan finds may be newer than anything done during that scan. */
  private get generation(): number {
    return this.scan ? this.scan.generation - 1 : this.history.generation;
  }

  private setHistory(changes: Partial<ScanHistory>): void {
    this.state = { ...this.state, history: { ...this.history, ...changes } };
  }

  /** Documents and user data change together, so that no screen shows a moved file without its star. */
  private async updateTable(
    put: readonly IndexedDocument[],
    removedPaths: readonly string[] = [],
    edit?: UserDataEdit,
  ): Promise<void> {
    const hasChanges = put.length + removedPaths.length > 0;
    if (hasChanges) await this.table.update(put, removedPaths);
    this.hasUnsavedDocuments ||= hasChanges;
    if (edit) this.userTable.edit(edit);
    if (hasChanges) this.options.onChange();
  }

  private async addScanned({ changedByApp, generation }: ScanSession, found: IndexedDocument[]) {
    const fresh = found.filter(({ path }) => !changedByApp.has(path));
    if (fresh.some(({ foundIn }) => foundIn === generation)) this.setHistory({ generation });
    await new Pacer().each(fresh, ({ path }) => this.feed.willChange(path));
    await this.updateTable(fresh);
  }

  private async endScan(scan: ScanSession, result: ScanResult | undefined): Promise<void> {
    const refreshSeen: UserDataEdit = (userData) => {
      for (const path of userData.keys()) if (scan.seen.has(path)) this.userTable.refresh(userData, path);
    };
    if (!result) {
      this.userTable.edit(refreshSeen);
      return this.feed.flush([]);
    }

    const { isAbsent, present, moves, removed } = await scan.conclude(result);
    // Another file may have taken the path of one that went missing earlier.
    const isReplaced = (record: UserData) => {
      const document = isMissing(record) && this.byPath.get(record.path);
      return document && !isSameVersion(document, record);
    };
    const missing = [...this.userData.values()].filter((each) => isAbsent(each.path) || isReplaced(each));
    const { generation, covered } = this.history;
    const located = await locateMissing(missing, { present, moves, removed, generation }, result.hashFile);

    const removedPaths = [...removed, ...moves.map(({ from }) => from)].map(({ path }) => path);
    for (const path of removedPaths) this.feed.willChange(path);
    await this.updateTable(
      moves.map(({ to }) => to),
      removedPaths,
      (userData) => {
        followMoves(userData, located, generation);
        refreshSeen(userData);
      },
    );

    const { scope, unread } = result;
    const volumes = [...new Set([...scope.volumes, ...(covered?.volumes ?? [])])];
    this.setHistory({
      covered: { volumes, showHidden: scope.showHidden, skipped: [...scope.skipped], unread: [...unread] },
      lastScanAt: Date.now(),
    });
    await this.feed.flush(moves);
  }

  /** A star never rewrites the documents. */
  private saveUserData = () => this.withWriteLock(() => this.write({}));

  private async write(parts: IndexParts): Promise<void> {
    if (this.wasUserDataUnreadable) await this.recoverUserData();
    const { userData, saved } = this;
    const { documents, history = saved.history, folderTimes = saved.folderTimes } = parts;
    await this.stored.write({
      documents,
      history: history === saved.history ? undefined : history,
      folderTimes: folderTimes === saved.folderTimes ? undefined : folderTimes,
      userData: userData === saved.userData ? undefined : userData,
    });
    this.saved = { history, folderTimes, userData };
  }

  /** A read can fail once and work later. Writing first would replace stars that are still there. */
  private async recoverUserData(): Promise<void> {
    const { userData: stored, condition } = await this.stored.readUserData();
    if (condition === 'unreadable') throw refused("Changes can't be saved right now. Try again.");
    this.wasUserDataUnreadable = false;
    this.userTable.merge(stored);
  }
}
