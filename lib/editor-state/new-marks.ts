// Each of these puts a mark on the page around a shown point, or in the place of the mark that it renews.
import { INK_COLORS } from '@/constants/ink';
import { NOTE_SIZE, type Point } from '@/lib/pdf/edit/edit-op';
import type { EditablePdf } from '@/lib/pdf/edit/editable-pdf';
import { refused } from '@/lib/utils/errors';

import { newKey, type Mark } from './changes';
import type { PageFrame } from './page-frame';
import { signatureShape } from './strokes';

/** As shares of the page. */
const TEXT_WIDTH = 0.9;
const SIGNATURE_ROOM = { width: 0.35, height: 0.12 };

export interface Spot {
  page: number;
  frame: PageFrame;
  at: Point | Mark;
}

export async function textMark(
  pdf: EditablePdf,
  { page, frame, at }: Spot,
  { text, size, color }: { text: string; size: number; color: string },
): Promise<Mark> {
  const { preview, ...block } = await pdf.measureText(text, size, frame.width * TEXT_WIDTH);
  // A little slack, so that rounding can't make the saved text wrap sooner.
  const room = { width: block.width + 0.5, height: block.height };
  if (room.height > frame.height)
    throw refused("This text doesn't fit on the page. Shorten it or make it smaller.");
  const box = 'key' in at ? frame.place({ ...frame.regionOf(at), ...room }) : frame.placeAround(at, room);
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

export function noteMark({ page, frame, at }: Spot, text: string, color: string): Mark {
  if ('key' in at) return { ...at, type: 'note', color, payload: { text, replaces: at.savedId } };
  const side = NOTE_SIZE * frame.bigness;
  const box = frame.placeAround(at, { width: side, height: side });
  return { key: newKey(), type: 'note', page, ...box, color, payload: { text } };
}

export function signatureMark({ page, frame, at }: Spot, strokes: readonly Point[][]): Mark {
  const { size, payload } = signatureShape(strokes);
  const scale = Math.min(
    (frame.width * SIGNATURE_ROOM.width) / size.width,
    (frame.height * SIGNATURE_ROOM.height) / size.height,
  );
  const box = frame.placeAround(at, { width: size.width * scale, height: size.height * scale });
  return { key: newKey(), type: 'signature', page, ...box, color: INK_COLORS.Black, payload };
}
