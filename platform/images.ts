import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { safeOfferedName } from '@/lib/files/names';
import { planRedraw, type ImageEdit, type ImageTools } from '@/lib/pdf/images/redraw';

import { fileSystem } from './file-system';
import { imageUri, moveImage } from './image-uris';
import { storageError } from './storage-errors';
import { temporaryFolder } from './temporary-files';

const JPEG_QUALITY = 0.9;

/** A temporary file, with its upright size in pixels. */
export interface Photo {
  path: string;
  /** For showing it. */
  uri: string;
  width: number;
  height: number;
}

export async function keepPhoto({ uri, width, height }: Omit<Photo, 'path'>, name: string): Promise<Photo> {
  const path = `${await temporaryFolder()}/${safeOfferedName(name)}`;
  await moveImage(uri, path);
  return { path, uri: await imageUri(path), width, height };
}

/** The system's photo picker, which needs no permission. Gives none if the user cancelled. */
export async function pickPhotos(selectionLimit: number): Promise<Photo[]> {
  // At full quality the picker copies each file as it is, without decoding it.
  const options = { selectionLimit, allowsMultipleSelection: true, orderedSelection: true, quality: 1 };
  const { assets } = await launchImageLibraryAsync({ ...options, mediaTypes: ['images'] });
  const photos = [];
  for (const asset of assets ?? []) photos.push(await keepPhoto(asset, asset.fileName ?? 'Image'));
  return photos;
}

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

export const imageTools: ImageTools = {
  read: (path) => fileSystem.readAll(path),
  async redraw(path, format, edit) {
    const folder = await temporaryFolder();
    try {
      await moveImage(await redrawToUri(path, format, edit), `${folder}/redrawn`);
      return await fileSystem.readAll(`${folder}/redrawn`);
    } finally {
      await fileSystem.removeFolder(folder);
    }
  },
};
