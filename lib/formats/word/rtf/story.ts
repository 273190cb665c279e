import { TableStack } from '../edge-tables';
import { type Composer, Flow } from '../flow';
import type { RunFormat } from '../formatting';
import type { Block } from '../model';
import type { RtfParagraph, RtfRow } from './formats';

const newRow = (): RtfRow => ({ cells: [], next: {} });
const OPPOSITE = { left: 'right', right: 'left', center: 'center', justify: 'justify' } as const;

/** One body of text: the document's own, a header, a note or a text box. */
export class Story {
  /** Gathers the paragraph that is being read. */
  readonly text: Flow;
  /** Its bullet or number, as the file spells it out for readers that know no lists. */
  label: string | undefined;
  /** Within a note, its number. */
  noteLabel: string | undefined;
  /** The row that holds a table keeps its definition while the inner rows give theirs. */
  private readonly rows = { outer: newRow(), inner: newRow() };
  private readonly tables: TableStack;

  constructor(composer: Composer) {
    this.tables = new TableStack(composer);
    this.text = new Flow(composer, this.tables.root.fields);
  }

  get blocks(): Block[] {
    return this.tables.root.blocks;
  }

  row(isInner: boolean): RtfRow {
    return isInner ? this.rows.inner : this.rows.outer;
  }

  resetRow(isInner: boolean): void {
    this.rows[isInner ? 'inner' : 'outer'] = newRow();
  }

  /** Careless writers mark only some of a row's paragraphs as being in a table. */
  endParagraph({ format, styleId, tableDepth }: RtfParagraph, mark: RunFormat, depth?: number): void {
    const flow = this.tables.goTo(depth ?? (tableDepth || Number(this.tables.innermost?.isInRow ?? 0)));
    // RTF names the side of the page, also in a right-to-left paragraph.
    const direct =
      format.isRightToLeft && format.align ? { ...format, align: OPPOSITE[format.align] } : format;
    flow.takeTextFrom(this.text);
    flow.endParagraph({ styleId, inherited: {}, direct, mark, label: this.label });
    this.label = undefined;
  }

  endCell(paragraph: RtfParagraph, mark: RunFormat, isInner: boolean): void {
    this.endParagraph(paragraph, mark, isInner ? Math.max(paragraph.tableDepth, 2) : 1);
    this.tables.innermost?.endCell();
  }

  endRow({ tableDepth }: RtfParagraph, isInner: boolean, isDeleted = false): void {
    this.tables.goTo(isInner ? Math.max(tableDepth, 2) : 1);
    this.tables.innermost?.endRow(this.row(isInner), isDeleted);
  }

  /** Hands over the blocks so far. The last paragraph needs no mark. */
  take(paragraph: RtfParagraph, mark: RunFormat): Block[] {
    if (this.text.hasPendingText) this.endParagraph(paragraph, mark);
    return this.tables.goTo(0).take();
  }
}
