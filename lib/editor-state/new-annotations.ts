// Each function makes an annotation at a shown point, or in the place of the annotation that it replaces.
import { INK_COLORS } from '@/constants/ink';
import { ADDED_TEXT, NOTE_SIZE, type Point } from '@/lib/pdf/edit/edit-op';
import type { EditablePdf } from '@/lib/pdf/edit/editable-pdf';
import { refused } from '@/lib/utils/errors';

import { newKey, type Annotation } from './changes';
import type { PageFrame } from './page-frame';
import { signatureShape } from './strokes';

/** As shares of the page. */
const TEXT_RIGHT_EDGE = 0.95;
const MIN_TEXT_WIDTH = 0.3;
const SIGNATURE_ROOM = { width: 0.35, height: 0.12 };

export interface Spot {
  page: number;
  frame: PageFrame;
  at: Point | Annotation;
}

/** The first line starts at the point, and the text wraps before the page's right edge. */
export async function textAnnotation(
  pdf: EditablePdf,
  { page, frame, at }: Spot,
  { text, size, color }: { text: string; size: number; color: string },
): Promise<Annotation> {
  const corner = 'key' in at ? frame.regionOf(at) : { x: at.x, y: at.y - (size * ADDED_TEXT.lineHeight) / 2 };
  const maxWidth = Math.max(
    frame.width * TEXT_RIGHT_EDGE - Math.max(0, corner.x),
    frame.width * MIN_TEXT_WIDTH,
  );
  const { preview, ...block } = await pdf.measureText(text, size, maxWidth);
  // A little slack, so that rounding can't make the saved text wrap sooner.
  const room = { width: block.width + 0.5, height: block.height };
  if (room.height > frame.height)
    throw refused("This text doesn't fit on the page. Shorten it or make it smaller.");
  const box = frame.place({ ...corner, ...room });
  return {
    key: 'key' in at ? at.key : newKey(),
    type: 'textAdd',
    page,
    ...box,
    color,
    preview,
    payload: { text, size },
  };
}

export function noteAnnotation({ page, frame, at }: Spot, text: string, color: string): Annotation {
  if ('key' in at) return { ...at, type: 'note', color, payload: { text, replaces: at.savedId } };
  const side = NOTE_SIZE * frame.sizeFactor;
  const box = frame.placeAround(at, { width: side, height: side });
  return { key: newKey(), type: 'note', page, ...box, color, payload: { text } };
}

export function signatureAnnotation({ page, frame, at }: Spot, strokes: readonly Point[][]): Annotation {
  const { size, payload } = signatureShape(strokes);
  const scale = Math.min(
    (frame.width * SIGNATURE_ROOM.width) / size.width,
    (frame.height * SIGNATURE_ROOM.height) / size.height,
  );
  const box = frame.placeAround(at, { width: size.width * scale, height: size.height * scale });
  return { key: newKey(), type: 'signature', page, ...box, color: INK_COLORS.Black, payload };
}
