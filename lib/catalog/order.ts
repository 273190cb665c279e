import type { IndexedDocument } from './document';

export const SORT_KEYS = ['name', 'size', 'modified', 'accessed', 'type'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface SortPref {
  key: SortKey;
  direction: 'asc' | 'desc';
}

/** No two documents compare as equal, so an order never depends on how the index was built. */
function byName(a: IndexedDocument, b: IndexedDocument): number {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  if (a.ext !== b.ext) return a.ext < b.ext ? -1 : 1;
  return a.path < b.path ? -1 : 1;
}

/** The orders that the catalog keeps ready: each ascending by its field, then by name. */
export const KEPT_ORDERS = {
  name: { field: 'sortKey', compare: byName },
  size: {
    field: 'sizeBytes',
    compare: (a: IndexedDocument, b: IndexedDocument) => a.sizeBytes - b.sizeBytes || byName(a, b),
  },
  modified: {
    field: 'modifiedAt',
    compare: (a: IndexedDocument, b: IndexedDocument) => a.modifiedAt - b.modifiedAt || byName(a, b),
  },
} as const;

export type KeptOrder = keyof typeof KEPT_ORDERS;
