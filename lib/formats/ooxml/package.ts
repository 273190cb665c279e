import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import {
  MAX_PARSED_PART_BYTES,
  MAX_STREAMED_PART_BYTES,
  MAX_WHOLE_PART_BYTES,
} from '@/constants/office-limits';
import type { ByteSource } from '@/lib/files/file-system';
import { isCompoundFile, openCompoundFile } from '@/lib/formats/ole/compound-file';
import { type Picture, pictureFrom } from '@/lib/formats/pictures/picture';
import { CannotOpenError, damagedFile, protectedFile, reportIfBug } from '@/lib/utils/errors';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { parseLongXml } from './long-xml';
import { addRelationship, partKey, type Relationship, relationshipsPartOf } from './part-names';
import { children, parseXml, tooMuchXml, type XmlElement, type XmlOptions } from './xml';
import { loadZipEntries, zipEntries, type ZipEntry } from './zip';

/** XML is UTF-8 or UTF-16. Without a mark, the standard tells them apart by how its first "<" is written. */
function decoderFor(start: Uint8Array) {
  const unmarked = start[0] === 0 ? 'utf-16be' : start[1] === 0 ? 'utf-16le' : 'utf-8';
  return new TextDecoder(getBOMEncoding(start) ?? unmarked);
}

const MEDIA_PART =
  /(^|[/\\])(media|embeddings|fonts)[/\\]|\.(bin|jpe?g|png|gif|bmp|tiff?|[ew]mf|mp[34]|m4[av]|mov|wav|wm[av]|avi|data)$/i;

/** Text that Word imports, which generators store under any extension. */
const IMPORTED_PART = /a(f|lt)chunk[^/\\]*$/i;

/** Parsing this much takes a frame or two on a phone. */
const SHORT_PART_BYTES = 24 * 1024;

function entriesOf(bytes: Uint8Array): ZipEntry[] {
  if (!isCompoundFile(bytes)) return zipEntries(bytes);
  throw openCompoundFile(bytes).has('EncryptedPackage') ? protectedFile() : damagedFile();
}

/** What an Office reader takes: a whole file, or a package that is already open. */
export type OfficeFile = Uint8Array | OfficePackage;

export const packageOf = (file: OfficeFile) =>
  file instanceof OfficePackage ? file : new OfficePackage(file);

/** A DOCX, XLSX or PPTX file. Nothing is unpacked until it is asked for. Use it inside `parsing`. */
export class OfficePackage {
  private readonly entries: Map<string, ZipEntry>;
  private readonly relationshipsByPart = new Map<string, Map<string, Relationship>>();

  constructor(file: Uint8Array | ZipEntry[]) {
    const entries = Array.isArray(file) ? file : entriesOf(file);
    this.entries = new Map(entries.map((entry) => [partKey(entry.name), entry]));
  }

  /** Reads by ranges, and leaves pictures, videos, fonts and embedded files on disk: `picture` gives null. */
  static async withoutMedia(source: ByteSource, work: Work): Promise<OfficePackage> {
    const entries = await loadZipEntries(
      source,
      (name) => !MEDIA_PART.test(name) || IMPORTED_PART.test(name),
      work,
    );
    const officePackage = new OfficePackage([]);
    await work.pacer.each(entries, (entry) => officePackage.entries.set(partKey(entry.name), entry));
    return officePackage;
  }

  has(part: string): boolean {
    return this.entries.has(partKey(part));
  }

  /** Unpacked. 0 for a part that is absent. */
  sizeOf(part: string): number {
    return this.entries.get(partKey(part))?.sizeBytes ?? 0;
  }

  /** A part that is absent means that the file is damaged: ask `has` or `related` for optional ones. */
  bytes(part: string): Uint8Array {
    const entry = this.entry(part, MAX_WHOLE_PART_BYTES);
    const whole = new Uint8Array(entry.sizeBytes);
    let filled = 0;
    for (const piece of entry.pieces()) {
      whole.set(piece, filled);
      filled += piece.length;
    }
    return whole;
  }

  text(part: string): string {
    const bytes = this.bytes(part);
    return decoderFor(bytes).decode(bytes);
  }

