import { MAX_SHEET_COLUMNS } from '@/constants/excel-limits';
import type { Chart } from '@/lib/formats/charts/model';
import { CHART_EX_PREFIXES, chartPartIn } from '@/lib/formats/drawingml/chart-part';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  children,
  descendant,
  numberAttribute,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/utils/pacer';

import { CHART_SHEET_EDGES, chartContent, pictureContent, placeInGroup } from '../drawings';
import { type Drawing, type DrawingContent, type Edges, POINTS_PER_DIGIT, type Sheet } from '../model';

const EMU_PER_POINT = 12_700;
const ANCHORS = {
  names: ['twoCellAnchor', 'oneCellAnchor', 'absoluteAnchor'],
  understood: CHART_EX_PREFIXES,
};

/** The row or column, with its fraction, that lies `emu` past the start of `index`. */
function advance(index: number, emu: number, pointsAt: (index: number) => number): number {
  let points = Math.max(0, emu / EMU_PER_POINT);
  const furthest = index + MAX_SHEET_COLUMNS;
  while (points > 0 && points >= pointsAt(index) && index < furthest) points -= pointsAt(index++);
  return index + (points > 0 ? points / pointsAt(index) : 0);
}

function anchorEdges(anchor: XmlElement, sheet: Sheet): Edges {
  const height = (row: number) => sheet.rows[row]?.height ?? sheet.defaultRowHeight;
  const width = (column: number) =>
    (sheet.columnWidths.get(column) ?? sheet.defaultColumnWidth) * POINTS_PER_DIGIT;
  const corner = (marker: XmlElement | undefined, across = 0, down = 0) => {
    const number = (name: string) => parseInt(textOf(child(marker, name)), 10) || 0;
    return {
      column: advance(number('col'), number('colOff') + across, width),
      row: advance(number('row'), number('rowOff') + down, height),
    };
  };
  const [from, to, position, size] = ['from', 'to', 'pos', 'ext'].map((name) => child(anchor, name));
  const [x = 0, y = 0] = ['x', 'y'].map((name) => numberAttribute(position, name));
  const [cx = 0, cy = 0] = ['cx', 'cy'].map((name) => numberAttribute(size, name));
  const start = corner(from, x, y);
  const end = to ? corner(to) : corner(from, x + cx, y + cy);
  return { top: start.row, left: start.column, bottom: end.row, right: end.column };
}

function transformEdges(shape: XmlElement, offset: string, extent: string): Edges {
  const transform = descendant(shape, 'xfrm');
  const number = (element: string, name: string) => numberAttribute(child(transform, element), name) ?? 0;
  const [left, top] = [number(offset, 'x'), number(offset, 'y')];
  return { top, left, bottom: top + number(extent, 'cy'), right: left + number(extent, 'cx') };
}

function paragraphsText(body: XmlElement | undefined): string {
  const runText = (run: XmlElement) => (run.tagName === 'br' ? '\n' : textOf(child(run, 't')));
  return children(body, 'p')
    .map((paragraph) => children(paragraph).map(runText).join(''))
    .join('\n')
    .trim();
}

/** The pictures, text boxes and charts over a worksheet or, without `sheet`, on a chart sheet. */
export async function readDrawings(
  file: OfficePackage,
  sheetPart: string,
  sheet: Sheet | undefined,
  readChartAt: (part: string) => Promise<Chart | null>,
  work: Work,
): Promise<Drawing[]> {
  const part = file.related(sheetPart, 'drawing');
  if (!part) return [];
  const pictures = new Map<string | undefined, DrawingContent>();

  const contentOf = async (shape: XmlElement): Promise<DrawingContent | undefined> => {
    if (shape.tagName === 'graphicFrame') {
      const chartPart = chartPartIn(file, part, shape);
      if (chartPart) return chartContent(await readChartAt(chartPart));
      return { kind: 'placeholder', label: descendant(shape, 'relIds') ? 'Diagram' : 'Object' };
    }
    if (shape.tagName === 'pic') {
      const target = file.target(part, attribute(descendant(shape, 'blip'), 'embed'));
      if (!pictures.has(target)) pictures.set(target, pictureContent(target ? file.picture(target) : null));
      return pictures.get(target);
    }
    const text = paragraphsText(child(shape, 'txBody'));
    return text ? { kind: 'text', text } : undefined;
  };

  const drawings: Drawing[] = [];
  const place = async (shape: XmlElement, edges: Edges) => {
    if (booleanAttribute(child(children(shape)[0], 'cNvPr'), 'hidden')) return;
    const content = await contentOf(shape);
    if (content) drawings.push({ ...edges, content });
    if (shape.tagName !== 'grpSp') return;
    const space = transformEdges(shape, 'chOff', 'chExt');
    for (const member of children(shape)) {
      await place(member, placeInGroup(transformEdges(member, 'off', 'ext'), space, edges));
    }
  };
  for (const anchor of children(await readXml(file, part, ANCHORS, work))) {
    const edges = sheet ? anchorEdges(anchor, sheet) : CHART_SHEET_EDGES;
    for (const shape of children(anchor)) await place(shape, edges);
    await work.pacer.yieldIfDue();
  }
  return drawings;
}
