// What the camera, the photo picker and the image manipulator share.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import { toFileUri } from '@/lib/files/paths';
import { readJpeg } from '@/lib/pdf/images/jpeg';
import { readPng } from '@/lib/pdf/images/png';

import { device, deviceState } from './device';
import * as disk from './disk';

export const cameraAndGallery = deviceState('camera-and-gallery', () => ({
  /** What the user answers when asked for the camera. */
  allowsCamera: true,
  /** The JPEG that the camera takes next. */
  inView: new Uint8Array() as Uint8Array,
  /** What the user picks next. None cancels. */
  nextPick: [] as { name: string; bytes: Uint8Array }[],
  /** Bitmaps and manipulator contexts that have not been released. */
  heldObjects: 0,
}));

/** A file's upright size, and the clockwise turn that its Exif asks for. Zeros if it is no picture. */
export function measure(bytes: Uint8Array) {
  const { width = 0, height = 0, orientation = 1 } = (bytes[0] === 0xff ? readJpeg : readPng)(bytes) ?? {};
  const degrees = { 3: 180, 6: 90, 8: 270 }[orientation] ?? 0;
  return degrees % 180 === 0 ? { width, height, degrees } : { width: height, height: width, degrees };
}

export function cachedImage(folderName: string, bytes: Uint8Array) {
  const folder = `${device().cacheDir}/${folderName}`;
  fs.mkdirSync(folder, { recursive: true });
  const file = `${folder}/${randomUUID()}`;
  disk.write(file, bytes);
  const { width, height } = measure(bytes);
  return { uri: toFileUri(file), width, height };
}
