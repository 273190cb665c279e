import type { Work } from '@/lib/utils/pacer';
import { progressRange } from '@/lib/utils/progress';

import type { OpenPdf } from './open';
import { Assembly } from './pages/assembly';
import { Source } from './pages/source';
import type { PageRange } from './ranges';

/** Gives a function that makes a PDF of one range, as often as needed, from the one parsed source. */
export function splitterFor(pdf: OpenPdf) {
  const source = new Source(pdf);
  return async ({ first, last }: PageRange, work: Work): Promise<Uint8Array> => {
    const pages = source.pages.slice(first - 1, last);
    await pdf.checkPages(
      pages.map(({ index }) => index + 1),
      work,
    );
    const assembly = new Assembly();
    await assembly.add(source, pages, progressRange(work, 0, 0.5));
    return assembly.write(pdf.protection, progressRange(work, 0.5, 1));
  };
}
