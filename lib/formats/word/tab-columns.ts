// Columns that were typed with tabs line up only on a line as long as the page's. For the screen they become a table.
import { textWidth } from '@/lib/formats/drawingml/text-width';
import { clamp } from '@/lib/utils/clamp';

import { leastColumns, lineWidth, sum } from './column-widths';
import type { Align, Block, Cell, Paragraph, Row, Run, Table } from './model';
import { isEmpty } from './reading-order';

const DEFAULT_STOP_PT = 36;
const LINE_PT = 450;
/** Longer text between tabs is prose. */
const LONGEST_CELL_PT = 400;
/** A line with only leading tabs continues a column if it starts further in than an indent would. */
const DEEPEST_INDENT_PT = 108;
const MOST_COLUMNS = 12;
/** Paragraphs without tabs between two lines of the same columns. */
const LONGEST_INTERRUPTION = 2;
/** A stop that the file states is exact. Which default stop a tab reaches is estimated, and may be one off. */
const TOLERANCE_PT = { stated: 12, estimated: DEFAULT_STOP_PT + 1 };
/** Office's usual fonts are narrower than a phone's. */
const PAGE_FONT_SHARE = 0.82;
export const TAB_GAP_PT = 8;

/** The part of a paragraph between two tabs. */
export interface Excerpt extends Paragraph {
  source: Paragraph;
  /** Where it starts in the text of its source. */
  offset: number;
}

export interface TabTable extends Table {
  /** The width at which no line of a column wraps. `columnsPt` are those on the page. */
  unwrappedPt: number[];
}

/** A paragraph as rows of the table that it shares with its neighbours. */
export interface TabLines {
  kind: 'tab-lines';
  paragraph: Paragraph;
  table: TabTable;
  from: number;
  to: number;
}

interface Segment {
  excerpt: Excerpt;
  align: Align;
  stopPt: number;
  startPt: number;
  tolerancePt: number;
  column: number;
}

const hasTab = ({ inlines }: Paragraph) =>
  inlines.some((inline) => inline.kind === 'run' && inline.text.includes('\t'));

/** Leaders and underlined tabs draw lines, as in a table of contents or a form, and stay as they are. */
const mayHoldColumns = ({ layout, marker, inlines }: Paragraph) =>
  !marker &&
  !layout.heading &&
  (layout.align === 'left' || layout.align === 'justify') &&
  !layout.tabs.some(({ leader }) => leader) &&
  inlines.every((inline) => inline.kind === 'run' && !(inline.style.underline && inline.text.includes('\t')));

function* piecesOf(source: Paragraph): Generator<{ runs: Run[]; offset: number; endsWith: string }> {
  let piece = { runs: [] as Run[], offset: 0, endsWith: '\n' };
  let offset = 0;
  for (const run of source.inlines as Run[]) {
    for (const text of run.text.split(/([\t\n])/)) {
      offset += text.length;
      if (text === '\t' || text === '\n') {
        yield { ...piece, endsWith: text };
        piece = { runs: [], offset, endsWith: '\n' };
      } else if (text) piece.runs.push({ ...run, text });
    }
  }
  yield piece;
}

/** Where on the page each stretch of text stands, line by line. Undefined if the paragraph has no columns. */
function linesOf(source: Paragraph): Segment[][] | undefined {
  if (!hasTab(source) || !mayHoldColumns(source)) return undefined;
  const { layout } = source;
  const stops = [...layout.tabs, { atPt: layout.indentPt, align: 'left' as const }].sort(
    (a, b) => a.atPt - b.atPt,
  );
  const lines: Segment[][] = [[]];
  let stop = { atPt: layout.indentPt + layout.firstLinePt, align: 'left' as Align };
  let tolerancePt = TOLERANCE_PT.stated;
  let reachedPt = stop.atPt;
  for (const { runs, offset, endsWith } of piecesOf(source)) {
    const widthPt =
      sum(runs.map(({ text, style }) => textWidth(text, style.sizePt, style))) * PAGE_FONT_SHARE;
    const share = stop.align === 'right' ? 1 : stop.align === 'center' ? 0.5 : 0;
    const startPt = Math.max(stop.atPt - widthPt * share, reachedPt);
    const line = lines[lines.length - 1]!;
    if (runs.some(({ text }) => text.trim())) {
      if (line.length >= MOST_COLUMNS || (endsWith === '\t' && widthPt > LONGEST_CELL_PT)) return undefined;
      const align = share ? stop.align : 'left';
      const own = { ...layout, align, indentPt: 0, firstLinePt: 0, shading: undefined };
      const excerpt = { ...source, layout: own, inlines: runs, source, offset };
      line.push({ excerpt, align, stopPt: stop.atPt, startPt, tolerancePt, column: 0 });
    }
    if (endsWith === '\n') {
      lines.push([]);
      [stop, tolerancePt, reachedPt] = [
        { atPt: layout.indentPt, align: 'left' },
        TOLERANCE_PT.stated,
        layout.indentPt,
      ];
      continue;
    }
    reachedPt = startPt + widthPt;
    const stated = stops.find(({ atPt }) => atPt > reachedPt + 0.5);
    stop = stated ?? { atPt: (Math.floor(reachedPt / DEFAULT_STOP_PT) + 1) * DEFAULT_STOP_PT, align: 'left' };
    tolerancePt = stated ? TOLERANCE_PT.stated : TOLERANCE_PT.estimated;
  }
  const continuesColumn = ([only]: Segment[]) =>
    only !== undefined &&
    only.stopPt - layout.indentPt > DEEPEST_INDENT_PT &&
    lineWidth(only.excerpt) < LONGEST_CELL_PT;
  const filled = lines.filter((line) => line.length > 0);
  return filled.some((line) => line.length > 1 || continuesColumn(line)) ? filled : undefined;
}

