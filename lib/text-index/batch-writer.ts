import { encodeChunk, tokensOf } from './chunk-codec';
import type { Chunk } from './chunker';
import type { Batch, NewEntry, TextRecord } from './store';

/** FTS5 is quickest with large transactions, but a search waits for the one that is running. */
const BATCH_CHARACTERS = 500_000;
const BATCH_ENTRIES = 64;
/** So that results and progress show, and a kill loses little. */
const BATCH_MS = 1000;

const emptyBatch = (): Batch => ({ texts: [], chunks: [], entries: [] });

/** Gathers what is read, and writes it a batch at a time. */
export class BatchWriter {
  private batch = emptyBatch();
  private characters = 0;
  private startedAt = Date.now();
  /** Once a batch is lost, later ones would give documents whose chunks are missing. */
  private written: Promise<void> = Promise.resolve();
  private readonly write: (batch: Batch) => Promise<void>;

  constructor(write: (batch: Batch) => Promise<void>) {
    this.write = write;
  }

  /** Adding a text again replaces it. */
  addText(text: TextRecord): void {
    this.batch.texts.push(text);
  }

  addChunk(textId: number, chunk: Chunk): Promise<void> {
    const tokens = tokensOf(chunk);
    this.batch.chunks.push({ textId, data: encodeChunk(chunk), ...tokens });
    this.characters += tokens.words.length;
    return this.flushIfDue();
  }

  addEntry(entry: NewEntry): Promise<void> {
    this.batch.entries.push(entry);
    return this.flushIfDue();
  }

  flush(): Promise<void> {
    const { batch } = this;
    this.batch = emptyBatch();
    this.characters = 0;
    this.startedAt = Date.now();
    if (batch.texts.length + batch.chunks.length + batch.entries.length > 0)
      this.written = this.written.then(() => this.write(batch));
    return this.written;
  }

  private async flushIfDue(): Promise<void> {
    const isFull = this.characters >= BATCH_CHARACTERS || this.batch.entries.length >= BATCH_ENTRIES;
    if (isFull || Date.now() - this.startedAt >= BATCH_MS) await this.flush();
  }
}
