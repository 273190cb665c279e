import { KEPT_SLIDES, MAX_SLIDES } from '@/constants/slides-limits';
import type { Format } from '@/lib/formats/format';
import { type OfficeFile, OfficePackage, packageOf } from '@/lib/formats/ooxml/package';
import { CannotOpenError, parsing } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';

import type { Deck, Slide } from './model';
import { readPpt } from './ppt/read-ppt';
import { readPptx } from './pptx/read-pptx';

/** Opens a PPTX or PPT file. Its slides are read one at a time, as they are asked for. */
export function readSlides(
  file: OfficeFile,
  format: Format,
  { pacer }: Work = { pacer: new Pacer() },
): Promise<Deck> {
  return parsing(async () => {
    const deck = await (file instanceof OfficePackage || format !== 'ppt'
      ? readPptx(packageOf(file), pacer)
      : readPpt(file, pacer));
    if (deck.slideCount > MAX_SLIDES) throw new CannotOpenError(`It has over ${MAX_SLIDES} slides.`);
    const recent = new Map<number, Promise<Slide>>();
    return {
      ...deck,
      slide(index, detail, slidePacer) {
        if (detail === 'words') return parsing(() => deck.slide(index, detail, slidePacer));
        const slide = recent.get(index) ?? parsing(() => deck.slide(index));
        recent.set(index, slide);
        if (recent.size > KEPT_SLIDES) recent.delete(recent.keys().next().value!);
        return slide;
      },
    };
  });
}
