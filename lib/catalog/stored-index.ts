import * as v from 'valibot';

import { ALL_CONTENTS } from '@/lib/formats/content';
import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { StoredList } from '@/lib/storage/stored-list';
import { storedValue } from '@/lib/storage/stored-value';
import { Pacer } from '@/lib/utils/pacer';

import { isDocumentName, type StoredDocument } from './document';
import type { UserData, UserDataByPath } from './user-data';

const paths = v.array(v.string());

const historySchema = v.object({
  /** Rises with each scan that finds a new file. */
  generation: v.number(),
  lastScanAt: v.nullable(v.number()),
  /** The volumes that were mounted at the last look. */
  mounted: paths,
  /** Where the index is known to have been complete, so that a file found there later is truly new. */
  covered: v.nullable(v.object({ volumes: paths, showHidden: v.boolean(), skipped: paths, unread: paths })),
});

export type ScanHistory = v.InferOutput<typeof historySchema>;

export const NO_HISTORY: ScanHistory = { generation: 0, lastScanAt: null, mounted: [], covered: null };

const fileFields = { path: v.string(), sizeBytes: v.number(), modifiedAt: v.number() };

const documentSchema = v.object({
  ...fileFields,
  path: v.pipe(v.string(), v.check(isDocumentName)),
  content: v.nullable(v.picklist(ALL_CONTENTS)),
  foundIn: v.number(),
  addedAt: v.optional(v.number()),
  openError: v.optional(v.string()),
});

const userDataSchema = v.object({
  ...fileFields,
  isFavorite: v.boolean(),
  accessedAt: v.nullable(v.number()),
  pageCount: v.nullable(v.number()),
  isGone: v.boolean(),
  followsAfter: v.nullable(v.number()),
});

const storedHistory = storedValue('scan', historySchema);

const toStored = ({
  path,
  sizeBytes,
  modifiedAt,
  content,
  foundIn,
  addedAt,
  openError,
}: StoredDocument): StoredDocument => ({
  path,
  sizeBytes,
  modifiedAt,
  content,
  foundIn,
  addedAt: addedAt || undefined,
  openError,
});

export interface IndexParts {
  documents?: readonly StoredDocument[];
  history?: ScanHistory;
  userData?: UserDataByPath;
}

/** The index, the user data and the scan history in the key-value store. docs/stored-data.md has the format. */
export class StoredIndex {
  private readonly store: KeyValueStore;
  private readonly documents = new StoredList<StoredDocument>('index', documentSchema);
  private readonly userData = new StoredList<UserData>('marks', userDataSchema);

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  readHistory = () => storedHistory.read(this.store);

  readDocuments = (onSlice: (slice: StoredDocument[]) => Promise<void>) =>
    this.documents.read(this.store, onSlice);

  async readUserData() {
    const userData = new Map<string, UserData>();
    const condition = await this.userData.read(this.store, (slice) =>
      slice.forEach((record) => userData.set(record.path, record)),
    );
    return { userData, condition };
  }

  /** Writes the given parts in one transaction. */
  async write({ documents, history, userData }: IndexParts): Promise<void> {
    const pacer = new Pacer();
    const lists = [];
    if (documents) lists.push(await this.documents.encode(documents, toStored, pacer));
    if (userData) lists.push(await this.userData.encode([...userData.values()], (record) => record, pacer));
    const pairs = lists.flatMap((list) => list.pairs);
    if (history) pairs.push(storedHistory.encode(history));
    if (pairs.length > 0) await this.store.setMany(pairs);
    for (const list of lists) await list.tidy(this.store);
  }
}
