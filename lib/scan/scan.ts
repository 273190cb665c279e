import { isConfirmedGone, type Library } from '@/lib/catalog/file-actions';
import type { ScanResult } from '@/lib/catalog/scan-session';
import { folderOf } from '@/lib/files/paths';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { FolderSnapshot } from './folder-snapshot';
import { walk } from './walk';

/** Each update re-merges the lists, so rows appear in batches. The first batch does not wait. */
const SHOW_EVERY_MS = 250;

export interface ScanState {
  status: 'idle' | 'scanning' | 'done' | 'error';
  lastScanAt: number | null;
  foundCount: number;
  error: string | null;
}

export interface ScanOptions {
  /** Skip the listing of unchanged folders, unless a whole walk is due. */
  quick?: boolean;
  /** Tests the grant for real. Without it Android lists folders and hides the documents in them. */
  hasAccess: () => Promise<boolean>;
  /** Null if the system can't tell. */
  mountedVolumes: () => Promise<string[] | null>;
  primaryVolume: string;
  /** The app's own, which are skipped wherever they are. */
  privateFolders: string[];
  pacer: Pacer;
  onStart?: (isQuick: boolean) => void;
  onFound?: (count: number) => void;
}

export type ScanOutcome = 'done' | 'stopped' | 'nothing-readable';

async function findVolumes({ index, files }: Library, options: ScanOptions): Promise<string[]> {
  const reported = await options.mountedVolumes();
  if (reported) return [...new Set(reported)];
  const known = [
    ...new Set([options.primaryVolume, ...index.history.mounted, ...(index.history.covered?.volumes ?? [])]),
  ];
  const listings = await Promise.all(known.map((volume) => files.listNames(volume).catch(() => null)));
  const isPrivate = (volume: string) => options.privateFolders.includes(folderOf(volume));
  return known.filter((volume, at) => listings[at]?.length && !isPrivate(volume));
}

/** Looks at the grant and the volumes as they are now, lists accordingly, and gives the shared volumes. */
async function refreshScope(library: Library, options: ScanOptions): Promise<string[] | null> {
  const { index } = library;
  const mounted = (await options.hasAccess()) ? await findVolumes(library, options) : null;
  await index.updateScope(mounted ?? undefined);
  return mounted;
}

/** Brings the index up to date with storage, and saves it. Throws only if the save fails. */
export async function scan(library: Library, options: ScanOptions): Promise<ScanOutcome> {
  const { index, files } = library;
  const { pacer } = options;
  const mountedBefore = index.history.mounted;
  const shared = await refreshScope(library, options);
  const { scope } = index;
  const hasSnapshot =
    FolderSnapshot.isUsable(index) && (shared ?? []).every((each) => mountedBefore.includes(each));
  const isQuick = hasSnapshot && options.quick === true;
  options.onStart?.(isQuick);

  const takenAt = Date.now();
  const walkedAt = isQuick ? index.history.snapshot!.walkedAt : takenAt;
  const folderTimes = new Map<string, number>();
  const batch = index.beginScan();
  let result: ScanResult | undefined;
  try {
    let foundCount = 0;
    let shownAt = 0;
    const walked = await walk({
      files,
      scope: { ...scope, skipped: [...scope.skipped, ...options.privateFolders] },
      snapshot: isQuick ? await FolderSnapshot.of(index, pacer) : null,
      folderTimes,
      pacer,
      async onFound(found) {
        await pacer.each(found, batch.add);
        options.onFound?.((foundCount += found.length));
      },
      async beforeBatch(isLessLikely) {
        const isDue = isLessLikely || Date.now() - shownAt >= SHOW_EVERY_MS;
        if (isDue && (await batch.show())) shownAt = Date.now();
      },
    });

    // Access or a card may have gone midway, so a file that was not found may still exist.
    await refreshScope(library, options);
    pacer.resetTimer();
    result = {
      ...walked,
      scope: { ...scope, volumes: scope.volumes.filter((volume) => index.scope.volumes.includes(volume)) },
      hashFile: (path) => files.digest(path).catch(() => null),
      isConfirmedGone: async (path) => !(await files.stat(path)) && isConfirmedGone(library, path),
    };
    return shared?.every((volume) => walked.unread.has(volume)) ? 'nothing-readable' : 'done';
  } catch (error) {
    if (!isKind(error, 'cancelled')) throw error;
    await refreshScope(library, options);
    return 'stopped';
  } finally {
    // Without access, folders list as if they held no documents, so their times must not be trusted later.
    if (scope.volumes.some((volume) => !index.scope.volumes.includes(volume))) folderTimes.clear();
    const snapshot = { scope: JSON.stringify(scope), takenAt, walkedAt };
    // A stopped scan's times replace only times that are useless or partial too.
    const keepsOldTimes = !result && hasSnapshot && index.isComplete;
    await batch.end(result, keepsOldTimes ? undefined : { snapshot, folderTimes });
  }
}
