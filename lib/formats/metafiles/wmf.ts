import { MAX_METAFILE_RECORDS } from '@/constants/graphics-limits';
import { readDib } from '@/lib/formats/pictures/dib';
import { IDENTITY } from '@/lib/formats/vector/matrix';
import type { Box, VectorDrawing } from '@/lib/formats/vector/model';
import type { Point } from '@/lib/formats/vector/path';
import { damagedFile } from '@/lib/utils/errors';

import { drawBitmap, SOURCE_COPY, usesSource } from './bitmaps';
import { MAP_MODE, REGION_MODE } from './device';
import { boxBetween, Fields } from './fields';
import { brushOf, type GdiObject, monochromeBrush, patternBrush, penOf, readFont } from './objects';
import { type Handlers, newPlayer, type Player } from './player';
import type { ArcKind } from './shapes';
import { drawText, narrowText, TEXT_OPTION } from './text';

// Windows metafiles, as laid out in Microsoft's [MS-WMF]. Most records list their fields in reverse.

const PLACEABLE_KEY = 0x9ac6cdd7;
const PLACEABLE_BYTES = 22;
const HEADER_BYTES = 18;
const RECORD_HEADER_BYTES = 6;
const [SET_WINDOW_ORIGIN, SET_WINDOW_EXTENT] = [0x20b, 0x20c];
/** The longer side of a picture that does not give its size. */
const USUAL_POINTS = 400;
/** The bitmap records, some of whose kinds are not decoded. */
const PARTLY_READ = [0x922, 0xb23, 0x940, 0xb41, 0xf43, 0xd33];
const BITMAP_PATTERN = 3;
const MOST_OBJECTS = 4096;

function point(fields: Fields): Point {
  const y = fields.int16();
  return [fields.int16(), y];
}

function edges(fields: Fields): Box {
  const end = point(fields);
  return boxBetween(point(fields), end);
}

function extent(fields: Fields): Box {
  const [[width, height], [x, y]] = [point(fields), point(fields)];
  return { x, y, width, height };
}

const points = (fields: Fields, count = fields.uint16()) => fields.list(count, 4, () => fields.point16());

/** An object takes the lowest free place. */
const create = (read: (fields: Fields) => GdiObject) => (player: Player) => {
  let index = 0;
  while (player.objects.has(index)) index++;
  player.device.output.spend('points', index / 16);
  if (index < MOST_OBJECTS) player.objects.set(index, read(player.fields));
};

const arc =
  (kind: ArcKind) =>
  ({ fields, shapes }: Player) => {
    const [to, from] = [point(fields), point(fields)];
    shapes.arc(kind, edges(fields), from, to);
  };

/** A record that draws with the brush alone has no bitmap, and may have a spare field before its target. */
const blit =
  (isStretched: boolean, hasDib: boolean) =>
  ({ fields, device, shapes }: Player) => {
    const operation = fields.uint32();
    const hasSpare = fields.left === (isStretched ? 18 : 14);
    const size = isStretched ? point(fields) : undefined;
    const [x, y] = point(fields);
    const to = extent(fields.skip(hasSpare ? 2 : 0));
    const [width, height] = size ?? [to.width, to.height];
    const dib = hasDib && usesSource(operation) ? readDib(fields.bytes()) : null;
    drawBitmap(device, shapes, { operation, to, dib, from: { x, y, width, height } });
  };

