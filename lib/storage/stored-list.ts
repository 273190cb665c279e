import * as v from 'valibot';

import type { Pacer } from '@/lib/utils/pacer';

import type { KeyValueStore, Pair } from './key-value-store';
import { migrate, parseEnvelope, toPair, type KeySchema } from './stored-value';

/** Android writes a value of over 2 MB and then can never read it. A character takes up to 3 bytes. */
const MAX_SLICE_CHARACTERS = 600_000;
/** Few enough to parse within a frame or two. */
const SLICE_ITEMS = 1000;

/** `absent`: never written. `damaged`: some of it was not valid. `unreadable`: the store failed. */
export type ListCondition = 'whole' | 'absent' | 'damaged' | 'unreadable';

const headSchema = v.object({ slices: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(1e5)) });

function decodeHead(text: string) {
  const { version, data } = parseEnvelope(text);
  return { version, ...v.parse(headSchema, data) };
}

/** One JSON array of any length, kept as slices under "key/0", "key/1"…, with their count under "key". */
export class StoredList<T> {
  private readonly format: KeySchema<T>;
  private slicesInStore = 0;

  constructor(format: KeySchema<T>) {
    this.format = format;
  }

  private sliceKeys(from: number, to: number): string[] {
    return Array.from({ length: Math.max(0, to - from) }, (_, at) => `${this.format.key}/${from + at}`);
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

    const head = await readKey(this.format.key, decodeHead);
    if (head === undefined) return condition === 'whole' ? 'absent' : condition;
    if (head === null) noteDamage();

    // Without their count, the slices are read until one is missing.
    for (let slice = 0; !head || slice < head.slices; slice += 1) {
      const items = await readKey(`${this.format.key}/${slice}`, (text): unknown => JSON.parse(text));
      if (items === undefined && !head) break;
      this.slicesInStore = slice + 1;
      // With the version lost, the items are taken as they are.
      const valid = Array.isArray(items) ? this.validItems(items, head?.version ?? Infinity) : [];
      if (!Array.isArray(items) || valid.length < items.length) noteDamage();
      await onItems(valid);
    }
    return condition;
  }

  private validItems(items: unknown[], version: number): T[] {
    const { schema, migrations = [] } = this.format;
    const valid: T[] = [];
    items.forEach((item) => {
      const parsed = v.safeParse(
        schema,
        version > migrations.length ? item : migrate(this.format, version, item),
      );
      if (parsed.success) valid.push(parsed.output);
    });
    return valid;
  }

  /** The pairs to set, and a step to run once they are set, which frees the slices no longer needed. */
  async encode(items: readonly T[], pacer: Pacer, toStored = (item: T) => item) {
    const slices: string[] = [];
    for (let start = 0; start < items.length; start += SLICE_ITEMS) {
      slices.push(...toSlices(items.slice(start, start + SLICE_ITEMS).map(toStored)));
      await pacer.yieldIfDue();
    }
    const keys = this.sliceKeys(0, slices.length);
    const pairs = [
      toPair(this.format, { slices: slices.length }),
      ...keys.map((key, at): Pair => [key, slices[at]!]),
    ];
    const removeSpareSlices = async (store: KeyValueStore) => {
      const spare = this.sliceKeys(slices.length, this.slicesInStore);
      this.slicesInStore = slices.length;
      if (spare.length > 0) await store.removeMany(spare).catch(() => undefined);
    };
    return { format: this.format, pairs, removeSpareSlices };
  }
}

function toSlices(items: unknown[]): string[] {
  const text = JSON.stringify(items);
  if (text.length <= MAX_SLICE_CHARACTERS || items.length === 1) return [text];
  const half = items.length >> 1;
  return [...toSlices(items.slice(0, half)), ...toSlices(items.slice(half))];
}
