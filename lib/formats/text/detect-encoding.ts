import { getBOMEncoding } from '@exodus/bytes/encoding.js';

import { detect } from '@/assets/generated/encoding-detector';
import { CannotOpenError } from '@/lib/errors';

import { ALL_ENCODINGS, ENCODINGS, type Encoding } from './encodings';

const BY_DETECTED_NAME = new Map<string | null, Encoding>(
  ALL_ENCODINGS.flatMap((encoding) =>
    ENCODINGS[encoding].detectedAs.map((name) => [name, encoding] as const),
  ),
);
const UTF_32 = ['utf-32', 'utf-32-le', 'utf-32-be'];
const CANDIDATES = [...ALL_ENCODINGS.flatMap((encoding) => [...ENCODINGS[encoding].detectedAs]), ...UTF_32];

/** Only the first `length` bytes count. Any beyond them tell the detector that the last character may be cut. */
export function detectEncoding(sample: Uint8Array, length = sample.length): Encoding {
  const { encoding } = detect(sample, { maxBytes: length, includeEncodings: CANDIDATES, compatNames: false });
  if (encoding && UTF_32.includes(encoding)) {
    throw new CannotOpenError('Its text is in UTF-32, which this app does not read.');
  }
  // The detector's "utf-16" leaves the byte order to the mark, and it names nothing for ASCII with control codes.
  return getBOMEncoding(sample) ?? BY_DETECTED_NAME.get(encoding) ?? 'utf-8';
}
