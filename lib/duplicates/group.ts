import type { IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';

/** Two or more byte-identical files. */
export interface DuplicateGroup {
  /** SHA-256 of their content. */
  hash: string;
  /** Of each file. */
  sizeBytes: number;
  files: IndexedDocument[];
}

export const isStarred = ({ path }: IndexedDocument, userData: UserDataByPath) =>
  userData.get(path)?.isFavorite === true;

/** How many files the suggestion deletes: all but the starred ones, or all but one. */
export const spareCount = ({ files }: DuplicateGroup, userData: UserDataByPath) =>
  Math.min(files.length - 1, files.filter((file) => !isStarred(file, userData)).length);

export const spaceToGain = (group: DuplicateGroup, userData: UserDataByPath) =>
  group.sizeBytes * spareCount(group, userData);
