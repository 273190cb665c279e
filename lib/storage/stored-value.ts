import * as v from 'valibot';

import type { KeyValueStore, Pair } from './key-value-store';

/** Written with every stored value. A change of format raises it and brings a migration. */
export const FORMAT_VERSION = 1;

/** A small value under one key. Its schema gives its type and, through fallbacks, its defaults. */
export interface StoredValue<T> {
  /** Null if it was never written, can't be read or is not valid. */
  read(store: KeyValueStore): Promise<T | null>;
  /** Throws if the text is not valid. */
  decode(text: string): T;
  encode(value: T): Pair;
}

export function storedValue<T>(key: string, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  const envelope = v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() });
  const decode = (text: string) => v.parse(schema, v.parse(envelope, JSON.parse(text)).data);
  return {
    decode,
    encode: (data) => [key, JSON.stringify({ version: FORMAT_VERSION, data })],
    async read(store) {
      try {
        const [text] = await store.getMany([key]);
        return text ? decode(text) : null;
      } catch {
        return null;
      }
    },
  };
}
