import { extensionOf, folderOf, nameOf } from '@/lib/files/paths';

import type { FoundFile } from './document';

export interface Move<From, To = From> {
  from: From;
  to: To;
}

/** A move or a rename keeps a file's size, time and extension. */
export const fingerprintOf = ({ path, sizeBytes, modifiedAt }: FoundFile) =>
  `${sizeBytes} ${modifiedAt} ${extensionOf(path)}`;

/** Files with one fingerprint, as from one archive, are told apart by name and then by folder name. */
const MATCH_KEYS = [
  fingerprintOf,
  (file: FoundFile) => `${fingerprintOf(file)}/${nameOf(file.path)}`,
  (file: FoundFile) => `${fingerprintOf(file)}/${nameOf(folderOf(file.path))}/${nameOf(file.path)}`,
];

/** Null for a key that several files share. */
function byUniqueKey<T>(files: Iterable<T>, keyOf: (file: T) => string): Map<string, T | null> {
  const byKey = new Map<string, T | null>();
  for (const file of files) {
    const key = keyOf(file);
    byKey.set(key, byKey.has(key) ? null : file);
  }
  return byKey;
}

/** Pairs files that vanished with the files that they became. A doubtful pair is left out. */
export function matchMoves<From extends FoundFile, To extends FoundFile>(
  vanished: readonly From[],
  appeared: readonly To[],
): Move<From, To>[] {
  if (vanished.length === 0 || appeared.length === 0) return [];
  const sizes = new Set(vanished.map(({ sizeBytes }) => sizeBytes));
  const sources = new Set(vanished);
  const targets = new Set(appeared.filter(({ sizeBytes }) => sizes.has(sizeBytes)));
  const moves: Move<From, To>[] = [];
  for (const keyOf of MATCH_KEYS) {
    if (targets.size === 0) break;
    const targetByKey = byUniqueKey(targets, keyOf);
    byUniqueKey(sources, keyOf).forEach((from, key) => {
      const to = targetByKey.get(key);
      if (!from || !to) return;
      moves.push({ from, to });
      sources.delete(from);
      targets.delete(to);
    });
  }
  return moves;
}
