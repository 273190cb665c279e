import type { EmbeddableImage } from '@/lib/pdf/images/image';
import { ImagePages } from '@/lib/pdf/images/image-pages';
import { NO_EDIT } from '@/lib/pdf/images/redraw';
import { raceCancellation } from '@/lib/utils/progress';

import { naming } from './inputs';
import type { Maker } from './tools';

/** The phone's own date, as in "2027-01-06". */
function today(): string {
  const now = new Date();
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export const imagesToPdf: Maker<'img2pdf' | 'scan'> = async (request, outputs, tools, work) => {
  const { kind, inputs, options } = request;
  const edits = 'edits' in options ? options.edits : [];
  const pages = new ImagePages(options, tools.images, work.pacer);
  const stem = `${kind === 'scan' ? 'Scan' : 'Images'} ${today()}`;
  await outputs.add({ stem, extension: 'pdf' }, new Uint8Array());
  const prepared: Promise<EmbeddableImage>[] = [];
  let next = 0;
  for (const [index, { path }] of inputs.entries()) {
    await work.pacer.yieldIfDue();
    for (; next < inputs.length && prepared.length < (tools.images.concurrency ?? 1); next += 1) {
      const preparing = pages.prepare(inputs[next]!.path, edits[next] ?? NO_EDIT);
      // A failure is thrown when its turn comes, which it may never do.
      preparing.catch(() => undefined);
      prepared.push(preparing);
    }
    const piece = await naming(path, async () => pages.add(await raceCancellation(prepared.shift()!, work)));
    await outputs.append(piece);
    work.onProgress?.((index + 1) / inputs.length);
  }
  await outputs.append(await pages.finish());
};