/** Gives each segment its column, and returns where each column starts on the page. */
function assignColumns(lines: Segment[][]): number[] {
  const starts = [0];
  let [stopPt, tolerancePt, members] = [0, TOLERANCE_PT.stated, new Set<Segment[]>()];
  const all = lines.flatMap((line) => line.map((segment) => ({ segment, line })));
  for (const { segment, line } of all.sort((a, b) => a.segment.stopPt - b.segment.stopPt)) {
    const reach =
      segment.stopPt === 0 || stopPt === 0 ? tolerancePt : Math.max(tolerancePt, segment.tolerancePt);
    if (members.has(line) || segment.stopPt - stopPt > reach) {
      [stopPt, tolerancePt, members] = [segment.stopPt, segment.tolerancePt, new Set()];
      starts.push(segment.startPt);
    }
    members.add(line);
    segment.column = starts.length - 1;
    starts[segment.column] = Math.min(starts[segment.column]!, segment.startPt);
  }
  return starts;
}

function tableOf(lines: Segment[][]): TabTable | undefined {
  const starts = assignColumns(lines);
  if (starts.length > MOST_COLUMNS) return undefined;
  const unwrappedPt = starts.map(() => 0);
  const columnsPt = starts.map((start, column) =>
    Math.max((starts[column + 1] ?? LINE_PT) - start, TAB_GAP_PT),
  );
  const rows = lines.map((line, index): Row => {
    const cells = line.map(({ excerpt, align, column }, position): Cell => {
      // A paragraph's spacing goes around all of its lines.
      if (lines[index - 1]?.[0]!.excerpt.source === excerpt.source) excerpt.layout.beforePt = 0;
      if (lines[index + 1]?.[0]!.excerpt.source === excerpt.source) excerpt.layout.afterPt = 0;
      const end = align === 'left' ? (line[position + 1]?.column ?? starts.length) : column + 1;
      const width = lineWidth(excerpt) + TAB_GAP_PT;
      const overruns = end > column + 1 && width * PAGE_FONT_SHARE > columnsPt[column]! + DEFAULT_STOP_PT;
      if (!overruns) unwrappedPt[column] = Math.max(unwrappedPt[column]!, width);
      const { shading } = excerpt.source.layout;
      return { column, span: end - column, continuesAbove: false, shading, blocks: [excerpt] };
    });
    return { cells, isHeader: false };
  });
  const { isRightToLeft } = lines[0]![0]!.excerpt.layout;
  return { kind: 'table', columnsPt, unwrappedPt, hasBorders: false, isRightToLeft, rows };
}

/** The same number of blocks, with each paragraph that holds columns as its `TabLines`. */
export function withTabColumns(blocks: Block[]): (Block | TabLines)[] {
  const shown: (Block | TabLines)[] = [...blocks];
  let group: { index: number; paragraph: Paragraph; lines: Segment[][] }[] = [];
  function endGroup() {
    const table = group.length > 0 ? tableOf(group.flatMap(({ lines }) => lines)) : undefined;
    let to = 0;
    for (const { index, paragraph, lines } of table ? group : [])
      shown[index] = { kind: 'tab-lines', paragraph, table: table!, from: to, to: (to += lines.length) };
    group = [];
  }

  let interruption = 0;
  blocks.forEach((block, index) => {
    if (block.kind !== 'paragraph' || block.layout.heading) return endGroup();
    const lines = linesOf(block);
    if (!lines) {
      if (group.length > 0 && (interruption += isEmpty(block) ? 0.5 : 1) > LONGEST_INTERRUPTION) endGroup();
      return;
    }
    const previous = group[group.length - 1]?.paragraph.layout.tabs;
    const hasSameStops =
      previous?.map(({ atPt }) => atPt).join() === block.layout.tabs.map(({ atPt }) => atPt).join();
    if (interruption > 0 && !hasSameStops) endGroup();
    interruption = 0;
    group.push({ index, paragraph: block, lines });
  });
  endGroup();
  return shown;
}

/** As on the page where that fits. Otherwise the gaps shrink first, and then the widest columns wrap. */
export function fitTabColumns(table: TabTable, availablePt: number): number[] {
  const least = leastColumns(table, TAB_GAP_PT / 2);
  const unwrapped = table.unwrappedPt.map((width, column) => Math.max(width, least[column]!));
  const spare = availablePt - sum(unwrapped);
  if (spare >= 0) {
    const gaps = unwrapped.map((width, column) => Math.max(table.columnsPt[column]! - width, 0));
    const share = Math.min(1, spare / (sum(gaps) || 1));
    return unwrapped.map((width, column) => width + gaps[column]! * share);
  }
  const upTo = (widest: number) => unwrapped.map((width, column) => clamp(widest, least[column]!, width));
  let widest = availablePt;
  while (widest > 0 && sum(upTo(widest)) > availablePt) widest -= 2;
  return upTo(widest);
}
