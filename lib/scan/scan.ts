import { isConfirmedGone, type Library } from '@/lib/catalog/file-actions';
import type { ScanResult } from '@/lib/catalog/scan-session';
import { folderOf } from '@/lib/files/paths';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { walk } from './walk';

/** Each showing re-merges the lists, so rows appear in batches. The first batch does not wait. */
const SHOW_EVERY_MS = 250;

export interface ScanState {
  status: 'idle' | 'scanning' | 'done' | 'error';
  lastScanAt: number | null;
  foundCount: number;
  error: string | null;
}

export interface ScanOptions {
  /** Tests the grant for real. Without it Android lists folders and hides the documents in them. */
  hasAccess: () => Promise<boolean>;
  /** Null if the system can't tell. */
  mountedVolumes: () => Promise<string[] | null>;
  primaryVolume: string;
  /** The app's own, which are skipped wherever they are. */
  privateFolders: string[];
  pacer: Pacer;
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
async function mount(library: Library, options: ScanOptions): Promise<string[] | null> {
  const { index } = library;
  const mounted = (await options.hasAccess()) ? await findVolumes(library, options) : null;
  await index.updateScope(mounted ?? undefined);
  return mounted;
}

/** Brings the index up to date with storage, and saves it. Throws only if the save fails. */
export async function scan(library: Library, options: ScanOptions): Promise<ScanOutcome> {
  const { index, files } = library;
  const { pacer } = options;
  const shared = await mount(library, options);
  const { scope } = index;
  const batch = index.beginScan();
  let result: ScanResult | undefined;
  try {
    const knownFolders = new Set<string>();
    await pacer.each(index.catalog.orders.name, ({ path }) => knownFolders.add(folderOf(path)));
    let foundCount = 0;
    let shownAt = 0;
    const walked = await walk({
      files,
      scope: { ...scope, skipped: [...scope.skipped, ...options.privateFolders] },
      knownFolders,
      pacer,
      async onFound(found) {
        await pacer.each(found, batch.add);
        if (Date.now() - shownAt >= SHOW_EVERY_MS && (await batch.show())) shownAt = Date.now();
        options.onFound?.((foundCount += found.length));
      },
    });

    // Access or a card may have gone midway, and what was not found there then means nothing.
    await mount(library, options);
    pacer.resetTimer();
    result = {
      ...walked,
      scope: { ...scope, volumes: scope.volumes.filter((volume) => index.scope.volumes.includes(volume)) },
      hashFile: (path) => files.digest(path).catch(() => null),
      isConfirmedGone: async (path) => !(await files.stat(path)) && isConfirmedGone(library, path),
    };
    return shared?.every((volume) => walked.unread.has(volume)) ? 'nothing-readable' : 'done';
  } catch (error) {
    if (isKind(error, 'cancelled')) return 'stopped';
    throw error;
  } finally {
    await batch.end(result);
  }
}
