import { brightness, channelsOf, colorFrom } from '@/lib/utils/color';

import type { TextStyle } from './model';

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

/** Shading is a pattern of one colour over another, which reads as their mixture. */
export function mixShading(fill: string | undefined, pattern: string | undefined, coverage: number) {
  if (coverage === 0) return fill;
  const over = channelsOf(pattern ?? '#000000');
  return colorFrom(
    channelsOf(fill ?? '#ffffff').map((under, index) => under + (over[index]! - under) * coverage),
  );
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
