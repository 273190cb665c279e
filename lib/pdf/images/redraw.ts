import { MAX_IMAGE_EDGE } from '@/constants/tool-limits';

/** Each edge as a fraction of the turned picture, from its top left. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The picture is turned first, and then cropped. */
export interface ImageEdit {
  crop: Crop;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
}

export const NO_EDIT: ImageEdit = { crop: { left: 0, top: 0, right: 1, bottom: 1 }, quarterTurns: 0 };

export const changesImage = ({ crop, quarterTurns }: ImageEdit) =>
  quarterTurns !== 0 || crop.right - crop.left < 1 || crop.bottom - crop.top < 1;

export const JPEG_QUALITY = 0.9;

/** What the platform does with pictures. */
export interface ImageTools {
  /** How many pictures there is memory to draw at once. One, if absent. */
  concurrency?: number;
  read(path: string): Promise<Uint8Array>;
  /** Upright, edited and no larger than the limit. */
  redraw(path: string, format: 'jpg' | 'png', edit: ImageEdit): Promise<Uint8Array>;
}

/** The pixels to keep of a turned picture, and the size to give them. */
export function planRedraw(image: { width: number; height: number }, crop: Crop) {
  const span = (from: number, to: number, size: number) => {
    const start = Math.min(Math.round(from * size), size - 1);
    return [start, Math.max(1, Math.round(to * size) - start)] as const;
  };
  const [originX, width] = span(crop.left, crop.right, image.width);
  const [originY, height] = span(crop.top, crop.bottom, image.height);
  const scale = Math.min(1, MAX_IMAGE_EDGE / Math.max(width, height));
  const scaled = (length: number) => Math.max(1, Math.round(length * scale));
  return {
    area: { originX, originY, width, height },
    size: { width: scaled(width), height: scaled(height) },
  };
}
