import { CATEGORIES, type Category } from '@/lib/formats/format';
import type { Pacer } from '@/lib/utils/pacer';

import type { IndexedDocument } from './document';
import { KEPT_ORDERS, type KeptOrder } from './order';
import { mergePaced, sortPaced } from './paced-sort';

export type Totals = Record<Category, { count: number; sizeBytes: number }>;

/** The listed documents, already in order. Never changed in place, so a screen can tell when it is new. */
export interface Catalog {
  readonly orders: Record<KeptOrder, readonly IndexedDocument[]>;
  readonly totals: Totals;
}

export const EMPTY_CATALOG: Catalog = {
  orders: { name: [], size: [], modified: [] },
  totals: Object.fromEntries(CATEGORIES.map((category) => [category, { count: 0, sizeBytes: 0 }])) as Totals,
};

export const countOf = (catalog: Catalog) => catalog.orders.name.length;

export async function changedCatalog(
  catalog: Catalog,
  added: readonly IndexedDocument[],
  removed: ReadonlySet<IndexedDocument>,
  pacer: Pacer,
): Promise<Catalog> {
  if (added.length === 0 && removed.size === 0) return catalog;

  const totals = { ...catalog.totals };
  for (const category of CATEGORIES) totals[category] = { ...totals[category] };
  const count = (sign: number) => (document: IndexedDocument) => {
    totals[document.category].count += sign;
    totals[document.category].sizeBytes += sign * document.sizeBytes;
  };
  await pacer.each(added, count(1));
  await pacer.each(removed, count(-1));

  const orders = { ...catalog.orders };
  for (const key of Object.keys(KEPT_ORDERS) as KeptOrder[]) {
    const { compare } = KEPT_ORDERS[key];
    await pacer.yieldIfDue();
    const kept = removed.size === 0 ? orders[key] : orders[key].filter((document) => !removed.has(document));
    orders[key] = await mergePaced(kept, await sortPaced(added, compare, pacer), compare, pacer);
  }
  return { orders, totals };
}
