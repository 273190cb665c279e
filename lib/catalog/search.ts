import type { IndexedDocument } from './document';
import { fold } from './fold';
import { firstBit, initialBits, letterBits, startsWord } from './letters';

type Documents = readonly IndexedDocument[];

const WHOLE_NAME = 0;
const START_OF_NAME = 1;
const START_OF_WORD = 2;
const INSIDE_WORD = 3;
const NO_MATCH = -1;

const LONGEST_ENDING = '.docx'.length;

/** Longest first: it is the least likely to be found, which ends a name's turn soonest. */
const wordsOf = (query: string) =>
  [...new Set(fold(query).split(/\s+/))].filter((word) => word !== '').sort((a, b) => b.length - a.length);

/** Where `word` best matches: at its first place that starts a word, or else its first place. -1 if nowhere. */
function bestPlace(folded: string, word: string): number {
  const first = folded.indexOf(word);
  for (let at = first; at >= 0; at = folded.indexOf(word, at + 1)) if (startsWord(folded, at)) return at;
  return first;
}

/** `typedLength` counts one separator between words, whichever the name uses. */
const rankAtStart = ({ folded, ext }: IndexedDocument, queryLength: number) =>
  queryLength === folded.length || queryLength === folded.length - ext.length - 1
    ? WHOLE_NAME
    : START_OF_NAME;

function rankOf(document: IndexedDocument, words: string[], queryLength: number): number {
  const { folded } = document;
  let startsName = false;
  let isInsideWord = false;
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index]!;
    const first = folded.indexOf(word);
    if (first < 0) return NO_MATCH;
    if (first === 0) startsName = true;
    else if (!startsWord(folded, first) && !startsWord(folded, bestPlace(folded, word))) isInsideWord = true;
  }
  return isInsideWord ? INSIDE_WORD : startsName ? rankAtStart(document, queryLength) : START_OF_WORD;
}

/**
 * The first `limit` documents whose names hold every typed word: best matches first, and otherwise in the
 * order given. Once enough are found, only a name that could rank higher is still read.
 */
export function search(documents: Documents, query: string, limit = Infinity): Documents {
  const words = wordsOf(query);
  if (words.length === 0) return documents;
  const queryLength = words.join(' ').length;
  const letters = letterBits(words.join(''));
  const initials = words.reduce((bits, word) => bits | initialBits(word[0]!), 0);
  const firsts = words.reduce((bits, word) => bits | firstBit(word), 0);

  const ranks: IndexedDocument[][] = [[], [], [], []];
  let worstWanted = INSIDE_WORD;
  let wantedCount = 0;
  for (let at = 0, end = documents.length; at < end; at += 1) {
    const document = documents[at]!;
    if ((document.letters & letters) !== letters) continue;
    if (worstWanted < INSIDE_WORD) {
      if ((document.initials & initials) !== initials) continue;
      if (worstWanted < START_OF_WORD && (document.first & firsts) === 0) continue;
      if (worstWanted < START_OF_NAME && document.folded.length > queryLength + LONGEST_ENDING) continue;
    }
    const rank = rankOf(document, words, queryLength);
    if (rank === NO_MATCH || rank > worstWanted) continue;
    ranks[rank]!.push(document);
    wantedCount += 1;
    while (worstWanted >= WHOLE_NAME && wantedCount >= limit) wantedCount -= ranks[worstWanted--]!.length;
  }
  return ([] as IndexedDocument[]).concat(...ranks).slice(0, limit);
}

export interface NamePart {
  text: string;
  isMatch: boolean;
}

/** `name` cut into the parts that match what was typed and the parts between them. */
export function highlight(name: string, query: string): NamePart[] {
  const words = wordsOf(query);
  if (words.length === 0) return [{ text: name, isMatch: false }];
  const folded = fold(name);
  const spans = words.map((word) => ({ start: bestPlace(folded, word), length: word.length }));

  const parts: NamePart[] = [];
  let from = 0;
  for (const character of name) {
    const to = from + fold(character).length;
    const last = parts[parts.length - 1];
    const isMatch = spans.some(({ start, length }) => start >= 0 && start < to && from < start + length);
    // An accent folds to nothing, and stays with its letter.
    if (last && (last.isMatch === isMatch || to === from)) last.text += character;
    else parts.push({ text: character, isMatch });
    from = to;
  }
  return parts;
}

/** For the few names that are not in the index. */
export const nameMatches = (name: string, query: string) =>
  wordsOf(query).every((word) => fold(name).includes(word));
