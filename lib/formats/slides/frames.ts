import { isSideways } from '@/lib/formats/pictures/orientation';
import { clamp } from '@/lib/utils/clamp';

import { radians } from './geometry/pen';
import type { Frame } from './model';

/** Takes a frame from a group's own coordinates to the slide's. */
export type Placement = (frame: Frame) => Frame;

export const plainFrame = (width: number, height: number): Frame => ({
  x: 0,
  y: 0,
  width,
  height,
  rotation: 0,
  flipH: false,
  flipV: false,
});

/** Within PowerPoint's own range of 1 to 56 inches a side. */
export const slideFrame = (width: number | undefined, height: number | undefined) =>
  plainFrame(clamp(width || 720, 72, 4032), clamp(height || 540, 72, 4032));

/** The same middle, with width and height exchanged. */
export const withSidesSwapped = (frame: Frame): Frame => ({
  ...frame,
  x: frame.x + (frame.width - frame.height) / 2,
  y: frame.y + (frame.height - frame.width) / 2,
  width: frame.height,
  height: frame.width,
});

/** For the members of a group that lies at `outer` on the slide and shows the area `inner` of their coordinates. */
export function groupPlacement(outer: Frame, inner: Frame): Placement {
  const scaleX = inner.width > 0 ? outer.width / inner.width : 1;
  const scaleY = inner.height > 0 ? outer.height / inner.height : 1;
  const [sin, cos] = [Math.sin(radians(outer.rotation)), Math.cos(radians(outer.rotation))];

  return (frame) => {
    // A member on its side is stretched along the group's axes, not its own.
    const isOnItsSide = isSideways(frame.rotation);
    const width = frame.width * (isOnItsSide ? scaleY : scaleX);
    const height = frame.height * (isOnItsSide ? scaleX : scaleY);
    const dx = ((frame.x + frame.width / 2 - inner.x) * scaleX - outer.width / 2) * (outer.flipH ? -1 : 1);
    const dy = ((frame.y + frame.height / 2 - inner.y) * scaleY - outer.height / 2) * (outer.flipV ? -1 : 1);
    return {
      x: outer.x + outer.width / 2 + dx * cos - dy * sin - width / 2,
      y: outer.y + outer.height / 2 + dx * sin + dy * cos - height / 2,
      width,
      height,
      rotation: outer.rotation + (outer.flipH === outer.flipV ? frame.rotation : -frame.rotation),
      flipH: frame.flipH !== outer.flipH,
      flipV: frame.flipV !== outer.flipV,
    };
  };
}
