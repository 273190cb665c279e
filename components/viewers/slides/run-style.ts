import type { TextStyle } from 'react-native';

import { runAppearance } from '@/components/viewers/run-appearance';
import type { Run } from '@/lib/formats/slides/model';
import { familyOf } from '@/lib/formats/typography/font-family';

/**
 * A phone has none of a deck's fonts. Type is scaled by how wide the deck's font runs beside the phone's,
 * so that lines break where their author saw them break.
 */
const WIDTHS: [RegExp, number][] = [
  [/narrow|condensed|impact|bebas|oswald/i, 0.82],
  [/times|garamond|perpetua/i, 0.85],
  [/calibri|carlito|gill sans|tw cen|corbel|candara|consolas/i, 0.91],
  [/cambria|georgia|palatino|antiqua|constantia/i, 0.92],
];

export const drawnSize = (run: Run, shrink: number) =>
  run.size * shrink * (WIDTHS.find(([names]) => names.test(run.font))?.[1] ?? 1);

export function drawnRun(run: Run, shrink: number): { text: string; style: TextStyle } {
  // Outside a row of columns, a tab is one wide space.
  const { text, style } = runAppearance(run.text.replace(/\t/g, '\u2003'), {
    ...run,
    family: familyOf(run.font),
    size: drawnSize(run, shrink),
    script: run.shift,
  });
  return {
    text,
    style: {
      ...style,
      color: run.color,
      backgroundColor: run.highlight ?? undefined,
      textTransform: run.capitals ? 'uppercase' : 'none',
    },
  };
}
