import type { ColorScope } from '@/lib/formats/drawingml/colors';
import { linesIn } from '@/lib/formats/drawingml/text';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  childNumber,
  children,
  descendant,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import type { DataLabels, PlotType, Series } from './model';
import { numbersOf, type StoredValues } from './stored-values';
import { automaticColor, fillOf, markerColor, strokeOf } from './styles';

type Maybe = XmlElement | undefined;

export interface ChartContext {
  scope: ColorScope;
  stored: StoredValues;
  /** From 1 to 48. */
  style: number;
  seriesCount: number;
}

export const textValue = (parent: Maybe, name: string) => attribute(child(parent, name), 'val');

/** An element that gives no value means true. */
export function flag(parent: Maybe, name: string): boolean | undefined {
  const element = child(parent, name);
  return element && (booleanAttribute(element, 'val') ?? true);
}

/** The number format of an axis or label, unless it follows the cells. */
export function ownFormat(owner: Maybe): string | undefined {
  const format = child(owner, 'numFmt');
  return booleanAttribute(format, 'sourceLinked') ? undefined : attribute(format, 'formatCode') || undefined;
}

/** The words of a `tx`: typed, or taken from cells. */
export const wordsOf = (text: Maybe, stored: StoredValues) =>
  linesIn(child(text, 'rich')).join('\n') ||
  stored.labelsOf(stored.cellsIn(text)).join(' ').trim() ||
  textOf(descendant(text, 'v')).trim();

function shownIn(labels: Maybe): DataLabels | null {
  const shown = {
    series: flag(labels, 'showSerName') ?? false,
    category: flag(labels, 'showCatName') ?? false,
    value: flag(labels, 'showVal') ?? false,
    percent: flag(labels, 'showPercent') ?? false,
  };
  return !flag(labels, 'delete') && Object.values(shown).some(Boolean) ? shown : null;
}

/** What the children of this name say about single points, by the point's index. */
function byPoint<Value>(parent: Maybe, name: string, count: number, read: (point: XmlElement) => Value) {
  const found: (Value | undefined)[] = [];
  for (const point of children(parent, name)) {
    const index = childNumber(point, 'idx') ?? -1;
    if (Number.isInteger(index) && index >= 0 && index < count) found[index] = read(point);
  }
  return found;
}

function readLabels(labels: Maybe, count: number): Pick<Series, 'labels' | 'pointLabels'> {
  const shown = shownIn(labels);
  return {
    labels: shown ? { ...shown, numberFormat: ownFormat(labels) } : undefined,
    pointLabels: byPoint(labels, 'dLbl', count, (label) => {
      const richText = childAt(label, 'tx', 'rich');
      // A field's stored text is only its name, such as "[VALUE]".
      return (richText && !descendant(richText, 'fld') && linesIn(richText).join('\n')) || shownIn(label);
    }),
  };
}

export function readSeries(
  element: XmlElement,
  plot: XmlElement,
  type: PlotType,
  context: ChartContext,
): Series {
  const { scope, stored, style, seriesCount } = context;
  const index = Math.max(0, Math.floor(childNumber(element, 'idx') ?? 0));
  const cells = stored.cellsIn(child(element, 'val') ?? child(element, 'yVal'));
  const values = numbersOf(cells);
  const xCells = stored.cellsIn(child(element, 'xVal'));
  const sizes = stored.cellsIn(child(element, 'bubbleSize'));

  const automatic = automaticColor(index, seriesCount, style, scope);
  const isLine = type === 'line' || type === 'scatter';
  const marker = child(element, 'marker');
  const stroke = isLine ? strokeOf(element, scope, automatic, 2.25) : strokeOf(element, scope, null, 0.75);
  const fill = isLine ? (markerColor(marker, scope) ?? stroke?.color) : fillOf(element, scope);
  const ownColors = byPoint(element, 'dPt', values.length, (point) =>
    isLine ? markerColor(child(point, 'marker'), scope) : fillOf(point, scope),
  );
  const isRound = type === 'pie' || type === 'doughnut';
  const isLoneBar = seriesCount === 1 && (type === 'column' || type === 'bar');
  const varies = fill === undefined && (flag(plot, 'varyColors') ?? isRound) && (isRound || isLoneBar);

  return {
    name: wordsOf(child(element, 'tx'), stored).replace(/\s+/g, ' ') || `Series${index + 1}`,
    values,
    xValues: xCells?.isNumeric && xCells.levels[0]?.length ? numbersOf(xCells) : undefined,
    sizes: sizes && numbersOf(sizes),
    numberFormat: cells?.numberFormat ?? 'General',
    color: fill === undefined ? automatic : fill,
    pointColors: varies
      ? values.map((_, at) =>
          ownColors[at] === undefined ? automaticColor(at, values.length, style, scope) : ownColors[at],
        )
      : ownColors,
    stroke,
    hasMarkers: isLine && textValue(marker, 'symbol') !== 'none' && !plot.tagName.includes('3D'),
    isSmooth: flag(element, 'smooth') ?? false,
    ...readLabels(child(element, 'dLbls') ?? child(plot, 'dLbls'), values.length),
  };
}
