import type { Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';

import type { OpenPdf } from './open';
import { Assembly } from './pages/assembly';
import { Source } from './pages/source';
import type { PageRange } from './ranges';

/** Gives a function that makes a PDF of one range, as often as needed, from the one parsed source. */
export function splitterFor({ document, protection }: OpenPdf) {
  const source = new Source(document);
  return async ({ first, last }: PageRange, work: Work): Promise<Uint8Array> => {
    const assembly = new Assembly();
    await assembly.add(source, source.pages.slice(first - 1, last), progressRange(work, 0, 0.5));
    return assembly.write(protection, progressRange(work, 0.5, 1));
  };
}
