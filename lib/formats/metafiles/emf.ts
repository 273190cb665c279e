import { POINTS_PER_PIXEL } from '@/lib/formats/typography/units';
import { boundsOf, IDENTITY, multiply, transformed } from '@/lib/formats/vector/matrix';
import type { VectorDrawing } from '@/lib/formats/vector/model';
import { cornersOf, rectangle } from '@/lib/formats/vector/path';

import { REGION_MODE } from './device';
import { dibIn, DRAWING_HANDLERS, regionIn } from './emf-drawing';
import { Fields } from './fields';
import { brushOf, type GdiObject, monochromeBrush, objectAt, patternBrush, penOf, readFont } from './objects';
import { type Handlers, newPlayer, type Player } from './player';

// Enhanced metafiles, as laid out in Microsoft's [MS-EMF]. EMF+ records lie inside comments, which are skipped.

const RECORD_HEADER_BYTES = 8;
const [END_OF_FILE, COMMENT] = [14, 70];
const POINTS_PER_MILLIMETRE = 72 / 25.4;
const GEOMETRIC_PEN = 0x10000;
const NULL_PEN = 5;

const create =
  (read: (fields: Fields) => GdiObject) =>
  ({ fields, objects }: Player) =>
    objects.set(fields.uint32(), read(fields));

function extendedPen(fields: Fields): GdiObject {
  const [style, width, brushStyle] = [fields.skip(16).uint32(), fields.uint32(), fields.uint32()];
  return penOf(brushStyle === 1 ? NULL_PEN : style, style & GEOMETRIC_PEN ? width : 0, fields.color());
}

function modifyWorld({ device, fields }: Player): void {
  const [matrix, { world }] = [fields.matrix(), device.state.mapping];
  const byMode = [world, IDENTITY, multiply(matrix, world), multiply(world, matrix), matrix];
  device.remap({ world: byMode[fields.uint32()] ?? world });
}

/** Unlike everything else, a clip region is in device pixels. */
function selectClipRegion({ device, fields }: Player): void {
  const [size, mode] = [fields.uint32(), fields.uint32()];
  if (size === 0) return device.clearClip();
  const boxes = regionIn(fields).map((box) =>
    boundsOf(cornersOf(box).map((corner) => transformed(corner, device.toPage))),
  );
  device.output.spend('points', boxes.length * 4);
  device.clipTo(
    boxes.length > 1 ? boxes.map(rectangle).join('') : (boxes[0] ?? { x: 0, y: 0, width: 0, height: 0 }),
    mode,
  );
}

const scaleExtent =
  (which: 'window' | 'viewport') =>
  ({ device, fields }: Player) =>
    device.scaleExtent(which, fields.int32() / fields.int32(), fields.int32() / fields.int32());

const HANDLERS: Handlers = {
  ...DRAWING_HANDLERS,
  33: ({ device }) => device.save(),
  34: ({ device, fields }) => device.restore(fields.int32()),
  18: ({ device, fields }) => (device.state.isOpaque = fields.uint32() === 2),
  19: ({ device, fields }) => (device.state.isWinding = fields.uint32() === 2),
  20: ({ device, fields }) => (device.state.mix = fields.uint32()),
  22: ({ device, fields }) => (device.state.textAlign = fields.uint32()),
  24: ({ device, fields }) => (device.state.textColor = fields.color()),
  25: ({ device, fields }) => (device.state.background = fields.color()),
  57: ({ device, fields }) => (device.state.isClockwise = fields.uint32() === 2),

  9: ({ device, fields }) => device.setExtent('window', fields.point32()),
  10: ({ device, fields }) => device.setOrigin('window', fields.point32()),
  11: ({ device, fields }) => device.setExtent('viewport', fields.point32()),
  12: ({ device, fields }) => device.setOrigin('viewport', fields.point32()),
  17: ({ device, fields }) => device.remap({ mode: fields.uint32() }),
  31: scaleExtent('viewport'),
  32: scaleExtent('window'),
  35: ({ device, fields }) => device.remap({ world: fields.matrix() }),
  36: modifyWorld,

  28: ({ device }) => (device.state.outerClip = device.state.clip.box),
  29: ({ device, fields }) => device.clipTo(device.placeBox(fields.box32()), REGION_MODE.subtract),
  30: ({ device, fields }) => device.clipTo(device.placeBox(fields.box32()), REGION_MODE.and),
  67: ({ device, shapes, fields }) => device.clipTo(shapes.takePath(), fields.uint32()),
  75: selectClipRegion,

  38: create((fields) => penOf(fields.uint32(), fields.point32()[0], fields.color())),
  39: create((fields) => brushOf(fields.uint32(), fields.color())),
  82: create((fields) => readFont(fields, true)),
  93: create((fields) => monochromeBrush(dibIn(fields.skip(4)))),
  94: create((fields) => patternBrush(dibIn(fields.skip(4)))),
  95: create(extendedPen),
  37: ({ device, fields, objects }) => device.select(objectAt(objects, fields.uint32())),
  40: ({ fields, objects }) => objects.delete(fields.uint32()),
};

/** The picture is its frame, in hundredths of a millimetre, on a device whose size the header gives. */
function playerFor(fields: Fields): Player | null {
  const [bounds, frame] = [fields.seek(8).box32(), fields.box32()];
  const [pixels, millimetres] = [fields.seek(72).point32(), fields.point32()];
  const [scaleX, scaleY] = ([0, 1] as const).map((axis) => {
    const scale = (millimetres[axis] / pixels[axis]) * POINTS_PER_MILLIMETRE;
    return scale > 0 && Number.isFinite(scale) ? scale : POINTS_PER_PIXEL;
  }) as [number, number];
  const hasFrame = frame.width > 0 && frame.height > 0;
  const [byX, byY] = hasFrame ? [POINTS_PER_MILLIMETRE / 100, POINTS_PER_MILLIMETRE / 100] : [scaleX, scaleY];
  const { x, y, width, height } = hasFrame ? frame : bounds;
  if (width <= 0 || height <= 0) return null;
  return newPlayer(fields, width * byX, height * byY, [scaleX, 0, 0, scaleY, -x * byX, -y * byY]);
}

export function readEmf(file: Uint8Array): VectorDrawing | null {
  const fields = new Fields(file).open(0, file.length);
  const player = playerFor(fields);
  if (!player) return null;
  let hasContent = false;
  for (let at = 0; at + RECORD_HEADER_BYTES <= file.length;) {
    const type = fields.open(at, RECORD_HEADER_BYTES).uint32();
    const length = fields.uint32();
    if (type === END_OF_FILE) break;
    if (length < RECORD_HEADER_BYTES || at + length > file.length) return null;
    hasContent ||= type === COMMENT || type in DRAWING_HANDLERS;
    player.device.output.spend('records', 1);
    fields.open(at, length).skip(RECORD_HEADER_BYTES);
    HANDLERS[type]?.(player);
    at += length;
  }
  const { drawing } = player.device.output;
  // Add-ins hide their data behind pictures that are meant to be blank.
  return hasContent && drawing.items.length === 0 ? null : drawing;
}
