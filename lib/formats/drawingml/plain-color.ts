import { attribute, type XmlElement } from '@/lib/formats/ooxml/xml';

const NAMED = new Map(
  Object.entries({
    white: 'ffffff',
    window: 'ffffff',
    black: '000000',
    windowText: '000000',
    red: 'ff0000',
    green: '008000',
    blue: '0000ff',
    yellow: 'ffff00',
    orange: 'ffa500',
    purple: '800080',
    cyan: '00ffff',
    magenta: 'ff00ff',
    ltGray: 'd3d3d3',
  }),
);
export const GREY = '808080';

/** Without its modifiers, and without a `#`. */
export function plainHex(color: XmlElement | undefined): string {
  const value = attribute(color, 'val') ?? '';
  return color?.tagName === 'srgbClr' ? value : (attribute(color, 'lastClr') ?? NAMED.get(value) ?? GREY);
}
