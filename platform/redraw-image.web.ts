// expo-image-manipulator's browser build resamples in JavaScript and encodes a PNG at each step, which takes seconds.
import { JPEG_QUALITY, planRedraw, type ImageTools } from '@/lib/pdf/images/redraw';

import { browserFile } from './browser-storage';

/** A browser decodes and encodes on other threads. */
export const CONCURRENT_REDRAWS = 3;

export const redrawImage: ImageTools['redraw'] = async (path, format, { crop, quarterTurns }) => {
  const image = await createImageBitmap(await browserFile(path));
  const turned = quarterTurns % 2 ? { width: image.height, height: image.width } : image;
  const { area, size } = planRedraw(turned, crop);

  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.scale(size.width / area.width, size.height / area.height);
  context.translate(turned.width / 2 - area.originX, turned.height / 2 - area.originY);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(image, -image.width / 2, -image.height / 2);
  image.close();

  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  return new Uint8Array(await (await canvas.convertToBlob({ type, quality: JPEG_QUALITY })).arrayBuffer());
};
