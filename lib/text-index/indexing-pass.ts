import { MAX_CRASHES, MAX_INDEX_BYTES } from '@/constants/text-index-limits';
import type { TaskContext } from '@/lib/background/queue';
import { isSameVersion, type IndexedDocument } from '@/lib/catalog/document';
import { indexFiles } from '@/lib/catalog/file-actions';
import type { CacheDatabase } from '@/lib/database/cache-database';
import { EngineLostError, EngineUnavailableError } from '@/lib/pdf/engine/connection';
import { CannotOpenError, isKind, protectedFile, reportUnexpectedError, UserError } from '@/lib/utils/errors';

import { BatchWriter } from './batch-writer';
import { CrashCounts } from './crash-counts';
import { eraseUnusedTexts } from './erase';
import { readingOrder } from './reading-order';
import { readText, type ExtractFile, type TextSummary } from './read-text';
import { contentKey, encodingOf, reconcile, toEntry } from './reconcile';
import type { ReadStatus } from './schema';
import { TextStore, type TextRecord } from './store';
import { StalledError, Watchdog } from './watchdog';

export interface PassOptions {
  database: CacheDatabase;
  extract: ExtractFile;
  /** Documents have entered or left the index. */
  onChange(): void;
  /** How many listed documents are not in the index. */
  onUnread(count: number): void;
}

export interface PassResult {
  read: number;
  skipped: number;
  /** Why documents were left unread. */
  obstacle: 'index-full' | 'no-pdf-engine' | null;
}

/** PDFs are read in the WebView's threads, beside the app's own. */
const CONCURRENT_PDFS = 2;

const withoutText = (status: ReadStatus): TextSummary => ({ status, title: null, pageCount: null });
const wasRead = ({ status }: TextRecord) =>
  status === 'searchable' || status === 'too-long' || status === 'no-text';

/** Null if the failure says nothing about the file, which is then tried again in the next pass. */
function statusAfter(error: unknown): ReadStatus | null {
  if (error instanceof CannotOpenError)
    return error.reason === protectedFile().reason ? 'protected' : 'cannot-open';
  if (error instanceof StalledError || isKind(error, 'internal')) return 'gave-up';
  if (error instanceof UserError) return null;
  reportUnexpectedError(error);
  return 'gave-up';
}

/** Brings the text index up to date with the file index, once. */
export class IndexingPass {
  private readonly result: PassResult = { read: 0, skipped: 0, obstacle: null };
  private readonly store: TextStore;
  private readonly crashes: CrashCounts;
  private readonly writer: BatchWriter;
  private readonly options: PassOptions;
  private readonly context: TaskContext;
  private failure: { error: unknown } | undefined;
  private isStopped = false;
  private unreadCount = 0;
  private lastTextId = 0;

  constructor(options: PassOptions, context: TaskContext) {
    this.options = options;
    this.context = context;
    this.store = new TextStore(options.database);
    this.crashes = new CrashCounts(options.database);
    this.writer = new BatchWriter(async (batch) => {
      await this.store.write(batch);
      this.unreadCount -= batch.entries.length;
      options.onUnread(this.unreadCount);
      if (batch.entries.length > 0) options.onChange();
      await this.checkSize();
    });
  }

  /** Ends the pass soon, and without an error. */
  stop = () => void (this.isStopped = true);

  setInBackground = (isInBackground: boolean) => this.crashes.setInBackground(isInBackground);

