/** Keeps every character below the surrogates. */
const LONGEST_GAP = 0x7f;

/**
 * Bytes that are mostly zero, as a string with a character for each of the others: the zeros before it, then
 * its value. Hermes maps a string straight from the bytecode, so there is nothing to decode or inflate.
 */
function sparse(bytes: Uint8Array): string {
  let text = '';
  let gap = 0;
  for (const byte of bytes) {
    if (byte === 0 && gap < LONGEST_GAP) {
      gap++;
      continue;
    }
    text += String.fromCharCode((gap << 8) | byte);
    gap = 0;
  }
  return text;
}

/** A module to stand in for one of jschardet's `*.bin.js`. */
export const tableModule = (bytes: Uint8Array) => `
  export function readBytes() {
    const text = ${JSON.stringify(sparse(bytes))};
    const bytes = new Uint8Array(${bytes.length});
    for (let index = 0, at = -1, end = text.length; index < end; index++) {
      const code = text.charCodeAt(index);
      bytes[(at += (code >> 8) + 1)] = code;
    }
    return bytes;
  }`;

const MODEL_BYTES = 65_536;

/** jschardet's models.bin with only some models: a count, each "language/encoding" and its norm, the tables. */
export function keepModels(file: Buffer, isKept: (encoding: string, language: string) => boolean): Buffer {
  const count = file.readUint32BE(4);
  const firstTable = file.length - count * MODEL_BYTES;
  const entries: Buffer[] = [];
  const tables: Buffer[] = [];
  for (let index = 0, at = 8; index < count; index++) {
    const nameEnd = at + 4 + file.readUint32BE(at);
    const [language, encoding] = file.toString('utf8', at + 4, nameEnd).split('/');
    if (isKept(encoding!, language!)) {
      entries.push(file.subarray(at, nameEnd + 8));
      tables.push(file.subarray(firstTable + index * MODEL_BYTES).subarray(0, MODEL_BYTES));
    }
    at = nameEnd + 8;
  }
  const kept = Buffer.concat([file.subarray(0, 8), ...entries, ...tables]);
  kept.writeUint32BE(entries.length, 4);
  return kept;
}
