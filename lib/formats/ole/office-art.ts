import { type Picture, pictureFrom } from '@/lib/formats/pictures/picture';
import { dataViewOf } from '@/lib/utils/bytes';

import { type OfficeRecord, recordAt, recordIn, uint32At } from './records';

/** The records of a drawing, as laid out in Microsoft's [MS-ODRAW]. */
export const ART = {
  drawingGroup: 0xf000,
  pictureStore: 0xf001,
  drawing: 0xf002,
  /** Its first member is a shape that stands for the group itself. */
  group: 0xf003,
  shape: 0xf004,
  pictureEntry: 0xf007,
  groupSpace: 0xf009,
  shapeId: 0xf00a,
  properties: 0xf00b,
  clientTextbox: 0xf00d,
  childAnchor: 0xf00f,
  clientAnchor: 0xf010,
  clientData: 0xf011,
  enhancedMetafile: 0xf01a,
  windowsMetafile: 0xf01b,
  deviceBitmap: 0xf01f,
  tertiaryProperties: 0xf122,
} as const;

export const PROPERTY = {
  textBox: 0x80,
  wordArt: 0xc0,
  cropTop: 0x100,
  cropBottom: 0x101,
  cropLeft: 0x102,
  cropRight: 0x103,
  /** Counts the entries of the picture store from 1. */
  picture: 0x104,
  table: 0x39f,
  visibility: 0x3bf,
} as const;

const PROPERTY_BYTES = 6;
const IS_COMPLEX = 0x8000;
const ENTRY_BYTES = 36;
const BITMAP_HEADER_BYTES = 40;
const METAFILE_HEADER_BYTES = 34;

export type ShapeProperties = Map<number, { value: number; data?: Uint8Array }>;

/** An array starts with its count, its capacity and the size of an element. This size means 4 bytes. */
const HALVED_ELEMENTS = 0xfff0;
const ARRAY_HEADER_BYTES = 6;
const ARRAY_PROPERTIES = [0x145, 0x146, 0x151, 0x152, 0x155, 0x156, 0x157, 0x197, 0x1cf, 0x383, 0x3a0];

/** The elements of a complex property that is an array. */
export function arrayIn(data: Uint8Array | undefined) {
  if (!data || data.length < ARRAY_HEADER_BYTES) return undefined;
  const header = dataViewOf(data);
  const size = header.getUint16(4, true);
  const elementBytes = size === HALVED_ELEMENTS ? 4 : size;
  const view = dataViewOf(data.subarray(ARRAY_HEADER_BYTES));
  const count = Math.min(header.getUint16(0, true), Math.floor(view.byteLength / elementBytes) || 0);
  return { view, elementBytes, count };
}

/** Some writers leave an array's header out of its stated length. */
function complexLength(id: number, stated: number, rest: Uint8Array): number {
  const array = stated > 0 && ARRAY_PROPERTIES.includes(id) ? arrayIn(rest) : undefined;
  return array && array.count * array.elementBytes === stated ? stated + ARRAY_HEADER_BYTES : stated;
}

/** By id. A complex property has `data`, which is stored after the table of all of them. */
export function propertiesIn(table: OfficeRecord | undefined): ShapeProperties {
  const properties: ShapeProperties = new Map();
  if (!table) return properties;
  const view = dataViewOf(table.body);
  const end = Math.min(table.instance * PROPERTY_BYTES, view.byteLength);
  for (let at = 0, dataStart = end; at + PROPERTY_BYTES <= end; at += PROPERTY_BYTES) {
    const key = view.getUint16(at, true);
    const value = view.getInt32(at + 2, true);
    const id = key & 0x3fff;
    const rest = key & IS_COMPLEX ? table.body.subarray(dataStart) : undefined;
    const data = rest?.subarray(0, complexLength(id, value >>> 0, rest));
    dataStart += data?.length ?? 0;
    properties.set(id, { value, data });
  }
  return properties;
}

export const shapeProperties = (shape: OfficeRecord | undefined, type: number = ART.properties) =>
  propertiesIn(recordIn(shape, type));

/** A group's own space, or a member's place in it. */
export function rectangleOf(bytes: Uint8Array | undefined) {
  if (!bytes || bytes.length < 16) return undefined;
  const side = (index: number) => dataViewOf(bytes).getInt32(index * 4, true);
  return { left: side(0), top: side(1), right: side(2), bottom: side(3) };
}

/** A bitmap is stored without the 14 bytes that would make it a BMP file. */
function bitmapFile(bitmap: Uint8Array): Uint8Array {
  const file = new Uint8Array(14 + bitmap.length);
  const [stored, header] = [dataViewOf(bitmap), dataViewOf(file)];
  const depth = stored.getUint16(14, true);
  const colors = stored.getUint32(32, true) || (depth <= 8 ? 2 ** depth : 0);
  header.setUint16(0, 0x424d);
  header.setUint32(2, file.length, true);
  header.setUint32(10, 14 + stored.getUint32(0, true) + colors * 4, true);
  file.set(bitmap, 14);
  return file;
}

/** The picture of an entry in the picture store. It follows the entry, or lies in `stream`. */
export function storedPicture(entry: OfficeRecord | undefined, stream?: Uint8Array): Picture | null {
  if (!entry || entry.body.length < ENTRY_BYTES) return null;
  const stored =
    recordAt(entry.body, ENTRY_BYTES + entry.body[33]!) ?? (stream && recordAt(stream, uint32At(entry, 28)));
  if (!stored) return null;
  // One or two ids come first, then a metafile's header or a bitmap's tag.
  const afterIds = stored.body.subarray(stored.instance & 1 ? 32 : 16);
  if (stored.type === ART.enhancedMetafile || stored.type === ART.windowsMetafile) {
    return { mimeType: 'image/x-metafile', bytes: afterIds.subarray(METAFILE_HEADER_BYTES) };
  }
  const content = afterIds.subarray(1);
  const isBitmap = stored.type === ART.deviceBitmap && content.length >= BITMAP_HEADER_BYTES;
  return pictureFrom(isBitmap ? bitmapFile(content) : content);
}
