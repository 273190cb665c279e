import { getBOMEncoding } from '@exodus/bytes/encoding.js';

import { detect } from '@/assets/generated/encoding-detector';
import { TEXT_SAMPLE_BYTES } from '@/constants/text-limits';

import { ALL_ENCODINGS, ENCODINGS, type Encoding } from './encodings';

const BY_DETECTED_NAME = new Map(
  ALL_ENCODINGS.flatMap((encoding) =>
    ENCODINGS[encoding].detectedAs.map((name): [string, Encoding] => [name, encoding]),
  ),
);
const CANDIDATES = [...BY_DETECTED_NAME.keys()];

/** Null for binary data, and for ASCII with control codes. A byte past the sample's size says that it is cut. */
export function detectEncoding(sample: Uint8Array): Encoding | null {
  const options = { maxBytes: TEXT_SAMPLE_BYTES, includeEncodings: CANDIDATES, compatNames: false };
  const { encoding } = detect(sample, options);
  // The detector's "utf-16" and "utf-32" leave the byte order to the mark.
  if (encoding === 'utf-32') return sample[0] === 0 ? 'utf-32-be' : 'utf-32-le';
  return getBOMEncoding(sample) ?? BY_DETECTED_NAME.get(encoding ?? '') ?? null;
}
