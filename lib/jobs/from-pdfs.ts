import { imageBytes } from '@/lib/pdf/engine/engine';
import { mergePdfs } from '@/lib/pdf/merge';
import { openPdf } from '@/lib/pdf/open';
import { chosenPages, parseRanges, rangeText } from '@/lib/pdf/ranges';
import { splitterFor } from '@/lib/pdf/split';
import type { Work } from '@/lib/utils/pacer';
import { progressRange, progressStep, raceCancellation } from '@/lib/utils/progress';

import { checkInputSize, naming, stemFor } from './inputs';
import type { JobInput } from './job';
import type { JobTools, Maker } from './tools';

const POINTS_PER_INCH = 72;

function openInput({ path, password }: JobInput, { files }: JobTools, work: Work) {
  return naming(path, async () => openPdf(await files.readAll(path), work, password));
}

export const merge: Maker<'merge'> = async ({ inputs }, outputs, tools, work) => {
  await checkInputSize(tools.files, inputs);
  const openers = inputs.map((input) => (turn: Work) => openInput(input, tools, turn));
  const bytes = await mergePdfs(openers, work);
  await outputs.add({ stem: stemFor(inputs[0]!.path), suffix: '_merged', extension: 'pdf' }, bytes);
};

/** One file for each range. */
export const split: Maker<'split'> = async ({ inputs, options }, outputs, tools, work) => {
  const input = inputs[0]!;
  await checkInputSize(tools.files, inputs);
  const opened = await openInput(input, tools, progressRange(work, 0, 0.3));
  const pageCount = opened.document.getPageCount();
  const ranges =
    options.ranges === undefined
      ? chosenPages(undefined, pageCount).map((page) => ({ first: page, last: page }))
      : parseRanges(options.ranges, pageCount);

  const partOf = splitterFor(opened);
  for (const [index, range] of ranges.entries()) {
    const turn = progressStep(progressRange(work, 0.3, 1), index, ranges.length);
    const name = { stem: stemFor(input.path), suffix: `_${rangeText(range)}`, extension: 'pdf' };
    await outputs.add(name, await partOf(range, turn));
    turn.onProgress?.(1);
    await work.pacer.yieldIfDue();
  }
};

export const pdfToImages: Maker<'pdf2img'> = async ({ inputs, options }, outputs, tools, work) => {
  const { path, password } = inputs[0]!;
  const { format, dpi } = options;
  const pdf = await naming(path, () => tools.openForRendering(path, password));
  try {
    const pages = chosenPages(options.pages, pdf.pageCount);
    for (const [index, page] of pages.entries()) {
      const drawing = naming(path, () => pdf.render(page, { scale: dpi / POINTS_PER_INCH, format }));
      const image = await raceCancellation(drawing, work);
      await outputs.add({ stem: stemFor(path), suffix: `_${page}`, extension: format }, imageBytes(image));
      work.onProgress?.((index + 1) / pages.length);
    }
  } finally {
    pdf.close();
  }
};
