import type { Category, Format } from '@/lib/formats/format';

import { problemOf, type IndexedDocument } from './document';
import type { UserDataByPath } from './user-data';

/** A document with its user data, as Details and the command line show it. */
export interface FileEntry {
  id: string;
  path: string;
  name: string;
  ext: Format;
  category: Category;
  sizeBytes: number;
  modifiedAt: number;
  accessedAt: number | null;
  isFavorite: boolean;
  pageCount: number | null;
  /** Why it can't be opened. */
  problem: string | null;
}

/** Two 32-bit multiplicative hashes side by side: one alone would collide among 50,000 paths. */
function hashOf(path: string): string {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let at = 0; at < path.length; at += 1) {
    first = Math.imul(first ^ path.charCodeAt(at), 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ path.charCodeAt(at), 0x85ebca6b);
  }
  return [first, second].map((half) => (half >>> 0).toString(16).padStart(8, '0')).join('');
}

export function toFileEntry(document: IndexedDocument, userData: UserDataByPath): FileEntry {
  const { path, name, ext, category, sizeBytes, modifiedAt } = document;
  const { accessedAt = null, isFavorite = false, pageCount = null } = userData.get(path) ?? {};
  const problem = problemOf(document);
  return {
    id: hashOf(path),
    path,
    name,
    ext,
    category,
    sizeBytes,
    modifiedAt,
    accessedAt,
    isFavorite,
    pageCount,
    problem,
  };
}
