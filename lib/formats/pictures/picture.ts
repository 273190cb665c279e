import { toBase64 } from '@exodus/bytes/base64.js';

import { startsWith } from '@/lib/utils/bytes';

const SIGNATURES = {
  'image/png': [0x89, 0x50, 0x4e, 0x47],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/gif': [0x47, 0x49, 0x46, 0x38],
  'image/bmp': [0x42, 0x4d],
  'image/webp': [0x52, 0x49, 0x46, 0x46],
} as const;

/** A picture inside a document, of a kind that a phone can draw. */
export interface Picture {
  mimeType: keyof typeof SIGNATURES;
  bytes: Uint8Array;
}

/** Goes by content, because documents often give their pictures the wrong extension. */
export function pictureFrom(bytes: Uint8Array): Picture | null {
  const types = Object.keys(SIGNATURES) as Picture['mimeType'][];
  const mimeType = types.find((type) => startsWith(bytes, SIGNATURES[type]));
  return mimeType ? { mimeType, bytes } : null;
}

/** The `uri` for an Image. */
export const pictureUri = ({ mimeType, bytes }: Picture) => `data:${mimeType};base64,${toBase64(bytes)}`;
