import { solid } from './fills';
import { arrowHead } from './geometry/arrows';
import type { Geometry, Point } from './geometry/pen';
import { rectangleGeometry } from './geometry/presets';
import type { Color, Fill, Frame, Item, Outline, Slide, Stroke } from './model';

export interface LineEnd {
  /** As DrawingML names it, such as `triangle` or `oval`. */
  type: string;
  /** In widths of the line. */
  size: number;
}

interface StyledShape {
  frame: Frame;
  geometry: Geometry;
  isRectangle: boolean;
  fill: Fill | null;
  stroke: Stroke | null;
  start?: LineEnd;
  end?: LineEnd;
  description: string;
}

const LEAST_HEAD_WIDTH = 2;

function arrowHeads({ geometry, stroke, start, end }: StyledShape): Outline[] {
  const path = geometry.paths.find(({ isStroked }) => isStroked);
  if (!stroke || !path || path.isClosed || !(start ?? end)) return [];
  const head = (lineEnd: LineEnd | undefined, points: Point[]): Outline[] => {
    const tip = points[0]!;
    const from = points.find(([x, y]) => x !== tip[0] || y !== tip[1]);
    if (!lineEnd || !from) return [];
    const { data } = arrowHead(
      lineEnd.type,
      tip,
      from,
      Math.max(stroke.width, LEAST_HEAD_WIDTH) * lineEnd.size,
    );
    return [{ data, fill: solid(stroke.color), stroke: null }];
  };
  return [...head(start, path.points), ...head(end, [...path.points].reverse())];
}

/** What a shape draws, without its text. */
export function shapeItems(shape: StyledShape): Item[] {
  const { frame, geometry, fill, stroke, description } = shape;
  const isPlainPicture = fill?.kind === 'picture' && shape.isRectangle && !fill.tileScale;
  const items =
    fill?.kind === 'picture' && fill.ground
      ? shapeItems({ ...shape, fill: solid(fill.ground), stroke: null })
      : [];
  if (isPlainPicture) items.push({ kind: 'picture', frame, picture: fill, description });
  const outlines = geometry.paths
    .map(({ data, isFilled, isStroked, hasWidth }) => ({
      data,
      fill: isFilled && hasWidth && !isPlainPicture ? fill : null,
      stroke: isStroked ? stroke : null,
    }))
    .filter((drawn) => drawn.fill ?? drawn.stroke)
    .concat(arrowHeads(shape));
  if (outlines.length > 0) items.push({ kind: 'shape', frame, outlines });
  return items;
}

/** Puts `items` on their background. `paper` shows where that is not one colour. */
export function slideOf(
  items: Item[],
  frame: Frame,
  background: Fill | null,
  paper: Color,
): Omit<Slide, 'notes'> {
  if (background?.kind === 'solid') return { ground: background.color, items };
  const geometry = rectangleGeometry(frame.width, frame.height);
  const shape = { frame, geometry, isRectangle: true, fill: background, stroke: null, description: '' };
  return { ground: paper, items: shapeItems(shape).concat(items) };
}
