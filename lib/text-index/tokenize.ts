// One tokenizer serves documents, queries and highlights. A change to it must raise the index's schema version.
import { fold } from '@/lib/catalog/fold';

const SEPARATOR = 1;
const LETTER = 2;
const DIGIT = 3;
/** A character of a script that has no spaces between words, or attaches particles. It is a token by itself. */
const SYLLABLE = 4;
/** Belongs to the character before it. */
const COMBINING = 5;

const COMBINING_PATTERN = /[\p{M}\u1160-\u11ff]/u;
/** Thai, Lao, Myanmar, Hangul, Khmer, kana and Han. */
const SYLLABLE_PATTERN =
  /[\u0e00-\u0eff\u1000-\u109f\u1100-\u115f\u1780-\u17ff\u3005-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;

function classOf(character: string): number {
  if (COMBINING_PATTERN.test(character)) return COMBINING;
  if (/\p{Nd}/u.test(character)) return DIGIT;
  if (!/[\p{L}\p{N}]/u.test(character)) return SEPARATOR;
  return SYLLABLE_PATTERN.test(character) ? SYLLABLE : LETTER;
}

/** A folded UTF-16 unit in the low 16 bits, under its class. */
type ClassedUnit = number;

/** For the characters that fold to one unit, which nearly all do. Zero until first seen. */
const singleUnits = new Uint32Array(0x10000);
const expansions = new Map<number, ClassedUnit[]>();

function unitsOf(codePoint: number): ClassedUnit[] {
  let units = expansions.get(codePoint);
  if (units) return units;
  units = [];
  for (const character of fold(String.fromCodePoint(codePoint))) {
    units.push((classOf(character) << 16) | character.charCodeAt(0));
    if (character.length > 1) units.push((COMBINING << 16) | character.charCodeAt(1));
  }
  if (units.length === 1 && codePoint <= 0xffff && (codePoint & 0xf800) !== 0xd800)
    singleUnits[codePoint] = units[0]!;
  else expansions.set(codePoint, units);
  return units;
}

const SPACE = 0x20;
/** A token that no text gives, so that no phrase matches across it. */
const BARRIER = 0xa6;
const MAX_ARGUMENTS = 8192;

class TokenWriter {
  private readonly units = [SPACE];
  private previousClass = SEPARATOR;
  private readonly text: string;
  private readonly offsets: number[] | undefined;

  constructor(text: string, offsets: number[] | undefined) {
    this.text = text;
    this.offsets = offsets;
    offsets?.push(0);
  }

  /** One flat loop over a table: on Hermes, regular expressions and calls cost several times as much. */
  write(from: number, to: number): void {
    const { text, units, offsets } = this;
    const table = singleUnits;
    let { previousClass } = this;
    let length = units.length;
    for (let at = from; at < to; at += 1) {
      const start = at;
      let unit = table[text.charCodeAt(at)]!;
      let expansion: ClassedUnit[] | null = null;
      let count = 1;
      if (unit === 0) {
        const codePoint = text.codePointAt(at)!;
        if (codePoint > 0xffff) at += 1;
        expansion = unitsOf(codePoint);
        count = expansion.length;
      }
      for (let index = 0; index < count; index += 1) {
        if (expansion) unit = expansion[index]!;
        const unitClass = unit >> 16;
        if (unitClass === COMBINING) {
          if (previousClass === SEPARATOR) continue;
        } else {
          if ((unitClass !== previousClass || unitClass === SYLLABLE) && previousClass !== SEPARATOR) {
            if (offsets) offsets[length] = start;
            units[length++] = SPACE;
          }
          previousClass = unitClass;
          if (unitClass === SEPARATOR) continue;
        }
        if (offsets) offsets[length] = start;
        units[length++] = unit & 0xffff;
      }
    }
    this.previousClass = previousClass;
  }

  endToken(at: number): void {
    if (this.previousClass === SEPARATOR) return;
    this.previousClass = SEPARATOR;
    this.units.push(SPACE);
    this.offsets?.push(at);
  }

  writeBarrier(): void {
    this.units.push(BARRIER, SPACE);
    this.offsets?.push(0, 0);
  }

  toString(): string {
    let tokens = '';
    for (let at = 0; at < this.units.length; at += MAX_ARGUMENTS)
      tokens += String.fromCharCode.apply(null, this.units.slice(at, at + MAX_ARGUMENTS));
    return tokens;
  }
}

export interface Span {
  start: number;
  end: number;
}

const HYPHENS = '-\u00ad\u2010';
const isLetter = (character = ' ') => /[\p{L}\p{M}]/u.test(character);

/** Each hyphen and line end that stand between two letters. */
function hyphenatedBreaks(text: string): Span[] {
  const breaks: Span[] = [];
  for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) {
    let start = at - 1;
    while (text[start] === ' ' || text[start] === '\r') start -= 1;
    if (start < 1 || !HYPHENS.includes(text[start]!)) continue;
    let end = at + 1;
    while (text[end] === ' ') end += 1;
    if (isLetter(text[start - 1]) && isLetter(text[end])) breaks.push({ start, end });
  }
  return breaks;
}

