import { viewOf } from '@/lib/formats/binary';
import { type Picture, pictureFrom } from '@/lib/formats/picture';

import { placeInGroup } from '../drawings';
import type { Edges } from '../model';

const SHAPE_GROUP = 0xf003;
const SHAPE = 0xf004;
const PICTURE_ENTRY = 0xf007;
const GROUP_SPACE = 0xf009;
const PROPERTIES = 0xf00b;
const ANCHOR_IN_GROUP = 0xf00f;
const ANCHOR_ON_SHEET = 0xf010;
const OBJECT_FOLLOWS = 0xf011;

const PICTURE_NUMBER = 0x0104;
const VISIBILITY = 0x03bf;
const HIDDEN = 0x20002;

interface ArtRecord {
  type: number;
  instance: number;
  /** Empty for a container, whose members are the records that follow it up to `end`. */
  body: Uint8Array;
  end: number;
}

function* artRecords(pieces: Uint8Array[]): Generator<ArtRecord> {
  const bytes = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    bytes.set(piece, filled);
    filled += piece.length;
  }
  const view = viewOf(bytes);
  for (let at = 0; at + 8 <= bytes.length;) {
    const header = view.getUint16(at, true);
    const end = at + 8 + view.getUint32(at + 4, true);
    const next = (header & 0xf) === 0xf ? at + 8 : end;
    yield {
      type: view.getUint16(at + 2, true),
      instance: header >> 4,
      body: bytes.subarray(at + 8, next),
      end,
    };
    at = next;
  }
}

/** The pictures in a workbook's drawing group. */
export function storedPictures(pieces: Uint8Array[]): (Picture | null)[] {
  return [...artRecords(pieces)]
    .filter(({ type }) => type === PICTURE_ENTRY)
    .map(({ body }) => {
      const blip = body.subarray(36 + (body[33] ?? 0));
      const idBytes = (blip[0] ?? 0) & 0x10 ? 32 : 16;
      return pictureFrom(blip.subarray(8 + idBytes + 1));
    });
}

export interface Shape {
  edges?: Edges;
  space?: Edges;
  pictureNumber?: number;
  hidden?: boolean;
}

function rectangle(view: DataView): Edges {
  const side = (index: number) => view.getInt32(index * 4, true);
  return { left: side(0), top: side(1), right: side(2), bottom: side(3) };
}

function sheetAnchor(view: DataView): Edges {
  const edge = (at: number, parts: number) =>
    view.getUint16(at, true) + Math.min(1, view.getUint16(at + 2, true) / parts);
  return { left: edge(2, 1024), top: edge(6, 256), right: edge(10, 1024), bottom: edge(14, 256) };
}

function readProperties(view: DataView, count: number, shape: Shape): void {
  for (let at = 0; at < count * 6 && at + 6 <= view.byteLength; at += 6) {
    const id = view.getUint16(at, true) & 0x3fff;
    const value = view.getUint32(at + 2, true);
    if (id === PICTURE_NUMBER) shape.pictureNumber = value;
    if (id === VISIBILITY) shape.hidden = (value & HIDDEN) === HIDDEN;
  }
}

/** A sheet's shapes, in the order of their OBJ records. */
export function sheetShapes(pieces: Uint8Array[]): Shape[] {
  const shapes: Shape[] = [];
  // A group's first shape stands for the group itself.
  const groups: { end: number; own?: Shape }[] = [];
  let shape: Shape = {};
  let parent: Shape | undefined;
  for (const { type, instance, body, end } of artRecords(pieces)) {
    const view = viewOf(body);
    while (groups.length > 0 && end > groups[groups.length - 1]!.end) groups.pop();
    if (type === SHAPE_GROUP) groups.push({ end });
    else if (type === SHAPE) {
      const group = groups[groups.length - 1];
      parent = group?.own ?? groups[groups.length - 2]?.own;
      shape = {};
      if (group) group.own ??= shape;
    } else if (type === PROPERTIES) readProperties(view, instance, shape);
    else if (type === OBJECT_FOLLOWS) shapes.push(shape);
    else if (type === ANCHOR_ON_SHEET && body.length >= 18) shape.edges = sheetAnchor(view);
    else if (type === GROUP_SPACE && body.length >= 16) shape.space = rectangle(view);
    else if (type === ANCHOR_IN_GROUP && body.length >= 16 && parent?.space && parent.edges) {
      shape.edges = placeInGroup(rectangle(view), parent.space, parent.edges);
    }
  }
  return shapes;
}
