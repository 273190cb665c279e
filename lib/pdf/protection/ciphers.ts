import { cbc } from '@noble/ciphers/aes';

import { md5 } from '@/lib/crypto/md5';
import { createRc4 } from '@/lib/crypto/rc4';
import { concatBytes } from '@/lib/utils/bytes';
import type { Pacer } from '@/lib/utils/pacer';

import { bytesOf } from '../file/syntax';

export type Method = 'none' | 'rc4' | 'aes-128' | 'aes-256';

const BLOCK_BYTES = 16;
const CHUNK_BYTES = 2048 * BLOCK_BYTES;

/** An encryption or decryption that can run in chunks: `input` goes through `next`, and the result through `finish`. */
interface CipherOperation {
  input: Uint8Array;
  next(chunk: Uint8Array): Uint8Array;
  finish(converted: Uint8Array): Uint8Array;
}

export const runAtOnce = ({ input, next, finish }: CipherOperation) => finish(next(input));

export async function runInChunks(
  { input, next, finish }: CipherOperation,
  pacer: Pacer,
): Promise<Uint8Array> {
  const chunks = [];
  for (let start = 0; start < input.length; start += CHUNK_BYTES) {
    chunks.push(next(input.subarray(start, start + CHUNK_BYTES)));
    if (pacer.due) await pacer.yieldIfDue();
  }
  return finish(concatBytes(chunks));
}

export const aesWithoutPadding = (key: Uint8Array, iv: Uint8Array = new Uint8Array(BLOCK_BYTES)) =>
  cbc(key, iv, { disablePadding: true });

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

export function decryption(method: Method, key: Uint8Array, bytes: Uint8Array): CipherOperation {
  const same = (unchanged: Uint8Array) => unchanged;
  if (method === 'none') return { input: bytes, next: same, finish: same };
  if (method === 'rc4') return { input: bytes, next: createRc4(key), finish: same };
  let iv = bytes.subarray(0, BLOCK_BYTES);
  return {
    input: bytes.subarray(BLOCK_BYTES, bytes.length - (bytes.length % BLOCK_BYTES)),
    next(chunk) {
      if (chunk.length === 0) return chunk;
      const clear = aesWithoutPadding(key, iv).decrypt(chunk);
      iv = chunk.subarray(-BLOCK_BYTES);
      return clear;
    },
    finish: withoutPadding,
  };
}

export function encryption(method: Method, key: Uint8Array, bytes: Uint8Array): CipherOperation {
  // RC4 is its own inverse.
  if (method === 'none' || method === 'rc4') return decryption(method, key, bytes);
  const paddingBytes = BLOCK_BYTES - (bytes.length % BLOCK_BYTES);
  const firstIv = crypto.getRandomValues(new Uint8Array(BLOCK_BYTES));
  let iv: Uint8Array = firstIv;
  return {
    input: concatBytes([bytes, new Uint8Array(paddingBytes).fill(paddingBytes)]),
    next(chunk) {
      const encrypted = aesWithoutPadding(key, iv).encrypt(chunk);
      iv = encrypted.subarray(-BLOCK_BYTES);
      return encrypted;
    },
    finish: (encrypted) => concatBytes([firstIv, encrypted]),
  };
}
