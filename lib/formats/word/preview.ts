import { A4_PAGE, type Block, type Section, type WordDocument } from './model';

/** Paragraphs and table rows: several screens' worth, however short they are. */
const PREVIEW_LENGTH = 80;

/** Hands over the start of a document, once, as soon as there is enough of it to read. */
export class Preview {
  private listener: ((start: WordDocument) => void) | undefined;
  private length = 0;

  constructor(listener?: (start: WordDocument) => void) {
    this.listener = listener;
  }

  /** Whether so many paragraphs and rows would be handed over. */
  wants(length: number): boolean {
    return this.listener !== undefined && length >= PREVIEW_LENGTH;
  }

  /** Call it after each paragraph or row of the body, with the finished sections and the blocks since. */
  advance(sections: Section[], blocks: Block[]): void {
    if (this.wants(++this.length)) this.show(sections, blocks);
  }

  show(sections: Section[], blocks: Block[]): void {
    // A table that is still being read will gain rows.
    const settled = blocks.map((block) =>
      block.kind === 'table' ? { ...block, rows: [...block.rows] } : block,
    );
    const open: Section = { page: A4_PAGE, startsPage: true, header: {}, footer: {}, blocks: settled };
    this.listener?.({ sections: [...sections, open], notes: [] });
    this.listener = undefined;
  }
}
