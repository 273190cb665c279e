import type { IndexedDocument } from '@/lib/catalog/document';
import type { DocumentIndex } from '@/lib/catalog/document-index';
import { covers } from '@/lib/catalog/scope';
import { nameMatches } from '@/lib/catalog/search';
import type { CacheDatabase } from '@/lib/database/cache-database';
import { placeholders } from '@/lib/database/database';
import type { Place } from '@/lib/extract/passage';
import type { Pacer } from '@/lib/utils/pacer';

import { decodeChunk } from './chunk-codec';
import { createMatcher } from './match';
import { parseQuery } from './query';
import { rankDocuments } from './rank';
import { CHUNKS_PER_TEXT, TITLE_CHUNK } from './schema';
import { searchablePath } from './searchable-path';
import { bestSnippet, type Snippet } from './snippet';

/** A document that holds every typed word. */
export interface Hit {
  document: IndexedDocument;
  chunkId: number | null;
}

export interface TextMatch {
  document: IndexedDocument;
  /** Null if the words are only in the names of the file and its folders, which the snippet then shows. */
  place: Place | null;
  snippet: Snippet;
}

export interface Search {
  database: CacheDatabase;
  index: DocumentIndex;
  query: string;
  pacer: Pacer;
}

/** The listed documents that match, best first. One that matches by its name alone is left to the name search. */
export async function findHits({ database, index, query, pacer }: Search): Promise<Hit[]> {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];
  const pages = await rankDocuments(database, terms);
  pacer.resetTimer();
  const { scope, byPath } = index;
  const hits: Hit[] = [];
  for (const page of pages) {
    await pacer.each(page, ([path, modifiedAt, chunkId]) => {
      const document = byPath.get(path);
      // The index may not have caught up with an edit, a deletion or an exclusion.
      if (document?.modifiedAt !== modifiedAt || !covers(scope, path)) return;
      if (chunkId !== null || !nameMatches(document.name, query)) hits.push({ document, chunkId });
    });
  }
  return hits;
}

/** The title usually opens the text too, and there it has its context and its place. */
const chunksToTry = (id: number | null) =>
  id === null ? [] : id % CHUNKS_PER_TEXT === TITLE_CHUNK ? [id + 1, id] : [id];

/** Gives each hit its snippet and place. For a screenful at a time. */
export async function describeHits(
  { database, index, query, pacer }: Search,
  hits: readonly Hit[],
): Promise<TextMatch[]> {
  const terms = parseQuery(query);
  const ids = hits.flatMap(({ chunkId }) => chunksToTry(chunkId));
  const rows = await database.query<{ id: number; data: Uint8Array }>(
    `SELECT id, data FROM chunks WHERE id IN ${placeholders(ids)}`,
    ids,
  );
  pacer.resetTimer();
  const matches: TextMatch[] = [];
  for (const { document, chunkId } of hits) {
    await pacer.yieldIfDue();
    const stored = chunksToTry(chunkId).flatMap((wanted) => rows.filter(({ id }) => id === wanted));
    // Inside the connection, so that a corrupt chunk resets the database.
    const passages = await database.withConnection(async () =>
      stored.flatMap(({ data }) => decodeChunk(data)),
    );
    const inText = bestSnippet(passages, terms);
    const path = searchablePath(index.scope.volumes, document.path);
    matches.push({
      document,
      ...(inText ?? { place: null, snippet: { text: path, spans: createMatcher(query).spansIn(path) } }),
    });
  }
  return matches;
}
