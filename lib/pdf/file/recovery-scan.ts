// Finds the objects of a file whose cross-references are wrong or missing, by reading it from front to back.
import { PDFDict, PDFRawStream } from 'pdf-lib';

import { damagedFile, isKind } from '@/lib/utils/errors';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { hasZeroRun } from '../damage/zero-runs';
import { readObjectBody, readObjectHeader } from './indirect-object';
import type { ObjectParser } from './object-parser';
import { hasName, key } from './objects';
import { endOfWord, find } from './syntax';
import { isXrefStream, readXrefSection, type XrefEntries } from './xref';

export interface ScannedObject {
  number: number;
  offset: number;
  isObjectStream: boolean;
}

export class RecoveryScan {
  /** In the order written. */
  readonly objects: ScannedObject[] = [];
  /** Newest first. */
  readonly trailers: PDFDict[] = [];
  /** What the readable cross-reference sections say. */
  readonly stated: XrefEntries = new Map();
  private endsWithTrailer = false;
  private hasZeroedPart = false;
  private isAfterEndMark = false;
  private isLinearized = false;
  private hasEncryptDictionary = false;

  constructor(private readonly parser: ObjectParser) {}

  /** Whether the file is cut short or partly zeroed, and not merely badly written. */
  get hasLostBytes(): boolean {
    return this.hasZeroedPart || !this.endsWithTrailer;
  }

  async run({ pacer, onProgress }: Work): Promise<void> {
    const { parser } = this;
    const { bytes } = parser;
    for (let from = 0; parser.peek() !== undefined; from = parser.at) {
      const start = parser.at;
      this.isAfterEndMark ||= find(bytes.subarray(from, start), '%%EOF', 0) >= 0;
      try {
        const xrefAt = this.readNext();
        if (xrefAt !== undefined) await this.readSection(xrefAt, pacer);
      } catch (error) {
        if (!isKind(error, 'cannot-open')) throw error;
        const ends = ['endobj', 'trailer'].map((word) => find(bytes, word, start + 1));
        parser.at = ends.find((end) => end >= 0) ?? bytes.length;
        this.noteZeros(start);
      }
      if (pacer.due) {
        onProgress?.(parser.at / bytes.length);
        await pacer.yieldIfDue();
      }
    }
    if (this.hasLostBytes) this.refuseIfAmbiguous();
  }

  /** Zeros after the end mark are padding, unless more of the file follows them. */
  private noteZeros(from: number): void {
    const { bytes, at } = this.parser;
    if (hasZeroRun(bytes, from, at) && !(this.isAfterEndMark && at === bytes.length))
      this.hasZeroedPart = true;
  }

  /** Steps over one object, trailer or word. Gives the offset if a cross-reference section starts there. */
  private readNext(): number | undefined {
    const { parser } = this;
    const { bytes, at: start } = parser;
    const header = readObjectHeader(parser);
    if (header) return this.readObject(header.number, start);
    parser.at = start;
    if (parser.take('xref')) {
      this.endsWithTrailer = this.isAfterEndMark = false;
      return start;
    }
    if (parser.take('trailer')) {
      const trailer = parser.object();
      if (trailer instanceof PDFDict) this.addTrailer(trailer);
    } else if (bytes[start] === 0) {
      while (bytes[parser.at] === 0) parser.at += 1;
      this.noteZeros(start);
    } else parser.at = Math.max(start + 1, endOfWord(bytes, start));
    return undefined;
  }

  private readObject(number: number, offset: number): number | undefined {
    const scanned = { number, offset, isObjectStream: false };
    this.objects.push(scanned);
    this.endsWithTrailer = this.isAfterEndMark = false;
    const object = readObjectBody(this.parser);
    if (object instanceof PDFRawStream) scanned.isObjectStream = hasName(object.dict, 'Type', 'ObjStm');
    if (object instanceof PDFDict) {
      this.isLinearized ||= object.has(key('Linearized'));
      this.hasEncryptDictionary ||= ['Filter', 'O', 'U'].every((name) => object.has(key(name)));
    }
    if (!isXrefStream(object)) return undefined;
    this.addTrailer(object.dict);
    return offset;
  }

  private addTrailer(trailer: PDFDict): void {
    this.trailers.unshift(trailer);
    this.endsWithTrailer = true;
  }

  private async readSection(offset: number, pacer: Pacer): Promise<void> {
    const { parser } = this;
    const resumeAt = parser.at;
    try {
      const trailer = await readXrefSection(parser, offset, this.stated, pacer);
      if (!this.endsWithTrailer) this.addTrailer(trailer);
    } catch (error) {
      if (!isKind(error, 'cannot-open')) throw error;
      parser.at = resumeAt;
      this.noteZeros(offset);
    }
  }

  /** What is lost may have replaced any object of an earlier revision, or have held the encryption's key. */
  private refuseIfAmbiguous(): void {
    const { trailers, objects, parser } = this;
    if (this.hasEncryptDictionary && !trailers.some((trailer) => trailer.has(key('Encrypt'))))
      throw damagedFile('The trailer of an encrypted file is missing');
    // A linearized file has two sections from the start.
    const extraSections = Number(this.isLinearized);
    const isUpdated =
      trailers.length + Number(!this.endsWithTrailer) > 1 + extraSections ||
      trailers.filter((trailer) => trailer.has(key('Prev'))).length > extraSections ||
      new Set(objects.map(({ number }) => number)).size < objects.length;
    const endsInZeros = !this.isAfterEndMark && this.hasZeroedPart && parser.bytes.at(-1) === 0;
    if (isUpdated || endsInZeros) throw damagedFile('The latest revision is incomplete');
  }
}
