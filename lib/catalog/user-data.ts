import type { Place } from '@/lib/extract/passage';

import { isSameVersion, type FoundFile } from './document';

/** `fraction` is how far into the place the reader was, from 0 to 1. */
export type ReadingPosition = Place & { fraction?: number };

export interface UserFields {
  readonly isFavorite: boolean;
  readonly accessedAt: number | null;
  readonly pageCount: number | null;
  readonly position?: ReadingPosition;
  /** The text encoding that the user chose. */
  readonly encoding?: string;
}

/** What the user did with a file. Stored apart from the index, with enough to recognise the file after a move. */
export interface UserData extends FoundFile, UserFields {
  /** SHA-256 of the version that has this size and time. */
  readonly contentHash?: string;
  /** How many scans in a row have not found the file, until it counts as gone. */
  readonly missedScans?: number;
  /** The file has been missing for so long that a different file at its path is not an edit of it. */
  readonly isGone: boolean;
  /** Only a file found in a later generation can be a copy of this one. Null if none can. */
  readonly followsAfter: number | null;
}

export type UserDataByPath = ReadonlyMap<string, UserData>;

/** The user data of a file that is there now. Gives `previous` itself if nothing changed. */
export function refreshUserData(
  file: FoundFile,
  previous: UserData | undefined,
  generation: number,
): UserData {
  const { path, sizeBytes, modifiedAt } = file;
  const present = { path, sizeBytes, modifiedAt, isGone: false, missedScans: undefined };
  const isUnchanged = previous !== undefined && isSameVersion(previous, file);
  if (!previous || (previous.isGone && !isUnchanged))
    return { ...present, isFavorite: false, accessedAt: null, pageCount: null, followsAfter: generation };
  if (isUnchanged && !isMissing(previous)) return previous;
  return {
    ...previous,
    ...present,
    ...(isUnchanged ? {} : { pageCount: null, contentHash: undefined }),
    followsAfter: previous.followsAfter ?? generation,
  };
}

export const isMissing = ({ isGone, missedScans }: UserData) => isGone || missedScans !== undefined;

/** Adds to `own` the user data of another file with the same content. The later reading position wins. */
export function combineUserData(own: UserData, other: UserData): UserData {
  const [earlier, later] = (own.accessedAt ?? 0) > (other.accessedAt ?? 0) ? [other, own] : [own, other];
  const sameSize = own.sizeBytes === other.sizeBytes ? other : undefined;
  return {
    ...own,
    isFavorite: own.isFavorite || other.isFavorite,
    accessedAt: later.accessedAt,
    position: later.position ?? earlier.position,
    encoding: later.encoding ?? earlier.encoding,
    pageCount: own.pageCount ?? sameSize?.pageCount ?? null,
  };
}

/** Moves `record` to the path of `file`, on top of the user data that is there. */
export function moveUserData(
  userData: Map<string, UserData>,
  record: UserData,
  file: FoundFile,
  generation: number,
): void {
  userData.delete(record.path);
  const own = refreshUserData(file, userData.get(file.path), generation);
  userData.set(file.path, {
    ...combineUserData(own, record),
    contentHash: record.contentHash,
    followsAfter: record.followsAfter ?? generation,
  });
}

export const isBlank = ({ isFavorite, accessedAt, pageCount, position, encoding }: UserData) =>
  !isFavorite && accessedAt === null && pageCount === null && !position && !encoding;

/** `current` without the changes that turned `before` into `after`. Later changes to other fields stay. */
export function revertUserData(current: UserData, before: UserData, after: UserData): UserData {
  const changed = (Object.keys(after) as (keyof UserData)[]).filter((key) => before[key] !== after[key]);
  return { ...current, ...Object.fromEntries(changed.map((key) => [key, before[key]])) };
}
