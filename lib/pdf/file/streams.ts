import { unzlibSync } from 'fflate';
import { decodePDFRawStream, PDFName, PDFRawStream, type PDFDict, type PDFStream } from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { createLazyStream } from '../pdf-lib-internals';
import { hasName, itemsAt, nameAt } from './objects';

/** A stream's bytes as an encrypted file stores them. */
export interface Ciphertext {
  bytes: Uint8Array;
  decrypt(): Uint8Array;
  decryptInChunks(pacer: Pacer): Promise<Uint8Array>;
}

const encrypted = new WeakMap<PDFStream, { ciphertext: Ciphertext; plaintext?: Uint8Array }>();

/** A stream that is decrypted on first use. */
export function encryptedStream(dict: PDFDict, ciphertext: Ciphertext, plaintext?: Uint8Array): PDFRawStream {
  const state = { ciphertext, plaintext };
  const stream = createLazyStream(dict, () => (state.plaintext ??= ciphertext.decrypt()));
  encrypted.set(stream, state);
  return stream;
}

export const ciphertextOf = (stream: PDFRawStream) => encrypted.get(stream)?.ciphertext.bytes;

/** The same contents under another dictionary. */
export function withDictionary(stream: PDFRawStream, dict: PDFDict): PDFRawStream {
  const state = encrypted.get(stream);
  return state
    ? encryptedStream(dict, state.ciphertext, state.plaintext)
    : PDFRawStream.of(dict, stream.contents);
}

/** Decrypts without blocking the screen. Undefined if the contents are at hand already. */
export function decryptInChunks(stream: PDFStream, pacer: Pacer): Promise<Uint8Array> | undefined {
  const state = encrypted.get(stream);
  return state && !state.plaintext ? state.ciphertext.decryptInChunks(pacer) : undefined;
}

/** The first filter that a reader undoes. Empty if the stream has none. */
export function outerFilterOf({ dict }: PDFRawStream): string {
  const first = dict.context.lookup(itemsAt(dict, 'Filter')[0]);
  return first instanceof PDFName ? first.decodeText() : nameAt(dict, 'Filter');
}

/** Undoes the stream's filters, but not a predictor. */
export function decodedContents(stream: PDFRawStream): Uint8Array {
  if (stream.contents.length === 0) return stream.contents;
  if (hasName(stream.dict, 'Filter', 'FlateDecode')) {
    try {
      return unzlibSync(stream.contents);
    } catch {
      // pdf-lib is slower, but reads a stream whose checksum was cut off.
    }
  }
  try {
    return decodePDFRawStream(stream).decode();
  } catch (error) {
    throw damagedFile(error);
  }
}
