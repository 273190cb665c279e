import { utf16fromString } from '@exodus/bytes/utf16.js';
import { sha1 } from '@noble/hashes/legacy';
import { concatBytes } from '@noble/hashes/utils';

import { md5 } from '@/lib/crypto/md5';
import { rc4 } from '@/lib/crypto/rc4';
import { startsWith, dataViewOf } from '@/lib/utils/bytes';
import { protectedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { BOF, BOUNDSHEET, FILEPASS } from './records';

/** "Protect workbook" encrypts the file with this published password, which Excel tries without asking. */
const DEFAULT_PASSWORD = 'VelvetSweatshop';

const RC4 = 1;
const BLOCK_BYTES = 1024;
const CLEAR_RECORDS = [BOF, FILEPASS, 0x00e1, 0x0138, 0x0194, 0x0195, 0x0196];

const blockNumber = (block: number) => new Uint8Array(Uint32Array.of(block).buffer);

interface Scheme {
  keyFor(block: number): Uint8Array;
  hash(data: Uint8Array): Uint8Array;
  /** 16 random bytes and their hash, encrypted. */
  verifier: Uint8Array;
}

function excel97Scheme(info: Uint8Array, password: Uint8Array): Scheme {
  const salted = concatBytes(md5(password).subarray(0, 5), info.subarray(6, 22));
  const base = md5(concatBytes(...Array<Uint8Array>(16).fill(salted))).subarray(0, 5);
  return {
    keyFor: (block) => md5(concatBytes(base, blockNumber(block))),
    hash: md5,
    verifier: info.subarray(22, 54),
  };
}

function cryptoApiScheme(info: Uint8Array, password: Uint8Array): Scheme {
  const keyBytes = dataViewOf(info).getUint32(30, true) / 8 || 5;
  const rest = info.subarray(14 + dataViewOf(info).getUint32(10, true));
  const base = sha1(concatBytes(rest.subarray(4, 20), password));
  const padding = new Uint8Array(keyBytes === 5 ? 11 : 0);
  return {
    keyFor: (block) =>
      concatBytes(sha1(concatBytes(base, blockNumber(block))).subarray(0, keyBytes), padding),
    hash: sha1,
    verifier: concatBytes(rest.subarray(20, 36), rest.subarray(40, 60)),
  };
}

/** The stream in the clear, given its FILEPASS record. One that needs a real password is refused. */
export async function unlock(stream: Uint8Array, info: Uint8Array, work: Work): Promise<Uint8Array> {
  if (info[0] !== RC4 || info.length < 54) throw protectedFile();
  const password = utf16fromString(DEFAULT_PASSWORD, 'uint8-le');
  const { keyFor, hash, verifier } = (info[2] === 1 ? excel97Scheme : cryptoApiScheme)(info, password);
  const proof = rc4(keyFor(0), verifier);
  if (!startsWith(proof.subarray(16), [...hash(proof.subarray(0, 16))])) throw protectedFile();

  const clear = new Uint8Array(stream.length);
  for (let at = 0; at < stream.length; at += BLOCK_BYTES) {
    clear.set(rc4(keyFor(at / BLOCK_BYTES), stream.subarray(at, at + BLOCK_BYTES)), at);
    if (work.pacer.due) await work.pacer.yieldIfDue();
  }
  // Headers, a few records and each sheet's position were never encrypted.
  const view = dataViewOf(stream);
  for (let at = 0; at + 4 <= stream.length;) {
    const [type, length] = [view.getUint16(at, true), view.getUint16(at + 2, true)];
    const kept = CLEAR_RECORDS.includes(type) ? length : type === BOUNDSHEET ? 4 : 0;
    clear.set(stream.subarray(at, at + 4 + kept), at);
    at += 4 + length;
  }
  return clear;
}
