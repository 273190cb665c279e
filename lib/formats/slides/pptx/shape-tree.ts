import { MAX_GROUP_DEPTH } from '@/constants/slides-limits';
import { loadChartPart, readChart } from '@/lib/formats/charts/read-chart';
import { chartPartIn } from '@/lib/formats/drawingml/chart-part';
import { diagramLines } from '@/lib/formats/drawingml/text';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  descendant,
  nestedTooDeeply,
} from '@/lib/formats/ooxml/xml';

import { groupPlacement, plainFrame } from '../frames';
import type { Frame, Item } from '../model';
import { listedDiagram } from './listed-diagram';
import { fillElementIn, readFill } from './fills';
import { readFrame } from './frames';
import { objectPreview } from './object-preview';
import { identityOf, isTemplate, lineageOf, placeholderOf } from './placeholders';
import { inherited, type Scope, type Sourced } from './scope';
import { type Group, readShape } from './shapes';
import { readTable } from './tables';

const WHOLE_SLIDE: Group = { place: (frame) => frame, fill: null, depth: 0 };

const labelled = (frame: Frame, kind: string, detail = ''): Item[] => [
  { kind: 'placeholder', frame, label: detail ? `${kind}: ${detail}` : kind },
];

async function readChartItem({ element, part }: Sourced, frame: Frame, scope: Scope): Promise<Item[]> {
  const target = chartPartIn(scope.officePackage, part, element);
  const chart = target
    ? readChart(await loadChartPart(scope.officePackage, target, scope.pacer), scope)
    : null;
  return chart ? [{ kind: 'chart', frame, chart }] : labelled(frame, 'Chart');
}

/** PowerPoint 2010 and later store the shapes that SmartArt came out as. Before that, only its words. */
async function readDiagram(
  { element, part }: Sourced,
  frame: Frame,
  group: Group,
  scope: Scope,
): Promise<Item[]> {
  const { officePackage } = scope;
  const dataPart = officePackage.target(part, attribute(child(element, 'relIds'), 'dm'));
  const data = dataPart ? await officePackage.loadXml(dataPart, scope.pacer) : undefined;
  const drawingPart = officePackage.target(
    part,
    attribute(descendant(child(data, 'extLst'), 'dataModelExt'), 'relId'),
  );
  const tree = drawingPart
    ? child(await officePackage.loadXml(drawingPart, scope.pacer), 'spTree')
    : undefined;
  if (tree) {
    // They are stored at the size at which they are shown, also inside a group that is scaled.
    const place = groupPlacement(frame, plainFrame(frame.width, frame.height));
    const items = await readMembers(
      { element: tree, part: drawingPart! },
      { place, fill: null, depth: group.depth + 1 },
      scope,
    );
    if (items.length > 0) return items;
  }
  return listedDiagram(diagramLines(data), frame, scope);
}

async function readGraphic(graphic: Sourced, group: Group, scope: Scope): Promise<Item[]> {
  const transforms = lineageOf(graphic, scope).map(({ element }) => element);
  const own = readFrame(
    inherited(transforms, (shape) => child(shape, 'xfrm') ?? childAt(shape, 'spPr', 'xfrm')),
  );
  const frame = group.place(own);
  const element = childAt(graphic.element, 'graphic', 'graphicData');
  if (!element) return [];
  const content = { element, part: graphic.part };

  const table = child(element, 'tbl');
  if (table) return [await readTable(table, frame, scope)];
  if (child(element, 'chart')) return readChartItem(content, frame, scope);
  if (child(element, 'relIds')) return readDiagram(content, frame, group, scope);
  const picture = objectPreview(child(element, 'oleObj'), graphic.part, scope);
  const name = attribute(child(element, 'oleObj'), 'name');
  if (picture) return [{ kind: 'picture', frame, picture, description: name ?? '' }];
  return labelled(frame, 'Object', name);
}

function readGroup(source: Sourced, outer: Group, scope: Scope): Promise<Item[]> {
  const properties = child(source.element, 'grpSpPr');
  const transform = child(properties, 'xfrm');
  const element = fillElementIn(properties);
  const group = {
    place: child(transform, 'chExt')
      ? groupPlacement(outer.place(readFrame(transform)), readFrame(transform, 'chOff', 'chExt'))
      : outer.place,
    fill:
      element && element.tagName !== 'grpFill' ? readFill({ element, part: source.part }, scope) : outer.fill,
    depth: outer.depth + 1,
  };
  return readMembers(source, group, scope);
}

function readMember(member: Sourced, group: Group, scope: Scope): Item[] | Promise<Item[]> {
  const { element, part } = member;
  if (booleanAttribute(identityOf(element), 'hidden')) return [];
  if (isTemplate(part, scope) && placeholderOf(element)) return [];
  switch (element.tagName) {
    case 'sp':
    case 'cxnSp':
    case 'pic':
      return readShape(member, group, scope);
    case 'grpSp':
      return readGroup(member, group, scope);
    case 'graphicFrame':
      return readGraphic(member, group, scope);
    default:
      return [];
  }
}

async function readMembers({ element, part }: Sourced, group: Group, scope: Scope): Promise<Item[]> {
  if (group.depth > MAX_GROUP_DEPTH) throw nestedTooDeeply();
  const items: Item[] = [];
  for (const member of children(element)) {
    const read = readMember({ element: member, part }, group, scope);
    for (const item of Array.isArray(read) ? read : await read) items.push(item);
    scope.budget.spend('shapes', 1);
    if (scope.pacer.due) await scope.pacer.yieldIfDue();
  }
  return items;
}

/** What a slide, layout or master draws, back to front, with groups dissolved. */
export const readShapeTree = (tree: Sourced, scope: Scope) => readMembers(tree, WHOLE_SLIDE, scope);
