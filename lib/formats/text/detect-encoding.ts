import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { detect, loadModels } from '@/assets/generated/encoding-detector';
import { TEXT_SAMPLE_BYTES } from '@/constants/text-limits';
import type { Pacer } from '@/lib/utils/pacer';

import { ALL_ENCODINGS, ENCODINGS, type Encoding } from './encodings';

const BY_DETECTED_NAME = new Map(
  ALL_ENCODINGS.flatMap((encoding) =>
    ENCODINGS[encoding].detectedAs.map((name): [string, Encoding] => [name, encoding]),
  ),
);
const CANDIDATES = [...BY_DETECTED_NAME.keys()];

/** Valid in most encodings, so that each one's tables are reached. */
const TRIAL_SAMPLE = Uint8Array.of(0xb0, 0xe1, 0xc4, 0xe3, 0xd0, 0xe2);
let isLoaded = false;

/** Loads the detector's tables one at a time, which its first use would do in one stretch. UTF-8 needs none. */
export async function loadDetectorFor(sample: Uint8Array, pacer: Pacer): Promise<void> {
  if (
    isLoaded ||
    getBOMEncoding(sample) ||
    !new TextDecoder().decode(sample, { stream: true }).includes('\ufffd')
  )
    return;
  await pacer.yieldIfDue();
  loadModels();
  for (const name of CANDIDATES) {
    await pacer.yieldIfDue();
    detect(TRIAL_SAMPLE, { includeEncodings: [name, 'cp1252'] });
  }
  isLoaded = true;
  await pacer.yieldIfDue();
}

/** Null for binary data, and for ASCII with control codes. A byte past the sample's size says that it is cut. */
export function detectEncoding(sample: Uint8Array): Encoding | null {
  const options = { maxBytes: TEXT_SAMPLE_BYTES, includeEncodings: CANDIDATES, compatNames: false };
  const { encoding } = detect(sample, options);
  // The detector's "utf-16" and "utf-32" leave the byte order to the mark.
  if (encoding === 'utf-32') return sample[0] === 0 ? 'utf-32-be' : 'utf-32-le';
  return getBOMEncoding(sample) ?? BY_DETECTED_NAME.get(encoding ?? '') ?? null;
}
