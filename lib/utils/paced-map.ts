import type { Pacer } from './pacer';

/** As `Array.map`, but it yields to the screen as it goes. */
export async function pacedMap<Item, Result>(
  items: Iterable<Item>,
  pacer: Pacer,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await pacer.each(items, (item) => results.push(transform(item)));
  return results;
}
