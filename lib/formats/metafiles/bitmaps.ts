import { type DecodeOptions, dibPicture } from '@/lib/formats/pictures/bitmap';
import type { Dib } from '@/lib/formats/pictures/dib';
import { boundsOf, boxToBox, multiply, transformed } from '@/lib/formats/vector/matrix';
import type { Box, Matrix, VectorImage } from '@/lib/formats/vector/model';
import { cornersOf, rounded } from '@/lib/formats/vector/path';
import { channelsOf } from '@/lib/utils/color';

import { type Device, MIX } from './device';
import type { Shapes } from './shapes';

/** Raster operations, by their third byte. */
const OPERATION = {
  black: 0x00,
  brushXor: 0x5a,
  sourceXor: 0x66,
  sourceAnd: 0x88,
  brushAnd: 0xa0,
  brushThroughBlack: 0xb8,
  brushThroughWhite: 0xe2,
  sourceOr: 0xee,
  brush: 0xf0,
  white: 0xff,
};
export const SOURCE_COPY = 0xcc0020;

/** More than a phone's screen shows. */
const MOST_SHOWN_PIXELS = 2_500_000;
const MOST_DEFLATED_BYTES = 300_000;
const [BLACK, WHITE] = [
  [0, 0, 0],
  [255, 255, 255],
];

export interface Transfer extends DecodeOptions {
  operation: number;
  to: Box;
  dib?: Dib | null;
  /** In pixels. */
  from?: Box;
  /** Whether `from` counts rows in the order in which they are stored, which is usually from the bottom. */
  countsStoredRows?: boolean;
}

/** Whether a raster operation's result depends on the bitmap. */
export const usesSource = (operation: number) => ((operation >> 2) & 0x330000) !== (operation & 0x330000);

function fillWithoutSource({ brushColor }: Device, shapes: Shapes, code: number, box: Box): void {
  if (code === OPERATION.black) shapes.fillBox(box, '#000000');
  else if (code === OPERATION.white) shapes.fillBox(box, '#ffffff');
  else if (code === OPERATION.brush) shapes.fillBox(box, brushColor);
  else if (code === OPERATION.brushAnd) shapes.fillBox(box, brushColor, MIX.mask);
  else if (code === OPERATION.brushXor) shapes.fillBox(box, brushColor, MIX.xor);
}

/** AND leaves what is under white, and OR and XOR what is under black. An icon and its mask rely on that. */
function colorKeyOf(code: number) {
  if (code === OPERATION.sourceAnd || code === OPERATION.brushThroughBlack) return WHITE;
  const keepsUnderBlack = [OPERATION.sourceOr, OPERATION.sourceXor, OPERATION.brushThroughWhite].includes(
    code,
  );
  return keepsUnderBlack ? BLACK : undefined;
}

/** A stencil lets the brush through one of its two colours. */
function stencilOf(dib: Dib, key: number[], brush: number[]): Dib {
  const isKey = (at: number) => key.every((value, channel) => dib.palette[at - (at % 3) + channel] === value);
  return { ...dib, palette: dib.palette.map((value, at) => (isKey(at) ? value : brush[at % 3]!)) };
}

export function drawBitmap(device: Device, shapes: Shapes, transfer: Transfer): void {
  const { state, output } = device;
  const code = (transfer.operation >> 16) & 0xff;
  if (!usesSource(transfer.operation)) return fillWithoutSource(device, shapes, code, transfer.to);
  let { dib } = transfer;
  if (!dib) return;
  output.spend('pixels', dib.width * dib.height);
  const colorKey = transfer.colorKey ?? colorKeyOf(code);
  if (code === OPERATION.brushThroughBlack || code === OPERATION.brushThroughWhite) {
    dib = stencilOf(dib, [...colorKey!], channelsOf(device.brushColor ?? '#000000'));
  }
  const limits = { mostPixels: MOST_SHOWN_PIXELS, mostDeflatedBytes: MOST_DEFLATED_BYTES };
  const picture = dibPicture(dib, { ...limits, colorKey, isPremultiplied: transfer.isPremultiplied });
  if (!picture) return;

  const whole = { x: 0, y: 0, width: dib.width, height: dib.height };
  const from = { ...(transfer.from?.width && transfer.from.height ? transfer.from : whole) };
  if (transfer.countsStoredRows && !dib.isTopDown) from.y = dib.height - from.y - from.height;
  const matrix = multiply(boxToBox(from, transfer.to), state.matrix);
  const bounds = boundsOf(cornersOf(whole).map((corner) => transformed(corner, matrix)));
  if (!(bounds.width > 0 && bounds.height > 0) || matrix.some((value) => !(Math.abs(value) < 1e6))) return;
  const isUpright = matrix[0] > 0 && matrix[3] > 0 && matrix[1] === 0 && matrix[2] === 0;
  const image: VectorImage = isUpright
    ? {
        kind: 'image',
        picture,
        x: rounded(bounds.x),
        y: rounded(bounds.y),
        width: bounds.width,
        height: bounds.height,
      }
    : {
        kind: 'image',
        picture,
        ...whole,
        matrix: matrix.map((value) => Number(value.toFixed(5))) as unknown as Matrix,
      };
  const isCropped = Math.abs(from.width) < dib.width || Math.abs(from.height) < dib.height;
  output.add(image, isCropped ? device.clipWithin(device.placeBox(transfer.to)) : state.clip, bounds);
}
