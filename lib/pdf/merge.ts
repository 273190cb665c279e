import { checkMergedPages } from '@/lib/jobs/job';
import type { Work } from '@/lib/utils/pacer';
import { progressRange, progressStep } from '@/lib/utils/progress';

import { checkAllPages, type OpenPdf, type Protection } from './open';
import { Assembly } from './pages/assembly';
import { Source } from './pages/source';

/** A merged file is protected like the first input that needs a password or, without one, the first that is restricted. */
export const governingProtection = <T extends Pick<Protection, 'needsPassword' | 'restrictions'>>(
  inputs: readonly T[],
) => inputs.find((input) => input.needsPassword) ?? inputs.find((input) => input.restrictions.length > 0);

/** Each input is opened when its turn comes. */
export async function mergePdfs(
  inputs: ((work: Work) => Promise<OpenPdf>)[],
  work: Work,
): Promise<Uint8Array> {
  const assembly = new Assembly();
  const protections: Protection[] = [];
  for (const [index, open] of inputs.entries()) {
    const turn = progressStep(progressRange(work, 0, 0.7), index, inputs.length);
    const opened = await open(progressRange(turn, 0, 0.7));
    const source = new Source(opened);
    checkMergedPages(assembly.pageCount + source.pages.length);
    await checkAllPages(opened, turn);
    if (opened.protection) protections.push(opened.protection);
    await assembly.add(source, source.pages, progressRange(turn, 0.7, 1));
  }
  const protection = governingProtection(protections) ?? protections[0] ?? null;
  return assembly.write(protection, progressRange(work, 0.7, 1));
}
