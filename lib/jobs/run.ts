import { progressRange } from '@/lib/utils/progress';

import { imagesToPdf } from './from-images';
import { merge, split } from './from-pdfs';
import { create, convertWord } from './from-text';
import { checkInputCount, type JobKind, type JobRequest, type JobWork } from './job';
import { Outputs } from './outputs';
import { pdfToImages } from './to-images';
import type { JobTools, Maker } from './tools';

const MAKERS: { [Kind in JobKind]: Maker<Kind> } = {
  create,
  merge,
  split,
  img2pdf: imagesToPdf,
  scan: imagesToPdf,
  pdf2img: pdfToImages,
  word2pdf: convertWord,
};

/** Makes the job's files in `folder` and gives their paths. If it throws, it has left none. */
export async function runJob<Kind extends JobKind>(
  request: JobRequest<Kind>,
  folder: string,
  tools: JobTools,
  work: JobWork,
): Promise<string[]> {
  checkInputCount(request.kind, request.inputs.length);
  const outputs = new Outputs(tools.files, folder);
  try {
    await MAKERS[request.kind](request, outputs, tools, {
      ...progressRange(work, 0, 0.9),
      onNote: work.onNote,
    });
    return await outputs.publish(progressRange(work, 0.9, 1));
  } catch (error) {
    await outputs.discard();
    throw error;
  }
}
