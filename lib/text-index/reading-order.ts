import type { IndexedDocument } from '@/lib/catalog/document';
import type { UserDataByPath } from '@/lib/catalog/user-data';

/** Starred documents, then those that were opened, latest first, then the rest in the order given. */
export function readingOrder(documents: IndexedDocument[], userData: UserDataByPath): IndexedDocument[] {
  const used = documents.filter(({ path }) => userData.has(path));
  used.sort((one, other) => {
    const [a, b] = [userData.get(one.path)!, userData.get(other.path)!];
    return Number(b.isFavorite) - Number(a.isFavorite) || (b.accessedAt ?? 0) - (a.accessedAt ?? 0);
  });
  return used.concat(documents.filter(({ path }) => !userData.has(path)));
}
