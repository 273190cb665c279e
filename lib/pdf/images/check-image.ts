import { pictureFrom } from '@/lib/formats/pictures/picture';
import { CannotOpenError, damagedFile, isKind, parsing } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { isJpegIntact } from '../damage/jpeg-check';
import { isPngIntact } from './png';
import { NO_EDIT, type ImageTools } from './redraw';

/**
 * Throws a CannotOpenError for a picture that would not come out whole. Android draws what is left of a cut
 * JPEG or PNG, and reports nothing. `width` is the picker's, and not positive if it could not read the file.
 */
export async function checkImage(
  { path, width }: { path: string; width: number },
  images: ImageTools,
  pacer: Pacer,
): Promise<void> {
  const bytes = await images.read(path);
  const type = pictureFrom(bytes)?.mimeType;
  const isIntact = type === 'image/jpeg' ? isJpegIntact : type === 'image/png' ? isPngIntact : undefined;
  if (bytes.length === 0 || (isIntact && !(await parsing(() => isIntact(bytes, pacer))))) throw damagedFile();
  if (width > 0) return;
  await images.redraw(path, 'jpg', NO_EDIT).catch((error: unknown) => {
    if (isKind(error, 'no-space')) throw error;
    throw new CannotOpenError("It is damaged, or of a kind that this phone can't read.", error);
  });
}
