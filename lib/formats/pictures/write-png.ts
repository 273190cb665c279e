import { buf as crc32 } from 'crc-32';
import { zlibSync } from 'fflate';

import { concatBytes, dataViewOf } from '@/lib/utils/bytes';

import type { Picture } from './picture';

export const COLOR_TYPE = { rgb: 2, indexed: 3, rgba: 6 } as const;

export interface Raster {
  width: number;
  height: number;
  /** Bits in each sample. */
  depth: number;
  colorType: (typeof COLOR_TYPE)[keyof typeof COLOR_TYPE];
  /** From the top. Each row starts with a zero, which is its PNG filter. */
  rows: Uint8Array;
  /** Red, green and blue of each index. */
  palette?: Uint8Array;
  /** The body of a `tRNS` chunk. */
  transparency?: Uint8Array;
}

export function pngChunk(name: string, body: Uint8Array | undefined): Uint8Array {
  if (!body) return new Uint8Array();
  const bytes = new Uint8Array(body.length + 12);
  dataViewOf(bytes).setUint32(0, body.length);
  bytes.set(
    Array.from(name, (letter) => letter.charCodeAt(0)),
    4,
  );
  bytes.set(body, 8);
  dataViewOf(bytes).setInt32(body.length + 8, crc32(bytes.subarray(4, -4)));
  return bytes;
}

export function writePng(raster: Raster, level: 0 | 1): Picture {
  const header = new Uint8Array(13);
  dataViewOf(header).setUint32(0, raster.width);
  dataViewOf(header).setUint32(4, raster.height);
  header.set([raster.depth, raster.colorType], 8);
  const bytes = concatBytes([
    Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a),
    pngChunk('IHDR', header),
    pngChunk('PLTE', raster.palette),
    pngChunk('tRNS', raster.transparency),
    pngChunk('IDAT', zlibSync(raster.rows, { level })),
    pngChunk('IEND', new Uint8Array()),
  ]);
  return { mimeType: 'image/png', bytes };
}
