import { toHex } from '@exodus/bytes/hex.js';
import { zlibSync } from 'fflate';
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import { concatBytes } from '@/lib/utils/bytes';
import type { Pacer, Work } from '@/lib/utils/pacer';

import { entriesOf, itemsOf } from '../pdf-lib-internals';
import { hasName, isString } from './objects';
import { decryptInChunks } from './streams';
import { bytesOf } from './syntax';

export type Restriction = 'printing' | 'copying' | 'editing' | 'commenting' | 'filling in forms';

/** What it takes to write a file with the passwords and restrictions of another. */
export interface Protection {
  /** The /Encrypt dictionary and the /ID array, in PDF syntax. */
  dictionary: string;
  id: string;
  coversMetadata: boolean;
  /** If not, it only holds the owner's restrictions. */
  needsPassword: boolean;
  /** What the owner does not allow. */
  restrictions: Restriction[];
  encryptString(objectNumber: number, bytes: Uint8Array): Uint8Array;
  encryptStream(objectNumber: number, bytes: Uint8Array, pacer: Pacer): Promise<Uint8Array>;
}

const HEADER = '%PDF-1.7\n%\xe2\xe3\xcf\xd3\n';
const OBJECTS_PER_STREAM = 200;
/** Deflating less than this takes longer than writing it. */
const MIN_DEFLATED_BYTES = 4096;
/** For what a file has few of. Deflating is most of the time that a small save takes, and would spare little. */
export const MIN_DEFLATED_ONCE = 32 * 1024;
/** A cross-reference row: its type, then an offset or an object stream's number, then an index in that stream. */
const ROW_WIDTHS = [1, 4, 1];
const ROW_BYTES = 6;

export class FileWriter {
  private readonly pieces: Uint8Array[] = [];
  private size = 0;
  /** Syntax that follows the pieces, held back so that it becomes bytes in long runs. */
  private text = HEADER;
  private readonly rows: [kind: number, place: number, index: number][] = [[0, 0, 0]];
  private readonly numbers = new Map<PDFRef, number>();
  private readonly numbered: PDFRef[] = [];
  private written = 0;
  /** The objects for the next object stream. */
  private pending: { number: number; text: string }[] = [];

  constructor(
    private readonly context: PDFContext,
    private readonly protection: Protection | null,
    private readonly work: Work,
  ) {}

  private nextNumber(): number {
    return this.rows.push([0, 0, 0]) - 1;
  }

  private reference(ref: PDFRef): string {
    let number = this.numbers.get(ref);
    if (number === undefined) {
      if (!this.context.lookup(ref)) return 'null';
      this.numbers.set(ref, (number = this.nextNumber()));
      this.numbered.push(ref);
    }
    return `${number} 0 R`;
  }

  /** Strings are encrypted only outside an object stream, in the object `encryptedIn`. */
  private syntax(object: PDFObject, encryptedIn = 0): string {
    if (object instanceof PDFName) return object.asString();
    if (object instanceof PDFNumber) return object.toString();
    if (object instanceof PDFRef) return this.reference(object);
    if (object instanceof PDFDict) return `<<${this.entries(object, encryptedIn)}>>`;
    if (object instanceof PDFArray) {
      const items = itemsOf(object).map((item) => this.syntax(item, encryptedIn));
      return `[${items.join(' ')}]`;
    }
    if (encryptedIn && this.protection && isString(object)) {
      return `<${toHex(this.protection.encryptString(encryptedIn, object.asBytes()))}>`;
    }
    return object.toString();
  }

  private entries(dict: PDFDict, encryptedIn: number, without?: PDFName): string {
    let text = '';
    entriesOf(dict).forEach((value, name) => {
      if (name !== without) text += `${name.asString()} ${this.syntax(value, encryptedIn)}`;
    });
    return text;
  }

  private begin(number: number): void {
    this.rows[number] = [1, this.size + this.text.length, 0];
    this.text += `${number} 0 obj\n`;
  }

  private putStream(number: number, entries: string, contents: Uint8Array): void {
    this.begin(number);
    const head = bytesOf(`${this.text}<<${entries}/Length ${contents.length}>>\nstream\n`);
    this.pieces.push(head, contents);
    this.size += head.length + contents.length;
    this.text = '\nendstream\nendobj\n';
  }

  private async putProtectedStream(number: number, entries: string, contents: Uint8Array): Promise<void> {
    const stored = (await this.protection?.encryptStream(number, contents, this.work.pacer)) ?? contents;
    this.putStream(number, entries, stored);
  }

