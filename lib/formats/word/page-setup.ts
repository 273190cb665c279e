import { clamp } from '@/lib/utils/clamp';

import { A4_PAGE, type PageSetup, type HeaderFooter } from './model';

export type PageFormat = Partial<Record<'width' | 'height' | keyof PageSetup['marginsPt'], number>>;

/** Clamps a file's paper size and margins so that there is room for text. */
export function pageSetup(format: PageFormat): PageSetup {
  const widthPt = clamp(format.width || A4_PAGE.widthPt, 144, 3168);
  const heightPt = clamp(format.height || A4_PAGE.heightPt, 144, 3168);
  // A negative margin is a fixed one, which does not grow for a tall header.
  const margin = (side: keyof PageSetup['marginsPt'], extent: number) =>
    Math.min(Math.abs(format[side] ?? A4_PAGE.marginsPt[side]), extent / 3);
  return {
    widthPt,
    heightPt,
    marginsPt: {
      left: margin('left', widthPt),
      right: margin('right', widthPt),
      top: margin('top', heightPt),
      bottom: margin('bottom', heightPt),
    },
  };
}

/** A file keeps headers for first and even pages even while they are switched off. */
export const variantsInUse = (
  all: HeaderFooter,
  hasTitlePage: boolean,
  hasEvenPages: boolean,
): HeaderFooter => ({
  default: all.default,
  first: hasTitlePage ? (all.first ?? []) : undefined,
  even: hasEvenPages ? (all.even ?? []) : undefined,
});
