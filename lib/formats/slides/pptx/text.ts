import {
  attribute,
  booleanAttribute,
  child,
  childAmong,
  childAt,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { themeFont } from '@/lib/formats/drawingml/theme';
import { clamp } from '@/lib/utils/clamp';

import { ListCounter } from '../list-counter';
import type { Color, Paragraph, Run, TextBody } from '../model';
import { DEFAULT_TAB_INTERVAL, markerRun, shownText, singleLineHeight } from '../text-layout';
import { colorIn, themeColor } from '@/lib/formats/drawingml/colors';
import { fillElementIn, flatColorOf } from './fills';
import { BULLET_ELEMENTS, markerText } from './markers';
import { inherited, inheritedChild, type Scope } from './scope';
import { fraction, points, typePoints } from '@/lib/formats/drawingml/units';

type Maybe = XmlElement | undefined;

/** What a text box inherits, each list in order of precedence. */
export interface TextDefaults {
  /** `bodyPr` elements. */
  boxes: Maybe[];
  /** Elements that hold `lvl1pPr` to `lvl9pPr`. */
  listStyles: Maybe[];
  /** From the shape's or table's style. They override the lists, and the box's own formatting overrides them. */
  color?: Color;
  bold?: boolean;
}

const ALIGNMENTS = new Map(
  Object.entries({ ctr: 'center', r: 'right', just: 'justify', dist: 'justify' } as const),
);
const ANCHORS = new Map(Object.entries({ ctr: 'middle', b: 'bottom' } as const));
const TAB_LEADS = new Map(Object.entries({ ctr: 0.5, r: 1, dec: 1 }));
const FITS = ['noAutofit', 'normAutofit', 'spAutoFit'];

export const anchorOf = (name: string | undefined): TextBody['anchor'] => ANCHORS.get(name ?? '') ?? 'top';

class BodyReader {
  private readonly scope: Scope;
  private readonly defaults: TextDefaults;
  private readonly ownStyle: Maybe;
  /** PowerPoint stores how far it shrank the text to fit the box. */
  private readonly fit: Maybe;
  private readonly counter = new ListCounter();

  constructor(body: XmlElement, defaults: TextDefaults, scope: Scope) {
    this.scope = scope;
    this.defaults = defaults;
    this.ownStyle = child(body, 'lstStyle');
    this.fit = childAt(body, 'bodyPr', 'normAutofit');
  }

  paragraph(element: XmlElement): Paragraph {
    const own = child(element, 'pPr');
    const level = clamp(Math.round(numberAttribute(own, 'lvl') ?? 0), 0, 8);
    const levels = [this.ownStyle, ...this.defaults.listStyles].map((style) =>
      child(style, `lvl${level + 1}pPr`),
    );
    const sources = [own, ...levels];
    const runDefaults = [child(own, 'defRPr'), ...levels.map((source) => child(source, 'defRPr'))];

    const runs = children(element).flatMap((node) => this.runsOf(node, runDefaults));
    const hasText = runs.some(({ text }) => text.trim() !== '');
    if (runs.length === 0) runs.push(this.run('', [child(element, 'endParaRPr'), ...runDefaults]));
    this.scope.budget.spend('runs', runs.length);

    const line = singleLineHeight(runs);
    const spacing = (name: string, reduction = 0) => {
      const setting = inheritedChild(sources, name);
      const lines = fraction(child(setting, 'spcPct'), 'val');
      return lines === undefined
        ? typePoints(child(setting, 'spcPts'), 'val')
        : line * Math.max(0, lines - reduction);
    };
    const reduction = fraction(this.fit, 'lnSpcReduction') ?? 0;
    const indent = Math.max(0, inherited(sources, (source) => points(source, 'marL')) ?? 0);
    return {
      runs,
      marker: hasText ? this.marker(sources, level, runs[0]!) : null,
      align: ALIGNMENTS.get(inherited(sources, (source) => attribute(source, 'algn')) ?? '') ?? 'left',
      isRightToLeft: inherited(sources, (source) => booleanAttribute(source, 'rtl')) ?? false,
      indent,
      firstIndent: Math.max(0, indent + (inherited(sources, (source) => points(source, 'indent')) ?? 0)),
      lineHeight: Math.max(1, spacing('lnSpc', reduction) ?? line * (1 - reduction)),
      spaceBefore: spacing('spcBef', reduction) ?? 0,
      spaceAfter: spacing('spcAft', reduction) ?? 0,
      tabStops: children(inheritedChild(sources, 'tabLst')).map((tab) => ({
        position: points(tab, 'pos') ?? 0,
        lead: TAB_LEADS.get(attribute(tab, 'algn') ?? '') ?? 0,
      })),
      tabInterval: inherited(sources, (source) => points(source, 'defTabSz')) || DEFAULT_TAB_INTERVAL,
    };
  }

  private runsOf(node: XmlElement, runDefaults: Maybe[]): Run[] {
    const run = (text: string) => [this.run(text, [child(node, 'rPr'), ...runDefaults])];
    if (node.tagName === 'br') return run('\n');
    if (node.tagName !== 'r' && node.tagName !== 'fld') return [];
    if (attribute(node, 'type') === 'slidenum') return run(`${this.scope.slideNumber}`);
    return run(textOf(child(node, 't')).replace(/_x000[ABD]_|\r\n?|\v/g, '\n'));
  }

  /** `sources` starts with the three that belong to this text box: the run's, the paragraph's and the box's. */
  private run(text: string, sources: Maybe[]): Run {
    const { scope, defaults } = this;
    const own = sources.slice(0, 3);
    const value = (name: string) => inherited(sources, (source) => attribute(source, name));
    const flag = (from: Maybe[], name: string) => inherited(from, (source) => booleanAttribute(source, name));
    const colorFrom = (from: Maybe[]) => {
      const fill = inherited(from, fillElementIn);
      // Lettering that is only outlined, or filled with a picture, is drawn solid.
      const outline = fill && fillElementIn(inheritedChild(from, 'ln'));
      return (fill && flatColorOf(fill, scope)) ?? (outline && flatColorOf(outline, scope)) ?? undefined;
    };
    const isLink = child(sources[0], 'hlinkClick') !== undefined;
    const font = themeFont(scope.theme, attribute(inheritedChild(sources, 'latin'), 'typeface') ?? '+mn-lt');
    const symbolFont = attribute(inheritedChild(sources, 'sym'), 'typeface');
    const baseline = parseFloat(value('baseline') ?? '0');
    const size = inherited(sources, (source) => typePoints(source, 'sz')) ?? 18;
    return {
      text: shownText(text, font, symbolFont),
      size: clamp(size * (fraction(this.fit, 'fontScale') ?? 1), 1, 4000),
      color: isLink
        ? themeColor('hlink', scope)
        : (colorFrom(own) ?? defaults.color ?? colorFrom(sources) ?? themeColor('tx1', scope)),
      highlight: colorIn(inheritedChild(sources, 'highlight'), scope) ?? null,
      font,
      bold: flag(own, 'b') ?? defaults.bold ?? flag(sources, 'b') ?? false,
      italic: flag(sources, 'i') ?? false,
      underline: isLink || (value('u') ?? 'none') !== 'none',
      strike: (value('strike') ?? 'noStrike') !== 'noStrike',
      capitals: value('cap') === 'all',
      shift: baseline > 0 ? 'super' : baseline < 0 ? 'sub' : null,
    };
  }

  private marker(sources: Maybe[], level: number, first: Run): Run | null {
    const setting = (...names: string[]) => inherited(sources, (source) => childAmong(source, names));
    const font = attribute(setting('buFont', 'buFontTx'), 'typeface');
    const text = markerText(setting(...BULLET_ELEMENTS), font, level, this.counter);
    if (!text) return null;
    const size = setting('buSzPct', 'buSzPts', 'buSzTx');
    const scale = size?.tagName === 'buSzPct' ? fraction(size, 'val') : undefined;
    return markerRun(first, text, scale, colorIn(setting('buClr', 'buClrTx'), this.scope));
  }
}

export const hasText = (body: Maybe) =>
  children(body, 'p').some((paragraph) =>
    children(paragraph).some(
      (node) => attribute(node, 'type') === 'slidenum' || textOf(child(node, 't')).trim() !== '',
    ),
  );

export function readTextBody(body: XmlElement, defaults: TextDefaults, scope: Scope): TextBody {
  const boxes = [child(body, 'bodyPr'), ...defaults.boxes];
  const value = (name: string) => inherited(boxes, (box) => attribute(box, name));
  const inset = (name: string, initial: number) => inherited(boxes, (box) => points(box, name)) ?? initial;
  const reader = new BodyReader(body, defaults, scope);
  return {
    paragraphs: children(body, 'p').map((paragraph) => reader.paragraph(paragraph)),
    insets: {
      left: inset('lIns', 7.2),
      top: inset('tIns', 3.6),
      right: inset('rIns', 7.2),
      bottom: inset('bIns', 3.6),
    },
    anchor: anchorOf(value('anchor')),
    wraps: value('wrap') !== 'none',
    shrinksToFit: inherited(boxes, (box) => childAmong(box, FITS))?.tagName === 'normAutofit',
    columnCount: clamp(parseInt(value('numCol') ?? '1', 10) || 1, 1, 16),
  };
}
