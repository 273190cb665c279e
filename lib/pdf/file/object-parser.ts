import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNull,
  PDFNumber,
  PDFRef,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';

import { hasZeroRun, MIN_ZERO_RUN, zeroRunsIn } from '../damage/zero-runs';
import { bytesOf, endOfWord, hasAt, isSpace, textOf } from './syntax';

// Byte values are written as numbers, since Hermes looks a module's constant up on every use.
const MAX_NESTING = 200;
const KEYWORDS = new Map<string, PDFObject>([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
]);

/** pdf-lib decodes only upper-case escapes, and would turn "#e9" into another name. */
export const nameFrom = (spelling: string) =>
  PDFName.of(spelling.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));

/** Zeros at the end are padding, as in a signature. */
function isPartlyZeroed(string: PDFString): boolean {
  const text = string.asString();
  return text.includes('\0\0\0') && zeroRunsIn(bytesOf(text)).some(({ end }) => end < text.length);
}

/** Reads PDF syntax into pdf-lib's objects. */
export class ObjectParser {
  at = 0;
  /** False until the file's objects have been located. */
  resolvesReferences = false;

  constructor(
    readonly bytes: Uint8Array,
    private readonly context: PDFContext,
    private readonly names = new Map<string, PDFName>(),
    private readonly numbers = new Map<number, PDFNumber>(),
  ) {}

  /** A parser for other bytes of the same file. */
  over(bytes: Uint8Array): ObjectParser {
    return new ObjectParser(bytes, this.context, this.names, this.numbers);
  }

  /** Skips white space and comments, and gives the next byte. A run of zeros is damage, and is not skipped. */
  peek(): number | undefined {
    const { bytes } = this;
    let { at } = this;
    for (;;) {
      const byte = bytes[at];
      if (byte === 0x25 /* % */) {
        while (at < bytes.length && bytes[at] !== 0x0a && bytes[at] !== 0x0d && !this.isZeroRun(at)) at += 1;
      } else if (byte === 0x20 || ((byte as number) < 0x20 && isSpace(byte) && !this.isZeroRun(at))) {
        at += 1;
      } else {
        this.at = at;
        return byte;
      }
    }
  }

  private isZeroRun(at: number): boolean {
    return this.bytes[at] === 0 && hasZeroRun(this.bytes, at, at + MIN_ZERO_RUN);
  }

  /** Moves past `word` if it comes next. */
  take(word: string): boolean {
    this.peek();
    if (!hasAt(this.bytes, this.at, word)) return false;
    this.at += word.length;
    return true;
  }

  /** The digits that come next, or -1. */
  integer(): number {
    this.peek();
    const { bytes, at: start } = this;
    let at = start;
    let value = 0;
    for (let byte = bytes[at] as number; byte >= 0x30 && byte <= 0x39; byte = bytes[++at] as number) {
      value = value * 10 + byte - 0x30;
    }
    this.at = at;
    return at === start ? -1 : value;
  }

  object(depth = 0): PDFObject {
    const byte = this.peek() as number;
    if (byte === 0x2f /* / */) return this.name();
    if (byte >= 0x30 && byte <= 0x39) return this.numberOrReference();
    if (depth > MAX_NESTING) throw damagedFile(`Objects are nested too deeply at byte ${this.at}`);
    if (byte === 0x5b /* [ */) return this.array(depth + 1);
    if (byte === 0x28 /* ( */) return this.literalString();
    if (byte === 0x3c /* < */)
      return this.bytes[this.at + 1] === 0x3c ? this.dictionary(depth + 1) : this.hexString();
    return this.word();
  }

  private name(): PDFName {
    const start = this.at + 1;
    this.at = endOfWord(this.bytes, start);
    const spelling = textOf(this.bytes, start, this.at);
    let name = this.names.get(spelling);
    if (!name) this.names.set(spelling, (name = nameFrom(spelling)));
    return name;
  }

  private number(value: number): PDFNumber {
    let number = this.numbers.get(value);
    if (!number) this.numbers.set(value, (number = PDFNumber.of(value)));
    return number;
  }

  private numberOrReference(): PDFObject {
    const start = this.at;
    const value = this.integer();
    const end = this.at;
    if (this.bytes[end] === 0x2e /* . */) {
      this.at = start;
      return this.word();
    }
    const generation = this.integer();
    if (generation >= 0 && this.peek() === 0x52 /* R */) {
      this.at += 1;
      return PDFRef.of(value, generation);
    }
    this.at = end;
    return this.number(value);
  }

  /** A number with a sign or a fraction, or a keyword. As in other readers, an unknown word is null. */
  private word(): PDFObject {
    const start = this.at;
    this.at = endOfWord(this.bytes, start);
    const word = textOf(this.bytes, start, this.at);
    const value = parseFloat(word);
    if (Number.isFinite(value)) return this.number(value);
    if (word === '' || word === 'endobj') throw damagedFile(`No object at byte ${start}`);
    return KEYWORDS.get(word) ?? PDFNull;
  }

  private array(depth: number): PDFArray {
    const array = PDFArray.withContext(this.context);
    this.at += 1;
    while (this.peek() !== 0x5d /* ] */) array.push(this.object(depth));
    this.at += 1;
    return array;
  }

  private dictionary(depth: number): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    this.at += 2;
    for (let byte = this.peek(); byte !== 0x3e /* > */; byte = this.peek()) {
      if (byte === 0x2f /* / */) {
        const key = this.name();
        const value = this.peek() === 0x3e ? PDFNull : this.object(depth);
        if (value instanceof PDFString && isPartlyZeroed(value))
          throw damagedFile(`The string before byte ${this.at} is partly zeroed`);
        if (value !== PDFNull) entries.set(key, value);
      } else {
        // A stray word, as after a name with an unescaped space.
        this.object(depth);
      }
    }
    this.at += 2;
    return PDFDict.fromMapWithContext(entries, this.context);
  }

  private literalString(): PDFString {
    const { bytes } = this;
    const start = this.at + 1;
    let depth = 1;
    for (let at = start; at < bytes.length; at += 1) {
      const byte = bytes[at];
      if (byte === 0x5c /* \ */) at += 1;
      else if (byte === 0x28 /* ( */) depth += 1;
      else if (byte === 0x29 /* ) */ && --depth === 0) {
        this.at = at + 1;
        return PDFString.of(textOf(bytes, start, at));
      }
    }
    throw damagedFile(`The string at byte ${start} has no end`);
  }

  private hexString(): PDFHexString {
    const start = this.at + 1;
    const end = this.bytes.indexOf(0x3e /* > */, start);
    if (end < 0 || hasZeroRun(this.bytes, start, end))
      throw damagedFile(`The string at byte ${start} has no end`);
    this.at = end + 1;
    return PDFHexString.of(textOf(this.bytes, start, end).replace(/[^\da-f]/gi, ''));
  }
}
