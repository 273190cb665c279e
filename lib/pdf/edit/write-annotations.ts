import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFObject,
  type PDFPageLeaf,
} from 'pdf-lib';

import { hasName, key, nameAt } from '../file/objects';
import { rounded, strokeOperations } from './additions';
import { rgbSetting } from './content/paint';
import type { Draft } from './draft';
import {
  HIGHLIGHTER_OPACITY,
  NOTE_SIZE,
  type Box,
  type EditOp,
  type InkOp,
  type NoteOp,
  type Rotation,
} from './edit-op';
import { boxAround, cornersOf, meets, pointsOf } from './geometry';
import { rotationOf } from './page-boxes';
import { annotationsOf, shownBoxOf, TOOL_KEY } from './read-annotations';
import { storedNoteBox } from './upright-notes';
import { rgbOf } from './values';

const PRINTED = 4;
const NOT_ROTATED = 16;
const LOCKED = 128;
/** Kinds of annotation that can be opaque. */
const DRAWINGS = ['Square', 'Circle', 'Polygon', 'FreeText', 'Stamp'];
/** A sheet with a folded corner and three lines, in a square of NOTE_SIZE. */
const NOTE_ICON =
  '0.2 G 1 w 1 j 1 J 1 1 m 1 23 l 23 23 l 23 7 l 17 1 l b 17 1 m 17 7 l 23 7 l 5 18 m 19 18 l 5 14 m 19 14 l 5 10 m 13 10 l S';

function appearanceOf(draft: Draft, operations: string, BBox: number[], Resources: PDFDict) {
  return {
    N: draft.addStream(operations, draft.context.obj({ Type: 'XObject', Subtype: 'Form', BBox, Resources })),
  };
}

export const isUnderDrawing = ({ context }: Draft, annotations: readonly PDFObject[], box: Box) =>
  annotations.some((item) => {
    const dict = context.lookup(item);
    const drawing = dict instanceof PDFDict && DRAWINGS.includes(nameAt(dict, 'Subtype')) && shownBoxOf(dict);
    return drawing && meets(drawing, box);
  });

/** `operations` draw in the page's coordinates. The margin holds accents and the pen's width. */
export function stampOf(
  draft: Draft,
  page: PDFRef,
  box: Box,
  operations: string,
  resources: PDFDict,
): PDFRef {
  const Rect = cornersOf(boxAround(pointsOf(cornersOf(box)), Math.min(box.w, box.h) / 4));
  const AP = appearanceOf(draft, operations, Rect, resources);
  return draft.context.register(
    draft.context.obj({ Type: 'Annot', Subtype: 'Stamp', P: page, F: PRINTED | LOCKED, Rect, AP }),
  );
}

function inkEntries(draft: Draft, { payload: { tool, points, width }, color }: InkOp) {
  const corners = cornersOf(boxAround(points, width / 2 + 1));
  const line = PDFArray.withContext(draft.context);
  for (const { x, y } of points) {
    line.push(PDFNumber.of(rounded(x)));
    line.push(PDFNumber.of(rounded(y)));
  }
  const opacity = tool === 'highlighter' ? { CA: HIGHLIGHTER_OPACITY } : {};
  const resources = draft.context.obj({ ExtGState: { Ink: { Type: 'ExtGState', ...opacity } } });
  return {
    ...opacity,
    Subtype: 'Ink',
    Rect: corners,
    InkList: [line],
    BS: { W: width },
    AP: appearanceOf(draft, `/Ink gs ${strokeOperations([points], width, color)}`, corners, resources),
    [TOOL_KEY]: tool,
  };
}

function noteEntries(draft: Draft, op: NoteOp, rotation: Rotation) {
  const box = op.w > 0 && op.h > 0 ? op : { ...op, w: NOTE_SIZE, h: NOTE_SIZE };
  const icon = `${rgbSetting(op.color, 'rg')} ${NOTE_ICON}`;
  return {
    Subtype: 'Text',
    Name: 'Note',
    F: PRINTED | NOT_ROTATED,
    Rect: cornersOf(storedNoteBox(box, rotation)),
    Contents: PDFHexString.fromText(op.payload.text),
    AP: appearanceOf(draft, icon, [0, 0, NOTE_SIZE, NOTE_SIZE], draft.context.obj({})),
  };
}

/** The page's annotations after these ops. */
export function annotationsAfter(
  draft: Draft,
  page: PDFPageLeaf,
  pageRef: PDFRef,
  ops: readonly EditOp[],
): PDFObject[] {
  const { context } = draft;
  const saved = annotationsOf(page);
  const added: PDFRef[] = [];
  const erased = new Set<PDFObject | undefined>();

  for (const op of ops) {
    if (op.type === 'erase') erased.add(saved[Number(op.payload.annotationId)]?.item);
    if (op.type !== 'note' && (op.type !== 'ink' || op.payload.points.length === 0)) continue;
    const entries = op.type === 'ink' ? inkEntries(draft, op) : noteEntries(draft, op, rotationOf(page));
    const dict = context.obj({
      Type: 'Annot',
      P: pageRef,
      F: PRINTED,
      M: PDFString.fromDate(new Date()),
      C: rgbOf(op.color),
      ...entries,
    });
    const replaced =
      op.type === 'note' && op.payload.replaces !== undefined
        ? saved[Number(op.payload.replaces)]
        : undefined;
    if (!replaced?.dict) {
      added.push(context.register(dict));
      continue;
    }
    // The author, pop-up and replies are kept. The rich text (RC) is dropped, since readers prefer it to the new text.
    for (const [name, value] of replaced.dict.entries())
      if (!dict.has(name) && name !== key('RC')) dict.set(name, value);
    if (replaced.item instanceof PDFRef) context.assign(replaced.item, dict);
    else replaced.item = dict;
  }

  erased.delete(undefined);
  // A note's pop-up goes with it. Replies are other people's words, and stay as notes of their own.
  const kept = saved.filter(
    ({ item, dict }) =>
      !erased.has(item) &&
      !(dict && hasName(dict, 'Subtype', 'Popup') && erased.has(dict.get(key('Parent')))),
  );
  for (const item of erased) if (item instanceof PDFRef) context.delete(item);
  return [...kept.map(({ item }) => item), ...added];
}
