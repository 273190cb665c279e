import { booleanAttribute, child, type XmlElement } from '@/lib/formats/ooxml/xml';

import { radians } from '../geometry/pen';
import type { Frame } from '../model';
import { degrees, points } from './units';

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

export function readFrame(transform: XmlElement | undefined, offsetName = 'off', extentName = 'ext'): Frame {
  const [offset, extent] = [child(transform, offsetName), child(transform, extentName)];
  return {
    x: points(offset, 'x') ?? 0,
    y: points(offset, 'y') ?? 0,
    width: Math.max(0, points(extent, 'cx') ?? 0),
    height: Math.max(0, points(extent, 'cy') ?? 0),
    rotation: degrees(transform, 'rot') ?? 0,
    flipH: booleanAttribute(transform, 'flipH') ?? false,
    flipV: booleanAttribute(transform, 'flipV') ?? false,
  };
}

/** For the members of a group that lies at `outer` on the slide and shows the area `inner` of their coordinates. */
export function groupPlacement(outer: Frame, inner: Frame): Placement {
  const scaleX = inner.width > 0 ? outer.width / inner.width : 1;
  const scaleY = inner.height > 0 ? outer.height / inner.height : 1;
  const [sin, cos] = [Math.sin(radians(outer.rotation)), Math.cos(radians(outer.rotation))];

  return (frame) => {
    // A member on its side is stretched along the group's axes, not its own.
    const isOnItsSide = Math.round(frame.rotation / 90) % 2 !== 0;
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
