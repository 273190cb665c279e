import { hasSameEntries } from '@/lib/utils/maps';
import { createMutex } from '@/lib/utils/mutex';

import type { Batch } from './batches';
import type { IndexedDocument } from './document';
import {
  combineUserData,
  isBlank,
  isMissing,
  moveUserData,
  refreshUserData,
  revertUserData,
  type UserData,
  type UserDataByPath,
} from './user-data';

export type UserDataEdit = (draft: Map<string, UserData>) => void;

interface Options {
  documents: ReadonlyMap<string, IndexedDocument>;
  generation: () => number;
  onChange: () => void;
  save: () => Promise<void>;
}

/** The index's stars and reading history in memory. Every change makes `byPath` a new map. */
export class UserDataTable {
  private records: UserDataByPath = new Map();
  private readonly options: Options;
  private readonly withCommitLock = createMutex();

  constructor(options: Options) {
    this.options = options;
  }

  get byPath(): UserDataByPath {
    return this.records;
  }

  load(stored: UserDataByPath): void {
    this.records = stored;
  }

  /** Adds stored records that could not be read at first to those made since. */
  merge(stored: UserDataByPath): void {
    this.edit((draft) =>
      stored.forEach((record, path) => {
        const newer = draft.get(path);
        draft.set(path, newer ? combineUserData(newer, record) : record);
      }),
    );
  }

  /** `edit` gets a copy, which is kept if it differs. */
  edit(edit: UserDataEdit): void {
    const draft = new Map(this.records);
    edit(draft);
    draft.forEach((record, path) => isBlank(record) && draft.delete(path));
    if (hasSameEntries(draft, this.records)) return;
    this.records = draft;
    this.options.onChange();
  }

  /** Brings the record of an indexed file up to date with it, and then applies `change`. */
  refresh(draft: Map<string, UserData>, path: string, change = (own: UserData) => own): void {
    const document = this.options.documents.get(path);
    if (document)
      draft.set(path, change(refreshUserData(document, draft.get(path), this.options.generation())));
  }

  /** Makes the records follow what a batch did to their files. */
  follow(draft: Map<string, UserData>, { put = [], moved = [], deleted = [] }: Batch): void {
    for (const path of deleted) draft.delete(path);
    for (const { from, to, isEdited } of moved) {
      const record = draft.get(from);
      const stale = draft.get(to.path);
      if (stale && isMissing(stale)) draft.delete(to.path);
      const outdated = isEdited ? { contentHash: undefined, pageCount: null } : {};
      if (record) moveUserData(draft, { ...record, ...outdated }, to, this.options.generation());
    }
    for (const { path } of put) if (draft.has(path)) this.refresh(draft, path);
  }

  /** Changes each path's record and saves. Rejects, and is undone, if the save fails. */
  commit(paths: readonly string[], change: (own: UserData, at: number) => UserData): Promise<void> {
    return this.withCommitLock(async () => {
      const steps: [before: UserData, after: UserData][] = [];
      this.edit((draft) =>
        paths.forEach((path, at) =>
          this.refresh(draft, path, (before) => {
            const after = change(before, at);
            steps.push([before, after]);
            return after;
          }),
        ),
      );
      await this.options.save().catch((error: unknown) => {
        this.edit((draft) => {
          for (const [before, after] of steps.reverse())
            this.refresh(draft, before.path, (current) => revertUserData(current, before, after));
        });
        throw error;
      });
    });
  }
}
