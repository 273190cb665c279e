import {
  attribute,
  child,
  childAmong,
  childAt,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { dashesOf } from '@/lib/formats/drawingml/dashes';
import { clamp } from '@/lib/utils/clamp';

import { fadedBy, flatColor, patternFill, solid } from '../fills';
import type { Color, Edges, Fill, Stroke } from '../model';
import { colorIn, colorOf, mix } from '@/lib/formats/drawingml/colors';
import { inherited, inheritedChild, type Scope, type Sourced } from './scope';
import { degrees, fraction, points } from '@/lib/formats/drawingml/units';
import { POINTS_PER_PIXEL } from '@/lib/formats/typography/units';

const FILL_ELEMENTS = ['noFill', 'solidFill', 'gradFill', 'blipFill', 'pattFill', 'grpFill'];
const FIRST_BACKGROUND_STYLE = 1001;
const TEXTURE_OPACITY = 0.15;
const HAIRLINE_POINTS = 0.75;

export const fillElementIn = (parent: XmlElement | undefined) => childAmong(parent, FILL_ELEMENTS);

function edgesOf(rectangle: XmlElement | undefined): Edges {
  const side = (name: string) => fraction(rectangle, name) ?? 0;
  return { left: side('l'), top: side('t'), right: side('r'), bottom: side('b') };
}

function readGradient(element: XmlElement, scope: Scope, styleColor?: Color): Fill | null {
  const stops = children(child(element, 'gsLst'))
    .map((stop) => ({
      offset: clamp(fraction(stop, 'pos') ?? 0, 0, 1),
      color: colorIn(stop, scope, styleColor) ?? '#000000',
    }))
    .sort((a, b) => a.offset - b.offset);
  if (stops.length < 2) return solid(stops[0]?.color ?? styleColor);
  const path = child(element, 'path');
  const focus = edgesOf(child(path, 'fillToRect'));
  return {
    kind: 'gradient',
    stops,
    angle: degrees(child(element, 'lin'), 'ang') ?? 0,
    centre: path ? { x: (1 + focus.left - focus.right) / 2, y: (1 + focus.top - focus.bottom) / 2 } : null,
  };
}

function readPicture({ element, part }: Sourced, scope: Scope, styleColor?: Color): Fill | null {
  const blip = child(element, 'blip');
  // Themes tint grey textures in two colours. Left grey, one could hide the text on it, so it only shades them.
  const [dark, light] = children(child(blip, 'duotone')).map((color) => colorOf(color, scope, styleColor));
  const ground = dark && light && styleColor ? mix(dark, light) : undefined;
  const tile = child(element, 'tile');
  const opacity = clamp(fraction(child(blip, 'alphaModFix'), 'amt') ?? 1, 0, 1);
  const target = scope.officePackage.target(part, attribute(blip, 'embed'));
  const cut = edgesOf(child(element, 'srcRect'));
  const placed = edgesOf(childAt(element, 'stretch', 'fillRect'));
  // Placing the picture beyond the box cuts it too.
  const scaleX = (1 - cut.left - cut.right) / (1 - placed.left - placed.right || 1);
  const scaleY = (1 - cut.top - cut.bottom) / (1 - placed.top - placed.bottom || 1);
  const crop = {
    left: cut.left - placed.left * scaleX,
    top: cut.top - placed.top * scaleY,
    right: cut.right - placed.right * scaleX,
    bottom: cut.bottom - placed.bottom * scaleY,
  };
  return {
    kind: 'picture',
    load: scope.picture(target ?? '', colorIn(childAt(blip, 'clrChange', 'clrFrom'), scope)),
    crop: crop.left + crop.right < 1 && crop.top + crop.bottom < 1 ? crop : edgesOf(undefined),
    opacity: ground ? TEXTURE_OPACITY : opacity * fadedBy(fraction(child(blip, 'lum'), 'bright') ?? 0),
    tileScale: tile && POINTS_PER_PIXEL * (fraction(tile, 'sx') ?? 1),
    ground,
  };
}

export function readFill(source: Sourced, scope: Scope, styleColor?: Color): Fill | null {
  const { element } = source;
  switch (element.tagName) {
    case 'solidFill':
      return solid(colorIn(element, scope, styleColor));
    case 'gradFill':
      return readGradient(element, scope, styleColor);
    case 'blipFill':
      return readPicture(source, scope, styleColor);
    case 'pattFill': {
      const [ink, paper] = ['fgClr', 'bgClr'].map((name) => colorIn(child(element, name), scope, styleColor));
      return patternFill(ink ?? '#000000', paper ?? '#ffffff');
    }
    default:
      return null;
  }
}

export const flatColorOf = (element: XmlElement, scope: Scope, styleColor?: Color) =>
  flatColor(readFill({ element, part: '' }, scope, styleColor));

const themeStyles = ({ theme }: Scope, list: string) =>
  children(childAt(theme.root, 'themeElements', 'fmtScheme', list));

/** The theme's fill that a `fillRef` or `bgRef` points to. */
export function referencedFill(reference: XmlElement | undefined, scope: Scope): Fill | null {
  const index = numberAttribute(reference, 'idx') ?? 0;
  if (index === 0 || index === FIRST_BACKGROUND_STYLE - 1) return null;
  const color = colorIn(reference, scope);
  const element =
    index >= FIRST_BACKGROUND_STYLE
      ? themeStyles(scope, 'bgFillStyleLst')[index - FIRST_BACKGROUND_STYLE]
      : themeStyles(scope, 'fillStyleLst')[index - 1];
  return element ? readFill({ element, part: scope.theme.part }, scope, color) : solid(color);
}

/** From `ln` elements in order of precedence, then the theme's line that `reference` points to. */
export function readStroke(
  lines: (XmlElement | undefined)[],
  reference: XmlElement | undefined,
  scope: Scope,
): Stroke | null {
  const sources = [
    ...lines,
    reference && themeStyles(scope, 'lnStyleLst')[(numberAttribute(reference, 'idx') ?? 0) - 1],
  ];
  const fill = inherited(sources, fillElementIn);
  const color = fill && flatColorOf(fill, scope, colorIn(reference, scope));
  if (!color) return null;
  return {
    color,
    width: clamp(inherited(sources, (line) => points(line, 'w')) || HAIRLINE_POINTS, 0, 1584),
    dashes: dashesOf(attribute(inheritedChild(sources, 'prstDash'), 'val')),
  };
}
