import type { Color } from '@/lib/formats/vector/model';
import { brightness } from '@/lib/utils/color';

const LEAST_DIFFERENCE = 50;

export const inkOver = (fill: Color): Color => (brightness(fill) < 135 ? '#ffffff' : '#000000');

/** Text may rely on a picture or gradient that is drawn as one colour. A translucent ground is not judged. */
export const readableInk = (ink: Color, ground: Color | null): Color =>
  ground?.length === 7 && Math.abs(brightness(ink) - brightness(ground)) < LEAST_DIFFERENCE
    ? inkOver(ground)
    : ink;
