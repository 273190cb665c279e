import { zlibSync } from 'fflate';
import { GifReader } from 'omggif';

import { deviceColors, type EmbeddableImage, imageEntries } from './image';

/** A GIF is decoded in one go, so one larger than a screenshot would freeze the screen. */
const MOST_PIXELS = 4_000_000;

/** Its first frame. */
export function readGif(bytes: Uint8Array): EmbeddableImage | null {
  const reader = new GifReader(bytes);
  const { width, height } = reader;
  const frame = reader.frameInfo(0);
  if (width * height === 0 || Math.max(width * height, frame.width * frame.height) > MOST_PIXELS) return null;
  return {
    width,
    height,
    orientation: 1,
    async embed(context, pacer) {
      const pixels = new Uint8Array(width * height * 4);
      const [color, alpha] = [new Uint8Array(width * height * 3), new Uint8Array(width * height)];
      reader.decodeAndBlitFrameRGBA(0, pixels);
      await pacer.yieldIfDue();
      for (let pixel = 0; pixel < alpha.length; pixel++) {
        for (let channel = 0; channel < 3; channel++)
          color[pixel * 3 + channel] = pixels[pixel * 4 + channel]!;
        alpha[pixel] = pixels[pixel * 4 + 3]!;
      }
      await pacer.yieldIfDue();
      const put = (samples: Uint8Array, channels: number, more = {}) => {
        const entries = {
          ...imageEntries(width, height, 8),
          Filter: 'FlateDecode',
          ColorSpace: deviceColors(channels),
        };
        return context.register(context.stream(zlibSync(samples, { level: 1 }), { ...entries, ...more }));
      };
      return put(color, 3, { SMask: put(alpha, 1) });
    },
  };
}
