import type { TextStyle } from 'react-native';

import type { Run } from '@/lib/formats/slides/model';
import { TextStyles } from '@/lib/formats/word/formatting';

const FAMILIES = { sans: 'sans-serif', serif: 'serif', mono: 'monospace' };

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
const SHIFTED_SIZE = 0.66;

/** React Native can't move text off the baseline, so the usual signs are swapped for raised or lowered ones. */
const PLAIN_SIGNS = '0123456789+-−=()n';
const SHIFTED_SIGNS = { super: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿ', sub: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙ' };

const fonts = new TextStyles();

function shifted({ text, shift }: Run): string | null {
  const signs =
    shift && [...text].map((sign) => (sign === ' ' ? sign : SHIFTED_SIGNS[shift][PLAIN_SIGNS.indexOf(sign)]));
  return signs?.every(Boolean) ? signs.join('') : null;
}

export function drawnRun(run: Run, shrink: number): { text: string; style: TextStyle } {
  const signs = shifted(run);
  const width = WIDTHS.find(([names]) => names.test(run.font))?.[1] ?? 1;
  return {
    // Text views have no tab stops, so a tab is one wide space.
    text: signs ?? run.text.replace(/\t/g, '\u2003'),
    style: {
      color: run.color,
      backgroundColor: run.highlight ?? undefined,
      fontFamily: FAMILIES[fonts.of({ font: run.font }).family],
      fontSize: run.size * shrink * width * (run.shift && signs === null ? SHIFTED_SIZE : 1),
      fontWeight: run.bold ? 'bold' : 'normal',
      fontStyle: run.italic ? 'italic' : 'normal',
      textTransform: run.capitals ? 'uppercase' : 'none',
      textDecorationLine: run.underline
        ? run.strike
          ? 'underline line-through'
          : 'underline'
        : run.strike
          ? 'line-through'
          : 'none',
    },
  };
}
