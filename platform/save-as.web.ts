import { nameOf } from '@/lib/files/paths';

import { browserFile } from './browser-storage';
import { onStorage } from './storage-errors';

/** Long enough for the download to have read it. */
const URL_LIFE_MS = 60_000;

/** A download is the browser's "save as". */
export async function saveAs(path: string): Promise<boolean> {
  const href = URL.createObjectURL(await onStorage(() => browserFile(path)));
  Object.assign(document.createElement('a'), { href, download: nameOf(path) }).click();
  setTimeout(() => URL.revokeObjectURL(href), URL_LIFE_MS);
  return true;
}
