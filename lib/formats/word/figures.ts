import type { Crop } from '@/lib/formats/pictures/crop';
import { clamp } from '@/lib/utils/clamp';

import type { Figure } from './model';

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
