import { type Picture, pictureFrom } from '@/lib/formats/picture';

import { cropOf, figure, type Size } from '../figures';
import { TWIPS_PER_POINT } from '../formatting';
import type { Crop, Figure } from '../model';
import { bytesOf, endedText, slice, times, type WordFile } from './word-file';

// Drawings are OfficeArt records, as laid out in Microsoft's [MS-ODRAW].
const PICTURE_STORE = 0xf001;
const GROUP = 0xf003;
const SHAPE = 0xf004;
const PICTURE_ENTRY = 0xf007;
const GROUP_BOUNDS = 0xf009;
const SHAPE_ID = 0xf00a;
const OPTIONS = 0xf00b;
const CHILD_BOUNDS = 0xf00f;
const DEVICE_BITMAP = 0xf01f;
const OPTION = {
  textBox: 0x80,
  wordArt: 0xc0,
  picture: 0x104,
  top: 0x100,
  bottom: 0x101,
  left: 0x102,
  right: 0x103,
};
const FIRST_SHAPE_MODE = 100;
const NAMED_SHAPE_MODE = 102;

interface ArtRecord {
  type: number;
  instance: number;
  body: DataView;
}

export type ShapeContent = Figure | { kind: 'text-box'; index: number } | { kind: 'word-art'; text: string };

function recordAt(view: DataView, at: number): ArtRecord | undefined {
  if (at + 8 > view.byteLength) return undefined;
  const body = slice(view, at + 8, view.getUint32(at + 4, true));
  return { type: view.getUint16(at + 2, true), instance: view.getUint16(at, true) >> 4, body };
}

/** `gap` bytes lie between one record and the next. */
function recordsIn(view: DataView | undefined, gap = 0): ArtRecord[] {
  const records: ArtRecord[] = [];
  for (let at = 0, record; view && (record = recordAt(view, at)); at += 8 + record.body.byteLength + gap) {
    records.push(record);
  }
  return records;
}

const ofType = (records: ArtRecord[], type: number) => records.find((record) => record.type === type);

function optionsOf(shape: ArtRecord[]) {
  const options = new Map<number, { value: number; data?: DataView }>();
  const record = ofType(shape, OPTIONS);
  let extra = (record?.instance ?? 0) * 6;
  for (let at = 0; record && at < record.instance * 6 && at + 6 <= record.body.byteLength; at += 6) {
    const [id, value] = [record.body.getUint16(at, true), record.body.getInt32(at + 2, true)];
    const data = id & 0x8000 ? slice(record.body, extra, value) : undefined;
    extra += data?.byteLength ?? 0;
    options.set(id & 0x3fff, { value, data });
  }
  return options;
}

const cropIn = (shape: ArtRecord[]): Crop | undefined =>
  cropOf((side) => (optionsOf(shape).get(OPTION[side])?.value ?? 0) / 65_536);

/** A bitmap is stored without the 14 bytes that would make it a BMP file. */
function bitmapFile(bitmap: DataView): Uint8Array {
  const file = new DataView(new ArrayBuffer(14 + bitmap.byteLength));
  const depth = bitmap.getUint16(14, true);
  const colors = bitmap.getUint32(32, true) || (depth <= 8 ? 2 ** depth : 0);
  file.setUint16(0, 0x424d);
  file.setUint32(2, file.byteLength, true);
  file.setUint32(10, 14 + bitmap.getUint32(0, true) + colors * 4, true);
  bytesOf(file).set(bytesOf(bitmap), 14);
  return bytesOf(file);
}

/** The picture follows its entry, or lies in the main stream. */
function pictureOf(entry: DataView | undefined, file: WordFile): Picture | null {
  if (!entry || entry.byteLength < 36) return null;
  const stored = recordAt(entry, 36 + entry.getUint8(33)) ?? recordAt(file.main, entry.getUint32(28, true));
  const content = stored && slice(stored.body, stored.instance & 1 ? 33 : 17);
  if (!content || content.byteLength < 40) return null;
  return pictureFrom(stored.type === DEVICE_BITMAP ? bitmapFile(content) : bytesOf(content));
}

