import { PDFArray, PDFDict, PDFNumber, type PDFPageLeaf } from 'pdf-lib';

import { dictAt, hasName, itemsAt, key, nameAt, numberAt, numbersAt, textAt } from '../file/objects';
import type { EditablePage } from './edit-op';
import { pointsOf } from './geometry';
import { boxAt, rotationOf } from './page-boxes';
import { shownNoteBox } from './upright-notes';
import { colorOf } from './values';

/** Only this app's strokes have this key. It names the tool that drew them. */
export const TOOL_KEY = 'PdfOfficeViewerTool';
const HIDDEN = 2;
const NOT_VIEWED = 32;
const NOTE_COLOR = '#ffd60a';
const MARKUP =
  /^(Highlight|Underline|Squiggly|StrikeOut|Ink|Line|Square|Circle|Poly.*|FreeText|Stamp|Caret)$/;

type SavedAnnotations = Pick<EditablePage, 'notes' | 'strokes' | 'otherMarkup'>;

/** An annotation's id is its place among the page's annotations. */
export function annotationsOf(page: PDFPageLeaf) {
  return itemsAt(page, 'Annots').map((item, index) => {
    const dict = page.context.lookup(item);
    return { id: String(index), item, dict: dict instanceof PDFDict ? dict : undefined };
  });
}

/** Null for an annotation that readers don't show. */
export const shownBoxOf = (annotation: PDFDict) =>
  (numberAt(annotation, 'F') ?? 0) & (HIDDEN | NOT_VIEWED) ? null : boxAt(annotation, 'Rect');

export function readAnnotations(page: PDFPageLeaf): SavedAnnotations {
  const annotations: SavedAnnotations = { notes: [], strokes: [], otherMarkup: [] };
  for (const { id, dict } of annotationsOf(page)) {
    const box = dict && shownBoxOf(dict);
    if (!box) continue;
    const components = numbersAt(dict, 'C');
    const annotation = { id, ...box, color: components.length > 0 ? colorOf(components) : NOTE_COLOR };
    // A note with a state only records that someone accepted or ticked another.
    if (hasName(dict, 'Subtype', 'Text') && !dict.has(key('State'))) {
      annotations.notes.push({
        ...annotation,
        ...shownNoteBox(box, rotationOf(page)),
        text: (textAt(dict, 'Contents') ?? '').replace(/\r\n?/g, '\n'),
      });
    }
    const tool = nameAt(dict, TOOL_KEY);
    const line = dict.context.lookup(itemsAt(dict, 'InkList')[0]);
    if ((tool === 'pen' || tool === 'highlighter') && line instanceof PDFArray) {
      const points = pointsOf(
        line.asArray().map((value) => (value instanceof PDFNumber ? value.asNumber() : 0)),
      );
      annotations.strokes.push({
        ...annotation,
        tool,
        points,
        width: numberAt(dictAt(dict, 'BS'), 'W') ?? 1,
      });
    } else if (MARKUP.test(nameAt(dict, 'Subtype'))) annotations.otherMarkup.push(box);
  }
  return annotations;
}
