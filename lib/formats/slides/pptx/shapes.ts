import { attribute, child, childAmong, type XmlElement } from '@/lib/formats/ooxml/xml';

import type { Placement } from '../frames';
import type { Edges, Fill, Frame, Item, TextItem } from '../model';
import { type LineEnd, shapeItems } from '../shape-items';
import { placeText } from '../text-layout';
import { colorIn } from '@/lib/formats/drawingml/colors';
import { fillElementIn, readFill, readStroke, referencedFill } from './fills';
import { readFrame } from './frames';
import { readGeometry } from './geometry';
import { identityOf, lineageOf, masterTextStyle, placeholderOf, roleOf } from './placeholders';
import { inherited, inheritedChild, type Scope, type Sourced } from './scope';
import { hasText, readTextBody } from './text';
import { degrees } from '@/lib/formats/drawingml/units';

/** What a group hands down to its members. */
export interface Group {
  place: Placement;
  fill: Fill | null;
  depth: number;
}

type Maybe = XmlElement | undefined;

const HEAD_SIZES = new Map(Object.entries({ sm: 2, lg: 5 }));
const QUARTER_TURNS = new Map(
  Object.entries({ vert: 1, eaVert: 1, mongolianVert: 1, wordArtVert: 1, vert270: 3 }),
);

function fillOf(lineage: Sourced[], group: Group, scope: Scope): Fill | null {
  for (const { element: shape, part } of lineage) {
    const element = child(shape, 'blipFill') ?? fillElementIn(child(shape, 'spPr'));
    if (element) return element.tagName === 'grpFill' ? group.fill : readFill({ element, part }, scope);
    // A placeholder's own style beats what it inherits.
    const styled = referencedFill(child(child(shape, 'style'), 'fillRef'), scope);
    if (styled) return styled;
  }
  return null;
}

function lineEnd(end: Maybe): LineEnd | undefined {
  const type = attribute(end, 'type') ?? 'none';
  return type === 'none' ? undefined : { type, size: HEAD_SIZES.get(attribute(end, 'w') ?? '') ?? 3 };
}

function textItem(lineage: Sourced[], frame: Frame, margins: Partial<Edges>, scope: Scope): TextItem {
  const shape = lineage[0]!.element;
  const [own, ...ancestors] = lineage.map(({ element }) => child(element, 'txBody'));
  const boxes = ancestors.map((ancestor) => child(ancestor, 'bodyPr'));
  const listStyles = [
    ...ancestors.map((ancestor) => child(ancestor, 'lstStyle')),
    masterTextStyle(shape, scope),
    child(scope.presentation, 'defaultTextStyle'),
  ];
  const color = colorIn(child(child(shape, 'style'), 'fontRef'), scope);
  const body = readTextBody(own!, { boxes, listStyles, color }, scope);

  const settings = [child(own, 'bodyPr'), ...boxes];
  const ownTurn = inherited(settings, (box) => degrees(box, 'rot')) ?? 0;
  const turn =
    ownTurn + 90 * (QUARTER_TURNS.get(inherited(settings, (box) => attribute(box, 'vert')) ?? '') ?? 0);
  return placeText(body, roleOf(lineage[0]!, scope), frame, margins, turn);
}

/** SmartArt gives its text a frame of its own, which is turned relative to the shape. */
function shapeText(lineage: Sourced[], frame: Frame, margins: Partial<Edges>, group: Group, scope: Scope) {
  const transform = child(lineage[0]!.element, 'txXfrm');
  if (!transform) return textItem(lineage, frame, margins, scope);
  const rotation = frame.rotation + (degrees(transform, 'rot') ?? 0);
  return textItem(lineage, { ...group.place(readFrame(transform)), rotation, flipV: frame.flipV }, {}, scope);
}

/** A shape, connector or picture: its drawing, then its text. */
export function readShape(shape: Sourced, group: Group, scope: Scope): Item[] {
  const { element } = shape;
  const isWritten = hasText(child(element, 'txBody'));
  const isPicture = child(element, 'blipFill') ?? child(child(element, 'spPr'), 'blipFill');
  if (!isWritten && scope.detail === 'words') return [];
  // An empty placeholder is only a prompt for the author.
  if (placeholderOf(element) && !isWritten && !isPicture) return [];

  const lineage = lineageOf(shape, scope);
  const properties = lineage.map((source) => child(source.element, 'spPr'));
  const frame = group.place(readFrame(inheritedChild(properties, 'xfrm')));
  if (scope.detail === 'words') return [shapeText(lineage, frame, {}, group, scope)];

  const outline = inherited(properties, (source) => childAmong(source, ['prstGeom', 'custGeom']));
  const geometry = readGeometry(outline, frame.width, frame.height);
  const lines = (child(element, 'style') ? properties.slice(0, 1) : properties).map((source) =>
    child(source, 'ln'),
  );
  const style = inherited(
    lineage.map((source) => source.element),
    (source) => child(source, 'style'),
  );
  const items = shapeItems({
    frame,
    geometry,
    isRectangle: !outline || attribute(outline, 'prst') === 'rect',
    fill: fillOf(lineage, group, scope),
    stroke: readStroke(lines, child(style, 'lnRef'), scope),
    start: lineEnd(inheritedChild(lines, 'headEnd')),
    end: lineEnd(inheritedChild(lines, 'tailEnd')),
    description: attribute(identityOf(element), 'descr') ?? '',
  });
  if (isWritten) items.push(shapeText(lineage, frame, geometry.textInsets ?? {}, group, scope));
  return items;
}
