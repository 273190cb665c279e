import type { Theme } from '@/lib/formats/drawingml/theme';
import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { pacedMap } from '@/lib/utils/paced-map';
import type { Work } from '@/lib/utils/pacer';

import {
  type Alignment,
  type Borders,
  type CellStyle,
  type Detail,
  type Font,
  PLAIN_FONT,
  rotationOf,
} from '../model';
import { builtInFormat } from '../number-formats';
import { AUTOMATIC_COLOR } from '../palette';
import type { StyleChange, TableStyle } from '../rules/model';
import { builtInTableStyle } from '../rules/table-styles';
import { blend, patternColor } from '../tint';
import { type ColorReader, colorReader } from './colors';

const STYLE_SHEET = {
  containers: ['fonts', 'fills', 'borders', 'cellXfs', 'dxfs', 'tableStyles'],
  names: ['font', 'fill', 'border', 'xf', 'numFmts', 'colors', 'dxf', 'tableStyle'],
};

/** What decides a cell's text. */
const NUMBER_FORMATS = { containers: ['cellXfs'], names: ['xf', 'numFmts'] };

const ALIGNMENTS = new Map<string | undefined, Alignment>([
  ['left', 'left'],
  ['fill', 'left'],
  ['justify', 'left'],
  ['center', 'center'],
  ['centerContinuous', 'center'],
  ['distributed', 'center'],
  ['right', 'right'],
]);

function readFont(font: XmlElement, colorOf: ColorReader): Font {
  const isOn = (name: string) => {
    const flag = child(font, name);
    return !!flag && !['0', 'false', 'none'].includes(attribute(flag, 'val') ?? '');
  };
  return {
    size: numberAttribute(child(font, 'sz'), 'val') || PLAIN_FONT.size,
    color: colorOf(child(font, 'color')),
    bold: isOn('b'),
    italic: isOn('i'),
    underline: isOn('u'),
    strike: isOn('strike'),
  };
}

/** In the order of their numbers in XLS. */
const PATTERNS =
  'none solid mediumGray darkGray lightGray darkHorizontal darkVertical darkDown darkUp darkGrid darkTrellis lightHorizontal lightVertical lightDown lightUp lightGrid lightTrellis gray125 gray0625'.split(
    ' ',
  );

/** A gradient or a pattern is shown as the blend of its colours. */
function readFill(fill: XmlElement | undefined, colorOf: ColorReader): string | undefined {
  const pattern = child(fill, 'patternFill');
  if (!pattern) {
    const [first, second] = children(child(fill, 'gradientFill')).map((stop) =>
      colorOf(child(stop, 'color')),
    );
    return first && second ? blend(first, second, 0.5) : first;
  }
  const number = PATTERNS.indexOf(attribute(pattern, 'patternType') ?? 'none');
  return patternColor(number, colorOf(child(pattern, 'fgColor')), colorOf(child(pattern, 'bgColor')));
}

/** A differential format holds only what it changes, and its solid fill is the background colour. */
export function readChange(format: XmlElement | undefined, colorOf: ColorReader): StyleChange {
  const [font, fill] = [child(format, 'font'), child(format, 'fill')];
  const pattern = child(fill, 'patternFill');
  const isSolid = (attribute(pattern, 'patternType') ?? 'solid') === 'solid';
  const { color, bold, italic, underline, strike } = font ? readFont(font, colorOf) : PLAIN_FONT;
  return {
    fill: (isSolid ? colorOf(child(pattern, 'bgColor')) : undefined) ?? readFill(fill, colorOf),
    font: Object.fromEntries(
      Object.entries({ color, bold, italic, underline, strike }).filter(([, value]) => value),
    ),
  };
}

function readBorders(border: XmlElement, colorOf: ColorReader): Borders | undefined {
  let borders: Borders | undefined;
  for (const side of ['left', 'right', 'top', 'bottom'] as const) {
    const line = child(border, side);
    const style = attribute(line, 'style') ?? 'none';
    if (style === 'none') continue;
    const color = colorOf(child(line, 'color')) ?? AUTOMATIC_COLOR;
    borders = { ...borders, [side]: { color, thick: /medium|thick|double/.test(style) } };
  }
  return borders;
}

export interface StyleSheet {
  /** By the number in a cell's `s` attribute. */
  styles: CellStyle[];
  /** By the number in a rule's `dxfId` attribute. */
  changes: StyleChange[];
  tableStyle(name: string): TableStyle | undefined;
  colorOf: ColorReader;
}

export async function readStyles(
  file: OfficePackage,
  main: string,
  theme: Theme,
  detail: Detail,
  work: Work,
): Promise<StyleSheet> {
  const styleSheet = await readXml(
    file,
    file.related(main, 'styles'),
    detail === 'words' ? NUMBER_FORMATS : STYLE_SHEET,
    work,
  );
  const colorOf = colorReader(styleSheet, theme);
  const listed = (list: string, name: string) => children(child(styleSheet, list), name);
  const readEach = <Value>(
    list: string,
    name: string,
    read: (element: XmlElement, colorOf: ColorReader) => Value,
  ) => pacedMap(listed(list, name), work.pacer, (element) => read(element, colorOf));
  const formats = new Map(
    listed('numFmts', 'numFmt').map((format) => [
      numberAttribute(format, 'numFmtId'),
      attribute(format, 'formatCode'),
    ]),
  );
  const fonts = await readEach('fonts', 'font', readFont);
  const fills = await readEach('fills', 'fill', readFill);
  const borders = await readEach('borders', 'border', readBorders);

  const styles = await readEach('cellXfs', 'xf', (style): CellStyle => {
    const id = (name: string) => numberAttribute(style, name) ?? 0;
    const alignment = child(style, 'alignment');
    const horizontal = attribute(alignment, 'horizontal');
    const vertical = attribute(alignment, 'vertical');
    return {
      numberFormat: formats.get(id('numFmtId')) || builtInFormat(id('numFmtId')),
      font: fonts[id('fontId')] ?? PLAIN_FONT,
      fill: fills[id('fillId')],
      borders: borders[id('borderId')],
      align: ALIGNMENTS.get(horizontal),
      verticalAlign: vertical === 'top' || vertical === 'center' ? vertical : 'bottom',
      wrap: !!booleanAttribute(alignment, 'wrapText') || horizontal === 'justify' || vertical === 'justify',
      indent: numberAttribute(alignment, 'indent') ?? 0,
      rotation: rotationOf(numberAttribute(alignment, 'textRotation')),
    };
  });

  const changes = await readEach('dxfs', 'dxf', readChange);
  const tableStyle = (name: string): TableStyle | undefined => {
    const own = listed('tableStyles', 'tableStyle').find((style) => attribute(style, 'name') === name);
    if (!own) return builtInTableStyle(name, theme);
    return Object.fromEntries(
      children(own).map((part) => [attribute(part, 'type'), changes[numberAttribute(part, 'dxfId') ?? -1]]),
    );
  };
  return { styles, changes, tableStyle, colorOf };
}
