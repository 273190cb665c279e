import { attribute, child, childAt, children, type XmlElement } from '@/lib/formats/ooxml/xml';

import { UNCROPPED } from '../fills';
import type { PictureFill } from '../model';
import { readFill } from './fills';
import { optionalXml, type Scope } from './scope';

/** PowerPoint 2007 keeps the picture in the slide's VML drawing, under the id that the object names. */
function legacyPreview(
  id: string | undefined,
  part: string,
  { officePackage, picture }: Scope,
): PictureFill | null {
  const drawing = officePackage.related(part, 'vmlDrawing');
  const shape = children(optionalXml(officePackage, drawing), 'shape').find((candidate) =>
    [attribute(candidate, 'id'), attribute(candidate, 'spid')].includes(id ?? ''),
  );
  const target = shape && officePackage.target(drawing!, attribute(child(shape, 'imagedata'), 'relid'));
  return target ? { kind: 'picture', load: picture(target), crop: UNCROPPED, opacity: 1 } : null;
}

/** The picture that stands for an embedded object, from its `oleObj`. */
export function objectPreview(
  object: XmlElement | undefined,
  part: string,
  scope: Scope,
): PictureFill | null {
  const element = childAt(object, 'pic', 'blipFill');
  const fill = element && readFill({ element, part }, scope);
  return fill?.kind === 'picture' ? fill : legacyPreview(attribute(object, 'spid'), part, scope);
}
