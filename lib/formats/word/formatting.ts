import { clamp } from '@/lib/clamp';
import { familyOf } from '@/lib/formats/office/font-family';

import type { ParagraphLayout, TextStyle } from './model';

// What a style, a list level or the text itself sets. A key that is absent is inherited, so these are
// layered by spreading; a key set to undefined switches the inherited value off.

export interface RunFormat extends Partial<Omit<TextStyle, 'family'>> {
  font?: string;
  caps?: boolean;
  hidden?: boolean;
}

export interface ParagraphFormat extends Partial<ParagraphLayout> {
  /** 0 is "not in a list". */
  listId?: number;
  listLevel?: number;
  startsPage?: boolean;
  /** The positions of inherited tab stops that are taken away. */
  clearedTabs?: number[];
  /** No space is left between this paragraph and a neighbour of the same style. */
  hugsSameStyle?: boolean;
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

/** Word's sixteen named colours, in the order in which DOC numbers them from 1. */
export const NAMED_COLORS: Record<string, string> = {
  black: '#000000',
  blue: '#0000ff',
  cyan: '#00ffff',
  green: '#00ff00',
  magenta: '#ff00ff',
  red: '#ff0000',
  yellow: '#ffff00',
  white: '#ffffff',
  darkBlue: '#000080',
  darkCyan: '#008080',
  darkGreen: '#008000',
  darkMagenta: '#800080',
  darkRed: '#800000',
  darkYellow: '#808000',
  darkGray: '#808080',
  lightGray: '#c0c0c0',
};

export const channelsOf = (color: string) =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16)) as [number, number, number];

export const colorFrom = (channels: number[]) =>
  `#${channels.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;

/** Shading is a pattern of one colour over another, which reads as their mixture. */
export function mixShading(fill: string | undefined, pattern: string | undefined, coverage: number) {
  if (coverage === 0) return fill;
  const over = channelsOf(pattern ?? '#000000');
  return colorFrom(
    channelsOf(fill ?? '#ffffff').map((under, index) => under + (over[index]! - under) * coverage),
  );
}

function brightness(color: string): number {
  const [red, green, blue] = channelsOf(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

/**
 * The colour in which to draw text. Automatic text turns white on a dark ground, as in Word. So that
 * nothing vanishes, it also stands in for a colour that relied on a shape which reflowing leaves out.
 */
export function inkOn({ color, highlight }: TextStyle, shading = '#ffffff'): string {
  const ground = brightness(highlight ?? shading);
  if (color && (color === highlight || Math.abs(brightness(color) - ground) > 20)) return color;
  return ground < 80 ? '#ffffff' : '#000000';
}
