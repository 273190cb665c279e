import { MAX_GROUP_DEPTH } from '@/constants/slides-limits';
import { ART, PROPERTY, rectangleOf, shapeProperties } from '@/lib/formats/ole/office-art';
import {
  endedText,
  type OfficeRecord,
  ofType,
  recordIn,
  recordsIn,
  uint32At,
} from '@/lib/formats/ole/records';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';
import { dataViewOf } from '@/lib/utils/bytes';

import type { Block, Edges, PictureLoader } from '../model';
import { laterRecord, TYPE } from './records';
import { readText, type TextContext } from './text';

export interface DrawingContext extends TextContext {
  /** The placeholders' text, which is stored with the list of slides and not with the shapes. */
  outline: OfficeRecord[][];
  usedOutline: Set<number>;
  picture(number: number): PictureLoader;
}

function boundsOf(shape: OfficeRecord): Edges {
  const inGroup = rectangleOf(recordIn(shape, ART.childAnchor)?.body);
  if (inGroup) return inGroup;
  const anchor = recordIn(shape, ART.clientAnchor);
  if (!anchor) return { left: 0, top: 0, right: 0, bottom: 0 };
  const view = dataViewOf(anchor.body);
  const at = (index: number) =>
    view.byteLength >= 16 ? view.getInt32(4 * index, true) : view.getInt16(2 * index, true);
  return { top: at(0), left: at(1), right: at(2), bottom: at(3) };
}

function readShape(shape: OfficeRecord, context: DrawingContext): Block[] {
  const properties = shapeProperties(shape);
  const blocks: Block[] = [];

  const picture = properties.get(PROPERTY.picture);
  if (picture) {
    const { left, top, right, bottom } = boundsOf(shape);
    const aspectRatio = right > left && bottom > top ? (right - left) / (bottom - top) : 1;
    blocks.push({ kind: 'picture', load: context.picture(picture.value), aspectRatio });
  }
  const wordArt = endedText(properties.get(PROPERTY.wordArt)?.data).replace(/\r\n?/g, '\n');
  if (wordArt.trim()) blocks.push({ kind: 'paragraph', text: wordArt, level: 0, marker: '' });

  let text = recordsIn(recordIn(shape, ART.clientTextbox));
  const reference = ofType(text, TYPE.outlineTextRefAtom);
  if (reference) {
    text = context.outline[uint32At(reference, 0)] ?? [];
    context.usedOutline.add(uint32At(reference, 0));
  }
  const numbering = laterRecord(recordIn(shape, ART.clientData), TYPE.styleTextProp9Atom);
  return blocks.concat(readText(numbering ? [...text, numbering] : text, context));
}

/** A table is a group of rectangles. Its rows are told by their top edges. */
function readTable(shapes: OfficeRecord[], context: DrawingContext): Block {
  const cells = shapes
    .map((shape) => ({ shape, ...boundsOf(shape) }))
    .filter(({ left, top, right, bottom }) => right > left && bottom > top)
    .sort((a, b) => a.top - b.top || a.left - b.left);
  const columns = [...new Set(cells.map(({ left }) => left))].sort((a, b) => a - b);
  const rows = new Map<number, string[]>();
  for (const { shape, left, top } of cells) {
    if (!rows.has(top))
      rows.set(
        top,
        columns.map(() => ''),
      );
    rows.get(top)![columns.indexOf(left)] += readShape(shape, context)
      .flatMap((block) => ('text' in block ? [block.text] : []))
      .join('\n');
  }
  return { kind: 'table', rows: [...rows.values()] };
}

/** The content of a group of shapes, in the order in which they were stacked. */
function readGroup(group: OfficeRecord | undefined, context: DrawingContext, depth = 0): Block[] {
  if (depth > MAX_GROUP_DEPTH) throw nestedTooDeeply();
  // The first shape stands for the group itself.
  const [own, ...members] = recordsIn(group);
  if ((shapeProperties(own, ART.tertiaryProperties).get(PROPERTY.table)?.value ?? 0) & 1) {
    return [readTable(members, context)];
  }
  return members.flatMap((member) => {
    if (member.type === ART.group) return readGroup(member, context, depth + 1);
    return member.type === ART.shape ? readShape(member, context) : [];
  });
}

const shapesOf = (slide: OfficeRecord) => recordIn(slide, TYPE.drawing, ART.drawing, ART.group);

export const readDrawing = (slide: OfficeRecord, context: DrawingContext) =>
  readGroup(shapesOf(slide), context);

/** What a master writes on every slide. Its placeholders are only prompts, and its pictures decoration. */
export function readMasterText(master: OfficeRecord, context: DrawingContext): Block[] {
  const isPlaceholder = (shape: OfficeRecord) =>
    [TYPE.placeholderAtom, TYPE.footerPlaceholderAtom].some((type) => recordIn(shape, ART.clientData, type));
  return recordsIn(shapesOf(master))
    .filter((shape) => shape.type === ART.shape && !isPlaceholder(shape))
    .flatMap((shape) => readShape(shape, { ...context, outline: [], usedOutline: new Set() }))
    .filter(({ kind }) => kind === 'paragraph');
}
