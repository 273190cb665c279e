const REGULAR = 0;
const SPACE = 1;
const DELIMITER = 2;

const KINDS = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') KINDS[character.charCodeAt(0)] = SPACE;
for (const character of '()<>[]{}/%') KINDS[character.charCodeAt(0)] = DELIMITER;

export const isSpace = (byte: number | undefined) => KINDS[byte as number] === SPACE;

/** Where the name, number or keyword that starts at `start` ends. */
export function endOfWord(bytes: Uint8Array, start: number): number {
  let end = start;
  while (KINDS[bytes[end] as number] === REGULAR) end += 1;
  return end;
}

/** PDF syntax is bytes, held here as text with one character for each. */
export function textOf(bytes: Uint8Array, start = 0, end = bytes.length): string {
  const ARGUMENTS_AT_ONCE = 8192;
  let text = '';
  for (let at = start; at < end; at += ARGUMENTS_AT_ONCE) {
    const piece = bytes.subarray(at, Math.min(end, at + ARGUMENTS_AT_ONCE));
    text += String.fromCharCode.apply(null, piece as unknown as number[]);
  }
  return text;
}

export function bytesOf(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at += 1) bytes[at] = text.charCodeAt(at);
  return bytes;
}

export function hasAt(bytes: Uint8Array, at: number, word: string): boolean {
  for (let letter = 0; letter < word.length; letter += 1) {
    if (bytes[at + letter] !== word.charCodeAt(letter)) return false;
  }
  return true;
}

/** The offset of `word` from `start` on, or -1. */
export function find(bytes: Uint8Array, word: string, start: number): number {
  const first = word.charCodeAt(0);
  let at = bytes.indexOf(first, start);
  while (at >= 0 && !hasAt(bytes, at, word)) at = bytes.indexOf(first, at + 1);
  return at;
}
