import { EMUS_PER_POINT } from '@/lib/formats/drawingml/text';
import { arrayIn, PROPERTY } from '@/lib/formats/ole/office-art';
import { cropOf } from '@/lib/formats/pictures/crop';
import { POINTS_PER_PIXEL } from '@/lib/formats/typography/units';
import { clamp } from '@/lib/utils/clamp';

import { fadedBy, patternFill, solid, UNCROPPED } from '../fills';
import type { Color, Fill, GradientFill, PictureFill, Stroke } from '../model';
import type { LineEnd } from '../shape-items';
import { COLOR, colorOf, shapeColor, withOpacity } from './colors';
import { SHAPE_TYPE } from './presets';
import type { Scope } from './scope';
import { FIXED_ONE, type Shape } from './shape';

const FILL = {
  type: 0x180,
  opacity: 0x182,
  backOpacity: 0x184,
  picture: 0x186,
  angle: 0x18b,
  focus: 0x18c,
  focusLeft: 0x18d,
  focusTop: 0x18e,
  focusRight: 0x18f,
  focusBottom: 0x190,
  stops: 0x197,
  flags: 0x1bf,
};
const FILL_TYPE = {
  pattern: 1,
  texture: 2,
  picture: 3,
  fromCentre: 5,
  fromShape: 6,
  fromTitle: 8,
  background: 9,
};
const PICTURE = { clearColor: 0x107, brightness: 0x109 };
const NO_COLOR = -1;
const LINE = { width: 0x1cb, dashes: 0x1ce, flags: 0x1ff };
export const LINE_END = { start: 0x1d0, end: 0x1d1 };
const UNFILLED_TYPES: number[] = [
  SHAPE_TYPE.pictureFrame,
  SHAPE_TYPE.arc,
  SHAPE_TYPE.bracketPair,
  SHAPE_TYPE.bracePair,
];
const IS_FILLED = 0x10;
const IS_STROKED = 0x8;

const CROPS = {
  top: PROPERTY.cropTop,
  bottom: PROPERTY.cropBottom,
  left: PROPERTY.cropLeft,
  right: PROPERTY.cropRight,
};
const HAIRLINE_POINTS = 0.75;
/** By their stored numbers. */
const DASHES = [
  [],
  [3, 1],
  [1, 1],
  [3, 1, 1, 1],
  [3, 1, 1, 1, 1, 1],
  [1, 3],
  [4, 3],
  [8, 3],
  [4, 3, 1, 3],
  [8, 3, 1, 3],
  [8, 3, 1, 3, 1, 3],
];
const HEAD_TYPES = [undefined, 'triangle', 'stealth', 'diamond', 'oval', 'arrow'];
const HEAD_SIZES = [2, 3, 5];

type Stops = GradientFill['stops'];

const reversed = (stops: Stops): Stops =>
  stops.map(({ offset, color }) => ({ offset: 1 - offset, color })).reverse();

/** From the fill colour to the back colour. */
function gradientStops(shape: Shape, scheme: Color[]): Stops {
  const array = arrayIn(shape.data(FILL.stops));
  if (!array || array.count < 2 || array.elementBytes !== 8) {
    return [COLOR.fill, COLOR.fillBack].map((id, offset) => ({
      offset,
      color: shapeColor(shape, id, scheme),
    }));
  }
  const [first, last] = [shape.fraction(FILL.opacity, 1), shape.fraction(FILL.backOpacity, 1)];
  return Array.from({ length: Math.min(array.count, 64) }, (_, index) => {
    const offset = clamp(array.view.getInt32(8 * index + 4, true) / FIXED_ONE, 0, 1);
    const color = colorOf(array.view.getInt32(8 * index, true), shape, scheme);
    return { offset, color: withOpacity(color, first + (last - first) * offset) };
  }).sort((a, b) => a.offset - b.offset);
}

