import { browserFile } from './browser-storage';
import { saveAs } from './save-as';
import { onStorage } from './storage-errors';

/** Opens the share sheet, or downloads the file where the browser has none. */
export async function shareFile(path: string): Promise<void> {
  const files = [await onStorage(() => browserFile(path))];
  // Closing the sheet rejects too.
  if (navigator.canShare?.({ files })) await navigator.share({ files }).catch(() => undefined);
  else await saveAs(path);
}
