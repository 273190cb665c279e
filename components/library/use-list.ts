import { useMemo } from 'react';

import { fileCount } from '@/components/bulk/wording';
import { datedItems, documentItem, headingItem, isTimeSort, type ListItem } from '@/lib/lists/list-items';
import { groupBySource } from '@/lib/sources/sources';
import { formatCount } from '@/lib/utils/format';
import { folders } from '@/platform/folders';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';

import { useDocuments, useNameMatches, useRanking, type DocumentFilter } from './use-documents';

export interface ListOptions {
  filter: DocumentFilter;
  query: string;
  /** The id of the chosen chip. */
  source?: string;
  /** Rows then keep their places, and "all" keeps its meaning. */
  isChoosing: boolean;
}

const countLabel = (count: number, hasMore: boolean) => `${formatCount(count)}${hasMore ? '+' : ''}`;

/** All that a list of files shows: its chips, headings and rows. */
export function useList({ filter, query, source, isChoosing }: ListOptions) {
  const { documents, sort, userData } = useDocuments(filter, isChoosing);
  const mounted = useLibrary((library) => library.volumes);
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  const offersSources = !filter.folder && !filter.favoritesOnly;
  const sources = useMemo(
    () => (offersSources ? groupBySource(documents, { primary: folders.primaryVolume(), mounted }) : []),
    [offersSources, documents, mounted],
  );
  const chosenSource = sources.find(({ id }) => id === source);
  const scoped = chosenSource?.files ?? documents;

  const ranking = useRanking(query);
  const listKey = JSON.stringify([query, chosenSource?.id, sort, ranking?.isBestMatch]);
  const { page, hasMore, showMore, findAll } = useNameMatches(scoped, query, ranking, listKey);

  const isSearch = ranking !== undefined;
  const items = useMemo((): ListItem[] => {
    if (page.length === 0) return [];
    if (isSearch)
      return [
        headingItem('names', `In names · ${countLabel(page.length, hasMore)}`),
        ...page.map(documentItem),
      ];
    const rows = datedItems(page, sort.key, userData);
    // The chips give the count, so the first date can share its line with the sort.
    if (sources.length > 0 && isTimeSort(sort.key)) return rows;
    const count = isLimited && offersSources ? `Recent · ${scoped.length}` : fileCount(scoped.length);
    return [headingItem('count', count), ...rows];
  }, [page, hasMore, isSearch, sort, userData, sources, scoped, isLimited, offersSources]);

  return { items, listKey, sort, ranking, sources, chosenSource, count: documents.length, showMore, findAll };
}
