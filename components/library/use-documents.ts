import { useMemo, useState } from 'react';

import { FIRST_ROWS } from '@/constants/library-limits';
import type { IndexedDocument } from '@/lib/catalog/document';
import { filterByName, search } from '@/lib/catalog/search';
import { sortedList } from '@/lib/catalog/sorted-list';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { folderOf } from '@/lib/files/paths';
import type { Category } from '@/lib/formats/format';
import { useLibrary } from '@/stores/library';
import { currentSort, useSettings } from '@/stores/settings';

import { useHeld } from './use-held';

export interface DocumentFilter {
  category?: Category;
  folder?: string;
  favoritesOnly?: boolean;
}

const NO_USER_DATA: UserDataByPath = new Map();

/** The documents of one list, in the chosen order. While `isHeld`, a scan or a star does not change them. */
export function useDocuments({ category, folder, favoritesOnly }: DocumentFilter, isHeld = false) {
  const sort = useSettings(currentSort);
  const liveCatalog = useLibrary((state) => state.catalog);
  // A list that does not depend on the user data is not rebuilt for a star.
  const liveUserData = useLibrary((state) =>
    favoritesOnly || sort.key === 'accessed' ? state.userData : NO_USER_DATA,
  );
  const catalog = useHeld(liveCatalog, isHeld);
  const userData = useHeld(liveUserData, isHeld);

  const documents = useMemo(() => {
    const sorted = sortedList(catalog, userData, sort);
    if (category) return sorted.filter((document) => document.category === category);
    if (folder) return sorted.filter(({ path }) => folderOf(path) === folder);
    return favoritesOnly ? sorted.filter(({ path }) => userData.get(path)?.isFavorite) : sorted;
  }, [catalog, userData, sort, category, folder, favoritesOnly]);
  return { documents, sort, userData };
}

export interface Ranking {
  isBestMatch: boolean;
  onChange: (isBestMatch: boolean) => void;
}

/** Each search is by best match until a sort is chosen during it. Undefined while there is no search. */
export function useRanking(query: string): Ranking | undefined {
  const [isBestMatch, onChange] = useState(true);
  const isSearching = query.trim() !== '';
  if (!isSearching && !isBestMatch) onChange(true);
  return useMemo(() => (isSearching ? { isBestMatch, onChange } : undefined), [isSearching, isBestMatch]);
}

/**
 * The first of the documents whose names match, which `showMore` extends. FlashList lays out every row that
 * it is given, so a long list is given in pages too. A new `listKey` starts again from the first page.
 */
export function useNameMatches(
  documents: readonly IndexedDocument[],
  query: string,
  ranking: Ranking | undefined,
  listKey: string,
) {
  const [extended, setExtended] = useState({ listKey, limit: FIRST_ROWS });
  const limit = extended.listKey === listKey ? extended.limit : FIRST_ROWS;
  const find = ranking?.isBestMatch ? search : filterByName;
  const found = useMemo(() => find(documents, query, limit + 1), [find, documents, query, limit]);
  const page = useMemo(() => found.slice(0, limit), [found, limit]);
  const hasMore = found.length > limit;
  return {
    page,
    hasMore,
    showMore: () => hasMore && setExtended({ listKey, limit: limit * 2 }),
    findAll: () => find(documents, query),
  };
}
