import type { PDFDict, PDFPageLeaf, PDFRawStream } from 'pdf-lib';

import { multiply } from '@/lib/formats/vector/matrix';
import type { Pacer } from '@/lib/utils/pacer';

import { dictAt, numbersAt } from '../../file/objects';
import { resourcesOf } from '../../file/page-tree';
import { decodedContents } from '../../file/streams';
import { textOf } from '../../file/syntax';
import type { Box } from '../edit-op';
import { matrixOf, transformBox } from '../geometry';
import { boxAt, visibleBoxOf } from '../page-boxes';
import { Interpreter } from './interpreter';
import type { Fill, GraphicsState, PageContent } from './model';
import { startingState } from './state';
import { contentBytesOf } from './streams';
import { TextCursor } from './text-cursor';

async function interpret(
  bytes: Uint8Array,
  resources: PDFDict | undefined,
  start: GraphicsState,
  pacer: Pacer,
  fills?: Fill[],
): Promise<PageContent> {
  const root = { text: textOf(bytes), resources };
  const reading = {
    pacer,
    cursor: new TextCursor(),
    pageArea: start.clip.w * start.clip.h,
    forms: new Map(),
    bytesRead: 0,
    fills,
  };
  const interpreter = new Interpreter(reading, root, bytes, start, [], []);
  await interpreter.run();
  return {
    root,
    glyphs: reading.cursor.glyphs,
    strayRestores: interpreter.strayRestores,
    closing: interpreter.closing,
  };
}

/** Finds every glyph that a page draws, with the place in the file that draws it. */
export const interpretPage = async (page: PDFPageLeaf, pacer: Pacer) =>
  interpret(contentBytesOf(page), resourcesOf(page), startingState(visibleBoxOf(page)), pacer);

/** The same for an annotation's appearance, which is stretched over the annotation's box. */
export async function interpretAppearance(stream: PDFRawStream, box: Box, pacer: Pacer) {
  const own = matrixOf(numbersAt(stream.dict, 'Matrix'));
  const { x, y, w, h } = transformBox(boxAt(stream.dict, 'BBox') ?? box, own);
  const matrix = multiply(own, [
    box.w / w,
    0,
    0,
    box.h / h,
    box.x - (x * box.w) / w,
    box.y - (y * box.h) / h,
  ]);
  const fills: Fill[] = [];
  const content = await interpret(
    decodedContents(stream),
    dictAt(stream.dict, 'Resources'),
    { ...startingState(box), matrix },
    pacer,
    fills,
  );
  return { ...content, fills };
}
