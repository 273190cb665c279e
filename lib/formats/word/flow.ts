import { MAX_WORD_ITEMS } from '@/constants/word-limits';
import { unicodeText } from '@/lib/formats/typography/symbols';
import { clamp } from '@/lib/utils/clamp';
import { CannotOpenError } from '@/lib/utils/errors';

import { Fields } from './fields';
import { type ParagraphFormat, PLAIN_LAYOUT, type RunFormat, TextStyles } from './formatting';
import { type List, ListCounter } from './lists';
import type { Block, Figure, Paragraph, ParagraphLayout, Run } from './model';
import { isEmpty } from './reading-order';

const TALLEST_INLINE_FIGURE_PT = 30;
const HEADING_STYLE = /^heading ([1-9])$/i;

export const headingOfStyle = (name: string): ParagraphFormat => {
  const level = name.toLowerCase() === 'title' ? 1 : Number(HEADING_STYLE.exec(name)?.[1]);
  return level ? { heading: level } : {};
};

export const tooLong = () =>
  new CannotOpenError('It is too long for a phone: it has too many paragraphs, cells and changes of format.');

/** What is shared by all the text of one document. */
export class Composer {
  readonly styles = new TextStyles();
  readonly counter = new ListCounter();
  /** See `WordDocument.omitted`. */
  readonly omitted: Set<string>;
  readonly findList: (id: number) => List | undefined;
  private readonly budget: { itemsLeft: number };

  /** A document inside another shares the limit of the `outer` one. */
  constructor(findList: Composer['findList'], outer?: Composer) {
    this.findList = findList;
    this.omitted = outer?.omitted ?? new Set();
    this.budget = outer?.budget ?? { itemsLeft: MAX_WORD_ITEMS };
  }

  /** Call it for each paragraph, run, figure and cell that is kept. */
  countItem(): void {
    if (--this.budget.itemsLeft < 0) throw tooLong();
  }

  /** For text that a drawing keeps without any formatting. */
  plainParagraphs(lines: string[], format: RunFormat): Block[] {
    const flow = new Flow(this);
    for (const line of lines.filter((text) => text.trim())) {
      flow.addText(line, format);
      flow.endParagraph({ styleId: undefined, inherited: {}, direct: { afterPt: 3 }, mark: format });
    }
    return flow.take();
  }
}

/** How a paragraph is formatted, known when its end is reached. */
export interface ParagraphEnd {
  styleId: string | number | undefined;
  inherited: ParagraphFormat;
  direct: ParagraphFormat;
  /** Of the paragraph mark, which a list's label inherits. */
  mark: RunFormat;
  /** The bullet or number, where the file spells it out. */
  label?: string;
}

const isBlank = (inline: Run | Figure) => inline.kind === 'run' && inline.text.trim() === '';

const standsInLine = ({ heightPt, chart }: Figure) => heightPt <= TALLEST_INLINE_FIGURE_PT && !chart;

function layoutOf(format: ParagraphFormat): ParagraphLayout {
  const {
    listId: _id,
    listLevel: _level,
    startsPage: _starts,
    contextualSpacing: _spacing,
    clearedTabs,
    ...own
  } = format;
  const layout = { ...PLAIN_LAYOUT, ...own };
  if (clearedTabs) layout.tabs = layout.tabs.filter(({ atPt }) => !clearedTabs.includes(atPt));
  // Text that reached into the margin starts at it.
  const firstStart = clamp(layout.indentPt + layout.firstLinePt, 0, 720);
  layout.indentPt = clamp(layout.indentPt, 0, 720);
  layout.firstLinePt = firstStart - layout.indentPt;
  layout.beforePt = clamp(layout.beforePt, 0, 360);
  layout.afterPt = clamp(layout.afterPt, 0, 360);
  layout.lineSpacing = clamp(layout.lineSpacing, 0.9, 4);
  return layout;
}

/** Builds the blocks of one body of text, such as a cell or a note, from what a reader meets in order. */
export class Flow {
  blocks: Block[] = [];
  readonly fields: Fields;
  private readonly composer: Composer;
  private pieces: (Run | Block)[] = [];
  private floats: Block[] = [];
  private previous:
    { paragraph: Paragraph; styleId: ParagraphEnd['styleId']; contextualSpacing: boolean } | undefined;

  /** A field may run on from the text around a table into its cells. */
  constructor(composer: Composer, fields = new Fields()) {
    this.composer = composer;
    this.fields = fields;
  }

