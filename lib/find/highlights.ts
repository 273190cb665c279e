import type { Place } from '@/lib/extract/passage';
import { createMatcher, type Span } from '@/lib/text-index/match';

import { comparePlaces } from './places';
import type { Match, SearchState } from './search-document';

export interface Mark extends Span {
  isCurrent: boolean;
}

export interface Highlights {
  current: Match | undefined;
  /**
   * The matches in a piece of text on screen, in order. To have the current one told apart, give the place of
   * the passage that the piece is part of, and the `offset` at which it starts in that passage's text.
   */
  marksIn(text: string, place?: Place, offset?: number): readonly Mark[];
}

const NO_MARKS: readonly Mark[] = [];

export const NO_HIGHLIGHTS: Highlights = { current: undefined, marksIn: () => NO_MARKS };

export function createHighlights(query: string, mode: SearchState['mode'], current?: Match): Highlights {
  const matcher = createMatcher(query);
  const spansIn = mode === 'phrase' && matcher.wordCount > 1 ? matcher.phraseSpansIn : matcher.spansIn;
  return {
    current,
    marksIn(text, place, offset = 0) {
      const marks = spansIn(text).map((span) => ({ ...span, isCurrent: false }));
      if (!current || !place || comparePlaces(place, current.place) !== 0) return marks;
      // A phrase may run on from one piece into the next.
      const start = Math.max(0, current.start - offset);
      const end = Math.min(text.length, current.end - offset);
      if (start >= end) return marks;
      return [
        ...marks.filter((mark) => mark.end <= start),
        { start, end, isCurrent: true },
        ...marks.filter((mark) => mark.start >= end),
      ];
    },
  };
}
