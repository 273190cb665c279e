import { MAX_INPUT_MEGABYTES } from '@/constants/tool-limits';
import { memorySource } from '@/lib/files/file-system';
import { dynamicForm } from '@/lib/pdf/dynamic-form-error';
import { imageBytes, largestScale, type RenderablePdf } from '@/lib/pdf/engine/engine';
import { withDensity } from '@/lib/pdf/images/density';
import { savePdf } from '@/lib/pdf/open';
import { chosenPages } from '@/lib/pdf/ranges';
import { parsing } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';
import { progressRange, raceCancellation } from '@/lib/utils/progress';

import { exceedsInputLimit, naming, stemFor } from './inputs';
import type { JobInput, JobOptions } from './job';
import { openPdfInput } from './pdf-inputs';
import type { JobTools, Maker } from './tools';

const POINTS_PER_INCH = 72;

/** The caller closes the result. Refuses a form whose pages hold only a notice. */
export async function forExport(opening: Promise<RenderablePdf>, work: Work) {
  try {
    const pdf = await raceCancellation(opening, work);
    if ((await raceCancellation(pdf.properties(), work)).isDynamicForm) throw dynamicForm();
    return pdf;
  } catch (error) {
    opening.then(
      (pdf) => pdf.close(),
      () => undefined,
    );
    throw error;
  }
}

/** pdf.js draws a blank for what a page has lost, so our own reader checks the pages first. */
async function openChecked(tools: JobTools, input: JobInput, ranges: string | undefined, work: Work) {
  const { path, password } = input;
  const checked = await openPdfInput(tools.files, input, work);
  const pageCount = checked.pages.length;
  await checked.checkPages(chosenPages(ranges, pageCount), work);

  const { document, isRecovered } = checked;
  if (!isRecovered) {
    const pdf = await forExport(tools.openForRendering(path, password), work);
    if (pdf.pageCount === pageCount) return pdf;
    pdf.close();
  }
  // pdf.js would repair the file in its own way, so it gets the pages that were checked.
  const repaired = await parsing(() => savePdf({ document, protection: null }, { pacer: work.pacer }));
  return forExport(tools.openSourceForRendering(memorySource(repaired)), work);
}

async function drawPage(pdf: RenderablePdf, page: number, { format, dpi: wanted }: JobOptions<'pdf2img'>) {
  const largest = Math.floor(largestScale(await pdf.geometry(page)) * POINTS_PER_INCH);
  const dpi = Math.min(wanted, largest);
  const image = await pdf.render(page, { scale: dpi / POINTS_PER_INCH, format });
  return { bytes: withDensity(imageBytes(image), format, dpi), dpi };
}

function loweredNote(lowered: { page: number; dpi: number }[], wanted: number): string {
  const dpis = lowered.map(({ dpi }) => dpi);
  const [least, most] = [Math.min(...dpis), Math.max(...dpis)];
  const resolution = least === most ? `${least} dpi` : `${least} to ${most} dpi`;
  return lowered.length === 1
    ? `Page ${lowered[0]!.page} is too large for ${wanted} dpi, and has ${resolution}.`
    : `${lowered.length} pages are too large for ${wanted} dpi, and have ${resolution}.`;
}

export const pdfToImages: Maker<'pdf2img'> = async ({ inputs, options }, outputs, tools, work) => {
  const input = inputs[0]!;
  const { path, password } = input;
  const isChecked = !(await exceedsInputLimit(tools.files, inputs));
  if (!isChecked)
    work.onNote?.(`A PDF over ${MAX_INPUT_MEGABYTES} MB is not checked for damage. Look through the images.`);

  await naming(path, async () => {
    const pdf = await (isChecked
      ? openChecked(tools, input, options.pages, progressRange(work, 0, 0.05))
      : forExport(tools.openForRendering(path, password), work));
    try {
      const pages = chosenPages(options.pages, pdf.pageCount);
      const lowered = [];
      for (const [index, page] of pages.entries()) {
        work.pacer.resetTimer();
        const { bytes, dpi } = await raceCancellation(drawPage(pdf, page, options), work);
        if (dpi < options.dpi) lowered.push({ page, dpi });
        await outputs.add({ stem: stemFor(path), suffix: `_${page}`, extension: options.format }, bytes);
        progressRange(work, 0.05, 1).onProgress?.((index + 1) / pages.length);
      }
      if (lowered.length > 0) work.onNote?.(loweredNote(lowered, options.dpi));
    } finally {
      pdf.close();
    }
  });
};
