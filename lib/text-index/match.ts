import { parseQuery, phraseOf, type Term } from './query';
import { tokenize, type Span } from './tokenize';

export type { Span };

/** Gives a function that finds where a term occurs in `text`, in order. */
export function termFinder(text: string): (term: Term) => Span[] {
  const offsets: number[] = [];
  const tokens = tokenize(text, offsets);
  return ({ spellings, isPrefix }) => {
    const spans: Span[] = [];
    for (const spelling of spellings) {
      const wanted = isPrefix ? ` ${spelling}` : ` ${spelling} `;
      for (let at = tokens.indexOf(wanted); at >= 0; at = tokens.indexOf(wanted, at + 1 + spelling.length)) {
        // The span runs to the token's end: a highlight that stops inside a word breaks joined letters.
        spans.push({ start: offsets[at + 1]!, end: offsets[tokens.indexOf(' ', at + 1 + spelling.length)]! });
      }
    }
    return mergeSpans(spans);
  };
}

/** In order, with overlapping spans joined. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end: Math.max(end, start + 1) });
  }
  return merged;
}

/** Finds a query in any text by the index's own rules. Spans are in order and do not overlap. */
export interface Matcher {
  /** Zero for a query of spaces and punctuation, which matches nothing. */
  wordCount: number;
  /** Where any of the typed words is. */
  spansIn(text: string): Span[];
  /** Where all the typed words stand side by side. */
  phraseSpansIn(text: string): Span[];
}

export function createMatcher(query: string): Matcher {
  const terms = parseQuery(query);
  const phrase = phraseOf(terms);
  return {
    wordCount: terms.length,
    spansIn: (text) => mergeSpans(terms.flatMap(termFinder(text))),
    phraseSpansIn: (text) => (terms.length > 0 ? termFinder(text)(phrase) : []),
  };
}
