import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';

import { textOf } from './file/syntax';

/** Where PDFDocEncoding differs from Latin-1: codes 24 to 31, and 128 to 160. */
const PDF_DOC_ACCENTS = '˘ˇˆ˙˝˛˚˜';
const PDF_DOC_SIGNS = '•†‡…—–ƒ⁄‹›−‰„“”‘’‚™ﬁﬂŁŒŠŸŽıłœšž\x9f€';
const CODE_PAGES = ['windows-1252', 'windows-1251', 'windows-1250'];

/** `table` has the character of each byte value. Empty if it lacks one of the password's. */
function encode(password: string, table: string): string[] {
  const codes = Array.from(password, (character) => table.indexOf(character));
  return codes.includes(-1) ? [] : [String.fromCharCode(...codes)];
}

/** The bytes that AES-256 takes a password for, with one character for each. */
export const utf8Passwords = (password: string) =>
  [password, password.normalize('NFKC')].map((form) => textOf(new TextEncoder().encode(form)));

/** The same for older encryption. The standard says PDFDocEncoding, but many programs used another. */
export function legacyPasswords(password: string): string[] {
  if (/^[ -~]*$/.test(password)) return [password];
  const allBytes = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  const latin1 = textOf(allBytes);
  const pdfDoc =
    latin1.slice(0, 24) + PDF_DOC_ACCENTS + latin1.slice(32, 128) + PDF_DOC_SIGNS + latin1.slice(161);
  const tables = [pdfDoc, latin1, ...CODE_PAGES.map((name) => createSinglebyteDecoder(name, true)(allBytes))];
  return [...tables.flatMap((table) => encode(password.normalize('NFC'), table)), ...utf8Passwords(password)];
}

/** What to try in a reader that takes one byte for each character: the password as typed, then its encodings. */
export const passwordCandidates = (password: string) => [
  ...new Set([password, ...legacyPasswords(password)]),
];
