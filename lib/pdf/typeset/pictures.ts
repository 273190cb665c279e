import type { PDFDocument, PDFRef } from 'pdf-lib';

import { isKind } from '@/lib/errors';
import type { Picture } from '@/lib/formats/picture';
import type { Pacer } from '@/lib/pacer';

import { readJpeg } from '../images/jpeg';
import { readPng } from '../images/png';

/** Null for a picture that is damaged or of a kind that a PDF can't hold, which is then shown as its label. */
export async function embedPicture(
  document: PDFDocument,
  picture: Picture | null,
  pacer: Pacer,
): Promise<PDFRef | null> {
  if (picture?.mimeType !== 'image/jpeg' && picture?.mimeType !== 'image/png') return null;
  const isJpeg = picture.mimeType === 'image/jpeg';
  try {
    const direct = (isJpeg ? readJpeg : readPng)(picture.bytes);
    if (direct) return await direct.embed(document.context, pacer);
    // pdf-lib takes the rarer kinds, far more slowly. It reads from the start of the buffer, hence the copy.
    const image = await document[isJpeg ? 'embedJpg' : 'embedPng'](picture.bytes.slice());
    await image.embed();
    return image.ref;
  } catch (error) {
    if (isKind(error, 'cancelled')) throw error;
    return null;
  }
}
