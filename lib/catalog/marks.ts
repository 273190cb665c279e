import { isSameVersion, type FoundFile } from './document';

/** What the user did with a file. Kept apart from the index, with enough to know the file again if it moves. */
export interface UserData extends FoundFile {
  readonly isFavorite: boolean;
  readonly accessedAt: number | null;
  readonly pageCount: number | null;
  /** A whole scan found the file missing. It may yet come back, from a bin for example. */
  readonly isGone: boolean;
  /** Only a file found in a later generation can be this one, moved. Null if none can, as it had look-alikes. */
  readonly followsAfter: number | null;
}

export type UserDataByPath = ReadonlyMap<string, UserData>;

/** A stranger that takes the name of a file long gone does not get its mark. */
export const belongsTo = (mark: UserData, file: FoundFile) => !mark.isGone || isSameVersion(mark, file);

/** The mark of a file that is known to be there now. The same object, if nothing about it changed. */
export function markOfPresentFile(
  file: FoundFile,
  previous: UserData | undefined,
  generation: number,
): UserData {
  const kept = previous && belongsTo(previous, file) ? previous : undefined;
  const isUnchanged = kept !== undefined && isSameVersion(kept, file);
  if (isUnchanged && kept.path === file.path && !kept.isGone && kept.followsAfter === generation) return kept;
  return {
    path: file.path,
    sizeBytes: file.sizeBytes,
    modifiedAt: file.modifiedAt,
    isFavorite: kept?.isFavorite ?? false,
    accessedAt: kept?.accessedAt ?? null,
    pageCount: isUnchanged ? kept.pageCount : null,
    isGone: false,
    followsAfter: generation,
  };
}

/** Gives `file` the star and access time of `mark`, which was another path's, on top of its own. */
export function handOver(
  userData: Map<string, UserData>,
  mark: UserData,
  file: FoundFile,
  generation: number,
): void {
  userData.delete(mark.path);
  const own = markOfPresentFile(file, userData.get(file.path), generation);
  userData.set(file.path, {
    ...own,
    isFavorite: own.isFavorite || mark.isFavorite,
    accessedAt: Math.max(own.accessedAt ?? 0, mark.accessedAt ?? 0) || null,
    pageCount: own.pageCount ?? mark.pageCount,
  });
}

export const isBlank = (mark: UserData) =>
  !mark.isFavorite && mark.accessedAt === null && mark.pageCount === null;
