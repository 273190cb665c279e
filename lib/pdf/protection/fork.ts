// The only module that uses @cantoo/pdf-lib, and only for passwords and RC4. Its parser spoils decrypted
// strings and its writer leaves strings in the clear. The files are named by path because the package's
// one entry would bring a second whole PDF library into the app.
import { rawMessage } from '@/lib/utils/errors';
import PDFContext from '@/node_modules/@cantoo/pdf-lib/cjs/core/PDFContext';
import * as ciphers from '@/node_modules/@cantoo/pdf-lib/cjs/core/crypto';
import PDFObjectParser from '@/node_modules/@cantoo/pdf-lib/cjs/core/parser/PDFObjectParser';

import { bytesOf } from '../file/syntax';

export const md5 = (bytes: Uint8Array): Uint8Array => ciphers.calculateMD5(bytes, 0, bytes.length);

/** Converts one piece after another. */
export function rc4(key: Uint8Array): (piece: Uint8Array) => Uint8Array {
  const cipher = new ciphers.ARCFourCipher(key);
  return (piece) => cipher.encryptBlock(piece);
}

/** Null unless `password`, with one character for each byte, is the user's or the owner's. */
export function findFileKey(dictionary: string, fileId: Uint8Array, password: string): Uint8Array | null {
  const dict = PDFObjectParser.forBytes(bytesOf(dictionary), PDFContext.create()).parseObject();
  try {
    return new ciphers.CipherTransformFactory(
      dict as ciphers.CipherTransformFactory['dict'],
      fileId,
      password,
    ).encryptionKey;
  } catch (error) {
    if (/password/i.test(rawMessage(error))) return null;
    throw error;
  }
}
