import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, planRedraw, type ImageTools, type ImageEdit } from '@/lib/pdf/images/redraw';

import { fileSystem } from './file-system';
import { imageUri, moveImage } from './image-uris';
import { storageError } from './storage-errors';
import { temporaryFolder } from './temporary-files';

/** The bitmap of a 50-megapixel photo takes 200 MB. */
export const CONCURRENT_REDRAWS = 1;

/** The manipulator applies the Exif orientation as it loads, and saves no metadata. */
async function redrawToUri(path: string, format: 'jpg' | 'png', edit: ImageEdit): Promise<string> {
  const context = ImageManipulator.manipulate(await imageUri(path));
  // A bitmap is tens of megabytes, too much to leave to the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    if (edit.quarterTurns !== 0) context.rotate(edit.quarterTurns * 90);
    const whole = await context.renderAsync();
    held.push(whole);
    const { area, size } = planRedraw(whole, edit.crop);
    const image = await context.crop(area).resize(size).renderAsync();
    held.push(image);
    const options = { format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY };
    const saved = await image.saveAsync(options).catch((error: unknown) => {
      throw storageError(error);
    });
    return saved.uri;
  } finally {
    for (const object of held) object.release();
  }
}

export const redrawImage: ImageTools['redraw'] = async (path, format, edit) => {
  const folder = await temporaryFolder();
  try {
    await moveImage(await redrawToUri(path, format, edit), `${folder}/redrawn`);
    return await fileSystem.readAll(`${folder}/redrawn`);
  } finally {
    await fileSystem.removeFolder(folder);
  }
};
