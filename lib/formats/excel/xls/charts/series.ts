import { newSeries, type PlotType, type Series } from '@/lib/formats/charts/model';

import { CHART, type ChartNode, nodeIn, nodesIn, wordAt } from './tree';

const WHOLE_SERIES = 0xffff;
const NO_LINE = 5;
const [FIRST_FILL, FIRST_LINE] = [24, 32];
const LINE_POINTS = [1, 2, 3];

/** Automatic colours go round the workbook's 56, from the first of those set aside for charts. */
const automatic = (palette: readonly string[], first: number, index: number) =>
  palette[8 + ((first - 8 + index) % 56)]!;

const colorAt = (node: ChartNode, offset: number) =>
  `#${node.body.getUint32(offset).toString(16).padStart(8, '0').slice(0, 6)}`;

/** Null for none, and undefined for automatic. */
export function fillOf(owner: ChartNode | undefined): string | null | undefined {
  const area = nodeIn(owner, CHART.areaFormat);
  if (!area || wordAt(area, 10) & 1) return undefined;
  return wordAt(area, 8) === 0 ? null : colorAt(area, 0);
}

function labelsOf(format: ChartNode | undefined): Series['labels'] {
  const flags = wordAt(nodeIn(format, CHART.dataLabels), 0);
  const labels = {
    value: !!(flags & 0x01),
    percent: !!(flags & 0x06),
    category: !!(flags & 0x14),
    series: !!(flags & 0x40),
  };
  return Object.values(labels).includes(true) ? labels : undefined;
}

interface SeriesSetting {
  index: number;
  type: PlotType;
  plot: ChartNode;
  variesByPoint: boolean;
  palette: readonly string[];
}

/** Gives a series the look that its records describe. What they leave out comes from its plot. */
export function styledSeries(
  node: ChartNode,
  data: Pick<Series, 'values'> & Partial<Series>,
  { index, type, plot, variesByPoint, palette }: SeriesSetting,
): Series {
  const formats = nodesIn(node, CHART.dataFormat);
  const own = formats.find((format) => wordAt(format, 0) === WHOLE_SERIES);
  const common = nodeIn(plot, CHART.dataFormat);
  const part = (wanted: number) => nodeIn(own, wanted) ?? nodeIn(common, wanted);
  const order = own ? wordAt(own, 4) : index;
  const labels = labelsOf(nodeIn(own, CHART.dataLabels) ? own : common);

  if (type === 'line' || type === 'scatter') {
    const [line, marker] = [part(CHART.lineFormat), part(CHART.markerFormat)];
    const isOwnLine = !!line && !(wordAt(line, 8) & 1);
    const isOwnMarker = !!marker && !(wordAt(marker, 10) & 1);
    const hasLine = !isOwnLine || wordAt(line, 4) !== NO_LINE;
    let color = automatic(palette, FIRST_LINE, order);
    if (isOwnLine && hasLine) color = colorAt(line, 0);
    else if (isOwnMarker && !hasLine) color = colorAt(marker, 0);
    const stroke = hasLine
      ? { color, width: (isOwnLine && LINE_POINTS[wordAt(line, 6)]) || 1, dashes: [] }
      : null;
    const hasMarkers = !isOwnMarker || wordAt(marker, 8) !== 0;
    return newSeries({
      ...data,
      color,
      stroke,
      hasMarkers,
      isSmooth: !!(wordAt(part(CHART.seriesFormat), 0) & 1),
      labels,
    });
  }

  const fill = fillOf(own);
  const pointColors: Series['pointColors'] =
    variesByPoint && fill === undefined
      ? data.values.map((_, point) => automatic(palette, FIRST_FILL, point))
      : [];
  for (const format of formats) {
    const [point, pointFill] = [wordAt(format, 0), fillOf(format)];
    if (point < data.values.length && pointFill !== undefined) pointColors[point] = pointFill;
  }
  const outline = part(CHART.lineFormat);
  const hasOutline = fill !== null && (!outline || wordAt(outline, 4) !== NO_LINE);
  const color = fill === undefined ? automatic(palette, FIRST_FILL, order) : fill;
  return newSeries({
    ...data,
    color,
    pointColors,
    stroke: hasOutline ? { color: '#000000', width: 0.5, dashes: [] } : null,
    labels,
  });
}
