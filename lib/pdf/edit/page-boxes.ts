import type { PDFDict, PDFPageLeaf } from 'pdf-lib';

import { numberAt, numbersAt } from '../file/objects';
import type { Box, Rotation } from './edit-op';
import { boxAround, hasArea, overlapOf, pointsOf } from './geometry';

const LETTER_PAGE: Box = { x: 0, y: 0, w: 612, h: 792 };

const boxOf = (corners: readonly number[]) => (corners.length === 4 ? boxAround(pointsOf(corners)) : null);
export const boxAt = (dict: PDFDict, name: string) => boxOf(numbersAt(dict, name));

/** The part of a page that is shown. */
export function visibleBoxOf(page: PDFPageLeaf): Box {
  const [media, crop] = ['MediaBox', 'CropBox'].map((name) => boxOf(numbersAt(page, name)));
  const sheet = media && hasArea(media) ? media : LETTER_PAGE;
  const cropped = overlapOf(sheet, crop ?? sheet);
  return hasArea(cropped) ? cropped : sheet;
}

export function rotationOf(page: PDFPageLeaf): Rotation {
  const degrees = numberAt(page, 'Rotate') ?? 0;
  return (degrees % 90 === 0 ? ((degrees % 360) + 360) % 360 : 0) as Rotation;
}
