import {
  attribute,
  booleanAttribute,
  child,
  childNumber,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { mixShading, NAMED_COLORS } from '../colors';
import { type ParagraphFormat, type RunFormat, TWIPS_PER_POINT } from '../formatting';
import type { Align, TabStop } from '../model';

type Maybe = XmlElement | undefined;

const POINTS_PER_UNIT: Record<string, number> = {
  pt: 1,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
  pc: 12,
  pi: 12,
  px: 0.75,
};
const ALIGNMENTS: Record<string, Align> = {
  center: 'center',
  right: 'right',
  end: 'right',
  decimal: 'right',
  both: 'justify',
  distribute: 'justify',
};
const LEADERS: Record<string, TabStop['leader']> = { dot: '.', middleDot: '.', underscore: '_', hyphen: '-' };
const AUTOMATIC_SPACING_PT = 14;

export const valueOf = (element: Maybe) => attribute(element, 'val');
export const childValue = (element: Maybe, name: string) => valueOf(child(element, name));

/** A switch is on when it is present with no value. */
export const isOn = (element: Maybe) => element !== undefined && (booleanAttribute(element, 'val') ?? true);

/** A length with a unit, as Strict files and shapes give it, or else a count of `perPoint`ths of a point. */
export function toPoints(value: string | undefined, perPoint = TWIPS_PER_POINT): number | undefined {
  const amount = parseFloat(value ?? '');
  if (!value || !Number.isFinite(amount)) return undefined;
  const unit = POINTS_PER_UNIT[value.slice(-2)];
  return unit ? amount * unit : amount / perPoint;
}

export const points = (element: Maybe, name: string) => toPoints(attribute(element, name));

const hexColor = (value = '') =>
  /^#?[\da-f]{6}$/i.test(value) ? `#${value.slice(-6).toLowerCase()}` : undefined;

export function shadingOf(shd: Maybe): string | undefined {
  const pattern = valueOf(shd) ?? '';
  if (pattern === 'nil') return undefined;
  const percent = pattern === 'solid' ? 100 : Number(/^pct(\d\d?)$/.exec(pattern)?.[1] ?? 0);
  return mixShading(hexColor(attribute(shd, 'fill')), hexColor(attribute(shd, 'color')), percent / 100);
}

export const isVisibleBorder = (border: Maybe) => !['nil', 'none'].includes(valueOf(border) ?? 'nil');

export function runFormat(rPr: Maybe): RunFormat {
  const format: RunFormat = {};
  for (const element of children(rPr)) {
    switch (element.tagName) {
      case 'b':
        format.bold = isOn(element);
        break;
      case 'i':
        format.italic = isOn(element);
        break;
      case 'u':
        if (valueOf(element) !== undefined || !attribute(element, 'color'))
          format.underline = valueOf(element) !== 'none';
        break;
      case 'strike':
      case 'dstrike':
        format.strike ||= isOn(element);
        break;
      case 'caps':
        format.caps = isOn(element);
        break;
      case 'vanish':
        format.hidden = isOn(element);
        break;
      case 'sz':
        format.sizePt = toPoints(valueOf(element), 2) || undefined;
        break;
      case 'color':
        format.color = hexColor(valueOf(element));
        break;
      case 'highlight':
        format.highlight = NAMED_COLORS[valueOf(element) ?? ''];
        break;
      case 'shd':
        format.highlight ??= shadingOf(element);
        break;
      case 'vertAlign':
        format.script =
          valueOf(element) === 'superscript' ? 'super' : valueOf(element) === 'subscript' ? 'sub' : undefined;
        break;
      case 'rFonts': {
        const font = attribute(element, 'asciiTheme') ?? attribute(element, 'ascii');
        if (font) format.font = font;
      }
    }
  }
  return format;
}

function assignDefined(format: ParagraphFormat, values: ParagraphFormat): void {
  for (const key in values) {
    const value = values[key as keyof ParagraphFormat];
    if (value !== undefined) (format as Record<string, unknown>)[key] = value;
  }
}

function spacingOf(spacing: XmlElement): ParagraphFormat {
  const gap = (side: string) =>
    booleanAttribute(spacing, `${side}Autospacing`) ? AUTOMATIC_SPACING_PT : points(spacing, side);
  const line = points(spacing, 'line');
  const isMultiple = (attribute(spacing, 'lineRule') ?? 'auto') === 'auto';
  return {
    beforePt: gap('before'),
    afterPt: gap('after'),
    lineSpacing: line && (isMultiple ? line / 12 : 1),
  };
}

const tabStops = (tabs: XmlElement): TabStop[] =>
  children(tabs, 'tab')
    .filter((tab) => !['clear', 'bar', 'num'].includes(valueOf(tab) ?? ''))
    .map((tab) => ({
      atPt: points(tab, 'pos') ?? 0,
      align: ALIGNMENTS[valueOf(tab) ?? ''] ?? 'left',
      leader: LEADERS[attribute(tab, 'leader') ?? ''],
    }));

export function paragraphFormat(pPr: Maybe): ParagraphFormat {
  const format: ParagraphFormat = {};
  for (const element of children(pPr)) {
    switch (element.tagName) {
      case 'jc':
        format.align = ALIGNMENTS[valueOf(element) ?? ''] ?? 'left';
        break;
      case 'bidi':
        format.isRightToLeft = isOn(element);
        break;
      case 'ind': {
        const hanging = points(element, 'hanging');
        assignDefined(format, {
          indentPt: points(element, 'left') ?? points(element, 'start'),
          firstLinePt: hanging ? -hanging : (points(element, 'firstLine') ?? hanging),
        });
        break;
      }
      case 'spacing':
        assignDefined(format, spacingOf(element));
        break;
      case 'numPr':
        assignDefined(format, {
          listId: childNumber(element, 'numId'),
          listLevel: childNumber(element, 'ilvl'),
        });
        break;
      case 'outlineLvl': {
        const level = numberAttribute(element, 'val') ?? 9;
        format.heading = level < 9 ? level + 1 : undefined;
        break;
      }
      case 'shd':
        format.shading = shadingOf(element);
        break;
      case 'pBdr':
        format.hasRuleBelow =
          isVisibleBorder(child(element, 'bottom')) && !isVisibleBorder(child(element, 'left'));
        break;
      case 'tabs':
        format.tabs = tabStops(element);
        format.clearedTabs = children(element, 'tab')
          .filter((tab) => valueOf(tab) === 'clear')
          .map((tab) => points(tab, 'pos') ?? 0);
        break;
      case 'pageBreakBefore':
        format.startsPage = isOn(element);
        break;
      case 'contextualSpacing':
        format.contextualSpacing = isOn(element);
    }
  }
  return format;
}
