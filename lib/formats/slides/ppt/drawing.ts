import { MAX_GROUP_DEPTH } from '@/constants/slides-limits';
import { ART, rectangleOf } from '@/lib/formats/ole/office-art';
import { endedText, type OfficeRecord, recordsIn } from '@/lib/formats/ole/records';
import { nestedTooDeeply } from '@/lib/formats/ooxml/xml';

import { groupPlacement, type Placement } from '../frames';
import type { Item } from '../model';
import { shapeItems } from '../shape-items';
import { LINE_END, readFill, readLineEnd, readPicture, readStroke } from './fills';
import { freeformGeometry } from './freeform';
import { isRectangle, presetGeometry, SHAPE_TYPE } from './presets';
import type { Scope } from './scope';
import { frameAround, Shape } from './shape';
import { readTable } from './tables';
import { readShapeText, readWordArt } from './text-box';

const DESCRIPTION = 0x381;

/** A shape, connector or picture: its drawing, then its text. */
function readShape(shape: Shape, place: Placement, scope: Scope): Item[] {
  if (shape.type >= SHAPE_TYPE.firstWordArt && shape.type <= SHAPE_TYPE.lastWordArt) {
    return readWordArt(shape, place(shape.frame), scope);
  }
  const textIn = readShapeText(shape, scope);
  if (scope.detail === 'words') return textIn ? [textIn(place(shape.frame))] : [];
  const picture = readPicture(shape, scope);
  // An empty placeholder is only a prompt for the author.
  if (shape.placeholder && !textIn && !picture) return [];

  const frame = place(shape.frame);
  const freeform = freeformGeometry(shape, frame.width, frame.height, scope.budget);
  const geometry = freeform ?? presetGeometry(shape, frame.width, frame.height);
  const styled = {
    frame,
    geometry,
    isRectangle: !freeform && isRectangle(shape),
    fill: readFill(shape, scope),
    stroke: readStroke(shape, scope),
    start: readLineEnd(shape, LINE_END.start),
    end: readLineEnd(shape, LINE_END.end),
    description: endedText(shape.data(DESCRIPTION)),
  };
  // A picture's fill shows through its clear parts.
  const items = picture
    ? [...shapeItems({ ...styled, stroke: null }), ...shapeItems({ ...styled, fill: picture })]
    : shapeItems(styled);
  if (textIn) items.push(textIn(frame, geometry.textInsets));
  return items;
}

/**
 * What a slide or master draws, back to front, with groups dissolved. `shapes` is its outermost group, and
 * `includes` is asked about each of its shapes.
 */
export async function readDrawing(
  shapes: OfficeRecord | undefined,
  scope: Scope,
  includes: (shape: Shape) => boolean,
): Promise<Item[]> {
  const items: Item[] = [];
  const shapeOf = (record: OfficeRecord | undefined) => new Shape(record, scope.masterShape);

  async function readMembers(members: OfficeRecord[], place: Placement, depth: number): Promise<void> {
    if (depth > MAX_GROUP_DEPTH) throw nestedTooDeeply();
    scope.budget.spend('shapes', members.length);
    for (const member of members) {
      if (member.type === ART.group) await readGroup(member, place, depth + 1);
      else if (member.type === ART.shape) {
        const shape = shapeOf(member);
        if (shape.isShown && includes(shape)) {
          items.push(...readShape(shape, place, scope));
          const { objectId } = shape;
          const lines = objectId === undefined ? undefined : await scope.chartLines(objectId, scope.pacer);
          if (lines?.length) items.push({ kind: 'chart-text', frame: place(shape.frame), lines });
        }
      }
      if (scope.pacer.due) await scope.pacer.yieldIfDue();
    }
  }

  async function readGroup(group: OfficeRecord, place: Placement, depth: number): Promise<void> {
    const [first, ...members] = recordsIn(group);
    const own = shapeOf(first);
    if (!own.isShown) return;
    const frame = place(own.frame);
    if (own.isTable) {
      scope.budget.spend('shapes', members.length);
      items.push(...readTable(members.map(shapeOf), frame, scope));
      return;
    }
    const space = rectangleOf(own.record(ART.groupSpace)?.body);
    await readMembers(members, space ? groupPlacement(frame, frameAround(space)) : place, depth);
  }

  await readMembers(recordsIn(shapes).slice(1), (frame) => frame, 0);
  return items;
}
