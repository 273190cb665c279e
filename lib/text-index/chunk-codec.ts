// What is stored for a chunk: its text, for snippets and for erasing it, and the tokens that FTS5 indexes.
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { deflateSync, inflateSync } from 'fflate';

import { corruptValue } from '@/lib/database/cache-database';
import type { Place } from '@/lib/extract/passage';

import type { Chunk } from './chunker';
import { shortPrefixes, tokenizeEach } from './tokenize';

type Fields = Record<string, string | number | null | undefined>;

/** Neighbouring passages differ in a field or two, and a place can be longer than its text. */
function changedFields(before: Fields, place: Fields): Fields {
  const changed: Fields = {};
  for (const name in before) if (place[name] === undefined) changed[name] = null;
  for (const name in place) if (place[name] !== before[name]) changed[name] = place[name];
  return changed;
}

export function encodeChunk(chunk: Chunk): Uint8Array {
  const places = chunk.map(({ place }, at) => changedFields(chunk[at - 1]?.place ?? {}, place));
  const json = JSON.stringify([chunk.map(({ text }) => text), places]);
  return deflateSync(utf8fromStringLoose(json), { level: 1 });
}

export function decodeChunk(data: Uint8Array): Chunk {
  try {
    const [texts, places] = JSON.parse(utf8toStringLoose(inflateSync(data))) as [string[], Fields[]];
    let place: Fields = {};
    return texts.map((text, at) => {
      place = { ...place, ...places[at] };
      for (const name in place) if (place[name] === null) delete place[name];
      return { text, place: place as Place };
    });
  } catch (error) {
    throw corruptValue(error);
  }
}

export interface ChunkTokens {
  words: string;
  prefixes: string;
}

export function tokensOf(chunk: Chunk): ChunkTokens {
  const words = tokenizeEach(chunk.map(({ text }) => text));
  return { words, prefixes: shortPrefixes(words) };
}