  xml(part: string, options?: XmlOptions): XmlElement {
    if (this.sizeOf(part) > MAX_PARSED_PART_BYTES) throw tooMuchXml();
    return parseXml(this.text(part), options);
  }

  /** As `xml`, but it yields to the screen while it parses a long part. */
  async loadXml(part: string, pacer: Pacer, options?: XmlOptions): Promise<XmlElement> {
    await pacer.yieldIfDue();
    const size = this.sizeOf(part);
    if (size <= SHORT_PART_BYTES || size > MAX_PARSED_PART_BYTES) return this.xml(part, options);
    const pieces: string[] = [];
    await this.streamText(part, { pacer }, (text) => pieces.push(text));
    return parseLongXml(pieces.join(''), pacer, options);
  }

  /**
   * Hands over a large part's text in pieces that may end anywhere, reporting progress and yielding
   * between them. `onText` may be asynchronous, and returns `false` to stop early.
   */
  async streamText(part: string, work: Work, onText: (text: string) => unknown): Promise<void> {
    const entry = this.entry(part, MAX_STREAMED_PART_BYTES);
    let decoder: ReturnType<typeof decoderFor> | undefined;
    let done = 0;
    let reported = 0;
    for (const piece of entry.pieces()) {
      if (piece.length === 0) continue;
      decoder ??= decoderFor(piece);
      if ((await onText(decoder.decode(piece, { stream: true }))) === false) return;
      done += piece.length;
      if (done - reported > entry.sizeBytes / 100) work.onProgress?.((reported = done) / entry.sizeBytes);
      await work.pacer.yieldIfDue();
    }
  }

  /** Null if the part is absent or damaged, or of a kind that can't be drawn, such as TIFF. */
  picture(part: string): Picture | null {
    try {
      return pictureFrom(this.bytes(part));
    } catch (error) {
      reportIfBug(error);
      return null;
    }
  }

  /** A part's relationships by id, with targets resolved to part names. `''` is the package itself. */
  relationships(part: string): Map<string, Relationship> {
    const known = this.relationshipsByPart.get(part);
    if (known) return known;
    const list = relationshipsPartOf(part);
    const elements = this.sizeOf(list) > 0 ? children(this.xml(list), 'Relationship') : [];
    const found = new Map<string, Relationship>();
    for (const element of elements) addRelationship(found, element, part);
    this.relationshipsByPart.set(part, found);
    return found;
  }

  /** Prepares `relationships` without holding the thread, for a part that may have thousands. */
  async loadRelationships(part: string, pacer: Pacer): Promise<void> {
    const list = relationshipsPartOf(part);
    if (this.relationshipsByPart.has(part) || this.sizeOf(list) <= SHORT_PART_BYTES) return;
    const elements = children(await this.loadXml(list, pacer), 'Relationship');
    const found = new Map<string, Relationship>();
    await pacer.each(elements, (element) => addRelationship(found, element, part));
    this.relationshipsByPart.set(part, found);
  }

  /** The part that a relationship id leads to, if the package holds it. */
  target(part: string, id: string | undefined): string | undefined {
    const relationship = this.relationships(part).get(id ?? '');
    return relationship && this.holds(relationship) ? relationship.target : undefined;
  }

  /** The first part of this relationship type that the package holds. */
  related(part: string, type: string): string | undefined {
    return [...this.relationships(part).values()].find((found) => found.type === type && this.holds(found))
      ?.target;
  }

  /** The document, workbook or presentation. */
  mainPart(): string {
    const part = this.related('', 'officeDocument');
    if (!part) throw damagedFile();
    return part;
  }

  private holds(relationship: Relationship): boolean {
    return !relationship.isExternal && this.sizeOf(relationship.target) > 0;
  }

  private entry(part: string, maxBytes: number) {
    const { pieces, sizeBytes = 0 } = this.entries.get(partKey(part)) ?? {};
    if (!pieces) throw damagedFile();
    if (sizeBytes > maxBytes) {
      throw new CannotOpenError(
        `It is too large: one of its parts unpacks to over ${maxBytes / 2 ** 20} MB.`,
      );
    }
    return { pieces, sizeBytes };
  }
}
