import { formatNumber } from '@/lib/formats/typography/list-numbering';

import type { Block } from './model';

export type NoteKind = 'footnote' | 'endnote';

/** Numbers notes as the text refers to them, and gathers their content in that order. */
export class Notes {
  private readonly formats: Record<NoteKind, string>;
  private readonly counts = { footnote: 0, endnote: 0 };
  private readonly cited: { kind: NoteKind; id: string; label: string }[] = [];

  constructor(formats: Partial<Record<NoteKind, string>> = {}) {
    this.formats = { footnote: formats.footnote ?? 'decimal', endnote: formats.endnote ?? 'lowerRoman' };
  }

  /** Returns the label, which is empty for a note whose author typed a mark of their own. */
  cite(kind: NoteKind, id: string, hasOwnMark: boolean): string {
    const label = hasOwnMark ? '' : formatNumber(++this.counts[kind], this.formats[kind]);
    this.cited.push({ kind, id, label });
    return label;
  }

  async gather(read: (kind: NoteKind, id: string, label: string) => Promise<Block[]>): Promise<Block[]> {
    const notes: Record<NoteKind, Block[][]> = { footnote: [], endnote: [] };
    // A copy, because a damaged note may cite itself.
    for (const { kind, id, label } of [...this.cited]) notes[kind].push(await read(kind, id, label));
    return [...notes.footnote, ...notes.endnote].flat();
  }
}
