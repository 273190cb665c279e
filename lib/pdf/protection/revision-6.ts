// The password check of PDF 2.0 (ISO 32000-2, algorithms 2.A and 2.B). It is slow by design, and the fork's
// holds a phone's screen still for seconds.
import { sha256, sha384, sha512 } from '@noble/hashes/sha2';
import type { PDFDict } from 'pdf-lib';

import { concatBytes } from '@/lib/utils/bytes';
import type { Pacer } from '@/lib/utils/pacer';

import { bytesAt } from '../file/objects';
import { textOf } from '../file/syntax';
import { wholeBlocks } from './ciphers';

const DIGESTS = [sha256, sha384, sha512];
const MAX_PASSWORD_BYTES = 127;

async function hardenedHash(password: Uint8Array, salt: Uint8Array, extra: Uint8Array, pacer: Pacer) {
  let hash = sha256(concatBytes([password, salt, extra]));
  for (let round = 0, lastByte = 0; round < 64 || lastByte > round - 32; round += 1) {
    const repeated = concatBytes(Array(64).fill(concatBytes([password, hash, extra])));
    const encrypted = wholeBlocks(hash.subarray(0, 16), hash.subarray(16, 32)).encrypt(repeated);
    const sum = encrypted.subarray(0, 16).reduce((total, byte) => total + byte, 0);
    hash = DIGESTS[sum % 3]!(encrypted);
    lastByte = encrypted.at(-1)!;
    if (pacer.due) await pacer.yieldIfDue();
  }
  return hash.subarray(0, 32);
}

/** Null unless `typed` is the user's or the owner's password. */
export async function findRevision6Key(dict: PDFDict, typed: Uint8Array, pacer: Pacer) {
  const password = typed.subarray(0, MAX_PASSWORD_BYTES);
  for (const role of password.length === 0 ? ['U'] : ['U', 'O']) {
    const entry = bytesAt(dict, role);
    const extra = bytesAt(dict, 'U').subarray(0, role === 'O' ? 48 : 0);
    const check = await hardenedHash(password, entry.subarray(32, 40), extra, pacer);
    if (textOf(check) !== textOf(entry, 0, 32)) continue;
    const wrappingKey = await hardenedHash(password, entry.subarray(40, 48), extra, pacer);
    return wholeBlocks(wrappingKey).decrypt(bytesAt(dict, `${role}E`).subarray(0, 32));
  }
  return null;
}
