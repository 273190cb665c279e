import { type ReactNode, useEffect, useMemo, useState } from 'react';

import { FIND_DELAY_MS } from '@/constants/find-limits';
import type { ReadingPosition } from '@/lib/catalog/user-data';
import { createHighlights, NO_HIGHLIGHTS } from '@/lib/find/highlights';
import type { SearchRequest } from '@/lib/find/search-document';
import { parseQuery } from '@/lib/text-index/query';

import { FindBar } from './find-bar';
import { type FindSource, HighlightsContext, SetFindSource } from './use-find';
import { useSearch } from './use-search';

interface FindAreaProps {
  isOpen: boolean;
  onClose: () => void;
  /** The search result that the document was opened from. */
  result: SearchRequest | undefined;
  readingPosition: () => ReadingPosition | undefined;
  /** For a viewer that can't highlight. */
  showsLine: boolean;
  children: ReactNode;
}

/** A viewer, with the Find bar above it while that is open. */
export function FindArea({ isOpen, onClose, result, readingPosition, showsLine, children }: FindAreaProps) {
  const [source, setSource] = useState<FindSource>();
  const [query, setQuery] = useState(result?.query ?? '');
  const [request, setRequest] = useState(result);
  const isAsked = isOpen && request !== undefined && parseQuery(request.query).length > 0;
  const search = useSearch(source, isAsked ? request : undefined);

  const isWaiting = isOpen && query !== (request?.query ?? '');
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setRequest({ query, from: readingPosition() }), FIND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, query, readingPosition]);

  const { current } = search;
  const mode = search.state?.mode ?? 'phrase';
  const askedFor = isAsked ? request.query : undefined;
  const highlights = useMemo(
    () => (askedFor === undefined ? NO_HIGHLIGHTS : createHighlights(askedFor, mode, current)),
    [askedFor, mode, current],
  );

  function close() {
    setRequest(undefined);
    setQuery('');
    onClose();
  }

  return (
    <SetFindSource value={setSource}>
      {isOpen && (
        <FindBar
          query={query}
          onType={setQuery}
          search={isAsked ? search : undefined}
          showsLine={showsLine}
          onClose={close}
        />
      )}
      <HighlightsContext value={highlights}>{children}</HighlightsContext>
    </SetFindSource>
  );
}
