import type { PDFContext, PDFRef } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

/** A picture whose pixels can go into a PDF without being drawn again. Nothing else of its file goes in. */
export interface EmbeddableImage {
  /** As stored, before `orientation`. */
  width: number;
  height: number;
  /** As in Exif, from 1 to 8. */
  orientation: number;
  /** True for the likes of a screenshot: slow to embed for an alpha channel that it does not use. */
  isBetterAsJpeg?(pacer: Pacer): Promise<boolean>;
  embed(context: PDFContext, pacer: Pacer): Promise<PDFRef>;
}

export const imageEntries = (Width: number, Height: number, BitsPerComponent: number) =>
  ({ Type: 'XObject', Subtype: 'Image', Width, Height, BitsPerComponent }) as const;

export const deviceColors = (channels: number) => (channels === 1 ? 'DeviceGray' : 'DeviceRGB');
