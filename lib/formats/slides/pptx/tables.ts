import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import type { Edges, Frame, TableCell, TableItem } from '../model';
import { fillElementIn, flatColorOf, readStroke } from './fills';
import type { Scope } from './scope';
import { type CellStyle, cellStyler, type Span } from './table-styles';
import { anchorOf, readTextBody } from './text';
import { points } from './units';

const total = (sizes: number[], first: number, last: number) =>
  sizes.slice(first, last + 1).reduce((sum, size) => sum + size, 0);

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
    const line = child(properties, name);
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

export function readTable(table: XmlElement, frame: Frame, scope: Scope): TableItem {
  const rows = children(table, 'tr');
  const widths = children(child(table, 'tblGrid'), 'gridCol').map((column) =>
    Math.max(0, points(column, 'w') ?? 0),
  );
  const heights = rows.map((row) => Math.max(0, points(row, 'h') ?? 0));
  const properties = child(table, 'tblPr');
  const styleOf = cellStyler(
    properties,
    { left: 0, top: 0, right: widths.length - 1, bottom: rows.length - 1 },
    scope,
  );
  /** By column, the latest cell that began there. */
  const above: { span: Span; cell: TableCell }[] = [];

  const readRow = (row: XmlElement, top: number) =>
    children(row, 'tc').flatMap((element, left): TableCell[] => {
      if (booleanAttribute(element, 'hMerge')) return [];
      const origin = above[left];
      const isCovered = origin !== undefined && origin.span.bottom >= top;
      if (!isCovered) {
        const reach = (name: string) => Math.max(1, numberAttribute(element, name) ?? 1) - 1;
        const span = {
          left,
          top,
          right: left + reach('gridSpan'),
          bottom: Math.min(rows.length - 1, top + reach('rowSpan')),
        };
        const spannedHeight = span.bottom > top ? total(heights, top, span.bottom) : null;
        const width = total(widths, left, span.right) || frame.width / children(row, 'tc').length;
        above[left] = { span, cell: { ...readCell(element, styleOf(span), scope), width, spannedHeight } };
      }
      // A cell that spans rows is drawn as a slice in each, with no border between them.
      const { span, cell } = above[left]!;
      const borders = {
        ...cell.borders,
        top: isCovered ? null : cell.borders.top,
        bottom: span.bottom > top ? null : cell.borders.bottom,
      };
      return [{ ...cell, borders, text: isCovered ? null : cell.text }];
    });

  const isRightToLeft = booleanAttribute(properties, 'rtl');
  return {
    kind: 'table',
    frame,
    rows: rows.map((row, top) => ({
      minHeight: heights[top]!,
      cells: isRightToLeft ? readRow(row, top).reverse() : readRow(row, top),
    })),
  };
}
