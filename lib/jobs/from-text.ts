import { memorySource } from '@/lib/files/file-system';
import { nameOf } from '@/lib/files/paths';
import { formatToOpen } from '@/lib/formats/detect';
import { FORMATS } from '@/lib/formats/format';
import { readWord } from '@/lib/formats/word/read-word';
import { textToPdf } from '@/lib/pdf/typeset/text-to-pdf';
import { wordToPdf } from '@/lib/pdf/typeset/word-to-pdf';
import { CannotOpenError } from '@/lib/utils/errors';
import { progressRange } from '@/lib/utils/progress';

import { checkInputSize, naming, stemFor } from './inputs';
import type { Maker } from './tools';

export const create: Maker<'create'> = async ({ options }, outputs, { fonts }, work) => {
  await outputs.add(
    { stem: 'New document', extension: 'pdf' },
    await textToPdf(options.text, { allowsMissing: options.convertAnyway, onNote: work.onNote }, fonts, work),
  );
};

export const convertWord: Maker<'word2pdf'> = async (
  { inputs, options },
  outputs,
  { files, fonts },
  work,
) => {
  const { path } = inputs[0]!;
  await checkInputSize(files, inputs);
  const bytes = await naming(path, async () => {
    const content = await files.readAll(path, progressRange(work, 0, 0.1));
    const format = await formatToOpen(memorySource(content), nameOf(path));
    if (FORMATS[format].category !== 'word') throw new CannotOpenError('It is not a Word document.');
    return wordToPdf(
      await readWord(content, format, progressRange(work, 0.1, 0.3)),
      fonts,
      progressRange(work, 0.3, 1),
      { allowsMissing: options.convertAnyway, onNote: work.onNote },
    );
  });
  await outputs.add({ stem: stemFor(path), extension: 'pdf' }, bytes);
};
