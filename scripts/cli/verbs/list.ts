import { parseArgs } from 'node:util';

import { toFileEntry } from '@/lib/catalog/file-entry';
import { SORT_KEYS, type SortPref } from '@/lib/catalog/order';
import { search } from '@/lib/catalog/search';
import { sortedList } from '@/lib/catalog/sorted-list';
import { useSettings } from '@/stores/settings';

import { startApp } from '../state';
import { usageError } from '../verb';

export const usage = `list --state DIR [--search TEXT] [--sort ${SORT_KEYS.join('|')}:asc|desc]`;

function parseSort(query: string): SortPref {
  const [name, direction = 'asc'] = query.split(':');
  const key = SORT_KEYS.find((each) => each === name);
  if (!key || (direction !== 'asc' && direction !== 'desc')) throw usageError(usage);
  return { key, direction };
}

export async function run(args: string[]): Promise<string> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ args, options: { state: text, search: text, sort: text } });
  if (!values.state) throw usageError(usage);

  const { catalog, userData } = (await startApp(values.state)).index;
  const sort = values.sort ? parseSort(values.sort) : useSettings.getState().sort;
  const documents = search(sortedList(catalog, userData, sort), values.search ?? '');
  return JSON.stringify(documents.map((document) => toFileEntry(document, userData)));
}
