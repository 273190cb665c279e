import { MATCH_CONTEXT, MAX_MATCHES_EACH_WAY } from '@/constants/find-limits';
import type { ReadingPosition } from '@/lib/catalog/user-data';
import type { Passage } from '@/lib/extract/passage';
import { mergeSpans, type Span, termFinder } from '@/lib/text-index/match';
import { parseQuery, phraseOf } from '@/lib/text-index/query';
import type { Pacer } from '@/lib/utils/pacer';

import { comparePlaces } from './places';

/** In reading order: one by one, or in batches as lib/extract gives them. */
export type Passages<P extends Passage = Passage> = Iterable<P> | AsyncIterable<readonly P[]>;

/** `start` and `end` are positions in the passage's text. */
export interface Match<P extends Passage = Passage> extends Span {
  /** Without its text, so that a search of a long file does not keep the file in memory. */
  passage: Omit<P, 'text'>;
  place: P['place'];
  /** How many tabs precede the match in its passage: the column of a sheet's or a table's row. */
  tabsBefore: number;
  /** The matched text, and its line on each side. */
  line: { before: string; text: string; after: string };
}

export interface SearchRequest {
  query: string;
  /** The first match from here on becomes the current one. */
  from?: ReadingPosition;
  /** The index found the words at `from`, where they may stand apart and some may be missing. */
  isIndexResult?: boolean;
}

export interface SearchState {
  /** `words` when the typed words do not stand side by side, and each is a match by itself. */
  mode: 'phrase' | 'words';
  matches: readonly Match[];
  /** How many matches precede the first one kept. */
  skipped: number;
  /** Matches follow the last one kept. */
  hasMore: boolean;
  /** The match to show first, as an index into `matches`. Once given, it and `mode` do not change. */
  first: number | undefined;
  hasText: boolean;
  isDone: boolean;
}

const REPORT_EVERY_MS = 150;

function lineAround(text: string, { start, end }: Span): Match['line'] {
  const before = text.slice(Math.max(0, start - MATCH_CONTEXT.before), start);
  const lineStart = before.lastIndexOf('\n') + 1;
  const isCut = lineStart === 0 && start > before.length;
  return {
    before: isCut ? `…${before.slice(before.indexOf(' ') + 1)}` : before.slice(lineStart),
    text: text.slice(start, end).replace(/\s+/g, ' '),
    after: text.slice(end, end + MATCH_CONTEXT.after).split('\n', 1)[0]!,
  };
}

/** The matches of one mode, around the place where the search starts. */
class MatchList {
  readonly matches: Match[] = [];
  skipped = 0;
  hasMore = false;
  /** The first match at the starting place, and the first at or after it. */
  at: number | undefined;
  next: number | undefined;
  private readonly from: ReadingPosition | undefined;

  constructor(from: ReadingPosition | undefined) {
    this.from = from;
  }

  add({ text, ...passage }: Passage, spans: readonly Span[]): void {
    const { from, matches } = this;
    const order = from ? comparePlaces(passage.place, from) : 0;
    // A text file's passage is many screens long, so the position inside it counts.
    const passed = from?.kind === 'offset' ? Math.floor((from.fraction ?? 0) * text.length) : 0;
    let tabsBefore = 0;
    let nextTab = text.indexOf('\t');
    for (const span of spans) {
      if (this.next === undefined && matches.length >= 2 * MAX_MATCHES_EACH_WAY)
        this.skipped += matches.splice(0, MAX_MATCHES_EACH_WAY).length;
      this.hasMore = matches.length - (this.next ?? matches.length) >= MAX_MATCHES_EACH_WAY;
      if (this.hasMore) return;
      if (order === 0 && span.start >= passed) this.at ??= matches.length;
      if (order > 0 || this.at !== undefined) this.next ??= matches.length;
      for (; nextTab >= 0 && nextTab < span.start; nextTab = text.indexOf('\t', nextTab + 1)) tabsBefore++;
      matches.push({ ...span, passage, place: passage.place, tabsBefore, line: lineAround(text, span) });
    }
  }
}

async function* batchesOf(passages: Passages): AsyncIterable<Iterable<Passage>> {
  if (Symbol.iterator in passages) yield passages;
  else yield* passages;
}

/** Finds a query by the text index's rules. `onState` is called as matches are found, and at the end. */
export async function searchDocument(
  passages: Passages,
  { query, from, isIndexResult }: SearchRequest,
  pacer: Pacer,
  onState: (state: SearchState) => void,
): Promise<void> {
  const terms = parseQuery(query);
  const phrase = phraseOf(terms);
  const lists = { phrase: new MatchList(from), words: new MatchList(from) };
  const unseen = new Set(terms);
  let landing: Pick<SearchState, 'mode' | 'first'> | undefined;
  let hasText = false;
  let reportedAt = Date.now();

  function landOnPhrase(): typeof landing {
    const first = isIndexResult ? lists.phrase.at : lists.phrase.next;
    return first === undefined ? undefined : { mode: 'phrase', first };
  }

  /** Once the result's place has gone by without the phrase. A long word tells more than "a" or "the". */
  function landOnWords(): typeof landing {
    const { at, matches } = lists.words;
    if (!isIndexResult || at === undefined) return;
    let first = at;
    for (
      let index = at;
      matches[index] && comparePlaces(matches[index]!.place, matches[at]!.place) === 0;
      index++
    )
      if (matches[index]!.line.text.length > matches[first]!.line.text.length) first = index;
    return { mode: 'words', first };
  }

  function landAnywhere(): typeof landing {
    const mode = lists.phrase.matches.length > 0 ? 'phrase' : 'words';
    if (lists[mode].matches.length === 0 || (mode === 'words' && unseen.size > 0 && !isIndexResult)) return;
    return { mode, first: lists[mode].next ?? 0 };
  }

  function report(isDone: boolean): void {
    const { mode, first } = landing ?? { mode: 'phrase', first: undefined };
    const { matches, skipped, hasMore } = lists[mode];
    reportedAt = Date.now();
    onState({ mode, first, matches: [...matches], skipped, hasMore, hasText, isDone });
  }

  search: for await (const batch of batchesOf(passages)) {
    for (const passage of batch) {
      if (pacer.due) {
        if (Date.now() - reportedAt >= REPORT_EVERY_MS) report(false);
        await pacer.yieldIfDue();
      }
      if (!landing && from && comparePlaces(passage.place, from) !== 0 && (landing = landOnWords()))
        report(false);
      hasText ||= /\S/.test(passage.text);
      const spansOf = termFinder(passage.text);
      const found = terms.map(spansOf);
      if (found.every((spans) => spans.length === 0)) continue;
      found.forEach((spans, index) => spans.length > 0 && unseen.delete(terms[index]!));
      // A lone amount has several spellings, and a phrase only the typed one.
      lists.phrase.add(passage, terms.length === 1 ? found[0]! : spansOf(phrase));
      if (terms.length > 1 && landing?.mode !== 'phrase') lists.words.add(passage, mergeSpans(found.flat()));
      if (!landing && (landing = landOnPhrase())) report(false);
      if (landing && lists[landing.mode].hasMore) break search;
    }
  }
  landing ??= landOnWords() ?? landAnywhere();
  report(true);
}
