import type { Crop } from '@/lib/formats/pictures/crop';
import { isSideways, isUpright, type Orientation } from '@/lib/formats/pictures/orientation';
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

/** Files give a picture's size before it is rotated. */
export function rotated(upright: Figure, orientation: Orientation): Figure {
  if (isUpright(orientation)) return upright;
  const angle = (orientation.rotation * Math.PI) / 180;
  const [cosine, sine] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const widthPt = upright.widthPt * cosine + upright.heightPt * sine;
  const heightPt = upright.widthPt * sine + upright.heightPt * cosine;
  const ratios = { widthRatio: upright.widthPt / widthPt, heightRatio: upright.heightPt / heightPt };
  return { ...upright, widthPt, heightPt, transform: { ...orientation, ...ratios } };
}

/** The bounds of a floating OfficeArt shape are stored turned by a quarter when the shape lies on its side. */
export const sizeBeforeRotation = (bounds: Size, rotation: number): Size =>
  isSideways(rotation) ? { widthPt: bounds.heightPt, heightPt: bounds.widthPt } : bounds;
