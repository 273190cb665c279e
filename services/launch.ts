import { removeEarlierTemporaryFiles } from '@/platform/temporary-files';
import { startErrorLog } from '@/stores/error-log';
import { tidyAfterKilledJob } from '@/stores/jobs';
import { openLibrary } from '@/stores/library';
import { showError } from '@/stores/notices';
import { quickScan, rescan, stopScan } from '@/stores/scan';
import { refreshAccess, loadSettings } from '@/stores/settings';

import { registerBackgroundTasks } from './background-tasks';
import { tidyRecentFiles } from './recent';

/** Walks all storage: on a new grant and on pull to refresh. */
export async function refreshLibrary(): Promise<void> {
  await rescan().catch(showError);
  await tidyRecentFiles();
}

/** Looks for changes: at launch and on return to the app. It also goes on with a first scan that was stopped. */
export async function quickRefreshLibrary(): Promise<void> {
  await quickScan().catch(showError);
  await tidyRecentFiles();
}

/** Resolves as soon as the first screen can be chosen. The stored index loads, and then a scan runs, behind it. */
export async function launch(): Promise<void> {
  void startErrorLog();
  // Android rebuilds the screen, as for a new font size, while the last launch's scan may still be saving.
  await stopScan();
  await loadSettings();
  await refreshAccess();
  registerBackgroundTasks();
  void openLibrary();
  void tidyAfterKilledJob();
  void quickRefreshLibrary().then(() => removeEarlierTemporaryFiles().catch(() => undefined));
}
