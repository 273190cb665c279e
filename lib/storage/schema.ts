// Every stored key. To change a format, add a migration to its key. docs/development/stored-data.md has the rules.
import * as v from 'valibot';

import { TEXT_SIZES } from '@/constants/text-limits';
import { isDocumentName, type StoredDocument } from '@/lib/catalog/document';
import { SORT_KEYS } from '@/lib/catalog/order';
import type { UserData } from '@/lib/catalog/user-data';
import { ALL_CONTENTS } from '@/lib/formats/content';

import { recheckTextExports } from './migrations';
import { storedValue, type KeySchema } from './stored-value';

export type StoredType<K extends keyof typeof STORED> = v.InferOutput<(typeof STORED)[K]['schema']>;

const paths = v.array(v.string());
const fileFields = { path: v.string(), sizeBytes: v.number(), modifiedAt: v.number() };

const sort = v.object({ key: v.picklist(SORT_KEYS), direction: v.picklist(['asc', 'desc']) });

const settings = v.object({
  showHidden: v.fallback(v.boolean(), false),
  sort: v.fallback(sort, { key: 'modified', direction: 'desc' }),
  /** A sort chosen in Limited mode. */
  recentSort: v.fallback(v.optional(sort), undefined),
  /** `denied` shows the gate. `limited` means that the user went on without all-files access. */
  permission: v.fallback(v.picklist(['granted', 'limited', 'denied']), 'denied'),
  excludedFolders: v.fallback(paths, []),
  /** Whether the text of documents is indexed. */
  searchInside: v.fallback(v.boolean(), true),
});

const scanHistory = v.object({
  /** Rises with each scan that finds a new or changed file. */
  generation: v.number(),
  lastScanAt: v.nullable(v.number()),
  /** The volumes that were mounted at the last look. */
  mounted: paths,
  /** Where the index is known to have been complete, so that a file found there later is truly new. */
  covered: v.nullable(v.object({ volumes: paths, showHidden: v.boolean(), skipped: paths, unread: paths })),
  /** What the stored folder times are valid for. */
  snapshot: v.optional(
    v.object({
      scope: v.string(),
      /** When the scan that read them began. */
      takenAt: v.number(),
      /** When the last scan began that did not rely on them. */
      walkedAt: v.number(),
    }),
  ),
});

const documents: KeySchema<StoredDocument> = {
  key: 'index',
  schema: v.object({
    ...fileFields,
    path: v.pipe(v.string(), v.check(isDocumentName)),
    content: v.nullable(v.picklist(ALL_CONTENTS)),
    foundIn: v.number(),
    addedAt: v.optional(v.number()),
    openError: v.optional(v.string()),
  }),
  migrations: [recheckTextExports],
};

const folderTimes: KeySchema<[path: string, modifiedAt: number]> = {
  key: 'folders',
  schema: v.tuple([v.string(), v.number()]),
};

const place = <K extends string, F extends v.ObjectEntries>(kind: K, fields: F) =>
  v.object({ kind: v.literal(kind), fraction: v.optional(v.number()), ...fields });

export const readingPosition = v.variant('kind', [
  place('page', { page: v.number() }),
  place('block', { block: v.number(), row: v.optional(v.number()) }),
  place('cell', { sheet: v.number(), sheetName: v.string(), row: v.number(), column: v.number() }),
  place('slide', { slide: v.number() }),
  place('offset', { offset: v.number() }),
]);

const userData: KeySchema<UserData> = {
  key: 'marks',
  schema: v.object({
    ...fileFields,
    isFavorite: v.boolean(),
    accessedAt: v.nullable(v.number()),
    pageCount: v.nullable(v.number()),
    // A bad position must not cost the star beside it.
    position: v.fallback(v.optional(readingPosition), undefined),
    encoding: v.optional(v.string()),
    contentHash: v.optional(v.string()),
    missedScans: v.optional(v.number()),
    isGone: v.boolean(),
    followsAfter: v.nullable(v.number()),
  }),
};

const signature = v.object({
  id: v.string(),
  /** SVG path data. */
  strokesSvg: v.string(),
  pngPath: v.string(),
  createdAt: v.number(),
});

const textStyle = v.object({
  fontSize: v.pipe(v.number(), v.minValue(TEXT_SIZES.min), v.maxValue(TEXT_SIZES.max)),
  isMonospaced: v.boolean(),
});

const recentOriginal = v.object({
  /** Given only if it can be read again later. */
  uri: v.optional(v.string()),
  sizeBytes: v.number(),
  modifiedAt: v.number(),
  /** For a file received without all-files access, whose original a later scan may find. */
  withoutAccess: v.optional(
    v.object({ sharedPath: v.nullable(v.string()), pickedAt: v.nullable(v.number()) }),
  ),
});

export const STORED = {
  settings: storedValue('settings', settings),
  scanHistory: storedValue('scan', scanHistory),
  signatures: storedValue('signatures', v.array(signature)),
  textStyle: storedValue('text-style', textStyle),

  // Lists, kept in slices by StoredList. The schema is that of one item.
  documents,
  folderTimes,
  userData,

  /** Kept in a file beside each Recent copy, and not in the key-value store. */
  recentOriginal: storedValue('original', recentOriginal),
};
