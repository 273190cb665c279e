import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';

import { type Alignment, type Borders, type CellStyle, type Font, PLAIN_STYLE } from '../model';
import { SHORT_DATE } from '../number-formats';
import { AUTOMATIC_COLOR } from '../palette';

const NAMED_FORMATS = new Map(
  Object.entries({
    'General Number': 'General',
    'General Date': `${SHORT_DATE} h:mm`,
    'Short Date': SHORT_DATE,
    'Medium Date': 'dd-mmm-yy',
    'Long Date': 'dddd, mmmm d, yyyy',
    'Short Time': 'h:mm',
    'Medium Time': 'h:mm AM/PM',
    'Long Time': 'h:mm:ss AM/PM',
    // The sign is that of the writer's region, which the file does not name.
    Currency: '#,##0.00',
    'Euro Currency': '"€"#,##0.00',
    Fixed: '0.00',
    Standard: '#,##0.00',
    Percent: '0.00%',
    Scientific: '0.00E+00',
    'Yes/No': '"Yes";"Yes";"No"',
    'True/False': '"True";"True";"False"',
    'On/Off': '"On";"On";"Off"',
  }),
);

const ALIGNMENTS = new Map<string | undefined, Alignment>([
  ['Left', 'left'],
  ['Center', 'center'],
  ['CenterAcrossSelection', 'center'],
  ['Right', 'right'],
]);
const SIDES = ['left', 'right', 'top', 'bottom'];

const colorOf = (element: XmlElement | undefined) =>
  /^#[\da-f]{6}$/i.exec(attribute(element, 'Color') ?? '')?.[0].toUpperCase();

const readFont = (font: XmlElement, inherited: Font): Font => ({
  size: numberAttribute(font, 'Size') || inherited.size,
  color: colorOf(font),
  bold: booleanAttribute(font, 'Bold'),
  italic: booleanAttribute(font, 'Italic'),
  underline: (attribute(font, 'Underline') ?? 'None') !== 'None',
  strike: booleanAttribute(font, 'StrikeThrough'),
});

function readBorders(list: XmlElement): Borders | undefined {
  let borders: Borders | undefined;
  for (const line of children(list)) {
    const side = attribute(line, 'Position')?.toLowerCase() ?? '';
    if (!SIDES.includes(side) || attribute(line, 'LineStyle') === 'None') continue;
    const thick = (numberAttribute(line, 'Weight') ?? 0) > 1;
    borders = { ...borders, [side]: { color: colorOf(line) ?? AUTOMATIC_COLOR, thick } };
  }
  return borders;
}

function readAlignment(alignment: XmlElement) {
  const vertical = attribute(alignment, 'Vertical')?.toLowerCase();
  return {
    align: ALIGNMENTS.get(attribute(alignment, 'Horizontal')),
    verticalAlign: vertical === 'top' || vertical === 'center' ? vertical : 'bottom',
    wrap: booleanAttribute(alignment, 'WrapText') ?? false,
    indent: numberAttribute(alignment, 'Indent') ?? 0,
    rotation: booleanAttribute(alignment, 'VerticalText')
      ? 'stacked'
      : (numberAttribute(alignment, 'Rotate') ?? 0) % 91 || undefined,
  } as const;
}

/** Adds a `Style` element to `styles`. It inherits from its parent, or from the default style. */
export function addStyle(element: XmlElement, styles: Map<string | undefined, CellStyle>): void {
  const parent = styles.get(attribute(element, 'Parent') ?? 'Default') ?? PLAIN_STYLE;
  const [font, interior, borders, alignment, format] = [
    'Font',
    'Interior',
    'Borders',
    'Alignment',
    'NumberFormat',
  ].map((name) => child(element, name));
  const code = attribute(format, 'Format') || 'General';
  styles.set(attribute(element, 'ID'), {
    ...parent,
    ...(font && { font: readFont(font, parent.font) }),
    ...(interior && { fill: colorOf(interior) }),
    ...(borders && { borders: readBorders(borders) }),
    ...(alignment && readAlignment(alignment)),
    ...(format && { numberFormat: NAMED_FORMATS.get(code) ?? code }),
  });
}
