import type { Passage, Place } from '@/lib/extract/passage';

/** One row of the index: a few pages of passages. A snippet is made from one, so it must be quick to read. */
export type Chunk = Passage[];

const CHUNK_CHARACTERS = 8000;
/** What a passage's place costs, so that a chunk of many short passages stays small too. */
const PASSAGE_OVERHEAD = 2;

/** Best first. A line end is worse than a sentence's, since a word may be broken over it. */
const CUT_POINTS = ['\n\n', '\n\r\n', '.\n', '. ', '。', '\n', ' ', '\t'];

export const isLowSurrogate = (text: string, at: number) => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/** Where to end a piece of `text` that starts at `from` and holds between `least` and `most` characters. */
function cutPoint(text: string, from: number, least: number, most: number): number {
  const window = text.slice(from + least, from + most);
  for (const point of CUT_POINTS) {
    const at = window.lastIndexOf(point);
    if (at >= 0 && window[at - 1] !== '-') return from + least + at + point.length;
  }
  return from + most - (isLowSurrogate(text, from + most) ? 1 : 0);
}

function countOf(character: string, text: string, end = text.length): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && at < end; at = text.indexOf(character, at + 1))
    count += 1;
  return count;
}

/** The place of the character at `index` of a passage. */
export function placeWithin({ text, place }: Passage, index: number): Place {
  if (place.kind === 'cell') return { ...place, column: place.column + countOf('\t', text, index) };
  if (place.kind === 'offset') return { ...place, line: (place.line ?? 1) + countOf('\n', text, index) };
  return place;
}

/** Gathers a document's passages into chunks of even size, cutting those that are too long. */
export class Chunker {
  private open: Chunk = [];
  private room = CHUNK_CHARACTERS;
  private line = 1;

  /** Gives the chunks that `passages` have filled. */
  add(passages: readonly Passage[]): Chunk[] {
    const filled: Chunk[] = [];
    for (let passage of passages) {
      if (passage.place.kind === 'offset') {
        passage = { ...passage, place: { ...passage.place, line: this.line } };
        this.line += countOf('\n', passage.text);
      }
      const { text } = passage;
      let from = 0;
      while (text.length - from > this.room) {
        if (this.room > CHUNK_CHARACTERS / 2) {
          const end = cutPoint(text, from, this.room >> 1, this.room);
          const piece = { ...passage, text: text.slice(from, end) };
          this.open.push(piece);
          passage = { ...passage, place: placeWithin(piece, end - from) };
          from = end;
        }
        filled.push(...this.end());
      }
      this.open.push(from === 0 ? passage : { ...passage, text: text.slice(from) });
      this.room -= text.length - from + PASSAGE_OVERHEAD;
    }
    return filled;
  }

  /** Gives the chunk that is not yet full, if there is one. */
  end(): Chunk[] {
    const last = this.open;
    this.open = [];
    this.room = CHUNK_CHARACTERS;
    return last.length > 0 ? [last] : [];
  }
}
