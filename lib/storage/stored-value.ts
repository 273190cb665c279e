import * as v from 'valibot';

import { refused } from '@/lib/utils/errors';

import type { KeyValueStore, Pair } from './key-value-store';

/** Turns the data of one version into that of the next. For a list it is given one item. */
export type Migration = (data: unknown) => unknown;

/** A key's format. Its version is 1, plus 1 for each migration. */
export interface KeySchema<T = unknown> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  migrations?: readonly Migration[];
}

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  data: v.optional(v.unknown()),
});

const versionOf = ({ migrations = [] }: KeySchema) => migrations.length + 1;

/** Throws if the text is not valid. */
export const parseEnvelope = (text: string) => v.parse(envelopeSchema, JSON.parse(text));

export const toPair = (format: KeySchema, data: unknown): Pair => [
  format.key,
  JSON.stringify({ version: versionOf(format), data }),
];

/** Data from a newer version is left as it is, and is used as far as it fits the schema. */
export const migrate = ({ migrations = [] }: KeySchema, version: number, data: unknown) =>
  migrations.slice(version - 1).reduce((migrated, migration) => migration(migrated), data);

function isNewer(format: KeySchema, text: string | null | undefined): boolean {
  try {
    return !!text && parseEnvelope(text).version > versionOf(format);
  } catch {
    // A damaged value has to be replaceable.
    return false;
  }
}

/** Sets `pairs` in one transaction, unless a key of `formats` can't be read or is from a newer version of the app. */
export async function writeUnlessNewer(store: KeyValueStore, formats: readonly KeySchema[], pairs: Pair[]) {
  const stored = await store.getMany(formats.map(({ key }) => key));
  if (formats.some((format, at) => isNewer(format, stored[at])))
    throw refused("Changes can't be saved, because this app's data is from a newer version. Update the app.");
  await store.setMany(pairs);
}

/** A small value under one key. Its schema gives its type and, through fallbacks, its defaults. */
export interface StoredValue<T> extends KeySchema<T> {
  /** Null if it was never written, can't be read or is not valid. */
  read(store: KeyValueStore): Promise<T | null>;
  write(store: KeyValueStore, value: T): Promise<void>;
  /** Throws if the text is not valid. */
  decode(text: string): T;
  encode(value: T): Pair;
}

export function storedValue<T>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  migrations?: readonly Migration[],
): StoredValue<T> {
  const format = { key, schema, migrations };
  const decode = (text: string) => {
    const { version, data } = parseEnvelope(text);
    return v.parse(schema, migrate(format, version, data));
  };
  /** The caller then works from defaults, which must not replace what is stored. */
  let hasFailedRead = false;
  return {
    ...format,
    decode,
    encode: (value) => toPair(format, value),
    async write(store, value) {
      if (hasFailedRead) throw refused("Changes can't be saved right now. Close the app and open it again.");
      await writeUnlessNewer(store, [format], [toPair(format, value)]);
    },
    async read(store) {
      const texts = await store.getMany([key]).catch(() => null);
      hasFailedRead = texts === null;
      try {
        return texts?.[0] ? decode(texts[0]) : null;
      } catch {
        return null;
      }
    },
  };
}
