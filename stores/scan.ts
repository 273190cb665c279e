import { create } from 'zustand';

import { countOf } from '@/lib/catalog/catalog';
import { scan, type ScanOutcome, type ScanState } from '@/lib/scan/scan';
import type { Settings } from '@/lib/storage/settings';
import { Pacer } from '@/lib/utils/pacer';
import { folders } from '@/platform/folders';

import { backgroundWorkSettled, pauseBackgroundWork, requestBackgroundTask } from './background';
import { library } from './library';
import { refreshAccess, updateSettings, useSettings } from './settings';

const NOTHING_READABLE = 'No storage could be read. Check that it is mounted and that this app has access.';
/** The count can change thousands of times a second, and nobody reads that fast. */
const SHOW_PROGRESS_EVERY_MS = 100;

interface ScanProgress extends ScanState {
  /** Once listing is over: the share of new files whose content has been checked. */
  checked: number | null;
}

const IDLE: ScanProgress = { status: 'idle', lastScanAt: null, foundCount: 0, error: null, checked: null };

export const useScan = create<ScanProgress>(() => IDLE);

let running: { stop: () => void; ended: Promise<unknown> } | null = null;

async function run(signal: AbortSignal): Promise<void> {
  useScan.setState({ status: 'scanning', foundCount: 0, error: null, checked: null });
  const opened = await library();
  let shownAt = 0;
  const showProgress = (progress: Partial<ScanProgress>) => {
    if (Date.now() - shownAt < SHOW_PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    useScan.setState(progress);
  };

  const resumeBackgroundWork = pauseBackgroundWork();
  let outcome: ScanOutcome = 'stopped';
  try {
    outcome = await scan(opened, {
      hasAccess: refreshAccess,
      mountedVolumes: folders.volumes,
      primaryVolume: folders.primaryVolume(),
      privateFolders: [folders.private(), folders.cache()],
      pacer: new Pacer(signal),
      onFound: (foundCount) => showProgress({ foundCount }),
    });
  } finally {
    // Even if nothing changed: a task may have work left from before a kill or a failure.
    requestBackgroundTask();
    resumeBackgroundWork();
    useScan.setState({
      status: ({ done: 'done', stopped: 'idle', 'nothing-readable': 'error' } as const)[outcome],
      lastScanAt: opened.index.history.lastScanAt,
      foundCount: countOf(opened.index.catalog),
      error: outcome === 'nothing-readable' ? NOTHING_READABLE : null,
      checked: null,
    });
  }
}

/** Scans from the start. A running scan is stopped first, since it may have passed what has changed. */
export function rescan(): Promise<void> {
  const controller = new AbortController();
  const earlier = stopScan();
  const scanning = earlier.then(() => (controller.signal.aborted ? undefined : run(controller.signal)));
  running = { stop: () => controller.abort(), ended: scanning.catch(() => undefined) };
  return scanning.then(() => backgroundWorkSettled('user-data-hashes'));
}

/** Resolves when what was found so far has been saved. */
export async function stopScan(): Promise<void> {
  const stopping = running;
  stopping?.stop();
  await stopping?.ended;
}

/** For the settings that decide what is listed. */
export async function changeScope(
  changes: Partial<Pick<Settings, 'showHidden' | 'excludedFolders'>>,
): Promise<void> {
  await Promise.all([updateSettings(changes), rescan()]);
}

export function setFolderExcluded(folder: string, isExcluded: boolean): Promise<void> {
  const others = useSettings.getState().excludedFolders.filter((each) => each !== folder);
  return changeScope({ excludedFolders: isExcluded ? [...others, folder] : others });
}
