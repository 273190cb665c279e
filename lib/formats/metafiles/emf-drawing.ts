import { readDib } from '@/lib/formats/pictures/dib';
import type { Box } from '@/lib/formats/vector/model';
import type { Point } from '@/lib/formats/vector/path';
import { colorFrom } from '@/lib/utils/color';

import { drawBitmap, SOURCE_COPY, type Transfer } from './bitmaps';
import { boxBetween, type Fields } from './fields';
import { objectAt } from './objects';
import type { Handlers, Player } from './player';
import type { ArcKind } from './shapes';
import { drawText, narrowText, TEXT_OPTION, wideText } from './text';

// The records of an EMF that draw. Most start with their bounds, which are not needed.

const BOUNDS_BYTES = 16;
const POINT_TYPE = { closes: 1, line: 2, curve: 4, move: 6 };
const [VERTICAL_GRADIENT, TRIANGLE_GRADIENT] = [1, 2];
const GRADIENT_BANDS = 24;
const HAS_ALPHA = 1 << 24;

function extent(fields: Fields): Box {
  const [[x, y], [width, height]] = [fields.point32(), fields.point32()];
  return { x, y, width, height };
}

/** Reads the offsets and sizes of a bitmap's header and pixels, then the bitmap. */
export function dibIn(fields: Fields) {
  const [infoAt, infoBytes, bitsAt, bitsBytes] = [
    fields.uint32(),
    fields.uint32(),
    fields.uint32(),
    fields.uint32(),
  ];
  return readDib(fields.seek(infoAt).bytes(infoBytes), fields.seek(bitsAt).bytes(bitsBytes));
}

/** The rectangles of a region. */
export function regionIn(fields: Fields): Box[] {
  const count = fields.skip(8).uint32();
  return fields.skip(4 + BOUNDS_BYTES).list(count, 16, () => fields.box32());
}

/** Each record with points comes in two kinds, with coordinates of two bytes or of four. */
function pointRecords(pointBytes: 4 | 8, types: number[]): Handlers {
  const pointsIn = (fields: Fields, count = fields.skip(BOUNDS_BYTES).uint32()) =>
    fields.list(count, pointBytes, () => (pointBytes === 4 ? fields.point16() : fields.point32()));
  const figuresIn = (fields: Fields) => {
    const figureCount = fields.skip(BOUNDS_BYTES).uint32();
    const counts = fields.skip(4).list(figureCount, 4, () => fields.uint32());
    return counts.map((count) => pointsIn(fields, count));
  };
  const handlers: ((player: Player) => void)[] = [
    ({ shapes, fields }) => shapes.bezier(pointsIn(fields)),
    ({ shapes, fields }) => shapes.polygons([pointsIn(fields)], true),
    ({ shapes, fields }) => shapes.polygons([pointsIn(fields)], false),
    ({ shapes, fields }) => shapes.lineTo(pointsIn(fields), true),
    ({ shapes, fields }) => shapes.lineTo(pointsIn(fields)),
    ({ shapes, fields }) => shapes.polygons(figuresIn(fields), false),
    ({ shapes, fields }) => shapes.polygons(figuresIn(fields), true),
    function mixedFigure({ shapes, fields }) {
      const points = pointsIn(fields);
      const kinds = fields.bytes(points.length);
      for (let index = 0; index < kinds.length; index++) {
        const kind = kinds[index]! & POINT_TYPE.move;
        if (kind === POINT_TYPE.move) shapes.moveTo(points[index]!);
        else if (kind === POINT_TYPE.line) shapes.lineTo([points[index]!]);
        else shapes.lineTo(points.slice(index, (index += 2) + 1), true);
        if (kinds[index]! & POINT_TYPE.closes) shapes.closeFigure();
      }
    },
  ];
  return Object.fromEntries(types.map((type, index) => [type, handlers[index]]));
}

const arc =
  (kind: ArcKind) =>
  ({ shapes, fields }: Player) =>
    shapes.arc(kind, fields.box32(), fields.point32(), fields.point32());

const text =
  (isWide: boolean) =>
  ({ device, shapes, fields }: Player) => {
    const at = fields.seek(36).point32();
    const [length, textAt, options] = [fields.uint32(), fields.uint32(), fields.uint32()];
    const box = options & TEXT_OPTION.noBox ? undefined : fields.box32();
    const advancesAt = fields.uint32();
    const bytes = fields.seek(textAt).bytes(length * (isWide ? 2 : 1));
    const rise = options & TEXT_OPTION.pairs ? 4 : 0;
    const advances = fields.seek(advancesAt).list(advancesAt && length, 4 + rise, () => {
      const advance = fields.int32();
      fields.skip(rise);
      return advance;
    });
    const words = isWide ? wideText(bytes) : narrowText(bytes, device.state.font);
    drawText(device, shapes, { text: words, at, options, box, advances });
  };

function smallText({ device, shapes, fields }: Player): void {
  const [at, length, options] = [fields.point32(), fields.uint32(), fields.uint32()];
  fields.skip(12);
  const box = options & TEXT_OPTION.noBox ? undefined : fields.box32();
  const words =
    options & TEXT_OPTION.small
      ? Array.from(fields.bytes(length), (byte) => String.fromCharCode(byte)).join('')
      : wideText(fields.bytes(length * 2));
  drawText(device, shapes, { text: words, at, options, box, advances: [] });
}

