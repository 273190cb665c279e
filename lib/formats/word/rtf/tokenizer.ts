// The syntax and the control words in this folder are those of Microsoft's RTF 1.9.1.
import { MAX_RTF_DEPTH } from '@/constants/word-limits';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';

/** `text` is bytes in some code page, one to a character. `binary` follows `\bin`. */
export type TokenKind = 'open' | 'close' | 'word' | 'text' | 'binary' | 'end';

export interface Token {
  kind: TokenKind;
  /** A control word's name, a control symbol, or the bytes. */
  text: string;
  value: number | undefined;
}

/** A whole group, for those that define something rather than hold text. */
export interface Group {
  /** Its first control word. */
  name: string;
  items: (Token | Group)[];
}

const TOKEN = /\\([a-zA-Z]+)(-?\d+)? ?|(?:\\'[\da-fA-F]{2}){1,256}|[^\\{}]+|\\[^]|[^]/y;
const STRUCTURE = /[{}]|\\bin(\d+) ?|\\[\\{}]/g;
const LARGEST_VALUE = 2 ** 31;

/** Holds the current token in its own fields, so that reading one makes no object. */
export class Tokenizer implements Token {
  kind: TokenKind = 'open';
  text = '';
  value: number | undefined;
  position = 0;
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  next(): TokenKind {
    TOKEN.lastIndex = this.position;
    const found = TOKEN.exec(this.source);
    if (!found) return (this.kind = 'end');
    this.position = TOKEN.lastIndex;
    const text = found[0];
    const word = found[1];
    this.value = found[2] === undefined ? undefined : Number(found[2]) % LARGEST_VALUE;
    if (word === 'bin') {
      const start = this.position;
      this.position += Math.max(this.value ?? 0, 0);
      return this.set('binary', this.source.slice(start, this.position));
    }
    if (word) return this.set('word', word);
    if (text === '{' || text === '}') return this.set(text === '{' ? 'open' : 'close', text);
    // Line ends in the file mean nothing.
    if (text[0] !== '\\') return this.set('text', text.replace(/[\r\n\0]+/g, ''));
    if (text.length > 2) return this.set('text', unescape(text.replace(/\\'/g, '%')));
    const symbol = text[1] ?? '';
    if (symbol === '\r' || symbol === '\n') return this.set('word', 'par');
    return this.set('\\{}'.includes(symbol) ? 'text' : 'word', symbol);
  }

  /** Whether the source goes on with this sticky pattern. */
  isNext(pattern: RegExp): boolean {
    pattern.lastIndex = this.position;
    return pattern.test(this.source);
  }

  /** Goes to just before the brace that closes the open group. */
  skipRest(): void {
    STRUCTURE.lastIndex = this.position;
    let depth = 0;
    for (let found; (found = STRUCTURE.exec(this.source));) {
      if (found[0] === '{') depth++;
      else if (found[0] === '}' && depth-- === 0) return void (this.position = found.index);
      else if (found[1]) STRUCTURE.lastIndex += Math.min(Number(found[1]), this.source.length);
    }
    this.position = this.source.length;
  }

  /** Reads to just before the brace that closes the open group. `countItem` is called for each thing kept. */
  readRest(name: string, countItem: () => void, depth = 0): Group {
    if (depth > MAX_RTF_DEPTH) throw nestedTooDeeply();
    const group: Group = { name, items: [] };
    for (let kind = this.next(); kind !== 'close' && kind !== 'end'; kind = this.next()) {
      countItem();
      if (kind === 'word' && this.text !== '*') group.name ||= this.text;
      if (kind !== 'open') group.items.push({ kind, text: this.text, value: this.value });
      else {
        group.items.push(this.readRest('', countItem, depth + 1));
        this.next();
      }
    }
    if (this.kind === 'close') this.position--;
    return group;
  }

  private set(kind: TokenKind, text: string): TokenKind {
    this.text = text;
    return (this.kind = kind);
  }
}

export const groupsIn = (group: Group | undefined, name?: string) =>
  (group?.items ?? []).filter((item): item is Group => 'items' in item && (!name || item.name === name));

export const tokensIn = (group: Group | undefined, kind: TokenKind) =>
  (group?.items ?? []).filter((item): item is Token => 'kind' in item && item.kind === kind);

export const wordIn = (group: Group | undefined, word: string) =>
  tokensIn(group, 'word').find(({ text }) => text === word);

export const valueIn = (group: Group | undefined, word: string) => wordIn(group, word)?.value;

/** A group's own bytes, without those of the groups inside it. */
export const bytesIn = (group: Group | undefined, kind: TokenKind = 'text') =>
  tokensIn(group, kind)
    .map(({ text }) => text)
    .join('');
