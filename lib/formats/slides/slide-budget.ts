import { MAX_ON_SLIDE } from '@/constants/slides-limits';
import { CannotOpenError } from '@/lib/utils/errors';

type Kind = keyof typeof MAX_ON_SLIDE;

const NAMES: Record<Kind, string> = {
  shapes: 'shapes',
  cells: 'table cells',
  runs: 'pieces of text',
  points: 'points in its outlines',
};

/** Counts what one slide holds as it is read, and refuses the slide at the first thing too many. */
export class SlideBudget {
  private readonly left: Record<Kind, number> = { ...MAX_ON_SLIDE };

  spend(kind: Kind, count: number): void {
    this.left[kind] -= count;
    if (this.left[kind] < 0)
      throw new CannotOpenError(`A slide holds over ${MAX_ON_SLIDE[kind]} ${NAMES[kind]}.`);
  }
}
