import { MAX_HTML_TABLE_DEPTH } from '@/constants/html-limits';
import { CannotOpenError } from '@/lib/utils/errors';

import type { ElementStyle } from './element-style';
import type { HtmlBlock, HtmlImage, HtmlParagraph, HtmlRow, HtmlTable, HtmlText } from './model';
import { TableBuilder } from './table-builder';

const UNCOLLAPSED = /[\t\n\f\r]| {2}/;
const WHITE_SPACE = /[ \t\n\f\r]+/g;

export const tooManyItems = () =>
  new CannotOpenError('It is too long for a phone: it has too many paragraphs, cells and changes of format.');

/** Gathers text into paragraphs, and puts each block into the page or the cell that is open. */
export class PageBuilder {
  readonly blocks: HtmlBlock[] = [];
  /** The innermost open table. */
  table: TableBuilder | undefined;
  /** For the next paragraph. */
  marker: string | undefined;
  private readonly outerTables: (TableBuilder | undefined)[] = [];
  private paragraph: HtmlParagraph | undefined;
  private lastText: HtmlText | undefined;
  private isLineStart = true;
  /** The style of white space that is written only if more text follows on its line. */
  private space: ElementStyle | undefined;
  private itemsLeft: number;

  constructor(maxItems: number) {
    this.itemsLeft = maxItems;
  }

  get openTables(): HtmlTable[] {
    return [...this.outerTables, this.table].flatMap((builder) => builder?.table ?? []);
  }

  get openRows(): (HtmlRow | undefined)[] {
    return [...this.outerTables, this.table].flatMap((builder) => (builder ? [builder.row] : []));
  }

  countItem(): void {
    if (--this.itemsLeft < 0) throw tooManyItems();
  }

  addText(raw: string, style: ElementStyle): void {
    if (style.keepsSpaces) {
      const text = raw.replace(/\r/g, '');
      const kept = this.paragraph ? text : text.replace(/^\n/, '');
      if (kept) this.addExactText(kept, style);
      return;
    }
    let text = UNCOLLAPSED.test(raw) ? raw.replace(WHITE_SPACE, ' ') : raw;
    if (text[0] === ' ') {
      if (!this.isLineStart) this.space ??= style;
      text = text.slice(1);
    }
    if (text === '') return;
    const endsInSpace = text[text.length - 1] === ' ';
    this.addExactText(endsInSpace ? text.slice(0, -1) : text, style);
    if (endsInSpace) this.space = style;
  }

  addLineBreak(style: ElementStyle): void {
    this.space = undefined;
    this.addExactText('\n', style);
    this.isLineStart = true;
  }

  addImage(image: HtmlImage, style: ElementStyle): void {
    this.writeSpace();
    this.addInline(image, style);
    this.lastText = undefined;
  }

  /** Text in a table but outside its cells, such as a caption, goes before the table. */
  addBlock(block: HtmlBlock): void {
    while (this.table?.isAbandoned && !this.table.cell) this.endTable();
    const { table } = this;
    if (!table) this.blocks.push(block);
    else if (table.cell) table.cell.blocks.push(block);
    else table.siblings.splice(-1, 0, block);
  }

  endParagraph(): void {
    // A line break at a block's end starts no new line.
    if (this.lastText?.text.endsWith('\n')) this.lastText.text = this.lastText.text.slice(0, -1);
    this.paragraph = this.lastText = this.space = undefined;
    this.isLineStart = true;
  }

  beginTable(style: ElementStyle): TableBuilder {
    this.countItem();
    // As in a browser, a table that starts outside any cell ends the open one.
    if (this.table && !this.table.cell) this.endTable();
    if (this.outerTables.push(this.table) > MAX_HTML_TABLE_DEPTH)
      throw new CannotOpenError('It has too many tables inside one another.');
    return (this.table = new TableBuilder(style, this.table?.cell?.blocks ?? this.blocks));
  }

  endTable(): void {
    this.table?.end();
    this.table = this.outerTables.pop();
  }

  private writeSpace(): void {
    const { space } = this;
    this.space = undefined;
    if (space) this.addExactText(' ', space);
    this.isLineStart = false;
  }

  private addExactText(text: string, style: ElementStyle): void {
    this.writeSpace();
    if (this.lastText?.style === style.text) this.lastText.text += text;
    else this.addInline((this.lastText = { kind: 'text', text, style: style.text }), style);
  }

  private addInline(inline: HtmlText | HtmlImage, { layout }: ElementStyle): void {
    this.countItem();
    if (this.paragraph) return void this.paragraph.inlines.push(inline);
    this.paragraph = { kind: 'paragraph', layout, marker: this.marker, inlines: [inline] };
    this.marker = undefined;
    this.addBlock(this.paragraph);
  }
}
