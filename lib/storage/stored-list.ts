import * as v from 'valibot';

import type { Pacer } from '@/lib/utils/pacer';

import type { KeyValueStore, Pair } from './key-value-store';
import { storedValue } from './stored-value';

/** Android writes a value of over 2 MB and then can never read it. A character takes up to 3 bytes. */
const MAX_SLICE_CHARACTERS = 600_000;
/** Few enough to parse within a frame or two. */
const SLICE_ITEMS = 1000;

/** `absent`: never written. `damaged`: some of it was not valid. `unreadable`: the store failed. */
export type ListCondition = 'whole' | 'absent' | 'damaged' | 'unreadable';

/** One JSON array of any length, kept as slices under "key/0", "key/1"…, with their count under "key". */
export class StoredList<T> {
  private readonly key: string;
  private readonly itemSchema: v.GenericSchema<unknown, T>;
  private readonly head;
  private slicesInStore = 0;

  constructor(key: string, itemSchema: v.GenericSchema<unknown, T>) {
    this.key = key;
    this.itemSchema = itemSchema;
    this.head = storedValue(
      key,
      v.object({ slices: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1e5)) }),
    );
  }

  private sliceKeys(from: number, to: number): string[] {
    return Array.from({ length: Math.max(0, to - from) }, (_, at) => `${this.key}/${from + at}`);
  }

  /** Hands over each slice's valid items as it is read, so that damage costs only the items that it hit. */
  async read(store: KeyValueStore, onItems: (items: T[]) => Promise<void> | void): Promise<ListCondition> {
    let condition: ListCondition = 'whole';
    const readKey = async <R>(key: string, decode: (text: string) => R): Promise<R | null | undefined> => {
      const texts = await store.getMany([key]).catch(() => null);
      if (!texts) condition = 'unreadable';
      try {
        return texts?.[0] == null ? undefined : decode(texts[0]);
      } catch {
        return null;
      }
    };
    const noteDamage = () => (condition = condition === 'whole' ? 'damaged' : condition);

    const head = await readKey(this.key, this.head.decode);
    if (head === undefined) return condition === 'whole' ? 'absent' : condition;
    if (head === null) noteDamage();

    // Without their count, the slices are read until one is missing.
    for (let slice = 0; !head || slice < head.slices; slice += 1) {
      const items = await readKey(`${this.key}/${slice}`, (text): unknown => JSON.parse(text));
      if (items === undefined && !head) break;
      this.slicesInStore = slice + 1;
      const valid = Array.isArray(items)
        ? items.filter((item): item is T => v.is(this.itemSchema, item))
        : [];
      if (!Array.isArray(items) || valid.length < items.length) noteDamage();
      await onItems(valid);
    }
    return condition;
  }

  /** The pairs to set, and a step to run once they are set, which frees the slices no longer needed. */
  async encode<S>(items: readonly S[], toStored: (item: S) => T, pacer: Pacer) {
    const slices: string[] = [];
    for (let start = 0; start < items.length; start += SLICE_ITEMS) {
      slices.push(...toSlices(items.slice(start, start + SLICE_ITEMS).map(toStored)));
      await pacer.yieldIfDue();
    }
    const keys = this.sliceKeys(0, slices.length);
    const pairs = [
      this.head.encode({ slices: slices.length }),
      ...keys.map((key, at): Pair => [key, slices[at]!]),
    ];
    const tidy = async (store: KeyValueStore) => {
      const spare = this.sliceKeys(slices.length, this.slicesInStore);
      this.slicesInStore = slices.length;
      if (spare.length > 0) await store.removeMany(spare).catch(() => undefined);
    };
    return { pairs, tidy };
  }
}

function toSlices(items: unknown[]): string[] {
  const text = JSON.stringify(items);
  if (text.length <= MAX_SLICE_CHARACTERS || items.length === 1) return [text];
  const half = items.length >> 1;
  return [...toSlices(items.slice(0, half)), ...toSlices(items.slice(half))];
}
