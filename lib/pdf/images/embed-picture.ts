import type { PDFDocument, PDFRef } from 'pdf-lib';

import { bmpToPng } from '@/lib/formats/pictures/bitmap';
import type { Picture } from '@/lib/formats/pictures/picture';
import { isKind } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { readJpeg } from './jpeg';
import { readPng } from './png';
import { readGif } from './gif';

const READERS: Partial<Record<Picture['mimeType'], typeof readPng>> = {
  'image/jpeg': readJpeg,
  'image/png': readPng,
  'image/gif': readGif,
};

/** Null for a picture that is damaged or of a kind that a PDF can't hold, which is then shown as its label. */
export async function embedPicture(
  document: PDFDocument,
  picture: Picture | null,
  pacer: Pacer,
): Promise<PDFRef | null> {
  if (picture?.mimeType === 'image/bmp') return embedPicture(document, bmpToPng(picture.bytes), pacer);
  const read = picture && READERS[picture.mimeType];
  if (!read) return null;
  try {
    const direct = read(picture.bytes);
    if (direct) return await direct.embed(document.context, pacer);
    if (read === readGif) return null;
    // pdf-lib takes the rarer kinds, far more slowly. It reads from the start of the buffer, hence the copy.
    const image = await document[read === readJpeg ? 'embedJpg' : 'embedPng'](picture.bytes.slice());
    await image.embed();
    return image.ref;
  } catch (error) {
    if (isKind(error, 'cancelled')) throw error;
    return null;
  }
}
