// The password algorithms of the standard security handler, numbered as in ISO 32000-2, 7.6.4.
import { fromHex } from '@exodus/bytes/hex.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2';
import { PDFBool, type PDFDict } from 'pdf-lib';

import { md5 } from '@/lib/crypto/md5';
import { rc4 } from '@/lib/crypto/rc4';
import { concatBytes } from '@/lib/utils/bytes';
import { clamp } from '@/lib/utils/clamp';
import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { bytesAt, numberAt, valueAt } from '../file/objects';
import { textOf } from '../file/syntax';
import { aesWithoutPadding } from './ciphers';

const PADDING = fromHex('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a');
const DIGESTS = [sha256, sha384, sha512];
const MAX_PASSWORD_BYTES = 127;

export const revisionOf = (dict: PDFDict) => numberAt(dict, 'R') ?? 0;

export const encryptsMetadata = (dict: PDFDict) =>
  (numberAt(dict, 'V') ?? 0) < 4 || valueAt(dict, 'EncryptMetadata') !== PDFBool.False;

function entryOf(dict: PDFDict, name: string, length: number): Uint8Array {
  const bytes = bytesAt(dict, name);
  if (bytes.length < length) throw damagedFile(`The encryption dictionary has no whole /${name}`);
  return bytes.subarray(0, length);
}

/** Revisions 2 to 4: algorithms 2 to 7. */
function findMd5Key(dict: PDFDict, fileId: Uint8Array, password: Uint8Array): Uint8Array | null {
  const isRevision2 = revisionOf(dict) === 2;
  const bits = numberAt(dict, 'V') === 4 ? 128 : (numberAt(dict, 'Length') ?? 40);
  const keyBytes = isRevision2 ? 5 : clamp(bits >> 3, 5, 16);
  const owner = entryOf(dict, 'O', 32);
  const flags = numberAt(dict, 'P') ?? 0;
  const permissions = Uint8Array.of(flags, flags >> 8, flags >> 16, flags >> 24);
  const metadataMark = new Uint8Array(encryptsMetadata(dict) ? 0 : 4).fill(0xff);
  const rounds = Array.from({ length: isRevision2 ? 1 : 20 }, (_, round) => round);

  function keyFrom(...parts: Uint8Array[]): Uint8Array {
    let key = md5(concatBytes(parts)).subarray(0, keyBytes);
    for (let round = 0; round < 50 && !isRevision2; round += 1) key = md5(key).subarray(0, keyBytes);
    return key;
  }
  const rc4Round = (key: Uint8Array) => (bytes: Uint8Array, round: number) =>
    rc4(
      key.map((byte) => byte ^ round),
      bytes,
    );

  function keyForUser(padded: Uint8Array): Uint8Array | null {
    const key = keyFrom(padded, owner, permissions, fileId, metadataMark);
    const check = rounds.reduce(rc4Round(key), isRevision2 ? PADDING : md5(concatBytes([PADDING, fileId])));
    return textOf(check, 0, 16) === textOf(entryOf(dict, 'U', 16)) ? key : null;
  }
  const padded = concatBytes([password, PADDING]).subarray(0, 32);
  // The owner's password decrypts /O, which holds the user's.
  return keyForUser(padded) ?? keyForUser(rounds.reduceRight(rc4Round(keyFrom(padded)), owner));
}

/** Algorithm 2.B. It is slow by design, so it lets the screen draw. */
async function hardenedHash(password: Uint8Array, salt: Uint8Array, extra: Uint8Array, pacer: Pacer) {
  let hash = sha256(concatBytes([password, salt, extra]));
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round += 1) {
    const repeated = concatBytes(Array(64).fill(concatBytes([password, hash, extra])));
    const encrypted = aesWithoutPadding(hash.subarray(0, 16), hash.subarray(16, 32)).encrypt(repeated);
    const sum = encrypted.subarray(0, 16).reduce((total, byte) => total + byte, 0);
    hash = DIGESTS[sum % 3]!(encrypted);
    lastByte = encrypted.at(-1)!;
    if (pacer.due) await pacer.yieldIfDue();
  }
  return hash.subarray(0, 32);
}

/** Revisions 5 and 6: algorithm 2.A. */
async function findAes256Key(dict: PDFDict, password: Uint8Array, pacer: Pacer) {
  for (const role of password.length === 0 ? ['U'] : ['U', 'O']) {
    const entry = entryOf(dict, role, 48);
    const extra = entryOf(dict, 'U', role === 'O' ? 48 : 0);
    const hash = async (salt: Uint8Array) =>
      revisionOf(dict) === 5
        ? sha256(concatBytes([password, salt, extra]))
        : hardenedHash(password, salt, extra, pacer);
    if (textOf(await hash(entry.subarray(32, 40))) !== textOf(entry, 0, 32)) continue;
    return aesWithoutPadding(await hash(entry.subarray(40))).decrypt(entryOf(dict, `${role}E`, 32));
  }
  return null;
}

/** Null unless `password` is the user's or the owner's. */
export const findFileKey = async (dict: PDFDict, fileId: Uint8Array, password: Uint8Array, pacer: Pacer) =>
  revisionOf(dict) < 5
    ? findMd5Key(dict, fileId, password)
    : findAes256Key(dict, password.subarray(0, MAX_PASSWORD_BYTES), pacer);
