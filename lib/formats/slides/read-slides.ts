import { KEPT_SLIDES, MAX_SLIDES } from '@/constants/slides-limits';
import { CannotOpenError, damagedFile, parsing, UserError } from '@/lib/errors';
import type { Format } from '@/lib/formats/format';

import type { Deck, Slide } from './model';
import { readPpt } from './ppt/read-ppt';
import { readPptx } from './pptx/read-pptx';

/** Opens a PPTX or PPT file. Its slides are read one at a time, as they are asked for. */
export function readSlides(bytes: Uint8Array, format: Format): Promise<Deck> {
  return parsing(() => {
    const deck = (format === 'ppt' ? readPpt : readPptx)(bytes);
    if (deck.slideCount > MAX_SLIDES) throw new CannotOpenError(`It has over ${MAX_SLIDES} slides.`);
    const recent = new Map<number, Slide>();
    return {
      ...deck,
      slide(index) {
        try {
          if (!recent.has(index)) recent.set(index, deck.slide(index));
        } catch (error) {
          throw error instanceof UserError ? error : damagedFile(error);
        }
        if (recent.size > KEPT_SLIDES) recent.delete(recent.keys().next().value!);
        return recent.get(index)!;
      },
    };
  });
}
