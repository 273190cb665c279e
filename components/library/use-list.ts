import { useMemo } from 'react';

import { fileCount } from '@/components/bulk/wording';
import { useTextMatches, type TextMatch } from '@/components/text-index/use-text-matches';
import type { IndexedDocument } from '@/lib/catalog/document';
import { datedItems, documentItem, headingItem, isTimeSort, type ListItem } from '@/lib/lists/list-items';
import { groupBySource } from '@/lib/sources/sources';
import { formatCount } from '@/lib/utils/format';
import { folders } from '@/platform/folders';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';

import { useDocuments, useNameMatches, useRanking, type DocumentFilter } from './use-documents';
import { useHeld } from './use-held';

export interface ListOptions {
  filter: DocumentFilter;
  query: string;
  /** The id of the chosen chip. */
  source?: string;
  /** Rows then keep their places, and "all" keeps its meaning. */
  isChoosing: boolean;
}

function nameItems(page: readonly IndexedDocument[], hasMore: boolean): ListItem[] {
  if (page.length === 0) return [];
  const heading = headingItem('names', `In names · ${formatCount(page.length)}${hasMore ? '+' : ''}`);
  return [heading, ...page.map(documentItem)];
}

/** `isHeld`: no more will be loaded, so the heading says how many of them are shown. */
function insideItems(matches: TextMatch[], count: number, isHeld: boolean): ListItem<TextMatch>[] {
  if (matches.length === 0) return [];
  const shown = isHeld && matches.length < count ? `${formatCount(matches.length)} of ` : '';
  return [
    headingItem('inside', `Inside documents · ${shown}${formatCount(count)}`),
    ...matches.map((match) => ({
      ...documentItem(match.document),
      key: `inside ${match.document.path}`,
      match,
    })),
  ];
}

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

  const liveInside = useTextMatches(query, scoped, ranking?.isBestMatch === false ? 'given' : 'best');
  const { matches, count: insideCount } = useHeld(liveInside, isChoosing);

  const isSearch = ranking !== undefined;
  const items = useMemo((): ListItem<TextMatch>[] => {
    // Matches inside documents come after the last name.
    if (isSearch)
      return [...nameItems(page, hasMore), ...insideItems(hasMore ? [] : matches, insideCount, isChoosing)];
    if (page.length === 0) return [];
    const rows = datedItems(page, sort.key, userData);
    // The chips give the count, so the first date can share its line with the sort.
    if (sources.length > 0 && isTimeSort(sort.key)) return rows;
    const count = isLimited && offersSources ? `Recent · ${scoped.length}` : fileCount(scoped.length);
    return [headingItem('count', count), ...rows];
  }, [
    page,
    hasMore,
    matches,
    insideCount,
    isSearch,
    isChoosing,
    sort,
    userData,
    sources,
    scoped,
    isLimited,
    offersSources,
  ]);

  return {
    items,
    listKey,
    sort,
    ranking,
    sources,
    chosenSource,
    count: documents.length,
    /** Names have been searched, and the text of documents not yet. */
    isSearchingInside: liveInside.isSearching,
    showMore: hasMore ? showMore : liveInside.loadMore,
    /** Every document that the list shows when it is scrolled to its end while choosing. */
    findAll(): readonly IndexedDocument[] {
      const named = findAll();
      if (matches.length === 0) return named;
      // Until the text has been searched, a match of the last query can be among the names too.
      const inside = new Set(matches.map(({ document }) => document.path));
      return [...named.filter(({ path }) => !inside.has(path)), ...matches.map(({ document }) => document)];
    },
  };
}
