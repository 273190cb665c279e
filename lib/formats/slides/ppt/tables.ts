import { flatColor } from '../fills';
import type { Edges, Frame, Stroke, TableItem } from '../model';
import { type SpanningCell, tableItem } from '../table-grid';
import { readFill, readStroke } from './fills';
import type { Scope } from './scope';
import type { Shape } from './shape';
import { readTextBody } from './text-box';

const isCell = ({ left, top, right, bottom }: Edges) => right > left && bottom > top;

/** The grid lines along one axis, and the sizes between them once they fill `length`. */
function gridLines(edges: number[], length: number) {
  const lines = [...new Set(edges)].sort((a, b) => a - b);
  const scale = length / (lines.at(-1)! - lines[0]!);
  return {
    indexes: new Map(lines.map((line, index) => [line, index])),
    sizes: lines.slice(1).map((line, index) => (line - lines[index]!) * scale),
  };
}

/** A table is a group of rectangles, with a line for each stretch of border. */
export function readTable(members: Shape[], frame: Frame, scope: Scope): TableItem[] {
  const placed = members.map((shape) => ({ shape, bounds: shape.bounds }));
  const boxes = placed.filter(({ bounds }) => isCell(bounds));
  if (boxes.length === 0) return [];
  const columns = gridLines(
    boxes.flatMap(({ bounds }) => [bounds.left, bounds.right]),
    frame.width,
  );
  const rows = gridLines(
    boxes.flatMap(({ bounds }) => [bounds.top, bounds.bottom]),
    frame.height,
  );
  const onGrid = ({ left, top, right, bottom }: Edges): Edges => ({
    left: columns.indexes.get(left) ?? NaN,
    top: rows.indexes.get(top) ?? NaN,
    right: columns.indexes.get(right) ?? NaN,
    bottom: rows.indexes.get(bottom) ?? NaN,
  });

  /** By the grid point at which a stretch of border starts. */
  const [across, down] = [new Map<string, Stroke | null>(), new Map<string, Stroke | null>()];
  for (const { shape, bounds } of scope.detail === 'words' ? [] : placed) {
    if (isCell(bounds)) continue;
    const { left, top, right, bottom } = onGrid(bounds);
    const stroke = readStroke(shape, scope);
    scope.budget.spend('points', Math.max(0, right - left, bottom - top) || 0);
    for (let column = left; column < right; column++) across.set(`${column} ${top}`, stroke);
    for (let row = top; row < bottom; row++) down.set(`${left} ${row}`, stroke);
  }

  const cells = boxes.map(({ shape, bounds }): SpanningCell => {
    const { left, top, right, bottom } = onGrid(bounds);
    return {
      span: { left, top, right: right - 1, bottom: bottom - 1 },
      text: readTextBody(shape, scope),
      fill: flatColor(readFill(shape, scope)),
      borders: {
        left: down.get(`${left} ${top}`) ?? null,
        top: across.get(`${left} ${top}`) ?? null,
        right: down.get(`${right} ${top}`) ?? null,
        bottom: across.get(`${left} ${bottom}`) ?? null,
      },
    };
  });
  return [tableItem(frame, columns.sizes, rows.sizes, cells, scope.budget)];
}
