import { Decompress } from 'fflate';

import { MAX_METAFILE_BYTES } from '@/constants/graphics-limits';
import { isEmf } from '@/lib/formats/pictures/picture';
import type { VectorDrawing } from '@/lib/formats/vector/model';
import { concatBytes } from '@/lib/utils/bytes';
import { reportIfBug } from '@/lib/utils/errors';

import { readEmf } from './emf';
import { tooDetailed } from './output';
import { readWmf } from './wmf';

/** Flat colour inflates a thousandfold, so the pieces are small. */
const PIECE_BYTES = 8192;

/** EMZ and WMZ are gzip. DOC, XLS and PPT use zlib, whose first two bytes are a multiple of 31. */
const isCompressed = ([first = 0, second = 0]: Uint8Array) =>
  (first === 0x1f && second === 0x8b) || ((first & 15) === 8 && (first * 256 + second) % 31 === 0);

function inflate(packed: Uint8Array): Uint8Array {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Decompress((piece) => {
    if ((size += piece.length) > MAX_METAFILE_BYTES) throw tooDetailed();
    pieces.push(piece);
  });
  for (let at = 0; at < packed.length; at += PIECE_BYTES) stream.push(packed.subarray(at, at + PIECE_BYTES));
  return concatBytes(pieces);
}

/** Lists and pagers show the same picture again and again. */
const drawings = new WeakMap<Uint8Array, VectorDrawing | null>();

function read(bytes: Uint8Array): VectorDrawing | null {
  try {
    const file = isCompressed(bytes) ? inflate(bytes) : bytes;
    if (file.length > MAX_METAFILE_BYTES) return null;
    return isEmf(file) ? readEmf(file) : readWmf(file);
  } catch (error) {
    reportIfBug(error);
    return null;
  }
}

/** An EMF or WMF, plain or compressed. Null if it is damaged, too detailed, or all in records that are not drawn. */
export function readMetafile(bytes: Uint8Array): VectorDrawing | null {
  if (!drawings.has(bytes)) drawings.set(bytes, read(bytes));
  return drawings.get(bytes) ?? null;
}
