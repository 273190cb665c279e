import type { Pacer } from '@/lib/utils/pacer';

type Compare<T> = (a: T, b: T) => number;

/** Few enough to sort or merge in a few milliseconds. */
const ITEMS_PER_STEP = 1024;

/** Where `item` belongs in `sorted`, at or after `from`. Takes time logarithmic in the distance. */
function placeOf<T>(item: T, sorted: readonly T[], from: number, compare: Compare<T>): number {
  let low = from;
  let high = from;
  for (let step = 1; high < sorted.length && compare(sorted[high]!, item) < 0; step *= 2) {
    low = high + 1;
    high += step;
  }
  if (high > sorted.length) high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compare(sorted[middle]!, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function mergeStep<T>(
  merged: T[],
  base: readonly T[],
  from: number,
  extra: readonly T[],
  compare: Compare<T>,
) {
  let next = from;
  for (let at = 0; at < extra.length; at += 1) {
    const item = extra[at]!;
    for (const place = placeOf(item, base, next, compare); next < place; next += 1) merged.push(base[next]!);
    merged.push(item);
  }
  return next;
}

export async function mergePaced<T>(
  base: readonly T[],
  extra: readonly T[],
  compare: Compare<T>,
  pacer: Pacer,
) {
  const merged: T[] = [];
  let next = 0;
  for (let start = 0; start < extra.length; start += ITEMS_PER_STEP) {
    next = mergeStep(merged, base, next, extra.slice(start, start + ITEMS_PER_STEP), compare);
    if (pacer.due) await pacer.yieldIfDue();
  }
  return merged.concat(base.slice(next));
}

/** A sorted copy, made without holding the thread. */
export async function sortPaced<T>(items: readonly T[], compare: Compare<T>, pacer: Pacer): Promise<T[]> {
  if (pacer.due) await pacer.yieldIfDue();
  if (items.length <= ITEMS_PER_STEP) return items.slice().sort(compare);
  const half = items.length >> 1;
  const first = await sortPaced(items.slice(0, half), compare, pacer);
  return mergePaced(first, await sortPaced(items.slice(half), compare, pacer), compare, pacer);
}
