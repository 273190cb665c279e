import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { Passage } from '@/lib/extract/passage';
import { NO_HIGHLIGHTS } from '@/lib/find/highlights';
import type { Match, Passages } from '@/lib/find/search-document';
import type { Work } from '@/lib/utils/pacer';

/** What a viewer gives the Find bar. */
export interface FindSource {
  passages(work: Work): Passages;
  goTo(match: Match): void;
}

export const SetFindSource = createContext<(source: FindSource | undefined) => void>(() => {});
export const HighlightsContext = createContext(NO_HIGHLIGHTS);

/** For any part of a viewer that draws text. It renders again when the query or the current match changes. */
export const useHighlights = () => use(HighlightsContext);

/**
 * Makes a viewer's document searchable. Find waits while `document` is undefined, and searches again when it
 * changes. `passagesOf` is called for each query, and `goTo` whenever a match is to be shown.
 */
export function useFind<Document, P extends Passage>(
  document: Document | undefined,
  passagesOf: (document: Document, work: Work) => Passages<P>,
  goTo: (match: Match<P>) => void,
): void {
  const setSource = use(SetFindSource);
  const readPassages = useEffectEvent(passagesOf);
  const show = useEffectEvent(goTo);
  useEffect(() => {
    if (document === undefined) return;
    setSource({ passages: (work) => readPassages(document, work), goTo: (match) => show(match as Match<P>) });
    return () => setSource(undefined);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [document, setSource]);
}
