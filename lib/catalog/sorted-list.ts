import { CATEGORIES, CATEGORY_NAMES } from '@/lib/formats/format';

import type { Catalog } from './catalog';
import type { IndexedDocument } from './document';
import type { UserDataByPath } from './user-data';
import { KEPT_ORDERS, type KeptOrder, type SortPref } from './order';

type Documents = readonly IndexedDocument[];

const CATEGORIES_BY_NAME = [...CATEGORIES].sort((a, b) => (CATEGORY_NAMES[a] < CATEGORY_NAMES[b] ? -1 : 1));

/** Reverses the order, while documents that tie stay in order of name. */
function descending(ascending: Documents, key: KeptOrder): Documents {
  const { field } = KEPT_ORDERS[key];
  const result: IndexedDocument[] = new Array(ascending.length);
  let filled = 0;
  for (let end = ascending.length; end > 0;) {
    let start = end - 1;
    const value = ascending[start]![field];
    while (start > 0 && ascending[start - 1]![field] === value) start -= 1;
    for (let at = start; at < end; at += 1) result[filled++] = ascending[at]!;
    end = start;
  }
  return result;
}

function byType(byName: Documents, sign: number): Documents {
  const groups = Object.fromEntries(CATEGORIES.map((category) => [category, [] as IndexedDocument[]]));
  for (let at = 0; at < byName.length; at += 1) groups[byName[at]!.category]!.push(byName[at]!);
  const inOrder = CATEGORIES_BY_NAME.map((category) => groups[category]!);
  return ([] as IndexedDocument[]).concat(...(sign > 0 ? inOrder : inOrder.reverse()));
}

function byAccess(byName: Documents, userData: UserDataByPath, sign: number): Documents {
  const accessedAt = (document: IndexedDocument) => userData.get(document.path)!.accessedAt!;
  const opened: IndexedDocument[] = [];
  const neverOpened: IndexedDocument[] = [];
  for (let at = 0; at < byName.length; at += 1) {
    const document = byName[at]!;
    (userData.get(document.path)?.accessedAt == null ? neverOpened : opened).push(document);
  }
  opened.sort((a, b) => sign * (accessedAt(a) - accessedAt(b)) || KEPT_ORDERS.name.compare(a, b));
  return opened.concat(neverOpened);
}

/** Every listed document in the chosen order. `userData` matters only to the order by access. */
export function sortedList(
  { orders }: Catalog,
  userData: UserDataByPath,
  { key, direction }: SortPref,
): Documents {
  const sign = direction === 'asc' ? 1 : -1;
  if (key === 'type') return byType(orders.name, sign);
  if (key === 'accessed') return byAccess(orders.name, userData, sign);
  return sign > 0 ? orders[key] : descending(orders[key], key);
}
