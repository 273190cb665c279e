import { PDFContext, PDFDict, PDFName, PDFNumber, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import type { Work } from '@/lib/utils/pacer';

import { ObjectReader } from './object-reader';
import { decodedContents, hasName, key, numberAt } from './objects';
import { endOfWord, find, hasAt, isSpace } from './syntax';

/** A file's objects in the order written, so that of two with one number the later counts. */
export interface PdfFile {
  context: PDFContext;
  objects: [PDFRef, PDFObject][];
  /** False if the file stops short, or something in it could not be read. */
  isIntact: boolean;
}

const TRAILER_KEYS = ['Root', 'Encrypt', 'Info', 'ID'] as const;
const HEADER_WITHIN_BYTES = 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

function mergeTrailer({ trailerInfo }: PDFContext, trailer: PDFDict): void {
  for (const name of TRAILER_KEYS) trailerInfo[name] = trailer.get(key(name)) ?? trailerInfo[name];
}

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
  throw new Error(`The stream at byte ${start} has no end`);
}

function readStream(reader: ObjectReader, dict: PDFDict): PDFRawStream {
  const { bytes } = reader;
  let start = reader.at;
  if (hasAt(bytes, start, ' \r') || hasAt(bytes, start, ' \n')) start += 1;
  if (bytes[start] === CARRIAGE_RETURN) start += 1;
  if (bytes[start] === LINE_FEED) start += 1;

  const length = dict.get(PDFName.Length);
  let end = length instanceof PDFNumber ? start + length.asNumber() : -1;
  reader.at = end;
  if (end < start || !reader.take('endstream')) {
    reader.at = end = findStreamEnd(bytes, start);
    reader.take('endstream');
  }
  return PDFRawStream.of(dict, bytes.subarray(start, end));
}

/** A stream whose length comes later in the file was read up to "endstream", with the line break. */
function trimmed(stream: PDFRawStream): PDFRawStream {
  const { dict, contents } = stream;
  const length = numberAt(dict, 'Length') ?? Infinity;
  const surplus = contents.length - length;
  return surplus > 0 && surplus <= 2 ? PDFRawStream.of(dict, contents.subarray(0, length)) : stream;
}

function readIndirectObject(reader: ObjectReader, file: PdfFile, ref: PDFRef): void {
  let object = reader.object();
  if (object instanceof PDFDict && reader.take('stream')) {
    const dict = object;
    object = readStream(reader, dict);
    if (dict.get(PDFName.Type) === key('XRef')) return mergeTrailer(file.context, dict);
  }
  reader.take('endobj');
  file.objects.push([ref, object]);
  file.context.assign(ref, object);
}

/** Reads whatever comes next: an object, a trailer, or a word to step over. */
function readNext(reader: ObjectReader, file: PdfFile): 'object' | 'end' | 'other' {
  const start = reader.at;
  const number = reader.wholeNumber();
  const generation = number < 0 ? -1 : reader.wholeNumber();
  if (generation >= 0 && reader.take('obj')) {
    readIndirectObject(reader, file, PDFRef.of(number, generation));
    return 'object';
  }
  reader.at = start;
  if (reader.take('startxref')) return 'end';
  if (reader.take('xref')) {
    reader.at = Math.max(reader.at, find(reader.bytes, 'trailer', start));
  } else if (reader.take('trailer')) {
    const trailer = reader.object();
    if (trailer instanceof PDFDict) mergeTrailer(file.context, trailer);
  } else {
    reader.at = Math.max(start + 1, endOfWord(reader.bytes, start));
  }
  return 'other';
}

/** Reads from front to back, since cross-reference offsets are the part of a file most often wrong. */
export async function readFile(bytes: Uint8Array, { pacer, onProgress }: Work): Promise<PdfFile> {
  const file: PdfFile = { context: PDFContext.create(), objects: [], isIntact: true };
  const reader = new ObjectReader(bytes, file.context);
  reader.at = find(bytes.subarray(0, HEADER_WITHIN_BYTES + '%PDF-'.length), '%PDF-', 0);
  if (reader.at < 0) throw new Error('No PDF header');

  let hasEnded = false;
  while (reader.peek() !== undefined) {
    const start = reader.at;
    try {
      const read = readNext(reader, file);
      if (read !== 'other') hasEnded = read === 'end';
    } catch {
      file.isIntact = false;
      reader.at = find(bytes, 'endobj', start + 1);
      if (reader.at < 0) break;
    }
    if (pacer.due) {
      onProgress?.(reader.at / bytes.length);
      await pacer.yieldIfDue();
    }
  }
  file.isIntact &&= hasEnded;
  for (const entry of file.objects) if (entry[1] instanceof PDFRawStream) entry[1] = trimmed(entry[1]);
  return file;
}

export const isPack = ({ dict }: PDFRawStream) => hasName(dict, 'Type', 'ObjStm');

function unpack(stream: PDFRawStream, reader: ObjectReader, context: PDFContext): void {
  reader.bytes = decodedContents(stream);
  reader.at = 0;
  const first = numberAt(stream.dict, 'First') ?? 0;
  const places: [number, number][] = [];
  for (let left = numberAt(stream.dict, 'N') ?? 0; left > 0; left -= 1) {
    const number = reader.wholeNumber();
    if (number < 0) break;
    places.push([number, first + reader.wholeNumber()]);
  }
  for (const [number, offset] of places) {
    reader.at = offset;
    context.assign(PDFRef.of(number), reader.object());
  }
}

/** Fills the context, opening the streams that pack other objects. The file must be decrypted by now. */
export async function settleObjects(file: PdfFile, { pacer }: Work): Promise<void> {
  const { context } = file;
  const reader = new ObjectReader(new Uint8Array(), context);
  for (const [ref, object] of file.objects) {
    if (!(object instanceof PDFRawStream && isPack(object))) {
      context.assign(ref, object);
      continue;
    }
    try {
      unpack(object, reader, context);
    } catch {
      file.isIntact = false;
    }
    if (pacer.due) await pacer.yieldIfDue();
  }
}
