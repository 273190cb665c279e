import { decodeText } from '@/lib/formats/dos-code-pages';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';

import type { CellRange } from '../model';

export const BOF = 0x0809;
export const EOF = 0x000a;
export const FILEPASS = 0x002f;
export const CONTINUE = 0x003c;
export const CODEPAGE = 0x0042;
export const BOUNDSHEET = 0x0085;

const HEADER_BYTES = 4;
const IS_WIDE = 0x01;
const HAS_PHONETICS = 0x04;
const HAS_RUNS = 0x08;

/** A cursor over the records of a workbook stream. Reads carry on into the CONTINUE records that follow. */
export class Records {
  type = 0;
  /** Set for Excel 5 and 95, whose text is in a code page. Later text is Unicode. */
  encoding: string | undefined;
  private at: number;
  private end: number;
  private readonly stream: Uint8Array;
  private readonly view: DataView;

  constructor(stream: Uint8Array, start = 0, encoding?: string) {
    this.stream = stream;
    this.view = dataViewOf(stream);
    this.at = this.end = start;
    this.encoding = encoding;
  }

  get position(): number {
    return this.at;
  }

  /** Unread bytes of this record. */
  get left(): number {
    return this.end - this.at;
  }

  /** Whether there is more to read, here or in a CONTINUE record. */
  get hasMore(): boolean {
    if (this.at < this.end) return true;
    return this.end + HEADER_BYTES <= this.stream.length && this.view.getUint16(this.end, true) === CONTINUE;
  }

  /** Whether a whole record follows. */
  get hasNext(): boolean {
    const body = this.end + HEADER_BYTES;
    return body <= this.stream.length && body + this.view.getUint16(this.end + 2, true) <= this.stream.length;
  }

  /** Moves to the next record and gives its type. Every list of records ends with EOF, so running out is damage. */
  next(): number {
    const header = this.end;
    this.type = this.view.getUint16(header, true);
    this.at = header + HEADER_BYTES;
    this.end = this.at + this.view.getUint16(header + 2, true);
    if (this.end > this.stream.length) throw damagedFile();
    return this.type;
  }

  /** Moves from a BOF record to the EOF that matches it. */
  skipToEof(): void {
    for (let depth = 1; depth > 0;) {
      if (this.next() === BOF) depth++;
      else if (this.type === EOF) depth--;
    }
  }

  uint8 = () => this.view.getUint8(this.claim(1));
  uint16 = () => this.view.getUint16(this.claim(2), true);
  int32 = () => this.view.getInt32(this.claim(4), true);
  float64 = () => this.view.getFloat64(this.claim(8), true);

  bytes(count = this.left): Uint8Array {
    const start = this.claim(count);
    return this.stream.subarray(start, start + count);
  }

  /** The rest of this record and of each CONTINUE record after it. */
  pieces(): Uint8Array[] {
    const pieces = [this.bytes()];
    while (this.hasMore) {
      this.next();
      pieces.push(this.bytes());
    }
    return pieces;
  }

  skip(count: number): this {
    while (count > this.left) {
      count -= this.left;
      this.at = this.end;
      this.carryOn();
    }
    this.at += Math.max(count, 0);
    return this;
  }

  /** A string whose length in characters has been read. */
  text(length: number): string {
    if (this.encoding) return decodeText(this.bytes(Math.min(length, this.left)), this.encoding);
    if (length === 0 && this.left === 0) return '';
    const flags = this.uint8();
    const runBytes = flags & HAS_RUNS ? this.uint16() * 4 : 0;
    const phoneticBytes = flags & HAS_PHONETICS ? this.int32() : 0;
    let text = this.characters(length, flags);
    // Each CONTINUE record says afresh whether its characters take one byte or two.
    while (text.length < length && this.skip(this.left).hasMore) {
      text += this.characters(length - text.length, this.uint8());
    }
    this.skip(runBytes + phoneticBytes);
    return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
  }

  private characters(wanted: number, flags: number): string {
    const width = flags & IS_WIDE ? 2 : 1;
    const bytes = this.stream.subarray(
      this.at,
      this.at + Math.min(wanted, Math.floor(this.left / width)) * width,
    );
    this.at += bytes.length;
    // Code units as they are, since a record may end between the halves of a surrogate pair.
    const units = width === 1 ? bytes : new Uint16Array(new Uint8Array(bytes).buffer);
    return String.fromCharCode.apply(null, units as unknown as number[]);
  }

  private claim(count: number): number {
    while (this.at === this.end && count > 0) this.carryOn();
    if (this.at + count > this.end) throw damagedFile();
    return (this.at += count) - count;
  }

  private carryOn(): void {
    if (!this.hasMore) throw damagedFile();
    this.next();
  }
}

export const readRange = (record: Records): CellRange => ({
  top: record.uint16(),
  bottom: record.uint16(),
  left: record.uint16(),
  right: record.uint16(),
});
