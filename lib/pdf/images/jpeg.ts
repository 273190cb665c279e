import { concatBytes, dataViewOf } from '@/lib/utils/bytes';

import { hasAt } from '../file/syntax';
import { deviceColors, imageEntries, type EmbeddableImage } from './image';

const MARKER = 0xff;
/** Baseline, extended and progressive: the kinds that PDF readers decode. */
const FRAMES = [0xc0, 0xc1, 0xc2];
const [FIRST_RESTART, LAST_RESTART, END, SCAN] = [0xd0, 0xd7, 0xd9, 0xda];
const [EXIF, PROFILE, ADOBE] = [0xe1, 0xe2, 0xee];
/** From here on, markers start notes about the picture: its place, time, camera and preview. */
const FIRST_NOTE = 0xe0;
const ORIENTATION_TAG = 0x0112;

function orientationIn(tiff: Uint8Array): number {
  const view = dataViewOf(tiff);
  const isLittleEndian = hasAt(tiff, 0, 'II');
  const directory = tiff.length < 8 ? Infinity : view.getUint32(4, isLittleEndian);
  const count = directory + 2 > tiff.length ? 0 : view.getUint16(directory, isLittleEndian);
  const end = Math.min(directory + 2 + count * 12, tiff.length);
  for (let at = directory + 2; at + 12 <= end; at += 12) {
    if (view.getUint16(at, isLittleEndian) !== ORIENTATION_TAG) continue;
    const orientation = view.getUint16(at + 8, isLittleEndian);
    if (orientation >= 1 && orientation <= 8) return orientation;
  }
  return 1;
}

function endOfScan(bytes: Uint8Array, start: number): number {
  for (let at = bytes.indexOf(MARKER, start); at >= 0; at = bytes.indexOf(MARKER, at + 1)) {
    const next = bytes[at + 1] as number;
    if (next !== 0 && (next < FIRST_RESTART || next > LAST_RESTART)) return at;
  }
  return bytes.length;
}

/** Null for a JPEG that must be drawn again, such as one in CMYK or without its end. */
export function readJpeg(bytes: Uint8Array): EmbeddableImage | null {
  const view = dataViewOf(bytes);
  const kept = [bytes.subarray(0, 2)];
  const profile: Uint8Array[] = [];
  let frame: DataView | undefined;
  let orientation: number | undefined;

  let at = 2;
  while (bytes[at + 1] !== END) {
    const kind = bytes[at + 1] as number;
    if (bytes[at] !== MARKER || at + 4 > bytes.length) return null;
    if (kind === MARKER) {
      at += 1;
      continue;
    }
    const body = bytes.subarray(at + 4, at + 2 + view.getUint16(at + 2));
    const end = kind === SCAN ? endOfScan(bytes, at + 4 + body.length) : at + 4 + body.length;
    if (kind < FIRST_NOTE || kind === ADOBE) kept.push(bytes.subarray(at, end));
    if (FRAMES.includes(kind) && body.length >= 6) frame = dataViewOf(body);
    if (kind === EXIF && hasAt(body, 0, 'Exif\0')) orientation ??= orientationIn(body.subarray(6));
    if (kind === PROFILE && hasAt(body, 0, 'ICC_PROFILE\0')) profile.push(body.subarray(14));
    at = end;
  }
  // Phones append more after the end, such as a short film with its own location.
  kept.push(bytes.subarray(at, at + 2));

  if (!frame) return null;
  const [bits, channels] = [frame.getUint8(0), frame.getUint8(5)];
  const [height, width] = [frame.getUint16(1), frame.getUint16(3)];
  if (bits !== 8 || width * height === 0 || (channels !== 1 && channels !== 3)) return null;
  return {
    width,
    height,
    orientation: orientation ?? 1,
    async embed(context) {
      const hasProfile = profile[0] && hasAt(profile[0], 16, channels === 1 ? 'GRAY' : 'RGB ');
      const ColorSpace = hasProfile
        ? ['ICCBased', context.register(context.stream(concatBytes(profile), { N: channels }))]
        : deviceColors(channels);
      const entries = { ...imageEntries(width, height, bits), Filter: 'DCTDecode', ColorSpace };
      return context.register(context.stream(concatBytes(kept), entries));
    },
  };
}
