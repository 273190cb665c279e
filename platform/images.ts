import { launchImageLibraryAsync } from 'expo-image-picker';

import { safeOfferedName } from '@/lib/files/names';
import type { ImageTools } from '@/lib/pdf/images/redraw';

import { fileSystem } from './file-system';
import { imageUri, moveImage } from './image-uris';
import { CONCURRENT_REDRAWS, redrawImage } from './redraw-image';
import { temporaryFolder } from './temporary-files';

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

export const imageTools: ImageTools = {
  concurrency: CONCURRENT_REDRAWS,
  read: (path) => fileSystem.readAll(path),
  redraw: redrawImage,
};
