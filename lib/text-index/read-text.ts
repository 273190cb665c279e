import { MAX_DOCUMENT_CHARACTERS } from '@/constants/text-index-limits';
import type { DocumentProperties, Extraction, ExtractOptions } from '@/lib/extract/extraction';
import type { Passage } from '@/lib/extract/passage';
import type { Encoding } from '@/lib/formats/text/encodings';
import { raceCancellation } from '@/lib/utils/progress';

import { Chunker, type Chunk } from './chunker';
import type { ReadStatus } from './schema';
import { chooseTitle, OPENING_PASSAGES } from './title';
import type { Watchdog } from './watchdog';

export type ExtractFile = (path: string, options: ExtractOptions) => Extraction;

export interface TextSummary extends DocumentProperties {
  status: ReadStatus;
}

interface Reading {
  extract: ExtractFile;
  encoding: string | null;
  watchdog: Watchdog;
  onChunk: (chunk: Chunk) => Promise<void>;
}

/** Reads a document into chunks, as far as the limit. No password is given, so a protected file fails. */
export async function readText(
  path: string,
  { extract, encoding, watchdog, onChunk }: Reading,
): Promise<TextSummary> {
  let stated: DocumentProperties = { title: null, pageCount: null };
  const extraction = extract(path, {
    pacer: watchdog,
    encoding: encoding as Encoding | null,
    onProgress: watchdog.sawProgress,
    onProperties: (properties) => (stated = properties),
  });
  const chunker = new Chunker();
  const opening: Passage[] = [];
  let characters = 0;
  let hasWords = false;

  /** Gives whether they all had room. */
  async function emit(chunks: Chunk[]): Promise<boolean> {
    for (const chunk of chunks) {
      if (characters >= MAX_DOCUMENT_CHARACTERS) return false;
      for (const { text } of chunk) characters += text.length;
      await watchdog.yieldIfDue();
      await onChunk(chunk);
    }
    return true;
  }

  let isWhole = true;
  try {
    while (isWhole) {
      // A reader that waits for storage or for the PDF engine does not look at the watchdog itself.
      const { done, value: passages } = await raceCancellation(extraction.next(), { pacer: watchdog });
      watchdog.sawProgress();
      isWhole = await emit(done ? chunker.end() : chunker.add(passages));
      if (done) break;
      opening.push(...passages.slice(0, OPENING_PASSAGES - opening.length));
      hasWords ||= passages.some(({ text }) => /[\p{L}\p{N}]/u.test(text));
      await watchdog.yieldIfDue();
    }
  } finally {
    // Not awaited: a stalled reader never answers.
    extraction.return().catch(() => undefined);
  }

  return {
    title: chooseTitle(stated.title, opening),
    pageCount: stated.pageCount,
    status: !isWhole ? 'too-long' : hasWords ? 'searchable' : 'no-text',
  };
}
