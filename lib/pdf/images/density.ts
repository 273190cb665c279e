import { pngChunk } from '@/lib/formats/pictures/write-png';
import { concatBytes, dataViewOf } from '@/lib/utils/bytes';

import type { ImageFormat } from '../engine/protocol';
import { bytesOf, hasAt } from '../file/syntax';

/** After the signature and the IHDR chunk. */
const PNG_HEADER_END = 33;
const METRES_PER_INCH = 0.0254;
/** The marker, the length, the name, version 1.1, and inches as the unit. */
const JFIF_START = '\xff\xe0\x00\x10JFIF\x00\x01\x01\x01';

function pngWithDensity(png: Uint8Array, dpi: number): Uint8Array {
  const body = Uint8Array.of(0, 0, 0, 0, 0, 0, 0, 0, 1);
  for (const at of [0, 4]) dataViewOf(body).setUint32(at, Math.round(dpi / METRES_PER_INCH));
  return concatBytes([png.subarray(0, PNG_HEADER_END), pngChunk('pHYs', body), png.subarray(PNG_HEADER_END)]);
}

function jpegWithDensity(jpeg: Uint8Array, dpi: number): Uint8Array {
  const restAt = hasAt(jpeg, 6, 'JFIF\0') ? 4 + dataViewOf(jpeg).getUint16(4) : 2;
  const densities = Uint8Array.of(dpi >> 8, dpi, dpi >> 8, dpi, 0, 0);
  return concatBytes([jpeg.subarray(0, 2), bytesOf(JFIF_START), densities, jpeg.subarray(restAt)]);
}

/** A canvas states no resolution in its picture, which would then print at the wrong size. */
export const withDensity = (image: Uint8Array, format: ImageFormat, dpi: number) =>
  (format === 'png' ? pngWithDensity : jpegWithDensity)(image, dpi);
