import type { OfficePackage } from '@/lib/formats/ooxml/package';
import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  childAt,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import type { Work } from '@/lib/utils/pacer';

import { type Alignment, type Borders, type CellStyle, type Font, PLAIN_FONT } from '../model';
import { builtInFormat } from '../number-formats';
import { AUTOMATIC_COLOR } from '../palette';
import { type ColorReader, colorReader } from './colors';

const STYLE_SHEET = {
  containers: ['fonts', 'fills', 'borders', 'cellXfs'],
  names: ['font', 'fill', 'border', 'xf', 'numFmts', 'colors'],
};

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

/** A gradient is shown in its first colour, and a pattern in its background's. */
function readFill(fill: XmlElement, colorOf: ColorReader): string | undefined {
  const pattern = child(fill, 'patternFill');
  if (!pattern) return colorOf(childAt(fill, 'gradientFill', 'stop', 'color'));
  const type = attribute(pattern, 'patternType') ?? 'none';
  return type === 'none' ? undefined : colorOf(child(pattern, type === 'solid' ? 'fgColor' : 'bgColor'));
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

/** The cell styles, by the number in a cell's `s` attribute. */
export async function readStyles(file: OfficePackage, main: string, work: Work): Promise<CellStyle[]> {
  const styleSheet = await readXml(file, file.related(main, 'styles'), STYLE_SHEET, work);
  const theme = await readXml(file, file.related(main, 'theme'), { names: ['clrScheme'] }, work);
  const colorOf = colorReader(styleSheet, child(theme, 'clrScheme'));
  const listed = (list: string, name: string) => children(child(styleSheet, list), name);
  const formats = new Map(
    listed('numFmts', 'numFmt').map((format) => [
      numberAttribute(format, 'numFmtId'),
      attribute(format, 'formatCode'),
    ]),
  );
  const fonts = listed('fonts', 'font').map((font) => readFont(font, colorOf));
  const fills = listed('fills', 'fill').map((fill) => readFill(fill, colorOf));
  const borders = listed('borders', 'border').map((border) => readBorders(border, colorOf));

  const styles: CellStyle[] = [];
  await work.pacer.each(listed('cellXfs', 'xf'), (style) => {
    const id = (name: string) => numberAttribute(style, name) ?? 0;
    const alignment = child(style, 'alignment');
    const horizontal = attribute(alignment, 'horizontal');
    const vertical = attribute(alignment, 'vertical');
    styles.push({
      numberFormat: formats.get(id('numFmtId')) || builtInFormat(id('numFmtId')),
      font: fonts[id('fontId')] ?? PLAIN_FONT,
      fill: fills[id('fillId')],
      borders: borders[id('borderId')],
      align: ALIGNMENTS.get(horizontal),
      verticalAlign: vertical === 'top' || vertical === 'center' ? vertical : 'bottom',
      wrap: !!booleanAttribute(alignment, 'wrapText') || horizontal === 'justify' || vertical === 'justify',
      indent: numberAttribute(alignment, 'indent') ?? 0,
    });
  });
  return styles;
}
