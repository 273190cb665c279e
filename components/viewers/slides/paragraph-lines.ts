import { textWidth } from '@/lib/formats/drawingml/text-width';
import type { Paragraph, Run } from '@/lib/formats/slides/model';
import { singleLineHeight } from '@/lib/formats/slides/text-layout';
import { familyOf } from '@/lib/formats/typography/font-family';

import { drawnSize } from './run-style';

/** Part of a paragraph. `start` is its offset in the paragraph's text. */
export interface Stretch {
  start: number;
  /** Never empty. */
  runs: Run[];
}

/** `textWidth` errs on the wide side, which would skip a stop that the text just fits before. */
const ESTIMATE_TO_USUAL = 0.9;

/** Cuts a stretch at each `separator`, which is left out. */
function split({ start, runs }: Stretch, separator: string): Stretch[] {
  const parts: Stretch[] = [{ start, runs: [] }];
  let offset = start;
  for (const run of runs) {
    run.text.split(separator).forEach((text, index) => {
      if (index > 0) parts.push({ start: ++offset, runs: [] });
      parts.at(-1)!.runs.push(text === run.text ? run : { ...run, text });
      offset += text.length;
    });
  }
  return parts.map(({ start: from, runs: all }) => {
    const written = all.filter(({ text }) => text !== '');
    return { start: from, runs: written.length > 0 ? written : all.slice(-1) };
  });
}

/** The paragraph, cut at its line breaks. Each line is as high as its own largest type asks. */
export function linesOf({ runs, lineHeight }: Paragraph): (Stretch & { height: number })[] {
  const spacing = lineHeight / singleLineHeight(runs);
  return split({ start: 0, runs }, '\n').map((line) => ({
    ...line,
    height: spacing * singleLineHeight(line.runs),
  }));
}

const widthOf = ({ runs }: Stretch, shrink: number) =>
  ESTIMATE_TO_USUAL *
  runs.reduce(
    (sum, run) =>
      sum + textWidth(run.text, drawnSize(run, shrink), { family: familyOf(run.font), bold: run.bold }),
    0,
  );

/**
 * Text views have no tab stops, so a line with tabs becomes a row of columns. The line starts at `left`,
 * and its last column has no `width`. Null if it has no tabs, or would pass `right` and has to wrap.
 */
export function tabColumns(
  line: Stretch,
  { align, isRightToLeft, indent, tabStops, tabInterval }: Paragraph,
  [left, right]: [number, number],
  shrink: number,
): (Stretch & { width?: number })[] | null {
  const startsAtLeft = !isRightToLeft && (align === 'left' || align === 'justify');
  if (!startsAtLeft || !line.runs.some(({ text }) => text.includes('\t'))) return null;
  // A hanging indent is a stop too.
  const stops = [{ position: indent, lead: 0 }, ...tabStops].sort((a, b) => a.position - b.position);
  const columns = split(line, '\t');
  const starts = [left];
  let reach = left + widthOf(columns[0]!, shrink);
  for (const column of columns.slice(1)) {
    const width = widthOf(column, shrink);
    const stop = stops.find(({ position }) => position > reach);
    const start = stop
      ? Math.max(reach, stop.position - stop.lead * width)
      : (Math.floor(reach / tabInterval) + 1) * tabInterval;
    starts.push(start);
    reach = start + width;
    if (reach > right) return null;
  }
  return columns.map((column, at) =>
    at + 1 < starts.length ? { ...column, width: starts[at + 1]! - starts[at]! } : column,
  );
}
