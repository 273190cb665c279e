import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { TEXT_RANGE_BYTES } from '@/constants/text-limits';
import { splitPassages } from '@/lib/formats/text/chunks';
import type { Encoding } from '@/lib/formats/text/encodings';
import type { TextFile } from '@/lib/formats/text/text-file';

export interface Passage {
  text: string;
  /** Of the range that it was read in. */
  offset: number;
}

interface Loaded {
  passages: Passage[];
  encoding: Encoding;
  /** Changes with the file and the place where reading began. */
  id: number;
}

let lastId = 0;

/** The text of a file from `start` on. It grows by one range with each `readMore`. */
export function usePassages(file: TextFile, start: number, onFailure: (error: unknown) => void) {
  const [loaded, setLoaded] = useState<Loaded | null>(null);
  const readMore = useRef(() => {});
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const next = file.readFrom(start);
    const id = ++lastId;
    let [passages, rest, offset] = [[] as Passage[], '', start];
    let isFree = true;
    let isWanted = true;

    async function readRange() {
      isFree = false;
      const { text, isLast } = await next();
      const split = splitPassages(rest + text);
      rest = split.rest;
      const texts = isLast && rest ? [...split.passages, rest] : split.passages;
      passages = passages.concat(texts.map((passage) => ({ text: passage, offset })));
      offset += TEXT_RANGE_BYTES;
      if (!isWanted) return;
      if (texts.length === 0 && !isLast) return readRange();
      setLoaded({ passages, encoding: file.encoding, id });
      isFree = !isLast;
    }

    readMore.current = () => void (isFree && readRange().catch((error: unknown) => isWanted && fail(error)));
    readMore.current();
    return () => void (isWanted = false);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [file, start]);

  return { loaded, readMore: () => readMore.current() };
}
