import type { KeyValueStore } from '@/lib/storage/key-value-store';
import { STORED, type StoredType } from '@/lib/storage/schema';
import { StoredList } from '@/lib/storage/stored-list';
import { writeUnlessNewer, type KeySchema } from '@/lib/storage/stored-value';
import { Pacer } from '@/lib/utils/pacer';

import type { StoredDocument } from './document';
import type { UserData, UserDataByPath } from './user-data';

export type ScanHistory = StoredType<'scanHistory'>;

export const NO_HISTORY: ScanHistory = { generation: 0, lastScanAt: null, mounted: [], covered: null };

/** Each folder's time from just before it was last listed, or 0 if it has to be listed again. */
export type FolderTimes = ReadonlyMap<string, number>;

function toStored(document: StoredDocument): StoredDocument {
  const { path, sizeBytes, modifiedAt, content, foundIn, addedAt, openError } = document;
  return { path, sizeBytes, modifiedAt, content, foundIn, addedAt: addedAt || undefined, openError };
}

export interface IndexParts {
  documents?: readonly StoredDocument[];
  history?: ScanHistory;
  folderTimes?: FolderTimes;
  userData?: UserDataByPath;
}

/** Reads and writes the parts of the index in the key-value store. */
export class StoredIndex {
  private readonly store: KeyValueStore;
  private readonly documents = new StoredList(STORED.documents);
  private readonly folderTimes = new StoredList(STORED.folderTimes);
  private readonly userData = new StoredList(STORED.userData);

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  readHistory = () => STORED.scanHistory.read(this.store);

  readDocuments = (onSlice: (slice: StoredDocument[]) => Promise<void>) =>
    this.documents.read(this.store, onSlice);

  /** All or none: a folder that is missing from them would be passed over. */
  async readFolderTimes(): Promise<FolderTimes> {
    const entries: [string, number][] = [];
    const condition = await this.folderTimes.read(this.store, (slice) => void entries.push(...slice));
    return new Map(condition === 'whole' ? entries : []);
  }

  async readUserData() {
    const userData = new Map<string, UserData>();
    const condition = await this.userData.read(this.store, (slice) =>
      slice.forEach((record) => userData.set(record.path, record)),
    );
    return { userData, condition };
  }

  /** Writes the given parts in one transaction. */
  async write({ documents, history, folderTimes, userData }: IndexParts): Promise<void> {
    const pacer = new Pacer();
    const lists = [];
    if (documents) lists.push(await this.documents.encode(documents, pacer, toStored));
    if (folderTimes) lists.push(await this.folderTimes.encode([...folderTimes], pacer));
    if (userData) lists.push(await this.userData.encode([...userData.values()], pacer));
    const formats: KeySchema[] = lists.map((list) => list.format);
    const pairs = lists.flatMap((list) => list.pairs);
    if (history) {
      formats.push(STORED.scanHistory);
      pairs.push(STORED.scanHistory.encode(history));
    }
    if (pairs.length > 0) await writeUnlessNewer(this.store, formats, pairs);
    for (const list of lists) await list.removeSpareSlices(this.store);
  }
}
