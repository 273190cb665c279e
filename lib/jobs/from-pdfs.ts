import { mergePdfs } from '@/lib/pdf/merge';
import { chosenPages, parseRanges, rangeText } from '@/lib/pdf/ranges';
import { splitterFor } from '@/lib/pdf/split';
import type { Work } from '@/lib/utils/pacer';
import { progressRange, progressStep } from '@/lib/utils/progress';

import { checkInputSize, stemFor } from './inputs';
import { openPdfInput } from './pdf-inputs';
import { protectionNotes, type ProtectedInput } from './protection-notes';
import type { Maker } from './tools';

export const merge: Maker<'merge'> = async ({ inputs }, outputs, { files }, work) => {
  await checkInputSize(files, inputs);
  const merged: ProtectedInput[] = [];
  const openers = inputs.map((input) => async (turn: Work) => {
    const pdf = await openPdfInput(files, input, turn);
    merged.push({ path: input.path, protection: pdf.protection });
    return pdf;
  });
  const bytes = await mergePdfs(openers, work);
  await outputs.add({ stem: stemFor(inputs[0]!.path), suffix: '_merged', extension: 'pdf' }, bytes);
  for (const note of protectionNotes(merged, 'after')) work.onNote?.(note);
};

/** One file for each range. */
export const split: Maker<'split'> = async ({ inputs, options }, outputs, { files }, work) => {
  const { path } = inputs[0]!;
  await checkInputSize(files, inputs);
  const pdf = await openPdfInput(files, inputs[0]!, progressRange(work, 0, 0.1));
  const pageCount = pdf.pages.length;
  const ranges =
    options.ranges === undefined
      ? chosenPages(undefined, pageCount).map((page) => ({ first: page, last: page }))
      : parseRanges(options.ranges, pageCount);

  const partOf = splitterFor(pdf);
  for (const [index, range] of ranges.entries()) {
    const turn = progressStep(progressRange(work, 0.1, 1), index, ranges.length);
    const name = { stem: stemFor(path), suffix: `_${rangeText(range)}`, extension: 'pdf' };
    await outputs.add(name, await partOf(range, turn));
    turn.onProgress?.(1);
    await work.pacer.yieldIfDue();
  }
  for (const note of protectionNotes([{ path, protection: pdf.protection }], 'after')) work.onNote?.(note);
};
