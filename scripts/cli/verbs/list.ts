import { parseArgs } from 'node:util';

import { toFileEntry } from '@/lib/catalog/file-entry';
import { SORT_KEYS, type SortPref } from '@/lib/catalog/order';
import { filterByName, search } from '@/lib/catalog/search';
import { sortedList } from '@/lib/catalog/sorted-list';
import { groupBySource } from '@/lib/sources/sources';
import { folders } from '@/platform/folders';
import { textFactsOf } from '@/services/text-search';
import { currentSort, useSettings } from '@/stores/settings';
import { textDatabase } from '@/stores/text-index';

import { startApp } from '../state';
import { usageError } from '../verb';

export const usage = `list --state DIR [--search TEXT] [--sort ${SORT_KEYS.join('|')}:asc|desc] [--source ID]`;

function parseSort(option: string): SortPref {
  const [name, direction = 'asc'] = option.split(':');
  const key = SORT_KEYS.find((each) => each === name);
  if (!key || (direction !== 'asc' && direction !== 'desc')) throw usageError(usage);
  return { key, direction };
}

export async function run(args: string[]): Promise<string> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ args, options: { state: text, search: text, sort: text, source: text } });
  if (!values.state) throw usageError(usage);

  const { catalog, userData, history } = (await startApp(values.state)).index;
  const sort = values.sort ? parseSort(values.sort) : currentSort(useSettings.getState());
  let documents = sortedList(catalog, userData, sort);
  if (values.source !== undefined) {
    const sources = groupBySource(documents, { primary: folders.primaryVolume(), mounted: history.mounted });
    documents = sources.find(({ id }) => id === values.source?.toLowerCase())?.files ?? [];
  }
  // As on the screen, a search is by best match until a sort is chosen.
  documents = (values.sort ? filterByName : search)(documents, values.search ?? '');
  const facts = await textFactsOf(documents).finally(textDatabase.close);
  return JSON.stringify(
    documents.map((document, at) => {
      const entry = toFileEntry(document, userData);
      const { title = null, pageCount = null } = facts[at] ?? {};
      return { ...entry, pageCount: entry.pageCount ?? pageCount, title };
    }),
  );
}
