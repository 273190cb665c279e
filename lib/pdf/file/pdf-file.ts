import { PDFDict, PDFRawStream, PDFRef, type PDFObject } from 'pdf-lib';

import { damagedFile, isKind } from '@/lib/utils/errors';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { verifiedContents } from '../damage/zlib-check';
import { createLazyContext } from '../pdf-lib-internals';
import { readObjectBody, readObjectHeader } from './indirect-object';
import { ObjectParser } from './object-parser';
import { hasName, key, numberAt } from './objects';
import { RecoveryScan } from './recovery-scan';
import { find } from './syntax';
import { readXref, type XrefEntries, type XrefEntry } from './xref';

export type Decrypter = (object: PDFObject, ref: PDFRef) => PDFObject;

interface ObjectStream {
  parser: ObjectParser;
  /** By object number. */
  offsets: Map<number, number>;
}

const TRAILER_KEYS = ['Root', 'Encrypt', 'Info', 'ID'] as const;
const HEADER_WITHIN_BYTES = 1024;
/** How far a wrong offset may lie from the copy of an object that it means. */
const OFFSET_TOLERANCE = 16;

/** Undefined if the file is damaged there. */
function unlessDamaged<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (isKind(error, 'cannot-open')) return undefined;
    throw error;
  }
}

function isSamePlace(stated: XrefEntry | undefined, found: XrefEntry | undefined): boolean {
  if (stated?.type === 'offset' && found?.type === 'offset')
    return Math.abs(stated.offset - found.offset) <= OFFSET_TOLERANCE;
  return (
    stated?.type === 'compressed' &&
    found?.type === 'compressed' &&
    stated.objectStream === found.objectStream
  );
}

/** A PDF file whose objects are parsed on their first look-up in `context`. */
export class PdfFile {
  readonly context = createLazyContext((ref) => this.load(ref));
  /** Whether it is cut short or partly zeroed, so that its objects had to be found by scanning. */
  hasLostBytes = false;
  /** Whether its cross-references were of no use. */
  isRecovered = false;
  private readonly parser: ObjectParser;
  private entries: XrefEntries = new Map();
  private decrypt: Decrypter | undefined;
  /** Those that can't be read and, so that a loop ends, those that are being read. */
  private readonly unreadable = new Set<PDFRef>();
  private readonly objectStreams = new Map<number, ObjectStream | undefined>();

  constructor(bytes: Uint8Array) {
    const headerAt = find(bytes.subarray(0, HEADER_WITHIN_BYTES + '%PDF-'.length), '%PDF-', 0);
    if (headerAt < 0) throw damagedFile('There is no PDF header');
    // Offsets count from the header.
    this.parser = new ObjectParser(bytes.subarray(headerAt), this.context);
  }

  /** Locates the objects. `unlock` is called once the trailer is known, if the file is encrypted. */
  async open(work: Work, unlock: () => Promise<Decrypter>): Promise<void> {
    const { context, parser } = this;
    const scan = (await this.followXref(work.pacer)) ? null : await this.scan(work);
    parser.resolvesReferences = true;
    if (context.trailerInfo.Encrypt) this.decrypt = await unlock();
    if (scan) await this.listScanned(scan, true, work.pacer);
    this.entries.forEach((_, number) => {
      if (number > context.largestObjectNumber) context.largestObjectNumber = number;
    });
    if (!(context.lookup(context.trailerInfo.Root) instanceof PDFDict)) {
      if (!scan) throw damagedFile('The catalog is missing');
      await this.findCatalog(work.pacer);
    }
  }

  /** For an object that a look-up did not give: whether the file once had it. */
  isLost(ref: PDFRef): boolean {
    return this.hasLostBytes || this.unreadable.has(ref);
  }

  private setTrailer(newestFirst: PDFDict[]): void {
    const { context } = this;
    for (const name of TRAILER_KEYS)
      context.trailerInfo[name] = newestFirst.find((trailer) => trailer.has(key(name)))?.get(key(name));
  }

