import { PDFDict } from 'pdf-lib';

import { dictAt, itemsAt, key, numberAt, numbersAt } from '../../file/objects';
import { colorOf, numerals, rgbOf } from '../values';
import type { Content, Paint } from './model';
import type { Operand } from './operations';

export const BLACK_FILL: Paint = { color: '#000000', space: '', setting: '0 g' };
export const BLACK_STROKE: Paint = { color: '#000000', space: '', setting: '0 G' };

/** A spot colour's look comes from its tint function, which is nearly always a blend of two colours. */
function shownColor(components: number[], spaceName: string, resources: PDFDict | undefined): string {
  const [family, , , tint] = itemsAt(dictAt(resources, 'ColorSpace'), spaceName);
  if (family !== key('Separation') && family !== key('DeviceN')) return colorOf(components);
  const [amount = 1] = components;
  const blend = resources!.context.lookup(tint);
  if (!(blend instanceof PDFDict) || numberAt(blend, 'FunctionType') !== 2) return colorOf([1 - amount]);
  const [from, to] = [numbersAt(blend, 'C0'), numbersAt(blend, 'C1')];
  return colorOf(to.map((end, index) => (from[index] ?? 0) * (1 - amount) + end * amount));
}

/** The paint after a colour operation, whose own text is `source`. */
export function repainted(
  paint: Paint,
  operator: string,
  operands: Operand[],
  source: string,
  content: Content,
): Paint {
  const components = operands.filter((operand) => typeof operand === 'number');
  const { resources } = content;
  switch (operator.toLowerCase()) {
    case 'cs':
      return { color: '#000000', space: source, setting: '', resources };
    case 'sc':
    case 'scn': {
      // After g, rg or k, that operation is what chose the space.
      const space = paint.space || paint.setting;
      const color = shownColor(components, /\/(\S+)/.exec(space)?.[1] ?? '', paint.resources);
      return { ...paint, color, space, setting: source };
    }
    default:
      return { color: colorOf(components), space: '', setting: source };
  }
}

export const rgbSetting = (color: string, operator: 'rg' | 'RG') => `${numerals(rgbOf(color))} ${operator}`;

/** The operations that bring a paint back. A form can't name the colour spaces of the page that places it. */
export const paintSetting = (paint: Paint, operator: 'rg' | 'RG', resources: PDFDict | undefined) =>
  paint.resources && paint.resources !== resources
    ? rgbSetting(paint.color, operator)
    : `${paint.space} ${paint.setting}`;
