import { clamp } from '@/lib/utils/clamp';

import type { PagePosition } from './types';

/** The page that is most in sight. Of several that are wholly in sight, the first, or at the end the last. */
function mostVisible(scroller: HTMLElement, sheets: HTMLElement[]): number {
  const { scrollTop, scrollHeight, clientHeight } = scroller;
  const isAtEnd = scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1;
  let [best, bestShare] = [0, -Infinity];
  for (const [index, { offsetTop, offsetHeight }] of sheets.entries()) {
    if (offsetTop >= scrollTop + clientHeight) break;
    const seen =
      Math.min(offsetTop + offsetHeight, scrollTop + clientHeight) - Math.max(offsetTop, scrollTop);
    const share = seen / Math.min(offsetHeight, clientHeight);
    if (share > bestShare || (share === bestShare && isAtEnd)) [best, bestShare] = [index, share];
  }
  return best;
}

/** Knows the current page of a column of pages, and holds it still while pages change their size. */
export function createScrollAnchor(
  scroller: HTMLElement,
  column: HTMLElement,
  onPosition: (position: PagePosition) => void,
) {
  const sheets = Array.from(column.children) as HTMLElement[];
  let [index, fraction] = [0, 0];
  let known = { scrollTop: 0, height: 0 };

  const remember = () => (known = { scrollTop: scroller.scrollTop, height: column.offsetHeight });
  const report = () => onPosition({ page: index + 1, fraction: clamp(fraction, 0, 1) });

  /** After a change of layout. */
  function restore() {
    scroller.scrollTop = sheets[index]!.offsetTop + fraction * sheets[index]!.offsetHeight;
    remember();
  }

  /** Takes the position that is on screen. */
  function adopt() {
    index = mostVisible(scroller, sheets);
    fraction = (scroller.scrollTop - sheets[index]!.offsetTop) / sheets[index]!.offsetHeight;
    remember();
    report();
  }

  return {
    restore,
    adopt,
    /** After a scroll, which may be the user's, the layout's or this anchor's own. */
    follow() {
      if (column.offsetHeight !== known.height) restore();
      else if (scroller.scrollTop !== known.scrollTop) adopt();
    },
    goTo(position: PagePosition) {
      index = clamp(position.page, 1, sheets.length) - 1;
      fraction = position.fraction ?? 0;
      restore();
      report();
    },
  };
}

export type ScrollAnchor = ReturnType<typeof createScrollAnchor>;
