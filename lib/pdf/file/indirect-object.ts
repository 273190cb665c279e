// Reads "12 0 obj … endobj".
import { PDFDict, PDFName, PDFRawStream, type PDFObject } from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';

import { hasZeroRun, isZeroedAt } from '../damage/zero-runs';
import type { ObjectParser } from './object-parser';
import { numberAt } from './objects';
import { find, hasAt, isSpace } from './syntax';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

/** An attached PDF can hold streams of its own. The mere word "stream" in a text opens none. */
function findStreamEnd(bytes: Uint8Array, start: number): number {
  let depth = 1;
  for (let at = find(bytes, 'stream', start); at >= 0; at = find(bytes, 'stream', at + 1)) {
    let before = at;
    while (isSpace(bytes[before - 1])) before -= 1;
    if (hasAt(bytes, at - 3, 'end')) depth -= 1;
    else if (hasAt(bytes, before - 2, '>>') && isSpace(bytes[at + 'stream'.length])) depth += 1;
    if (depth === 0) return at - 3;
  }
  throw damagedFile(`The stream at byte ${start} has no end`);
}

function readStream(parser: ObjectParser, dict: PDFDict): PDFRawStream {
  const { bytes } = parser;
  let start = parser.at;
  if (hasAt(bytes, start, ' \r') || hasAt(bytes, start, ' \n')) start += 1;
  if (bytes[start] === CARRIAGE_RETURN) start += 1;
  if (bytes[start] === LINE_FEED) start += 1;

  const length = numberAt(dict, 'Length') ?? -1;
  let end = start + Math.floor(length);
  parser.at = end;
  if (length < 0 || !parser.take('endstream')) {
    const statedEnd = end;
    parser.at = end = findStreamEnd(bytes, start);
    parser.take('endstream');
    // If zeros cover the stream's own end, the one that was found belongs to a later stream.
    const isZeroed =
      length < 0 ? dict.has(PDFName.Length) && hasZeroRun(bytes, start, end) : isZeroedAt(bytes, statedEnd);
    if (isZeroed && (length >= 0 || parser.resolvesReferences))
      throw damagedFile(`The end of the stream at byte ${start} is zeroed`);
  }
  return PDFRawStream.of(dict, bytes.subarray(start, end));
}

/** Moves past "12 0 obj". Null if that is not what comes next. */
export function readObjectHeader(parser: ObjectParser) {
  const number = parser.integer();
  const generation = number < 0 ? -1 : parser.integer();
  return generation >= 0 && parser.take('obj') ? { number, generation } : null;
}

export function readObjectBody(parser: ObjectParser): PDFObject {
  const object = parser.object();
  if (object instanceof PDFDict && parser.take('stream')) {
    const stream = readStream(parser, object);
    parser.take('endobj');
    return stream;
  }
  // Some writers omit "endobj", but a dictionary at the place of damage may be the start of a stream.
  const { bytes } = parser;
  if (!parser.take('endobj') && (bytes.length - parser.at < 'stream'.length || isZeroedAt(bytes, parser.at)))
    throw damagedFile(`The object before byte ${parser.at} is incomplete`);
  return object;
}
