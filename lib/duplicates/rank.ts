// Which of several identical files is most worth keeping.
import { problemOf, type IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { folderOf, isAtOrInside, stemOf } from '@/lib/files/paths';
import { describeFolder, type Volumes } from '@/lib/sources/sources';
import { memoize } from '@/lib/utils/memoize';

import { isStarred, spaceToGain, type DuplicateGroup } from './group';

/** "a (1)", "a-1", "a - Copy" and "Copy of a". */
const COPY_NAME = /\(\d{1,3}\)$|\D-\d$|[ _(-]copy( \d+)?\)?$|^copy of /i;
/** WhatsApp's "DOC-20260902-WA0011", a hash, or a long number. */
const GENERATED_NAME = /^DOC-\d+-WA\d+|^[\da-f_-]{12,}$/i;

const POOR_NAME = 3;
const APP_FOLDER = 3;
const DOWNLOADS_FOLDER = 1;

/** Files and folders that an app named and filed count against a file. 0 is a folder of the user's. */
function folderPenalty(folder: string, volumes: Volumes): number {
  const { sources, location } = describeFolder(folder, volumes);
  const source = sources.find(({ id }) => id !== 'sd-card');
  if (!source) return 0;
  if (source.id !== 'downloads' && source.id !== 'made-here') return APP_FOLDER;
  return location.endsWith(source.label) ? DOWNLOADS_FOLDER : 0;
}

function namePenalty(name: string): number {
  const stem = stemOf(name);
  return COPY_NAME.test(stem) || GENERATED_NAME.test(stem) ? POOR_NAME : 0;
}

/** Orders the groups by the space to gain, and each group's files with the one to keep first. */
export function rankGroups(groups: readonly DuplicateGroup[], userData: UserDataByPath, volumes: Volumes) {
  const penaltyOf = memoize((folder: string) => folderPenalty(folder, volumes));
  /** Compared in order. Lower is better. */
  const faultsOf = (file: IndexedDocument) =>
    [
      !isStarred(file, userData),
      // A hidden file is often in a bin that empties itself.
      file.path.includes('/.', isAtOrInside(file.path, volumes.primary) ? volumes.primary.length : 0),
      problemOf(file) !== null,
      penaltyOf(folderOf(file.path)) + namePenalty(file.name),
      !isAtOrInside(file.path, volumes.primary),
      file.modifiedAt,
      file.name.length,
    ].map(Number);

  const rankFiles = (files: IndexedDocument[]) =>
    files
      .map((file) => ({ file, faults: faultsOf(file) }))
      .sort(
        (a, b) =>
          a.faults.map((fault, at) => fault - b.faults[at]!).find(Boolean) ??
          (a.file.path < b.file.path ? -1 : 1),
      )
      .map(({ file }) => file);

  return groups
    .map((group) => ({ group, gain: spaceToGain(group, userData) }))
    .sort((a, b) => b.gain - a.gain || (a.group.hash < b.group.hash ? -1 : 1))
    .map(({ group }): DuplicateGroup => ({ ...group, files: rankFiles(group.files) }));
}
