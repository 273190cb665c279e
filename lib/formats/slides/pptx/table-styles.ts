import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  parseXml,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { flatColor } from '../fills';
import type { Color, Edges, Stroke } from '../model';
import type { Span } from '../table-grid';
import { colorIn } from '@/lib/formats/drawingml/colors';
import { fillElementIn, flatColorOf, readStroke, referencedFill } from './fills';
import { inherited, type Scope } from './scope';

export interface CellStyle {
  fill: Color | null;
  color: Color | undefined;
  bold: boolean | undefined;
  borders: Edges<Stroke | null>;
}

const paint = (name: string, modifier = '') =>
  `<solidFill><schemeClr val="${name}">${modifier}</schemeClr></solidFill>`;
const grid = (color: string) =>
  `<tcBdr>${['left', 'top', 'right', 'bottom', 'insideH', 'insideV'].map((side) => `<${side}><ln w="12700">${paint(color)}</ln></${side}>`).join('')}</tcBdr>`;
const band = (tint: number) => `<fill>${paint('accent1', `<tint val="${tint}"/>`)}</fill>`;
const heading = (name: string) =>
  `<${name}><tcTxStyle b="on"><schemeClr val="lt1"/></tcTxStyle><tcStyle><fill>${paint('accent1')}</fill></tcStyle></${name}>`;

/** Programs other than PowerPoint name a built-in style without storing it. Nearly all name its default. */
const DEFAULT_STYLE_ID = '{5C22544A-7EE6-4342-B048-85BDC9FD1C3A}';
const DEFAULT_STYLE = `<tblStyle>
  <wholeTbl><tcTxStyle><schemeClr val="dk1"/></tcTxStyle><tcStyle>${grid('lt1')}${band(20_000)}</tcStyle></wholeTbl>
  <band1H><tcStyle>${band(40_000)}</tcStyle></band1H><band1V><tcStyle>${band(40_000)}</tcStyle></band1V>
  ${['firstRow', 'lastRow', 'firstCol', 'lastCol'].map(heading).join('')}</tblStyle>`;
const PLAIN_GRID = `<tblStyle><wholeTbl><tcStyle>${grid('tx1')}</tcStyle></wholeTbl></tblStyle>`;
const NO_STYLE_ID = '{2D5ABB26-0587-4C30-8999-92F81FD0307C}';

async function findStyle(properties: XmlElement | undefined, scope: Scope): Promise<XmlElement | undefined> {
  const id = textOf(child(properties, 'tableStyleId')).trim().toUpperCase();
  if (id === '' || id === NO_STYLE_ID) return child(properties, 'tableStyle');
  const stored = (await scope.tableStyles()).find(
    (style) => attribute(style, 'styleId')?.toUpperCase() === id,
  );
  return stored ?? parseXml(id === DEFAULT_STYLE_ID ? DEFAULT_STYLE : PLAIN_GRID);
}

/** Gives the look of each cell of a table that covers `whole`, from its `tblPr`. */
export async function cellStyler(
  properties: XmlElement | undefined,
  whole: Span,
  scope: Scope,
): Promise<(cell: Span) => CellStyle> {
  const style = await findStyle(properties, scope);
  const has = (name: string) => booleanAttribute(properties, name) ?? false;
  const fillIn = (parent: XmlElement | undefined) => {
    const fill = fillElementIn(child(parent, 'fill'));
    const reference = child(parent, 'fillRef');
    return fill ? flatColorOf(fill, scope) : reference && flatColor(referencedFill(reference, scope));
  };

  return (cell) => {
    const row = { ...whole, top: cell.top, bottom: cell.bottom };
    const column = { ...whole, left: cell.left, right: cell.right };
    const bandOf = (index: number, heading: string) => ((index - Number(has(heading))) % 2 === 0 ? 1 : 2);
    const candidates: [name: string, applies: boolean, area: Span][] = [
      ['firstRow', has('firstRow') && cell.top === 0, row],
      ['lastRow', has('lastRow') && cell.bottom === whole.bottom, row],
      ['firstCol', has('firstCol') && cell.left === 0, column],
      ['lastCol', has('lastCol') && cell.right === whole.right, column],
      [`band${bandOf(cell.left, 'firstCol')}V`, has('bandCol'), column],
      [`band${bandOf(cell.top, 'firstRow')}H`, has('bandRow') && !(has('firstRow') && cell.top === 0), row],
      ['wholeTbl', true, whole],
    ];
    const regions = candidates.flatMap(([name, applies, area]) =>
      applies ? [{ element: child(style, name), area }] : [],
    );
    const texts = regions.map(({ element }) => child(element, 'tcTxStyle'));

    const border = (side: keyof Edges, inner: string) => {
      const edges = regions.map(({ element, area }) =>
        childAt(element, 'tcStyle', 'tcBdr', cell[side] === area[side] ? side : inner),
      );
      const edge = edges.find(Boolean);
      return readStroke([child(edge, 'ln')], child(edge, 'lnRef'), scope);
    };
    return {
      fill:
        inherited(
          regions.map(({ element }) => child(element, 'tcStyle')),
          fillIn,
        ) ??
        fillIn(child(style, 'tblBg')) ??
        null,
      color: inherited(texts, (text) => colorIn(text, scope)),
      bold: inherited(texts, (text) => booleanAttribute(text, 'b')),
      borders: {
        left: border('left', 'insideV'),
        top: border('top', 'insideH'),
        right: border('right', 'insideV'),
        bottom: border('bottom', 'insideH'),
      },
    };
  };
}