/** The focus says how far along the gradient its back colour lies: at 50% it runs there and back. */
function readGradient(shape: Shape, type: number, scheme: Color[]): GradientFill {
  const stops = gradientStops(shape, scheme);
  const focus = shape.value(FILL.focus) ?? 0;
  const angle = shape.fraction(FILL.angle);
  if ([FILL_TYPE.fromCentre, FILL_TYPE.fromShape, FILL_TYPE.fromTitle].includes(type)) {
    const middle = (first: number, second: number) =>
      type === FILL_TYPE.fromCentre ? clamp((shape.fraction(first) + shape.fraction(second)) / 2, 0, 1) : 0.5;
    const centre = { x: middle(FILL.focusLeft, FILL.focusRight), y: middle(FILL.focusTop, FILL.focusBottom) };
    return { kind: 'gradient', stops: focus === 0 ? reversed(stops) : stops, angle: 0, centre };
  }
  const isMirrored = Math.abs(Math.abs(focus) - 50) < 25;
  const runsBack = [angle < 0, focus <= 0, isMirrored].filter(Boolean).length % 2 === 1;
  const run = runsBack ? reversed(stops) : stops;
  const half = run.map(({ offset, color }) => ({ offset: offset / 2, color }));
  return {
    kind: 'gradient',
    stops: isMirrored ? [...half, ...reversed(half).slice(1)] : run,
    angle: 90 - angle,
    centre: null,
  };
}

/** The picture of a picture frame, or the preview of an embedded object. */
export function readPicture(shape: Shape, scope: Scope): PictureFill | null {
  const number = shape.value(PROPERTY.picture);
  if (!number) return null;
  const crop = cropOf((side) => shape.fraction(CROPS[side])) ?? UNCROPPED;
  const clear = shape.value(PICTURE.clearColor) ?? NO_COLOR;
  const load = scope.picture(number, clear === NO_COLOR ? undefined : colorOf(clear, shape, scope.scheme));
  return { kind: 'picture', load, crop, opacity: fadedBy(2 * shape.fraction(PICTURE.brightness)) };
}

export function readFill(shape: Shape, scope: Pick<Scope, 'scheme' | 'picture' | 'background'>): Fill | null {
  const { scheme } = scope;
  const isFilledByDefault = !UNFILLED_TYPES.includes(shape.type);
  if (!(shape.flag(FILL.flags, IS_FILLED) ?? isFilledByDefault)) return null;
  const type = shape.value(FILL.type) ?? 0;
  const picture = shape.value(FILL.picture);
  if (type === FILL_TYPE.background) return scope.background;
  if (type > FILL_TYPE.picture) return readGradient(shape, type, scheme);
  if (type >= FILL_TYPE.texture && picture) {
    const opacity = clamp(shape.fraction(FILL.opacity, 1), 0, 1);
    const tileScale = type === FILL_TYPE.texture ? POINTS_PER_PIXEL : undefined;
    return { kind: 'picture', load: scope.picture(picture), crop: UNCROPPED, opacity, tileScale };
  }
  const color = shapeColor(shape, COLOR.fill, scheme);
  return type === FILL_TYPE.pattern
    ? patternFill(color, shapeColor(shape, COLOR.fillBack, scheme))
    : solid(color);
}

export function readStroke(shape: Shape, { scheme }: Scope): Stroke | null {
  if (!(shape.flag(LINE.flags, IS_STROKED) ?? shape.type !== SHAPE_TYPE.pictureFrame)) return null;
  return {
    color: shapeColor(shape, COLOR.line, scheme),
    width: clamp((shape.value(LINE.width) ?? 0) / EMUS_PER_POINT || HAIRLINE_POINTS, 0, 1584),
    dashes: DASHES[shape.value(LINE.dashes) ?? 0] ?? [],
  };
}

export function readLineEnd(shape: Shape, id: number): LineEnd | undefined {
  const type = HEAD_TYPES[shape.value(id) ?? 0];
  const width = shape.value(id === LINE_END.start ? 0x1d2 : 0x1d4);
  return type ? { type, size: HEAD_SIZES[width ?? 1] ?? 3 } : undefined;
}
