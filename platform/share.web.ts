import { assertShareable } from '@/lib/files/shareable';

import { browserFile } from './browser-storage';
import { fileSystem } from './file-system';
import { saveAs } from './save-as';
import { onStorage } from './storage-errors';

/** Chromium drops downloads beyond ten a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Opens one share sheet for all of the files, or downloads them where the browser has none. */
export async function shareFiles(paths: readonly string[]): Promise<void> {
  await assertShareable(fileSystem, paths);
  const files = await onStorage(() => Promise.all(paths.map(browserFile)));
  // Closing the sheet rejects too.
  if (navigator.canShare?.({ files })) return navigator.share({ files }).catch(() => undefined);
  for (const path of paths) {
    await saveAs(path);
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  }
}

export const shareFile = (path: string) => shareFiles([path]);
