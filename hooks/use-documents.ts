import { useMemo } from 'react';

import type { IndexedDocument } from '@/lib/catalog/document';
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

/** The documents of one list, in screen order. */
export function useDocuments(
  { category, folder, favoritesOnly }: DocumentFilter,
  typed: string,
): readonly IndexedDocument[] {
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

  return useMemo(() => search(listed, typed), [listed, typed]);
}
