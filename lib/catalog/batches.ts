import type { FoundFile, IndexedDocument } from './document';
import type { Move } from './moves';
import type { ScanResult } from './scan-session';
import type { FolderTimes, ScanHistory } from './stored-index';

/** What the app itself did to files, or found out about them. */
export interface Batch {
  /** New or changed. */
  put?: readonly IndexedDocument[];
  /** User data follows. `isEdited`: the content is not what the index knew at `from`. */
  moved?: readonly (Move<string, IndexedDocument> & { isEdited: boolean })[];
  /** User data is dropped. */
  deleted?: readonly string[];
  /** Taken away by another app. User data stays, for the next scan to follow. */
  missing?: readonly string[];
}

/** A scan's way into the index. The whole scan is one batch, although its rows show as they are found. */
export interface ScanBatch {
  add(file: FoundFile): void;
  /** Lists what was added since the last call. Gives whether any of it was new or changed. */
  show(): Promise<boolean>;
  /** Without a result, as when the scan was stopped, nothing is removed. Rejects if the save fails. */
  end(
    result?: ScanResult,
    folders?: { snapshot: ScanHistory['snapshot']; folderTimes: FolderTimes },
  ): Promise<void>;
}
