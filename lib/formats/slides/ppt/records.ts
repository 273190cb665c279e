import { damagedFile } from '@/lib/errors';
import { viewOf } from '@/lib/formats/binary';

/** Record types, named as in [MS-PPT] and [MS-ODRAW]. */
export const TYPE = {
  document: 1000,
  documentAtom: 1001,
  slide: 1006,
  slideAtom: 1007,
  environment: 1010,
  slidePersistAtom: 1011,
  drawingGroup: 1035,
  drawing: 1036,
  footerPlaceholderAtom: 1056,
  fontCollection: 2005,
  placeholderAtom: 3011,
  outlineTextRefAtom: 3998,
  textHeaderAtom: 3999,
  textCharsAtom: 4000,
  styleTextPropAtom: 4001,
  textBytesAtom: 4008,
  styleTextProp9Atom: 4012,
  fontEntityAtom: 4023,
  cString: 4026,
  slideNumberMetaCharAtom: 4056,
  headersFooters: 4057,
  headersFootersAtom: 4058,
  slideListWithText: 4080,
  userEditAtom: 4085,
  dateTimeMetaCharAtom: 4087,
  genericDateMetaCharAtom: 4088,
  headerMetaCharAtom: 4089,
  footerMetaCharAtom: 4090,
  progTags: 5000,
  progBinaryTag: 5002,
  binaryTagDataBlob: 5003,
  persistDirectoryAtom: 6002,
  drawingGroupContainer: 0xf000,
  pictureStore: 0xf001,
  drawingContainer: 0xf002,
  groupContainer: 0xf003,
  shapeContainer: 0xf004,
  shapeProperties: 0xf00b,
  clientTextbox: 0xf00d,
  childAnchor: 0xf00f,
  clientAnchor: 0xf010,
  clientData: 0xf011,
  tertiaryProperties: 0xf122,
} as const;

export const HEADER_BYTES = 8;

export interface PptRecord {
  type: number;
  instance: number;
  body: Uint8Array;
}

/** A record that claims more than is there is cut short: other writers often get a container's length wrong. */
export function recordAt(bytes: Uint8Array, offset: number): PptRecord {
  const view = viewOf(bytes);
  const start = offset + HEADER_BYTES;
  return {
    type: view.getUint16(offset + 2, true),
    instance: view.getUint16(offset, true) >> 4,
    body: bytes.subarray(start, start + view.getUint32(offset + 4, true)),
  };
}

export function expectRecord(bytes: Uint8Array, offset: number | undefined, type: number): PptRecord {
  const record = offset === undefined ? undefined : recordAt(bytes, offset);
  if (record?.type !== type) throw damagedFile();
  return record;
}

export function recordsIn(container: PptRecord | undefined): PptRecord[] {
  const records: PptRecord[] = [];
  for (let offset = 0; container && offset + HEADER_BYTES <= container.body.length;) {
    const record = recordAt(container.body, offset);
    records.push(record);
    offset += HEADER_BYTES + record.body.length;
  }
  return records;
}

export const ofType = (records: PptRecord[], type: number, instance?: number) =>
  records.find((record) => record.type === type && (instance === undefined || record.instance === instance));

/** Follows the first record of each type in turn. */
export const recordIn = (container: PptRecord | undefined, ...path: number[]) =>
  path.reduce((parent, type) => ofType(recordsIn(parent), type), container);

export const uint32At = ({ body }: PptRecord, offset: number) => viewOf(body).getUint32(offset, true);
