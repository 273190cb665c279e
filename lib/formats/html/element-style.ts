import { type Declarations, parseDeclarations, type StyledElement, type StyleSheet } from './css';
import { colorIn, fontSizePt, lengthPt, unescaped } from './css-values';
import { type Attributes, defaultDeclarations, STYLING_ATTRIBUTES } from './default-styles';
import type { HtmlAlign, HtmlCellStyle, HtmlLayout, HtmlTextStyle } from './model';

/** Elements whose markup never repeats would otherwise fill the cache. */
const MOST_CACHED_CHILDREN = 512;
/** Careless pages leave thousands of elements open. Past this depth, each inherits from the same ancestor. */
const DEEPEST_INHERITANCE = 400;
const ALIGNS = new Set(['left', 'center', 'right', 'justify']);
const SIDES = ['top', 'right', 'bottom', 'left'];
const FONT_SHORTHAND = /(?:^|\s)([\d.]+(?:[a-z]+|%))(?:\/\S+)?\s+(.+)/;

/** The value that wins for each property, with shorthands spelled out. */
function cascade(declarations: Declarations): Map<string, string> {
  const values = new Map<string, string>();
  for (const [property, written] of declarations) {
    const value = property === 'mso-number-format' ? written : written.toLowerCase();
    if (value === 'inherit') values.delete(property);
    else values.set(property, value);
    if (property === 'background-color') values.set('background', value);
    else if (property === 'list-style') values.set('list-style-type', value);
    else if (property === 'margin' || property === 'padding') {
      const [top = '', right = top, bottom = top, left = right] = value.split(/\s+/);
      [top, right, bottom, left].forEach((length, side) => values.set(`${property}-${SIDES[side]}`, length));
    } else if (property === 'border' || property === 'border-style') {
      for (const side of SIDES) values.set(`border-${side}`, value);
    } else if (property === 'font') {
      const [, size, family] = FONT_SHORTHAND.exec(value) ?? [];
      values.set('font-weight', /\b(bold|[6-9]00)\b/.test(value) ? 'bold' : 'normal');
      values.set('font-style', value);
      if (size && family) values.set('font-size', size).set('font-family', family);
    }
  }
  return values;
}

const isDrawn = (border = '') =>
  /solid|double|dotted|dashed|[nt]set/.test(border) && !/^0(\D\D)? /.test(border);

function textStyle(inherited: HtmlTextStyle, values: Map<string, string>): HtmlTextStyle {
  const text = { ...inherited };
  for (const [property, value] of values) {
    if (property === 'font-family') text.font = unescaped(value.split(',')[0]!.trim());
    else if (property === 'font-size') text.sizePt = fontSizePt(value, inherited.sizePt) ?? inherited.sizePt;
    else if (property === 'font-weight') text.bold = /bold|[6-9]00/.test(value);
    else if (property === 'font-style') text.italic = /italic|oblique/.test(value);
    else if (property === 'color') text.color = colorIn(value);
    else if (property === 'text-transform') text.caps = value === 'uppercase';
    else if (property === 'vertical-align' && (value === 'super' || value === 'sub')) text.script = value;
    else if (property === 'text-decoration' || property === 'text-decoration-line') {
      text.underline = inherited.underline || value.includes('underline');
      text.strike = inherited.strike || value.includes('line-through');
    }
  }
  return text;
}

/** An element's resolved style. Elements with the same markup and ancestors share one. */
export class ElementStyle implements StyledElement {
  readonly tag: string;
  readonly id: string | undefined;
  readonly classes: string[];
  readonly parent: ElementStyle | undefined;
  readonly isBlock: boolean;
  readonly isHidden: boolean;
  readonly keepsSpaces: boolean;
  readonly breaksPageBefore: boolean;
  readonly breaksPageAfter: boolean;
  readonly listType: string;
  readonly heightPt: number | undefined;
  readonly text: HtmlTextStyle;
  /** Of the block that the element is, or is in. */
  readonly layout: HtmlLayout;
  readonly box: HtmlCellStyle;
  private readonly sheet: StyleSheet;
  private readonly depth: number;
  private children: Map<string, ElementStyle> | undefined;

