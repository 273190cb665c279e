import { useEffect, useState } from 'react';

import { searchDocument, type SearchRequest, type SearchState } from '@/lib/find/search-document';
import { messageOf } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';

import type { FindSource } from './use-find';

interface Search {
  source: FindSource;
  request: SearchRequest;
  state?: SearchState;
  /** Why the search stopped short. */
  problem?: string;
  /** The match that the user stepped to. A new object for each step, since a lone match is gone to again. */
  step?: { index: number };
}

/** Runs one request over a viewer's document, and has the viewer show the current match. */
export function useSearch(source: FindSource | undefined, request: SearchRequest | undefined) {
  const [latest, setLatest] = useState<Search>();
  const search = latest?.source === source && latest?.request === request ? latest : undefined;

  useEffect(() => {
    if (!source || !request) return;
    const controller = new AbortController();
    const pacer = new Pacer(controller.signal);
    const update = (changes: Partial<Search>) =>
      setLatest((now) => ({
        ...(now?.source === source && now.request === request ? now : { source, request }),
        ...changes,
      }));
    searchDocument(
      source.passages({ pacer }),
      request,
      pacer,
      (state) => controller.signal.aborted || update({ state }),
    ).catch((error: unknown) => controller.signal.aborted || update({ problem: messageOf(error) }));
    return () => controller.abort();
  }, [source, request]);

  const { state, step, problem } = search ?? {};
  const index = step?.index ?? state?.first;
  const current = index === undefined ? undefined : state?.matches[index];
  useEffect(() => {
    if (current) source?.goTo(current);
  }, [source, current, step]);

  function stepBy(steps: number) {
    if (!state || index === undefined) return;
    const count = state.matches.length;
    const wanted = index + steps;
    // The ends join only once the last match is known.
    if (!state.isDone && !problem && (wanted < 0 || wanted >= count)) return;
    setLatest((now) => now && { ...now, step: { index: (wanted + count) % count } });
  }

  return { state, problem, index, current, stepBy };
}

export type SearchProgress = ReturnType<typeof useSearch>;
