// AES is @noble's, which on Hermes is about five times as fast as the fork's.
import { cbc } from '@noble/ciphers/aes';

import { concatBytes } from '@/lib/utils/bytes';
import type { Pacer } from '@/lib/utils/pacer';

import { bytesOf } from '../file/syntax';
import { md5, rc4 } from './fork';

export type Method = 'none' | 'rc4' | 'aes-128' | 'aes-256';

const BLOCK_BYTES = 16;
const PIECE_BYTES = 2048 * BLOCK_BYTES;

/** A conversion that can go piece by piece: `input` goes through `next`, and the result through `finish`. */
interface Conversion {
  input: Uint8Array;
  next(piece: Uint8Array): Uint8Array;
  finish(converted: Uint8Array): Uint8Array;
}

export const atOnce = ({ input, next, finish }: Conversion) => finish(next(input));

export async function paced({ input, next, finish }: Conversion, pacer: Pacer): Promise<Uint8Array> {
  const pieces = [];
  for (let start = 0; start < input.length; start += PIECE_BYTES) {
    pieces.push(next(input.subarray(start, start + PIECE_BYTES)));
    if (pacer.due) await pacer.yieldIfDue();
  }
  return finish(concatBytes(pieces));
}

export const wholeBlocks = (key: Uint8Array, vector: Uint8Array = new Uint8Array(BLOCK_BYTES)) =>
  cbc(key, vector, { disablePadding: true });

export function objectKey(method: Method, fileKey: Uint8Array, number: number, generation = 0): Uint8Array {
  if (method === 'aes-256') return fileKey;
  const place = Uint8Array.of(number, number >> 8, number >> 16, generation, generation >> 8);
  const salt = bytesOf(method === 'aes-128' ? 'sAlT' : '');
  return md5(concatBytes([fileKey, place, salt])).subarray(0, Math.min(fileKey.length + 5, 16));
}

/** Some programs write no padding. */
function withoutPadding(bytes: Uint8Array): Uint8Array {
  const count = bytes.at(-1) ?? 0;
  const isPadding = count <= BLOCK_BYTES && bytes.subarray(-count).every((byte) => byte === count);
  return isPadding ? bytes.subarray(0, bytes.length - count) : bytes;
}

export function decryption(method: Method, key: Uint8Array, bytes: Uint8Array): Conversion {
  const same = (unchanged: Uint8Array) => unchanged;
  if (method === 'none') return { input: bytes, next: same, finish: same };
  if (method === 'rc4') return { input: bytes, next: rc4(key), finish: same };
  let vector = bytes.subarray(0, BLOCK_BYTES);
  return {
    input: bytes.subarray(BLOCK_BYTES, bytes.length - (bytes.length % BLOCK_BYTES)),
    next(piece) {
      if (piece.length === 0) return piece;
      const clear = wholeBlocks(key, vector).decrypt(piece);
      vector = piece.subarray(-BLOCK_BYTES);
      return clear;
    },
    finish: withoutPadding,
  };
}

export function encryption(method: Method, key: Uint8Array, bytes: Uint8Array): Conversion {
  // RC4 is its own inverse.
  if (method === 'none' || method === 'rc4') return decryption(method, key, bytes);
  const paddingBytes = BLOCK_BYTES - (bytes.length % BLOCK_BYTES);
  const firstVector = crypto.getRandomValues(new Uint8Array(BLOCK_BYTES));
  let vector: Uint8Array = firstVector;
  return {
    input: concatBytes([bytes, new Uint8Array(paddingBytes).fill(paddingBytes)]),
    next(piece) {
      const encrypted = wholeBlocks(key, vector).encrypt(piece);
      vector = encrypted.subarray(-BLOCK_BYTES);
      return encrypted;
    },
    finish: (encrypted) => concatBytes([firstVector, encrypted]),
  };
}
