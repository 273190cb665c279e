import { toBase64 } from '@exodus/bytes/base64.js';

import { concatBytes, startsWith } from '@/lib/utils/bytes';

const SIGNATURES = {
  'image/png': [0x89, 0x50, 0x4e, 0x47],
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/gif': [0x47, 0x49, 0x46, 0x38],
  'image/bmp': [0x42, 0x4d],
  'image/webp': [0x52, 0x49, 0x46, 0x46],
} as const;

/** WMF with and without its placeable header, then gzip, as in EMZ and WMZ. */
const METAFILE_SIGNATURES = [
  [0xd7, 0xcd, 0xc6, 0x9a],
  [0x01, 0x00, 0x09, 0x00],
  [0x02, 0x00, 0x09, 0x00],
  [0x1f, 0x8b, 0x08],
];
const METAFILE = 'image/x-metafile';

/** A picture inside a document. A metafile is EMF or WMF, plain or compressed, for `readMetafile`. */
export interface Picture {
  mimeType: keyof typeof SIGNATURES | typeof METAFILE;
  bytes: Uint8Array;
}

export const isMetafile = ({ mimeType }: Picture) => mimeType === METAFILE;

export const isEmf = (bytes: Uint8Array) =>
  startsWith(bytes, [1, 0, 0, 0]) && startsWith(bytes.subarray(40), [0x20, 0x45, 0x4d, 0x46]);

/** Goes by content, because documents often give their pictures the wrong extension. */
export function pictureFrom(bytes: Uint8Array): Picture | null {
  const types = Object.keys(SIGNATURES) as (keyof typeof SIGNATURES)[];
  const mimeType = types.find((type) => startsWith(bytes, SIGNATURES[type]));
  if (mimeType) return { mimeType, bytes };
  const hasRecords = isEmf(bytes) || METAFILE_SIGNATURES.some((signature) => startsWith(bytes, signature));
  return hasRecords ? { mimeType: METAFILE, bytes } : null;
}

/** Office ignores the rotation in a photo's EXIF data and stores its own. An Image would apply both. */
function withoutExif(jpeg: Uint8Array): Uint8Array {
  for (let at = 2, end = 0; jpeg[at] === 0xff && jpeg[at + 1]! >= 0xe0; at = end) {
    end = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    const isExif = jpeg[at + 1] === 0xe1 && startsWith(jpeg.subarray(at + 4), [0x45, 0x78, 0x69, 0x66]);
    if (isExif) return concatBytes([jpeg.subarray(0, at), jpeg.subarray(end)]);
  }
  return jpeg;
}

/** The `uri` for an Image, which can't show a metafile. */
export const pictureUri = ({ mimeType, bytes }: Picture) =>
  `data:${mimeType};base64,${toBase64(mimeType === 'image/jpeg' ? withoutExif(bytes) : bytes)}`;
