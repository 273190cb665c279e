// Actions on several files at once. Each saves the index once.
import { MissingFiles } from '@/lib/bulk/missing-files';
import { moveAcrossVolumes } from '@/lib/bulk/move-across-volumes';
import { runBulk, type BulkResult } from '@/lib/bulk/run-bulk';
import type { Library } from '@/lib/catalog/file-actions';
import type { Move } from '@/lib/catalog/moves';
import { volumeOf } from '@/lib/catalog/scope';
import { freeName, nameKey } from '@/lib/files/names';
import { extensionOf, folderOf, nameOf, stemOf } from '@/lib/files/paths';
import { isKind, refused } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';
import type { Work } from '@/lib/utils/pacer';
import { raceCancellation } from '@/lib/utils/progress';
import { pauseBackgroundWork } from '@/stores/background';
import { isRecentCopy, library, prepareToMove, recordDeleted, recordMoved } from '@/stores/library';
import { showError } from '@/stores/notices';
import { quickScan } from '@/stores/scan';
import { refreshAccess } from '@/stores/settings';

/** Two moves at once could both find one name free. */
const withLock = createMutex();

export function runExclusively(
  action: (opened: Library, missing: MissingFiles) => Promise<BulkResult>,
): Promise<BulkResult> {
  return withLock(async () => {
    const opened = await library();
    const missing = new MissingFiles(opened);
    const resumeBackgroundWork = pauseBackgroundWork();
    try {
      // Without the grant a file looks as if it were gone.
      await refreshAccess();
      const result = await action(opened, missing);
      await missing.removeFromIndex();
      // They may have been moved, and the lists should show where.
      if (missing.count > 0) quickScan().catch(showError);
      return result;
    } finally {
      resumeBackgroundWork();
    }
  });
}

/** Of a file in Recent, only the app's copy is deleted. */
export const deleteFiles = (paths: readonly string[], work: Work) =>
  runExclusively(async ({ files }, missing) => {
    const result = await runBulk(paths, work, async (path) => {
      if (isRecentCopy(path)) return files.removeFolder(folderOf(path));
      await missing.statOrThrow(path);
      await files.removeFile(path);
    });
    await recordDeleted(result.done);
    return result;
  });

/** Never replaces a file: a name that is taken becomes "name (1)". Stars and reading positions follow. */
export const moveFiles = (paths: readonly string[], folder: string, work: Work) =>
  runExclusively(async ({ index, files }, missing) => {
    const { volumes } = index.scope;
    await files.makeFolder(folder);
    // After a cancel here, runBulk stops before the first file.
    await raceCancellation(prepareToMove(paths), work).catch(ignoreCancellation);
    const taken = new Set((await files.listNames(folder))?.map(nameKey));

    const moves: Move<string>[] = [];
    const result = await runBulk(paths, work, async (from, step) => {
      if (isRecentCopy(from))
        throw refused("This is a copy in Recent, and can't be moved. Share it instead.");
      const original = await missing.statOrThrow(from);
      if (nameKey(folderOf(from)) === nameKey(folder)) return;
      const name = nameOf(from);
      const newName = taken.has(nameKey(name)) ? freeName(stemOf(name), extensionOf(name), taken) : name;
      const to = `${folder}/${newName}`;
      if (volumeOf(volumes, from) === volumeOf(volumes, to)) await files.move(from, to);
      else await moveAcrossVolumes(files, { from, to, original }, step);
      taken.add(nameKey(newName));
      moves.push({ from, to });
    });
    await recordMoved(moves);
    return result;
  });

function ignoreCancellation(error: unknown): void {
  if (!isKind(error, 'cancelled')) throw error;
}
