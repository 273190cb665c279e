import { PDFContext, type PDFRef } from 'pdf-lib';

import { MAX_IMAGE_EDGE } from '@/constants/tool-limits';
import { pictureFrom } from '@/lib/formats/pictures/picture';
import { parsing } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { FileWriter } from '../file/write-file';
import type { EmbeddableImage } from './image';
import { readJpeg } from './jpeg';
import { placeImage, type ImageLayout } from './layout';
import { readPng } from './png';
import { changesImage, type ImageEdit, type ImageTools } from './redraw';

function embeddable(bytes: Uint8Array): EmbeddableImage | null {
  const type = pictureFrom(bytes)?.mimeType;
  return type === 'image/jpeg' ? readJpeg(bytes) : type === 'image/png' ? readPng(bytes) : null;
}

/** A picture is drawn again only if it must be, since that takes time and, for a JPEG, quality. */
async function embeddableFrom(path: string, edit: ImageEdit, images: ImageTools, pacer: Pacer) {
  const bytes = await images.read(path);
  const image = embeddable(bytes);
  const isBetterAsJpeg = await image?.isBetterAsJpeg?.(pacer);
  const fits = image && Math.max(image.width, image.height) <= MAX_IMAGE_EDGE;
  if (fits && !isBetterAsJpeg && !changesImage(edit)) return image;

  // JPEG would turn what is transparent black. An unknown kind, such as HEIC, is taken for a photo.
  const isPhoto = (pictureFrom(bytes)?.mimeType ?? 'image/jpeg') === 'image/jpeg';
  const redrawn = embeddable(await images.redraw(path, isPhoto || isBetterAsJpeg ? 'jpg' : 'png', edit));
  if (!redrawn) throw new Error('The picture could not be drawn again');
  return redrawn;
}

/** A PDF with one picture on each page. Its bytes come piece by piece, so no picture stays in memory. */
export class ImagePages {
  private readonly context = PDFContext.create();
  private readonly pageTree = this.context.nextRef();
  private readonly pages: PDFRef[] = [];
  private readonly writer: FileWriter;

  constructor(
    private readonly layout: ImageLayout,
    private readonly images: ImageTools,
    private readonly pacer: Pacer,
  ) {
    this.writer = new FileWriter(this.context, null, { pacer });
  }

  /** Several pictures can be prepared at once. */
  prepare(path: string, edit: ImageEdit): Promise<EmbeddableImage> {
    return parsing(() => embeddableFrom(path, edit, this.images, this.pacer));
  }

  add(image: EmbeddableImage): Promise<Uint8Array> {
    const { context } = this;
    return parsing(async () => {
      const { page, matrix } = placeImage(image, this.layout);
      const Picture = await image.embed(context, this.pacer);
      const drawing = `${matrix.map((value) => value.toFixed(3)).join(' ')} cm /Picture Do`;
      const entries = {
        Type: 'Page',
        Parent: this.pageTree,
        MediaBox: [0, 0, ...page.map((length) => Number(length.toFixed(2)))],
        Resources: { XObject: { Picture } },
        Contents: context.register(context.stream(drawing)),
      };
      this.pages.push(context.register(context.obj(entries)));
      return this.writer.release(Picture);
    });
  }

  finish(): Promise<Uint8Array> {
    const { context, pages, pageTree } = this;
    context.assign(pageTree, context.obj({ Type: 'Pages', Kids: pages, Count: pages.length }));
    context.trailerInfo.Root = context.register(context.obj({ Type: 'Catalog', Pages: pageTree }));
    return this.writer.finish();
  }
}
