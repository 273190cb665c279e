// After ImageManipulatorModule.kt and its transformers in expo-image-manipulator 55. Poppler draws the pixels.
import { execFileSync } from 'node:child_process';

import { degrees, PDFDocument } from 'pdf-lib';

import { fromFileUri } from '@/lib/files/paths';

import * as disk from '../disk';
import { cachedImage, cameraAndGallery, measure } from '../pictures';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

interface Size {
  width: number;
  height: number;
}
type Area = Size & { originX: number; originY: number };
/** The part `area` of the file's picture, once turned, at some size. */
type Bitmap = Size & { file: Uint8Array; turn: number; area: Area };

class Held {
  constructor() {
    cameraAndGallery().heldObjects += 1;
  }

  release() {
    cameraAndGallery().heldObjects -= 1;
  }
}

async function draw({ file, turn, area, width, height }: Bitmap, format: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const base64 = Buffer.from(file).toString('base64');
  const image = await (file[0] === 0xff ? pdf.embedJpg(base64) : pdf.embedPng(base64));
  const page = pdf.addPage([image.width, image.height]);
  page.drawImage(image);
  page.setRotation(degrees(turn));
  const scale = Math.max(width, height) / Math.max(area.width, area.height);
  const [x, y] = [area.originX, area.originY].map((origin) => Math.round(origin * scale));
  const options = ['-r', 72 * scale, '-x', x, '-y', y, '-W', width, '-H', height, `-${format}`, '-'];
  return execFileSync('pdftoppm', options.map(String), { input: await pdf.save(), maxBuffer: Infinity });
}

const whole = ({ width, height }: Size) => ({
  width,
  height,
  area: { originX: 0, originY: 0, width, height },
});

/** Supports the order in which the app calls it: rotate, crop, resize. Failures come out when it renders. */
class Context extends Held {
  private task: Promise<Bitmap>;

  constructor(uri: string) {
    super();
    this.task = Promise.resolve().then(() => {
      const file = disk.read(fromFileUri(uri));
      const size = measure(file);
      if (size.width === 0) throw new Error(`Could not load the image: ${uri}`);
      return { file, turn: size.degrees, ...whole(size) };
    });
  }

  private changed(change: (bitmap: Bitmap) => Partial<Bitmap>): this {
    this.task = this.task.then((bitmap) => ({ ...bitmap, ...change(bitmap) }));
    return this;
  }

  rotate(angle: number) {
    return this.changed(({ turn, width, height }) => ({
      turn: turn + angle,
      ...whole(angle % 180 === 0 ? { width, height } : { width: height, height: width }),
    }));
  }

  crop(area: Area) {
    return this.changed(({ width, height }) => {
      if (area.originX + area.width > width || area.originY + area.height > height)
        throw new Error('x + width must be <= bitmap.width()');
      return { area, width: area.width, height: area.height };
    });
  }

  resize(size: Size) {
    return this.changed(() => size);
  }

  async renderAsync() {
    const bitmap = await this.task;
    const saveAsync = async ({ format }: { format: string }) =>
      cachedImage('ImageManipulator', await draw(bitmap, format));
    return Object.assign(new Held(), { width: bitmap.width, height: bitmap.height, saveAsync });
  }
}

export const ImageManipulator = { manipulate: (uri: string) => new Context(uri) };
