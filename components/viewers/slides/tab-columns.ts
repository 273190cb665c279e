import { textWidth } from '@/lib/formats/drawingml/text-width';
import type { Paragraph } from '@/lib/formats/slides/model';
import { paragraphText } from '@/lib/formats/slides/plain-text';
import { familyOf } from '@/lib/formats/typography/font-family';

import { drawnSize } from './run-style';

/** The text between two tabs, by its offsets in the paragraph. */
export interface TabColumn {
  start: number;
  end: number;
  /** Up to the next tab stop. Undefined for the last of its line. */
  width?: number;
}

/** `textWidth` errs on the wide side, which would skip a stop that the text just fits before. */
const ESTIMATE_TO_USUAL = 0.9;
const LONGEST_TABBED_TEXT = 2000;

function widthBetween({ runs }: Paragraph, start: number, end: number, shrink: number): number {
  let [width, offset] = [0, 0];
  for (const run of runs) {
    const text = run.text.slice(Math.max(0, start - offset), Math.max(0, end - offset));
    width += textWidth(text, drawnSize(run, shrink), { family: familyOf(run.font), bold: run.bold });
    offset += run.text.length;
  }
  return width * ESTIMATE_TO_USUAL;
}

/**
 * Text views have no tab stops, so each line of a paragraph with tabs becomes a row of columns. The text
 * starts at `left`. Null if it has no tabs, or a line would not fit in `room` and has to wrap.
 */
export function tabColumns(
  paragraph: Paragraph,
  left: number,
  room: number,
  shrink: number,
): TabColumn[][] | null {
  const text = paragraphText(paragraph);
  const { align, isRightToLeft, indent, tabStops, tabInterval } = paragraph;
  const startsAtLeft = !isRightToLeft && (align === 'left' || align === 'justify');
  if (!startsAtLeft || !text.includes('\t') || text.length > LONGEST_TABBED_TEXT) return null;
  // A hanging indent is a stop too.
  const stops = [indent, ...tabStops].sort((a, b) => a - b);
  const lines: TabColumn[][] = [];
  let start = 0;
  for (const line of text.split('\n')) {
    let x = left;
    const columns = line.split('\t').map(({ length }, index, all): TabColumn => {
      const [from, column] = [x, { start, end: start + length }];
      const reach = x + widthBetween(paragraph, column.start, column.end, shrink);
      start = column.end + 1;
      x = reach;
      if (index === all.length - 1) return column;
      x = stops.find((stop) => stop > reach) ?? (Math.floor(reach / tabInterval) + 1) * tabInterval;
      return { ...column, width: x - from };
    });
    if (x > room) return null;
    lines.push(columns);
  }
  return lines;
}
