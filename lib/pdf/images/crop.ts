import { clamp } from '@/lib/utils/clamp';

import type { Crop, ImageEdit } from './redraw';

/** As a fraction of the picture, so that the corners can still be told apart. */
const LEAST_SPAN = 0.1;

export interface Corner {
  across: 'left' | 'right';
  down: 'top' | 'bottom';
}

/** Moves one corner by fractions of the picture, keeping it inside and clear of the opposite corner. */
export function movedCorner(crop: Crop, { across, down }: Corner, x: number, y: number): Crop {
  const start = (value: number, end: number) => clamp(value, 0, end - LEAST_SPAN);
  const end = (value: number, from: number) => clamp(value, from + LEAST_SPAN, 1);
  return {
    ...crop,
    [across]: across === 'left' ? start(crop.left + x, crop.right) : end(crop.right + x, crop.left),
    [down]: down === 'top' ? start(crop.top + y, crop.bottom) : end(crop.bottom + y, crop.top),
  };
}

/** A quarter turn clockwise. The crop turns too, so it keeps the same part of the picture. */
export const turned = ({ crop, quarterTurns }: ImageEdit): ImageEdit => ({
  crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  quarterTurns: (quarterTurns + 1) % 4,
});
