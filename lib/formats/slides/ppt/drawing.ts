import { MAX_GROUP_DEPTH } from '@/constants/slides-limits';
import { CannotOpenError } from '@/lib/errors';
import { viewOf } from '@/lib/formats/binary';

import type { Block, Edges, PictureLoader } from '../model';
import { ofType, type PptRecord, recordIn, recordsIn, TYPE, uint32At } from './records';
import { readText, type TextContext, utf16 } from './text';
import { readNumberings } from './text-styles';

const PROPERTY = { wordArtText: 0xc0, picture: 0x104, table: 0x39f };
const PROPERTY_BYTES = 6;
const IS_COMPLEX = 0x8000;

export interface DrawingContext extends TextContext {
  /** The placeholders' text, which is stored with the list of slides and not with the shapes. */
  outline: PptRecord[][];
  usedOutline: Set<number>;
  picture(number: number): PictureLoader;
}

/** One property of a shape. A complex one has `data`, which follows the table of all of them. */
function property(table: PptRecord | undefined, id: number): { value: number; data: Uint8Array } | undefined {
  if (!table) return undefined;
  const view = viewOf(table.body);
  let dataStart = table.instance * PROPERTY_BYTES;
  for (let at = 0; at < table.instance * PROPERTY_BYTES; at += PROPERTY_BYTES) {
    const [key, value] = [view.getUint16(at, true), view.getUint32(at + 2, true)];
    if ((key & 0x3fff) === id) return { value, data: table.body.subarray(dataStart, dataStart + value) };
    if (key & IS_COMPLEX) dataStart += value;
  }
  return undefined;
}

function boundsOf(shape: PptRecord): Edges {
  const anchor = recordIn(shape, TYPE.childAnchor) ?? recordIn(shape, TYPE.clientAnchor);
  if (!anchor) return { left: 0, top: 0, right: 0, bottom: 0 };
  const view = viewOf(anchor.body);
  const at = (index: number) =>
    view.byteLength >= 16 ? view.getInt32(4 * index, true) : view.getInt16(2 * index, true);
  const [left, top] = anchor.type === TYPE.childAnchor ? [at(0), at(1)] : [at(1), at(0)];
  return { left, top, right: at(2), bottom: at(3) };
}

function readShape(shape: PptRecord, context: DrawingContext): Block[] {
  const records = recordsIn(shape);
  const properties = ofType(records, TYPE.shapeProperties);
  const blocks: Block[] = [];

  const picture = property(properties, PROPERTY.picture);
  if (picture) {
    const { left, top, right, bottom } = boundsOf(shape);
    const aspectRatio = right > left && bottom > top ? (right - left) / (bottom - top) : 1;
    blocks.push({ kind: 'picture', load: context.picture(picture.value), aspectRatio });
  }
  const wordArt = utf16(property(properties, PROPERTY.wordArtText)?.data).replace(/\r\n?/g, '\n');
  if (wordArt.trim()) blocks.push({ kind: 'paragraph', text: wordArt, level: 0, marker: '' });

  let text = recordsIn(ofType(records, TYPE.clientTextbox));
  const reference = ofType(text, TYPE.outlineTextRefAtom);
  if (reference) {
    text = context.outline[uint32At(reference, 0)] ?? [];
    context.usedOutline.add(uint32At(reference, 0));
  }
  const tags = [TYPE.clientData, TYPE.progTags, TYPE.progBinaryTag, TYPE.binaryTagDataBlob];
  return blocks.concat(
    readText(text, readNumberings(recordIn(shape, ...tags, TYPE.styleTextProp9Atom)), context),
  );
}

/** A table is a group of rectangles. Its rows are told by their top edges. */
function readTable(shapes: PptRecord[], context: DrawingContext): Block {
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
function readGroup(group: PptRecord | undefined, context: DrawingContext, depth = 0): Block[] {
  if (depth > MAX_GROUP_DEPTH) throw new CannotOpenError('Its content is nested too deeply.');
  // The first shape stands for the group itself.
  const [own, ...members] = recordsIn(group);
  if ((property(recordIn(own, TYPE.tertiaryProperties), PROPERTY.table)?.value ?? 0) & 1) {
    return [readTable(members, context)];
  }
  return members.flatMap((member) => {
    if (member.type === TYPE.groupContainer) return readGroup(member, context, depth + 1);
    return member.type === TYPE.shapeContainer ? readShape(member, context) : [];
  });
}

const shapesOf = (slide: PptRecord) =>
  recordIn(slide, TYPE.drawing, TYPE.drawingContainer, TYPE.groupContainer);

export const readDrawing = (slide: PptRecord, context: DrawingContext) => readGroup(shapesOf(slide), context);

/** What a master writes on every slide. Its placeholders are only prompts, and its pictures decoration. */
export function readMasterText(master: PptRecord, context: DrawingContext): Block[] {
  const isPlaceholder = (shape: PptRecord) =>
    [TYPE.placeholderAtom, TYPE.footerPlaceholderAtom].some((type) => recordIn(shape, TYPE.clientData, type));
  return recordsIn(shapesOf(master))
    .filter((shape) => shape.type === TYPE.shapeContainer && !isPlaceholder(shape))
    .flatMap((shape) => readShape(shape, { ...context, outline: [], usedOutline: new Set() }))
    .filter(({ kind }) => kind === 'paragraph');
}
