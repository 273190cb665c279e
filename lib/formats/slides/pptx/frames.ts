import { booleanAttribute, child, type XmlElement } from '@/lib/formats/ooxml/xml';

import type { Frame } from '../model';
import { degrees, points } from '@/lib/formats/drawingml/units';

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
