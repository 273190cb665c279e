import type { Color } from '@/lib/formats/vector/model';
import { channelsOf } from '@/lib/utils/color';

const LEAST_DIFFERENCE = 50;

function brightness(color: Color): number {
  const [red, green, blue] = channelsOf(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue;
}

export const inkOver = (fill: Color): Color => (brightness(fill) < 135 ? '#ffffff' : '#000000');

/** Text may rely on a picture or gradient that is drawn as one colour. A translucent ground is not judged. */
export const readableInk = (ink: Color, ground: Color | null): Color =>
  ground?.length === 7 && Math.abs(brightness(ink) - brightness(ground)) < LEAST_DIFFERENCE
    ? inkOver(ground)
    : ink;
