import { withLightness } from '@/lib/formats/drawingml/colors';
import { channelsOf, colorFrom } from '@/lib/utils/color';

/** Moves the lightness towards white (1) or black (-1), and keeps hue and saturation. */
export const tinted = (color: string, tint: number) =>
  withLightness(color, 1 - Math.abs(tint), Math.max(tint, 0)).toUpperCase();

/** `share` is how much of `other` it has, from 0 to 1. */
export function blend(one: string, other: string, share: number): string {
  const others = channelsOf(other);
  return colorFrom(
    channelsOf(one).map((channel, at) => channel + (others[at]! - channel) * share),
  ).toUpperCase();
}

/** The share of ink in each of Excel's fill patterns, by the number that XLS gives it. */
const PATTERN_INK = [
  0, 1, 0.5, 0.75, 0.25, 0.5, 0.5, 0.5, 0.5, 0.5, 0.75, 0.25, 0.25, 0.25, 0.25, 0.44, 0.38, 0.125, 0.06,
];

/** One colour for a pattern, as it looks from afar. */
export function patternColor(pattern: number, ink: string | undefined, ground: string | undefined) {
  if (pattern <= 1) return pattern === 1 ? ink : undefined;
  return blend(ground ?? '#FFFFFF', ink ?? '#000000', PATTERN_INK[pattern] ?? 0);
}
