import type { Passage } from '@/lib/extract/passage';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import type { Work } from '@/lib/utils/pacer';

/** The text of a PDF's pages. It is read when Find first needs it, and kept for the next query. */
export class PdfText {
  private readonly open: (signal: AbortSignal) => Promise<RenderablePdf>;
  private readonly pages: Passage[] = [];
  private isComplete = false;
  private engine: { pdf: Promise<RenderablePdf>; closing: AbortController } | undefined;
  /** Shared, since a cancelled search may have left a read under way. */
  private reading: Promise<void> | undefined;

  constructor(open: (signal: AbortSignal) => Promise<RenderablePdf>) {
    this.open = open;
  }

  async *passages({ pacer }: Work): AsyncGenerator<Passage[]> {
    for (let given = 0; given < this.pages.length || !this.isComplete;) {
      if (given === this.pages.length) await (this.reading ??= this.readOn());
      pacer.resetTimer();
      const batch = this.pages.slice(given);
      given += batch.length;
      yield batch;
    }
  }

  /** Frees the engine. A later search opens it again if pages remain. */
  close(): void {
    this.engine?.closing.abort();
    this.engine = undefined;
  }

  private async readOn(): Promise<void> {
    if (!this.engine) {
      const closing = new AbortController();
      this.engine = { pdf: this.open(closing.signal), closing };
    }
    try {
      const pdf = await this.engine.pdf;
      for (const text of await pdf.text(this.pages.length + 1))
        this.pages.push({ text, place: { kind: 'page', page: this.pages.length + 1 } });
      this.isComplete = this.pages.length >= pdf.pageCount;
      if (this.isComplete) this.close();
    } catch (error) {
      this.close();
      throw error;
    } finally {
      this.reading = undefined;
    }
  }
}
