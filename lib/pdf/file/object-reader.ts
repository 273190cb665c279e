import {
  PDFArray,
  PDFBool,
  PDFCatalog,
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

import { endOfWord, hasAt, isSpace, textOf } from './syntax';

// Byte values are written as numbers, since Hermes looks a module's constant up on every use.
const CATALOG = PDFName.of('Catalog');
const KEYWORDS = new Map<string, PDFObject>([
  ['true', PDFBool.True],
  ['false', PDFBool.False],
]);

/** pdf-lib decodes only upper-case escapes, and would turn "#e9" into another name. */
export const nameFrom = (spelling: string) =>
  PDFName.of(spelling.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));

/** Reads PDF syntax into pdf-lib's objects. */
export class ObjectReader {
  bytes: Uint8Array;
  at = 0;
  private readonly context: PDFContext;
  private readonly names = new Map<string, PDFName>();
  private readonly numbers = new Map<number, PDFNumber>();

  constructor(bytes: Uint8Array, context: PDFContext) {
    this.bytes = bytes;
    this.context = context;
  }

  /** Skips spaces and comments, and gives the byte after them. */
  peek(): number | undefined {
    const { bytes } = this;
    let { at } = this;
    for (;;) {
      const byte = bytes[at];
      if (byte === 0x25 /* % */) {
        while (at < bytes.length && bytes[at] !== 0x0a && bytes[at] !== 0x0d) at += 1;
      } else if (byte === 0x20 || ((byte as number) < 0x20 && isSpace(byte))) {
        at += 1;
      } else {
        this.at = at;
        return byte;
      }
    }
  }

  /** Moves past `word` if it comes next. */
  take(word: string): boolean {
    this.peek();
    if (!hasAt(this.bytes, this.at, word)) return false;
    this.at += word.length;
    return true;
  }

  /** The digits that come next, or -1. */
  wholeNumber(): number {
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

  object(): PDFObject {
    const byte = this.peek() as number;
    if (byte === 0x2f /* / */) return this.name();
    if (byte >= 0x30 && byte <= 0x39) return this.numberOrReference();
    if (byte === 0x5b /* [ */) return this.array();
    if (byte === 0x28 /* ( */) return this.literalString();
    if (byte === 0x3c /* < */) return this.bytes[this.at + 1] === 0x3c ? this.dictionary() : this.hexString();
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
    const value = this.wholeNumber();
    const end = this.at;
    if (this.bytes[end] === 0x2e /* . */) {
      this.at = start;
      return this.word();
    }
    const generation = this.wholeNumber();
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
    if (word === '' || word === 'endobj') throw new Error(`No object at byte ${start}`);
    return KEYWORDS.get(word) ?? PDFNull;
  }

  private array(): PDFArray {
    const array = PDFArray.withContext(this.context);
    this.at += 1;
    while (this.peek() !== 0x5d /* ] */) array.push(this.object());
    this.at += 1;
    return array;
  }

  private dictionary(): PDFDict {
    const entries = new Map<PDFName, PDFObject>();
    this.at += 2;
    for (let byte = this.peek(); byte !== 0x3e /* > */; byte = this.peek()) {
      if (byte === 0x2f /* / */) {
        const key = this.name();
        const value = this.peek() === 0x3e ? PDFNull : this.object();
        if (value !== PDFNull) entries.set(key, value);
      } else {
        // A stray word, as after a name with an unescaped space.
        this.object();
      }
    }
    this.at += 2;
    const kind = entries.get(PDFName.Type) === CATALOG ? PDFCatalog : PDFDict;
    return kind.fromMapWithContext(entries, this.context);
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
    throw new Error(`The string at byte ${start} has no end`);
  }

  private hexString(): PDFHexString {
    const start = this.at + 1;
    const end = this.bytes.indexOf(0x3e /* > */, start);
    if (end < 0) throw new Error(`The string at byte ${start} has no end`);
    this.at = end + 1;
    return PDFHexString.of(textOf(this.bytes, start, end).replace(/[^\da-f]/gi, ''));
  }
}
