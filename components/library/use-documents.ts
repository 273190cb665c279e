import { useMemo, useState } from 'react';

import { FIRST_MATCHES } from '@/constants/library-limits';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { search } from '@/lib/catalog/search';
import { sortedList } from '@/lib/catalog/sorted-list';
import { folderOf } from '@/lib/files/paths';
import type { Category } from '@/lib/formats/format';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';

export interface DocumentFilter {
  category?: Category;
  folder?: string;
  favoritesOnly?: boolean;
}

const NO_USER_DATA: UserDataByPath = new Map();

/** The documents of one list, in screen order. A search gives its best matches, and `showMore` extends them. */
export function useDocuments({ category, folder, favoritesOnly }: DocumentFilter, query: string) {
  const catalog = useLibrary((state) => state.catalog);
  const sort = useSettings((state) => state.sort);
  // A list that does not depend on the marks is not rebuilt for a star.
  const userData = useLibrary((state) =>
    favoritesOnly || sort.key === 'accessed' ? state.userData : NO_USER_DATA,
  );

  const listed = useMemo(() => {
    const sorted = sortedList(catalog, userData, sort);
    if (category) return sorted.filter((document) => document.category === category);
    if (folder) return sorted.filter(({ path }) => folderOf(path) === folder);
    return favoritesOnly ? sorted.filter(({ path }) => userData.get(path)?.isFavorite) : sorted;
  }, [catalog, userData, sort, category, folder, favoritesOnly]);

  const [extended, setExtended] = useState({ query, limit: FIRST_MATCHES });
  const limit = extended.query === query ? extended.limit : FIRST_MATCHES;
  const documents = useMemo(() => search(listed, query, limit), [listed, query, limit]);
  const showMore = () => {
    if (documents.length === limit) setExtended({ query, limit: limit * 4 });
  };
  return { documents, showMore };
}
