import { clamp } from '@/lib/clamp';

import type { Crop, Figure } from './model';

export type Size = Pick<Figure, 'widthPt' | 'heightPt'>;

const UNSTATED_SIZE_PT = 144;
const LONGEST_LABEL = 120;

export function figure(
  { widthPt, heightPt }: Size,
  label?: string,
  load: Figure['load'] = () => null,
  crop?: Crop,
): Figure {
  return {
    kind: 'figure',
    load,
    label:
      label
        ?.trim()
        .split(/[\r\n]/)[0]!
        .slice(0, LONGEST_LABEL) || 'Picture',
    widthPt: clamp(widthPt || UNSTATED_SIZE_PT, 1, 3168),
    heightPt: clamp(heightPt || UNSTATED_SIZE_PT, 1, 3168),
    crop,
  };
}

/** Undefined when nothing is cut off, or nothing would be left. */
export function cropOf(cut: (side: keyof Crop) => number): Crop | undefined {
  const crop = { left: cut('left'), top: cut('top'), right: cut('right'), bottom: cut('bottom') };
  const leavesSome = crop.left + crop.right < 0.99 && crop.top + crop.bottom < 0.99;
  return leavesSome && Object.values(crop).some(Boolean) ? crop : undefined;
}

/** Where the whole picture lies, from the top left of a frame that shows only its cropped part. */
export function uncropped(crop: Crop | undefined, frameWidth: number, frameHeight: number) {
  const { left = 0, top = 0, right = 0, bottom = 0 } = crop ?? {};
  const width = frameWidth / (1 - left - right);
  const height = frameHeight / (1 - top - bottom);
  return { left: -left * width, top: -top * height, width, height };
}
