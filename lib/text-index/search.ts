import type { IndexedDocument } from '@/lib/catalog/document';
import type { DocumentIndex } from '@/lib/catalog/document-index';
import { covers } from '@/lib/catalog/scope';
import { nameMatches } from '@/lib/catalog/search';
import type { CacheDatabase } from '@/lib/database/cache-database';
import { placeholders } from '@/lib/database/database';
import type { Place } from '@/lib/extract/passage';
import type { Pacer } from '@/lib/utils/pacer';

import { decodeChunk } from './chunk-codec';
import { readFacts } from './facts';
import { createMatcher } from './match';
import { parseQuery } from './query';
import { rankDocuments } from './rank';
import { searchablePath } from './searchable-path';
import { bestSnippet, type Snippet } from './snippet';

/** A document that holds every typed word. */
export interface Hit {
  document: IndexedDocument;
  chunkId: number | null;
}

export interface TextMatch {
  document: IndexedDocument;
  /** Null if the words are only in the title and the path, one of which the snippet then shows. */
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

async function labelSnippet({ database, index, query }: Search, document: IndexedDocument): Promise<Snippet> {
  const [facts] = await readFacts(database, [document]);
  const marked = (text: string) => ({ text, spans: createMatcher(query).spansIn(text) });
  const title = marked(facts?.title ?? '');
  return title.spans.length > 0 ? title : marked(searchablePath(index.scope.volumes, document.path));
}

/** Gives each hit its snippet and place. For a screenful at a time. */
export async function describeHits(search: Search, hits: readonly Hit[]): Promise<TextMatch[]> {
  const { database, query, pacer } = search;
  const terms = parseQuery(query);
  const ids = hits.map(({ chunkId }) => chunkId);
  const rows = await database.query<{ id: number; data: Uint8Array }>(
    `SELECT id, data FROM chunk_data WHERE id IN ${placeholders(ids)}`,
    ids,
  );
  pacer.resetTimer();
  const matches: TextMatch[] = [];
  for (const { document, chunkId } of hits) {
    await pacer.yieldIfDue();
    const row = rows.find(({ id }) => id === chunkId);
    // Inside the connection, so that a corrupt chunk resets the database.
    const inText =
      row && bestSnippet(await database.withConnection(async () => decodeChunk(row.data)), terms);
    matches.push({ document, ...(inText ?? { place: null, snippet: await labelSnippet(search, document) }) });
  }
  return matches;
}