/** Four records share this layout, and differ in what the field after the target means. */
const blit =
  (isStretched: boolean, meaning: (field: number) => Omit<Transfer, 'to'>) =>
  ({ device, shapes, fields }: Player) => {
    const [to, field, [x, y]] = [extent(fields.skip(BOUNDS_BYTES)), fields.uint32(), fields.point32()];
    const [width, height] = isStretched ? fields.seek(100).point32() : [to.width, to.height];
    const dib = dibIn(fields.seek(84));
    drawBitmap(device, shapes, { ...meaning(field), to, dib, from: { x, y, width, height } });
  };

const copyDib =
  (isStretched: boolean) =>
  ({ device, shapes, fields }: Player) => {
    const [[x, y], from] = [fields.skip(BOUNDS_BYTES).point32(), extent(fields)];
    const operation = isStretched ? fields.seek(68).uint32() : SOURCE_COPY;
    const [width, height] = isStretched ? fields.point32() : [from.width, from.height];
    const to = { x, y, width, height };
    drawBitmap(device, shapes, { operation, to, from, dib: dibIn(fields.seek(48)), countsStoredRows: true });
  };

/** Rectangles are drawn in bands, and triangles in their average colour. */
function gradient({ shapes, fields }: Player): void {
  const [vertexCount, count, mode] = [fields.skip(BOUNDS_BYTES).uint32(), fields.uint32(), fields.uint32()];
  const vertices = fields.list(vertexCount, 16, () => ({
    at: fields.point32(),
    rgb: fields.list(4, 2, () => fields.uint16() >> 8).slice(0, 3),
  }));
  const corners = mode === TRIANGLE_GRADIENT ? 3 : 2;
  for (const figure of fields.list(count, corners * 4, () =>
    fields.list(corners, 4, () => vertices[fields.uint32()]),
  )) {
    const [first, second, third] = figure;
    if (!first || !second) continue;
    if (third) {
      const rgb = first.rgb.map((value, channel) => (value + second.rgb[channel]! + third.rgb[channel]!) / 3);
      shapes.fillPolygon([first.at, second.at, third.at], colorFrom(rgb));
      continue;
    }
    for (let band = 0; band < GRADIENT_BANDS; band++) {
      const between = (from: number, to: number) => from + ((to - from) * band) / GRADIENT_BANDS;
      const [x, y] = first.at;
      const start: Point =
        mode === VERTICAL_GRADIENT ? [x, between(y, second.at[1])] : [between(x, second.at[0]), y];
      shapes.fillBox(
        boxBetween(start, second.at),
        colorFrom(first.rgb.map((value, channel) => between(value, second.rgb[channel]!))),
      );
    }
  }
}

export const DRAWING_HANDLERS: Handlers = {
  ...pointRecords(8, [2, 3, 4, 5, 6, 7, 8, 56]),
  ...pointRecords(4, [85, 86, 87, 88, 89, 90, 91, 92]),
  27: ({ shapes, fields }) => shapes.moveTo(fields.point32()),
  54: ({ shapes, fields }) => shapes.lineTo([fields.point32()]),
  42: ({ shapes, fields }) => shapes.ellipse(fields.box32()),
  43: ({ shapes, fields }) => shapes.rectangle(fields.box32()),
  44: ({ shapes, fields }) => shapes.roundedRectangle(fields.box32(), fields.point32()),
  45: arc('arc'),
  46: arc('chord'),
  47: arc('pie'),
  55: arc('arcTo'),
  15: function pixel({ shapes, fields }) {
    const [x, y] = fields.point32();
    shapes.fillBox({ x, y, width: 1, height: 1 }, fields.color());
  },

  59: ({ shapes }) => shapes.beginPath(),
  60: ({ shapes }) => shapes.endPath(),
  61: ({ shapes }) => shapes.closeFigure(),
  62: ({ shapes }) => shapes.paintPath(true, false),
  63: ({ shapes }) => shapes.paintPath(true, true),
  64: ({ shapes }) => shapes.paintPath(false, true),
  68: ({ shapes }) => shapes.takePath(),

  71: function fillRegion({ shapes, fields, objects }) {
    const brush = objectAt(objects, fields.skip(BOUNDS_BYTES + 4).uint32());
    for (const box of regionIn(fields)) shapes.fillBox(box, brush?.kind === 'brush' ? brush.color : null);
  },
  74: function paintRegion({ device, shapes, fields }) {
    for (const box of regionIn(fields.skip(BOUNDS_BYTES + 4))) shapes.fillBox(box, device.brushColor);
  },
  118: gradient,

  83: text(false),
  84: text(true),
  108: smallText,

  76: blit(false, (operation) => ({ operation })),
  77: blit(true, (operation) => ({ operation })),
  114: blit(true, (blend) => ({ operation: SOURCE_COPY, isPremultiplied: !!(blend & HAS_ALPHA) })),
  116: blit(true, (key) => ({
    operation: SOURCE_COPY,
    colorKey: [key & 255, (key >> 8) & 255, (key >> 16) & 255],
  })),
  80: copyDib(false),
  81: copyDib(true),
};
