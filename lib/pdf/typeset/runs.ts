import { formatNumber } from '@/lib/formats/typography/list-numbering';
import type { Figure, Paragraph, Run, TextStyle } from '@/lib/formats/word/model';

import type { TextRun } from '../text/atom';
import type { LayoutContext } from './fragment';

const SCRIPT_SCALE = 0.65;
/** Ordinary letters and digits in a style, as equations store them. */
const MATH_LETTERS = /\ud835[\udc00-\udfff]/g;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const FIGURE_STYLE = { sizePt: 1 } as TextStyle;

/** For a figure, `size` is its height. */
export interface StyledRun extends TextRun {
  style: TextStyle;
  link?: string;
  figure?: Figure;
}

export const shownText = ({ text }: Run) => text.replace(MATH_LETTERS, (letter) => letter.normalize('NFKC'));

export const isBullet = (marker: Run) => !LETTER_OR_DIGIT.test(marker.text);

/** Bullets all mean the same, so a rare one is not worth reading another font for. */
function markerRun(marker: Run, { text }: LayoutContext): Run {
  const isRare = isBullet(marker) && !text.fontFor(marker.style).canDraw(marker.text);
  return { ...marker, text: `${isRare ? '•' : marker.text}\t` };
}

function textOf(run: Run, { pageNumbers }: LayoutContext): string {
  if (!run.field || !pageNumbers) return shownText(run);
  const format = run.fieldFormat ?? (run.field === 'page' ? pageNumbers.format : undefined);
  return formatNumber(pageNumbers[run.field], format ?? 'decimal');
}

export function runsOf({ marker, inlines }: Paragraph, context: LayoutContext): StyledRun[] {
  const runs: StyledRun[] = [];
  for (const inline of marker ? [markerRun(marker, context), ...inlines] : inlines) {
    if (inline.kind === 'figure') {
      const objectWidth = Math.min(inline.widthPt, context.width);
      const size = (inline.heightPt * objectWidth) / inline.widthPt;
      const font = context.text.fontFor({});
      runs.push({ text: '', font, size, objectWidth, style: FIGURE_STYLE, figure: inline });
      continue;
    }
    const { style, link } = inline;
    const text = textOf(inline, context);
    const last = runs[runs.length - 1];
    // Word splits runs in the middle of words, which must be shaped whole.
    if (last?.style === style && last.link === link) last.text += text;
    else {
      const size = style.sizePt * (style.script ? SCRIPT_SCALE : 1) * (context.textScale ?? 1);
      runs.push({ text, font: context.text.fontFor(style), size, style, link });
    }
  }
  return runs;
}
