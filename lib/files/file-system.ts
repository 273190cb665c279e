import type { Work } from '../utils/pacer';

export interface FileInfo {
  name: string;
  isFolder: boolean;
  sizeBytes: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
}

export const isUnchanged = (before: FileInfo, now: FileInfo | null) =>
  now?.sizeBytes === before.sizeBytes && now.modifiedAt === before.modifiedAt;

/**
 * Storage as the app needs it. Paths are absolute, with `/` and no escaping.
 * A failure is a UserError of kind `missing`, `no-space` or `refused`.
 */
export interface FileSystem {
  /** Null if the path is a file. Android charges for each entry, as it does for `listEntries`. */
  listNames(folder: string): Promise<string[] | null>;
  listEntries(folder: string): Promise<FileInfo[]>;
  stat(path: string): Promise<FileInfo | null>;
  /** How many symbolic links the path goes through. 0 where the system can't tell. */
  countLinks(path: string): Promise<number>;
  /** Shorter than `length` only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** The same range in base64, with no encoding or decoding in JavaScript on Android. */
  readRangeBase64(path: string, offset: number, length: number): Promise<string>;
  /** With `work`, the read of a large file reports progress and can be cancelled. */
  readAll(path: string, work?: Work): Promise<Uint8Array>;
  /** SHA-256 of the content, in hexadecimal, computed off the JavaScript thread. */
  digest(path: string): Promise<string>;
  /** Creates or replaces a file, and is not atomic. A failed write leaves no file. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** To a file that exists. A failure may leave part of the bytes there. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates or replaces `to`, and leaves no file there on failure. `from` may be a URI from a picker. */
  copy(from: string, to: string): Promise<void>;
  /** Within one volume. Refuses if `to` exists. */
  move(from: string, to: string): Promise<void>;
  /** Like `move`, but takes the place of a file at `to`. On failure `from` is still whole. */
  replace(from: string, to: string): Promise<void>;
  /** Does nothing on storage that does not allow it. */
  setModifiedTime(path: string, time: number): Promise<void>;
  /** Refuses a folder. A file that is already gone is not a failure. */
  removeFile(path: string): Promise<void>;
  /** With all that it holds: for the app's own folders only. */
  removeFolder(path: string): Promise<void>;
  /** With its missing parents. */
  makeFolder(path: string): Promise<void>;
}

/** One file, read in ranges. */
export interface ByteSource {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Present where base64 costs less than bytes. For a consumer that wants base64, such as the WebView. */
  readBase64?(offset: number, length: number): Promise<string>;
}

export const fileSource = (files: FileSystem, path: string, sizeBytes: number): ByteSource => ({
  sizeBytes,
  read: (offset, length) => files.readRange(path, offset, length),
  readBase64: (offset, length) => files.readRangeBase64(path, offset, length),
});

export const memorySource = (bytes: Uint8Array): ByteSource => ({
  sizeBytes: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});
