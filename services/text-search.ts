import type { FoundFile } from '@/lib/catalog/document';
import { DatabaseResetError } from '@/lib/database/cache-database';
import { readFacts, type TextFacts } from '@/lib/text-index/facts';
import type { Hit, TextMatch } from '@/lib/text-index/search';
import { isKind } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { requestBackgroundTask } from '@/stores/background';
import { library } from '@/stores/library';
import { updateSettings, useSettings } from '@/stores/settings';
import { announceTextChange, textDatabase, useTextIndex } from '@/stores/text-index';

/** Gives `nothing` if there is no index: it is off, it was corrupt, or there is no room to make one. */
async function fromIndex<T>(nothing: T, read: () => Promise<T>): Promise<T> {
  if (!useSettings.getState().searchInside) return nothing;
  try {
    return await read();
  } catch (error) {
    if (error instanceof DatabaseResetError) requestBackgroundTask('text');
    else if (!isKind(error, 'no-space')) throw error;
    return nothing;
  }
}

async function prepare(query: string, signal: AbortSignal | undefined) {
  const [module, { index }] = await Promise.all([import('@/lib/text-index/search'), library()]);
  return { ...module, search: { database: textDatabase, index, query, pacer: new Pacer(signal) } };
}

/** The documents that hold every typed word, best first. */
export const findInside = (query: string, signal?: AbortSignal) =>
  fromIndex<Hit[]>([], () => prepare(query, signal).then(({ findHits, search }) => findHits(search)));

export const describeMatches = (query: string, hits: readonly Hit[], signal?: AbortSignal) =>
  fromIndex<TextMatch[]>([], () =>
    prepare(query, signal).then(({ describeHits, search }) => describeHits(search, hits)),
  );

export const textFactsOf = (files: readonly FoundFile[]) =>
  fromIndex<(TextFacts | null)[]>(
    files.map(() => null),
    () => readFacts(textDatabase, files),
  );

export const textIndexSize = () => fromIndex(0, () => textDatabase.sizeBytes());

/** Turning it off deletes the index. */
export async function setSearchInside(searchInside: boolean): Promise<void> {
  // On a full disk the setting can be stored only once the index is gone.
  const storing = updateSettings({ searchInside }).then(
    () => true,
    () => false,
  );
  if (!searchInside) await textDatabase.delete();
  useTextIndex.setState({ readCount: null, obstacle: null });
  announceTextChange();
  requestBackgroundTask('text');
  if (!(await storing)) await updateSettings({});
}
