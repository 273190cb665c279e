import { Parser } from 'htmlparser2';

import { MAX_HTML_DEPTH, MAX_HTML_ITEMS } from '@/constants/html-limits';
import { formatNumber } from '@/lib/formats/typography/list-numbering';
import { memoize } from '@/lib/utils/memoize';

import { textOf } from './charset';
import { StyleSheet } from './css';
import type { Attributes } from './default-styles';
import { ElementStyle } from './element-style';
import type { HtmlPage, HtmlRow, HtmlTable } from './model';
import { PageBuilder, tooManyItems } from './page-builder';
import { embeddedPicture, type WebFile, type WebPart } from './web-file';
import { sheetsNamedIn } from './workbook-sheets';

const NUMBER_FORMATS: [listType: RegExp, format: string][] = [
  [/lower-(alpha|latin)/, 'lowerLetter'],
  [/upper-(alpha|latin)/, 'upperLetter'],
  [/lower-roman/, 'lowerRoman'],
  [/upper-roman/, 'upperRoman'],
  [/decimal/, 'decimal'],
];
const UNSHOWN_INPUTS = /^(hidden|password|submit|reset|button|image|file)$/;
const DEEPEST_RESTYLED = 64;

function markerOf(listType: string, count: number): string | undefined {
  const format = NUMBER_FORMATS.find(([type]) => type.test(listType))?.[1];
  return format ? `${formatNumber(count, format)}.` : listType.includes('none') ? undefined : '•';
}

/** Reads one page a few kilobytes at a time. `page` grows as it goes, and a table gains only whole rows. */
export class HtmlReader {
  readonly page: HtmlPage;
  isDone = false;
  /** Roughly, from 0 to 1. */
  progress = 0;
  private readonly file: WebFile;
  private readonly part: WebPart;
  private readonly pieces: Generator<string, void>;
  private readonly parser: Parser;
  private readonly builder: PageBuilder;
  private readonly sheet = new StyleSheet();
  private readonly outerStyles: ElementStyle[] = [];
  private style = new ElementStyle(this.sheet);
  /** The last number of each open list. */
  private readonly listCounts: number[] = [];
  private css = '';
  /** The steps that are left of a long style sheet. The parser waits for them. */
  private unreadRules: Generator<void, void> | undefined;
  private readonly linked = new Set<WebPart>();
  private hiddenTables = 0;
  /** The text of the open `select`'s choice so far, and whether the open option is that choice. */
  private select: { choice: string | undefined; isInChoice: boolean } | undefined;
  private readonly loaderOf = memoize(
    (address: string) => () => embeddedPicture(this.file, this.part, address),
  );

  constructor(file: WebFile, part = file.main, maxItems = MAX_HTML_ITEMS) {
    this.file = file;
    this.part = part;
    this.pieces = textOf(part);
    this.builder = new PageBuilder(maxItems);
    const { blocks } = this.builder;
    this.page = { blocks, title: '', hasPasswordField: false, isRedirect: false, sheets: [] };
    this.parser = new Parser(
      {
        onopentag: (tag, attributes) => this.open(tag, attributes),
        onclosetag: (tag, isImplied) => this.close(tag, isImplied),
        ontext: (text) => this.addText(text),
        oncomment: (comment) => {
          if (this.page.sheets.length === 0) this.page.sheets = sheetsNamedIn(comment);
        },
      },
      { recognizeSelfClosing: true },
    );
  }

  /** Outermost first. An inner table is not in `page` until the row around it is whole. */
  get openTables(): HtmlTable[] {
    return this.builder.openTables;
  }

  /** The unfinished row of each of `openTables`. */
  get openRows(): (HtmlRow | undefined)[] {
    return this.builder.openRows;
  }

  step(): void {
    if (this.unreadRules) {
      if (!this.unreadRules.next().done) return;
      this.unreadRules = undefined;
      return this.parser.resume();
    }
    const { value: text } = this.pieces.next();
    if (text !== undefined) {
      this.progress = Math.min(1, this.progress + text.length / this.part.body.length);
      return this.parser.write(text);
    }
    this.parser.end();
    this.builder.endParagraph();
    while (this.builder.table) this.builder.endTable();
    this.isDone = true;
  }

  private addText(text: string): void {
    const { style, select } = this;
    if (style.isHidden) {
      if (style.tag === 'style') this.css += text;
      else if (style.tag === 'title' && !style.parent?.isHidden) this.page.title += text;
    } else if (!select) this.builder.addText(text, style);
    else if (select.isInChoice) select.choice += text;
  }

  private open(tag: string, attributes: Attributes): void {
    const { builder } = this;
    const style = this.parentFor(tag).child(tag, attributes);
    if (this.outerStyles.push(this.style) > MAX_HTML_DEPTH) throw tooManyItems();
    const isInHidden = this.style.isHidden && style.parent === this.style;
    this.style = style;
    if (tag === 'input' && attributes.type?.toLowerCase() === 'password') this.page.hasPasswordField = true;
    if (style.isHidden && tag === 'table') this.hiddenTables++;
    if (isInHidden) return;
    if (!style.isHidden) {
      if (style.isBlock) builder.endParagraph();
      if (style.breaksPageBefore) this.breakPage();
    }
    if (!this.openTablePart(tag, attributes) && !style.isHidden) this.openOther(tag, attributes);
  }

