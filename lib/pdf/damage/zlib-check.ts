// Deflate turns a blank picture into long runs of zeros, so only the checksum tells those from damage.
// Neither fflate nor pdf-lib verifies it.
import { Unzlib } from 'fflate';
import type { PDFRawStream } from 'pdf-lib';

import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { ciphertextOf, decodedContents } from '../file/streams';
import { find } from '../file/syntax';
import { hasZeroRun } from './zero-runs';

/** Inflates to 256 KB at most. */
const CHUNK_BYTES = 256;
const ADLER_MODULUS = 65521;
/** The most bytes that can be summed before the sums leave 31 bits. */
const ADLER_BATCH = 3800;

function adler32(bytes: Uint8Array, previous = 1): number {
  let [low, high] = [previous & 0xffff, previous >>> 16];
  for (let at = 0; at < bytes.length; low %= ADLER_MODULUS, high %= ADLER_MODULUS) {
    for (const end = Math.min(at + ADLER_BATCH, bytes.length); at < end; at += 1) high += low += bytes[at]!;
  }
  return (high << 16) | low;
}

/** It is not always the last four bytes, since some writers pad their streams. */
const holdsChecksum = (deflated: Uint8Array, sum: number) =>
  find(deflated, String.fromCharCode(sum >>> 24, (sum >> 16) & 255, (sum >> 8) & 255, sum & 255), 0) >= 0;

/** For the file's own structure: object streams and cross-reference streams. Throws if zeros damaged it. */
export function verifiedContents(stream: PDFRawStream): Uint8Array {
  const decoded = decodedContents(stream);
  if (
    hasZeroRun(ciphertextOf(stream) ?? stream.contents) &&
    !holdsChecksum(stream.contents, adler32(decoded))
  )
    throw damagedFile('A stream is partly zeroed');
  return decoded;
}

export async function verifyZlib(deflated: Uint8Array, pacer: Pacer) {
  let [sum, inflatedBytes] = [1, 0];
  const inflater = new Unzlib((chunk) => {
    sum = adler32(chunk, sum);
    inflatedBytes += chunk.length;
  });
  for (let at = 0; at < deflated.length;) {
    // Each push is costly, so only the zeros, which inflate a thousandfold, go in small chunks.
    const end = at + (hasZeroRun(deflated, at, at + 32 * CHUNK_BYTES) ? 1 : 32) * CHUNK_BYTES;
    try {
      inflater.push(deflated.subarray(at, end), end >= deflated.length);
    } catch {
      return { isIntact: false, inflatedBytes };
    }
    at = end;
    if (pacer.due) await pacer.yieldIfDue();
  }
  return { isIntact: holdsChecksum(deflated, sum), inflatedBytes };
}
