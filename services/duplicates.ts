import type { TaskContext } from '@/lib/background/queue';
import { runBulk } from '@/lib/bulk/run-bulk';
import type { DocumentIndex } from '@/lib/catalog/document-index';
import { CacheDatabase } from '@/lib/database/cache-database';
import { isStarred } from '@/lib/duplicates/group';
import { HashCache, HASHES_SCHEMA } from '@/lib/duplicates/hash-cache';
import type { Deletion } from '@/lib/duplicates/selection';
import { NotACopyError, verifyCopy } from '@/lib/duplicates/verify-copy';
import { refused, reportIfBug } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';
import { databases } from '@/platform/database';
import { registerBackgroundTask, requestBackgroundTask, runBackgroundTask } from '@/stores/background';
import { useDuplicates } from '@/stores/duplicates';
import { library, mergeUserData, recentFolder, recordDeleted } from '@/stores/library';

import { runExclusively } from './bulk-actions';

const database = new CacheDatabase(databases, HASHES_SCHEMA);
const caches = new WeakMap<DocumentIndex, HashCache>();

function cacheOf(index: DocumentIndex): HashCache {
  if (!caches.has(index)) caches.set(index, new HashCache(database));
  return caches.get(index)!;
}

async function updateDuplicates(context: TaskContext): Promise<void> {
  const { findDuplicates } = await import('@/lib/duplicates/find-duplicates');
  await findDuplicates(context, {
    cache: cacheOf(context.index),
    recentFolder: recentFolder(),
    onFound: (groups, progress) => useDuplicates.setState({ groups, progress }),
  });
}

export const registerDuplicatesTask = () => registerBackgroundTask('duplicates', updateDuplicates);

/** Compares what is left to compare, without giving way to other work. */
export async function refreshDuplicates(): Promise<void> {
  registerDuplicatesTask();
  await library();
  await runBackgroundTask('duplicates');
}

/** Deletes each copy that still equals its kept file. The kept file takes over the copy's user data. */
export const deleteCopies = (deletions: readonly Deletion[], work: Work) =>
  runExclusively(async ({ index, files }, missing) => {
    const byPath = new Map(deletions.map((deletion) => [deletion.copy.path, deletion]));
    const mergeOf = (from: string) => ({ from, to: byPath.get(from)!.keep.path });

    const result = await runBulk([...byPath.keys()], work, async (path, step) => {
      const deletion = byPath.get(path)!;
      await verifyCopy(files, missing, deletion, step).catch((error: unknown) => {
        if (error instanceof NotACopyError)
          for (const each of [path, deletion.keep.path]) cacheOf(index).forget(each);
        throw error;
      });
      // A star is stored on the kept file first, so that a kill or a full disk can't lose it.
      if (isStarred(deletion.copy, index.userData)) {
        await mergeUserData([mergeOf(path)]);
        if (!isStarred(deletion.keep, index.userData))
          throw refused("Its star couldn't be moved. Try again.");
      }
      await files.removeFile(path);
    });

    // A last-opened time is no reason to keep a copy on a full disk, so these are merged afterwards.
    const opened = result.done.filter((path) => index.userData.has(path));
    if (opened.length > 0) await mergeUserData(opened.map(mergeOf)).catch(reportIfBug);
    await recordDeleted(result.done);
    requestBackgroundTask('duplicates');
    return result;
  });
