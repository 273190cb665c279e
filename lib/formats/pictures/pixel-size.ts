import type { Picture } from '@/lib/formats/pictures/picture';
import { dataViewOf } from '@/lib/utils/bytes';

type PixelSize = [width: number, height: number];

function jpegSize(view: DataView): PixelSize | undefined {
  for (let at = 2; at + 9 <= view.byteLength; at += 2 + view.getUint16(at + 2)) {
    const marker = view.getUint16(at);
    const isFrame = marker >= 0xffc0 && marker <= 0xffc3;
    if (isFrame) return [view.getUint16(at + 7), view.getUint16(at + 5)];
  }
  return undefined;
}

/** From the header, for a document that states no size of its own. */
export function pixelSize({ mimeType, bytes }: Picture): PixelSize | undefined {
  if (bytes.length < 26) return undefined;
  const view = dataViewOf(bytes);
  if (mimeType === 'image/png') return [view.getUint32(16), view.getUint32(20)];
  if (mimeType === 'image/gif') return [view.getUint16(6, true), view.getUint16(8, true)];
  if (mimeType === 'image/bmp') return [view.getInt32(18, true), Math.abs(view.getInt32(22, true))];
  return mimeType === 'image/jpeg' ? jpegSize(view) : undefined;
}