  async run(): Promise<PassResult> {
    const { store, crashes, context, options } = this;
    const unread = await reconcile(store, context, options.onChange);
    options.onUnread((this.unreadCount = unread.length));
    await crashes.load(unread);
    await eraseUnusedTexts(options.database, context.pacer);
    if (unread.length === 0) return this.result;

    await this.checkSize();
    this.lastTextId = await store.lastTextId();
    const ordered = readingOrder(unread, context.index.userData);
    const untried = ordered.filter((document) => crashes.of(document) === 0);
    const pdfs = untried.filter(({ category }) => category === 'pdf').values();
    const others = untried.filter(({ category }) => category !== 'pdf').values();
    await Promise.all(
      [others, ...Array<typeof pdfs>(CONCURRENT_PDFS).fill(pdfs)].map((lane) => this.readAll(lane)),
    );
    // Last, so that they hold up nothing, and alone, so that another crash names its file.
    await this.readAll(ordered.filter((document) => crashes.of(document) > 0).values());

    await this.writer.flush().finally(() => crashes.save());
    if (this.failure) throw this.failure.error;
    await eraseUnusedTexts(options.database, context.pacer);
    return this.result;
  }

  private async checkSize(): Promise<void> {
    if ((await this.options.database.sizeBytes()) > MAX_INDEX_BYTES) this.result.obstacle = 'index-full';
  }

  private isCancelled = () => this.isStopped || this.failure !== undefined;

  /** Several lanes may share one iterator. A failure ends them all. */
  private async readAll(documents: Iterator<IndexedDocument>): Promise<void> {
    const { pacer, isOutdated } = this.context;
    try {
      for (let next = documents.next(); !next.done; next = documents.next()) {
        await pacer.yieldIfDue();
        if (this.isCancelled() || isOutdated() || this.result.obstacle === 'index-full') return;
        if (next.value.category === 'pdf' && this.result.obstacle === 'no-pdf-engine') continue;
        await this.add(next.value);
      }
    } catch (error) {
      if (!this.isStopped) this.failure ??= { error };
    }
  }

  private async add(document: IndexedDocument): Promise<void> {
    const { index, files } = this.context;
    const encoding = encodingOf(index, document);
    const key = await contentKey(files, document, encoding).catch(() => null);
    const text =
      key === null ? null : ((await this.store.textWithKey(key)) ?? (await this.read(document, encoding)));
    const now = await files.stat(document.path).catch(() => null);
    if (now && !isSameVersion({ ...document, ...now }, document)) {
      // It was edited after the scan. This asks for another pass, which reads the new version.
      await indexFiles(this.context, [document.path]);
    } else if (now && text) {
      this.crashes.clear(document);
      this.result[wasRead(text) ? 'read' : 'skipped'] += 1;
      if (text.key === null) this.writer.addText({ ...text, key });
      await this.writer.addEntry(toEntry(index, document, text, encoding));
    } else if (!this.willRetry(document)) this.result.skipped += 1;
  }

  private willRetry = (document: IndexedDocument) => this.crashes.of(document) > 0;

  /** The text has no key yet. Null if the document could not be read this time. */
  private async read(document: IndexedDocument, encoding: string | null): Promise<TextRecord | null> {
    const { crashes, writer, context } = this;
    const newText = (summary: TextSummary): TextRecord => ({ id: ++this.lastTextId, key: null, ...summary });
    if (crashes.of(document) >= MAX_CRASHES) return newText(withoutText('gave-up'));

    // Written first, so that its chunks are erased if the reading never ends.
    const unfinished = newText(withoutText('gave-up'));
    writer.addText(unfinished);
    return crashes.whileReading(document, async () => {
      try {
        const summary = await readText(document.path, {
          extract: this.options.extract,
          encoding,
          watchdog: new Watchdog(context.pacer, context.mustGiveWay, this.isCancelled),
          onChunk: (chunk) => writer.addChunk(unfinished.id, chunk),
        });
        return { ...unfinished, ...summary };
      } catch (error) {
        // Neither a failed write nor a cancellation is the document's fault.
        await writer.flush();
        if (isKind(error, 'cancelled') && !(error instanceof StalledError)) throw error;
        if (error instanceof EngineUnavailableError) this.result.obstacle ??= 'no-pdf-engine';
        if (error instanceof EngineLostError) crashes.add(document);
        const status = crashes.of(document) >= MAX_CRASHES ? 'gave-up' : statusAfter(error);
        return status && newText(withoutText(status));
      }
    });
  }
}
