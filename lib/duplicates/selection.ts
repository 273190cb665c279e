// Which files of a ranked group are to be deleted.
import type { IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';

import { isStarred, type DuplicateGroup } from './group';

/** For each path that the user decided on: whether to delete it. Other files follow the suggestion. */
export type Choices = ReadonlyMap<string, boolean>;

export interface Deletion {
  copy: IndexedDocument;
  keep: IndexedDocument;
  hash: string;
}

/** Always leaves one file out. */
export function deletionsIn(group: DuplicateGroup, userData: UserDataByPath, choices?: Choices): Deletion[] {
  const { files, hash } = group;
  const isChosen = files.map((file, at) => choices?.get(file.path) ?? (at > 0 && !isStarred(file, userData)));
  const keep = files[Math.max(0, isChosen.indexOf(false))]!;
  return files.filter((file, at) => isChosen[at] && file !== keep).map((copy) => ({ copy, keep, hash }));
}

/** Ticking the only file that is kept makes the best of the others the one to keep. */
export function toggle(
  group: DuplicateGroup,
  userData: UserDataByPath,
  choices: Choices,
  path: string,
): Choices {
  const ticked = new Set(deletionsIn(group, userData, choices).map(({ copy }) => copy.path));
  if (!ticked.delete(path)) ticked.add(path);
  if (ticked.size === group.files.length) ticked.delete(group.files.find((file) => file.path !== path)!.path);
  const next = new Map(choices);
  for (const file of group.files) next.set(file.path, ticked.has(file.path));
  return next;
}

export const keepAll = (groups: readonly DuplicateGroup[]): Choices =>
  new Map(groups.flatMap(({ files }) => files.map(({ path }) => [path, false])));
