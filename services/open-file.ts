import { router } from 'expo-router';

import type { Place } from '@/lib/extract/passage';
import { shareFile } from '@/platform/share';
import { showError } from '@/stores/notices';

import { pickFileToOpen } from './recent';

/** Where a search matched, so that the viewer can open there and highlight the words. */
interface SearchTarget {
  place?: Place;
  query?: string;
}

export const openFile = (path: string, { place, query }: SearchTarget = {}) =>
  router.push({
    pathname: '/viewer',
    params: { path, ...(place && { place: JSON.stringify(place) }), ...(query && { query }) },
  });

export const openPicture = (path: string) => router.push({ pathname: '/picture', params: { path } });

export const share = (path: string) => void shareFile(path).catch(showError);

export async function pickAndOpenFile(): Promise<void> {
  const path = await pickFileToOpen().catch(showError);
  if (path) openFile(path);
}
