import { mix } from '@/lib/formats/drawingml/colors';
import { clamp } from '@/lib/utils/clamp';

import type { Color, Fill } from './model';

export const solid = (color: Color | undefined): Fill | null => (color ? { kind: 'solid', color } : null);

export const UNCROPPED = { left: 0, top: 0, right: 0, bottom: 0 };

/** A picture that was made brighter, as for a watermark, is faded instead. `brightness` is at most 1. */
export const fadedBy = (brightness: number) => clamp(1 - brightness, 0.1, 1);

/** A pattern is drawn as the colour that it has from afar. Most are a quarter ink. */
export const patternFill = (ink: Color, paper: Color) => solid(mix(mix(ink, paper), paper));

/** One colour for a fill, where only one can be drawn: text, lines and table cells. */
export function flatColor(fill: Fill | null): Color | null {
  if (fill?.kind === 'gradient') return mix(fill.stops[0]!.color, fill.stops[fill.stops.length >> 1]!.color);
  return fill?.kind === 'picture' ? (fill.ground ?? null) : (fill?.color ?? null);
}
