import { endOfWord, isSpace, textOf } from '../../file/syntax';

/** A string in the content, with one character for each byte. */
export class Literal {
  readonly bytes: string;

  constructor(bytes: string) {
    this.bytes = bytes;
  }
}

/** A plain string is a name, without its slash. */
export type Operand = number | string | Literal | Operand[] | Map<string, Operand>;

const ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const VALUE_WORDS = new Set(['true', 'false', 'null']);
/** Image data can hold "EI" by chance, but hardly followed by plain text. */
const INLINE_IMAGE_END = /[\s\0>]EI(?=\s[\s\x20-\x7e]{8}|\s[\s\x20-\x7e]*$|$)|EI(?=\s+Q(\s|$))/g;

const unescaped = (text: string) =>
  text.replace(/\\([0-7]{1,3}|\r\n|[^])/g, (_, escape: string) => {
    if (/^[0-7]/.test(escape)) return String.fromCharCode(parseInt(escape, 8) & 0xff);
    return /^[\r\n]/.test(escape) ? '' : (ESCAPES[escape] ?? escape);
  });

function fromHex(text: string): string {
  const digits = text.replace(/[^\da-f]/gi, '');
  let bytes = '';
  for (let at = 0; at < digits.length; at += 2) {
    bytes += String.fromCharCode(parseInt(digits[at]! + (digits[at + 1] ?? '0'), 16));
  }
  return bytes;
}

function dictOf(items: Operand[]): Map<string, Operand> {
  const dict = new Map<string, Operand>();
  for (let at = 1; at < items.length; at += 2) dict.set(String(items[at - 1]), items[at]!);
  return dict;
}

/** Steps through a content stream or a character map. Like PDF readers, it skips invalid syntax. */
export class OperationReader {
  readonly text: string;
  operator = '';
  operands: Operand[] = [];
  /** The place of the current operation in `text`, with its operands. */
  start = 0;
  end = 0;

  private readonly bytes: Uint8Array;

  constructor(bytes: Uint8Array, text = textOf(bytes)) {
    this.bytes = bytes;
    this.text = text;
  }

  /** False at the end. */
  next(): boolean {
    const { bytes, text } = this;
    const outer: Operand[][] = [];
    let items: Operand[] = (this.operands = []);
    let at = (this.start = this.end);

    while (at < bytes.length) {
      const byte = bytes[at]!;
      if (isSpace(byte)) {
        at += 1;
        continue;
      }
      let end = endOfWord(bytes, at);
      if (end > at) {
        const word = text.slice(at, end);
        if (byte <= 0x39 && byte >= 0x2b) {
          // Some writers leave out the space between a number and its operator.
          while (bytes[end - 1]! > 0x39) end -= 1;
          items.push(parseFloat(word) || 0);
        } else if (VALUE_WORDS.has(word)) items.push(word);
        else {
          this.operator = word;
          this.end = word === 'ID' ? this.endOfImage(end) : end;
          return true;
        }
        at = end;
        continue;
      }

      const mark = text[at]!;
      const isDouble = (mark === '<' || mark === '>') && text[at + 1] === mark;
      end = at + (isDouble ? 2 : 1);
      if (mark === '/') {
        end = endOfWord(bytes, end);
        items.push(text.slice(at + 1, end).replace(/#[\da-f]{2}/gi, fromHex));
      } else if (mark === '(') {
        end = this.endOfLiteral(end);
        items.push(new Literal(unescaped(text.slice(at + 1, end - 1))));
      } else if (mark === '[' || (mark === '<' && isDouble)) {
        outer.push(items);
        items = [];
      } else if (mark === '<') {
        end = text.indexOf('>', at) + 1 || text.length;
        items.push(new Literal(fromHex(text.slice(at, end))));
      } else if ((mark === ']' || isDouble) && outer.length > 0) {
        const closed = isDouble ? dictOf(items) : items;
        (items = outer.pop()!).push(closed);
      } else if (mark === '%') {
        while (end < bytes.length && bytes[end] !== 0x0a && bytes[end] !== 0x0d) end += 1;
      }
      at = end;
    }
    return false;
  }

  private endOfLiteral(start: number): number {
    const { text } = this;
    let at = start;
    for (let depth = 1; depth > 0 && at < text.length; at += 1) {
      const character = text[at];
      if (character === '\\') at += 1;
      else if (character === '(') depth += 1;
      else if (character === ')') depth -= 1;
    }
    return at;
  }

  private endOfImage(start: number): number {
    INLINE_IMAGE_END.lastIndex = start;
    return INLINE_IMAGE_END.test(this.text) ? INLINE_IMAGE_END.lastIndex : this.text.length;
  }
}
