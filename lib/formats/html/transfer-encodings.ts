import { fromBase64 } from '@exodus/bytes/base64.js';

const EQUALS = 0x3d;
const LINE_FEED = 0x0a;

/** The value of a hexadecimal digit's byte, or -1. */
function hexValue(byte = 0): number {
  if (byte >= 0x30 && byte <= 0x39) return byte - 0x30;
  const letter = byte | 0x20;
  return letter >= 0x61 && letter <= 0x66 ? letter - 0x57 : -1;
}

/** Give it whole lines. An "=" that starts no escape stays as it is. */
export function decodeQuotedPrintable(bytes: Uint8Array): Uint8Array {
  const decoded = new Uint8Array(bytes.length);
  let size = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at]!;
    decoded[size++] = byte;
    if (byte !== EQUALS) continue;
    const high = hexValue(bytes[at + 1]);
    const low = hexValue(bytes[at + 2]);
    if (high >= 0 && low >= 0) {
      decoded[size - 1] = high * 16 + low;
      at += 2;
      continue;
    }
    let end = at + 1;
    while (bytes[end] === 0x20 || bytes[end] === 0x09 || bytes[end] === 0x0d) end++;
    if (bytes[end] !== LINE_FEED && end < bytes.length) continue;
    size--;
    at = end;
  }
  return decoded.subarray(0, size);
}

/** MIME says to skip what is not in the alphabet, which the library's strict decoder would reject. */
export function decodeBase64(text: string): Uint8Array {
  const digits = text.replace(/[^A-Za-z\d+/]+/g, '');
  const padded = digits + 'AAA'.slice(0, (4 - (digits.length % 4)) % 4);
  return fromBase64(padded).subarray(0, Math.floor((digits.length * 3) / 4));
}