  private async putObjectStream(): Promise<void> {
    const streamNumber = this.nextNumber();
    let index = '';
    let body = '';
    this.pending.forEach(({ number, text }, place) => {
      this.rows[number] = [2, streamNumber, place];
      index += `${number} ${body.length} `;
      body += `${text}\n`;
    });
    const isFull = this.pending.length === OBJECTS_PER_STREAM;
    const [filter, contents] = deflated(
      bytesOf(index + body),
      isFull ? MIN_DEFLATED_BYTES : MIN_DEFLATED_ONCE,
    );
    const entries = `/Type/ObjStm/N ${this.pending.length}/First ${index.length}${filter}`;
    this.pending = [];
    await this.putProtectedStream(streamNumber, entries, contents);
  }

  private putProtection({ dictionary, id }: Protection): string {
    const number = this.nextNumber();
    this.begin(number);
    this.text += `${dictionary}\nendobj\n`;
    return `/Encrypt ${number} 0 R/ID ${id}`;
  }

  private putCrossReferences(trailer: string): void {
    const number = this.nextNumber();
    const start = this.size + this.text.length;
    this.rows[number] = [1, start, 0];
    const table = new DataView(new ArrayBuffer(this.rows.length * ROW_BYTES));
    this.rows.forEach(([kind, place, index], row) => {
      table.setUint8(row * ROW_BYTES, kind);
      table.setUint32(row * ROW_BYTES + 1, place);
      table.setUint8(row * ROW_BYTES + 5, index);
    });
    const [filter, contents] = deflated(new Uint8Array(table.buffer));
    const entries = `/Type/XRef/Size ${this.rows.length}/W[${ROW_WIDTHS.join(' ')}]${trailer}${filter}`;
    this.putStream(number, entries, contents);
    this.pieces.push(bytesOf(`${this.text}startxref\n${start}\n%%EOF\n`));
  }

  /** Writing an object numbers those that it refers to, which this loop then reaches. */
  private async putNumbered(): Promise<void> {
    const { context, protection, numbered } = this;
    const { pacer, onProgress } = this.work;
    for (; this.written < numbered.length; this.written += 1) {
      const ref = numbered[this.written] as PDFRef;
      const number = this.numbers.get(ref) as number;
      const object = context.lookup(ref) as PDFObject;
      if (!(object instanceof PDFStream)) {
        if (this.pending.push({ number, text: this.syntax(object) }) === OBJECTS_PER_STREAM)
          await this.putObjectStream();
      } else {
        const entries = this.entries(object.dict, number, PDFName.Length);
        const isProtected =
          protection && (protection.coversMetadata || !hasName(object.dict, 'Type', 'Metadata'));
        const decrypting = decryptInChunks(object, pacer);
        const contents = decrypting ? await decrypting : object.getContents();
        if (isProtected) await this.putProtectedStream(number, entries, contents);
        else this.putStream(number, entries, contents);
      }
      if (pacer.due) {
        onProgress?.(Math.min(1, this.written / context.largestObjectNumber));
        await pacer.yieldIfDue();
      }
    }
  }

  /** The next piece of the file: an object and all that it leads to, which then leave the context. */
  async release(ref: PDFRef): Promise<Uint8Array> {
    const before = this.written;
    this.reference(ref);
    await this.putNumbered();
    for (const released of this.numbered.slice(before)) this.context.delete(released);
    return concatBytes(this.pieces.splice(0));
  }

  /** The rest of the file. */
  async finish(): Promise<Uint8Array> {
    const { Root, Info, ID } = this.context.trailerInfo;
    let trailer = `/Root ${this.syntax(Root as PDFRef)}`;
    if (Info instanceof PDFRef) trailer += `/Info ${this.reference(Info)}`;
    if (this.protection) trailer += this.putProtection(this.protection);
    else if (ID instanceof PDFArray) trailer += `/ID ${this.syntax(ID)}`;

    await this.putNumbered();
    if (this.pending.length > 0) await this.putObjectStream();
    this.putCrossReferences(trailer);
    return concatBytes(this.pieces);
  }
}

export const deflated = (
  bytes: Uint8Array,
  least = MIN_DEFLATED_BYTES,
): [filter: string, contents: Uint8Array] =>
  bytes.length < least ? ['', bytes] : ['/Filter/FlateDecode', zlibSync(bytes, { level: 1 })];

/** Writes only what the catalog and the document's information lead to, so nothing removed lingers. */
export const writeFile = (context: PDFContext, protection: Protection | null, work: Work) =>
  new FileWriter(context, protection, work).finish();
