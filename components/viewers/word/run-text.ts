import { runAppearance } from '@/components/viewers/run-appearance';
import { inkOn } from '@/lib/formats/word/colors';
import type { ParagraphLayout, Run } from '@/lib/formats/word/model';

/** A title that fills a page's width would not fit one word on a phone, so sizes past this grow less. */
const LARGE_TEXT_PT = 18;

export const shownSize = (sizePt: number) => Math.min(sizePt, LARGE_TEXT_PT + (sizePt - LARGE_TEXT_PT) * 0.4);

/** Tab stops are places on a page's line. Here a tab is a gap, or a short stretch of its leader. */
function tabText({ tabs }: ParagraphLayout): string {
  const leader = tabs.find((stop) => stop.leader)?.leader;
  return leader ? ` ${leader.repeat(leader === '_' ? 10 : 3)} ` : '\u2003';
}

/** `pieces` are the run's words and its tabs. Words keep their length, and `from` is where they start in the run. */
export function shownRun({ text, style }: Run, layout: ParagraphLayout, scale: number, shading?: string) {
  const appearance = runAppearance(text.replace(/\t/g, ' '), {
    ...style,
    size: shownSize(style.sizePt) * scale,
  });
  const gap = style.underline ? '\u2003'.repeat(4) : tabText(layout);
  const pieces = Array.from(text.matchAll(/\t+|[^\t]+/g), ({ 0: piece, index }) =>
    piece[0] === '\t'
      ? { text: gap, from: undefined }
      : { text: appearance.text.slice(index, index + piece.length), from: index },
  );
  return {
    pieces,
    style: { ...appearance.style, color: inkOn(style, shading), backgroundColor: style.highlight },
  };
}