  private async followXref(pacer: Pacer): Promise<boolean> {
    const xref = await readXref(this.parser, pacer).catch((error: unknown) => {
      if (!isKind(error, 'cannot-open')) throw error;
    });
    if (!xref) return false;
    this.setTrailer(xref.trailers);
    const { Root } = this.context.trailerInfo;
    const isUsable =
      Root instanceof PDFRef && (xref.entries.get(Root.objectNumber)?.type ?? 'free') !== 'free';
    if (isUsable) this.entries = xref.entries;
    return isUsable;
  }

  private async scan(work: Work): Promise<RecoveryScan> {
    const scan = new RecoveryScan(this.parser.over(this.parser.bytes));
    await scan.run(work);
    this.isRecovered = true;
    this.hasLostBytes = scan.hasLostBytes;
    this.setTrailer(scan.trailers);
    await this.listScanned(scan, false, work.pacer);
    return scan;
  }

  /**
   * Of several copies of an object, takes the one that the cross-references name, or else the last.
   * Object streams can be looked into only once the file is unlocked.
   */
  private async listScanned({ objects, stated }: RecoveryScan, withCompressed: boolean, pacer: Pacer) {
    const entries: XrefEntries = new Map();
    function offer(number: number, entry: XrefEntry): void {
      if (!isSamePlace(stated.get(number), entries.get(number))) entries.set(number, entry);
    }
    for (const { number, offset, isObjectStream } of objects) {
      offer(number, { type: 'offset', offset });
      if (!isObjectStream || !withCompressed) continue;
      const members = this.objectStream(number)?.offsets;
      members?.forEach((_, member) => offer(member, { type: 'compressed', objectStream: number }));
      this.hasLostBytes ||= !members;
      await pacer.yieldIfDue();
    }
    this.entries = entries;
  }

  /** The trailer can be missing from a file whose pages are all there. */
  private async findCatalog(pacer: Pacer): Promise<void> {
    const { context } = this;
    context.trailerInfo.Root = undefined;
    await pacer.each(this.entries.keys(), (number) => {
      const object = context.lookup(PDFRef.of(number));
      if (object instanceof PDFDict && hasName(object, 'Type', 'Catalog'))
        context.trailerInfo.Root = PDFRef.of(number);
    });
    if (!context.trailerInfo.Root) throw damagedFile('The catalog is missing');
  }

  private load(ref: PDFRef): PDFObject | undefined {
    const entry = this.entries.get(ref.objectNumber);
    if (!entry || entry.type === 'free' || this.unreadable.has(ref)) return undefined;
    this.unreadable.add(ref);
    const object = unlessDamaged(() =>
      entry.type === 'offset' ? this.readAt(entry.offset, ref) : this.readCompressed(entry.objectStream, ref),
    );
    if (object) this.unreadable.delete(ref);
    return object;
  }

  private readAt(offset: number, ref: PDFRef): PDFObject | undefined {
    const { parser, decrypt } = this;
    parser.at = offset;
    const header = readObjectHeader(parser);
    if (header?.number !== ref.objectNumber) return undefined;
    // The reference is to a deleted object, whose number has been used again.
    if (header.generation > ref.generationNumber) return this.context.obj(null);
    const object = readObjectBody(parser);
    return decrypt ? decrypt(object, PDFRef.of(header.number, header.generation)) : object;
  }

  private readCompressed(streamNumber: number, ref: PDFRef): PDFObject | undefined {
    const stream = this.objectStream(streamNumber);
    const offset = stream?.offsets.get(ref.objectNumber);
    if (!stream || offset === undefined) return undefined;
    stream.parser.at = offset;
    return stream.parser.object();
  }

  private objectStream(number: number): ObjectStream | undefined {
    const { objectStreams } = this;
    if (!objectStreams.has(number))
      objectStreams.set(
        number,
        unlessDamaged(() => this.readObjectStream(number)),
      );
    return objectStreams.get(number);
  }

  private readObjectStream(number: number): ObjectStream | undefined {
    const stream = this.context.lookup(PDFRef.of(number));
    if (!(stream instanceof PDFRawStream)) return undefined;
    const parser = this.parser.over(verifiedContents(stream));
    const first = numberAt(stream.dict, 'First') ?? 0;
    const offsets = new Map<number, number>();
    for (let left = numberAt(stream.dict, 'N') ?? 0; left > 0; left -= 1) {
      const member = parser.integer();
      if (member < 0) break;
      offsets.set(member, first + parser.integer());
    }
    return { parser, offsets };
  }
}