/** Undefined for the blank that holds a place in the line for a shape. */
export function inlinePicture(file: WordFile, offset: number): Figure | undefined {
  if (offset + 68 > file.data.byteLength) return undefined;
  const header = slice(file.data, offset, Math.max(file.data.getUint32(offset, true), 68));
  const mode = header.getUint16(6, true);
  const rest = slice(header, header.getUint16(4, true));
  const records = recordsIn(
    mode === NAMED_SHAPE_MODE && rest.byteLength ? slice(rest, 1 + rest.getUint8(0)) : rest,
  );
  const entry = ofType(records, PICTURE_ENTRY)?.body;
  if (!entry && mode >= FIRST_SHAPE_MODE) return undefined;
  const [widthPt = 0, heightPt = 0] = times(2, (axis) => {
    const [whole, scale, before, after] = [28, 32, 36, 40].map((at) => header.getInt16(at + axis * 2, true));
    return ((whole! - before! - after!) * scale!) / 1000 / TWIPS_PER_POINT;
  });
  const crop = cropIn(recordsIn(ofType(records, SHAPE)?.body));
  return figure({ widthPt, heightPt }, undefined, () => pictureOf(entry, file), crop);
}

export function boundsSize(bounds: DataView, perPoint: number): Size {
  const [left, top, right, bottom] = times(4, (index) => bounds.getInt32(index * 4, true));
  return { widthPt: (right! - left!) / perPoint, heightPt: (bottom! - top!) / perPoint };
}

/** The shapes that float over the pages. */
export class Drawings {
  private readonly file: WordFile;
  private readonly pictures: ArtRecord[];
  private readonly shapes = new Map<number | undefined, ArtRecord>();

  constructor(file: WordFile) {
    this.file = file;
    const [shared, ...drawings] = recordsIn(file.structure('drawings'), 1);
    this.pictures = recordsIn(ofType(recordsIn(shared?.body), PICTURE_STORE)?.body);
    for (const drawing of drawings) {
      for (const shape of recordsIn(ofType(recordsIn(drawing.body), GROUP)?.body)) {
        this.shapes.set(ofType(ownRecords(shape), SHAPE_ID)?.body.getUint32(0, true), shape);
      }
    }
  }

  contentOf(shapeId: number, size: Size): ShapeContent[] {
    const shape = this.shapes.get(shapeId);
    return shape ? this.read(shape, size) : [];
  }

  private read(shape: ArtRecord, size: Size): ShapeContent[] {
    const own = ownRecords(shape);
    if (shape.type === GROUP) {
      const space = ofType(own, GROUP_BOUNDS)?.body;
      const perPoint = (space && boundsSize(space, 1).widthPt / size.widthPt) || TWIPS_PER_POINT;
      return recordsIn(shape.body)
        .slice(1)
        .flatMap((member) => {
          const bounds = ofType(ownRecords(member), CHILD_BOUNDS)?.body;
          return this.read(member, bounds ? boundsSize(bounds, perPoint) : size);
        });
    }
    const options = optionsOf(own);
    const [picture, textBox, wordArt] = [OPTION.picture, OPTION.textBox, OPTION.wordArt].map((id) =>
      options.get(id),
    );
    if (textBox?.value) return [{ kind: 'text-box', index: (textBox.value >>> 16) - 1 }];
    if (picture?.value) {
      return [
        figure(
          size,
          undefined,
          () => pictureOf(this.pictures[picture.value - 1]?.body, this.file),
          cropIn(own),
        ),
      ];
    }
    return wordArt?.data ? [{ kind: 'word-art', text: endedText(wordArt.data) }] : [];
  }
}

/** A group describes itself in its first member. */
const ownRecords = (shape: ArtRecord) =>
  recordsIn(shape.type === GROUP ? recordAt(shape.body, 0)?.body : shape.body);