const HANDLERS: Handlers = {
  0x01e: ({ device }) => device.save(),
  0x127: ({ device, fields }) => device.restore(fields.int16()),
  0x102: ({ device, fields }) => (device.state.isOpaque = fields.uint16() === 2),
  0x104: ({ device, fields }) => (device.state.mix = fields.uint16()),
  0x106: ({ device, fields }) => (device.state.isWinding = fields.uint16() === 2),
  0x12e: ({ device, fields }) => (device.state.textAlign = fields.uint16()),
  0x201: ({ device, fields }) => (device.state.background = fields.color()),
  0x209: ({ device, fields }) => (device.state.textColor = fields.color()),

  [SET_WINDOW_ORIGIN]: ({ device, fields }) => device.setOrigin('window', point(fields)),
  [SET_WINDOW_EXTENT]: ({ device, fields }) => device.setExtent('window', point(fields)),
  0x20f: function offsetWindow({ device, fields }) {
    const [{ x, y }, [dx, dy]] = [device.state.mapping.window, point(fields)];
    device.setOrigin('window', [x + dx, y + dy]);
  },
  0x410: function scaleWindow({ device, fields }) {
    const [[y, byY], [x, byX]] = [point(fields), point(fields)];
    device.scaleExtent('window', x / byX, y / byY);
  },
  0x12c: ({ device }) => device.clearClip(),
  0x415: ({ device, fields }) => device.clipTo(device.placeBox(edges(fields)), REGION_MODE.subtract),
  0x416: ({ device, fields }) => device.clipTo(device.placeBox(edges(fields)), REGION_MODE.and),

  0x2fa: create((fields) => penOf(fields.uint16(), fields.point16()[0], fields.color())),
  0x2fb: create((fields) => readFont(fields, false)),
  0x2fc: create((fields) => brushOf(fields.uint16(), fields.color())),
  0x142: create((fields) =>
    (fields.uint16() === BITMAP_PATTERN ? monochromeBrush : patternBrush)(readDib(fields.skip(2).bytes())),
  ),
  0x1f9: create(() => patternBrush(null)),
  0x0f7: create(() => ({ kind: 'other' })),
  0x6ff: create(() => ({ kind: 'other' })),
  0x12d: ({ device, fields, objects }) => device.select(objects.get(fields.uint16())),
  0x1f0: ({ fields, objects }) => objects.delete(fields.uint16()),

  0x213: ({ shapes, fields }) => shapes.lineTo([point(fields)]),
  0x214: ({ shapes, fields }) => shapes.moveTo(point(fields)),
  0x324: ({ shapes, fields }) => shapes.polygons([points(fields)], true),
  0x325: ({ shapes, fields }) => shapes.polygons([points(fields)], false),
  0x538: function polygons({ shapes, fields }) {
    const counts = fields.list(fields.uint16(), 2, () => fields.uint16());
    shapes.polygons(
      counts.map((count) => points(fields, count)),
      true,
    );
  },
  0x418: ({ shapes, fields }) => shapes.ellipse(edges(fields)),
  0x41b: ({ shapes, fields }) => shapes.rectangle(edges(fields)),
  0x61c: function roundedRectangle({ shapes, fields }) {
    const corner = point(fields);
    shapes.roundedRectangle(edges(fields), corner);
  },
  0x41f: function pixel({ shapes, fields }) {
    const [color, [x, y]] = [fields.color(), point(fields)];
    shapes.fillBox({ x, y, width: 1, height: 1 }, color);
  },
  0x817: arc('arc'),
  0x81a: arc('pie'),
  0x830: arc('chord'),

  0x521: function text({ device, shapes, fields }) {
    const length = fields.uint16();
    const words = narrowText(fields.bytes(length), device.state.font);
    drawText(device, shapes, { text: words, at: point(fields.skip(length % 2)), options: 0, advances: [] });
  },
  0xa32: function spacedText({ device, shapes, fields }) {
    const [at, length, options] = [point(fields), fields.uint16(), fields.uint16()];
    const hasBox = options & (TEXT_OPTION.opaque | TEXT_OPTION.clipped) && fields.left >= length + 8;
    const box = hasBox ? boxBetween(fields.point16(), fields.point16()) : undefined;
    const text = narrowText(fields.bytes(length), device.state.font);
    const advances = fields.skip(length % 2).list(length, 2, () => fields.int16());
    drawText(device, shapes, {
      text,
      at,
      options,
      box,
      advances: advances.length === length ? advances : [],
    });
  },

  0x61d: ({ device, shapes, fields }) =>
    drawBitmap(device, shapes, { operation: fields.uint32(), to: extent(fields) }),
  0x922: blit(false, false),
  0xb23: blit(true, false),
  0x940: blit(false, true),
  0xb41: blit(true, true),
  0xf43: function stretchDib({ device, shapes, fields }) {
    const [operation, from, to] = [fields.uint32(), extent(fields.skip(2)), extent(fields)];
    drawBitmap(device, shapes, { operation, from, to, dib: readDib(fields.bytes()), countsStoredRows: true });
  },
  0xd33: function copyDib({ device, shapes, fields }) {
    const to = extent(fields.skip(10));
    drawBitmap(device, shapes, { operation: SOURCE_COPY, to, dib: readDib(fields.bytes()) });
  },
};

/** Opens each record at its fields, until `visit` returns true or the records end. */
function eachRecord(fields: Fields, start: number, end: number, visit: (type: number) => unknown): void {
  for (let at = start; at + RECORD_HEADER_BYTES <= end;) {
    const length = fields.open(at, RECORD_HEADER_BYTES).uint32() * 2;
    const type = fields.uint16();
    if (type === 0) return;
    if (length < RECORD_HEADER_BYTES || at + length > end) throw damagedFile();
    fields.open(at, length).skip(RECORD_HEADER_BYTES);
    if (visit(type) === true) return;
    at += length;
  }
}

export function readWmf(file: Uint8Array): VectorDrawing | null {
  const fields = new Fields(file).open(0, file.length);
  const isPlaceable = fields.uint32() === PLACEABLE_KEY;
  let window = isPlaceable ? boxBetween(fields.seek(6).point16(), fields.point16()) : undefined;
  const unitsPerInch = isPlaceable ? fields.uint16() : 0;
  const header = isPlaceable ? PLACEABLE_BYTES : 0;
  if (fields.seek(header + 2).uint16() !== HEADER_BYTES / 2) return null;

  if (!window?.width || !window.height) {
    let passed = 0;
    eachRecord(fields, header + HEADER_BYTES, file.length, (type) => {
      if (type === SET_WINDOW_EXTENT) window = boxBetween([0, 0], point(fields));
      return type === SET_WINDOW_EXTENT || ++passed > MAX_METAFILE_RECORDS;
    });
  }
  if (!window?.width || !window.height) return null;
  const [across, down] = [Math.abs(window.width), Math.abs(window.height)];
  const scale = unitsPerInch ? 72 / unitsPerInch : USUAL_POINTS / Math.max(across, down);
  const player = newPlayer(fields, across * scale, down * scale, IDENTITY);
  const { output } = player.device;
  // The program that shows a WMF sets the viewport, so the file's own viewport and mapping mode are ignored.
  player.device.remap({ mode: MAP_MODE.anisotropic, window, viewport: output.page });
  let mayHideContent = false;
  eachRecord(fields, header + HEADER_BYTES, file.length, (type) => {
    output.spend('records', 1);
    mayHideContent ||= PARTLY_READ.includes(type);
    HANDLERS[type]?.(player);
  });
  return mayHideContent && output.drawing.items.length === 0 ? null : output.drawing;
}
