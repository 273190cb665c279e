import { TextDecoder } from '@exodus/bytes/encoding.js';

import { toUtf8 } from '@/assets/generated/encoding-detector';

import type { Encoding } from './encodings';

/** Decodes the ranges of one text in turn. Each starts at a multiple of four bytes. */
export function rangeDecoder(encoding: Encoding): (bytes: Uint8Array, isLast: boolean) => string {
  // No TextDecoder knows UTF-32, but the detector's library converts it.
  const isUtf32 = encoding.startsWith('utf-32');
  const decoder = new TextDecoder(isUtf32 ? 'utf-8' : encoding);
  return (bytes, isLast) =>
    decoder.decode(isUtf32 ? (toUtf8(bytes, encoding) ?? undefined) : bytes, { stream: !isLast });
}
