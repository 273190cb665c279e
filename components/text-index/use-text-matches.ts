import { useEffect, useMemo, useState } from 'react';

import { SNIPPETS_PER_PAGE } from '@/constants/text-index-limits';
import type { IndexedDocument } from '@/lib/catalog/document';
import { filterByName } from '@/lib/catalog/search';
import type { Hit, TextMatch } from '@/lib/text-index/search';
import { createMutex } from '@/lib/utils/mutex';
import { describeMatches, findInside } from '@/services/text-search';
import { showError } from '@/stores/notices';
import { useTextIndex } from '@/stores/text-index';

export type { TextMatch };

/** `given` is the order of the list's own documents. */
type Order = 'best' | 'given';

const NO_HITS: Hit[] = [];
const NO_MATCHES: TextMatch[] = [];

/** Quick typing must not queue a search for each letter: one that is outdated when its turn comes is dropped. */
const inTurn = createMutex();

/** A failure is shown, and counts as finding nothing. */
function whileWanted<T>(find: (signal: AbortSignal) => Promise<T[]>, onFound: (found: T[]) => void) {
  const controller = new AbortController();
  const { signal } = controller;
  void inTurn(async () => {
    if (signal.aborted) return;
    const found = await find(signal).catch((error: unknown) => {
      if (!signal.aborted) showError(error);
      return [];
    });
    if (!signal.aborted) onFound(found);
  });
  return () => controller.abort();
}

/** The hits among `documents`, without those that the name search shows. */
function hitsAmong(hits: Hit[], documents: readonly IndexedDocument[], query: string, order: Order): Hit[] {
  if (hits.length === 0) return NO_HITS;
  const byPath = new Map(hits.map((hit) => [hit.document.path, hit]));
  const listed = documents.filter(({ path }) => byPath.has(path));
  const wanted = new Set(listed.map(({ path }) => path));
  for (const { path } of filterByName(listed, query)) wanted.delete(path);
  const ordered = order === 'best' ? hits : listed.map(({ path }) => byPath.get(path)!);
  return ordered.filter(({ document }) => wanted.has(document.path));
}

/** The matches inside `documents`, a page at a time. The last ones stay while the next are found. */
export function useTextMatches(query: string, documents: readonly IndexedDocument[], order: Order = 'best') {
  const isActive = query.trim() !== '';
  const revision = useTextIndex((state) => (isActive ? state.revision : 0));

  const [found, setFound] = useState({ query: '', hits: NO_HITS });
  useEffect(() => {
    if (!isActive) return setFound({ query: '', hits: NO_HITS });
    return whileWanted(
      (signal) => findInside(query, signal),
      (hits) => setFound({ query, hits }),
    );
  }, [isActive, query, revision]);
  const hits = useMemo(() => hitsAmong(found.hits, documents, found.query, order), [found, documents, order]);

  const [extended, setExtended] = useState({ query: '', limit: SNIPPETS_PER_PAGE });
  const limit = extended.query === found.query ? extended.limit : SNIPPETS_PER_PAGE;
  const [shown, setShown] = useState({ query: '', count: 0, matches: NO_MATCHES });
  useEffect(() => {
    if (hits.length === 0) return setShown({ query: found.query, count: 0, matches: NO_MATCHES });
    return whileWanted(
      (signal) => describeOnce(found.query, hits.slice(0, limit), signal),
      (matches) => setShown({ query: found.query, count: hits.length, matches }),
    );
  }, [found.query, hits, limit]);

  const matches = isActive ? shown.matches : NO_MATCHES;
  const count = isActive ? shown.count : 0;
  return {
    matches,
    count,
    hasMore: matches.length < count,
    isSearching: isActive && shown.query !== query,
    loadMore() {
      if (matches.length === limit && limit < count)
        setExtended({ query: found.query, limit: limit + 2 * SNIPPETS_PER_PAGE });
    },
  };
}

/** So that a longer page, another sort or another chip makes only the snippets that are new. */
const described = new WeakMap<Hit, TextMatch>();

async function describeOnce(query: string, hits: Hit[], signal: AbortSignal): Promise<TextMatch[]> {
  const fresh = hits.filter((hit) => !described.has(hit));
  (await describeMatches(query, fresh, signal)).forEach((match, at) => described.set(fresh[at]!, match));
  return hits.flatMap((hit) => described.get(hit) ?? []);
}
