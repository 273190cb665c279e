import { useState } from 'react';
import * as v from 'valibot';

import { useRouteParam } from '@/hooks/use-route-param';
import type { SearchRequest } from '@/lib/find/search-document';
import { readingPosition } from '@/lib/storage/schema';

const placeParam = v.fallback(v.optional(v.pipe(v.string(), v.parseJson(), readingPosition)), undefined);

/** The place and the words that `openFile` was given. */
export function useSearchResult() {
  const [place, query] = [useRouteParam('place'), useRouteParam('query')];
  const [result] = useState(() => {
    const from = v.parse(placeParam, place);
    const request: SearchRequest | undefined = query ? { query, from, isIndexResult: true } : undefined;
    return { place: from, request };
  });
  return result;
}
