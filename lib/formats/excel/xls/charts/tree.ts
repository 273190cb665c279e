import { MAX_CHART_VALUES } from '@/constants/graphics-limits';
import { dataViewOf } from '@/lib/utils/bytes';

import { LABEL, NUMBER } from '../cells';
import { BOF, EOF, type Records } from '../records';

/** The records of a chart, as laid out in Microsoft's [MS-XLS]. */
export const CHART = {
  chart: 0x1002,
  series: 0x1003,
  dataFormat: 0x1006,
  lineFormat: 0x1007,
  markerFormat: 0x1009,
  areaFormat: 0x100a,
  dataLabels: 0x100c,
  words: 0x100d,
  plot: 0x1014,
  legend: 0x1015,
  bar: 0x1017,
  line: 0x1018,
  pie: 0x1019,
  area: 0x101a,
  scatter: 0x101b,
  axis: 0x101d,
  tick: 0x101e,
  valueRange: 0x101f,
  categoryRange: 0x1020,
  axisLine: 0x1021,
  text: 0x1025,
  textOwner: 0x1027,
  frame: 0x1032,
  begin: 0x1033,
  end: 0x1034,
  axes: 0x1041,
  plotOfSeries: 0x1045,
  parentSeries: 0x104a,
  numberFormat: 0x104e,
  source: 0x1051,
  seriesFormat: 0x105d,
  pieOfPie: 0x1061,
  copyStart: 0x1065,
} as const;

/** Longer than the fields of any record that is read. */
const FIELD_BYTES = 48;

export interface ChartNode {
  type: number;
  /** Padded with zeros, since Excel 5 has shorter records. */
  body: DataView;
  words: string;
  children: ChartNode[];
}

export interface ChartRecords {
  root: ChartNode;
  /** The chart's own copy of its cells, by the kind of source, then the series, then the point. */
  copies: (string | number)[][][];
}

export const nodesIn = (node: ChartNode | undefined, type: number) =>
  node?.children.filter((child) => child.type === type) ?? [];
export const nodeIn = (node: ChartNode | undefined, type: number): ChartNode | undefined =>
  nodesIn(node, type)[0];
export const wordAt = (node: ChartNode | undefined, offset: number) =>
  node?.body.getUint16(offset, true) ?? 0;

function readNode(record: Records): ChartNode {
  const { type } = record;
  const words = type === CHART.words && record.left > 3 ? record.text(record.skip(2).uint8()) : '';
  const body = new Uint8Array(Math.max(record.left, FIELD_BYTES));
  body.set(record.bytes());
  return { type, body: dataViewOf(body), words, children: [] };
}

/** Reads from a chart's BOF record to its EOF. */
export function readChartRecords(record: Records): ChartRecords {
  const root: ChartNode = { type: 0, body: new DataView(new ArrayBuffer(0)), words: '', children: [] };
  const open = [root];
  const copies: ChartRecords['copies'] = [];
  let copy: ChartRecords['copies'][number] = [];
  for (let count = 0; record.next() !== EOF; count++) {
    const { type } = record;
    const parent = open[open.length - 1]!;
    if (type === BOF) record.skipToEof();
    else if (count > MAX_CHART_VALUES) root.children = [];
    else if (type === CHART.begin) open.push(parent.children[parent.children.length - 1] ?? parent);
    else if (type === CHART.end) open.length = Math.max(1, open.length - 1);
    else if (type === CHART.copyStart && record.left >= 2) copy = copies[record.uint16()] = [];
    else if ((type === NUMBER && record.left >= 14) || (type === LABEL && record.left >= 8)) {
      const [point, series] = [record.uint16(), record.uint16()];
      record.skip(2);
      (copy[series] ??= [])[point] = type === NUMBER ? record.float64() : record.text(record.uint16());
    } else if (type > 0x1000) parent.children.push(readNode(record));
  }
  return { root, copies };
}
