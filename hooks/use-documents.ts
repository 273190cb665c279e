import { useMemo, useState } from 'react';

import { FIRST_MATCHES } from '@/constants/library-limits';
import type { Marks } from '@/lib/catalog/marks';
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

const NO_MARKS: Marks = new Map();

/** The documents of one list, in screen order. A search gives its best matches, and `showMore` extends them. */
export function useDocuments({ category, folder, favoritesOnly }: DocumentFilter, typed: string) {
  const catalog = useLibrary((state) => state.catalog);
  const sort = useSettings((state) => state.sort);
  // A list that does not depend on the marks is not rebuilt for a star.
  const marks = useLibrary((state) => (favoritesOnly || sort.key === 'accessed' ? state.marks : NO_MARKS));

  const listed = useMemo(() => {
    const sorted = sortedList(catalog, marks, sort);
    if (category) return sorted.filter((document) => document.category === category);
    if (folder) return sorted.filter(({ path }) => folderOf(path) === folder);
    return favoritesOnly ? sorted.filter(({ path }) => marks.get(path)?.isFavorite) : sorted;
  }, [catalog, marks, sort, category, folder, favoritesOnly]);

  const [extended, setExtended] = useState({ typed, limit: FIRST_MATCHES });
  const limit = extended.typed === typed ? extended.limit : FIRST_MATCHES;
  const documents = useMemo(() => search(listed, typed, limit), [listed, typed, limit]);
  const showMore = () => {
    if (documents.length === limit) setExtended({ typed, limit: limit * 4 });
  };
  return { documents, showMore };
}
