import type { Passage, Place } from '@/lib/extract/passage';

import { isLowSurrogate, placeWithin, type Chunk } from './chunker';
import { mergeSpans, termFinder, type Span } from './match';
import { phraseOf, type Term } from './query';

/** One line of a document, with the typed words marked. */
export interface Snippet {
  text: string;
  spans: Span[];
}

/** A row shows two lines, so the match must come early. */
const CHARACTERS_BEFORE = 30;
const CHARACTERS_AFTER = 110;
/** How far an edge moves to avoid cutting a word. */
const LONGEST_WORD = 15;

/** The text around `anchor`, on one line. */
function snippetAround(text: string, anchor: Span, spans: readonly Span[]): Snippet {
  let start = Math.max(0, anchor.start - CHARACTERS_BEFORE);
  let end = Math.min(text.length, Math.max(anchor.end, anchor.start + CHARACTERS_AFTER));
  if (start > 0) start += text.slice(start, Math.min(anchor.start, start + LONGEST_WORD)).search(/\s/) + 1;
  end += Math.max(
    0,
    `${text.slice(end, end + LONGEST_WORD)}${end + LONGEST_WORD >= text.length ? ' ' : ''}`.search(/\s/),
  );
  if (isLowSurrogate(text, start)) start += 1;
  if (isLowSurrogate(text, end)) end += 1;

  const oneLine = (from: number, to: number) => text.slice(from, to).replace(/\s+/g, ' ');
  const snippet: Snippet = { text: /\S/.test(text.slice(0, start)) ? '…' : '', spans: [] };
  let from = start + Math.max(0, text.slice(start, anchor.start + 1).search(/\S/));
  for (const span of mergeSpans(spans).filter((each) => each.start >= start && each.end <= end)) {
    snippet.text += oneLine(from, span.start);
    const marked = oneLine(span.start, (from = span.end));
    snippet.spans.push({ start: snippet.text.length, end: snippet.text.length + marked.length });
    snippet.text += marked;
  }
  snippet.text += oneLine(from, end).trimEnd() + (/\S/.test(text.slice(end)) ? '…' : '');
  return snippet;
}

interface Candidate {
  passage: Passage;
  anchor: Span;
  spans: Span[];
  score: number;
}

const PHRASE_SCORE = Infinity;

/** Where a passage has the words side by side or, failing that, the most letters of them within a snippet. */
function bestIn(passage: Passage, terms: readonly Term[]): Candidate | undefined {
  const find = termFinder(passage.text);
  const spansByTerm = terms.map(find);
  const spans = spansByTerm.flat();
  const [phrase] = terms.length === 1 ? spans : find(phraseOf(terms));
  if (phrase) return { passage, anchor: phrase, spans, score: PHRASE_SCORE };

  let best: Candidate | undefined;
  for (const anchor of spans.sort((a, b) => a.start - b.start)) {
    const isNear = ({ start, end }: Span) =>
      start >= anchor.start && end <= Math.max(anchor.end, anchor.start + CHARACTERS_AFTER);
    const score = terms.reduce(
      (sum, { spellings }, at) => sum + (spansByTerm[at]!.some(isNear) ? spellings[0]!.length : 0),
      0,
    );
    if (!best || score > best.score) best = { passage, anchor, spans, score };
  }
  return best;
}

/** Undefined if the chunk has none of the words. */
export function bestSnippet(
  chunk: Chunk,
  terms: readonly Term[],
): { snippet: Snippet; place: Place } | undefined {
  let best: Candidate | undefined;
  for (const passage of chunk) {
    const candidate = bestIn(passage, terms);
    if (candidate && (!best || candidate.score > best.score)) best = candidate;
    if (best?.score === PHRASE_SCORE) break;
  }
  if (!best) return undefined;
  const { passage, anchor, spans } = best;
  return { snippet: snippetAround(passage.text, anchor, spans), place: placeWithin(passage, anchor.start) };
}
