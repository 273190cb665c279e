// A note's icon stays upright on a turned page: readers swing it about its rectangle's top left corner.
import type { Box, Rotation } from './edit-op';
import { transformBox, uprightFrame } from './geometry';

export const shownNoteBox = ({ x, y, w, h }: Box, rotation: Rotation) =>
  transformBox({ x: 0, y: -h, w, h }, uprightFrame({ x, y: y + h, w: 0, h: 0 }, rotation).matrix);

export function storedNoteBox(shown: Box, rotation: Rotation): Box {
  const { matrix, width, height } = uprightFrame(shown, rotation);
  const { x, y } = transformBox({ x: 0, y: height, w: 0, h: 0 }, matrix);
  return { x, y: y - height, w: width, h: height };
}
