import type { IndexedDocument } from './document';
import { fold } from './fold';
import { firstBit, initialBits, letterBits, SEPARATORS, startsWord, withoutSeparators } from './letters';

type Documents = readonly IndexedDocument[];

const WHOLE_NAME = 0;
const START_OF_NAME = 1;
const START_OF_WORD = 2;
const INSIDE_WORD = 3;
/** The name has other separators than the query: "tax_2023" or "taxreturn" for "Tax Return 2023". */
const LOOSE_START_OF_NAME = 4;
const LOOSE = 5;
const NO_MATCH = 6;

const LONGEST_EXTENSION = '.docx'.length;

/** Separators inside a typed word. A dot counts only between words, and not in "v1.2" or "a.c". */
const INNER_SEPARATORS = /[_-]+|(?<=\p{L}{2})\.(?=.{2})|(?<=\d)\.(?=\p{L}{2})/u;

interface Query {
  /** As typed, between spaces. */
  words: string[];
  /** The words, split at their separators. */
  parts: string[];
  /** With one separator between words, whichever the name uses. */
  length: number;
}

/** The longest is the least likely to be found, so it rules a name out soonest. */
const longestFirst = (words: string[]) =>
  [...new Set(words)].filter((word) => word !== '').sort((a, b) => b.length - a.length);

function parseQuery(text: string): Query {
  const words = longestFirst(fold(text).split(/\s+/));
  const parts = words.flatMap((word) =>
    withoutSeparators(word) === '' ? word : word.split(INNER_SEPARATORS),
  );
  return { words, parts: longestFirst(parts), length: words.join(' ').length };
}

/** The first place where `word` starts a word, or else its first place. -1 if it has none. */
function bestIndexOf(folded: string, word: string): number {
  const first = folded.indexOf(word);
  for (let at = first; at >= 0; at = folded.indexOf(word, at + 1)) if (startsWord(folded, at)) return at;
  return first;
}

/** Where `part` is in the name: as it is, or from the start of a word and across separators. */
function spanOf(folded: string, part: string): { start: number; end: number } | null {
  const index = bestIndexOf(folded, part);
  if (index >= 0) return { start: index, end: index + part.length };
  const initial = part[0]!;
  for (let start = folded.indexOf(initial); start >= 0; start = folded.indexOf(initial, start + 1)) {
    let matched = 1;
    let end = start + 1;
    for (; matched < part.length && end < folded.length; end += 1) {
      if (folded[end] === part[matched]) matched += 1;
      else if (!SEPARATORS.includes(folded[end]!)) break;
    }
    if (matched === part.length && startsWord(folded, start)) return { start, end };
  }
  return null;
}

function exactRank({ folded, ext }: IndexedDocument, { words, length }: Query): number {
  let startsName = false;
  let isInsideWord = false;
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index]!;
    const first = folded.indexOf(word);
    if (first < 0) return NO_MATCH;
    if (first === 0) startsName = true;
    else if (!startsWord(folded, first) && !startsWord(folded, bestIndexOf(folded, word)))
      isInsideWord = true;
  }
  if (isInsideWord) return INSIDE_WORD;
  if (!startsName) return START_OF_WORD;
  return length === folded.length || length === folded.length - ext.length - 1 ? WHOLE_NAME : START_OF_NAME;
}

function looseRank(folded: string, { parts }: Query): number {
  let rank = LOOSE;
  for (let index = 0; index < parts.length; index += 1) {
    const span = spanOf(folded, parts[index]!);
    if (!span) return NO_MATCH;
    if (span.start === 0) rank = LOOSE_START_OF_NAME;
  }
  return rank;
}

/** Once enough are found, only a name that could rank higher is still read. */
function findMatches(documents: Documents, text: string, limit: number, isRanked: boolean): Documents {
  const query = parseQuery(text);
  const { words, parts } = query;
  if (words.length === 0) return documents;
  const joinedParts = parts.map(withoutSeparators);
  const [longest = '', second = ''] = joinedParts;
  const letters = letterBits(joinedParts.join(''));
  const initials = words.reduce((bits, word) => bits | initialBits(word[0]!), 0);
  const firsts = words.reduce((bits, word) => bits | firstBit(word), 0);
  const longestWholeName = query.length + LONGEST_EXTENSION;

  const ranks = Array.from({ length: NO_MATCH }, (): IndexedDocument[] => []);
  let worstWanted = LOOSE;
  let wantedCount = 0;
  for (let at = 0, end = documents.length; at < end; at += 1) {
    const document = documents[at]!;
    if ((document.letters & letters) !== letters) continue;
    if (worstWanted < INSIDE_WORD) {
      if ((document.initials & initials) !== initials) continue;
      if (worstWanted < START_OF_WORD && (document.first & firsts) === 0) continue;
      if (worstWanted < START_OF_NAME && document.folded.length > longestWholeName) continue;
    } else if (worstWanted > INSIDE_WORD) {
      if (document.compactName.indexOf(longest) < 0 || document.compactName.indexOf(second) < 0) continue;
    }
    let rank = exactRank(document, query);
    if (rank === NO_MATCH && worstWanted > INSIDE_WORD) rank = looseRank(document.folded, query);
    if (rank > worstWanted) continue;
    ranks[isRanked ? rank : WHOLE_NAME]!.push(document);
    wantedCount += 1;
    while (worstWanted >= WHOLE_NAME && wantedCount >= limit) wantedCount -= ranks[worstWanted--]!.length;
    if (worstWanted < WHOLE_NAME) break;
  }
  return ([] as IndexedDocument[]).concat(...ranks).slice(0, limit);
}

/** The first `limit` documents whose names hold every word: best matches first, and otherwise in the order given. */
export const search = (documents: Documents, query: string, limit = Infinity) =>
  findMatches(documents, query, limit, true);

/** The same matches as `search`, in the order given. */
export const filterByName = (documents: Documents, query: string, limit = Infinity) =>
  findMatches(documents, query, limit, false);

export interface NamePart {
  text: string;
  isMatch: boolean;
}

/** `name` cut into the parts that match the query and the parts between them. */
export function highlight(name: string, query: string): NamePart[] {
  const { words, parts: queryParts } = parseQuery(query);
  if (words.length === 0) return [{ text: name, isMatch: false }];
  const folded = fold(name);
  const isExact = words.every((word) => folded.includes(word));
  const spans = (isExact ? words : queryParts).flatMap((part) => spanOf(folded, part) ?? []);

  const parts: NamePart[] = [];
  let from = 0;
  for (const character of name) {
    const to = from + fold(character).length;
    const last = parts[parts.length - 1];
    const isMatch = spans.some(({ start, end }) => start < to && from < end);
    // An accent folds to nothing, and stays with its letter.
    if (last && (last.isMatch === isMatch || to === from)) last.text += character;
    else parts.push({ text: character, isMatch });
    from = to;
  }
  return parts;
}

/** For the few names that are not in the index. */
export const nameMatches = (name: string, query: string) =>
  looseRank(fold(name), parseQuery(query)) !== NO_MATCH;