  constructor(sheet: StyleSheet, tag = '', attributes: Attributes = {}, parent?: ElementStyle) {
    this.sheet = sheet;
    this.tag = tag;
    this.id = attributes.id?.toLowerCase();
    this.classes = attributes.class?.toLowerCase().split(/\s+/) ?? [];
    this.parent = parent;
    this.depth = parent ? parent.depth + 1 : 0;
    const values = cascade([
      ...defaultDeclarations(tag, attributes),
      ...(tag ? sheet.declarationsFor(this) : []),
      ...parseDeclarations(attributes.style ?? ''),
    ]);
    const display = values.get('display') ?? 'inline';
    const whiteSpace = values.get('white-space');
    const breaksPage = (side: string) =>
      /always|page/.test(values.get(`page-break-${side}`) ?? values.get(`break-${side}`) ?? '');
    this.isBlock = !display.startsWith('inline');
    // Pages hide their body until a script has run.
    const isHidden =
      (display === 'none' && tag !== 'body' && tag !== 'html') || values.get('mso-hide') === 'all';
    this.isHidden = isHidden || (parent?.isHidden ?? false);
    this.keepsSpaces = whiteSpace ? whiteSpace.startsWith('pre') : (parent?.keepsSpaces ?? false);
    this.breaksPageBefore = breaksPage('before');
    this.breaksPageAfter = breaksPage('after');
    this.listType = values.get('list-style-type') ?? parent?.listType ?? 'disc';
    this.heightPt = lengthPt(values.get('height'));

    const background = colorIn(values.get('background') ?? '');
    this.text = textStyle(parent?.text ?? {}, values);
    if (!this.isBlock && background) this.text.highlight = background;
    if (tag === 'a' && attributes.href) this.text.link = attributes.href.trim();
    this.layout = this.isBlock ? this.blockLayout(values, background) : (parent?.layout ?? {});
    const verticalAlign = values.get('vertical-align')?.replace('middle', 'center');
    const numberFormat = values.get('mso-number-format');
    this.box = {
      text: this.text,
      align: this.layout.align,
      verticalAlign:
        verticalAlign === 'top' || verticalAlign === 'center' || verticalAlign === 'bottom'
          ? verticalAlign
          : parent?.box.verticalAlign,
      background: (this.isBlock ? background : undefined) ?? parent?.box.background,
      hasBorders: SIDES.some((side) => isDrawn(values.get(`border-${side}`))),
      widthPt: lengthPt(values.get('width')),
      numberFormat: numberFormat && unescaped(numberFormat),
    };
  }

  child(tag: string, attributes: Attributes): ElementStyle {
    if (this.depth > DEEPEST_INHERITANCE && !this.isHidden) return this.parent!.child(tag, attributes);
    let key = tag;
    for (const name in attributes) {
      const matters =
        name === 'id' ? this.sheet.ids.has(attributes.id!.toLowerCase()) : STYLING_ATTRIBUTES.has(name);
      if (matters) key += `\0${name}=${attributes[name]}`;
    }
    let style = this.children?.get(key);
    if (!style) {
      if (!this.children || this.children.size >= MOST_CACHED_CHILDREN) this.children = new Map();
      this.children.set(key, (style = new ElementStyle(this.sheet, tag, attributes, this)));
    }
    return style;
  }

  /** For when the style sheet has gained rules. */
  forgetChildren(): void {
    this.children = undefined;
  }

  private blockLayout(values: Map<string, string>, background: string | undefined): HtmlLayout {
    const outer = this.parent?.layout ?? {};
    const length = (property: string) => lengthPt(values.get(property), this.text.sizePt);
    const stated = values.get('text-align') ?? '';
    const direction = values.get('direction');
    const align = ALIGNS.has(stated) ? (stated as HtmlAlign) : this.tag === 'table' ? undefined : outer.align;
    const isRightToLeft = direction ? direction === 'rtl' : outer.isRightToLeft;
    if (/^t(able|head|body|foot|[rdh])$/.test(this.tag)) return { align, isRightToLeft };
    const isPage = this.tag === 'body' || this.tag === 'html';
    const ownIndent = isPage ? 0 : (length('margin-left') ?? 0) + (length('padding-left') ?? 0);
    return {
      align,
      isRightToLeft,
      heading: /^h[1-6]$/.test(this.tag) ? Number(this.tag[1]) : outer.heading,
      indentPt: (outer.indentPt ?? 0) + ownIndent,
      firstLinePt: length('text-indent') ?? outer.firstLinePt,
      beforePt: isPage ? 0 : length('margin-top'),
      afterPt: isPage ? 0 : length('margin-bottom'),
      background: background ?? outer.background,
    };
  }
}
