import type { Library } from '@/lib/catalog/file-actions';
import { folderOf } from '@/lib/files/paths';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { checkContent } from './check-content';
import { Findings } from './findings';
import { walk } from './walk';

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
  /** Listing is over, and this share of the new files has been checked. */
  onChecked?: (fraction: number) => void;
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
  await index.exclusively(() => {
    if (mounted) index.history = { ...index.history, mounted };
    return index.relist();
  });
  return mounted;
}

async function listDocuments(library: Library, options: ScanOptions): Promise<ScanOutcome> {
  const { index, files } = library;
  const { pacer } = options;
  const shared = await mount(library, options);
  const { scope } = index;
  const findings = await index.exclusively(async () => new Findings(index));
  try {
    const knownFolders = new Set<string>();
    await pacer.each(index.catalog.orders.name, ({ path }) => knownFolders.add(folderOf(path)));
    const result = await walk({
      files,
      scope: { ...scope, skipped: [...scope.skipped, ...options.privateFolders] },
      knownFolders,
      pacer,
      async onFound(found) {
        await findings.add(found, pacer);
        options.onFound?.(findings.count);
      },
    });

    // Access or a card may have gone midway, and what was not found there then means nothing.
    await mount(library, options);
    pacer.resetTimer();
    const volumes = scope.volumes.filter((volume) => index.scope.volumes.includes(volume));
    await findings.endWhole({ ...scope, volumes }, result);
    return shared?.every((volume) => result.unread.has(volume)) ? 'nothing-readable' : 'done';
  } catch (error) {
    await findings.endEarly();
    throw error;
  }
}

/** Brings the index up to date with storage, and saves it. Throws only if the save fails. */
export async function scan(library: Library, options: ScanOptions): Promise<ScanOutcome> {
  const { index } = library;
  try {
    const outcome = await listDocuments(library, options);
    // Checking can take minutes, so the list is saved first. The save below reports a failure.
    await index.save().catch(() => undefined);
    await checkContent(library, { pacer: options.pacer, onProgress: options.onChecked });
    return outcome;
  } catch (error) {
    if (isKind(error, 'cancelled')) return 'stopped';
    throw error;
  } finally {
    await index.save();
  }
}