const LONGEST_COMPOUND_HALF = 64;

/**
 * The folded tokens of `text`, with a space before and after each. A word broken over a line is given whole,
 * and again at the end in its parts, since its hyphen may be a real one.
 *
 * `offsets` is filled with the position in `text` of each character of the result.
 */
export function tokenize(text: string, offsets?: number[]): string {
  const writer = new TokenWriter(text, offsets);
  const breaks = hyphenatedBreaks(text);
  let from = 0;
  for (const { start, end } of breaks) {
    writer.write(from, start);
    from = end;
  }
  writer.write(from, text.length);
  writer.endToken(text.length);

  for (const lineBreak of breaks) {
    let { start, end } = lineBreak;
    while (text.charCodeAt(start - 1) > SPACE && lineBreak.start - start < LONGEST_COMPOUND_HALF) start -= 1;
    while (text.charCodeAt(end) > SPACE && end - lineBreak.end < LONGEST_COMPOUND_HALF) end += 1;
    writer.writeBarrier();
    writer.write(start, end);
    writer.endToken(end);
  }
  return writer.toString();
}

/** The tokens of several texts, such that no phrase matches across two of them. */
export const tokenizeEach = (texts: readonly string[]) =>
  texts.map((text) => tokenize(text)).join(String.fromCharCode(BARRIER));

/** So many words start with the same few letters that FTS5 takes too long to gather them. */
const LONGEST_SHORT_PREFIX = 2;

/** For each pair of ASCII characters, the number of the last call that saw it. */
const lastSeen = new Uint32Array(128 * 128);
let calls = 0;

/** The distinct first letters, and first two letters, of `tokens`. */
export function shortPrefixes(tokens: string): string {
  const call = ++calls;
  const prefixes = new Set<string>();
  for (let at = 1; at < tokens.length; at = tokens.indexOf(' ', at) + 1) {
    const first = tokens.charCodeAt(at);
    const second = tokens.charCodeAt(at + 1);
    if ((first | second) < 128) {
      if (lastSeen[(first << 7) | second] === call) continue;
      lastSeen[(first << 7) | second] = call;
    } else if (!hasShortPrefixes(first)) continue;
    prefixes.add(tokens[at]!);
    if (second !== SPACE && hasShortPrefixes(second))
      prefixes.add(tokens.slice(at, at + LONGEST_SHORT_PREFIX));
  }
  return Array.from(prefixes).join(' ');
}

/** Later scripts have so many characters that few words share one. */
const hasShortPrefixes = (unit: number) => unit < 0xe00;

/** Whether `shortPrefixes` lists this start of a word. */
export const isShortPrefix = (token: string) =>
  token.length <= LONGEST_SHORT_PREFIX &&
  hasShortPrefixes(token.charCodeAt(0)) &&
  hasShortPrefixes(token.charCodeAt(token.length - 1));