  /** Rows and cells inherit from their table, not from an element that an earlier cell left open. */
  private parentFor(tag: string): ElementStyle {
    const { table } = this.builder;
    if (!table || tag[0] !== 't' || this.hiddenTables > 0) return this.style;
    if (tag === 'td' || tag === 'th') return table.rowStyle;
    if (tag === 'tr') return table.groupStyle;
    return tag === 'tbody' || tag === 'thead' || tag === 'tfoot' ? table.tableStyle : this.style;
  }

  private openTablePart(tag: string, attributes: Attributes): boolean {
    const { builder, style } = this;
    switch (tag) {
      case 'td':
      case 'th':
        builder.countItem();
        (builder.table ?? this.beginMissingTable()).beginCell(style, attributes);
        return true;
      case 'tr':
        builder.countItem();
        (builder.table ?? this.beginMissingTable()).beginRow(style);
        return true;
      case 'thead':
      case 'tbody':
      case 'tfoot':
        builder.table?.beginGroup(style);
        return true;
      case 'col':
        if (!style.isHidden) builder.table?.addColumns(style, attributes);
        return true;
      case 'table':
        if (!style.isHidden) builder.beginTable(style);
        return true;
      default:
        return false;
    }
  }

  private beginMissingTable() {
    const table = this.builder.beginTable(this.style.parent!.child('table', {}));
    table.isAbandoned = true;
    return table;
  }

  private openOther(tag: string, attributes: Attributes): void {
    const { builder, style, listCounts } = this;
    switch (tag) {
      case 'br':
        if (!style.breaksPageBefore) builder.addLineBreak(style.parent!);
        break;
      case 'hr':
        builder.countItem();
        builder.addBlock({
          kind: 'paragraph',
          layout: { hasRuleBelow: true },
          marker: undefined,
          inlines: [],
        });
        break;
      case 'ol':
      case 'ul':
        listCounts.push(parseInt(attributes.start ?? '1', 10) - 1 || 0);
        break;
      case 'li': {
        const count = parseInt(attributes.value ?? '', 10) || (listCounts[listCounts.length - 1] ?? 0) + 1;
        if (listCounts.length > 0) listCounts[listCounts.length - 1] = count;
        builder.marker = markerOf(style.listType, count);
        break;
      }
      case 'img':
      case 'v:imagedata': {
        const { box, heightPt } = tag === 'img' ? style : style.parent!;
        const { src = '', alt = '' } = attributes;
        builder.addImage(
          { kind: 'image', load: this.loaderOf(src), alt, widthPt: box.widthPt, heightPt },
          style,
        );
        break;
      }
      case 'input': {
        const type = attributes.type?.toLowerCase() ?? '';
        const box = attributes.checked === undefined ? '☐' : '☒';
        if (type === 'checkbox' || type === 'radio') builder.addText(box, style);
        else if (!UNSHOWN_INPUTS.test(type)) builder.addText(attributes.value ?? '', style);
        break;
      }
      case 'select':
        this.select = { choice: undefined, isInChoice: false };
        break;
      case 'option':
        if (!this.select) break;
        this.select.isInChoice = this.select.choice === undefined || attributes.selected !== undefined;
        if (this.select.isInChoice) this.select.choice = '';
        break;
      case 'meta':
        if (/^refresh$/i.test(attributes['http-equiv'] ?? '') && /url/i.test(attributes.content ?? ''))
          this.page.isRedirect = true;
        break;
      case 'link': {
        const isStyleSheet = /stylesheet/i.test(attributes.rel ?? '');
        const part = isStyleSheet ? this.file.find(attributes.href ?? '', this.part) : undefined;
        if (part?.mimeType === 'text/css' && !this.linked.has(part)) {
          this.linked.add(part);
          this.addRules([...textOf(part)].join(''));
        }
      }
    }
  }

  private close(tag: string, isImplied: boolean): void {
    const { builder, style } = this;
    this.style = this.outerStyles.pop() ?? style;
    if (tag === 'style') {
      this.addRules(this.css);
      this.css = '';
    }
    if (style.isHidden && tag === 'table') this.hiddenTables--;
    if (this.hiddenTables > 0 || (style.isHidden && tag !== 'tr')) return;
    if (style.isBlock) builder.endParagraph();
    const { table } = builder;
    // An implied end may come from a misplaced tag. The next cell, row or table ends the part if it is real.
    if (tag === 'td' || tag === 'th') {
      if (table && !isImplied) table.cell = undefined;
    } else if (tag === 'tr') {
      if (!isImplied) table?.endRow();
    } else if (tag === 'table') {
      if (!isImplied) builder.endTable();
      else if (table) table.isAbandoned = true;
    } else if (tag === 'thead' || tag === 'tbody' || tag === 'tfoot') {
      if (!isImplied) table?.beginGroup(table.tableStyle);
    } else if (tag === 'ol' || tag === 'ul') this.listCounts.pop();
    else if (tag === 'li') builder.marker = undefined;
    else if (tag === 'select') {
      builder.addText(this.select?.choice ?? '', style);
      this.select = undefined;
    }
    if (style.breaksPageAfter) this.breakPage();
  }

  private breakPage(): void {
    if (this.builder.table) return;
    this.builder.endParagraph();
    this.builder.countItem();
    this.builder.addBlock({ kind: 'page-break' });
  }

  private addRules(css: string): void {
    for (const style of [this.style, ...this.outerStyles.slice(-DEEPEST_RESTYLED)]) style.forgetChildren();
    const steps = this.sheet.add(css);
    if (steps.next().done) return;
    this.unreadRules = steps;
    this.parser.pause();
  }
}
