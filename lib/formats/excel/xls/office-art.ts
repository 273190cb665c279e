import { MAX_XML_DEPTH } from '@/constants/office-limits';
import { ART, PROPERTY, rectangleOf, shapeProperties, storedPicture } from '@/lib/formats/ole/office-art';
import { type OfficeRecord, recordAt, recordIn, recordsIn, recordsOf } from '@/lib/formats/ole/records';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';
import type { Picture } from '@/lib/formats/pictures/picture';
import { concatBytes, dataViewOf } from '@/lib/utils/bytes';

import { placeInGroup } from '../drawings';
import type { Edges } from '../model';

const HIDDEN = 0x20002;

/** The pictures in a workbook's drawing group, which is stored cut into pieces. */
export const storedPictures = (pieces: Uint8Array[]): (Picture | null)[] =>
  recordsIn(recordIn(recordAt(concatBytes(pieces), 0), ART.pictureStore)).map((entry) =>
    storedPicture(entry),
  );

export interface Shape {
  edges?: Edges;
  /** For a group: the coordinates in which its members are placed. */
  space?: Edges;
  pictureNumber: number;
  hidden: boolean;
}

/** Two bytes of flags, then each edge as a row or column and a part of it. */
export function anchorEdges(anchor: Uint8Array | undefined): Edges | undefined {
  if (!anchor || anchor.length < 18) return undefined;
  const view = dataViewOf(anchor);
  const edge = (at: number, parts: number) =>
    view.getUint16(at, true) + Math.min(1, view.getUint16(at + 2, true) / parts);
  return { left: edge(2, 1024), top: edge(6, 256), right: edge(10, 1024), bottom: edge(14, 256) };
}

function edgesOf(shape: OfficeRecord, group: Shape | undefined): Edges | undefined {
  const anchored = anchorEdges(recordIn(shape, ART.clientAnchor)?.body);
  if (anchored) return anchored;
  const place = rectangleOf(recordIn(shape, ART.childAnchor)?.body);
  return place && group?.space && group.edges && placeInGroup(place, group.space, group.edges);
}

function readShape(record: OfficeRecord, group: Shape | undefined): Shape {
  const properties = shapeProperties(record);
  return {
    edges: edgesOf(record, group),
    space: rectangleOf(recordIn(record, ART.groupSpace)?.body),
    pictureNumber: properties.get(PROPERTY.picture)?.value ?? 0,
    hidden: ((properties.get(PROPERTY.visibility)?.value ?? 0) & HIDDEN) === HIDDEN,
  };
}

/** A sheet's shapes, in the order of their OBJ records. */
export function sheetShapes(pieces: Uint8Array[]): Shape[] {
  const shapes: Shape[] = [];
  const visit = (members: OfficeRecord[], parent: Shape | undefined, depth: number) => {
    if (depth > MAX_XML_DEPTH) throw nestedTooDeeply();
    let own: Shape | undefined;
    for (const member of members) {
      if (member.type === ART.drawing || member.type === ART.group) visit(recordsIn(member), own, depth + 1);
      if (member.type !== ART.shape) continue;
      const shape = readShape(member, own ?? parent);
      own ??= shape;
      if (recordIn(member, ART.clientData)) shapes.push(shape);
    }
  };
  visit(recordsOf(concatBytes(pieces)), undefined, 0);
  return shapes;
}
