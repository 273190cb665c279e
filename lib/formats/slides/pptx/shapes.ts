import { attribute, child, type XmlElement } from '@/lib/formats/ooxml/xml';

import { arrowHead } from '../geometry/arrows';
import type { Geometry, Point } from '../geometry/pen';
import type { Edges, Fill, Frame, Item, Outline, Stroke, TextItem } from '../model';
import { colorIn } from './colors';
import { fillElementIn, readFill, readStroke, referencedFill, solid } from './fills';
import { type Placement, readFrame } from './frames';
import { readGeometry } from './geometry';
import { identityOf, lineageOf, masterTextStyle, placeholderOf } from './placeholders';
import { choice, inherited, inheritedChild, type Scope, type Sourced } from './scope';
import { hasText, readTextBody } from './text';
import { degrees } from './units';

/** What a group hands down to its members. */
export interface Group {
  place: Placement;
  fill: Fill | null;
  depth: number;
}

type Maybe = XmlElement | undefined;

const HEAD_SIZES = new Map(Object.entries({ sm: 2, lg: 5 }));
const LEAST_HEAD_WIDTH = 2;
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

function arrowHeads({ paths: [path] }: Geometry, lines: Maybe[], stroke: Stroke): Outline[] {
  if (!path || path.isClosed) return [];
  const head = (name: string, [tip, ...rest]: Point[]): Outline[] => {
    const end = inheritedChild(lines, name);
    const type = attribute(end, 'type') ?? 'none';
    const from = rest.find(([x, y]) => x !== tip![0] || y !== tip![1]);
    if (type === 'none' || !from) return [];
    const size = Math.max(stroke.width, LEAST_HEAD_WIDTH) * (HEAD_SIZES.get(attribute(end, 'w') ?? '') ?? 3);
    return [{ data: arrowHead(type, tip!, from, size).data, fill: solid(stroke.color), stroke: null }];
  };
  return [...head('headEnd', path.points), ...head('tailEnd', [...path.points].reverse())];
}

/** Text turns with its shape and may turn further inside it, but is never mirrored. */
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
  const quarters = Math.round(turn / 90) & 3;
  const sides = (['left', 'top', 'right', 'bottom'] as const).map(
    (side) => body.insets[side] + (margins[side] ?? 0),
  );
  const side = (index: number) => sides[(index + quarters) % 4]!;
  const [width, height] = quarters % 2 ? [frame.height, frame.width] : [frame.width, frame.height];
  return {
    kind: 'text',
    frame: {
      x: frame.x + (frame.width - width) / 2,
      y: frame.y + (frame.height - height) / 2,
      width,
      height,
      rotation: frame.rotation + turn + (frame.flipV ? 180 : 0),
      flipH: false,
      flipV: false,
    },
    body: { ...body, insets: { left: side(0), top: side(1), right: side(2), bottom: side(3) } },
  };
}

/** A shape, connector or picture: its drawing, then its text. */
export function readShape(shape: Sourced, group: Group, scope: Scope): Item[] {
  const { element } = shape;
  const isWritten = hasText(child(element, 'txBody'));
  const isPicture = child(element, 'blipFill') ?? child(child(element, 'spPr'), 'blipFill');
  // An empty placeholder is only a prompt for the author.
  if (placeholderOf(element) && !isWritten && !isPicture) return [];

  const lineage = lineageOf(shape, scope);
  const properties = lineage.map((source) => child(source.element, 'spPr'));
  const style = inheritedChild(
    lineage.map((source) => source.element),
    'style',
  );
  const frame = group.place(readFrame(inheritedChild(properties, 'xfrm')));
  const outline = inherited(properties, (source) => choice(source, ['prstGeom', 'custGeom']));
  const geometry = readGeometry(outline, frame.width, frame.height);
  const lines = (child(element, 'style') ? properties.slice(0, 1) : properties).map((source) =>
    child(source, 'ln'),
  );
  const fill = fillOf(lineage, group, scope);
  const stroke = readStroke(lines, child(style, 'lnRef'), scope);

  const items: Item[] = [];
  const isPlainPicture =
    fill?.kind === 'picture' && (!geometry || !outline || attribute(outline, 'prst') === 'rect');
  if (isPlainPicture) {
    items.push({
      kind: 'picture',
      frame,
      picture: fill,
      description: attribute(identityOf(element), 'descr') ?? '',
    });
  }
  if (geometry) {
    const outlines = geometry.paths
      .map(({ data, isFilled, isStroked, hasWidth }) => ({
        data,
        fill: isFilled && hasWidth && !isPlainPicture ? fill : null,
        stroke: isStroked ? stroke : null,
      }))
      .filter((drawn) => drawn.fill ?? drawn.stroke);
    if (stroke) outlines.push(...arrowHeads(geometry, lines, stroke));
    if (outlines.length > 0) items.push({ kind: 'shape', frame, outlines });
  } else if (!isPlainPicture && (fill ?? stroke)) {
    items.push({ kind: 'placeholder', frame, label: 'Shape' });
  }

  if (isWritten) {
    // SmartArt gives its text a frame of its own, which is turned relative to the shape.
    const textTransform = child(element, 'txXfrm');
    const textFrame = textTransform && group.place(readFrame(textTransform));
    const turned = textFrame && {
      ...textFrame,
      rotation: frame.rotation + (degrees(textTransform, 'rot') ?? 0),
      flipV: frame.flipV,
    };
    items.push(textItem(lineage, turned ?? frame, turned ? {} : (geometry?.textInsets ?? {}), scope));
  }
  return items;
}
