import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { clamp } from '@/lib/utils/clamp';

import type { Edges, Frame, TableCell, TableItem } from '../model';
import { type SpanningCell, tableItem } from '../table-grid';
import { fillElementIn, flatColorOf, readStroke } from './fills';
import type { Scope } from './scope';
import { type CellStyle, cellStyler } from './table-styles';
import { anchorOf, readTextBody } from './text';
import { points } from '@/lib/formats/drawingml/units';

const UNSTYLED: CellStyle = {
  fill: null,
  color: undefined,
  bold: undefined,
  borders: { left: null, top: null, right: null, bottom: null },
};

function readCell(
  cell: XmlElement,
  style: CellStyle,
  scope: Scope,
): Pick<TableCell, 'text' | 'fill' | 'borders'> {
  const properties = child(cell, 'tcPr');
  const fill = fillElementIn(properties);
  const body = child(cell, 'txBody');
  const margin = (name: string, initial: number) => points(properties, name) ?? initial;
  const border = (side: keyof Edges, name: string) => {
    const line = scope.detail === 'words' ? undefined : child(properties, name);
    return fillElementIn(line) ? readStroke([line], undefined, scope) : style.borders[side];
  };
  const listStyles = [child(scope.presentation, 'defaultTextStyle')];
  return {
    text: body
      ? {
          ...readTextBody(body, { boxes: [], listStyles, color: style.color, bold: style.bold }, scope),
          insets: {
            left: margin('marL', 7.2),
            top: margin('marT', 3.6),
            right: margin('marR', 7.2),
            bottom: margin('marB', 3.6),
          },
          anchor: anchorOf(attribute(properties, 'anchor')),
        }
      : null,
    fill: fill ? flatColorOf(fill, scope) : style.fill,
    borders: {
      left: border('left', 'lnL'),
      top: border('top', 'lnT'),
      right: border('right', 'lnR'),
      bottom: border('bottom', 'lnB'),
    },
  };
}

export async function readTable(table: XmlElement, frame: Frame, scope: Scope): Promise<TableItem> {
  const rows = children(table, 'tr');
  const grid = children(child(table, 'tblGrid'), 'gridCol');
  const columnCount = rows.reduce((most, row) => Math.max(most, children(row, 'tc').length), grid.length);
  const widths = Array.from(
    { length: columnCount },
    (_, column) => Math.max(0, points(grid[column], 'w') ?? 0) || frame.width / columnCount,
  );
  const heights = rows.map((row) => Math.max(0, points(row, 'h') ?? 0));
  const properties = child(table, 'tblPr');
  const whole = { left: 0, top: 0, right: widths.length - 1, bottom: rows.length - 1 };
  const styleOf = scope.detail === 'words' ? () => UNSTYLED : await cellStyler(properties, whole, scope);

  const cells: SpanningCell[] = [];
  for (const [top, row] of rows.entries()) {
    children(row, 'tc').forEach((element, left) => {
      if (booleanAttribute(element, 'hMerge') || booleanAttribute(element, 'vMerge')) return;
      const last = (first: number, name: string, count: number) =>
        clamp(first + Math.round(numberAttribute(element, name) ?? 1), first + 1, count) - 1;
      const span = {
        left,
        top,
        right: last(left, 'gridSpan', widths.length),
        bottom: last(top, 'rowSpan', rows.length),
      };
      cells.push({ ...readCell(element, styleOf(span), scope), span });
    });
    if (scope.pacer.due) await scope.pacer.yieldIfDue();
  }
  const item = tableItem(frame, widths, heights, cells, scope.budget);
  if (booleanAttribute(properties, 'rtl')) for (const row of item.rows) row.cells.reverse();
  return item;
}
