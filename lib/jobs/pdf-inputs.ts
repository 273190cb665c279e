import { isUnchanged, type FileSystem } from '@/lib/files/file-system';
import { openPdf, type OpenPdf } from '@/lib/pdf/open';
import { missingFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';

import { naming } from './inputs';
import type { JobInput } from './job';

/** Reads a file once, and gives a function that opens it with one password after another. */
export async function readPdfInput(files: FileSystem, path: string, work: Work) {
  const file = await files.stat(path);
  if (!file) throw missingFile();
  const bytes = await files.readAll(path, progressRange(work, 0, 0.8));
  return async (password?: string): Promise<NonNullable<JobInput['opened']>> => ({
    file,
    pdf: await openPdf(bytes, progressRange(work, 0.8, 1), password),
  });
}

/** Its failures name the file, and so do those of its `checkPages`. */
export function openPdfInput(files: FileSystem, input: JobInput, work: Work): Promise<OpenPdf> {
  const { path, password, opened } = input;
  return naming(path, async () => {
    const isCurrent = opened && isUnchanged(opened.file, await files.stat(path));
    const { pdf } = isCurrent ? opened : await (await readPdfInput(files, path, work))(password);
    return { ...pdf, checkPages: (pages, turn) => naming(path, () => pdf.checkPages(pages, turn)) };
  });
}
