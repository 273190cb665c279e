import type { ByteSource } from '@/lib/files/file-system';
import type { Region } from '@/lib/formats/excel/region';
import type { Format } from '@/lib/formats/format';
import type { Encoding } from '@/lib/formats/text/encodings';
import type { OpenForRendering } from '@/lib/pdf/engine/engine';
import type { Work } from '@/lib/utils/pacer';

import type { Passage } from './passage';

export interface DocumentProperties {
  /** As the file states it, which may be "Untitled" or the name of its template. */
  title: string | null;
  /** A PDF's pages, a deck's slides, or the pages that Word last counted. */
  pageCount: number | null;
}

export interface ExtractOptions extends Work {
  password?: string;
  /** Of a text file. It is detected if absent. */
  encoding?: Encoding | null;
  /** Decides how a sheet's dates and numbers read. American if absent. */
  region?: Region;
  /** Called once, before the first passage. */
  onProperties?: (properties: DocumentProperties) => void;
  /** Adds labels that are not the document's own words, such as "[Picture]", and gives hidden columns no tab. */
  forPrinting?: boolean;
}

export interface ExtractWork extends ExtractOptions {
  openPdf: OpenForRendering;
}

/** Batches of passages in reading order. */
export type Extraction = AsyncGenerator<Passage[], void>;

export type Extractor = (source: ByteSource, format: Format, work: ExtractWork) => Extraction;

const BATCH_CHARACTERS = 32_000;
/** Reading the clock for each of many short passages would cost more than making them. */
const PASSAGES_PER_CLOCK_READ = 16;
/** A wide row of formatted numbers takes milliseconds to make. */
const SHORT_PASSAGE_CHARACTERS = 200;

/** Gathers passages into batches, yielding to the screen as it goes. */
export async function* inBatches(
  passages: Iterable<Passage>,
  { pacer, forPrinting }: ExtractOptions,
): Extraction {
  let batch: Passage[] = [];
  let characters = 0;
  let count = 0;
  for (const passage of passages) {
    if (forPrinting || passage.text.trim()) batch.push(passage);
    characters += passage.text.length;
    const isFull = characters >= BATCH_CHARACTERS;
    const isLong = passage.text.length > SHORT_PASSAGE_CHARACTERS;
    if ((isFull || isLong || ++count % PASSAGES_PER_CLOCK_READ === 0) && pacer.due) await pacer.yieldIfDue();
    if (!isFull || batch.length === 0) continue;
    yield batch;
    batch = [];
    characters = 0;
  }
  if (batch.length > 0) yield batch;
}
