// A note's icon stays upright on a turned page: readers swing it about its rectangle's top left corner.
import { PDFDict, PDFRawStream } from 'pdf-lib';

import { dictAt, hasName, itemsAt, key } from '../file/objects';
import type { Draft } from './draft';
import type { Box, Rotation } from './edit-op';
import { boxAt, cornersOf, matrixOf, multiply, transformBox, uprightFrame } from './geometry';
import { numbersAt, streamAt } from './values';

const turnAbout = (x: number, y: number, rotation: Rotation) =>
  uprightFrame({ x, y, w: 0, h: 0 }, rotation).matrix;

export const shownNoteBox = ({ x, y, w, h }: Box, rotation: Rotation) =>
  transformBox({ x: 0, y: -h, w, h }, turnAbout(x, y + h, rotation));

export function storedNoteBox(shown: Box, rotation: Rotation): Box {
  const { matrix, width, height } = uprightFrame(shown, rotation);
  const { x, y } = transformBox({ x: 0, y: height, w: 0, h: 0 }, matrix);
  return { x, y: y - height, w: width, h: height };
}

const isNote = (annotation: unknown): annotation is PDFDict =>
  annotation instanceof PDFDict && hasName(annotation, 'Subtype', 'Text');

/** For previews. pdf.js leaves the swing out, so each note becomes a stamp that lies where the note is shown. */
export function swingNotes({ context }: Draft, page: PDFDict, rotation: Rotation): void {
  const annotations = itemsAt(page, 'Annots').map((item) => {
    const note = context.lookup(item);
    if (!isNote(note)) return item;
    const [box, icon] = [boxAt(note, 'Rect'), streamAt(dictAt(note, 'AP'), 'N')];
    if (!box || !icon) return item;
    const form = icon.dict.clone(context);
    form.set(
      key('Matrix'),
      context.obj([...multiply(matrixOf(numbersAt(form, 'Matrix')), turnAbout(0, 0, rotation))]),
    );
    const AP = { N: context.register(PDFRawStream.of(form, icon.contents)) };
    return context.register(
      context.obj({ Subtype: 'Stamp', Rect: cornersOf(shownNoteBox(box, rotation)), AP }),
    );
  });
  page.set(key('Annots'), context.obj(annotations));
}
