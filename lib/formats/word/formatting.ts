import { familyOf } from '@/lib/formats/typography/font-family';
import { clamp } from '@/lib/utils/clamp';

import type { ParagraphLayout, TextStyle } from './model';

// What a style, a list level or the text itself sets. A key that is absent is inherited, so these are
// layered by spreading; a key set to undefined switches the inherited value off.

export interface RunFormat extends Partial<Omit<TextStyle, 'family'>> {
  font?: string;
  caps?: boolean;
  hidden?: boolean;
  link?: string;
}

export interface ParagraphFormat extends Partial<ParagraphLayout> {
  /** 0 is "not in a list". */
  listId?: number;
  listLevel?: number;
  startsPage?: boolean;
  /** The positions of inherited tab stops that are taken away. */
  clearedTabs?: number[];
  /** No space is left between this paragraph and a neighbour of the same style. */
  contextualSpacing?: boolean;
}

export const TWIPS_PER_POINT = 20;

export const PLAIN_LAYOUT: ParagraphLayout = {
  align: 'left',
  isRightToLeft: false,
  indentPt: 0,
  firstLinePt: 0,
  beforePt: 0,
  afterPt: 0,
  lineSpacing: 1,
  heading: undefined,
  shading: undefined,
  hasRuleBelow: false,
  tabs: [],
};

/** Hands out one object for each distinct style, so that runs are compared and stored cheaply. */
export class TextStyles {
  private readonly known = new Map<string, TextStyle>();

  of(format: RunFormat): TextStyle {
    const { font = '', sizePt = 10, script, color, highlight } = format;
    const { bold = false, italic = false, underline = false, strike = false } = format;
    const key = `${font}|${sizePt}|${+bold}${+italic}${+underline}${+strike}${script}${color}|${highlight}`;
    let style = this.known.get(key);
    if (!style) {
      style = {
        family: familyOf(font),
        sizePt: clamp(sizePt, 1, 200),
        bold,
        italic,
        underline,
        strike,
        script,
        color,
        highlight,
      };
      this.known.set(key, style);
    }
    return style;
  }
}
