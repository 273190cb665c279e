// Cross-reference tables and streams: ISO 32000-1, 7.5.4 and 7.5.8.
import { PDFDict, PDFRawStream } from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { isZeroedAt } from '../damage/zero-runs';
import { verifiedContents } from '../damage/zlib-check';
import { readObjectBody, readObjectHeader } from './indirect-object';
import type { ObjectParser } from './object-parser';
import { dictAt, hasName, itemsAt, numberAt, numbersAt } from './objects';
import { hasAt, textOf } from './syntax';

export type XrefEntry =
  { type: 'free' } | { type: 'offset'; offset: number } | { type: 'compressed'; objectStream: number };

/** By object number. */
export type XrefEntries = Map<number, XrefEntry>;

const FREE: XrefEntry = { type: 'free' };
const ROWS_PER_CHECK = 512;
const FIRST_PNG_PREDICTOR = 10;
const TAIL_BYTES = 64;

function paeth(left: number, above: number, corner: number): number {
  const distance = (value: number) => Math.abs(left + above - corner - value);
  return [above, corner].reduce((best, value) => (distance(value) < distance(best) ? value : best), left);
}

function undoPngPredictor(data: Uint8Array, columns: number): Uint8Array {
  const rows = new Uint8Array(Math.floor(data.length / (columns + 1)) * columns);
  for (let from = 0, to = 0; to < rows.length;) {
    const filter = data[from++];
    for (let column = 0; column < columns; column += 1, to += 1) {
      const left = column > 0 ? rows[to - 1]! : 0;
      const above = to >= columns ? rows[to - columns]! : 0;
      let predicted = filter === 2 ? above : filter === 1 ? left : filter === 3 ? (left + above) >> 1 : 0;
      if (filter === 4) predicted = paeth(left, above, column > 0 ? (rows[to - columns - 1] ?? 0) : 0);
      rows[to] = data[from++]! + predicted;
    }
  }
  return rows;
}

async function readXrefStream(stream: PDFRawStream, entries: XrefEntries, pacer: Pacer): Promise<void> {
  const { dict } = stream;
  const [typeBytes = 0, placeBytes = 0, restBytes = 0] = numbersAt(dict, 'W');
  const rowBytes = typeBytes + placeBytes + restBytes;
  if (!(Number.isInteger(rowBytes) && rowBytes > 0)) throw damagedFile('The xref stream has no columns');
  const parameters =
    dictAt(dict, 'DecodeParms') ?? itemsAt(dict, 'DecodeParms').find((it) => it instanceof PDFDict);
  let rows = verifiedContents(stream);
  if ((numberAt(parameters, 'Predictor') ?? 1) >= FIRST_PNG_PREDICTOR)
    rows = undoPngPredictor(rows, rowBytes);

  let at = 0;
  function field(width: number): number {
    let value = 0;
    for (const end = at + width; at < end; at += 1) value = value * 256 + rows[at]!;
    return value;
  }
  const ranges = numbersAt(dict, 'Index');
  if (ranges.length === 0) ranges.push(0, numberAt(dict, 'Size') ?? 0);
  for (let range = 1; range < ranges.length; range += 2) {
    for (let number = ranges[range - 1]!, end = number + ranges[range]!; number < end; number += 1) {
      if (at + rowBytes > rows.length) throw damagedFile('The xref stream is too short');
      const type = typeBytes > 0 ? field(typeBytes) : 1;
      const place = field(placeBytes);
      at += restBytes;
      if (type === 2) entries.set(number, { type: 'compressed', objectStream: place });
      else entries.set(number, type === 1 && place > 0 ? { type: 'offset', offset: place } : FREE);
      if (number % ROWS_PER_CHECK === 0 && pacer.due) await pacer.yieldIfDue();
    }
  }
}

async function readXrefTable(parser: ObjectParser, entries: XrefEntries, pacer: Pacer): Promise<void> {
  while (!parser.take('trailer')) {
    const [first, count] = [parser.integer(), parser.integer()];
    if (count < 0) throw damagedFile('The xref table has no trailer');
    for (let number = first; number < first + count; number += 1) {
      const offset = parser.integer();
      parser.integer();
      const isInUse = parser.take('n');
      if (!isInUse && !parser.take('f')) throw damagedFile('The xref table has a bad row');
      // macOS lists unused numbers as in use, at offset 0.
      entries.set(number, isInUse && offset > 0 ? { type: 'offset', offset } : FREE);
      if (number % ROWS_PER_CHECK === 0 && pacer.due) await pacer.yieldIfDue();
    }
  }
}

export const isXrefStream = (object: unknown): object is PDFRawStream =>
  object instanceof PDFRawStream && hasName(object.dict, 'Type', 'XRef');

/** Reads the one table or stream at `offset` into `entries`, and gives its trailer. */
export async function readXrefSection(
  parser: ObjectParser,
  offset: number,
  entries: XrefEntries,
  pacer: Pacer,
) {
  parser.at = offset;
  if (parser.take('xref')) {
    await readXrefTable(parser, entries, pacer);
    const trailer = parser.object();
    if (trailer instanceof PDFDict) return trailer;
  } else {
    const stream = readObjectHeader(parser) && readObjectBody(parser);
    if (isXrefStream(stream)) return readXrefStream(stream, entries, pacer).then(() => stream.dict);
  }
  throw damagedFile(`There is no xref at byte ${offset}`);
}

function findStartXref(bytes: Uint8Array): number {
  let at = bytes.length;
  do at = bytes.lastIndexOf(0x73 /* s */, at - 1);
  while (at > 0 && !hasAt(bytes, at, 'startxref'));
  // An object or a table after the last end mark is the start of an update that was cut off.
  const ending = /^startxref\s*(\d+)\s*%%EOF(?!\s*[\dx])/.exec(
    textOf(bytes, Math.max(at, 0), at + TAIL_BYTES),
  );
  if (!ending || /endobj|trailer/.test(textOf(bytes, at))) throw damagedFile('The file has no proper end');
  return Number(ending[1]);
}

/**
 * Follows the chain of cross-reference sections from the end of the file. The trailers come newest first.
 * Throws unless each entry leads to its object, or to the zeros that replaced it.
 */
export async function readXref(parser: ObjectParser, pacer: Pacer) {
  let entries: XrefEntries = new Map();
  const trailers: PDFDict[] = [];
  const offsets = new Set([findStartXref(parser.bytes)]);
  for (const offset of offsets) {
    const section: XrefEntries = new Map();
    const trailer = await readXrefSection(parser, offset, section, pacer);
    // A hybrid file's table calls its compressed objects free, and lists them in a stream.
    const [hidden, hybridAt] = [new Map() as XrefEntries, numberAt(trailer, 'XRefStm')];
    if (hybridAt) await readXrefSection(parser, hybridAt, hidden, pacer);
    hidden.forEach((entry, number) => (section.get(number) ?? FREE) === FREE && section.set(number, entry));
    if (entries.size === 0) entries = section;
    else section.forEach((entry, number) => entries.has(number) || entries.set(number, entry));
    trailers.push(trailer);
    offsets.add(numberAt(trailer, 'Prev') || offset);
  }

  await pacer.each(entries.keys(), (number) => {
    const entry = entries.get(number)!;
    if (entry.type !== 'offset') return;
    parser.at = entry.offset;
    if (readObjectHeader(parser)?.number !== number && !isZeroedAt(parser.bytes, entry.offset))
      throw damagedFile(`Object ${number} is not where the xref says`);
  });
  return { entries, trailers };
}