  addText(raw: string, format: RunFormat, traits = this.fields.traits): void {
    if (this.fields.isInCode) return this.fields.addCode(raw);
    if (format.hidden || raw === '') return;
    const text = unicodeText(format.caps ? raw.toUpperCase() : raw, format.font);
    const style = this.composer.styles.of(format);
    const last = this.pieces[this.pieces.length - 1];
    const link = format.link ?? traits?.link;
    if (last?.kind === 'run' && last.style === style && last.field === traits?.field && last.link === link) {
      last.text += text;
      return;
    }
    this.composer.countItem();
    this.pieces.push(
      traits || link ? { kind: 'run', text, style, ...traits, link } : { kind: 'run', text, style },
    );
  }

  endField(format: RunFormat): void {
    const shown = this.fields.end();
    if (shown) this.addText(shown.text, format, shown.traits);
  }

  /** A picture or page break at this point of the text. */
  addInline(block: Block): void {
    this.composer.countItem();
    if (!this.fields.isInCode) this.pieces.push(block);
  }

  /** Something that floats on the page, and so follows its paragraph here. */
  addFloating(block: Block): void {
    this.composer.countItem();
    this.floats.push(block);
  }

  addBox(blocks: Block[]): void {
    if (!blocks.every(isEmpty)) this.addFloating({ kind: 'box', blocks });
  }

  get hasPendingText(): boolean {
    return this.pieces.length + this.floats.length > 0;
  }

  /** For a reader that learns which cell a paragraph is in only at its end. */
  takeTextFrom(other: Flow): void {
    [this.pieces, this.floats] = [other.pieces, other.floats];
    [other.pieces, other.floats] = [[], []];
  }

  endParagraph({ styleId, inherited, direct, mark, label: written }: ParagraphEnd): void {
    this.composer.countItem();
    const list = this.composer.findList(direct.listId ?? inherited.listId ?? 0);
    const depth = direct.listLevel ?? inherited.listLevel ?? 0;
    const level = list?.levels[depth];
    // A level's indents override a style's, unless it was the style that named the list.
    const format =
      direct.listId === undefined
        ? { ...level?.paragraph, ...inherited, ...direct }
        : { ...inherited, ...level?.paragraph, ...direct };
    if (inherited.tabs && direct.tabs) format.tabs = [...inherited.tabs, ...direct.tabs];

    const counted = list && level && this.composer.counter.next(list, depth);
    const label = written ?? counted;
    const style = this.composer.styles.of(label ? { ...mark, underline: false, ...level?.run } : mark);
    const marker: Run | undefined = label && !mark.hidden ? { kind: 'run', text: label, style } : undefined;
    const layout = layoutOf(format);
    const contextualSpacing = format.contextualSpacing ?? false;
    const { previous } = this;
    if (
      previous &&
      previous.styleId === styleId &&
      previous.paragraph === this.blocks[this.blocks.length - 1]
    ) {
      if (previous.contextualSpacing) previous.paragraph.layout.afterPt = 0;
      if (contextualSpacing) layout.beforePt = 0;
    }

    if (format.startsPage) this.blocks.push({ kind: 'page-break' });
    const paragraph: Paragraph = { kind: 'paragraph', layout, inlines: [], marker, sizePt: style.sizePt };
    this.previous = { paragraph: this.emit(paragraph, mark.hidden ?? false), styleId, contextualSpacing };
  }

  /** Hands over the blocks so far, with any text whose paragraph mark was deleted. */
  take(): Block[] {
    if (this.hasPendingText) {
      this.endParagraph({ styleId: undefined, inherited: {}, direct: {}, mark: {} });
    }
    const { blocks } = this;
    this.blocks = [];
    return blocks.filter((block) => block.kind !== 'table' || block.rows.length > 0);
  }

  /** Large pictures and page breaks cut the paragraph into several. Returns the last of them. */
  private emit(first: Paragraph, isMarkHidden: boolean): Paragraph {
    let paragraph = first;
    let mayBeEmpty = this.floats.length === 0 && !isMarkHidden;
    const hasContent = () => paragraph.marker !== undefined || !paragraph.inlines.every(isBlank);
    // Nothing should come between a heading and its text.
    if (first.layout.heading) for (const float of this.floats.splice(0)) this.blocks.push(float);
    for (const piece of this.pieces) {
      if (piece.kind === 'run' || (piece.kind === 'figure' && standsInLine(piece))) {
        paragraph.inlines.push(piece);
        continue;
      }
      // A heading that starts with a page break keeps its number.
      const keepsMarker = piece.kind === 'page-break' && paragraph.inlines.length === 0;
      if (hasContent() && !keepsMarker) this.blocks.push(paragraph);
      this.blocks.push(piece.kind === 'figure' ? { ...piece, align: first.layout.align } : piece);
      paragraph = { ...paragraph, inlines: [], marker: keepsMarker ? paragraph.marker : undefined };
      mayBeEmpty = false;
    }
    if (mayBeEmpty || hasContent()) this.blocks.push(paragraph);
    for (const float of this.floats) this.blocks.push(float);
    this.pieces = [];
    this.floats = [];
    return paragraph;
  }
}
