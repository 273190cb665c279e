import { colorIn, type ColorScope, mix, themeColor, withLightness } from '@/lib/formats/drawingml/colors';
import { dashesOf } from '@/lib/formats/drawingml/dashes';
import { points } from '@/lib/formats/drawingml/units';
import { attribute, child, childAt, children, descendant, type XmlElement } from '@/lib/formats/ooxml/xml';
import type { Color, Stroke } from '@/lib/formats/vector/model';
import { clamp } from '@/lib/utils/clamp';

type Maybe = XmlElement | undefined;

/** The lightness factor and offset of each round of the six accents. */
const ROUNDS = [
  [1, 0],
  [0.6, 0],
  [0.8, 0.2],
  [0.8, 0],
  [0.6, 0.4],
  [0.5, 0],
] as const;
const STYLES_PER_ROW = 8;

/** The colour of a series or slice that names none. Each row of Office's 48 styles is grey, mixed, then each accent. */
export function automaticColor(index: number, count: number, style: number, scope: ColorScope): Color {
  const column = (style - 1) % STYLES_PER_ROW;
  if (column !== 1) {
    const base = column > 1 ? themeColor(`accent${column - 1}`, scope) : '#808080';
    const shift = count > 1 ? (index % count) / (count - 1) - 0.5 : 0;
    return shift < 0 ? withLightness(base, 1 + shift * 0.7) : withLightness(base, 1 - shift, shift);
  }
  const [factor, offset] = ROUNDS[Math.floor(index / 6) % ROUNDS.length]!;
  return withLightness(themeColor(`accent${(index % 6) + 1}`, scope), factor, offset);
}

/** One colour for the fill in `properties`: null for none, undefined for automatic. */
export function fillIn(properties: Maybe, scope: ColorScope): Color | null | undefined {
  if (child(properties, 'noFill')) return null;
  const pattern = child(properties, 'pattFill');
  const stops = children(childAt(properties, 'gradFill', 'gsLst'));
  const sources = pattern
    ? children(pattern)
    : [child(properties, 'solidFill'), stops[0], stops[stops.length - 1]];
  const [first, second] = sources.flatMap((source) => colorIn(source, scope) ?? []);
  return first && second ? mix(first, second) : first;
}

export const fillOf = (owner: Maybe, scope: ColorScope) => fillIn(child(owner, 'spPr'), scope);

export function strokeOf(
  owner: Maybe,
  scope: ColorScope,
  automatic: Color | null,
  width: number,
): Stroke | null {
  const line = childAt(owner, 'spPr', 'ln');
  const own = fillIn(line, scope);
  const color = own === undefined ? automatic : own;
  if (!color) return null;
  const dashes = dashesOf(attribute(child(line, 'prstDash'), 'val'));
  return { color, width: clamp(points(line, 'w') ?? width, 0.5, 12), dashes };
}

/** Markers are drawn solid, so a hollow one takes the colour of its outline. */
export function markerColor(marker: Maybe, scope: ColorScope): Color | undefined {
  const fill = fillOf(marker, scope);
  return fill && fill !== '#ffffff' ? fill : strokeOf(marker, scope, null, 1)?.color;
}

export const textPropertiesOf = (owner: Maybe) => descendant(child(owner, 'txPr'), 'defRPr');
