// Drives the app's stores on the stand-in phone, with no screen.
import { toFileEntry } from '@/lib/catalog/file-entry';
import { search } from '@/lib/catalog/search';
import { sortedList } from '@/lib/catalog/sorted-list';
import { stopBackgroundWork } from '@/stores/background';
import { library, openLibrary, useLibrary } from '@/stores/library';
import { dismissNotice } from '@/stores/notices';
import { rescan, stopScan, useScan } from '@/stores/scan';
import { refreshAccess, loadSettings } from '@/stores/settings';

import { filesAt } from './fixtures/small-documents';
import { bootPhone } from './phone';

/** Forgets all that is in memory and reads it from the store again. It does not scan. */
export async function restart() {
  await stopScan();
  await stopBackgroundWork();
  dismissNotice();
  await loadSettings();
  await refreshAccess();
  return (await openLibrary()).index;
}

/** Waits for the scan that the app has started by itself. */
export async function backgroundScanEnded() {
  do await new Promise((resolve) => setTimeout(resolve, 5));
  while (useScan.getState().status === 'scanning');
}

/** Boots a phone, with `files` as a list of paths or a map to their content, and scans it once. */
export async function scannedPhone(files, options) {
  const phone = bootPhone(Array.isArray(files) ? filesAt(...files) : files, options);
  await restart();
  await rescan();
  return phone;
}

export function entries({ sort = { key: 'name', direction: 'asc' }, query = '' } = {}) {
  const { catalog, userData } = useLibrary.getState();
  return search(sortedList(catalog, userData, sort), query).map((document) =>
    toFileEntry(document, userData),
  );
}

export const names = (options) => entries(options).map(({ name }) => name);
export const paths = () => entries().map(({ path }) => path);
export const starred = () => entries().flatMap(({ name, isFavorite }) => (isFavorite ? [name] : []));
export const userDataOf = async (path: string) => (await library()).index.userData.get(path);
