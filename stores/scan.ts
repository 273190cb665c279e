import { create } from 'zustand';

import { countOf } from '@/lib/catalog/catalog';
import { isAtOrInside, isInside } from '@/lib/files/paths';
import { scan, type ScanOutcome, type ScanState } from '@/lib/scan/scan';
import type { Settings } from '@/lib/storage/settings';
import { Pacer } from '@/lib/utils/pacer';
import { folders } from '@/platform/folders';

import { backgroundWorkSettled, pauseBackgroundWork, requestBackgroundTask } from './background';
import { library, onMissingFile, useLibrary } from './library';
import { showError } from './notices';
import { refreshAccess, updateSettings, useSettings } from './settings';

const NOTHING_READABLE = 'No storage could be read. Check that it is mounted and that this app has access.';
/** The count can change thousands of times a second, and nobody reads that fast. */
const SHOW_PROGRESS_EVERY_MS = 100;

interface ScanProgress extends ScanState {
  /** The running scan only refreshes complete lists, and needs no progress bar. */
  isQuick: boolean;
  /** A scan was stopped before it had ever been through all storage, so documents are missing from the lists. */
  isPartial: boolean;
}

export const useScan = create<ScanProgress>(() => ({
  status: 'idle',
  lastScanAt: null,
  foundCount: 0,
  error: null,
  isQuick: false,
  isPartial: false,
}));

interface ScanRequest {
  quick: boolean;
  controller: AbortController;
  ended: Promise<void>;
}

/** The running scan, and at most one that waits for it. */
let requests: ScanRequest[] = [];

async function run(request: ScanRequest): Promise<void> {
  const { quick, controller } = request;
  if (controller.signal.aborted) return;
  useScan.setState({ status: 'scanning', foundCount: 0, error: null, isQuick: quick, isPartial: false });
  const opened = await library();
  const { index } = opened;
  let shownAt = 0;
  let outcome: ScanOutcome = 'stopped';
  try {
    outcome = await scan(opened, {
      quick,
      hasAccess: refreshAccess,
      mountedVolumes: folders.volumes,
      primaryVolume: folders.primaryVolume(),
      privateFolders: [folders.private(), folders.cache()],
      pacer: new Pacer(controller.signal),
      onStart(isQuick) {
        request.quick = isQuick;
        useScan.setState({ isQuick: isQuick && index.isComplete });
      },
      onFound(foundCount) {
        if (Date.now() - shownAt < SHOW_PROGRESS_EVERY_MS) return;
        shownAt = Date.now();
        useScan.setState({ foundCount });
      },
    });
  } finally {
    // Even if nothing changed: a task may have work left from before a kill or a failure.
    requestBackgroundTask();
    useScan.setState({
      status: ({ done: 'done', stopped: 'idle', 'nothing-readable': 'error' } as const)[outcome],
      lastScanAt: index.history.lastScanAt,
      foundCount: countOf(index.catalog),
      error: outcome === 'nothing-readable' ? NOTHING_READABLE : null,
      isPartial: !index.isComplete,
    });
  }
}

function enqueue(quick: boolean): ScanRequest {
  const resumeBackgroundWork = pauseBackgroundWork();
  const request: ScanRequest = {
    quick,
    controller: new AbortController(),
    ended: Promise.allSettled(requests.map(({ ended }) => ended))
      .then(() => run(request))
      .finally(() => {
        requests = requests.filter((other) => other !== request);
        resumeBackgroundWork();
      }),
  };
  requests.push(request);
  return request;
}

/** A running scan is never restarted. One more follows it, for changes in the folders that it has passed. */
async function requestScan(quick: boolean): Promise<void> {
  const [running, waiting] = requests.filter(({ controller }) => !controller.signal.aborted);
  const request = waiting ?? enqueue(true);
  if (!quick && (!running || running.quick)) request.quick = false;
  await request.ended;
  await backgroundWorkSettled('user-data-hashes');
}

/** Lists every folder. */
export const rescan = () => requestScan(false);

/** Lists only new and changed folders, unless a whole walk is due. It resumes a first scan that was stopped. */
export const quickScan = () => requestScan(true);

onMissingFile(() => quickScan().catch(showError));

/** Resolves when what was found so far has been saved. */
export async function stopScan(): Promise<void> {
  for (const { controller } of requests) controller.abort();
  await Promise.allSettled(requests.map(({ ended }) => ended));
}

/** For the settings that decide what is listed. A running scan is stopped, since it has the old scope. */
export async function changeScope(
  changes: Partial<Pick<Settings, 'showHidden' | 'excludedFolders'>>,
): Promise<void> {
  await Promise.all([stopScan(), updateSettings(changes), rescan()]);
}

export function setFolderExcluded(folder: string, isExcluded: boolean): Promise<void> {
  const others = useSettings.getState().excludedFolders.filter((each) => each !== folder);
  return changeScope({ excludedFolders: isExcluded ? [...others, folder] : others });
}

/** The outermost excluded folder that is `path` or holds it. */
export const excludedAncestorOf = (path: string, { excludedFolders } = useSettings.getState()) =>
  excludedFolders.filter((folder) => isAtOrInside(path, folder)).sort()[0];

/** How many listed documents excluding `folder` would hide, with those in its subfolders. */
export const countListedUnder = (folder: string) =>
  useLibrary.getState().catalog.orders.name.filter(({ path }) => isInside(path, folder)).length;
