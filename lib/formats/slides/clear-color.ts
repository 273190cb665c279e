import { bmpToPng } from '@/lib/formats/pictures/bitmap';
import type { Picture } from '@/lib/formats/pictures/picture';
import { COLOR_TYPE, pngChunk } from '@/lib/formats/pictures/write-png';
import { concatBytes, dataViewOf } from '@/lib/utils/bytes';
import { channelsOf } from '@/lib/utils/color';

import type { Color } from './model';

const SIGNATURE_BYTES = 8;
const DEPTH = 24;
const CHUNK = { palette: 0x504c5445, transparency: 0x74524e53, pixels: 0x49444154 };

/** The body of a `tRNS` chunk that clears one colour. */
function transparency(png: Uint8Array, palette: Uint8Array | undefined, channels: number[]) {
  const [depth, colorType] = png.subarray(DEPTH);
  if (colorType === COLOR_TYPE.rgb && depth === 8)
    return Uint8Array.from(channels.flatMap((value) => [0, value]));
  if (colorType !== COLOR_TYPE.indexed || !palette) return undefined;
  return Uint8Array.from({ length: Math.min(256, palette.length / 3) }, (_, index) =>
    channels.every((value, channel) => palette[3 * index + channel] === value) ? 0 : 255,
  );
}

/** PowerPoint's "Set Transparent Color", for a PNG or BMP that has no clear parts of its own. */
export function withClearColor(picture: Picture, color: Color): Picture {
  const png = picture.mimeType === 'image/bmp' ? bmpToPng(picture.bytes) : picture;
  if (png?.mimeType !== 'image/png') return picture;
  const { bytes } = png;
  const view = dataViewOf(bytes);
  let palette: Uint8Array | undefined;
  for (let at = SIGNATURE_BYTES; at + 12 <= bytes.length; at += 12 + view.getUint32(at)) {
    const name = view.getUint32(at + 4);
    if (name === CHUNK.transparency) break;
    if (name === CHUNK.palette) palette = bytes.subarray(at + 8, at + 8 + view.getUint32(at));
    if (name !== CHUNK.pixels) continue;
    const clear = pngChunk('tRNS', transparency(bytes, palette, channelsOf(color)));
    return { ...png, bytes: concatBytes([bytes.subarray(0, at), clear, bytes.subarray(at)]) };
  }
  return picture;
}
