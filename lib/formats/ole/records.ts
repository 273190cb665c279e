import { utf16toStringLoose } from '@exodus/bytes/utf16.js';

import { dataViewOf } from '@/lib/utils/bytes';

// The drawings of DOC, XLS and PPT, and all the rest of a PPT, are trees of records with one kind of header.

const HEADER_BYTES = 8;

export interface OfficeRecord {
  type: number;
  instance: number;
  /** A container's body is its members. */
  body: Uint8Array;
}

/** A record that claims more than is there is cut short: other writers often get a container's length wrong. */
export function recordAt(bytes: Uint8Array, offset: number): OfficeRecord | undefined {
  const start = offset + HEADER_BYTES;
  if (start > bytes.length) return undefined;
  const view = dataViewOf(bytes);
  return {
    type: view.getUint16(offset + 2, true),
    instance: view.getUint16(offset, true) >> 4,
    body: bytes.subarray(start, start + view.getUint32(offset + 4, true)),
  };
}

/** Records that follow one another, with `gap` bytes between them. */
export function recordsOf(bytes: Uint8Array, gap = 0): OfficeRecord[] {
  const records: OfficeRecord[] = [];
  for (let at = 0, record; (record = recordAt(bytes, at)); at += HEADER_BYTES + record.body.length + gap) {
    records.push(record);
  }
  return records;
}

/** A container's members one at a time, for one that may have very many. */
export function* eachRecordIn(container: OfficeRecord | undefined): Generator<OfficeRecord> {
  if (!container) return;
  for (let at = 0, record; (record = recordAt(container.body, at)); at += HEADER_BYTES + record.body.length)
    yield record;
}

export const recordsIn = (container: OfficeRecord | undefined) =>
  container ? recordsOf(container.body) : [];

export const ofType = (records: OfficeRecord[], type: number, instance?: number) =>
  records.find((record) => record.type === type && (instance === undefined || record.instance === instance));

/** Follows the first record of each type in turn. */
export const recordIn = (container: OfficeRecord | undefined, ...path: number[]) =>
  path.reduce((parent, type) => ofType(recordsIn(parent), type), container);

export const uint32At = ({ body }: OfficeRecord, offset: number) => dataViewOf(body).getUint32(offset, true);

/** UTF-16 text that ends with a zero, or with the bytes. */
export const endedText = (bytes: Uint8Array = new Uint8Array()) =>
  utf16toStringLoose(bytes.subarray(0, bytes.length & ~1), 'uint8-le').split('\0')[0]!;
